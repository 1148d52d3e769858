package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/serverprocess"
	"sipdex/server/internal/store"
	"sipdex/server/internal/testdb"
)

const (
	loadWriterCount = 8
	writesPerPhase  = 200
	faultCount      = 2
)

// ratingLoad rates one flavor from ever new devices, and records the answers.
type ratingLoad struct {
	server atomic.Pointer[serverprocess.Process]
	stop   func()

	mutex               sync.Mutex
	acknowledgedDevices []int
	failureStatuses     map[int]bool
}

func startRatingLoad(t *testing.T, server *serverprocess.Process) *ratingLoad {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	var writers sync.WaitGroup
	load := &ratingLoad{failureStatuses: map[int]bool{}, stop: func() { cancel(); writers.Wait() }}
	load.server.Store(server)
	t.Cleanup(load.stop)
	for writerIndex := range loadWriterCount {
		writers.Go(func() {
			for deviceNumber := writerIndex; ctx.Err() == nil; deviceNumber += loadWriterCount {
				if _, err := load.server.Load().Send(ctx, buildRating(deviceNumber)); !load.record(deviceNumber, err) {
					time.Sleep(pollInterval)
				}
			}
		})
	}
	return load
}

func (l *ratingLoad) record(deviceNumber int, err error) (acknowledged bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if statusErr, ok := errors.AsType[*serverprocess.StatusError](err); ok {
		l.failureStatuses[statusErr.Status] = true
	}
	if err == nil {
		l.acknowledgedDevices = append(l.acknowledgedDevices, deviceNumber)
	}
	return err == nil
}

func (l *ratingLoad) countAcknowledged() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedDevices)
}

func (l *ratingLoad) waitForMoreWrites(t *testing.T) {
	t.Helper()
	expected := l.countAcknowledged() + writesPerPhase
	require.Eventually(t, func() bool { return l.countAcknowledged() >= expected }, waitTimeout, pollInterval)
}

func (l *ratingLoad) assertNoAcknowledgedWriteIsLost(t *testing.T, databaseURL string) {
	t.Helper()
	l.stop()
	var hashes [][]byte
	for _, deviceNumber := range l.acknowledgedDevices {
		hash := domain.HashDeviceKey(fmt.Sprintf(serverprocess.DeviceKeyFormat, deviceNumber))
		hashes = append(hashes, hash[:])
	}
	database, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer database.Close()
	var storedCount int
	require.NoError(t, database.Pool().QueryRowContext(t.Context(),
		"SELECT count(*) FROM community_ratings WHERE device_key_hash = ANY($1)", hashes).Scan(&storedCount))
	assert.Equal(t, len(hashes), storedCount)
}

func TestKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	database := testdb.New(t)
	load := startRatingLoad(t, startServer(t, database.URL))

	for range faultCount {
		load.waitForMoreWrites(t)
		require.ErrorContains(t, load.server.Load().Kill(), "killed")
		load.server.Store(startServer(t, database.URL))
	}
	load.waitForMoreWrites(t)

	load.assertNoAcknowledgedWriteIsLost(t, database.URL)
}

func TestPostgresCrashLosesNoAcknowledgedWriteAndTheServerRecovers(t *testing.T) {
	postgres := startPrivatePostgres(t)
	require.NoError(t, runCommand(t, postgres.url, "migrate"))
	require.NoError(t, runCommand(t, postgres.url, "seed"))
	load := startRatingLoad(t, startServer(t, postgres.url))

	for range faultCount {
		load.waitForMoreWrites(t)
		postgres.crashAndRestart()
	}
	load.waitForMoreWrites(t)

	load.assertNoAcknowledgedWriteIsLost(t, postgres.url)
	assert.Equal(t, map[int]bool{http.StatusServiceUnavailable: true}, load.failureStatuses)
}
