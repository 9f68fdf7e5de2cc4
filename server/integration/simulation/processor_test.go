package simulation

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"billwren/internal/topup"
)

// processor is a card processor that times out, declines, and repeats, reorders and loses its events. It passes
// each report that the server receives to the model too. It runs only while an operation waits for it.
type processor struct {
	*simulation
	charges     []*processorCharge
	chargesByID map[uuid.UUID]*processorCharge
	// events are the webhooks that have yet to be delivered.
	events []topup.ProcessorEvent
	// isReliable ends the timeouts and the delays.
	isReliable bool
	// isDown makes every submission time out before its charge exists.
	isDown bool
}

type processorCharge struct {
	// ProcessorCharge has an empty Status until the charge exists.
	topup.ProcessorCharge
	model *modelCharge
	// random is the charge's own, so that the order in which the server polls charges changes no draw.
	random *rand.Rand
	// isLate makes an abandoned charge exist after all.
	isLate bool
}

func (p *processor) buildHandler() http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("POST /charges", p.handleCreateCharge)
	routes.HandleFunc("GET /charges/{id}", p.handleGetCharge)
	routes.HandleFunc("POST /cards", func(writer http.ResponseWriter, _ *http.Request) {
		p.writeJSON(writer, http.StatusOK, topup.ProcessorCard{Token: "card", Brand: "Visa", Last4: "4242", Expiry: "08/30"})
	})
	return routes
}

func (p *processor) handleCreateCharge(writer http.ResponseWriter, request *http.Request) {
	var body topup.ChargeRequest
	assert.NoError(p.t, json.NewDecoder(request.Body).Decode(&body))
	charge := p.chargesByID[body.ID]
	if charge == nil {
		if charge = p.registerCharge(body); charge == nil {
			writer.WriteHeader(http.StatusBadRequest)
			return
		}
	}
	if p.isDown || p.drawTimeout(charge) {
		writer.WriteHeader(http.StatusGatewayTimeout)
		return
	}
	if charge.Status == "" {
		charge.model.isCreated = true
		p.setStatus(charge, topup.ChargePending)
		if charge.random.IntN(2) == 0 {
			p.decideCharge(charge)
		}
		if charge.random.IntN(4) == 0 {
			p.deliverEvent(p.events[len(p.events)-1])
		}
	}
	if p.drawTimeout(charge) {
		writer.WriteHeader(http.StatusGatewayTimeout)
		return
	}
	// The response to a submission can decline a charge, but cannot settle it.
	if charge.Status == topup.ChargeDeclined {
		charge.model.applyReport("declined")
	}
	p.writeJSON(writer, http.StatusOK, charge.ProcessorCharge)
}

// registerCharge pairs a new charge with one that the model expects. The cents of an amount identify its business.
func (p *processor) registerCharge(request topup.ChargeRequest) *processorCharge {
	pendingCharges := p.businesses[request.AmountCents%100].pendingCharges
	index := slices.IndexFunc(pendingCharges, func(charge *modelCharge) bool {
		return !charge.isSubmitted && charge.amountCents == request.AmountCents
	})
	if !assert.GreaterOrEqual(p.t, index, 0, "the model expects no charge of amountCents=%d", request.AmountCents) {
		return nil
	}
	charge := &processorCharge{
		ProcessorCharge: topup.ProcessorCharge{ID: request.ID, AmountCents: request.AmountCents},
		model:           pendingCharges[index], random: rand.New(rand.NewPCG(p.random.Uint64(), 0)), isLate: p.drawChance(40),
	}
	charge.model.isSubmitted = true
	p.charges, p.chargesByID[request.ID] = append(p.charges, charge), charge
	return charge
}

func (p *processor) handleGetCharge(writer http.ResponseWriter, request *http.Request) {
	switch charge := p.chargesByID[uuid.MustParse(request.PathValue("id"))]; {
	case p.drawTimeout(charge):
		writer.WriteHeader(http.StatusGatewayTimeout)
	case charge.Status == "":
		p.recordCount("charge abandoned")
		charge.model.applyReport("not_found")
		p.writeJSON(writer, http.StatusNotFound, topup.ProcessorError{Code: topup.CodeChargeNotFound})
	default:
		p.recordCount("charge polled")
		charge.model.applyReport(string(charge.Status))
		p.writeJSON(writer, http.StatusOK, charge.ProcessorCharge)
	}
}

func (p *processor) drawTimeout(charge *processorCharge) bool {
	isTimeout := !p.isReliable && charge.random.IntN(6) == 0
	if isTimeout {
		p.recordCount("processor timeout")
	}
	return isTimeout
}

func (p *processor) decideCharge(charge *processorCharge) {
	status := topup.ChargeSucceeded
	if charge.random.IntN(8) == 0 {
		status = topup.ChargeDeclined
	}
	p.recordCount("charge " + string(status))
	p.setStatus(charge, status)
}

func (p *processor) setStatus(charge *processorCharge, status topup.ChargeStatus) {
	charge.Status = status
	p.events = append(p.events, topup.ProcessorEvent{ID: uuid.NewString(), Charge: charge.ProcessorCharge})
}

// processBacklog decides some pending charges, then delivers, repeats or loses some events in random order.
func (p *processor) processBacklog() {
	for _, charge := range p.charges {
		if charge.Status == topup.ChargePending && (p.isReliable || p.drawChance(50)) {
			p.decideCharge(charge)
		}
		// A submission that timed out is finally processed, after the server has been told that it does not exist.
		if charge.isLate && charge.Status == "" && charge.model.status == "not_found" {
			p.recordCount("charge created late")
			p.decideCharge(charge)
			p.deliverEvent(p.events[len(p.events)-1])
		}
	}
	events := p.events
	p.events = nil
	p.random.Shuffle(len(events), func(first, second int) { events[first], events[second] = events[second], events[first] })
	for _, event := range events {
		switch draw := p.random.IntN(10); {
		case draw < 2:
			p.recordCount("event lost")
		case draw < 4:
			p.events = append(p.events, event)
		case draw < 7:
			p.deliverEvent(event)
		default:
			p.recordCount("event repeated")
			p.deliverEvent(event)
			if draw == 9 {
				event.ID = uuid.NewString()
			}
			p.events = append(p.events, event)
		}
	}
}

func (p *processor) deliverEvent(event topup.ProcessorEvent) {
	body := requireValue(json.Marshal(event))
	signature := topup.SignWebhook(p.h.App.Config.CardProcessorWebhookSecret, time.Now(), body)
	assert.NoError(p.t, p.h.App.Topups.ReceiveProcessorEvent(p.t.Context(), topup.SignedRequest{Signature: signature, Body: body}))
	p.chargesByID[event.Charge.ID].model.applyReport(string(event.Charge.Status))
}

func (p *processor) writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.WriteHeader(statusCode)
	assert.NoError(p.t, json.NewEncoder(writer).Encode(body))
}
