package topup

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
)

// ChargeStatus is the state of a charge. Every status but ChargePending is final.
type ChargeStatus string

// The statuses that the processor reports.
const (
	ChargePending   ChargeStatus = "pending"
	ChargeSucceeded ChargeStatus = "succeeded"
	ChargeDeclined  ChargeStatus = "declined"
)

// The codes of the processor's definite refusals.
const (
	CodeCardDeclined   = "card_declined"
	CodeChargeNotFound = "charge_not_found"
)

const maxResponseBytes = 1 << 20

var errProcessorNotConfigured = errors.New("CARD_PROCESSOR_URL is not set")

// ChargeRequest is the body of POST /charges. It holds either PaymentToken or CardToken.
type ChargeRequest struct {
	ID           uuid.UUID `json:"id"`
	AmountCents  int64     `json:"amountCents"`
	Currency     string    `json:"currency"`
	PaymentToken string    `json:"paymentToken,omitempty"`
	CardToken    string    `json:"cardToken,omitempty"`
	SaveCard     bool      `json:"saveCard"`
}

// ProcessorCharge is the processor's record of a charge. Card is present when SaveCard was requested.
type ProcessorCharge struct {
	ID          uuid.UUID      `json:"id"`
	Status      ChargeStatus   `json:"status"`
	AmountCents int64          `json:"amountCents"`
	Card        *ProcessorCard `json:"card,omitempty"`
}

// CardRequest is the body of POST /cards.
type CardRequest struct {
	PaymentToken string `json:"paymentToken"`
}

// CardDeletionRequest is the body of POST /card-deletions, which keeps the token out of URLs and so out of logs.
type CardDeletionRequest struct {
	CardToken string `json:"cardToken"`
}

// ProcessorCard is a card that the processor keeps. Token charges it again.
type ProcessorCard struct {
	Token  string `json:"token"`
	Brand  string `json:"brand"`
	Last4  string `json:"last4"`
	Expiry string `json:"expiry"`
}

// ProcessorError is a response whose status is not 2xx.
type ProcessorError struct {
	StatusCode int    `json:"-"`
	Code       string `json:"code"`
}

func (e *ProcessorError) Error() string {
	return fmt.Sprintf("card processor responded with status=%d code=%q", e.StatusCode, e.Code)
}

// hasProcessorCode tests the body's code and not the status, which a proxy can also produce.
func hasProcessorCode(err error, code string) bool {
	processorError, isProcessorError := errors.AsType[*ProcessorError](err)
	return isProcessorError && processorError.Code == code
}

// CardProcessor is the HTTP client of the protocol in docs/integrations.md.
type CardProcessor struct {
	baseURL string
	apiKey  string
	client  *http.Client
}

// NewCardProcessor returns a client whose requests each end within timeout.
func NewCardProcessor(baseURL, apiKey string, timeout time.Duration) *CardProcessor {
	return &CardProcessor{baseURL: strings.TrimRight(baseURL, "/"), apiKey: apiKey, client: &http.Client{Timeout: timeout}}
}

// CreateCharge submits a charge. Repeating request.ID returns the existing charge.
func (p *CardProcessor) CreateCharge(ctx context.Context, request ChargeRequest) (ProcessorCharge, error) {
	var charge ProcessorCharge
	err := p.sendRequest(ctx, http.MethodPost, "/charges", request, &charge)
	return charge, err
}

// GetCharge returns a charge's current state.
func (p *CardProcessor) GetCharge(ctx context.Context, chargeID uuid.UUID) (ProcessorCharge, error) {
	var charge ProcessorCharge
	err := p.sendRequest(ctx, http.MethodGet, "/charges/"+chargeID.String(), nil, &charge)
	return charge, err
}

// CreateCard exchanges a payment token for a reusable card token, without a charge.
func (p *CardProcessor) CreateCard(ctx context.Context, paymentToken string) (ProcessorCard, error) {
	var card ProcessorCard
	err := p.sendRequest(ctx, http.MethodPost, "/cards", CardRequest{PaymentToken: paymentToken}, &card)
	return card, err
}

// DeleteCard revokes a card token. Repeating it succeeds.
func (p *CardProcessor) DeleteCard(ctx context.Context, cardToken string) error {
	return p.sendRequest(ctx, http.MethodPost, "/card-deletions", CardDeletionRequest{CardToken: cardToken}, nil)
}

// sendRequest encodes requestBody and decodes into responseBody. Either may be nil.
func (p *CardProcessor) sendRequest(ctx context.Context, method, path string, requestBody, responseBody any) error {
	var encodedBody bytes.Buffer
	if requestBody != nil {
		if err := json.NewEncoder(&encodedBody).Encode(requestBody); err != nil {
			return fmt.Errorf("encode card processor request path=%s: %w", path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, p.baseURL+path, &encodedBody)
	if err != nil {
		return fmt.Errorf("build card processor request path=%s: %w", path, err)
	}
	request.Header.Set("Authorization", "Bearer "+p.apiKey)
	request.Header.Set("Content-Type", "application/json")
	response, err := p.client.Do(request)
	if err != nil {
		return fmt.Errorf("call card processor: %w", err)
	}
	defer response.Body.Close()

	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode/100 != 2 {
		processorError := &ProcessorError{StatusCode: response.StatusCode}
		// A body that is not JSON leaves Code empty, which callers treat as an unknown outcome.
		_ = decoder.Decode(processorError)
		return processorError
	}
	if responseBody == nil {
		return nil
	}
	if err := decoder.Decode(responseBody); err != nil {
		return fmt.Errorf("decode card processor response path=%s: %w", path, err)
	}
	return nil
}
