package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

type viewerDraft struct {
	owner, viewer *harness.Client
	invoice       openapi.Invoice
	payment       openapi.Payment
}

func saveViewerDraft(t *testing.T) viewerDraft {
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	viewer := h.AddMember(owner, account.RoleViewer)
	invoice := viewer.CreateInvoice(harness.BuildInvoiceFields(planPrincipalCents))
	return viewerDraft{owner: owner, viewer: viewer, invoice: invoice, payment: saveDraft(viewer, invoice.Id, 90, planFirstDate)}
}

// listApprovalStates returns NeedsAction of each approval request in client's inbox, newest first.
func listApprovalStates(client *harness.Client) []bool {
	return pluckValues(client.ListNotificationsOfKind(openapi.NotificationKindReviewNeeded),
		func(item openapi.Notification) bool { return item.NeedsAction })
}

func TestDraftOfAViewerNotifiesOnlyThoseWhoCanConfirm(t *testing.T) {
	t.Parallel()

	draft := saveViewerDraft(t)

	assert.Equal(t, []bool{true}, listApprovalStates(draft.owner))
	assert.Empty(t, listApprovalStates(draft.viewer))
}

func TestDraftOfAnOwnerNotifiesNobody(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	saveDraft(owner, owner.CreateInvoice(harness.BuildInvoiceFields(planPrincipalCents)).Id, 90, planFirstDate)

	assert.Empty(t, listApprovalStates(owner))
}

func TestSavingADraftAgainReplacesTheApprovalRequest(t *testing.T) {
	t.Parallel()
	draft := saveViewerDraft(t)

	saveDraft(draft.viewer, draft.invoice.Id, 60, planFirstDate)

	assert.Equal(t, []bool{true, false}, listApprovalStates(draft.owner))
}

func TestConfirmingADraftResolvesTheApprovalRequest(t *testing.T) {
	t.Parallel()
	draft := saveViewerDraft(t)

	draft.owner.PostPaymentAction(draft.payment.Id, "confirm",
		map[string]any{"invoiceVersion": draft.invoice.Version, "totalCents": draft.payment.TotalCents}).RequireStatus(http.StatusOK)

	assert.Equal(t, []bool{false}, listApprovalStates(draft.owner))
}

func TestCancellingADraftResolvesTheApprovalRequest(t *testing.T) {
	t.Parallel()
	draft := saveViewerDraft(t)

	draft.owner.PostPaymentAction(draft.payment.Id, "cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []bool{false}, listApprovalStates(draft.owner))
}
