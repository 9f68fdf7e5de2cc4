package integration

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakebank"
	"billwren/integration/harness"
	"billwren/internal/aba"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
	"billwren/internal/wallet"
)

var testOriginator = aba.Originator{BankCode: "CBA", UserName: "Billwren", UserID: "301500", BSB: "062000", AccountNumber: "11112222"}

func exportPayouts(t *testing.T, h *harness.Harness) []payment.PayoutBatch {
	t.Helper()
	batches, err := h.App.Payments.CreatePayoutBatches(t.Context(), testOriginator)
	require.NoError(t, err)
	return batches
}

// createReturnedPlan returns a business with A$2,000 whose plan was returned after two instalments were paid.
func createReturnedPlan(t *testing.T, h *harness.Harness, bank harness.Bank) (*harness.Client, openapi.Payment) {
	t.Helper()
	owner := h.CreateBusiness(2000_00)
	plan := scheduleReferencePlan(owner)
	h.RunDebitsOn(planFirstDate)
	owner.PayInstalment(plan.Instalments[1]).RequireStatus(http.StatusOK)
	bank.AnswerPayouts()
	require.NoError(t, bank.ReturnPayout(t.Context(), bank.ListTransfers()[0].PayoutID, "Account closed"))
	return owner, owner.GetPayment(plan.Id)
}

func TestBankReturnRestoresPrincipalAndFee(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	owner, plan := createReturnedPlan(t, h, h.NewBank())

	assert.EqualValues(t, 2000_00, owner.GetWallet().BalanceCents)
	assert.Equal(t, []string{"reversal 33333", "reversal 1500", "reversal 33333"}, listLedgerChanges(owner)[3:])
	assert.Contains(t, plan.Failure.Message, "Account closed")
}

func TestBankReturnResetsEveryInstalment(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	_, plan := createReturnedPlan(t, h, h.NewBank())

	assert.Equal(t, []string{"upcoming", "upcoming", "upcoming"}, listInstalmentStates(plan))
	assert.Nil(t, plan.Instalments[1].PaidAt)
	assert.False(t, plan.Instalments[1].PaidEarly)
	assert.Equal(t, []openapi.PaymentAction{openapi.PaymentActionRetry}, plan.AllowedActions)
}

func TestRetryAfterABankReturnCollectsTheWholePlanAgain(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	bank := h.NewBank()
	owner, plan := createReturnedPlan(t, h, bank)

	retried := decodePayment(owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-01-20"}))
	h.RunDebitsOn("2027-03-22")
	bank.AnswerPayouts()

	assert.Equal(t, []string{"2027-01-20", "2027-02-19", "2027-03-22"}, listDueDates(retried))
	assert.EqualValues(t, 2000_00-planTotalCents, owner.GetWallet().BalanceCents)
	assert.Equal(t, openapi.PaymentStatePaid, owner.GetPayment(plan.Id).State)
	assert.Equal(t, []bool{true, false}, pluckValues(bank.ListTransfers(), func(transfer fakebank.Transfer) bool { return transfer.IsReturned }))
}

func TestRetryAfterABankReturnPaysCorrectedDetailsOnceAcknowledged(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	bank := h.NewBank()
	owner, plan := createReturnedPlan(t, h, bank)
	body := map[string]any{"bsb": "012-003", "accountNumber": "0099 8877"}
	owner.PostPaymentAction(plan.Id, "retry", body).RequireError(http.StatusConflict, "bank_details_changed")

	body["acknowledgesBankChange"] = true
	owner.PostPaymentAction(plan.Id, "retry", body).RequireStatus(http.StatusOK)
	bank.AnswerPayouts()

	transfer := bank.ListTransfers()[1]
	assert.Equal(t, "012003 00998877", transfer.BSB+" "+transfer.AccountNumber)
}

func TestRetryAfterABankReturnRechecksTheInstalmentLimit(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createReturnedPlan(t, h, h.NewBank())
	require.NoError(t, h.App.Accounts.SetInstalmentLimit(t.Context(), owner.Business.ID, planPrincipalCents-1))

	owner.PostPaymentAction(plan.Id, "retry", nil).RequireError(http.StatusConflict, "instalment_limit_exceeded")
}

func TestRejectedPlansDoNotBlockEachOthersRetry(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(100_000_00), h.NewBank()
	first := owner.SchedulePayment(30_000_00, 30, immediateDate)
	second := owner.SchedulePayment(30_000_00, 60, immediateDate)
	bank.SetOutcome("", fakebank.OutcomeReject)
	bank.AnswerPayouts()
	body := map[string]any{"date": planFirstDate}

	owner.PostPaymentAction(first.Id, "retry", body).RequireStatus(http.StatusOK)

	owner.PostPaymentAction(second.Id, "retry", body).RequireError(http.StatusConflict, "instalment_limit_exceeded")
}

func TestReturnAfterPaidFailsThePaymentAndRefundsOnce(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1000_00), h.NewBank()
	confirmed := owner.SchedulePayment(300_00, inFull, immediateDate)
	bank.AnswerPayouts()
	rejectPayout := func() {
		assert.NoError(t, h.App.Payments.RejectPayout(t.Context(), bank.ListTransfers()[0].PayoutID, "Account closed"))
	}

	harness.RunConcurrently(rejectPayout, rejectPayout)

	assert.Equal(t, []string{"draft", "scheduled", "processing", "paid", "failed"}, listVisitedStates(owner.GetPayment(confirmed.Id)))
	assert.Equal(t, []string{"payment -30000", "reversal 30000"}, listLedgerChanges(owner))
}

func TestRejectOfAnOverduePlanAwaitingItsRetryClearsTheOverdueInstalment(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-22"}).RequireStatus(http.StatusOK)
	bank := h.NewBank()
	bank.SetOutcome("", fakebank.OutcomeReject)

	bank.AnswerPayouts()

	assert.Equal(t, openapi.PaymentFailureReasonBankRejected, owner.GetPayment(plan.Id).Failure.Reason)
	assert.EqualValues(t, planFirstCents, owner.GetWallet().BalanceCents)
	assert.Equal(t, openapi.PaymentStateScheduled, owner.SchedulePayment(100_00, 60, planThirdDate).State)
}

func TestUnknownOutcomeIsNeitherReversedNorExportedAgain(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1000_00), h.NewBank()
	confirmed := owner.SchedulePayment(300_00, inFull, immediateDate)
	bank.SetOutcome("", fakebank.OutcomeTimeout)
	bank.AnswerPayouts()

	h.RunDebitsOn(planThirdDate)
	require.Empty(t, exportPayouts(t, h))
	require.Equal(t, openapi.PayoutStatusSent, owner.GetPayment(confirmed.Id).Payout.Status)
	bank.SetOutcome("", fakebank.OutcomeAccept)
	bank.AnswerPayouts()

	assert.Equal(t, openapi.PaymentStatePaid, owner.GetPayment(confirmed.Id).State)
	assert.Len(t, bank.ListTransfers(), 1)
	assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
}

func TestRejectedPayoutCannotBeSettled(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	createReturnedPlan(t, h, h.NewBank())

	_, err := h.App.Payments.SettlePayouts(t.Context(), []uuid.UUID{listAllPayouts(t, h)[0].ID})

	assert.ErrorContains(t, err, "was rejected")
}

func TestPayoutThatWasNotExportedCannotBeAnswered(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateBusiness(1000_00).SchedulePayment(300_00, inFull, immediateDate)

	err := h.App.Payments.RejectPayout(t.Context(), listAllPayouts(t, h)[0].ID, "Account closed")

	assert.ErrorContains(t, err, "has not been exported")
}

func TestHundredMillionDollarsOfPayoutsSplitIntoTwoFiles(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(100 * 1_000_000_00)
	for range 100 {
		owner.SchedulePayment(1_000_000_00, inFull, immediateDate)
	}

	batches := exportPayouts(t, h)

	assert.Equal(t, []int{99, 1}, pluckValues(batches, func(batch payment.PayoutBatch) int { return batch.PayoutCount }))
	assert.Equal(t, "9900000000", strings.Split(string(batches[0].Content), "\r\n")[100][30:40])
}

func TestSimultaneousExportsPutEachPayoutInOneBatch(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	for range 5 {
		owner.SchedulePayment(100_00, inFull, immediateDate)
	}

	var first, second []payment.PayoutBatch
	harness.RunConcurrently(func() { first = exportPayouts(t, h) }, func() { second = exportPayouts(t, h) })

	creditCount := 0
	for _, batch := range slices.Concat(first, second) {
		creditCount += strings.Count(string(batch.Content), "\r\n1")
	}
	assert.Equal(t, 5, creditCount)
}

var closingAccount = payment.BankAccount{Name: "Corner Cafe", BSB: "012-003", Number: "0099 8877"}

func TestWithdrawalPaysOutTheWholeBalance(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1234_56), h.NewBank()

	_, err := h.App.Payments.WithdrawBalance(t.Context(), owner.Business.ID, closingAccount)
	require.NoError(t, err)
	bank.AnswerPayouts()

	assert.Equal(t, []string{"withdrawal -123456"}, listLedgerChanges(owner))
	assert.EqualValues(t, 1234_56, bank.ListTransfers()[0].AmountCents)
}

func TestRejectedWithdrawalReturnsToTheWallet(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1234_56), h.NewBank()
	bank.SetOutcome("", fakebank.OutcomeReject)

	_, err := h.App.Payments.WithdrawBalance(t.Context(), owner.Business.ID, closingAccount)
	require.NoError(t, err)
	bank.AnswerPayouts()

	assert.Equal(t, []string{"withdrawal -123456", "reversal 123456"}, listLedgerChanges(owner))
}

func TestWithdrawalIsRefusedWhileAPaymentIsOpen(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1234_56)
	scheduleReferencePlan(owner)

	_, err := h.App.Payments.WithdrawBalance(t.Context(), owner.Business.ID, closingAccount)

	assert.ErrorContains(t, err, "scheduled, processing or failed payment")
}

func TestPlanSplitsItsGSTOverTheInstalmentsAndAReturnReversesIt(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(2000_00), h.NewBank()
	fields := harness.BuildInvoiceFields(planPrincipalCents)
	fields.GstCents = new(int64(90_91))
	plan := owner.PayInvoice(fields, 90, planFirstDate)
	owner.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": planTotalCents}).RequireStatus(http.StatusOK)
	bank.SetOutcome("", fakebank.OutcomeReject)
	bank.AnswerPayouts()

	var actual []int64
	err := h.App.Wallets.ForEachSettledEntry(t.Context(), owner.Business.ID, immediateDate, immediateDate, func(entry wallet.Entry) error {
		if entry.GSTCents != nil {
			actual = append(actual, *entry.GSTCents)
		}
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []int64{-30_30, -30_30, -30_31, 30_30, 30_30, 30_31}, actual)
}
