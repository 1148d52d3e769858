package media_test

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/media"
)

// blockingRenderer counts its renders, which finish when release is closed.
type blockingRenderer struct {
	startCount atomic.Int64
	release    chan struct{}
}

func newBlockingRenderer() *blockingRenderer {
	return &blockingRenderer{release: make(chan struct{})}
}

func (r *blockingRenderer) render(ctx context.Context) ([]byte, error) {
	r.startCount.Add(1)
	<-r.release
	return []byte("rendered"), ctx.Err()
}

// requestConcurrently returns how many renders had started once every request was waiting.
func requestConcurrently(t *testing.T, requestCount int, getKey func(index int) string) int {
	t.Helper()
	cache, renderer := media.NewRenderCache(createDirectoryStorage(t)), newBlockingRenderer()
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() {
			actual, err := cache.GetOrRender(t.Context(), getKey(index), renderer.render)
			if assert.NoError(t, err) {
				assert.Equal(t, "rendered", string(actual))
			}
		})
	}
	synctest.Wait()
	startCount := renderer.startCount.Load()
	close(renderer.release)
	requests.Wait()
	return int(startCount)
}

func TestConcurrentRequestsForOneKeyShareOneRender(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 1, requestConcurrently(t, 50, func(int) string { return testKey }))
	})
}

func TestConcurrentRendersAreLimited(t *testing.T) {
	defer runtime.SetDefaultGOMAXPROCS()
	for coreCount, expected := range map[int]int{1: 1, 2: 1, 3: 2, 4: 3, 64: 3} {
		runtime.GOMAXPROCS(coreCount)
		synctest.Test(t, func(t *testing.T) {
			actual := requestConcurrently(t, 8, func(index int) string { return fmt.Sprintf("%d.webp", index) })

			assert.Equal(t, expected, actual, "%d cores", coreCount)
		})
	}
}

func TestStoredObjectIsNotRenderedAgain(t *testing.T) {
	storage := createDirectoryStorage(t)
	require.NoError(t, storage.Put(t.Context(), testKey, []byte("stored")))

	actual, err := media.NewRenderCache(storage).GetOrRender(t.Context(), testKey, func(context.Context) ([]byte, error) {
		return []byte("rendered"), nil
	})

	require.NoError(t, err)
	assert.Equal(t, "stored", string(actual))
}

func TestRenderIsStoredAfterItsCallerCancels(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		storage, renderer := createDirectoryStorage(t), newBlockingRenderer()
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		_, err := media.NewRenderCache(storage).GetOrRender(ctx, testKey, renderer.render)
		require.ErrorIs(t, err, context.Canceled)
		close(renderer.release)
		synctest.Wait()

		actual, err := storage.Get(t.Context(), testKey)
		require.NoError(t, err)
		assert.Equal(t, "rendered", string(actual))
	})
}

func TestFailedRenderStoresNothing(t *testing.T) {
	storage, expected := createDirectoryStorage(t), errors.New("flavor not found")

	_, actual := media.NewRenderCache(storage).GetOrRender(t.Context(), testKey, func(context.Context) ([]byte, error) {
		return []byte("partial"), expected
	})

	require.ErrorIs(t, actual, expected)
	_, err := storage.Get(t.Context(), testKey)
	assert.ErrorIs(t, err, media.ErrNotFound)
}

func TestPanickingRenderReturnsAnError(t *testing.T) {
	_, err := media.NewRenderCache(createDirectoryStorage(t)).GetOrRender(t.Context(), testKey, func(context.Context) ([]byte, error) {
		panic("index out of range")
	})

	assert.ErrorContains(t, err, "panic: index out of range")
}
