package store

import (
	"context"

	"gorm.io/gorm"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/slicesx"
)

// GetFlavorDetails returns the flavors by id, or an unknown_flavor error for the first missing id.
func (s *Store) GetFlavorDetails(ctx context.Context, flavorIDs []string) (map[string]domain.FlavorDetails, error) {
	db := s.db.WithContext(ctx)
	var flavors []flavorRecord
	if err := db.Where("id = ANY(?)", newArrayParameter(flavorIDs)).Find(&flavors).Error; err != nil {
		return nil, wrapError("read flavors", err)
	}
	details, err := readFlavorDetails(db, flavors)
	if err != nil {
		return nil, wrapError("read flavor details", err)
	}
	detailsByID := slicesx.IndexBy(details, func(flavor domain.FlavorDetails) string { return flavor.ID })
	for _, flavorID := range flavorIDs {
		if _, found := detailsByID[flavorID]; !found {
			return nil, domain.NewUnknownFlavorError(flavorID)
		}
	}
	return detailsByID, nil
}

// CheckFlavorsExist returns an unknown_flavor error if an id is not in the catalog.
func (s *Store) CheckFlavorsExist(ctx context.Context, flavorIDs []string) error {
	var unknownIDs []string
	err := s.db.WithContext(ctx).Raw(`
		SELECT flavor_id FROM unnest(?::text[]) flavor_id
		WHERE NOT EXISTS (SELECT FROM flavors WHERE id = flavor_id) LIMIT 1`,
		newArrayParameter(flavorIDs)).Scan(&unknownIDs).Error
	if err == nil && len(unknownIDs) > 0 {
		return domain.NewUnknownFlavorError(unknownIDs[0])
	}
	return wrapError("check flavors", err)
}

// SetFlavorImage replaces a flavor's artwork or photo.
func (s *Store) SetFlavorImage(ctx context.Context, flavorID, imageURL string) error {
	result := s.db.WithContext(ctx).Table("flavors").Where("id = ?", flavorID).Update("image_url", imageURL)
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.NewUnknownFlavorError(flavorID)
	}
	return wrapError("set flavor image", result.Error)
}

// SetBrandLogo replaces a brand's logo.
func (s *Store) SetBrandLogo(ctx context.Context, brandID, logoURL string) error {
	result := s.db.WithContext(ctx).Table("brands").Where("id = ?", brandID).Update("logo_url", logoURL)
	if result.Error == nil && result.RowsAffected == 0 {
		return domain.Errorf(domain.CodeNotFound, "brand %q is not in the catalog", brandID)
	}
	return wrapError("set brand logo", result.Error)
}

// readFlavorDetails joins brands and tags in memory, because they are few and many flavors share each.
func readFlavorDetails(db *gorm.DB, flavors []flavorRecord) ([]domain.FlavorDetails, error) {
	if len(flavors) == 0 {
		return nil, nil
	}
	type brandRow struct{ ID, Name string }
	type tagRow struct{ ID, Color, Icon string }
	var brands []brandRow
	if err := db.Raw("SELECT id, name FROM brands").Scan(&brands).Error; err != nil {
		return nil, err
	}
	var tags []tagRow
	if err := db.Raw("SELECT id, color, coalesce(icon, '') AS icon FROM tags").Scan(&tags).Error; err != nil {
		return nil, err
	}

	brandsByID := slicesx.IndexBy(brands, func(brand brandRow) string { return brand.ID })
	tagsByID := slicesx.IndexBy(tags, func(tag tagRow) string { return tag.ID })
	getTagStyle := func(tagID string) domain.TagStyle {
		tag := tagsByID[tagID]
		return domain.TagStyle{Color: tag.Color, Icon: tag.Icon}
	}
	return slicesx.Map(flavors, func(flavor flavorRecord) domain.FlavorDetails {
		return domain.FlavorDetails{
			Flavor:    flavor.toDomain(),
			BrandName: brandsByID[flavor.BrandID].Name,
			Tags:      slicesx.Map(flavor.Tags, getTagStyle),
		}
	}), nil
}
