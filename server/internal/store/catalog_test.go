package store_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sipdex/server/internal/testdb"
)

const (
	writerCount        = 6
	brandsPerWriter    = 25
	maxCommitDelaySecs = 0.004
)

// insertBrands commits each brand after a random delay, so transactions overlap.
func insertBrands(ctx context.Context, database *testdb.Database, writerIndex uint64) error {
	random := rand.New(rand.NewPCG(1, writerIndex))
	for brandIndex := range brandsPerWriter {
		_, err := database.Store.Pool().ExecContext(ctx, fmt.Sprintf(
			`BEGIN; SELECT pg_sleep(%[3]f); INSERT INTO brands (id, name) VALUES ('new-%[1]d-%[2]d', 'New');
			 SELECT pg_sleep(%[3]f); COMMIT`, writerIndex, brandIndex, random.Float64()*maxCommitDelaySecs))
		if err != nil {
			return err
		}
	}
	return nil
}

func TestSyncDuringConcurrentWritesReceivesEachRowOnce(t *testing.T) {
	database := testdb.New(t)
	clock, err := database.Store.GetCatalogClock(t.Context())
	require.NoError(t, err)
	writers, writersCtx := errgroup.WithContext(t.Context())
	for writerIndex := range uint64(writerCount) {
		writers.Go(func() error { return insertBrands(writersCtx, database, writerIndex) })
	}
	writersResult := make(chan error, 1)
	go func() { writersResult <- writers.Wait() }()

	cursor, receivedCount := clock.ChangedAt, 0
	for writersDone := false; !writersDone; {
		writersDone = len(writersResult) > 0
		changes, err := database.Store.GetCatalogChanges(t.Context(), cursor)
		require.NoError(t, err)
		cursor, receivedCount = changes.Cursor, receivedCount+len(changes.Brands)
	}

	require.NoError(t, <-writersResult)
	assert.Equal(t, writerCount*brandsPerWriter, receivedCount)
}
