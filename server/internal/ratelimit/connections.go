package ratelimit

import "sync"

// ConnectionLimiter limits open connections, per client and in total.
type ConnectionLimiter struct {
	maxPerClient int
	maxTotal     int

	mutex  sync.Mutex
	counts map[Client]int
	total  int
}

// NewConnectionLimiter returns a limiter with no open connections.
func NewConnectionLimiter(maxPerClient, maxTotal int) *ConnectionLimiter {
	return &ConnectionLimiter{maxPerClient: maxPerClient, maxTotal: maxTotal, counts: map[Client]int{}}
}

// Acquire counts a connection if both limits allow it. The caller must then call Release.
func (l *ConnectionLimiter) Acquire(client Client) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.total == l.maxTotal || l.counts[client] == l.maxPerClient {
		return false
	}
	l.total++
	l.counts[client]++
	return true
}

// Release reverts one Acquire.
func (l *ConnectionLimiter) Release(client Client) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.total--
	l.counts[client]--
	if l.counts[client] == 0 {
		delete(l.counts, client)
	}
}
