package topup

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"billwren/internal/apperror"
)

const maxEventIDLength = 128

// ProcessorEvent is the body of the card processor's webhook.
type ProcessorEvent struct {
	ID     string          `json:"id"`
	Charge ProcessorCharge `json:"charge"`
}

// ReceiveProcessorEvent applies a signed event once. The charge is committed before it is submitted, so
// an event that arrives before the charge call returns finds it.
func (s *Service) ReceiveProcessorEvent(ctx context.Context, request SignedRequest) error {
	var event ProcessorEvent
	if err := decodeWebhook(s.integrations.ProcessorWebhookSecret, request, &event); err != nil {
		return err
	}
	if event.ID == "" || len(event.ID) > maxEventIDLength {
		return apperror.NewInvalidField("id", fmt.Sprintf("id must have 1 to %d characters.", maxEventIDLength))
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := getCharge(tx, event.Charge.ID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.NewNotFound(fmt.Sprintf("No charge has id=%s.", event.Charge.ID))
		}
		if err != nil {
			return err
		}
		if err := stored.validateReport(event.Charge); err != nil {
			return err
		}
		result := tx.Exec(`INSERT INTO processor_events (id, charge_id, status, received_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`,
			event.ID, stored.ID, event.Charge.Status, s.clock.Now())
		if result.Error != nil {
			return fmt.Errorf("insert processor event for charge id=%s: %w", stored.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return s.applyOutcome(tx, stored, event.Charge)
	})
}

// ReceiveTransferEvent records the bank transfer in a signed event.
func (s *Service) ReceiveTransferEvent(ctx context.Context, request SignedRequest) error {
	var notice TransferNotice
	if err := decodeWebhook(s.integrations.BankWebhookSecret, request, &notice); err != nil {
		return err
	}
	_, err := s.RecordTransfer(ctx, notice)
	return err
}

func decodeWebhook(secret string, request SignedRequest, event any) error {
	if err := verifySignature(secret, time.Now(), request); err != nil {
		return err
	}
	if json.Unmarshal(request.Body, event) != nil {
		return apperror.NewInvalid("event_malformed", "The body is not a JSON object with the documented field types.")
	}
	return nil
}
