package invoice

import (
	"fmt"
	"reflect"
	"regexp"
	"unicode/utf8"

	"billwren/internal/abn"
	"billwren/internal/apperror"
	"billwren/internal/calendar"
	"billwren/internal/extraction"
	"billwren/internal/plaintext"
)

const (
	minAmountCents         = 100
	maxAmountCents         = 100_000_000
	maxSupplierNameLength  = 200
	maxInvoiceNumberLength = 60

	minDueDate calendar.Date = "2000-01-01"
	maxDueDate calendar.Date = "2099-12-31"
)

var (
	bsbPattern           = regexp.MustCompile(`^[0-9]{6}$`)
	accountNumberPattern = regexp.MustCompile(`^[0-9]{6,9}$`)
)

// Fields holds the values that a user entered or accepted. Identifiers may contain spaces and hyphens.
type Fields struct {
	SupplierName  string
	SupplierABN   *string
	BSB           string
	AccountNumber string
	InvoiceNumber string
	AmountCents   int64
	GSTCents      *int64
	DueDate       *calendar.Date
}

// BankDetails identifies an Australian bank account, in digits with their leading zeros.
type BankDetails struct {
	BSB           string
	AccountNumber string
}

// fieldErrors maps a field's API name to a message for the user.
type fieldErrors map[string]string

func (e fieldErrors) add(field extraction.Field, message string) {
	e[string(field)] = message
}

func (e fieldErrors) toError() error {
	if len(e) == 0 {
		return nil
	}
	return apperror.NewInvalidFields(e)
}

// ParseBankDetails removes separators from typed bank details and validates them. It never shortens a value.
func ParseBankDetails(bsb, accountNumber string) (BankDetails, error) {
	details := BankDetails{BSB: plaintext.RemoveSeparators(bsb), AccountNumber: plaintext.RemoveSeparators(accountNumber)}
	if err := details.validate().toError(); err != nil {
		return BankDetails{}, err
	}
	return details, nil
}

func (d BankDetails) validate() fieldErrors {
	errs := fieldErrors{}
	if !bsbPattern.MatchString(d.BSB) {
		errs.add(extraction.FieldBSB, "A BSB has 6 digits.")
	}
	if !accountNumberPattern.MatchString(d.AccountNumber) {
		errs.add(extraction.FieldAccountNumber, "An account number has 6 to 9 digits.")
	}
	return errs
}

// normalise returns the fields as they are stored.
func (f Fields) normalise() Fields {
	f.SupplierName = plaintext.NormaliseLine(f.SupplierName)
	f.InvoiceNumber = plaintext.NormaliseLine(f.InvoiceNumber)
	f.BSB = plaintext.RemoveSeparators(f.BSB)
	f.AccountNumber = plaintext.RemoveSeparators(f.AccountNumber)
	if f.SupplierABN != nil {
		f.SupplierABN = convertEmptyToNil(plaintext.RemoveSeparators(*f.SupplierABN))
	}
	return f
}

// validate checks normalised fields. GST is not compared with the amount: after a deposit, the GST that
// is printed can exceed what is still due.
func (f Fields) validate() error {
	errs := BankDetails{BSB: f.BSB, AccountNumber: f.AccountNumber}.validate()
	if f.SupplierName == "" {
		errs.add(extraction.FieldSupplierName, "Enter the supplier's name.")
	} else if utf8.RuneCountInString(f.SupplierName) > maxSupplierNameLength {
		errs.add(extraction.FieldSupplierName, fmt.Sprintf("Use %d characters or fewer.", maxSupplierNameLength))
	}
	if f.InvoiceNumber == "" {
		errs.add(extraction.FieldInvoiceNumber, "Enter the invoice number.")
	} else if utf8.RuneCountInString(f.InvoiceNumber) > maxInvoiceNumberLength {
		errs.add(extraction.FieldInvoiceNumber, fmt.Sprintf("Use %d characters or fewer.", maxInvoiceNumberLength))
	}
	if f.SupplierABN != nil && !abn.IsValid(*f.SupplierABN) {
		errs.add(extraction.FieldSupplierABN, "This isn't a valid ABN. Check its 11 digits, or leave it blank.")
	}
	if f.AmountCents < minAmountCents || f.AmountCents > maxAmountCents {
		errs.add(extraction.FieldAmountCents, "Enter an amount from A$1 to A$1,000,000.")
	}
	if f.GSTCents != nil && (*f.GSTCents < 0 || *f.GSTCents > maxAmountCents) {
		errs.add(extraction.FieldGSTCents, "Enter the GST printed on the invoice, or leave it blank.")
	}
	if f.DueDate != nil && (*f.DueDate < minDueDate || *f.DueDate > maxDueDate) {
		errs.add(extraction.FieldDueDate, "Check the year of the due date.")
	}
	return errs.toError()
}

// getFields returns the invoice's values. A missing amount is 0, which validate refuses.
func (i Invoice) getFields() Fields {
	fields := Fields{
		SupplierName:  i.SupplierName,
		SupplierABN:   i.SupplierABN,
		BSB:           i.BSB,
		AccountNumber: i.AccountNumber,
		InvoiceNumber: i.InvoiceNumber,
		GSTCents:      i.GSTCents,
		DueDate:       i.DueDate,
	}
	if i.AmountCents != nil {
		fields.AmountCents = *i.AmountCents
	}
	return fields
}

func (i Invoice) hasSameFields(other Invoice) bool {
	return reflect.DeepEqual(i.getFields(), other.getFields())
}

// setFields stores normalised fields and the duplicate check's keys that derive from them.
func (i *Invoice) setFields(fields Fields) {
	i.SupplierName = fields.SupplierName
	i.SupplierABN = fields.SupplierABN
	i.BSB = fields.BSB
	i.AccountNumber = fields.AccountNumber
	i.InvoiceNumber = fields.InvoiceNumber
	i.CompactNumber, i.SegmentedNumber = normaliseInvoiceNumber(fields.InvoiceNumber)
	i.AmountCents = &fields.AmountCents
	i.GSTCents = fields.GSTCents
	i.DueDate = fields.DueDate
}
