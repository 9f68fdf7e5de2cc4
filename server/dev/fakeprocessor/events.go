package fakeprocessor

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"billwren/internal/topup"
)

const deliveryTimeout = 10 * time.Second

// ReleaseEvents completes the held charges and delivers their events in order.
func (p *Processor) ReleaseEvents(ctx context.Context) error {
	return p.deliverEvents(ctx, p.completeHeldCharges())
}

// ReleaseEventsReversed is ReleaseEvents in reverse order, so each charge's final event precedes its pending one.
func (p *Processor) ReleaseEventsReversed(ctx context.Context) error {
	events := p.completeHeldCharges()
	slices.Reverse(events)
	return p.deliverEvents(ctx, events)
}

func (p *Processor) scheduleConfirmation(ctx context.Context, charge *Charge, behaviour Behaviour) {
	switch behaviour.Delivery {
	case DeliveryHeld:
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.heldCharges = append(p.heldCharges, charge)
	case DeliveryLost:
		p.completeCharge(charge)
	case DeliveryDelayed:
		p.delayedDeliveries.Go(func() {
			select {
			case <-time.After(behaviour.Delay):
				p.confirmCharge(p.lifetime, charge)
			case <-p.lifetime.Done():
			}
		})
	default:
		p.confirmCharge(ctx, charge)
	}
}

// confirmCharge does not retry a failed delivery: the API's poll recovers it.
func (p *Processor) confirmCharge(ctx context.Context, charge *Charge) {
	if err := p.deliverEvents(ctx, p.completeCharge(charge)); err != nil {
		slog.Warn("fake card processor could not deliver an event", "chargeID", charge.ID, "error", err)
	}
}

func (p *Processor) completeHeldCharges() []topup.ProcessorEvent {
	p.mutex.Lock()
	heldCharges := p.heldCharges
	p.heldCharges = nil
	p.mutex.Unlock()

	var events []topup.ProcessorEvent
	for _, charge := range heldCharges {
		events = append(events, p.completeCharge(charge)...)
	}
	return events
}

// completeCharge gives a charge its final status, and returns one event for each status that it has had.
func (p *Processor) completeCharge(charge *Charge) []topup.ProcessorEvent {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	pendingEvent := buildEvent(charge.ProcessorCharge)
	charge.Status = charge.finalStatus
	return []topup.ProcessorEvent{pendingEvent, buildEvent(charge.ProcessorCharge)}
}

func buildEvent(charge topup.ProcessorCharge) topup.ProcessorEvent {
	return topup.ProcessorEvent{ID: fmt.Sprintf("event_%s_%s", charge.ID, charge.Status), Charge: charge}
}

func (p *Processor) deliverEvents(ctx context.Context, events []topup.ProcessorEvent) error {
	options, behaviour := p.getSettings()
	var errs []error
	for _, event := range events {
		for range 1 + behaviour.DuplicateCount {
			errs = append(errs, deliverEvent(ctx, options, event))
		}
	}
	return errors.Join(errs...)
}

func deliverEvent(ctx context.Context, options Options, event topup.ProcessorEvent) error {
	body, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event id=%s: %w", event.ID, err)
	}
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, options.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build request for event id=%s: %w", event.ID, err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Signature", topup.SignWebhook(options.WebhookSecret, time.Now(), body))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("deliver event id=%s: %w", event.ID, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("deliver event id=%s: status=%d, expected 204", event.ID, response.StatusCode)
	}
	return nil
}
