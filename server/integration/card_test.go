package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/httpapi/openapi"
)

func saveFakeCard(client *harness.Client, paymentToken string) openapi.Card {
	return harness.Decode[openapi.Card](client.Post("/cards", map[string]any{"paymentToken": paymentToken}), http.StatusCreated)
}

func fetchCards(client *harness.Client) []openapi.Card {
	return harness.Decode[openapi.ListCards200JSONResponse](client.Get("/cards"), http.StatusOK).Items
}

func TestSavedCardsAreListedNewestFirstWithoutCharge(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)

	visa, mastercard := saveFakeCard(owner, fakeprocessor.TokenVisa), saveFakeCard(owner, fakeprocessor.TokenMastercard)

	assert.Equal(t, []openapi.Card{mastercard, visa}, fetchCards(owner))
	assert.Empty(t, processor.ListCharges())
}

func TestSavingSameCardAgainKeepsOne(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	first := saveFakeCard(owner, fakeprocessor.TokenVisa)

	saveFakeCard(owner, fakeprocessor.TokenVisa)

	assert.Equal(t, []openapi.Card{first}, fetchCards(owner))
}

func TestSavingCardIsRefused(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	expectedCodeByToken := map[string]string{fakeprocessor.TokenDeclined: "card_declined", "4242424242424242": "validation_failed"}

	for token, expectedCode := range expectedCodeByToken {
		owner.Post("/cards", map[string]any{"paymentToken": token}).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}

	assert.Empty(t, fetchCards(owner))
}

func TestTopupSavesCardOnlyWhenAsked(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)
	postVisaTopup(owner, 200_00)
	postTopup(owner, map[string]any{"amountCents": 200_00, "paymentToken": fakeprocessor.TokenMastercard, "saveCard": true})

	h.DrainOutbox()

	cards := fetchCards(owner)
	require.Len(t, cards, 1)
	assert.Equal(t, "Mastercard", cards[0].Brand)
}

func TestSavedCardCanBeCharged(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)

	postTopup(owner, map[string]any{"amountCents": 200_00, "cardId": saveFakeCard(owner, fakeprocessor.TokenVisa).Id})
	h.DrainOutbox()

	assert.EqualValues(t, 200_00, owner.GetWallet().BalanceCents)
}

func TestAnotherBusinessCannotUseCard(t *testing.T) {
	t.Parallel()
	h, _ := harness.StartWithProcessor(t)
	card := saveFakeCard(h.CreateBusiness(0), fakeprocessor.TokenVisa)
	outsider := h.CreateBusiness(0)

	outsider.Post("/topups", map[string]any{"amountCents": 200_00, "cardId": card.Id}).RequireError(http.StatusNotFound, "not_found")
	outsider.Delete("/cards/"+card.Id.String()).RequireError(http.StatusNotFound, "not_found")

	assert.Zero(t, outsider.GetWallet().PendingCents)
}

func TestRemovedCardIsRevokedAtProcessor(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	owner := h.CreateBusiness(0)

	owner.Delete("/cards/" + saveFakeCard(owner, fakeprocessor.TokenVisa).Id.String()).RequireStatus(http.StatusNoContent)
	h.DrainOutbox()

	assert.Empty(t, fetchCards(owner))
	assert.Len(t, processor.ListDeletedCardTokens(), 1)
}
