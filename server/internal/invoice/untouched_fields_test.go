package invoice

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction"
)

// buildEarlyReviewedInvoice returns an invoice of A$130.00 whose review left field to extraction.
func buildEarlyReviewedInvoice(field extraction.Field) Invoice {
	var invoice Invoice
	invoice.applyReview(time.Time{}, Fields{
		SupplierName: "Wattle Dairy", BSB: "062184", AccountNumber: "00218776", InvoiceNumber: "42", AmountCents: 130_00,
	})
	delete(invoice.FieldConfidence, field)
	return invoice
}

func TestLateResultKeepsDoubtfulValueFlagged(t *testing.T) {
	invoice := buildEarlyReviewedInvoice(extraction.FieldGSTCents)

	invoice.applyResult(&extraction.Result{
		GSTCents: new(int64(5_00)), FieldConfidence: map[extraction.Field]float64{extraction.FieldGSTCents: 0.5},
	})

	assert.Equal(t, new(int64(5_00)), invoice.GSTCents)
	assert.InDelta(t, 0.5, invoice.FieldConfidence[extraction.FieldGSTCents], 0)
}

func TestLateResultSkipsUnusableValue(t *testing.T) {
	testCases := map[string]struct {
		field  extraction.Field
		result extraction.Result
	}{
		"GST above the amount":  {extraction.FieldGSTCents, extraction.Result{GSTCents: new(int64(130_01))}},
		"failed ABN checksum":   {extraction.FieldSupplierABN, extraction.Result{SupplierABN: "31487817433"}},
		"due date out of range": {extraction.FieldDueDate, extraction.Result{DueDate: "1927-03-04"}},
		"blank invoice number":  {extraction.FieldInvoiceNumber, extraction.Result{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			invoice := buildEarlyReviewedInvoice(testCase.field)
			testCase.result.FieldConfidence = map[extraction.Field]float64{testCase.field: 0.9}

			invoice.applyResult(&testCase.result)

			assert.Equal(t, buildEarlyReviewedInvoice(testCase.field), invoice)
		})
	}
}
