package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

// checkFields checks the values of buildReviewBody, changed by overrides.
func checkFields(client *harness.Client, overrides map[string]any) openapi.InvoiceCheck {
	request := buildReviewBody(overrides)
	for _, field := range []string{"amountCents", "gstCents", "dueDate"} {
		delete(request, field)
	}
	return harness.Decode[openapi.InvoiceCheck](client.Post("/invoice-checks", request), http.StatusOK)
}

func payAndSettle(h *harness.Harness, client *harness.Client, overrides map[string]any) {
	postPayment(client, enterInvoice(client, overrides), immediateDate, map[string]any{"acknowledgesBankChange": true}).RequireStatus(http.StatusCreated)
	h.RunDueWork()
	h.NewBank().AnswerPayouts()
}

func TestDuplicateCheck(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	original := enterInvoice(owner, nil)
	testCases := map[string]struct {
		overrides         map[string]any
		expectedDuplicate bool
	}{
		"number typed differently":     {map[string]any{"invoiceNumber": "inv 42"}, true},
		"same ABN and another account": {map[string]any{"accountNumber": "99999999"}, true},
		"no ABN and same account":      {map[string]any{"supplierAbn": "", "bsb": "062-184"}, true},
		"no ABN and another account":   {map[string]any{"supplierAbn": "", "accountNumber": "99999999"}, false},
		"another ABN":                  {map[string]any{"supplierAbn": "51824753556"}, false},
		"another number":               {map[string]any{"invoiceNumber": "INV-420"}, false},
		"no number":                    {map[string]any{"invoiceNumber": ""}, false},
		"the invoice itself":           {map[string]any{"invoiceId": original.Id}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			duplicateOf := checkFields(owner.WithTest(t), testCase.overrides).DuplicateOf

			assert.Equal(t, testCase.expectedDuplicate, duplicateOf != nil && duplicateOf.Id == original.Id)
		})
	}
}

func TestSameFileIsDuplicateBeforeExtraction(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	original := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	repeated := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	duplicateOf := checkFields(owner, map[string]any{"invoiceId": repeated.Id}).DuplicateOf

	require.NotNil(t, duplicateOf)
	assert.Equal(t, original.Id, duplicateOf.Id)
}

func TestEarlierCopyIsDuplicateOnlyOnceLaterCopyIsBeingPaid(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1_000_00)
	earlier, later := enterInvoice(owner, nil), enterInvoice(owner, nil)
	require.Nil(t, checkFields(owner, map[string]any{"invoiceId": earlier.Id}).DuplicateOf)

	postPayment(owner, later, "2027-01-20", nil).RequireStatus(http.StatusCreated)

	assert.NotNil(t, checkFields(owner, map[string]any{"invoiceId": earlier.Id}).DuplicateOf)
}

func TestWaitingListMarksOnlyTheDuplicate(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	enterInvoice(owner, nil)
	enterInvoice(owner, nil)
	enterInvoice(owner, map[string]any{"invoiceNumber": "INV-420"})

	items := fetchWaitingList(owner, "").Items

	assert.Equal(t, []bool{false, true, false}, pluckValues(items, func(item openapi.InvoiceSummary) bool { return *item.IsDuplicate }))
}

func TestDiscardedInvoiceIsNoOriginal(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	owner.Post("/invoices/"+enterInvoice(owner, nil).Id.String()+"/discard", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, checkFields(owner, nil).DuplicateOf)
}

func TestChecksIgnoreAnotherBusiness(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	payAndSettle(h, h.CreateBusiness(1_000_00), nil)

	actual := checkFields(h.CreateBusiness(0), nil)

	assert.Equal(t, openapi.InvoiceCheck{PayeeCheck: openapi.PayeeCheck{Status: "new"}}, actual)
}

func TestPayeeCheck(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	payAndSettle(h, owner, nil)
	payAndSettle(h, owner, map[string]any{"supplierName": "Other Supplier", "supplierAbn": "51824753556", "accountNumber": "99999999"})
	changed := openapi.PayeeCheck{Status: "changed", PreviousBsb: new("062184"), PreviousAccountNumber: new("00218776")}
	testCases := map[string]struct {
		overrides map[string]any
		expected  openapi.PayeeCheck
	}{
		"same account typed differently":     {map[string]any{"bsb": "062-184", "accountNumber": "0021 8776"}, openapi.PayeeCheck{Status: "same"}},
		"unknown supplier":                   {map[string]any{"supplierName": "Gum Bakery", "supplierAbn": ""}, openapi.PayeeCheck{Status: "new"}},
		"another BSB":                        {map[string]any{"bsb": "033000"}, changed},
		"same ABN under another name":        {map[string]any{"supplierName": "WD Holdings", "accountNumber": "11111111"}, changed},
		"same name without ABN":              {map[string]any{"supplierName": "WATTLE DAIRY", "supplierAbn": "", "accountNumber": "11111111"}, changed},
		"same name with another payee's ABN": {map[string]any{"supplierAbn": "51824753556", "accountNumber": "99999999"}, changed},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, checkFields(owner.WithTest(t), testCase.overrides).PayeeCheck)
		})
	}
}

func TestUnpaidInvoiceDoesNotReplaceKnownAccount(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	payAndSettle(h, owner, nil)
	newAccount := map[string]any{"accountNumber": "99999999"}

	enterInvoice(owner, newAccount)

	assert.Equal(t, openapi.PayeeCheckStatusChanged, checkFields(owner, newAccount).PayeeCheck.Status)
}

func TestPaidChangeBecomesKnownAccount(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	payAndSettle(h, owner, nil)
	newAccount := map[string]any{"accountNumber": "99999999"}

	payAndSettle(h, owner, newAccount)

	assert.Equal(t, openapi.PayeeCheckStatusSame, checkFields(owner, newAccount).PayeeCheck.Status)
}
