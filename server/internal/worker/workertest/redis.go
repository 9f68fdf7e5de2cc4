// Package workertest cleans up after a worker that ran in a temporary namespace.
package workertest

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"

	"billwren/internal/config"
)

const scanCount = 1000

// DeleteQueues deletes the queues of settings.Namespace from Redis, and nothing else there.
func DeleteQueues(settings config.Queue) (err error) {
	ctx := context.Background()
	options, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer func() { err = errors.Join(err, client.Close()) }()
	keys := client.Scan(ctx, 0, "asynq:{"+settings.Namespace+":*", scanCount).Iterator()
	for keys.Next(ctx) {
		if err := client.Del(ctx, keys.Val()).Err(); err != nil {
			return err
		}
	}
	queueNames := client.SScan(ctx, "asynq:queues", 0, settings.Namespace+":*", scanCount).Iterator()
	for queueNames.Next(ctx) {
		if err := client.SRem(ctx, "asynq:queues", queueNames.Val()).Err(); err != nil {
			return err
		}
	}
	return errors.Join(keys.Err(), queueNames.Err())
}
