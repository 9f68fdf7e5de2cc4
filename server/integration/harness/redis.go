package harness

import (
	"github.com/stretchr/testify/require"

	"billwren/internal/config"
	"billwren/internal/worker/workertest"
)

// DeleteRedisKeys deletes this harness's queues from Redis, and nothing else there.
func (h *Harness) DeleteRedisKeys() {
	h.t.Helper()
	settings := config.Queue{RedisURL: h.Environment["REDIS_URL"], Namespace: h.Environment["QUEUE_NAMESPACE"]}
	require.NoError(h.t, workertest.DeleteQueues(settings))
}
