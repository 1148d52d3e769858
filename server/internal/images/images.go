// Package images connects catalog rows and tier lists to the renderers and to media storage.
// A media URL is "/media/" followed by the storage key.
package images

import (
	"context"
	"errors"
	"fmt"
	"math"
	"regexp"

	"sipdex/server/internal/artwork"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/media"
	"sipdex/server/internal/slicesx"
)

const urlPrefix = "/media/"

// These are the only public keys; previews are served with their tier list.
var (
	artworkKey = regexp.MustCompile(`^artwork/([a-z0-9-]{1,120})/[0-9a-f]{16}\.webp$`)
	iconKey    = regexp.MustCompile(`^icons/([a-z0-9-]{1,120})/[0-9a-f]{16}\.webp$`)
	photoKey   = regexp.MustCompile(`^photos/[0-9a-f]{16}\.webp$`)
)

var errUnknownMedia = domain.Errorf(domain.CodeNotFound, "no image has this path")

// MovedError means that an outdated URL was never rendered. Apps can hold such URLs for hours.
type MovedError struct {
	CurrentURL string
}

func (e *MovedError) Error() string { return "image moved to " + e.CurrentURL }

type database interface {
	GetFlavorDetails(ctx context.Context, flavorIDs []string) (map[string]domain.FlavorDetails, error)
	GetTierList(ctx context.Context, slug string) (domain.TierList, error)
	CheckTierListExists(ctx context.Context, slug string) error
}

// Service renders images on first request and stores them. A process has one.
type Service struct {
	database database
	storage  media.Storage
	cache    *media.RenderCache
}

// NewService returns a service that keeps its images in storage.
func NewService(database database, storage media.Storage) *Service {
	return &Service{database: database, storage: storage, cache: media.NewRenderCache(storage)}
}

// BuildFlavorURL returns the URL of the flavor's photo, or else of its artwork.
func BuildFlavorURL(flavor domain.FlavorDetails) string {
	if flavor.ImageURL != nil {
		return *flavor.ImageURL
	}
	return buildArtworkURL(describeArtwork(flavor))
}

// GetTileColor returns the color, as "#RRGGBB", that tints the tile behind the flavor's image.
func GetTileColor(flavor domain.FlavorDetails) string {
	color := artwork.GetPrimaryColor(describeArtwork(flavor))
	toByte := func(channel float64) uint8 { return uint8(math.Round(channel * math.MaxUint8)) }
	return fmt.Sprintf("#%02X%02X%02X", toByte(color.R), toByte(color.G), toByte(color.B))
}

// BuildIconURL returns nil for a tag without a known icon.
func BuildIconURL(tag domain.Tag) *string {
	if tag.Icon == nil || !artwork.HasIcon(*tag.Icon) {
		return nil
	}
	return new(buildIconURL(*tag.Icon))
}

// GetMedia returns the WebP file for the part of a media URL after "/media/".
func (s *Service) GetMedia(ctx context.Context, key string) ([]byte, error) {
	if match := artworkKey.FindStringSubmatch(key); match != nil {
		return s.cache.GetOrRender(ctx, key, func(ctx context.Context) ([]byte, error) {
			return s.renderArtwork(ctx, key, match[1])
		})
	}
	if match := iconKey.FindStringSubmatch(key); match != nil && artwork.HasIcon(match[1]) {
		if currentURL := buildIconURL(match[1]); currentURL != urlPrefix+key {
			return nil, &MovedError{CurrentURL: currentURL}
		}
		return s.cache.GetOrRender(ctx, key, func(context.Context) ([]byte, error) {
			return artwork.EncodeIcon(match[1])
		})
	}
	if !photoKey.MatchString(key) {
		return nil, errUnknownMedia
	}
	content, err := s.storage.Get(ctx, key)
	if errors.Is(err, media.ErrNotFound) {
		return nil, errUnknownMedia
	}
	return content, err
}

func (s *Service) renderArtwork(ctx context.Context, key, flavorID string) ([]byte, error) {
	flavors, err := s.database.GetFlavorDetails(ctx, []string{flavorID})
	if err != nil {
		return nil, err
	}
	description := describeArtwork(flavors[flavorID])
	if currentURL := buildArtworkURL(description); currentURL != urlPrefix+key {
		return nil, &MovedError{CurrentURL: currentURL}
	}
	return artwork.Encode(description)
}

func describeArtwork(flavor domain.FlavorDetails) artwork.Flavor {
	return artwork.Flavor{
		ID:        flavor.ID,
		Category:  flavor.Category,
		BrandName: flavor.BrandName,
		Tags:      slicesx.Map(flavor.Tags, func(tag domain.TagStyle) artwork.Tag { return artwork.Tag(tag) }),
	}
}

func buildArtworkURL(flavor artwork.Flavor) string {
	return urlPrefix + "artwork/" + flavor.ID + "/" + artwork.ComputeHash(flavor) + ".webp"
}

func buildIconURL(name string) string {
	return urlPrefix + "icons/" + name + "/" + artwork.ComputeIconHash(name) + ".webp"
}
