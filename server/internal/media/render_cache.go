package media

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"runtime/debug"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
)

const (
	renderTimeout = time.Minute
	// Each render allocates about 30 MB, so the core count alone does not bound the memory.
	maxConcurrentRenders = 3
)

// RenderFunc produces the content of a missing object.
type RenderFunc func(ctx context.Context) ([]byte, error)

// RenderCache renders objects on first request and stores them. A process needs exactly one,
// because it holds the limit on concurrent renders.
type RenderCache struct {
	storage        Storage
	pendingRenders singleflight.Group
	renderSlots    *semaphore.Weighted
}

// NewRenderCache leaves one core free of renders, so that other requests do not stall.
func NewRenderCache(storage Storage) *RenderCache {
	slotCount := min(maxConcurrentRenders, max(1, runtime.GOMAXPROCS(0)-1))
	return &RenderCache{storage: storage, renderSlots: semaphore.NewWeighted(int64(slotCount))}
}

// GetOrRender returns the stored object, or calls render and stores its result. Concurrent calls
// for one key share one render, which continues when a caller's ctx is canceled. An error from
// render is returned wrapped, and nothing is stored.
func (c *RenderCache) GetOrRender(ctx context.Context, key string, render RenderFunc) ([]byte, error) {
	results := c.pendingRenders.DoChan(key, func() (any, error) {
		sharedCtx, cancel := context.WithTimeout(context.Background(), renderTimeout)
		defer cancel()
		return c.loadObject(sharedCtx, key, render)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case result := <-results:
		content, _ := result.Val.([]byte)
		return content, result.Err
	}
}

func (c *RenderCache) loadObject(ctx context.Context, key string, render RenderFunc) ([]byte, error) {
	content, err := c.storage.Get(ctx, key)
	if !errors.Is(err, ErrNotFound) {
		return content, err
	}
	if content, err = c.renderInSlot(ctx, render); err != nil {
		return nil, fmt.Errorf("render %q: %w", key, err)
	}
	if err := c.storage.Put(ctx, key, content); err != nil {
		return nil, err
	}
	return content, nil
}

func (c *RenderCache) renderInSlot(ctx context.Context, render RenderFunc) (content []byte, err error) {
	if err := c.renderSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer c.renderSlots.Release(1)
	// This goroutine is outside the router's recovery, where a panic would end the process.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return render(ctx)
}
