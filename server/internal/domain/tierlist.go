package domain

import (
	"crypto/rand"
	"crypto/sha256"
	"regexp"
	"strings"
	"time"
	"unicode"

	"sipdex/server/internal/slicesx"
)

const (
	// maxTierListEntries limits the flavors over all rows of a tier list.
	maxTierListEntries = 1000
	// slugLength is the number of characters in a link's slug, which carry 50 random bits.
	slugLength = 10
)

// TierRow is one tier with its flavors in order.
type TierRow struct {
	Tier      string   `json:"tier"`
	FlavorIDs []string `json:"flavorIds"`
}

// CustomFlavor is a user's own flavor in a tier list.
type CustomFlavor struct {
	Brand string `json:"brand"`
	ID    string `json:"id"`
	Name  string `json:"name"`
}

// TierList is a published snapshot of a user's tier list.
type TierList struct {
	Slug          string
	Name          string
	Rows          []TierRow
	CustomFlavors []CustomFlavor
	CreatedAt     time.Time
}

var slugPattern = regexp.MustCompile(`^[A-Za-z0-9]{10}$`)

// ValidateSlug treats a malformed slug, such as a truncated link's, as an unknown one.
func ValidateSlug(slug string) error {
	if !slugPattern.MatchString(slug) {
		return Errorf(CodeNotFound, "no tier list has this slug")
	}
	return nil
}

// GenerateSlug returns a random slug.
func GenerateSlug() string {
	return strings.ToLower(rand.Text()[:slugLength])
}

// GenerateDeleteToken returns a secret with at least 128 random bits.
func GenerateDeleteToken() string {
	return rand.Text()
}

// HashDeleteToken returns the only form in which a delete token is stored.
func HashDeleteToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// TierEntry is a flavor in a tier list. Catalog is nil for a custom flavor.
type TierEntry struct {
	Name      string
	BrandName string
	Catalog   *FlavorDetails
}

// ResolveEntries returns each tier's entries. catalogFlavors must hold all of ListCatalogFlavorIDs.
func (l TierList) ResolveEntries(catalogFlavors map[string]FlavorDetails) map[string][]TierEntry {
	customFlavors := l.indexCustomFlavors()
	entriesByTier := map[string][]TierEntry{}
	for _, row := range l.Rows {
		entriesByTier[row.Tier] = slicesx.Map(row.FlavorIDs, func(flavorID string) TierEntry {
			if custom, isCustom := customFlavors[flavorID]; isCustom {
				return TierEntry{Name: custom.Name, BrandName: custom.Brand}
			}
			flavor := catalogFlavors[flavorID]
			return TierEntry{Name: flavor.Name, BrandName: flavor.BrandName, Catalog: &flavor}
		})
	}
	return entriesByTier
}

func (l TierList) indexCustomFlavors() map[string]CustomFlavor {
	return slicesx.IndexBy(l.CustomFlavors, func(flavor CustomFlavor) string { return flavor.ID })
}

// ListCatalogFlavorIDs returns the entries that are not custom flavors.
func (l TierList) ListCatalogFlavorIDs() []string {
	customFlavors := l.indexCustomFlavors()
	var flavorIDs []string
	for _, row := range l.Rows {
		for _, flavorID := range row.FlavorIDs {
			if _, isCustom := customFlavors[flavorID]; !isCustom {
				flavorIDs = append(flavorIDs, flavorID)
			}
		}
	}
	return flavorIDs
}

// Validate checks the rules that the OpenAPI schema cannot express.
func (l TierList) Validate() error {
	if err := validateName("name", l.Name); err != nil {
		return err
	}
	if err := validateRows(l.Rows); err != nil {
		return err
	}
	return validateCustomFlavors(l.CustomFlavors)
}

func validateRows(rows []TierRow) error {
	seenTiers, seenFlavors := map[string]bool{}, map[string]bool{}
	for _, row := range rows {
		if seenTiers[row.Tier] {
			return Errorf(CodeInvalidTierList, "tier %q appears more than once", row.Tier)
		}
		seenTiers[row.Tier] = true
		for _, flavorID := range row.FlavorIDs {
			if seenFlavors[flavorID] {
				return Errorf(CodeInvalidTierList, "flavor %q appears more than once", flavorID)
			}
			seenFlavors[flavorID] = true
		}
	}
	if len(seenFlavors) > maxTierListEntries {
		return Errorf(CodeInvalidTierList, "rows have %d entries; the limit is %d", len(seenFlavors), maxTierListEntries)
	}
	return nil
}

func validateCustomFlavors(flavors []CustomFlavor) error {
	seenIDs := map[string]bool{}
	for _, flavor := range flavors {
		if seenIDs[flavor.ID] {
			return Errorf(CodeInvalidTierList, "custom flavor %q is defined more than once", flavor.ID)
		}
		seenIDs[flavor.ID] = true
		if err := validateName("name of custom flavor "+flavor.ID, flavor.Name); err != nil {
			return err
		}
		if err := validateText("brand of custom flavor "+flavor.ID, flavor.Brand); err != nil {
			return err
		}
	}
	return nil
}

func validateName(field, name string) error {
	if strings.TrimSpace(name) == "" {
		return Errorf(CodeInvalidTierList, "%s is blank", field)
	}
	return validateText(field, name)
}

// validateText allows tabs and line breaks, which pasted text often contains.
func validateText(field, text string) error {
	for _, character := range text {
		if unicode.IsControl(character) && !unicode.IsSpace(character) {
			return Errorf(CodeInvalidTierList, "%s contains the control character %U", field, character)
		}
	}
	return nil
}
