package integration

import (
	"encoding/json"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/topup"
)

func postTopup(client *harness.Client, request map[string]any) openapi.LedgerEntry {
	return harness.Decode[openapi.LedgerEntry](client.Post("/topups", request), http.StatusCreated)
}

func postVisaTopup(client *harness.Client, amountCents int64) openapi.LedgerEntry {
	return postTopup(client, map[string]any{"amountCents": amountCents, "paymentToken": fakeprocessor.TokenVisa})
}

func fetchTopup(client *harness.Client, entryID uuid.UUID) openapi.LedgerEntry {
	return harness.Decode[openapi.LedgerEntry](client.Get("/topups/"+entryID.String()), http.StatusOK)
}

func postWebhook(t *testing.T, h *harness.Harness, path, secret string, event any) *harness.Response {
	t.Helper()
	body, err := json.Marshal(event)
	require.NoError(t, err)
	return h.NewClient().WithHeader("X-Signature", topup.SignWebhook(secret, time.Now(), body)).
		SendBytes(http.MethodPost, path, "application/json", body)
}

// heldTopup is a A$200 top-up of a A$500 wallet, submitted to a processor that has yet to confirm it.
type heldTopup struct {
	t         *testing.T
	h         *harness.Harness
	processor *fakeprocessor.Processor
	owner     *harness.Client
	entry     openapi.LedgerEntry
}

func startHeldTopup(t *testing.T) heldTopup {
	t.Helper()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryHeld})
	owner := h.CreateBusiness(500_00)
	entry := postVisaTopup(owner, 200_00)
	h.DrainOutbox()
	return heldTopup{t: t, h: h, processor: processor, owner: owner, entry: entry}
}

func (held heldTopup) buildEvent(eventID string, status topup.ChargeStatus) topup.ProcessorEvent {
	charge := held.processor.ListCharges()[0].ProcessorCharge
	charge.Status = status
	return topup.ProcessorEvent{ID: eventID, Charge: charge}
}

func (held heldTopup) postEvent(event topup.ProcessorEvent) *harness.Response {
	return postWebhook(held.t, held.h, "/webhooks/card-processor", held.h.Environment["CARD_PROCESSOR_WEBHOOK_SECRET"], event)
}

func TestCardTopupIsPendingUntilConfirmed(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)
	require.Equal(t, openapi.LedgerEntryStatusPending, fetchTopup(held.owner, held.entry.Id).Status)
	before := held.owner.GetWallet()
	require.Equal(t, []int64{500_00, 200_00, 0}, []int64{before.BalanceCents, before.PendingCents, before.WeekChangeCents})

	require.NoError(t, held.processor.ReleaseEvents(t.Context()))

	after := held.owner.GetWallet()
	assert.Equal(t, []int64{700_00, 0, 200_00}, []int64{after.BalanceCents, after.PendingCents, after.WeekChangeCents})
	assert.Equal(t, openapi.LedgerEntryStatusSettled, fetchTopup(held.owner, held.entry.Id).Status)
}

func TestDelayedConfirmationSettlesThroughTheWorker(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessorOptions(t, harness.Options{RunsWorker: true})
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryDelayed, Delay: time.Millisecond})
	owner := h.CreateBusiness(500_00)
	stream := owner.OpenEventStream()

	postVisaTopup(owner, 200_00)

	require.Equal(t, openapi.ServerEventTypeWallet, stream.ReadEvent().Type, "pending")
	require.Equal(t, openapi.ServerEventTypeWallet, stream.ReadEvent().Type, "settled")
	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
}

func TestRepeatedTopupRequestChargesAndCreditsOnce(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(500_00).WithIdempotencyKey("topup-1")

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { postVisaTopup(owner, 200_00) })
	}
	requests.Wait()
	h.DrainOutbox()
	replayed := postVisaTopup(owner, 200_00)
	h.DrainOutbox()

	assert.Equal(t, openapi.LedgerEntryStatusSettled, replayed.Status)
	assert.Len(t, processor.ListCharges(), 1)
	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
}

func TestRepeatedAndReorderedEventsCreditOnce(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)
	held.processor.SetBehaviour(fakeprocessor.Behaviour{DuplicateCount: 2})

	require.NoError(t, held.processor.ReleaseEventsReversed(t.Context()))

	actual := held.owner.GetWallet()
	assert.Equal(t, []int64{700_00, 0}, []int64{actual.BalanceCents, actual.PendingCents})
}

func TestSimultaneousEventsWithDistinctIDsCreditOnce(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)

	var deliveries sync.WaitGroup
	for index := range 6 {
		deliveries.Go(func() {
			assert.Equal(t, http.StatusNoContent, held.postEvent(held.buildEvent(strconv.Itoa(index), topup.ChargeSucceeded)).Status)
		})
	}
	deliveries.Wait()

	assert.EqualValues(t, 700_00, held.owner.GetWallet().BalanceCents)
}

func TestEventBeforeChargeResponseIsNotLost(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryBeforeResponse})
	owner := h.CreateBusiness(500_00)
	postVisaTopup(owner, 200_00)

	h.DrainOutbox()

	assert.EqualValues(t, 700_00, owner.GetWallet().BalanceCents)
}

func TestBadSignatureChangesNothing(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)
	before := held.owner.GetWallet()

	response := postWebhook(t, held.h, "/webhooks/card-processor", held.h.Environment["BANK_WEBHOOK_SECRET"], held.buildEvent("1", topup.ChargeSucceeded))

	response.RequireError(http.StatusUnauthorized, "signature_invalid")
	assert.Equal(t, before, held.owner.GetWallet())
}

func TestEventWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)
	event := held.buildEvent("1", topup.ChargeSucceeded)
	event.Charge.AmountCents = 2_00

	held.postEvent(event).RequireError(http.StatusUnprocessableEntity, "charge_mismatch")

	assert.EqualValues(t, 500_00, held.owner.GetWallet().BalanceCents)
}

func TestContradictingEventIsLoggedAndNotApplied(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)
	held.postEvent(held.buildEvent("1", topup.ChargeSucceeded)).RequireStatus(http.StatusNoContent)

	held.postEvent(held.buildEvent("2", topup.ChargeDeclined)).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 700_00, held.owner.GetWallet().BalanceCents)
	assert.Contains(t, held.h.Logs.String(), "contradicted")
}

func TestPaymentTokenIsErasedOnceSubmitted(t *testing.T) {
	t.Parallel()
	held := startHeldTopup(t)

	var storedCharges []string
	require.NoError(t, held.h.App.DB.Raw(`SELECT charges::text FROM charges`).Scan(&storedCharges).Error)

	require.Len(t, storedCharges, 1)
	assert.NotContains(t, storedCharges[0]+held.h.Logs.String(), fakeprocessor.TokenVisa)
}

func TestDeclinedTopupFailsWithReason(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(500_00)
	entry := postTopup(owner, map[string]any{"amountCents": 200_00, "paymentToken": fakeprocessor.TokenDeclined})

	h.DrainOutbox()

	assert.Equal(t, new("Your card was declined."), fetchTopup(owner, entry.Id).FailureReason)
	actual := owner.GetWallet()
	assert.Equal(t, []int64{500_00, 0}, []int64{actual.BalanceCents, actual.PendingCents})
}

func TestTopupIsRefused(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	requestsByName := map[string]map[string]any{
		"below A$10":     {"amountCents": 9_99, "paymentToken": fakeprocessor.TokenVisa},
		"above A$50,000": {"amountCents": 50_000_01, "paymentToken": fakeprocessor.TokenVisa},
		"no card":        {"amountCents": 200_00},
		"two cards":      {"amountCents": 200_00, "paymentToken": fakeprocessor.TokenVisa, "cardId": uuid.New()},
		"card number":    {"amountCents": 200_00, "paymentToken": "4242 4242 4242 4242"},
	}
	for name, request := range requestsByName {
		t.Run(name, func(t *testing.T) {
			owner.WithTest(t).Post("/topups", request).RequireError(http.StatusUnprocessableEntity, "validation_failed")
		})
	}
	assert.Zero(t, owner.GetWallet().PendingCents)
}

func TestCardsAreUnavailableWithoutProcessor(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	owner.Post("/topups", map[string]any{"amountCents": 200_00, "paymentToken": fakeprocessor.TokenVisa}).RequireError(http.StatusConflict, "cards_unavailable")
	owner.Post("/cards", map[string]any{"paymentToken": fakeprocessor.TokenVisa}).RequireError(http.StatusConflict, "cards_unavailable")

	assert.False(t, owner.GetWallet().AreCardsAvailable)
}
