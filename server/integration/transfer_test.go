package integration

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/apperror"
	"billwren/internal/topup"
)

func buildTransferNotice(owner *harness.Client) topup.TransferNotice {
	return topup.TransferNotice{
		TransactionID: "TX-1", VirtualAccount: owner.Business.VirtualAccount, Reference: owner.Business.TransferReference,
		PayerName: "Corner Cafe", AmountCents: 1_024_10,
	}
}

func postTransfer(t *testing.T, h *harness.Harness, notice topup.TransferNotice) *harness.Response {
	t.Helper()
	return postWebhook(t, h, "/webhooks/bank-transfers", h.Environment["BANK_WEBHOOK_SECRET"], notice)
}

func TestTransferMatchesReferenceAsTyped(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	notice := buildTransferNotice(owner)
	notice.Reference = "Top up: " + strings.ToLower(notice.Reference[:2]+"-"+notice.Reference[2:5]+" "+notice.Reference[5:]) + ", thanks"

	postTransfer(t, h, notice).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 1_024_10, owner.GetWallet().BalanceCents)
}

func TestRepeatedTransferCreditsOnce(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)

	var deliveries sync.WaitGroup
	for range 5 {
		deliveries.Go(func() { assert.Equal(t, http.StatusNoContent, postTransfer(t, h, buildTransferNotice(owner)).Status) })
	}
	deliveries.Wait()

	assert.EqualValues(t, 1_024_10, owner.GetWallet().BalanceCents)
}

func TestTransactionIDWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	notice := buildTransferNotice(h.CreateBusiness(0))
	postTransfer(t, h, notice).RequireStatus(http.StatusNoContent)
	notice.AmountCents++

	postTransfer(t, h, notice).RequireError(http.StatusConflict, "transfer_conflict")
}

func TestTransferOfNegativeAmountIsRefused(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	notice := buildTransferNotice(h.CreateBusiness(500_00))
	notice.AmountCents = -1

	postTransfer(t, h, notice).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestTransferWebhookRefusesEverythingWithoutSecret(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)

	postWebhook(t, h, "/webhooks/bank-transfers", "", buildTransferNotice(owner)).RequireError(http.StatusUnauthorized, "signature_invalid")

	assert.Zero(t, owner.GetWallet().BalanceCents)
}

func TestTransferNeedsBothAccountAndReference(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	wrongReference, wrongAccount := buildTransferNotice(owner), buildTransferNotice(owner)
	wrongReference.Reference = h.CreateBusiness(0).Business.TransferReference
	wrongAccount.TransactionID, wrongAccount.VirtualAccount = "TX-2", "000000000"

	postTransfer(t, h, wrongReference).RequireStatus(http.StatusNoContent)
	postTransfer(t, h, wrongAccount).RequireStatus(http.StatusNoContent)

	unmatched, err := h.App.Topups.ListUnmatchedTransfers(t.Context())
	require.NoError(t, err)
	assert.Len(t, unmatched, 2)
	assert.Zero(t, owner.GetWallet().BalanceCents)
}

func TestUnmatchedTransferIsAssignedOnce(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	notice := buildTransferNotice(owner)
	notice.Reference = "wallet"
	postTransfer(t, h, notice).RequireStatus(http.StatusNoContent)

	for range 2 {
		_, err := h.App.Topups.AssignTransfer(t.Context(), "TX-1", owner.Business.ID)
		require.NoError(t, err)
	}
	_, err := h.App.Topups.AssignTransfer(t.Context(), "TX-1", h.CreateBusiness(0).Business.ID)

	assert.True(t, apperror.HasCode(err, "transfer_assigned"))
	assert.EqualValues(t, 1_024_10, owner.GetWallet().BalanceCents)
}
