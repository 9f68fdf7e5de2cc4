package outbox

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"billwren/internal/database"
)

const (
	// RedispatchInterval is how long a dispatched row may wait to start before it is enqueued again.
	RedispatchInterval = 30 * time.Second

	minRetryDelay = 2 * time.Second
	maxRetryDelay = 10 * time.Minute
)

// ClaimForDispatch returns up to limit rows of the given kinds to enqueue, and hides them from other
// dispatchers for RedispatchInterval.
func ClaimForDispatch(db *gorm.DB, now time.Time, kinds []string, limit int) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Raw(`
		WITH claimed AS (
			UPDATE outbox_messages SET dispatch_after = ?
			WHERE id = ANY (ARRAY(
				SELECT id FROM outbox_messages WHERE kind = ANY (?::text[]) AND dispatch_after <= ?
				ORDER BY dispatch_after LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id)
		SELECT id FROM claimed ORDER BY id`,
		now.Add(RedispatchInterval), database.NewArray(kinds), now, limit).Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("claim outbox messages kinds=%v: %w", kinds, err)
	}
	return ids, nil
}

// ListRunnable returns the rows of the given kinds whose next attempt may start, oldest first.
func ListRunnable(db *gorm.DB, now time.Time, kinds []string) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Raw(`SELECT id FROM outbox_messages WHERE kind = ANY (?::text[]) AND run_after <= ? ORDER BY id`,
		database.NewArray(kinds), now).Scan(&ids).Error
	if err != nil {
		return nil, fmt.Errorf("list runnable outbox messages kinds=%v: %w", kinds, err)
	}
	return ids, nil
}

// StartAttempt leases a row, after which an unfinished attempt counts as stalled. It returns nil when
// the row is complete, leased or waiting to retry, which makes a duplicate queue entry harmless.
func StartAttempt(db *gorm.DB, now time.Time, id uuid.UUID, lease time.Duration) (*Job, error) {
	var job *Job
	leaseEnd := now.Add(lease)
	err := db.Raw(`
		UPDATE outbox_messages SET attempt_count = attempt_count + 1, run_after = ?, dispatch_after = ?
		WHERE id = ? AND run_after <= ?
		RETURNING id, kind, target_id, attempt_count AS attempt`,
		leaseEnd, leaseEnd, id, now).Scan(&job).Error
	if err != nil {
		return nil, fmt.Errorf("lease outbox message id=%s: %w", id, err)
	}
	return job, nil
}

// CompleteJob deletes the row of a job that succeeded.
func CompleteJob(db *gorm.DB, job Job) error {
	if err := db.Exec(`DELETE FROM outbox_messages WHERE id = ?`, job.ID).Error; err != nil {
		return fmt.Errorf("delete outbox message id=%s: %w", job.ID, err)
	}
	return nil
}

// ScheduleRetry sets the next attempt of a job that failed, with exponential backoff.
func ScheduleRetry(db *gorm.DB, now time.Time, job Job) error {
	retryTime := now.Add(calculateRetryDelay(job.Attempt))
	err := db.Exec(`UPDATE outbox_messages SET run_after = ?, dispatch_after = ? WHERE id = ? AND attempt_count = ?`,
		retryTime, retryTime, job.ID, job.Attempt).Error
	if err != nil {
		return fmt.Errorf("schedule retry of outbox message id=%s: %w", job.ID, err)
	}
	return nil
}

func calculateRetryDelay(attempt int) time.Duration {
	delay := minRetryDelay
	for ; attempt > 1 && delay < maxRetryDelay; attempt-- {
		delay *= 2
	}
	return min(delay, maxRetryDelay)
}
