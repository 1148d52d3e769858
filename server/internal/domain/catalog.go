package domain

import "time"

// LocalizedText is a text in the five languages of the app.
type LocalizedText struct {
	Ca string `json:"ca"`
	De string `json:"de"`
	En string `json:"en"`
	Es string `json:"es"`
	Nl string `json:"nl"`
}

// Brand is a maker of flavors.
type Brand struct {
	ID      string
	Name    string
	LogoURL *string
	Active  bool
}

// Tag is a taste, such as apple.
type Tag struct {
	ID     string
	Label  LocalizedText
	Color  string
	Icon   *string
	Active bool
}

// Flavor is a product in the catalog. ImageURL is nil until a photo is imported.
type Flavor struct {
	ID        string
	BrandID   string
	Name      string
	Category  string
	Limited   bool
	TagIDs    []string
	ImageURL  *string
	Barcodes  []string
	Active    bool
	CreatedAt time.Time
	UpdatedAt time.Time
}

// FlavorDetails is a flavor with the related rows that its artwork is drawn from.
type FlavorDetails struct {
	Flavor
	BrandName string
	Tags      []TagStyle
}

// TagStyle is the part of a tag that artwork depends on. Icon can be empty.
type TagStyle struct {
	Color string
	Icon  string
}

// SamplerBox is a set of flavors that are sold together.
type SamplerBox struct {
	ID        string
	BrandID   string
	Name      string
	FlavorIDs []string
	Active    bool
}

// UnlockRule is the condition under which the app unlocks a card.
type UnlockRule struct {
	Type    string  `json:"type"`
	Count   *int    `json:"count,omitempty"`
	BrandID *string `json:"brandId,omitempty"`
}

// Card is a collectible trading card.
type Card struct {
	ID         string
	FlavorID   *string
	Rarity     string
	Title      LocalizedText
	Lore       LocalizedText
	UnlockRule UnlockRule
	Active     bool
}

// Catalog is a set of catalog rows to insert.
type Catalog struct {
	Brands       []Brand
	Tags         []Tag
	Flavors      []Flavor
	SamplerBoxes []SamplerBox
	Cards        []Card
}

// CatalogChanges holds the rows that changed after a cursor, up to and including Cursor.
type CatalogChanges struct {
	Brands       []Brand
	Tags         []Tag
	Flavors      []FlavorDetails
	SamplerBoxes []SamplerBox
	Cards        []Card
	Complete     bool
	Cursor       time.Time
}

// CatalogClock is the time of the last catalog write and of the last forced reload.
type CatalogClock struct {
	ChangedAt  time.Time
	ReloadedAt time.Time
}

// RequiresReload reports whether a client at the cursor needs the whole catalog. That is so for
// the zero time, a cursor from before a forced reload, and a cursor ahead of a restored database.
func (c CatalogClock) RequiresReload(cursor time.Time) bool {
	return cursor.Before(c.ReloadedAt) || cursor.After(c.ChangedAt)
}
