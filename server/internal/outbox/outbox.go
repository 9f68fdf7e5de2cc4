// Package outbox stores background work in the transaction that causes it, so that losing the queue
// loses nothing. A row exists until its handler succeeds, and delivery is at least once.
package outbox

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
)

// Message is work to do on one row after the transaction commits.
type Message struct {
	Kind     string
	TargetID uuid.UUID
	// Delay postpones the first attempt.
	Delay time.Duration
}

// Job is one attempt at a message.
type Job struct {
	ID       uuid.UUID
	Kind     string
	TargetID uuid.UUID
	// Attempt counts from 1.
	Attempt int
}

// Handler does a job's work and must be idempotent. An error schedules another attempt.
type Handler func(ctx context.Context, job Job) error

// Enqueue stores messages in one statement.
func Enqueue(tx *gorm.DB, now time.Time, messages ...Message) error {
	var batch database.Batch
	AddToBatch(&batch, now, messages...)
	if err := batch.Exec(tx); err != nil {
		return fmt.Errorf("insert outbox messages count=%d: %w", len(messages), err)
	}
	return nil
}

// AddToBatch is Enqueue without a round trip of its own.
func AddToBatch(batch *database.Batch, now time.Time, messages ...Message) {
	if len(messages) == 0 {
		return
	}
	rows := database.NewRowSet("id uuid, kind text, target_id uuid, run_after timestamptz, dispatch_after timestamptz")
	for _, message := range messages {
		runAfter := now.Add(message.Delay)
		rows.Append(database.NewID(), message.Kind, message.TargetID, runAfter, runAfter)
	}
	batch.AddInsert("outbox_messages", rows, "")
}
