package integration

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
)

func TestCancelledPaymentIsNeverDebitedOrListedAsAPlan(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(2000_00)
	plan := scheduleReferencePlan(owner)

	owner.PostPaymentAction(plan.Id, "cancel", nil).RequireStatus(http.StatusOK)
	h.RunDebitsOn(planThirdDate)

	owner.PayInstalment(plan.Instalments[0]).RequireError(http.StatusConflict, "payment_cancelled")
	assert.Empty(t, listLedgerChanges(owner))
	assert.Empty(t, listPlans(owner, "").Items)
	assert.Empty(t, listNextInstalments(owner))
}

func TestCancellingLetsTheInvoiceBePaidAgain(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	plan := scheduleReferencePlan(owner)
	owner.PostPaymentAction(plan.Id, "cancel", nil).RequireStatus(http.StatusOK)

	response := owner.Post("/payments", owner.BuildConfirmation(plan.InvoiceId, inFull, planFirstDate))

	assert.NotEqual(t, plan.Id, harness.Decode[openapi.Payment](response, http.StatusCreated).Id)
}

func TestRescheduleMovesTheWholeSchedule(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	plan := scheduleReferencePlan(owner)

	actual := decodePayment(owner.PostPaymentAction(plan.Id, "reschedule", map[string]any{"firstDate": "2027-01-26"}))

	assert.Equal(t, "2027-01-27", actual.FirstDate)
	assert.Equal(t, []string{"2027-01-27", "2027-02-26", "2027-03-30"}, listDueDates(actual))
}

func TestDateSavedThreeTimesDoesNotMoveInAnyDatabaseTimeZone(t *testing.T) {
	t.Parallel()
	for _, zone := range []string{"Australia/Perth", "America/Los_Angeles"} {
		fakes := harness.NewFakes(t)
		databaseURL, err := url.Parse(fakes.Environment["DATABASE_URL"])
		require.NoError(t, err)
		parameters := databaseURL.Query()
		parameters.Set("timezone", zone)
		databaseURL.RawQuery = parameters.Encode()
		fakes.Environment["DATABASE_URL"] = databaseURL.String()
		owner := fakes.StartReplica(false).CreateBusiness(0)
		saved := scheduleReferencePlan(owner)

		for range 3 {
			saved = decodePayment(owner.PostPaymentAction(saved.Id, "reschedule", map[string]any{"firstDate": saved.FirstDate}))
		}

		assert.Equal(t, []string{planFirstDate, planSecondDate, planThirdDate}, listDueDates(saved), zone)
	}
}

func TestRetryWithoutADateDebitsAtOnceAfterTheDebitHour(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(100_00)
	failed := owner.SchedulePayment(300_00, inFull, immediateDate)
	h.CreditWallet(owner, 200_00)

	actual := decodePayment(owner.PostPaymentAction(failed.Id, "retry", nil))

	assert.Equal(t, openapi.PaymentStateProcessing, actual.State)
	assert.Nil(t, actual.Failure)
	assert.Zero(t, owner.GetWallet().BalanceCents)
}

func TestRetryThatFailsAgainNotifiesAgain(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(100_00)
	failed := owner.SchedulePayment(300_00, inFull, immediateDate)

	owner.PostPaymentAction(failed.Id, "retry", nil).RequireStatus(http.StatusOK)

	actual := pluckValues(owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed),
		func(item openapi.Notification) bool { return item.NeedsAction })
	assert.Equal(t, []bool{true, false}, actual)
}

func TestFailedPaymentWithoutADebitCanBeCancelledAfterALaterRetry(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	failed := owner.SchedulePayment(300_00, inFull, immediateDate)
	owner.PostPaymentAction(failed.Id, "cancel", nil).RequireError(http.StatusConflict, "payment_failed")
	owner.PostPaymentAction(failed.Id, "retry", map[string]any{"date": planSecondDate}).RequireStatus(http.StatusOK)

	actual := decodePayment(owner.PostPaymentAction(failed.Id, "cancel", nil))

	assert.Equal(t, openapi.PaymentStateCancelled, actual.State)
}

func TestPartRepaidPlanCannotBeCancelledOrMovedThroughRetry(t *testing.T) {
	t.Parallel()
	owner, plan := createOverduePlan(harness.Start(t))

	retried := decodePayment(owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-22"}))

	require.Equal(t, openapi.PaymentStateScheduled, retried.State)
	owner.PostPaymentAction(plan.Id, "cancel", nil).RequireError(http.StatusConflict, "payment_started")
	owner.PostPaymentAction(plan.Id, "reschedule", map[string]any{"firstDate": planThirdDate}).RequireError(http.StatusConflict, "payment_started")
}

func TestRetryOfAPartRepaidPlanIsAtMostSevenDaysAhead(t *testing.T) {
	t.Parallel()
	owner, plan := createOverduePlan(harness.Start(t))

	owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-25"}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	retried := decodePayment(owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-24"}))

	assert.Equal(t, []string{planFirstDate, "2027-02-24", planThirdDate}, listDueDates(retried))
}

func TestRetryDebitsTheQuotedTotalOfEveryInstalmentThatIsDue(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	h.RunDebitsOn("2027-03-22")
	h.CreditWallet(owner, 1000_00)
	quote := harness.Decode[openapi.PaymentDateQuote](owner.Get("/payments/"+plan.Id.String()+"/date-quote?date=2027-03-23"), http.StatusOK)

	owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-03-23"}).RequireStatus(http.StatusOK)
	h.RunDueWork()
	require.EqualValues(t, 1000_00, owner.GetWallet().BalanceCents)
	h.RunDebitsOn("2027-03-23")

	assert.EqualValues(t, planSecondCents+planThirdCents, quote.DebitCents)
	assert.Equal(t, 1000_00-quote.DebitCents, owner.GetWallet().BalanceCents)
	assert.Len(t, listAllPayouts(t, h), 1)
}

func TestNewPlansAreRefusedUntilTheOverdueInstalmentIsPaid(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	owner.PostPaymentAction(plan.Id, "retry", map[string]any{"date": "2027-02-22"}).RequireStatus(http.StatusOK)
	body := owner.BuildConfirmation(owner.CreateInvoice(harness.BuildInvoiceFields(100_00)).Id, 60, planThirdDate)

	owner.Post("/payments", body).RequireError(http.StatusConflict, "instalment_overdue")
	h.CreditWallet(owner, planSecondCents)
	h.RunDebitsOn("2027-02-22")

	owner.Post("/payments", body).RequireStatus(http.StatusCreated)
}

func TestOverdueNotificationRepeatsWeeklyUntilPaid(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, plan := createOverduePlan(h)
	countNotificationsOn := func(date calendar.Date) int {
		h.RunDebitsOn(date)
		return len(owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed))
	}

	actual := []int{countNotificationsOn("2027-02-23"), countNotificationsOn("2027-02-24"), countNotificationsOn("2027-03-02")}
	h.CreditWallet(owner, planSecondCents)
	owner.PayInstalment(plan.Instalments[1]).RequireStatus(http.StatusOK)
	actual = append(actual, countNotificationsOn("2027-03-10"))

	assert.Equal(t, []int{1, 2, 2, 2}, actual)
}

func TestRetryCannotChangeBankDetailsThatTheBankHasNotRejected(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)
	failed := owner.SchedulePayment(300_00, inFull, immediateDate)

	owner.PostPaymentAction(failed.Id, "retry", map[string]any{"accountNumber": "99999999"}).
		RequireError(http.StatusConflict, "bank_details_locked")
}
