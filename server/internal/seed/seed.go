// Package seed reads the embedded starter catalog.
package seed

import (
	"bytes"
	"embed"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"strings"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/slicesx"
)

//go:embed data/*.csv data/cards.json
var files embed.FS

// csvRow holds a line's values by column name.
type csvRow map[string]string

type cardSource struct {
	ID     string `json:"id"`
	Rarity string `json:"rarity"`
	Flavor *struct {
		Brand string `json:"brand"`
		Name  string `json:"name"`
	} `json:"flavor"`
	UnlockRule struct {
		Type  string `json:"type"`
		Count *int   `json:"count"`
		Brand string `json:"brand"`
	} `json:"unlockRule"`
	Title domain.LocalizedText `json:"title"`
	Lore  domain.LocalizedText `json:"lore"`
}

// ReadCatalog returns the starter catalog. The database checks the references between its rows.
func ReadCatalog() (domain.Catalog, error) {
	flavors, err := readCSV("data/flavors.csv")
	if err != nil {
		return domain.Catalog{}, err
	}
	tags, err := readCSV("data/tags.csv")
	if err != nil {
		return domain.Catalog{}, err
	}
	boxes, err := readCSV("data/sampler-boxes.csv")
	if err != nil {
		return domain.Catalog{}, err
	}
	cards, err := readCards("data/cards.json")
	if err != nil {
		return domain.Catalog{}, err
	}
	return domain.Catalog{
		Brands:       collectBrands(flavors),
		Tags:         slicesx.Map(tags, buildTag),
		Flavors:      slicesx.Map(flavors, buildFlavor),
		SamplerBoxes: slicesx.Map(boxes, buildSamplerBox),
		Cards:        slicesx.Map(cards, buildCard),
	}, nil
}

func readCSV(path string) ([]csvRow, error) {
	content, err := files.ReadFile(path)
	if err != nil {
		return nil, err
	}
	lines, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	header := lines[0]
	return slicesx.Map(lines[1:], func(values []string) csvRow {
		row := csvRow{}
		for index, column := range header {
			row[column] = values[index]
		}
		return row
	}), nil
}

func readCards(path string) ([]cardSource, error) {
	content, err := files.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var cards []cardSource
	if err := json.Unmarshal(content, &cards); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return cards, nil
}

func collectBrands(flavors []csvRow) []domain.Brand {
	var brands []domain.Brand
	seenNames := map[string]bool{}
	for _, flavor := range flavors {
		if name := flavor["brand"]; !seenNames[name] {
			seenNames[name] = true
			brands = append(brands, domain.Brand{ID: buildID(name), Name: name, Active: true})
		}
	}
	return brands
}

func buildTag(row csvRow) domain.Tag {
	return domain.Tag{
		ID:     buildID(row["tag"]),
		Label:  domain.LocalizedText{En: row["en"], De: row["de"], Es: row["es"], Nl: row["nl"], Ca: row["ca"]},
		Color:  row["color"],
		Icon:   new(row["icon"]),
		Active: true,
	}
}

func buildFlavor(row csvRow) domain.Flavor {
	return domain.Flavor{
		ID:       buildID(row["brand"], row["name"]),
		BrandID:  buildID(row["brand"]),
		Name:     row["name"],
		Category: row["category"],
		Limited:  row["limited"] == "true",
		TagIDs:   slicesx.Map(splitList(row["tags"]), func(tag string) string { return buildID(tag) }),
		Barcodes: splitList(row["barcodes"]),
		Active:   true,
	}
}

func buildSamplerBox(row csvRow) domain.SamplerBox {
	return domain.SamplerBox{
		ID:      buildID(row["brand"], row["name"]),
		BrandID: buildID(row["brand"]),
		Name:    row["name"],
		FlavorIDs: slicesx.Map(splitList(row["flavor_names"]), func(name string) string {
			return buildID(row["brand"], name)
		}),
		Active: true,
	}
}

func buildCard(source cardSource) domain.Card {
	card := domain.Card{
		ID:         source.ID,
		Rarity:     source.Rarity,
		Title:      source.Title,
		Lore:       source.Lore,
		UnlockRule: domain.UnlockRule{Type: source.UnlockRule.Type, Count: source.UnlockRule.Count},
		Active:     true,
	}
	if source.Flavor != nil {
		card.FlavorID = new(buildID(source.Flavor.Brand, source.Flavor.Name))
	}
	if source.UnlockRule.Brand != "" {
		card.UnlockRule.BrandID = new(buildID(source.UnlockRule.Brand))
	}
	return card
}

func splitList(value string) []string {
	return strings.FieldsFunc(value, func(character rune) bool { return character == '|' })
}
