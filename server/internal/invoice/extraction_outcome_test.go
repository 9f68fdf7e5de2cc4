package invoice

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"billwren/internal/extraction"
)

func buildConfidentResult() *extraction.Result {
	result := &extraction.Result{
		SupplierName: "Wattle Dairy", BSB: "062184", AccountNumber: "00218776", InvoiceNumber: "INV-42",
		AmountCents: new(int64(180_00)), FieldConfidence: map[extraction.Field]float64{},
	}
	for _, field := range requiredFields {
		result.FieldConfidence[field] = 0.8
	}
	return result
}

func TestApplyOutcomeSetsStatus(t *testing.T) {
	testCases := map[string]struct {
		changeResult   func(*extraction.Result)
		expectedStatus Status
	}{
		"valid and unflagged":    {func(*extraction.Result) {}, StatusReady},
		"flagged optional field": {func(r *extraction.Result) { r.FieldConfidence[extraction.FieldGSTCents] = 0.3 }, StatusReady},
		"flagged required field": {func(r *extraction.Result) { r.FieldConfidence[extraction.FieldBSB] = 0.79 }, StatusNeedsReview},
		"missing amount":         {func(r *extraction.Result) { r.AmountCents = nil }, StatusNeedsReview},
		"10-digit account":       {func(r *extraction.Result) { r.AccountNumber = "0021877601" }, StatusNeedsReview},
		"failed ABN checksum":    {func(r *extraction.Result) { r.SupplierABN = "31487817433" }, StatusNeedsReview},
		"warning": {
			func(r *extraction.Result) { r.Warnings = []extraction.Warning{extraction.WarningDirectDebit} }, StatusNeedsReview},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			invoice, result := Invoice{Source: SourceUpload, Status: StatusExtracting}, buildConfidentResult()
			testCase.changeResult(result)

			invoice.applyOutcome(time.Time{}, extractionOutcome{result: result})

			assert.Equal(t, testCase.expectedStatus, invoice.Status)
		})
	}
}

func TestApplyOutcomeLeavesMissingAmountNil(t *testing.T) {
	invoice := Invoice{Status: StatusExtracting}

	invoice.applyOutcome(time.Time{}, extractionOutcome{result: &extraction.Result{}})

	assert.Nil(t, invoice.AmountCents)
}

func TestApplyOutcomeDoesNotReopenDiscardedInvoice(t *testing.T) {
	invoice := Invoice{Status: StatusDiscarded}

	invoice.applyOutcome(time.Time{}, extractionOutcome{result: buildConfidentResult()})

	assert.Equal(t, StatusDiscarded, invoice.Status)
}

func TestDescribeReviewNamesTheSupplierInTheTitle(t *testing.T) {
	title, _ := describeReview(Invoice{SupplierName: "Wattle Dairy"})

	assert.Equal(t, "Review the invoice from Wattle Dairy", title)
}

func TestDescribeReviewOmitsAnAmountOfZero(t *testing.T) {
	_, body := describeReview(Invoice{AmountCents: new(int64(0))})

	assert.Equal(t, "Check its details.", body)
}
