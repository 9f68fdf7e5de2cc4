package integration

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

// startRefillingWallet returns a wallet of A$1,000 that refills by A$2,000 below A$500.
func startRefillingWallet(t *testing.T) (*harness.Harness, *fakeprocessor.Processor, *harness.Client) {
	t.Helper()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(1_000_00)
	owner.Put("/wallet/auto-refill", map[string]any{
		"autoRefillOn": true, "refillTriggerCents": 500_00, "refillAmountCents": 2_000_00,
		"refillCardId": saveFakeCard(owner, fakeprocessor.TokenVisa).Id,
	}).RequireStatus(http.StatusOK)
	return h, processor, owner
}

func TestRefillChargesOnceAndSettles(t *testing.T) {
	t.Parallel()
	h, processor, owner := startRefillingWallet(t)

	owner.SchedulePayment(600_00, inFull, immediateDate)
	h.RunDueWork()
	h.RunDueWork()

	require.Len(t, processor.ListCharges(), 1)
	assert.EqualValues(t, 2_000_00, processor.ListCharges()[0].AmountCents)
	assert.EqualValues(t, 2_400_00, owner.GetWallet().BalanceCents)
}

func TestTenSimultaneousDebitsChargeOneRefill(t *testing.T) {
	t.Parallel()
	h, processor, owner := startRefillingWallet(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryHeld})

	var debits sync.WaitGroup
	for range 10 {
		debits.Go(func() {
			owner.SchedulePayment(95_00, inFull, immediateDate)
			h.DrainOutbox()
		})
	}
	debits.Wait()
	h.RunDueWork()
	require.NoError(t, processor.ReleaseEvents(t.Context()))

	assert.Len(t, processor.ListCharges(), 1)
	assert.EqualValues(t, 2_050_00, owner.GetWallet().BalanceCents)
}

func TestDeclinedRefillChargeSwitchesRefillOffAndNotifies(t *testing.T) {
	t.Parallel()
	h, processor, owner := startRefillingWallet(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{DeclinesSavedCards: true})

	owner.SchedulePayment(600_00, inFull, immediateDate)
	h.RunDueWork()

	assert.False(t, owner.GetWallet().AutoRefillOn)
	assert.Len(t, owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed), 1)
	assert.Len(t, processor.ListCharges(), 1)
}

func TestTimedOutRefillChargeLeavesRefillOn(t *testing.T) {
	t.Parallel()
	h, processor, owner := startRefillingWallet(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Timeout: fakeprocessor.TimeoutBeforeCharge})

	owner.SchedulePayment(600_00, inFull, immediateDate)
	require.Error(t, h.App.RunDueWork(t.Context()))

	actual := owner.GetWallet()
	assert.True(t, actual.AutoRefillOn)
	assert.EqualValues(t, 2_000_00, actual.PendingCents)
	assert.Empty(t, owner.ListNotificationsOfKind(openapi.NotificationKindDebitFailed))
}

func TestRemovingRefillCardStopsUnsubmittedRefill(t *testing.T) {
	t.Parallel()
	h, processor, owner := startRefillingWallet(t)
	owner.SchedulePayment(600_00, inFull, immediateDate)
	require.EqualValues(t, 2_000_00, owner.GetWallet().PendingCents)

	owner.Delete("/cards/" + fetchCards(owner)[0].Id.String()).RequireStatus(http.StatusNoContent)
	h.RunDueWork()

	actual := owner.GetWallet()
	assert.False(t, actual.AutoRefillOn)
	assert.Zero(t, actual.PendingCents)
	assert.Empty(t, processor.ListCharges())
}
