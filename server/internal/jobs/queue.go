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

// Queue addresses a named asynq queue.
type Queue struct {
	redis asynq.RedisConnOpt
	name  string
}

// NewQueue sends no request. Its error leaves out redisURL, which can hold a password.
func NewQueue(redisURL, name string) (Queue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return Queue{}, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	return Queue{redis: redis, name: name}, nil
}

// PreviewProducer passes new tier lists to the worker. It enqueues in the background, because asynq
// blocks for seconds on an unresponsive Redis. A preview whose task is lost renders on first request.
type PreviewProducer struct {
	queue  Queue
	logger *slog.Logger
	slugs  chan string
}

// NewPreviewProducer returns a producer that holds slugs until Run sends them.
func NewPreviewProducer(queue Queue, logger *slog.Logger) *PreviewProducer {
	return &PreviewProducer{queue: queue, logger: logger, slugs: make(chan string, previewBacklogSize)}
}

// Add never blocks. It drops the slug if the backlog is full.
func (p *PreviewProducer) Add(slug string) {
	select {
	case p.slugs <- slug:
	default:
		p.logger.Warn("preview task dropped: backlog is full")
	}
}

// Run enqueues tasks until ctx is canceled.
func (p *PreviewProducer) Run(ctx context.Context) {
	client := asynq.NewClient(p.queue.redis)
	defer client.Close()
	for {
		select {
		case <-ctx.Done():
			return
		case slug := <-p.slugs:
			task := asynq.NewTask(taskRenderPreview, []byte(slug),
				asynq.Queue(p.queue.name), asynq.MaxRetry(previewMaxRetry), asynq.Timeout(taskTimeout))
			if _, err := client.EnqueueContext(ctx, task); err != nil {
				p.logger.Warn("preview task dropped", "error", err)
			}
		}
	}
}
