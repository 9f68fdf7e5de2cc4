package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

func decodeDebitResult(response *harness.Response) openapi.DebitResult {
	return harness.Decode[openapi.DebitResult](response, http.StatusOK)
}

func TestPayNowMarksTheInstalmentPaidEarlyAndDebitsItsAmount(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	plan := scheduleReferencePlan(owner)

	result := decodeDebitResult(owner.PayInstalment(plan.Instalments[0]))

	actual := owner.GetPayment(plan.Id).Instalments[0]
	assert.Equal(t, openapi.InstalmentStatePaid, actual.State)
	assert.True(t, actual.PaidEarly)
	assert.EqualValues(t, 1000_00-planFirstCents, result.BalanceCents)
	assert.Equal(t, result.BalanceCents, owner.GetWallet().BalanceCents)
}

func TestInstalmentPaidEarlyIsNotDebitedAgainOnItsDueDate(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	owner.PayInstalment(scheduleReferencePlan(owner).Instalments[0]).RequireStatus(http.StatusOK)

	h.RunDebitsOn(planFirstDate)

	assert.Equal(t, []string{"instalment -33333", "fee -1500"}, listLedgerChanges(owner))
}

func TestPayingALaterInstalmentFirstPaysTheSupplierAndLeavesTheFee(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)

	owner.PayInstalment(scheduleReferencePlan(owner).Instalments[2]).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"instalment -33335"}, listLedgerChanges(owner))
	payouts := listAllPayouts(t, h)
	require.Len(t, payouts, 1)
	assert.EqualValues(t, planPrincipalCents, payouts[0].AmountCents)
}

func TestRefusedPayNowReportsTheShortfallAndChangesNothing(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(300_00)
	plan := scheduleReferencePlan(owner)

	refusal := owner.PayInstalment(plan.Instalments[0]).RequireError(http.StatusConflict, "insufficient_funds")

	assert.EqualValues(t, 48_33, (*refusal.Details)["shortfallCents"])
	assert.Equal(t, plan, owner.GetPayment(plan.Id))
}

func TestRepeatedPayNowReplaysItsResult(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	instalment, repeater := scheduleReferencePlan(owner).Instalments[1], owner.WithIdempotencyKey("pay")

	var first, second *harness.Response
	harness.RunConcurrently(func() { first = repeater.PayInstalment(instalment) }, func() { second = repeater.PayInstalment(instalment) })

	assert.JSONEq(t, string(first.RequireStatus(http.StatusOK).Body), string(second.Body))
	assert.Equal(t, []string{"instalment -33333"}, listLedgerChanges(owner))
}

func TestPayNowRepeatedAfterABankReturnReportsTheReversal(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1000_00), h.NewBank()
	instalment, repeater := scheduleReferencePlan(owner).Instalments[0], owner.WithIdempotencyKey("pay")
	repeater.PayInstalment(instalment).RequireStatus(http.StatusOK)
	bank.AnswerPayouts()
	require.NoError(t, bank.ReturnPayout(t.Context(), bank.ListTransfers()[0].PayoutID, "Account closed"))

	repeater.PayInstalment(instalment).RequireError(http.StatusConflict, "debit_reversed")

	assert.EqualValues(t, 1000_00, owner.GetWallet().BalanceCents)
}

func TestPayNowKeyCannotBeReusedForAnotherInstalment(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	plan, repeater := scheduleReferencePlan(owner), owner.WithIdempotencyKey("pay")
	repeater.PayInstalment(plan.Instalments[0]).RequireStatus(http.StatusOK)

	repeater.PayInstalment(plan.Instalments[1]).RequireError(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestSimultaneousPayNowRequestsCannotOverdrawTheWallet(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(350_00)
	var tasks []func()
	for range 8 {
		instalment := owner.SchedulePayment(100_00, inFull, planFirstDate).Instalments[0]
		tasks = append(tasks, func() {
			assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, owner.PayInstalment(instalment).Status)
		})
	}

	harness.RunConcurrently(tasks...)

	assert.EqualValues(t, 50_00, owner.GetWallet().BalanceCents)
}

func TestPayRemainingDebitsEveryUnpaidInstalmentOnce(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(planTotalCents)
	plan, repeater := scheduleReferencePlan(owner), owner.WithIdempotencyKey("rest")
	owner.PayInstalment(plan.Instalments[1]).RequireStatus(http.StatusOK)
	body := map[string]any{"amountCents": planFirstCents + planThirdCents}

	result := decodeDebitResult(repeater.PostPaymentAction(plan.Id, "pay-remaining", body))
	replayed := decodeDebitResult(repeater.PostPaymentAction(plan.Id, "pay-remaining", body))

	assert.Equal(t, []int{1, 3}, pluckValues(result.Instalments, func(instalment openapi.Instalment) int { return instalment.Seq }))
	assert.Zero(t, result.BalanceCents)
	assert.Equal(t, result, replayed)
}

func TestPayRemainingDebitsNothingWhenOneCentIsMissing(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(planTotalCents - 1)
	plan := scheduleReferencePlan(owner)

	owner.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": planTotalCents}).
		RequireError(http.StatusConflict, "insufficient_funds")

	assert.Empty(t, listLedgerChanges(owner))
}

func TestPayRemainingRefusesAnAmountThatIsOutOfDate(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(2000_00)
	plan := scheduleReferencePlan(owner)
	owner.PayInstalment(plan.Instalments[0]).RequireStatus(http.StatusOK)

	owner.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": planTotalCents}).
		RequireError(http.StatusConflict, "amount_changed")
}

func TestPayNowOnAFailedInstalmentRetriesAndDebits(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	h.CreditWallet(owner, planSecondCents)

	result := decodeDebitResult(owner.PayInstalment(plan.Instalments[1]))

	assert.False(t, result.Instalments[0].PaidEarly)
	assert.Equal(t, []string{"draft", "scheduled", "processing", "failed", "scheduled", "processing"}, listVisitedStates(owner.GetPayment(plan.Id)))
	assert.False(t, owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed)[0].NeedsAction)
	assert.Len(t, listAllPayouts(t, h), 1)
}

func TestPayNowCannotSkipAFailedInstalment(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	h.CreditWallet(owner, planThirdCents)

	owner.PayInstalment(plan.Instalments[2]).RequireError(http.StatusConflict, "payment_failed")
}

func TestPayNowPublishesLiveEvents(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)
	plan := scheduleReferencePlan(owner)
	stream := owner.OpenEventStream()

	owner.PayInstalment(plan.Instalments[0]).RequireStatus(http.StatusOK)

	// An event of the confirmation may still be on its way, but that publishes none for the wallet.
	actual := stream.ReadEvent()
	for actual.Type != openapi.ServerEventTypeWallet {
		actual = stream.ReadEvent()
	}
	assert.Equal(t, owner.Business.ID, actual.BusinessId)
}
