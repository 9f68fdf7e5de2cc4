// Package fields finds the fields of an invoice among positioned words.
//
// Each finder lists the values of its type, classifies each by the label beside or above it, checks the
// candidates against one another and against Hints, and rates the best one.
package fields

import "billwren/internal/extraction/document"

// Hints is what the paying business already knows. Every member is optional.
type Hints struct {
	PayerName string
	PayerABN  string
	Suppliers []Supplier
}

// Supplier is a supplier of the paying business, as a person confirmed it on earlier invoices.
type Supplier struct {
	Name           string
	ABN            string
	BSB            string
	AccountNumber  string
	InvoiceNumbers []string
}

// Evidence tells where a value is printed and how far it can be trusted.
type Evidence struct {
	// Confidence is from 0 to 1, and is 0 only when the field was not found.
	Confidence float64
	PageIndex  int
	Box        document.Box
}

// IsFound reports whether the field has a value.
func (e Evidence) IsFound() bool { return e.Confidence > 0 }

// Field is a value with its evidence.
type Field[T any] struct {
	Value T
	Evidence
}

// Notices are the statements on an invoice that bear on whether to pay it by bank transfer.
type Notices struct {
	IsCredit          bool
	IsForeignCurrency bool
	IsPaid            bool
	IsDirectDebit     bool
	IsBPAYOnly        bool
}

// Invoice is everything found in one document. Amounts are cents, and DueDate is YYYY-MM-DD.
type Invoice struct {
	SupplierName  Field[string]
	SupplierABN   Field[string]
	BSB           Field[string]
	AccountNumber Field[string]
	InvoiceNumber Field[string]
	Amount        Field[int64]
	GST           Field[int64]
	DueDate       Field[string]
	Notices       Notices
	IsInvoice     bool
}

// IsComplete reports whether the supplier, the amount and a way to pay were all found.
func (i Invoice) IsComplete() bool {
	hasPaymentMethod := i.AccountNumber.IsFound() || i.Notices.IsBPAYOnly || i.Notices.IsDirectDebit || i.Notices.IsPaid
	return i.SupplierName.IsFound() && i.SupplierABN.IsFound() && i.Amount.IsFound() && hasPaymentMethod
}
