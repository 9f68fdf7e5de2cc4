package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/topup"
)

func TestPollSettlesChargeWhoseEventWasLost(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryLost})
	owner := h.CreateBusiness(500_00)
	postVisaTopup(owner, 200_00)
	h.RunDueWork()
	require.EqualValues(t, 500_00, owner.GetWallet().BalanceCents, "the charge response must not settle")

	h.Clock.Advance(topup.StaleChargeAge)
	h.RunDueWork()

	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
}

func TestPollLeavesUnconfirmedChargePending(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)

	held.h.Clock.Advance(24 * time.Hour)
	held.h.RunDueWork()

	assert.EqualValues(t, 200_00, held.owner.GetWallet().PendingCents)
}

func TestTimedOutChargeIsRetriedAndChargedOnce(t *testing.T) {
	t.Parallel()
	for _, timeout := range []fakeprocessor.Timeout{fakeprocessor.TimeoutBeforeCharge, fakeprocessor.TimeoutAfterCharge} {
		t.Run(string(timeout), func(t *testing.T) {
			h, processor := harness.StartWithProcessor(t)
			processor.SetBehaviour(fakeprocessor.Behaviour{Timeout: timeout, Delivery: fakeprocessor.DeliveryHeld})
			owner := h.CreateBusiness(500_00)
			postVisaTopup(owner, 200_00)
			require.Error(t, h.App.RunDueWork(t.Context()))

			processor.SetBehaviour(fakeprocessor.Behaviour{})
			h.Clock.Advance(time.Minute)
			h.RunDueWork()
			require.NoError(t, processor.ReleaseEvents(t.Context()))

			assert.Len(t, processor.ListCharges(), 1)
			assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
		})
	}
}

func TestPollDecidesChargeAfterLastSubmissionAttempt(t *testing.T) {
	t.Parallel()
	expectedStatusByTimeout := map[fakeprocessor.Timeout]openapi.LedgerEntryStatus{
		fakeprocessor.TimeoutBeforeCharge: openapi.LedgerEntryStatusFailed,
		fakeprocessor.TimeoutAfterCharge:  openapi.LedgerEntryStatusSettled,
	}
	for timeout, expectedStatus := range expectedStatusByTimeout {
		t.Run(string(timeout), func(t *testing.T) {
			h, processor := harness.StartWithProcessor(t)
			processor.SetBehaviour(fakeprocessor.Behaviour{Timeout: timeout, Delivery: fakeprocessor.DeliveryLost})
			owner := h.CreateBusiness(500_00)
			entry := postVisaTopup(owner, 200_00)
			for range topup.MaxSubmissionAttempts {
				require.Error(t, h.App.RunDueWork(t.Context()))
				h.Clock.Advance(time.Hour)
			}
			h.RunDueWork()

			h.Clock.Advance(topup.StaleChargeAge)
			h.RunDueWork()

			assert.Equal(t, expectedStatus, fetchTopup(owner, entry.Id).Status)
		})
	}
}

func TestSuccessAfterAChargeWasAbandonedIsCreditedOnce(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Timeout: fakeprocessor.TimeoutBeforeCharge})
	owner := h.CreateBusiness(500_00)
	entry := postVisaTopup(owner, 200_00)
	for range topup.MaxSubmissionAttempts {
		require.Error(t, h.App.RunDueWork(t.Context()))
		h.Clock.Advance(time.Hour)
	}
	h.RunDueWork()
	h.Clock.Advance(topup.StaleChargeAge)
	h.RunDueWork()
	require.Equal(t, openapi.LedgerEntryStatusFailed, fetchTopup(owner, entry.Id).Status)
	lateCharge := topup.ProcessorCharge{Status: topup.ChargeSucceeded, AmountCents: 200_00}
	require.NoError(t, h.App.DB.Raw(`SELECT id FROM charges`).Row().Scan(&lateCharge.ID))

	for _, eventID := range []string{"1", "2"} {
		event := topup.ProcessorEvent{ID: eventID, Charge: lateCharge}
		postWebhook(t, h, "/webhooks/card-processor", h.Environment["CARD_PROCESSOR_WEBHOOK_SECRET"], event).RequireStatus(http.StatusNoContent)
	}

	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
	assert.Empty(t, h.ListLedgerFailures())
}
