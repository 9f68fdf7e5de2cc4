package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func saveDraft(client *harness.Client, invoiceID uuid.UUID, termDays int, firstDate string) openapi.Payment {
	body := client.BuildConfirmation(invoiceID, termDays, firstDate)
	body["isDraft"] = true
	return harness.Decode[openapi.Payment](client.Post("/payments", body), http.StatusCreated)
}

func TestApproverConfirmsTheDraftOfAViewer(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	viewer := h.AddMember(owner, account.RoleViewer)
	invoice := viewer.CreateInvoice(harness.BuildInvoiceFields(planPrincipalCents))
	draft := saveDraft(viewer, invoice.Id, 90, planFirstDate)

	confirmed := decodePayment(owner.PostPaymentAction(draft.Id, "confirm",
		map[string]any{"invoiceVersion": invoice.Version, "totalCents": draft.TotalCents}))

	assert.Equal(t, []string{"draft", "scheduled"}, listVisitedStates(confirmed))
	actors := pluckValues(confirmed.Events, func(event openapi.PaymentEvent) uuid.UUID { return *event.ActorId })
	assert.Equal(t, []uuid.UUID{viewer.Actor.UserID, owner.Actor.UserID}, actors)
}

func TestDraftIsNeverDebited(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	draft := saveDraft(owner, owner.CreateInvoice(harness.BuildInvoiceFields(100_00)).Id, inFull, immediateDate)

	h.RunDebitsOn(planFirstDate)
	owner.PayInstalment(draft.Instalments[0]).RequireError(http.StatusConflict, "payment_not_confirmed")

	assert.Empty(t, listLedgerChanges(owner))
}

func TestDraftFollowsAnEditOfItsInvoice(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	fields := harness.BuildInvoiceFields(100_00)
	invoice := owner.CreateInvoice(fields)
	draft := saveDraft(owner, invoice.Id, 90, planFirstDate)

	fields.AmountCents, fields.SupplierName = planPrincipalCents, "Wattle Dairy"
	owner.Put("/invoices/"+invoice.Id.String(), fields).RequireStatus(http.StatusOK)

	actual := owner.GetPayment(draft.Id)
	assert.Equal(t, "Wattle Dairy", actual.SupplierName)
	assert.EqualValues(t, planTotalCents, actual.TotalCents)
	assert.EqualValues(t, planFirstCents, actual.Instalments[0].AmountCents)
}

func TestConfirmingOtherOptionsUpdatesTheDraftAndReplays(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(100_00))
	draft := saveDraft(owner, invoice.Id, 90, planFirstDate)
	body, repeater := owner.BuildConfirmation(invoice.Id, inFull, "2027-01-20"), owner.WithIdempotencyKey("confirm")

	confirmed := harness.Decode[openapi.Payment](repeater.Post("/payments", body), http.StatusCreated)
	replayed := harness.Decode[openapi.Payment](repeater.Post("/payments", body), http.StatusCreated)

	assert.Equal(t, draft.Id, confirmed.Id)
	assert.Equal(t, []string{"2027-01-20"}, listDueDates(confirmed))
	assert.Nil(t, confirmed.TermDays)
	assert.Equal(t, confirmed, replayed)
}

func TestDraftWhoseDateHasPassedNeedsANewDate(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	invoice := owner.CreateInvoice(harness.BuildInvoiceFields(100_00))
	draft := saveDraft(owner, invoice.Id, inFull, immediateDate)
	h.Clock.Advance(24 * time.Hour)

	response := owner.PostPaymentAction(draft.Id, "confirm", map[string]any{"invoiceVersion": invoice.Version, "totalCents": draft.TotalCents})

	assert.Contains(t, *response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields, "firstDate")
}

// sendEveryPaymentChange sends, as client, each request that changes plan.
func sendEveryPaymentChange(client *harness.Client, plan openapi.Payment) map[string]*harness.Response {
	confirmation := harness.BuildPaymentOptions(plan.InvoiceId, inFull, planFirstDate)
	confirmation["invoiceVersion"], confirmation["totalCents"] = 1, plan.PrincipalCents
	return map[string]*harness.Response{
		"create":        client.Post("/payments", confirmation),
		"confirm":       client.PostPaymentAction(plan.Id, "confirm", map[string]any{"invoiceVersion": 1, "totalCents": plan.TotalCents}),
		"cancel":        client.PostPaymentAction(plan.Id, "cancel", nil),
		"reschedule":    client.PostPaymentAction(plan.Id, "reschedule", map[string]any{"firstDate": planSecondDate}),
		"retry":         client.PostPaymentAction(plan.Id, "retry", nil),
		"pay-remaining": client.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": plan.TotalCents}),
		"pay":           client.PayInstalment(plan.Instalments[0]),
	}
}

func TestViewerCannotChangeAPayment(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(2000_00)
	plan := scheduleReferencePlan(owner)

	for name, response := range sendEveryPaymentChange(h.AddMember(owner, account.RoleViewer), plan) {
		assert.Equal(t, http.StatusForbidden, response.Status, name)
	}
}

func TestPaymentOfAnotherBusinessIsNotFound(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	plan := scheduleReferencePlan(h.CreateBusiness(2000_00))
	otherOwner := h.CreateBusiness(2000_00)

	responses := sendEveryPaymentChange(otherOwner, plan)
	responses["get"] = otherOwner.Get("/payments/" + plan.Id.String())
	responses["date-quote"] = otherOwner.Get("/payments/" + plan.Id.String() + "/date-quote")

	for name, response := range responses {
		assert.Equal(t, http.StatusNotFound, response.Status, name)
	}
}
