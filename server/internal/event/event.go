// Package event carries change hints from a committed transaction to every replica, through pg_notify.
// An event holds only IDs: the app refetches what changed.
package event

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
)

const (
	channelName = "billwren_events"
	// eventsPerPayload keeps a payload under PostgreSQL's limit of 8,000 bytes.
	eventsPerPayload = 50
)

// Type names the kind of resource that changed.
type Type string

const (
	TypeWallet       Type = "wallet"
	TypeInvoice      Type = "invoice"
	TypePayment      Type = "payment"
	TypeNotification Type = "notification"

	// TypeAccess has a user's ID and no business: a session or membership of that user changed.
	// It makes the user's connections authenticate again, and is not sent to the app.
	TypeAccess Type = "access"
)

// Event says that the resource ID of a business changed.
type Event struct {
	BusinessID uuid.UUID `json:"businessId"`
	Type       Type      `json:"type"`
	ID         uuid.UUID `json:"id"`
}

// Publish sends events in one statement. They are delivered when tx commits.
func Publish(tx *gorm.DB, events ...Event) error {
	var batch database.Batch
	AddToBatch(&batch, events...)
	if err := batch.Exec(tx); err != nil {
		return fmt.Errorf("publish events count=%d: %w", len(events), err)
	}
	return nil
}

// AddToBatch is Publish without a round trip of its own.
func AddToBatch(batch *database.Batch, events ...Event) {
	if len(events) == 0 {
		return
	}
	var payloads []string
	for chunk := range slices.Chunk(events, eventsPerPayload) {
		payloads = append(payloads, encodePayload(chunk))
	}
	batch.AddQuery(`SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload`,
		channelName, database.NewArray(payloads))
}

// encodePayload writes one line of "businessID type ID" for each event.
func encodePayload(events []Event) string {
	var payload strings.Builder
	for _, event := range events {
		payload.WriteString(event.BusinessID.String() + " " + string(event.Type) + " " + event.ID.String() + "\n")
	}
	return payload.String()
}

func decodePayload(payload string) ([]Event, error) {
	var events []Event
	for line := range strings.Lines(payload) {
		fields := strings.Fields(line)
		if len(fields) != 3 {
			return nil, fmt.Errorf("event line has %d fields, expected 3", len(fields))
		}
		businessID, err := uuid.Parse(fields[0])
		if err != nil {
			return nil, fmt.Errorf("parse event business ID: %w", err)
		}
		id, err := uuid.Parse(fields[2])
		if err != nil {
			return nil, fmt.Errorf("parse event ID: %w", err)
		}
		events = append(events, Event{BusinessID: businessID, Type: Type(fields[1]), ID: id})
	}
	return events, nil
}
