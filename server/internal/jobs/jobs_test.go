package jobs

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
)

var discardLogger = slog.New(slog.DiscardHandler)

// newTestQueue returns a queue with a random name, so that other data in the Redis is untouched.
func newTestQueue(t *testing.T) (Queue, *asynq.Inspector) {
	t.Helper()
	queue, err := NewQueue(cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379"), "sipdex-test-"+rand.Text())
	require.NoError(t, err)
	client := queue.redis.MakeRedisClient().(redis.UniversalClient)
	inspector := asynq.NewInspectorFromRedisClient(client)
	t.Cleanup(func() {
		defer client.Close()
		require.NoError(t, inspector.DeleteQueue(queue.name, true))
		// DeleteQueue leaves the queue's counters.
		ctx := context.WithoutCancel(t.Context())
		for _, key := range client.Keys(ctx, "asynq:{"+queue.name+"}:*").Val() {
			require.NoError(t, client.Del(ctx, key).Err())
		}
	})
	return queue, inspector
}

func runUntilCleanup(t *testing.T, run func(ctx context.Context)) {
	t.Helper()
	var group sync.WaitGroup
	group.Go(func() { run(t.Context()) })
	t.Cleanup(group.Wait)
}

func startWorker(t *testing.T, worker Worker) {
	t.Helper()
	worker.Logger = discardLogger
	runUntilCleanup(t, func(ctx context.Context) { assert.NoError(t, worker.Run(ctx)) })
}

func startProducer(t *testing.T, queue Queue) *PreviewProducer {
	t.Helper()
	producer := NewPreviewProducer(queue, discardLogger)
	runUntilCleanup(t, producer.Run)
	return producer
}

func receive[Value any](t *testing.T, values <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(waitTimeout):
		require.FailNow(t, "no value arrived before the timeout")
	}
	return value
}

func TestWorkerRendersAnEnqueuedPreview(t *testing.T) {
	t.Parallel()
	queue, _ := newTestQueue(t)
	renderedSlugs := make(chan string, 1)
	startWorker(t, Worker{Queue: queue, RenderPreview: func(_ context.Context, slug string) error {
		renderedSlugs <- slug
		return nil
	}})

	startProducer(t, queue).Add("abcdefghij")

	assert.Equal(t, "abcdefghij", receive(t, renderedSlugs))
}

func TestFailedPreviewIsKeptForRetry(t *testing.T) {
	t.Parallel()
	queue, inspector := newTestQueue(t)
	startWorker(t, Worker{Queue: queue, RenderPreview: func(context.Context, string) error {
		return errors.New("storage is down")
	}})

	startProducer(t, queue).Add("abcdefghij")

	require.Eventually(t, func() bool {
		tasks, err := inspector.ListRetryTasks(queue.name)
		return err == nil && len(tasks) == 1
	}, waitTimeout, pollInterval)
}

func TestWorkerSendsTheDigestOnSchedule(t *testing.T) {
	t.Parallel()
	queue, _ := newTestQueue(t)
	sent := make(chan bool, 100)
	startWorker(t, Worker{Queue: queue, DigestSchedule: "@every 1s", SendDigest: func(context.Context) error {
		sent <- true
		return nil
	}})

	assert.True(t, receive(t, sent))
}

func TestTwoWorkersEnqueueOneDigest(t *testing.T) {
	t.Parallel()
	queue, inspector := newTestQueue(t)
	for range 2 {
		startWorker(t, Worker{
			Queue: queue, DigestSchedule: "@every 1s", DigestDelay: time.Minute,
			SendDigest: func(context.Context) error { return nil },
		})
	}
	countScheduled := func() int {
		tasks, _ := inspector.ListScheduledTasks(queue.name)
		return len(tasks)
	}

	require.Eventually(t, func() bool { return countScheduled() > 0 }, waitTimeout, pollInterval)
	assert.Never(t, func() bool { return countScheduled() > 1 }, 1500*time.Millisecond, pollInterval)
}

func TestAddDoesNotBlockWhileRedisIsUnresponsive(t *testing.T) {
	t.Parallel()
	silentListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	queue, err := NewQueue("redis://"+silentListener.Addr().String(), "sipdex")
	require.NoError(t, err)
	producer := startProducer(t, queue)

	finished := make(chan bool, 1)
	go func() {
		for range 2 * previewBacklogSize {
			producer.Add("abcdefghij")
		}
		finished <- true
	}()

	assert.True(t, receive(t, finished))
}

func TestMalformedRedisURLIsRefusedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	_, err := NewQueue("redis://:secret@local host", "sipdex")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
