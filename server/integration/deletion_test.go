package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
)

func requestDeletion(client *harness.Client) openapi.DeletionRequest {
	return harness.Decode[openapi.DeletionRequest](client.Post("/deletion-requests", nil), http.StatusCreated)
}

func runDeletionJob(h *harness.Harness) {
	h.Clock.Advance(time.Minute)
	h.RunDueWork()
}

func readDeletionRequest(client *harness.Client) openapi.DeletionRequest {
	return harness.Decode[openapi.ListDeletionRequests200JSONResponse](client.Get("/deletion-requests"), http.StatusOK).Items[0]
}

func scheduleFuturePayment(client *harness.Client) openapi.Payment {
	return harness.Decode[openapi.Payment](postPayment(client, enterInvoice(client, nil), "2027-02-01", nil), http.StatusCreated)
}

// listTablesContaining searches every row of every table for text.
func listTablesContaining(t *testing.T, h *harness.Harness, text string) []string {
	t.Helper()
	tables, err := h.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, h.App.DB.Table(table+" AS record").Where("strpos(lower(record::text), ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestRepeatedDeletionRequestReturnsTheOpenOne(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	first, second := requestDeletion(owner), requestDeletion(owner)

	assert.Equal(t, openapi.DeletionRequestStatusReceived, first.Status)
	assert.Equal(t, first, second)
}

func TestDeletionErasesThePersonFromEveryTable(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	approver := h.AddMember(h.CreateBusiness(50_000), account.RoleApprover)
	pushToken := h.RegisterPhone(approver)
	scheduleFuturePayment(approver)
	require.NoError(t, h.App.DB.Exec("UPDATE invoices SET sender_email = upper(?)", approver.Email).Error)
	createNotifications(t, h, buildDebitFailedRequest(approver))
	receiveSignInCode(t, h, approver.Email)
	requestDeletion(approver)

	runDeletionJob(h)

	approver.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	assert.Empty(t, listTablesContaining(t, h, approver.Email))
	assert.Empty(t, listTablesContaining(t, h, strings.ToLower(pushToken)))
	tablesWithUserID := listTablesContaining(t, h, approver.Actor.UserID.String())
	for _, table := range []string{"sessions", "memberships", "notifications"} {
		assert.NotContains(t, tablesWithUserID, table)
	}
}

func TestDeletionKeepsPaymentsWithoutTheActorsEmail(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(50_000)
	approver := h.AddMember(owner, account.RoleApprover)
	paymentID := scheduleFuturePayment(approver).Id
	requestDeletion(approver)

	runDeletionJob(h)

	actual := harness.Decode[openapi.Payment](owner.Get("/payments/"+paymentID.String()), http.StatusOK)
	assert.Equal(t, openapi.PaymentStateScheduled, actual.State)
	assert.Nil(t, actual.Events[0].ActorEmail)
}

func TestErasedPersonIsToldOnceByEmail(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	requestDeletion(owner)

	runDeletionJob(h)
	runDeletionJob(h)

	messages := h.Mail.ListMessages(owner.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Your Billwren data has been deleted", messages[0].Subject)
}

func TestSoleOwnerWaitsUntilTheBalanceIsPaidBack(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(50_000)
	requestDeletion(owner)
	runDeletionJob(h)
	blocked := readDeletionRequest(owner)
	require.Equal(t, openapi.DeletionRequestStatusProcessing, blocked.Status)
	require.Contains(t, *blocked.BlockedReason, "only owner of Corner Cafe Pty Ltd, which still has A$500.00")

	_, err := h.App.Payments.WithdrawBalance(t.Context(), owner.Business.ID, payment.BankAccount{Name: "Cafe", BSB: "062000", Number: "12345678"})
	require.NoError(t, err)
	runDeletionJob(h)

	owner.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestSoleOwnerWaitsWhileAPaymentIsOpen(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	scheduleFuturePayment(owner)
	requestDeletion(owner)

	runDeletionJob(h)

	blocked := readDeletionRequest(owner)
	require.Equal(t, openapi.DeletionRequestStatusProcessing, blocked.Status)
	assert.Contains(t, *blocked.BlockedReason, "a payment that isn't finished")
}

func TestOneOfTwoOwnersStaysWhenBothAskAndMoneyRemains(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	firstOwner := h.CreateBusiness(50_000)
	secondOwner := h.AddMember(firstOwner, account.RoleOwner)
	requestDeletion(firstOwner)
	requestDeletion(secondOwner)

	runDeletionJob(h)

	firstOwner.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	assert.Equal(t, openapi.DeletionRequestStatusProcessing, readDeletionRequest(secondOwner).Status)
}
