package integration

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

// reviewEarly accepts the required fields, and leaves the optional ones blank and untouched.
func reviewEarly(client *harness.Client, invoiceID uuid.UUID, overrides map[string]any) openapi.Invoice {
	fields := map[string]any{
		"supplierAbn": nil, "gstCents": nil, "dueDate": nil, "untouchedFields": []string{"supplierAbn", "gstCents", "dueDate"},
	}
	maps.Copy(fields, overrides)
	return harness.Decode[openapi.Invoice](reviewInvoice(client, invoiceID, fields), http.StatusOK)
}

func fetchFullQuote(client *harness.Client, invoiceID uuid.UUID) openapi.PaymentQuote {
	return harness.Decode[openapi.PaymentQuote](client.Post("/payment-quotes", map[string]any{"invoiceId": invoiceID, "mode": "full"}), http.StatusOK)
}

// An offline capture sends its review just after its file, so either can be stored first.
func TestExtractionFillsOnlyUntouchedFieldsInEitherOrder(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for name, isExtractedFirst := range map[string]bool{"review first": false, "extraction first": true} {
		t.Run(name, func(t *testing.T) {
			owner := h.CreateBusiness(0).WithTest(t)
			uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
			if isExtractedFirst {
				h.DrainOutbox()
			}

			reviewEarly(owner, uploaded.Id, map[string]any{
				"amountCents": 130_00, "invoiceNumber": "1NV-OO42", "untouchedFields": []string{"supplierAbn", "invoiceNumber", "dueDate"},
			})
			h.DrainOutbox()

			actual := fetchInvoice(owner, uploaded.Id)
			assert.Equal(t, openapi.InvoiceStatusReady, actual.Status)
			assert.Equal(t, new("31487817432"), actual.SupplierAbn)
			assert.Equal(t, "INV-0042", actual.InvoiceNumber)
			assert.Equal(t, new("2027-03-04"), actual.DueDate)
			assert.Equal(t, new(int64(130_00)), actual.AmountCents)
			assert.Nil(t, actual.GstCents)
		})
	}
}

func TestExtractionIsPendingUntilReviewedFileIsRead(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	reviewed := reviewEarly(owner, uploadInvoice(owner, harness.BuildTextPDF()).Id, nil)
	require.True(t, reviewed.IsExtractionPending)

	h.DrainOutbox()

	assert.False(t, fetchInvoice(owner, reviewed.Id).IsExtractionPending)
}

func TestRepeatedEarlyReviewKeepsFilledFields(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	reviewed := reviewEarly(owner, uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042")).Id, nil)
	h.DrainOutbox()
	expected := fetchInvoice(owner, reviewed.Id)

	actual := reviewEarly(owner, reviewed.Id, nil)

	assert.Equal(t, expected, actual)
}

func TestFieldClearedByEarlierReviewStaysBlank(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	reviewEarly(owner, uploaded.Id, map[string]any{"untouchedFields": []string{"dueDate"}})
	reviewEarly(owner, uploaded.Id, nil)

	h.DrainOutbox()

	assert.Nil(t, fetchInvoice(owner, uploaded.Id).SupplierAbn)
}

func TestBankDetailsCannotBeLeftToExtraction(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	response := reviewInvoice(owner, uploaded.Id, map[string]any{"untouchedFields": []string{"accountNumber"}})

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestLateABNRevealsDuplicateAndChangedBankDetails(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	payAndSettle(h, owner, map[string]any{"accountNumber": "99999999"})
	reviewed := reviewEarly(owner, uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042")).Id, map[string]any{"supplierName": "The milk people"})
	require.Nil(t, fetchFullQuote(owner, reviewed.Id).DuplicateOf)

	h.DrainOutbox()

	quote := fetchFullQuote(owner, reviewed.Id)
	assert.NotNil(t, quote.DuplicateOf)
	assert.EqualValues(t, "changed", quote.PayeeCheck.Status)
}

func TestLateResultRefusesEarlierQuote(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	testCases := map[string]struct {
		extraLine       string
		untouchedFields []string
	}{
		"filled field": {"", []string{"supplierAbn"}},
		"warning":      {"This amount will be direct debited from your account.", []string{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			owner := h.CreateBusiness(1_000_00).WithTest(t)
			uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042", testCase.extraLine))
			reviewed := reviewEarly(owner, uploaded.Id, map[string]any{"untouchedFields": testCase.untouchedFields})

			h.DrainOutbox()

			postPayment(owner, reviewed, "2027-01-20", nil).RequireError(http.StatusConflict, "quote_changed")
		})
	}
}

func TestLateResultLeavesConfirmedPaymentUnchanged(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	reviewed := reviewEarly(owner, uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042")).Id, map[string]any{
		"amountCents": 130_00, "accountNumber": "99999999", "invoiceNumber": "inv 42", "untouchedFields": []string{"supplierAbn", "invoiceNumber"},
	})
	expected := harness.Decode[openapi.Payment](postPayment(owner, reviewed, "2027-01-20", nil), http.StatusCreated)

	h.DrainOutbox()

	assert.Equal(t, expected, harness.Decode[openapi.Payment](owner.Get("/payments/"+expected.Id.String()), http.StatusOK))
	assert.Equal(t, "inv 42", fetchInvoice(owner, reviewed.Id).InvoiceNumber)
	assert.NotNil(t, checkFields(owner, nil).DuplicateOf, "the late ABN identifies a copy with another account")
}

func TestInvoiceMarkedAsPaidBeforeExtractionIsAnOriginal(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	owner.Post("/invoices/"+uploaded.Id.String()+"/mark-paid-externally", nil).RequireStatus(http.StatusOK)

	h.DrainOutbox()

	duplicateOf := checkFields(owner, nil).DuplicateOf
	require.NotNil(t, duplicateOf)
	assert.Equal(t, openapi.InvoiceStatusPaidExternally, duplicateOf.Status)
}
