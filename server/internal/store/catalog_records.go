package store

import (
	"time"

	"github.com/lib/pq"

	"sipdex/server/internal/domain"
)

// The records map catalog rows that have JSON or array columns. Brands need no mapping.

type tagRecord struct {
	ID     string
	Label  domain.LocalizedText `gorm:"serializer:json"`
	Color  string
	Icon   *string
	Active bool
}

func (tagRecord) TableName() string { return "tags" }

func newTagRecord(tag domain.Tag) tagRecord { return tagRecord(tag) }

func (r tagRecord) toDomain() domain.Tag { return domain.Tag(r) }

type cardRecord struct {
	ID         string
	FlavorID   *string
	Rarity     string
	Title      domain.LocalizedText `gorm:"serializer:json"`
	Lore       domain.LocalizedText `gorm:"serializer:json"`
	UnlockRule domain.UnlockRule    `gorm:"serializer:json"`
	Active     bool
}

func (cardRecord) TableName() string { return "cards" }

func newCardRecord(card domain.Card) cardRecord { return cardRecord(card) }

func (r cardRecord) toDomain() domain.Card { return domain.Card(r) }

type flavorRecord struct {
	ID        string
	BrandID   string
	Name      string
	Category  string
	Limited   bool
	Tags      pq.StringArray `gorm:"type:text[]"`
	ImageURL  *string
	Barcodes  pq.StringArray `gorm:"type:text[]"`
	Active    bool
	CreatedAt time.Time `gorm:"->"`
	UpdatedAt time.Time `gorm:"->"`
}

func (flavorRecord) TableName() string { return "flavors" }

func newFlavorRecord(flavor domain.Flavor) flavorRecord {
	return flavorRecord{
		ID: flavor.ID, BrandID: flavor.BrandID, Name: flavor.Name, Category: flavor.Category,
		Limited: flavor.Limited, Tags: newTextArray(flavor.TagIDs), ImageURL: flavor.ImageURL,
		Barcodes: newTextArray(flavor.Barcodes), Active: flavor.Active,
	}
}

func (r flavorRecord) toDomain() domain.Flavor {
	return domain.Flavor{
		ID: r.ID, BrandID: r.BrandID, Name: r.Name, Category: r.Category,
		Limited: r.Limited, TagIDs: r.Tags, ImageURL: r.ImageURL,
		Barcodes: r.Barcodes, Active: r.Active, CreatedAt: r.CreatedAt, UpdatedAt: r.UpdatedAt,
	}
}

type samplerBoxRecord struct {
	ID        string
	BrandID   string
	Name      string
	FlavorIDs pq.StringArray `gorm:"column:flavor_ids;type:text[]"`
	Active    bool
}

func (samplerBoxRecord) TableName() string { return "sampler_boxes" }

func newSamplerBoxRecord(box domain.SamplerBox) samplerBoxRecord {
	return samplerBoxRecord{
		ID: box.ID, BrandID: box.BrandID, Name: box.Name, FlavorIDs: newTextArray(box.FlavorIDs), Active: box.Active,
	}
}

func (r samplerBoxRecord) toDomain() domain.SamplerBox {
	return domain.SamplerBox{ID: r.ID, BrandID: r.BrandID, Name: r.Name, FlavorIDs: r.FlavorIDs, Active: r.Active}
}

// newTextArray copies values, because pq writes a nil slice as NULL.
func newTextArray(values []string) pq.StringArray {
	return append(pq.StringArray{}, values...)
}
