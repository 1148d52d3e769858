// Package live delivers changing averages to subscribers. It polls the database, so it sees
// the writes of every instance; a NOTIFY per rating would halve the write throughput.
package live

import (
	"context"
	"maps"
	"slices"
	"sync"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/slicesx"
)

type averageReader interface {
	GetAverages(ctx context.Context, flavorIDs []string) (map[string]domain.Average, error)
}

// Subscription receives a flavor's average after each poll, whether or not it changed.
type Subscription struct {
	Averages chan domain.Average
	flavorID string
}

// Hub holds the subscriptions of one instance.
type Hub struct {
	reader        averageReader
	mutex         sync.Mutex
	subscriptions map[*Subscription]struct{}
}

// NewHub returns a hub without subscriptions.
func NewHub(reader averageReader) *Hub {
	return &Hub{reader: reader, subscriptions: map[*Subscription]struct{}{}}
}

// Subscribe adds a subscription, which the caller must pass to Unsubscribe.
func (h *Hub) Subscribe(flavorID string) *Subscription {
	subscription := &Subscription{Averages: make(chan domain.Average, 1), flavorID: flavorID}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	return subscription
}

// Unsubscribe removes a subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions, subscription)
}

// Poll reads all subscribed averages in one query and delivers them.
func (h *Hub) Poll(ctx context.Context) error {
	h.mutex.Lock()
	subscriptions := slices.Collect(maps.Keys(h.subscriptions))
	h.mutex.Unlock()
	if len(subscriptions) == 0 {
		return nil
	}

	flavorIDs := slicesx.Map(subscriptions, func(subscription *Subscription) string { return subscription.flavorID })
	averages, err := h.reader.GetAverages(ctx, flavorIDs)
	if err != nil {
		return err
	}
	for _, subscription := range subscriptions {
		select {
		case subscription.Averages <- averages[subscription.flavorID]:
		default: // A slow subscriber catches up at a later poll.
		}
	}
	return nil
}
