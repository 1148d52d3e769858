package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerConcurrency = 4
	digestMaxRetry    = 8
	digestUniqueTTL   = time.Hour
)

// Worker processes the tasks of a queue and schedules the digest.
type Worker struct {
	Queue         Queue
	Logger        *slog.Logger
	RenderPreview func(ctx context.Context, slug string) error

	// SendDigest is nil if mail is not configured.
	SendDigest func(ctx context.Context) error
	// DigestSchedule is a cron expression in UTC.
	DigestSchedule string
	// DigestDelay must exceed the clock skew between workers. Each of them enqueues the digest,
	// and asynq refuses the duplicates only while the first task is unfinished.
	DigestDelay time.Duration
}

// Run blocks until ctx is canceled and the running tasks have ended.
func (w Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(taskRenderPreview, func(ctx context.Context, task *asynq.Task) error {
		return w.RenderPreview(ctx, string(task.Payload()))
	})
	if w.SendDigest != nil {
		mux.HandleFunc(taskSendDigest, func(ctx context.Context, _ *asynq.Task) error { return w.SendDigest(ctx) })
		scheduler, err := w.startScheduler()
		if err != nil {
			return fmt.Errorf("schedule digest: %w", err)
		}
		defer scheduler.Shutdown()
	}

	server := asynq.NewServer(w.Queue.redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.Queue.name: 1},
		DelayedTaskCheckInterval: time.Second,
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			w.Logger.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer server.Shutdown()
	if err := server.Ping(); err != nil {
		return fmt.Errorf("ping REDIS_URL: %w", err)
	}
	w.Logger.Info("worker started", "digest", w.SendDigest != nil)
	<-ctx.Done()
	return nil
}

func (w Worker) startScheduler() (*asynq.Scheduler, error) {
	scheduler := asynq.NewScheduler(w.Queue.redis, &asynq.SchedulerOpts{LogLevel: asynq.WarnLevel})
	_, err := scheduler.Register(w.DigestSchedule, asynq.NewTask(taskSendDigest, nil),
		asynq.Queue(w.Queue.name), asynq.ProcessIn(w.DigestDelay), asynq.Unique(digestUniqueTTL),
		asynq.MaxRetry(digestMaxRetry), asynq.Timeout(taskTimeout))
	if err != nil {
		return nil, err
	}
	return scheduler, scheduler.Start()
}
