package store

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/slicesx"
)

const insertBatchSize = 1000

// GetCatalogClock returns the time of the last committed catalog write.
func (s *Store) GetCatalogClock(ctx context.Context) (domain.CatalogClock, error) {
	clock, err := readCatalogClock(s.db.WithContext(ctx))
	return clock, wrapError("read catalog clock", err)
}

// GetCatalogChanges returns the rows that changed after since, or all rows if the clock requires
// a reload. The cursor and the rows come from one snapshot, so no write falls between two calls.
func (s *Store) GetCatalogChanges(ctx context.Context, since time.Time) (domain.CatalogChanges, error) {
	var changes domain.CatalogChanges
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		changes, err = readCatalogChanges(tx, since)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return changes, wrapError("read catalog changes", err)
}

func readCatalogClock(db *gorm.DB) (domain.CatalogClock, error) {
	var clock domain.CatalogClock
	err := db.Raw("SELECT changed_at, reloaded_at FROM catalog_clock").Row().Scan(&clock.ChangedAt, &clock.ReloadedAt)
	return clock, err
}

func readCatalogChanges(tx *gorm.DB, since time.Time) (domain.CatalogChanges, error) {
	clock, err := readCatalogClock(tx)
	if err != nil {
		return domain.CatalogChanges{}, err
	}
	complete := clock.RequiresReload(since)
	if complete {
		since = time.Time{}
	}

	var (
		brands  []domain.Brand
		tags    []tagRecord
		flavors []flavorRecord
		boxes   []samplerBoxRecord
		cards   []cardRecord
	)
	for _, records := range []any{&brands, &tags, &flavors, &boxes, &cards} {
		if err := tx.Where("updated_at > ?", since).Order("id").Find(records).Error; err != nil {
			return domain.CatalogChanges{}, err
		}
	}
	details, err := readFlavorDetails(tx, flavors)
	return domain.CatalogChanges{
		Brands:       brands,
		Tags:         slicesx.Map(tags, tagRecord.toDomain),
		Flavors:      details,
		SamplerBoxes: slicesx.Map(boxes, samplerBoxRecord.toDomain),
		Cards:        slicesx.Map(cards, cardRecord.toDomain),
		Complete:     complete,
		Cursor:       clock.ChangedAt,
	}, err
}

// InsertCatalog inserts the rows whose ids are new, in one transaction. It changes no existing row.
func (s *Store) InsertCatalog(ctx context.Context, catalog domain.Catalog) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, records := range []any{
			catalog.Brands,
			slicesx.Map(catalog.Tags, newTagRecord),
			slicesx.Map(catalog.Flavors, newFlavorRecord),
			slicesx.Map(catalog.SamplerBoxes, newSamplerBoxRecord),
			slicesx.Map(catalog.Cards, newCardRecord),
		} {
			err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(records, insertBatchSize).Error
			if err != nil {
				return err
			}
		}
		return nil
	})
	return wrapError("insert catalog", err)
}
