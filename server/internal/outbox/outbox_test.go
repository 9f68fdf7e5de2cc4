package outbox_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/internal/database"
	"billwren/internal/database/databasetest"
	"billwren/internal/outbox"
)

var (
	startTime = time.Date(2027, time.January, 13, 0, 0, 0, 0, time.UTC)
	kinds     = []string{"test"}
)

func enqueueMessage(t *testing.T, db *gorm.DB) uuid.UUID {
	t.Helper()
	require.NoError(t, outbox.Enqueue(db, startTime, outbox.Message{Kind: kinds[0], TargetID: database.NewID()}))
	ids, err := outbox.ListRunnable(db, startTime, kinds)
	require.NoError(t, err)
	require.Len(t, ids, 1)
	return ids[0]
}

func startAttempt(t *testing.T, db *gorm.DB, now time.Time, id uuid.UUID) *outbox.Job {
	t.Helper()
	job, err := outbox.StartAttempt(db, now, id, time.Minute)
	require.NoError(t, err)
	return job
}

func TestClaimedMessageIsHiddenFromOtherDispatchers(t *testing.T) {
	db := databasetest.Open(t)
	id := enqueueMessage(t, db)

	first, firstError := outbox.ClaimForDispatch(db, startTime, kinds, 10)
	second, secondError := outbox.ClaimForDispatch(db, startTime, kinds, 10)

	require.NoError(t, firstError)
	require.NoError(t, secondError)
	assert.Equal(t, []uuid.UUID{id}, first)
	assert.Empty(t, second)
}

func TestLeasedMessageStartsNoSecondAttempt(t *testing.T) {
	db := databasetest.Open(t)
	id := enqueueMessage(t, db)
	require.NotNil(t, startAttempt(t, db, startTime, id))

	assert.Nil(t, startAttempt(t, db, startTime.Add(59*time.Second), id))
}

func TestRetryDelayDoublesUpToTenMinutes(t *testing.T) {
	db := databasetest.Open(t)
	id := enqueueMessage(t, db)
	now := startTime
	for index, expectedSeconds := range []time.Duration{2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600} {
		job := startAttempt(t, db, now, id)
		require.NotNil(t, job)
		require.Equal(t, index+1, job.Attempt)

		require.NoError(t, outbox.ScheduleRetry(db, now, *job))

		now = now.Add(expectedSeconds * time.Second)
		assert.Nil(t, startAttempt(t, db, now.Add(-time.Millisecond), id))
	}
}
