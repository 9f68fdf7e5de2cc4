package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/wallet"
)

func setAlertThreshold(owner *harness.Client, thresholdCents int64) {
	owner.Put("/wallet/low-balance-alert", map[string]any{"lowThresholdCents": thresholdCents, "lowAlertPush": true, "lowAlertEmail": false}).
		RequireStatus(http.StatusOK)
}

func countLowBalanceAlerts(client *harness.Client) int {
	return len(client.ListNotificationsOfKind(openapi.NotificationKindLowBalance))
}

func buildRefillSettings(owner *harness.Client, triggerCents, amountCents int64) map[string]any {
	card := harness.Decode[openapi.Card](owner.Post("/cards", map[string]any{"paymentToken": fakeprocessor.TokenVisa}), http.StatusCreated)
	return map[string]any{"autoRefillOn": true, "refillTriggerCents": triggerCents, "refillAmountCents": amountCents, "refillCardId": card.Id}
}

func switchRefillOn(owner *harness.Client, triggerCents, amountCents int64) {
	owner.Put("/wallet/auto-refill", buildRefillSettings(owner, triggerCents, amountCents)).RequireStatus(http.StatusOK)
}

func TestLowBalanceAlertPushesOnceIn24Hours(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1200_00)
	pushToken := h.RegisterPhone(owner)
	setAlertThreshold(owner, 1000_00)

	owner.SchedulePayment(300_00, inFull, immediateDate)
	h.Clock.Advance(24*time.Hour - time.Second)
	owner.SchedulePayment(100_00, inFull, "2027-01-14")
	h.RunDueWork()

	pushes := h.Push.ListPushes(pushToken)
	require.Len(t, pushes, 1)
	assert.Equal(t, "low_balance", pushes[0].Data["kind"])
}

func TestLowBalanceAlertFiresAgainAfter24Hours(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(900_00)
	setAlertThreshold(owner, 1000_00)

	h.Clock.Advance(24 * time.Hour)
	owner.SchedulePayment(100_00, inFull, "2027-01-14")

	assert.Equal(t, 2, countLowBalanceAlerts(owner))
}

func TestRepeatedLowBalanceAlertResolvesTheEarlierOne(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(900_00)
	setAlertThreshold(owner, 1000_00)

	h.Clock.Advance(24 * time.Hour)
	owner.SchedulePayment(100_00, inFull, "2027-01-14")

	actual := pluckValues(owner.ListNotificationsOfKind(openapi.NotificationKindLowBalance),
		func(item openapi.Notification) bool { return item.NeedsAction })
	assert.Equal(t, []bool{true, false}, actual)
}

func TestRecoveryResolvesAndResetsTheLowBalanceAlert(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(900_00)
	setAlertThreshold(owner, 1000_00)

	h.CreditWallet(owner, 200_00)
	owner.SchedulePayment(300_00, inFull, immediateDate)

	actual := pluckValues(owner.ListNotificationsOfKind(openapi.NotificationKindLowBalance),
		func(item openapi.Notification) bool { return item.NeedsAction })
	assert.Equal(t, []bool{true, false}, actual)
}

func TestBalanceEqualToTheThresholdDoesNotAlert(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(1000_00)

	setAlertThreshold(owner, 1000_00)

	assert.Zero(t, countLowBalanceAlerts(owner))
}

func TestLowBalanceAlertUsesOnlyTheChosenChannels(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(900_00)
	pushToken := h.RegisterPhone(owner)

	owner.Put("/wallet/low-balance-alert", map[string]any{"lowThresholdCents": 1000_00, "lowAlertPush": false, "lowAlertEmail": true}).
		RequireStatus(http.StatusOK)
	h.RunDueWork()

	assert.Len(t, h.Mail.ListMessages(owner.Email), 1)
	assert.Empty(t, h.Push.ListPushes(pushToken))
}

func TestTenSimultaneousDebitsBelowTheTriggerMakeOneRefill(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(500_00)
	switchRefillOn(owner, 500_00, 2000_00)
	var tasks []func()
	for range 10 {
		instalment := owner.SchedulePayment(10_00, inFull, planFirstDate).Instalments[0]
		tasks = append(tasks, func() { assert.Equal(t, http.StatusOK, owner.PayInstalment(instalment).Status) })
	}

	harness.RunConcurrently(tasks...)
	h.RunDueWork()

	assert.Len(t, processor.ListCharges(), 1)
	assert.EqualValues(t, 2400_00, owner.GetWallet().BalanceCents)
}

func TestFourthRefillWaitsForTheNextSydneyDay(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(100_00)
	switchRefillOn(owner, 100_00, 100_00)

	for range 4 {
		owner.SchedulePayment(100_00, inFull, immediateDate)
		h.RunDueWork()
	}
	require.Len(t, processor.ListCharges(), 3)
	h.SetTime(calendar.Date("2027-01-14").StartOfDay())
	h.RunDueWork()

	assert.Len(t, processor.ListCharges(), 4)
}

func TestRefillThatSettlesBelowTheTriggerStartsTheNextOne(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	switchRefillOn(owner, 100_00, 100_00)
	switchRefillOn(owner, 500_00, 500_00)

	h.RunDueWork()

	assert.Len(t, processor.ListCharges(), 2)
	assert.EqualValues(t, 600_00, owner.GetWallet().BalanceCents)
}

func TestRefillAmountMustBeAtLeastTheTrigger(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(1000_00)

	response := owner.Put("/wallet/auto-refill", buildRefillSettings(owner, 500_00, 499_99))

	assert.Contains(t, (*response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields)["refillAmountCents"], "A$500.00")
}

func TestRefillCannotUseTheCardOfAnotherBusiness(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	settings := buildRefillSettings(h.CreateBusiness(0), 500_00, 500_00)

	response := h.CreateBusiness(0).Put("/wallet/auto-refill", settings)

	assert.Contains(t, *response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields, "refillCardId")
}

func TestViewerCannotChangeWalletSettings(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	viewer := h.AddMember(h.CreateBusiness(0), account.RoleViewer)

	alertResponse := viewer.Put("/wallet/low-balance-alert", map[string]any{"lowThresholdCents": 1, "lowAlertPush": true, "lowAlertEmail": true})
	refillResponse := viewer.Put("/wallet/auto-refill", map[string]any{"autoRefillOn": false, "refillTriggerCents": 0, "refillAmountCents": 0})

	assert.Equal(t, []int{http.StatusForbidden, http.StatusForbidden}, []int{alertResponse.Status, refillResponse.Status})
}

func TestDeclineOfAReplacedCardLeavesRefillOn(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	switchRefillOn(owner, 500_00, 500_00)
	firstRefill := owner.ListLedgerEntries()[0]
	settings := buildRefillSettings(owner, 500_00, 500_00)
	settings["refillCardId"] = harness.Decode[openapi.Card](
		owner.Post("/cards", map[string]any{"paymentToken": fakeprocessor.TokenMastercard}), http.StatusCreated).Id
	owner.Put("/wallet/auto-refill", settings).RequireStatus(http.StatusOK)

	err := h.App.Wallets.FailTopup(h.App.DB, owner.Business.ID, firstRefill.Id, wallet.TopupFailure{Reason: "Declined", IsDeclined: true})

	require.NoError(t, err)
	actual := owner.GetWallet()
	assert.True(t, actual.AutoRefillOn)
	assert.EqualValues(t, 500_00, actual.PendingCents)
}
