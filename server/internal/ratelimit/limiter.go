// Package ratelimit limits requests and open connections per client. Addresses stay in memory.
package ratelimit

import (
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
)

const (
	maxClients = 50_000
	// An IPv6 subscriber controls a whole /64.
	ipv6PrefixLength = 64
)

// Client identifies an IPv4 address or an IPv6 network.
type Client netip.Prefix

// IdentifyClient returns the client of an IP address. All unparsable addresses are one client.
func IdentifyClient(address string) Client {
	ip, err := netip.ParseAddr(address)
	if err != nil {
		return Client{}
	}
	ip = ip.Unmap()
	return Client(netip.PrefixFrom(ip, min(ip.BitLen(), ipv6PrefixLength)).Masked())
}

// Limiter is a token bucket per client. A client can spend a minute's requests in one burst.
type Limiter struct {
	requestsPerMinute int
	mutex             sync.Mutex
	buckets           *simplelru.LRU[Client, *rate.Limiter]
}

// NewLimiter returns a limiter that tracks the most recently seen clients.
func NewLimiter(requestsPerMinute int) (*Limiter, error) {
	buckets, err := simplelru.NewLRU[Client, *rate.Limiter](maxClients, nil)
	return &Limiter{requestsPerMinute: requestsPerMinute, buckets: buckets}, err
}

// Allow takes a token from the client's bucket, and reports whether there was one.
func (l *Limiter) Allow(client Client, now time.Time) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, found := l.buckets.Get(client)
	if !found {
		bucket = rate.NewLimiter(rate.Limit(l.requestsPerMinute)/60, l.requestsPerMinute)
		l.buckets.Add(client, bucket)
	}
	return bucket.AllowN(now, 1)
}

// GetRefillInterval returns the time after which an empty bucket has a token again.
func (l *Limiter) GetRefillInterval() time.Duration {
	return time.Minute / time.Duration(l.requestsPerMinute)
}
