package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
)

func TestFullPaymentIsPaidOnceTheBankAcceptsThePayout(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(1000_00), h.NewBank()
	scheduled := owner.SchedulePayment(300_00, inFull, planFirstDate)

	h.RunDebitsOn(planFirstDate)
	require.Equal(t, openapi.PaymentStateProcessing, owner.GetPayment(scheduled.Id).State)
	bank.AnswerPayouts()

	assert.Equal(t, []string{"draft", "scheduled", "processing", "paid"}, listVisitedStates(owner.GetPayment(scheduled.Id)))
	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
}

func TestPlanPaysTheSupplierInFullAtItsFirstDebitOnly(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, bank := h.CreateBusiness(2000_00), h.NewBank()
	plan := scheduleReferencePlan(owner)

	for _, date := range []calendar.Date{planFirstDate, planSecondDate, planThirdDate} {
		h.RunDebitsOn(date)
		bank.AnswerPayouts()
		require.Len(t, bank.ListTransfers(), 1)
	}

	transfer := bank.ListTransfers()[0]
	assert.EqualValues(t, planPrincipalCents, transfer.AmountCents)
	assert.Equal(t, plan.InvoiceNumber, transfer.Reference)
	assert.Equal(t, []string{"instalment -33333", "fee -1500", "instalment -33333", "instalment -33335"}, listLedgerChanges(owner))
	assert.Equal(t, openapi.PaymentStatePaid, owner.GetPayment(plan.Id).State)
}

func TestPaymentPaidGoesToTheInboxWithoutAPush(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	pushToken := h.RegisterPhone(owner)
	owner.SchedulePayment(300_00, inFull, immediateDate)

	h.NewBank().AnswerPayouts()
	h.RunDueWork()

	assert.Len(t, owner.ListNotificationsOfKind(openapi.NotificationKindPaymentPaid), 1)
	assert.Empty(t, h.Push.ListPushes(pushToken))
}

func TestDebitIsDueFromSixInSydneyAfterDaylightSavingEnds(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.SetTime(calendar.Date("2027-04-01").StartOfHour(12))
	owner := h.CreateBusiness(1000_00)
	owner.SchedulePayment(300_00, inFull, "2027-04-05")
	dueTime := time.Date(2027, time.April, 4, 20, 0, 0, 0, time.UTC)

	h.SetTime(dueTime.Add(-time.Second))
	h.RunDueWork()
	require.Empty(t, listLedgerChanges(owner))
	h.SetTime(dueTime)
	h.RunDueWork()

	assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
}

func TestInsufficientFundsFailThePaymentAndOfferRetry(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(299_99)
	scheduled := owner.SchedulePayment(300_00, inFull, planFirstDate)

	h.RunDebitsOn(planFirstDate)

	failed := owner.GetPayment(scheduled.Id)
	assert.Equal(t, []string{"draft", "scheduled", "processing", "failed"}, listVisitedStates(failed))
	assert.Contains(t, failed.AllowedActions, openapi.PaymentActionRetry)
	assert.EqualValues(t, 1, *failed.Failure.ShortfallCents)
	notifications := owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed)
	require.Len(t, notifications, 1)
	assert.Equal(t, scheduled.Id, notifications[0].TargetId)
	assert.Empty(t, listLedgerChanges(owner))
	assert.Empty(t, listAllPayouts(t, h))
}

func TestPendingTopupDoesNotFundADebit(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryHeld})
	owner := h.CreateBusiness(100_00)
	owner.Post("/topups", map[string]any{"amountCents": 500_00, "paymentToken": fakeprocessor.TokenVisa}).RequireStatus(http.StatusCreated)

	actual := owner.SchedulePayment(300_00, inFull, immediateDate)

	assert.Equal(t, openapi.PaymentStateFailed, actual.State)
}

func TestDebitsRunByDueDateThenConfirmationAndOneFailureBlocksNoOther(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	for _, amountCents := range []int64{400_00, 300_00, 100_00} {
		owner.SchedulePayment(amountCents, inFull, "2027-01-19")
		h.Clock.Advance(time.Minute)
	}
	owner.SchedulePayment(500_00, inFull, "2027-01-18")

	h.RunDebitsOn("2027-01-19")

	assert.Equal(t, []string{"payment -50000", "payment -40000", "payment -10000"}, listLedgerChanges(owner))
}

func TestLaterInstalmentsOfAFailedPaymentWaitForTheRetry(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(planSecondCents)
	plan := scheduleReferencePlan(owner)

	h.RunDebitsOn(planSecondDate)
	h.RunDebitsOn(planThirdDate)

	assert.Equal(t, []string{"failed", "upcoming", "upcoming"}, listInstalmentStates(owner.GetPayment(plan.Id)))
	assert.Empty(t, listLedgerChanges(owner))
}

func TestThreeDaysOfDowntimeAreCaughtUpOnceByTwoReplicas(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	replica := h.StartReplica(false)
	owner := h.CreateBusiness(1000_00)
	for index, date := range []string{"2027-01-18", "2027-01-19", "2027-01-20", "2027-01-21"} {
		owner.SchedulePayment(int64(index+1)*100_00, inFull, date)
	}
	h.SetTime(calendar.Date("2027-01-20").StartOfHour(23))

	harness.RunConcurrently(
		func() { assert.NoError(t, h.App.RunDueWork(t.Context())) },
		func() { assert.NoError(t, replica.App.RunDueWork(t.Context())) })
	h.RunDueWork()

	assert.Equal(t, []string{"payment -10000", "payment -20000", "payment -30000"}, listLedgerChanges(owner))
}

func TestOneBadWalletDoesNotStopTheRun(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	badOwner, goodOwner := h.CreateBusiness(1000_00), h.CreateBusiness(1000_00)
	badOwner.SchedulePayment(300_00, inFull, planFirstDate)
	goodOwner.SchedulePayment(300_00, inFull, planFirstDate)
	// The next entry of this wallet now repeats a sequence, which violates a constraint.
	require.NoError(t, h.App.DB.Exec(`UPDATE wallets SET last_sequence = 0 WHERE business_id = ?`, badOwner.Business.ID).Error)
	h.SetTime(calendar.Date(planFirstDate).StartOfHour(payment.DebitHour))

	result, err := h.App.Payments.RunDueDebits(t.Context())

	assert.ErrorContains(t, err, badOwner.Business.ID.String())
	assert.Equal(t, payment.RunResult{PaidCount: 1}, result)
	assert.EqualValues(t, 700_00, goodOwner.GetWallet().BalanceCents)
	assert.EqualValues(t, 1000_00, badOwner.GetWallet().BalanceCents)
}

// raceAgainstDebitRun schedules a payment in each of several businesses, then sends a request for each payment
// while the scheduled run debits them.
func raceAgainstDebitRun(t *testing.T, send func(*harness.Client, openapi.Payment) *harness.Response) map[*harness.Client]*harness.Response {
	h := harness.Start(t)
	owners, responses := make([]*harness.Client, 12), make([]*harness.Response, 12)
	tasks := []func(){func() { assert.NoError(t, h.App.RunDueWork(t.Context())) }}
	for index := range owners {
		owners[index] = h.CreateBusiness(1000_00)
		scheduled := owners[index].SchedulePayment(300_00, inFull, planFirstDate)
		tasks = append(tasks, func() { responses[index] = send(owners[index], scheduled) })
	}
	h.SetTime(calendar.Date(planFirstDate).StartOfHour(payment.DebitHour))

	harness.RunConcurrently(tasks...)

	responsesByOwner := map[*harness.Client]*harness.Response{}
	for index, owner := range owners {
		responsesByOwner[owner] = responses[index]
	}
	return responsesByOwner
}

func TestPayNowAgainstTheScheduledRunHasOneWinner(t *testing.T) {
	t.Parallel()

	responses := raceAgainstDebitRun(t, func(owner *harness.Client, scheduled openapi.Payment) *harness.Response {
		return owner.PayInstalment(scheduled.Instalments[0])
	})

	for owner, response := range responses {
		if response.Status != http.StatusOK {
			response.RequireError(http.StatusConflict, "instalment_already_paid")
		}
		assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
	}
}

func TestCancelAgainstTheScheduledRunHasOneWinner(t *testing.T) {
	t.Parallel()

	responses := raceAgainstDebitRun(t, func(owner *harness.Client, scheduled openapi.Payment) *harness.Response {
		return owner.PostPaymentAction(scheduled.Id, "cancel", nil)
	})

	for owner, response := range responses {
		if response.Status == http.StatusOK {
			assert.Empty(t, listLedgerChanges(owner))
		} else {
			response.RequireError(http.StatusConflict, "payment_started")
			assert.Equal(t, []string{"payment -30000"}, listLedgerChanges(owner))
		}
	}
}

func TestSecondFailureReplacesTheReminderSentSinceTheRetry(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	h.RunDebitsOn("2027-02-22")
	owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-26"}).RequireStatus(http.StatusOK)
	h.RunDebitsOn("2027-02-24")

	h.RunDebitsOn("2027-02-26")

	actual := pluckValues(owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed),
		func(notification openapi.Notification) bool { return notification.NeedsAction })
	assert.Equal(t, []bool{true, false, false}, actual)
}
