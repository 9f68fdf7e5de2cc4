// Package fakeprocessor is a card processor for development and tests. It serves the protocol that
// topup.CardProcessor speaks, and keeps its own record of charges in memory.
package fakeprocessor

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"billwren/internal/topup"
)

// The payment tokens that the fake payment sheet returns. Any other token is declined too.
const (
	TokenVisa       = "fake_visa"
	TokenMastercard = "fake_mastercard"
	TokenDeclined   = "fake_declined"
)

// cardTokenPrefix makes a card token self-describing, so a saved card still works after a restart.
const cardTokenPrefix = "saved_"

var cardsByPaymentToken = map[string]topup.ProcessorCard{
	TokenVisa:       {Token: cardTokenPrefix + TokenVisa, Brand: "Visa", Last4: "4242", Expiry: "08/30"},
	TokenMastercard: {Token: cardTokenPrefix + TokenMastercard, Brand: "Mastercard", Last4: "4444", Expiry: "11/29"},
}

// Delivery is when a charge's events are sent.
type Delivery string

// The delivery modes. A charge stays pending until its delay ends or ReleaseEvents is called.
const (
	DeliveryBeforeResponse Delivery = ""
	DeliveryDelayed        Delivery = "delayed"
	DeliveryHeld           Delivery = "held"
	// DeliveryLost completes the charge and sends no event, so only a poll learns the outcome.
	DeliveryLost Delivery = "lost"
)

// Timeout is the point at which a charge request answers 504, which leaves its outcome unknown.
type Timeout string

// The timeout modes.
const (
	TimeoutNone         Timeout = ""
	TimeoutBeforeCharge Timeout = "before_charge"
	TimeoutAfterCharge  Timeout = "after_charge"
)

// Behaviour controls later requests. The zero value confirms each charge before answering its request.
type Behaviour struct {
	Delivery Delivery `json:"delivery"`
	// Delay applies to DeliveryDelayed. JSON gives it in nanoseconds.
	Delay time.Duration `json:"delay"`
	// DuplicateCount is the number of extra deliveries of each event.
	DuplicateCount     int     `json:"duplicateCount"`
	Timeout            Timeout `json:"timeout"`
	DeclinesSavedCards bool    `json:"declinesSavedCards"`
}

// Options holds the credentials that the API is configured with, and the URL of its webhook.
type Options struct {
	APIKey        string
	WebhookSecret string
	WebhookURL    string
}

// Charge is the fake's record of a charge.
type Charge struct {
	topup.ProcessorCharge
	// finalStatus is decided at creation and revealed at confirmation.
	finalStatus topup.ChargeStatus
}

// Processor is an http.Handler.
type Processor struct {
	http.Handler
	// lifetime ends at Close, which cancels the delayed deliveries.
	lifetime          context.Context
	cancel            context.CancelFunc
	delayedDeliveries sync.WaitGroup

	mutex             sync.Mutex
	options           Options
	behaviour         Behaviour
	charges           []*Charge
	chargesByID       map[uuid.UUID]*Charge
	heldCharges       []*Charge
	deletedCardTokens []string
}

// New returns a processor. Call Close when it is no longer served.
func New(options Options) *Processor {
	p := &Processor{options: options, chargesByID: map[uuid.UUID]*Charge{}}
	p.lifetime, p.cancel = context.WithCancel(context.Background())
	routes := http.NewServeMux()
	routes.HandleFunc("POST /charges", p.handleCreateCharge)
	routes.HandleFunc("GET /charges/{id}", p.handleGetCharge)
	routes.HandleFunc("POST /cards", p.handleCreateCard)
	routes.HandleFunc("POST /card-deletions", p.handleDeleteCard)
	p.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Authorization") != "Bearer "+options.APIKey {
			writeError(writer, http.StatusUnauthorized, "api_key_invalid")
			return
		}
		routes.ServeHTTP(writer, request)
	})
	return p
}

// Close cancels the delayed deliveries and waits for them to end.
func (p *Processor) Close() {
	p.cancel()
	p.delayedDeliveries.Wait()
}

// SetWebhookURL sets where events are sent.
func (p *Processor) SetWebhookURL(webhookURL string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.options.WebhookURL = webhookURL
}

// SetBehaviour replaces the behaviour.
func (p *Processor) SetBehaviour(behaviour Behaviour) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.behaviour = behaviour
}

// ListCharges returns the charges, oldest first.
func (p *Processor) ListCharges() []Charge {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	charges := make([]Charge, len(p.charges))
	for index, charge := range p.charges {
		charges[index] = *charge
	}
	return charges
}

// ListDeletedCardTokens returns the tokens of the deletion requests, oldest first.
func (p *Processor) ListDeletedCardTokens() []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.deletedCardTokens)
}

func (p *Processor) handleCreateCharge(writer http.ResponseWriter, request *http.Request) {
	var chargeRequest topup.ChargeRequest
	if !readJSON(writer, request, &chargeRequest) {
		return
	}
	_, behaviour := p.getSettings()
	if behaviour.Timeout != TimeoutBeforeCharge {
		if charge, isNew := p.storeCharge(chargeRequest); isNew {
			p.scheduleConfirmation(request.Context(), charge, behaviour)
		}
	}
	if behaviour.Timeout != TimeoutNone {
		writeError(writer, http.StatusGatewayTimeout, "timeout")
		return
	}
	p.writeCharge(writer, chargeRequest.ID)
}

func (p *Processor) handleGetCharge(writer http.ResponseWriter, request *http.Request) {
	chargeID, err := uuid.Parse(request.PathValue("id"))
	if err != nil {
		writeError(writer, http.StatusBadRequest, "request_malformed")
		return
	}
	p.writeCharge(writer, chargeID)
}

func (p *Processor) handleCreateCard(writer http.ResponseWriter, request *http.Request) {
	var cardRequest topup.CardRequest
	if !readJSON(writer, request, &cardRequest) {
		return
	}
	card, isAccepted := cardsByPaymentToken[cardRequest.PaymentToken]
	if !isAccepted {
		writeError(writer, http.StatusPaymentRequired, topup.CodeCardDeclined)
		return
	}
	writeJSON(writer, http.StatusOK, card)
}

func (p *Processor) handleDeleteCard(writer http.ResponseWriter, request *http.Request) {
	var deletion topup.CardDeletionRequest
	if !readJSON(writer, request, &deletion) {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.deletedCardTokens = append(p.deletedCardTokens, deletion.CardToken)
	writer.WriteHeader(http.StatusNoContent)
}

// storeCharge returns the charge with the request's ID, and whether this request created it.
func (p *Processor) storeCharge(request topup.ChargeRequest) (*Charge, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if charge, exists := p.chargesByID[request.ID]; exists {
		return charge, false
	}
	paymentToken := request.PaymentToken
	if savedToken, isSavedCard := strings.CutPrefix(request.CardToken, cardTokenPrefix); isSavedCard && !p.behaviour.DeclinesSavedCards {
		paymentToken = savedToken
	}
	charge := &Charge{
		ProcessorCharge: topup.ProcessorCharge{ID: request.ID, Status: topup.ChargePending, AmountCents: request.AmountCents},
		finalStatus:     topup.ChargeDeclined,
	}
	if card, isAccepted := cardsByPaymentToken[paymentToken]; isAccepted {
		charge.finalStatus = topup.ChargeSucceeded
		if request.SaveCard {
			charge.Card = &card
		}
	}
	p.charges = append(p.charges, charge)
	p.chargesByID[charge.ID] = charge
	return charge, true
}

func (p *Processor) getSettings() (Options, Behaviour) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.options, p.behaviour
}

func (p *Processor) writeCharge(writer http.ResponseWriter, chargeID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	charge, exists := p.chargesByID[chargeID]
	if !exists {
		writeError(writer, http.StatusNotFound, topup.CodeChargeNotFound)
		return
	}
	writeJSON(writer, http.StatusOK, charge.ProcessorCharge)
}

// readJSON answers 400 and returns false when the body is malformed.
func readJSON(writer http.ResponseWriter, request *http.Request, body any) bool {
	if json.NewDecoder(request.Body).Decode(body) != nil {
		writeError(writer, http.StatusBadRequest, "request_malformed")
		return false
	}
	return true
}

func writeError(writer http.ResponseWriter, statusCode int, code string) {
	writeJSON(writer, statusCode, topup.ProcessorError{Code: code})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body) // The only possible failure is a client that has gone.
}
