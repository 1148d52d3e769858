package api

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/semaphore"

	"sipdex/server/internal/openapi"
)

// Cursors are values of the catalog clock, so most clients share a few of them.
const catalogCacheSize = 8

// catalogKey includes the clock, so a stale entry is never read.
type catalogKey struct {
	since     int64
	changedAt int64
}

type encodedBody struct {
	plain   []byte
	gzipped []byte
	etag    string
}

// catalogCache holds encoded responses. It loads one at a time, which bounds memory, and lets
// concurrent requests for a changed catalog share one query.
type catalogCache struct {
	bodies   *lru.Cache[catalogKey, encodedBody]
	loadLock *semaphore.Weighted
}

func newCatalogCache() (*catalogCache, error) {
	bodies, err := lru.New[catalogKey, encodedBody](catalogCacheSize)
	return &catalogCache{bodies: bodies, loadLock: semaphore.NewWeighted(1)}, err
}

func (c *catalogCache) getOrLoad(
	ctx context.Context, key catalogKey, load func() (openapi.CatalogChanges, error),
) (encodedBody, error) {
	if body, found := c.bodies.Get(key); found {
		return body, nil
	}
	if err := c.loadLock.Acquire(ctx, 1); err != nil {
		return encodedBody{}, err
	}
	defer c.loadLock.Release(1)
	if body, found := c.bodies.Get(key); found {
		return body, nil
	}

	changes, err := load()
	if err != nil {
		return encodedBody{}, err
	}
	body, err := encodeBody(changes)
	if err != nil {
		return encodedBody{}, fmt.Errorf("encode catalog: %w", err)
	}
	for _, cachedKey := range c.bodies.Keys() {
		if cachedKey.changedAt != key.changedAt {
			c.bodies.Remove(cachedKey)
		}
	}
	c.bodies.Add(key, body)
	return body, nil
}

func encodeBody(changes openapi.CatalogChanges) (encodedBody, error) {
	plain, err := json.Marshal(changes)
	if err != nil {
		return encodedBody{}, err
	}
	var gzipped bytes.Buffer
	writer := gzip.NewWriter(&gzipped)
	if _, err := writer.Write(plain); err != nil {
		return encodedBody{}, err
	}
	if err := writer.Close(); err != nil {
		return encodedBody{}, err
	}
	hash := sha256.Sum256(plain)
	return encodedBody{plain: plain, gzipped: gzipped.Bytes(), etag: fmt.Sprintf(`"%x"`, hash[:16])}, nil
}
