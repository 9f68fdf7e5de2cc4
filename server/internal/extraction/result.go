package extraction

// Field names one of the eight extracted values, as the HTTP API spells it.
type Field string

// The extracted fields.
const (
	FieldSupplierName  Field = "supplierName"
	FieldSupplierABN   Field = "supplierAbn"
	FieldBSB           Field = "bsb"
	FieldAccountNumber Field = "accountNumber"
	FieldInvoiceNumber Field = "invoiceNumber"
	FieldAmountCents   Field = "amountCents"
	FieldGSTCents      Field = "gstCents"
	FieldDueDate       Field = "dueDate"
)

// ReviewThreshold is the confidence below which a person must check a field.
const ReviewThreshold = 0.8

// Warning is a reason why the invoice may not need a bank transfer of the extracted amount.
type Warning string

// The warnings that a Result can carry.
const (
	WarningCredit          Warning = "credit"
	WarningForeignCurrency Warning = "foreign_currency"
	WarningAlreadyPaid     Warning = "already_paid"
	WarningDirectDebit     Warning = "direct_debit"
	WarningBPAYOnly        Warning = "bpay_only"
)

// Location is where a value is printed. Page starts at 1. The other members are fractions, from 0 to 1,
// of the upright page that RenderPages returns.
type Location struct {
	Page   int     `json:"page"`
	X      float64 `json:"x"`
	Y      float64 `json:"y"`
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}

// Result is what was read from one file. A field that was not found is empty or nil, and has no entry in
// FieldConfidence or FieldLocations.
type Result struct {
	SupplierName string `json:"supplierName,omitempty"`
	// SupplierABN is 11 digits. One that fails the checksum is returned with a confidence below ReviewThreshold.
	SupplierABN string `json:"supplierAbn,omitempty"`
	// BSB is 6 digits.
	BSB string `json:"bsb,omitempty"`
	// AccountNumber is digits, never shortened. One outside 6 to 9 digits has a confidence below ReviewThreshold.
	AccountNumber string `json:"accountNumber,omitempty"`
	InvoiceNumber string `json:"invoiceNumber,omitempty"`
	// AmountCents is what is still due. It is never negative: a credit gives 0 and WarningCredit.
	AmountCents *int64 `json:"amountCents"`
	GSTCents    *int64 `json:"gstCents"`
	// DueDate is YYYY-MM-DD.
	DueDate string `json:"dueDate,omitempty"`

	FieldConfidence map[Field]float64  `json:"fieldConfidence"`
	FieldLocations  map[Field]Location `json:"fieldLocations"`
	Warnings        []Warning          `json:"warnings"`
	// IsInvoice is false for a document that requests no payment, such as terms and conditions or a logo.
	IsInvoice bool `json:"isInvoice"`
	PageCount int  `json:"pageCount"`
	// PageRotations holds, for each page, the clockwise degrees that make it upright. RenderPages takes it.
	PageRotations []int `json:"pageRotations"`
}
