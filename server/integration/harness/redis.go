package harness

import (
	"context"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// DeleteRedisKeys deletes this harness's queues from Redis, and nothing else there.
func (h *Harness) DeleteRedisKeys() {
	h.t.Helper()
	ctx, namespace := context.Background(), h.Environment["QUEUE_NAMESPACE"]
	options, err := redis.ParseURL(h.Environment["REDIS_URL"])
	require.NoError(h.t, err)
	client := redis.NewClient(options)
	defer func() { require.NoError(h.t, client.Close()) }()

	keys := client.Scan(ctx, 0, "asynq:{"+namespace+":*", 1000).Iterator()
	for keys.Next(ctx) {
		require.NoError(h.t, client.Del(ctx, keys.Val()).Err())
	}
	require.NoError(h.t, keys.Err())
	queueNames := client.SScan(ctx, "asynq:queues", 0, namespace+":*", 1000).Iterator()
	for queueNames.Next(ctx) {
		require.NoError(h.t, client.SRem(ctx, "asynq:queues", queueNames.Val()).Err())
	}
	require.NoError(h.t, queueNames.Err())
}
