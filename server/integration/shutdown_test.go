package integration

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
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
