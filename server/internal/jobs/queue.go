// Package jobs holds the background tasks that run on asynq.
package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	taskRenderPreview = "preview:render"
	taskSendDigest    = "digest:send"

	previewBacklogSize = 256
	previewMaxRetry    = 3
	taskTimeout        = time.Minute
)

// ParseRedisURL returns asynq's connection options. Its error leaves out the URL, which can hold a password.
func ParseRedisURL(redisURL string) (asynq.RedisConnOpt, error) {
	options, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	return options, nil
}

// PreviewQueue passes new tier lists to the worker. It enqueues in the background, because asynq
// blocks for seconds on an unresponsive Redis. A preview whose task is lost renders on first request.
type PreviewQueue struct {
	redis  asynq.RedisConnOpt
	logger *slog.Logger
	slugs  chan string
}

// NewPreviewQueue returns a queue that holds slugs until Run sends them.
func NewPreviewQueue(redis asynq.RedisConnOpt, logger *slog.Logger) *PreviewQueue {
	return &PreviewQueue{redis: redis, logger: logger, slugs: make(chan string, previewBacklogSize)}
}

// Add never blocks. It drops the slug if the backlog is full.
func (q *PreviewQueue) Add(slug string) {
	select {
	case q.slugs <- slug:
	default:
		q.logger.Warn("preview task dropped: backlog is full")
	}
}

// Run enqueues tasks until ctx is canceled.
func (q *PreviewQueue) Run(ctx context.Context) {
	client := asynq.NewClient(q.redis)
	defer client.Close()
	for {
		select {
		case <-ctx.Done():
			return
		case slug := <-q.slugs:
			task := asynq.NewTask(taskRenderPreview, []byte(slug), asynq.MaxRetry(previewMaxRetry), asynq.Timeout(taskTimeout))
			if _, err := client.EnqueueContext(ctx, task); err != nil {
				q.logger.Warn("preview task dropped", "error", err)
			}
		}
	}
}
