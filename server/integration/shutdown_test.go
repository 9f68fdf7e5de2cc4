package integration

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/database"
	"billwren/internal/outbox"
	"billwren/internal/worker"
)

func TestShutdownClosesStreamsAndFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(0)
	stream := owner.OpenEventStream()
	lockingTx := h.App.DB.Begin()
	require.NoError(t, lockingTx.Exec("LOCK TABLE notifications").Error)
	var group sync.WaitGroup
	var response *harness.Response
	group.Go(func() { response = owner.Get("/notifications") })
	h.WaitUntil("the request waits for the lock", func() bool {
		return countTableRows(t, h, `(
			SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock') AS waiting`) > 0
	})

	group.Go(h.StopServer)
	stream.RequireClosed()
	require.NoError(t, lockingTx.Rollback().Error)
	group.Wait()

	response.RequireStatus(http.StatusOK)
}

func TestJobInterruptedByShutdownCanRunAgainBeforeItsLeaseEnds(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	t.Cleanup(h.DeleteRedisKeys)
	workerContext, stopWorker := context.WithCancel(t.Context())
	defer stopWorker()
	h.App.Worker.RegisterHandler("test.block", worker.QueueExtraction, func(ctx context.Context, _ outbox.Job) error {
		stopWorker()
		<-ctx.Done()
		// This stands for the time that a subprocess takes to exit.
		return errors.Join(ctx.Err(), h.App.DB.Exec("SELECT pg_sleep(0.5)").Error)
	})
	require.NoError(t, outbox.Enqueue(h.App.DB, h.Clock.Now(), outbox.Message{Kind: "test.block", TargetID: database.NewID()}))

	require.NoError(t, h.App.Worker.Run(workerContext))

	runnableIDs, err := outbox.ListRunnable(h.App.DB, h.Clock.Now().Add(time.Minute), []string{"test.block"})
	require.NoError(t, err)
	assert.Len(t, runnableIDs, 1)
}
