package integration

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func TestLateExtractionKeepsReviewedValues(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))
	reviewed := harness.Decode[openapi.Invoice](reviewInvoice(owner, uploaded.Id, map[string]any{"amountCents": 130_00, "gstCents": nil}), http.StatusOK)

	h.DrainOutbox()

	actual := fetchInvoice(owner, uploaded.Id)
	assert.Equal(t, new(int64(130_00)), actual.AmountCents)
	assert.Nil(t, actual.GstCents)
	assert.Equal(t, reviewed.Version, actual.Version)
	assert.Len(t, actual.Pages, 1)
}

func TestTypedValuesAreStoredLikeCleanOnes(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	created := enterInvoice(owner, map[string]any{
		"supplierName": "  O'Brien\u00a0& Sons\n", "supplierAbn": "31 487 817 432", "bsb": "062-184 ",
		"accountNumber": "0021 8776", "invoiceNumber": " INV-0042\u200b",
	})

	actual := fetchInvoice(owner, created.Id)
	assert.Equal(t, created, actual)
	assert.Equal(t,
		[]string{"O'Brien & Sons", "31487817432", "062184", "00218776", "INV-0042"},
		[]string{actual.SupplierName, *actual.SupplierAbn, actual.Bsb, actual.AccountNumber, actual.InvoiceNumber})
}

func TestReviewRefusesInvalidField(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	created := enterInvoice(owner, nil)
	testCases := []struct {
		field string
		value any
	}{
		{"bsb", "06218"}, {"bsb", "06218O"}, {"accountNumber", "12345"}, {"accountNumber", "0021877601"},
		{"supplierAbn", "31487817433"}, {"supplierName", " "}, {"invoiceNumber", ""},
		{"amountCents", 99}, {"amountCents", 1_000_000_01}, {"gstCents", -1}, {"dueDate", "2027-02-30"}, {"dueDate", "0027-03-04"},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%s=%v", testCase.field, testCase.value), func(t *testing.T) {
			response := reviewInvoice(owner.WithTest(t), created.Id, map[string]any{testCase.field: testCase.value})

			refusal := response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
			assert.Equal(t, []string{testCase.field}, slices.Collect(maps.Keys(*refusal.Fields)))
		})
	}
	assert.Equal(t, created, fetchInvoice(owner, created.Id))
}

func TestReviewClearsOptionalFields(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	created := enterInvoice(owner, nil)

	reviewInvoice(owner, created.Id, map[string]any{"supplierAbn": " ", "gstCents": nil, "dueDate": nil}).RequireStatus(http.StatusOK)

	actual := fetchInvoice(owner, created.Id)
	assert.Nil(t, actual.SupplierAbn)
	assert.Nil(t, actual.GstCents)
	assert.Nil(t, actual.DueDate)
}

func TestReviewWithSameValuesKeepsVersion(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	created := enterInvoice(owner, nil)

	reviewed := harness.Decode[openapi.Invoice](reviewInvoice(owner, created.Id, map[string]any{"bsb": "062-184"}), http.StatusOK)

	assert.Equal(t, created.Version, reviewed.Version)
}

func TestViewerEditAfterDraftIsCaughtByVersion(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1_000_00)
	viewer := h.AddMember(owner, account.RoleViewer)
	seen := enterInvoice(viewer, nil)
	draft := harness.Decode[openapi.Payment](postPayment(viewer, seen, "2027-01-20", map[string]any{"isDraft": true}), http.StatusCreated)
	reviewInvoice(viewer, seen.Id, map[string]any{"accountNumber": "99999999"}).RequireStatus(http.StatusOK)

	response := owner.Post("/payments/"+draft.Id.String()+"/confirm", map[string]any{"invoiceVersion": seen.Version, "totalCents": draft.TotalCents})

	response.RequireError(http.StatusConflict, "quote_changed")
}

func TestUnreviewedInvoiceCannotBePaid(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1_000_00)
	uploaded := uploadInvoice(owner, harness.BuildInvoicePDF("INV-0042"))

	response := owner.Post("/payment-quotes", map[string]any{"invoiceId": uploaded.Id, "mode": "full"})

	response.RequireError(http.StatusConflict, "invoice_not_ready")
}

func TestConfirmedPaymentLocksInvoice(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1_000_00)
	invoiceID := owner.SchedulePayment(180_00, inFull, "2027-01-20").InvoiceId

	for _, response := range []*harness.Response{
		reviewInvoice(owner, invoiceID, nil),
		owner.Post("/invoices/"+invoiceID.String()+"/discard", nil),
		owner.Post("/invoices/"+invoiceID.String()+"/mark-paid-externally", nil),
	} {
		response.RequireError(http.StatusConflict, "invoice_locked")
	}
	assert.Empty(t, fetchWaitingList(owner, "").Items)
}

func TestInvoiceWithDraftWaitsAndCannotBeDiscarded(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	created := enterInvoice(owner, nil)
	postPayment(owner, created, "2027-01-20", map[string]any{"isDraft": true}).RequireStatus(http.StatusCreated)

	owner.Post("/invoices/"+created.Id.String()+"/discard", nil).RequireError(http.StatusConflict, "invoice_locked")

	assert.Len(t, fetchWaitingList(owner, "").Items, 1)
}

func TestClosingInvoiceRemovesItFromWaitingList(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	expectedStatusByAction := map[string]openapi.InvoiceStatus{
		"discard": openapi.InvoiceStatusDiscarded, "mark-paid-externally": openapi.InvoiceStatusPaidExternally,
	}
	for action, expectedStatus := range expectedStatusByAction {
		t.Run(action, func(t *testing.T) {
			owner := h.CreateBusiness(0).WithTest(t)
			path := "/invoices/" + enterInvoice(owner, nil).Id.String() + "/" + action

			owner.Post(path, nil).RequireStatus(http.StatusOK)
			repeated := harness.Decode[openapi.Invoice](owner.Post(path, nil), http.StatusOK)

			assert.Equal(t, expectedStatus, repeated.Status)
			assert.Empty(t, fetchWaitingList(owner, "").Items)
		})
	}
}

func TestWaitingListPagesByDueDateWithUndatedLast(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	for index, dueDate := range []any{nil, "2027-02-01", "2027-01-12", nil, "2027-02-01"} {
		enterInvoice(owner, map[string]any{"invoiceNumber": strconv.Itoa(index), "dueDate": dueDate})
	}

	var actualNumbers []string
	for cursor := new(""); cursor != nil; {
		page := fetchWaitingList(owner, "?limit=2&cursor="+*cursor)
		for _, item := range page.Items {
			actualNumbers = append(actualNumbers, item.InvoiceNumber)
		}
		cursor = page.NextCursor
	}

	assert.Equal(t, []string{"2", "1", "4", "0", "3"}, actualNumbers)
}

func TestInvoiceIsOverdueFromSydneyDayAfterDueDate(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	enterInvoice(owner, map[string]any{"dueDate": "2027-01-12"})
	enterInvoice(owner, map[string]any{"dueDate": "2027-01-13"})

	list := fetchWaitingList(owner, "")

	assert.Equal(t, []bool{true, false}, []bool{list.Items[0].IsOverdue, list.Items[1].IsOverdue})
	assert.Equal(t, 2, list.WaitingCount)
	assert.Equal(t, 1, list.OverdueCount)
}
