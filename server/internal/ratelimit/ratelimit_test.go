package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/ratelimit"
)

var (
	firstClient  = ratelimit.IdentifyClient("192.0.2.1")
	secondClient = ratelimit.IdentifyClient("192.0.2.2")
)

func TestEmptyBucketRefillsAfterItsInterval(t *testing.T) {
	limiter, err := ratelimit.NewLimiter(1)
	require.NoError(t, err)
	start := time.Now()
	limiter.Allow(firstClient, start)

	assert.False(t, limiter.Allow(firstClient, start.Add(59*time.Second)))
	assert.True(t, limiter.Allow(firstClient, start.Add(61*time.Second)))
}

func TestAddressesOfOneIPv6NetworkAreOneClient(t *testing.T) {
	assert.Equal(t, ratelimit.IdentifyClient("2001:db8::1"), ratelimit.IdentifyClient("2001:db8::ffff:2"))
	assert.NotEqual(t, ratelimit.IdentifyClient("2001:db8::1"), ratelimit.IdentifyClient("2001:db8:0:1::1"))
}

func TestMappedIPv4AddressIsItsIPv4Client(t *testing.T) {
	assert.Equal(t, firstClient, ratelimit.IdentifyClient("::ffff:192.0.2.1"))
}

func TestConnectionLimitAppliesPerClient(t *testing.T) {
	limiter := ratelimit.NewConnectionLimiter(1, 10)
	limiter.Acquire(firstClient)

	assert.False(t, limiter.Acquire(firstClient))
	assert.True(t, limiter.Acquire(secondClient))
}

func TestConnectionLimitAppliesInTotal(t *testing.T) {
	limiter := ratelimit.NewConnectionLimiter(10, 1)
	limiter.Acquire(firstClient)

	assert.False(t, limiter.Acquire(secondClient))
}

func TestReleasedConnectionCanBeAcquiredAgain(t *testing.T) {
	limiter := ratelimit.NewConnectionLimiter(1, 1)
	limiter.Acquire(firstClient)

	limiter.Release(firstClient)

	assert.True(t, limiter.Acquire(firstClient))
}
