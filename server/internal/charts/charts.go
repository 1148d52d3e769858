// Package charts keeps the community ranking in memory, because computing it reads every rating.
package charts

import (
	"context"
	"sync"

	"sipdex/server/internal/domain"
)

// MaxEntries is the length of a chart.
const MaxEntries = 50

type ranker interface {
	RankFlavors(ctx context.Context) ([]domain.RankedFlavor, error)
}

// Filter restricts a chart. A nil field matches every flavor.
type Filter struct {
	BrandID  *string
	Category *string
}

func (f Filter) matches(flavor domain.RankedFlavor) bool {
	return (f.BrandID == nil || *f.BrandID == flavor.BrandID) && (f.Category == nil || *f.Category == flavor.Category)
}

// Cache serves all charts from one ranking.
type Cache struct {
	ranker  ranker
	mutex   sync.RWMutex
	ranking []domain.RankedFlavor
}

// NewCache returns a cache that is empty until Refresh succeeds.
func NewCache(ranker ranker) *Cache {
	return &Cache{ranker: ranker}
}

// Refresh replaces the ranking. After an error the previous ranking stays.
func (c *Cache) Refresh(ctx context.Context) error {
	ranking, err := c.ranker.RankFlavors(ctx)
	if err != nil {
		return err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.ranking = ranking
	return nil
}

// GetChart returns the best flavors that match the filter.
func (c *Cache) GetChart(filter Filter) []domain.RankedFlavor {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	chart := make([]domain.RankedFlavor, 0, MaxEntries)
	for _, flavor := range c.ranking {
		if len(chart) == MaxEntries {
			break
		}
		if filter.matches(flavor) {
			chart = append(chart, flavor)
		}
	}
	return chart
}
