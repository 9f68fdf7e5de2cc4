package integration

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/auth"
	"billwren/internal/database"
	"billwren/internal/outbox"
	"billwren/internal/worker"
)

func waitForEmptyOutbox(t *testing.T, h *harness.Harness) {
	t.Helper()
	h.WaitUntil("the outbox is empty", func() bool { return countTableRows(t, h, "outbox_messages") == 0 })
}

// claimSignInJob does what a dispatcher does before it enqueues the job in Redis.
func claimSignInJob(t *testing.T, h *harness.Harness) uuid.UUID {
	t.Helper()
	ids, err := outbox.ClaimForDispatch(h.App.DB, h.Clock.Now(), []string{auth.OutboxKindSendCode}, 1)
	require.NoError(t, err)
	require.Len(t, ids, 1)
	return ids[0]
}

func TestTwoWorkersRunEachJobOnce(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOptions(t, harness.Options{RunsWorker: true})
	h.StartReplica(true)
	var emails []string
	for index := range 20 {
		emails = append(emails, fmt.Sprintf("user%d@example.test", index))
		requestSignInCode(h, emails[index]).RequireStatus(http.StatusAccepted)
	}

	waitForEmptyOutbox(t, h)

	for _, email := range emails {
		assert.Len(t, h.Mail.ListMessages(email), 1, "email=%s", email)
	}
}

func TestJobLostFromRedisIsDispatchedAgain(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)
	claimSignInJob(t, h)

	h.Clock.Advance(outbox.RedispatchInterval)
	h.StartReplica(true)

	waitForEmptyOutbox(t, h)
	assert.Len(t, h.Mail.ListMessages("sam@example.test"), 1)
}

func TestJobOfAKilledWorkerRunsAfterItsLease(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)
	_, err := outbox.StartAttempt(h.App.DB, h.Clock.Now(), claimSignInJob(t, h), time.Minute)
	require.NoError(t, err)

	h.Clock.Advance(time.Minute)
	h.StartReplica(true)

	waitForEmptyOutbox(t, h)
	assert.Len(t, h.Mail.ListMessages("sam@example.test"), 1)
}

func TestPanickingJobDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.App.Worker.RegisterHandler("test.panic", worker.QueueSignIn, func(context.Context, outbox.Job) error { panic("bad row") })
	require.NoError(t, outbox.Enqueue(h.App.DB, h.Clock.Now(), outbox.Message{Kind: "test.panic", TargetID: database.NewID()}))
	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)

	err := h.App.RunDueWork(t.Context())

	require.ErrorContains(t, err, "panic: bad row")
	assert.Len(t, h.Mail.ListMessages("sam@example.test"), 1)
}

func TestExtractionBacklogIsBoundedAndDelaysNoSignIn(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	var startedCount atomic.Int32
	workerContext, stopWorker := context.WithCancel(t.Context())
	h.App.Worker.RegisterHandler("test.extract", worker.QueueExtraction, func(context.Context, outbox.Job) error {
		startedCount.Add(1)
		<-workerContext.Done()
		return nil
	})
	backlog := slices.Repeat([]outbox.Message{{Kind: "test.extract", TargetID: database.NewID()}}, 50)
	require.NoError(t, outbox.Enqueue(h.App.DB, h.Clock.Now(), backlog...))
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, h.App.Worker.Run(workerContext)) })
	t.Cleanup(func() {
		stopWorker()
		group.Wait()
		h.DeleteRedisKeys()
	})
	h.WaitUntil("extraction is saturated", func() bool { return startedCount.Load() >= 2 })

	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)

	h.WaitUntil("the code has arrived", func() bool { return len(h.Mail.ListMessages("sam@example.test")) == 1 })
	assert.Equal(t, int32(2), startedCount.Load())
}
