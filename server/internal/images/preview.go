package images

import (
	"context"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/preview"
)

const (
	previewTimeout              = time.Minute
	maxConcurrentThumbnailReads = 16
)

// GetPreview returns the JPEG preview of a tier list, or a not_found error.
func (s *Service) GetPreview(ctx context.Context, slug string) ([]byte, error) {
	if err := s.database.CheckTierListExists(ctx, slug); err != nil {
		return nil, err
	}
	// A render outlives its caller, so the check below must outlive it too.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), previewTimeout)
	defer cancel()
	var rendered atomic.Bool
	content, err := s.cache.GetOrRender(ctx, buildPreviewKey(slug), func(ctx context.Context) ([]byte, error) {
		rendered.Store(true)
		return s.renderPreview(ctx, slug)
	})
	if err != nil || !rendered.Load() {
		return content, err
	}
	// A DELETE during the render found no preview to remove.
	err = s.database.CheckTierListExists(ctx, slug)
	if domain.HasCode(err, domain.CodeNotFound) {
		if err := s.DeletePreview(ctx, slug); err != nil {
			return nil, err
		}
	}
	return content, err
}

// PrerenderPreview stores a tier list's preview. A list that no longer exists is no error.
func (s *Service) PrerenderPreview(ctx context.Context, slug string) error {
	_, err := s.GetPreview(ctx, slug)
	if domain.HasCode(err, domain.CodeNotFound) {
		return nil
	}
	return err
}

// DeletePreview removes a tier list's stored preview, if there is one.
func (s *Service) DeletePreview(ctx context.Context, slug string) error {
	return s.storage.Delete(ctx, buildPreviewKey(slug))
}

func (s *Service) renderPreview(ctx context.Context, slug string) ([]byte, error) {
	list, err := s.database.GetTierList(ctx, slug)
	if err != nil {
		return nil, err
	}
	flavors, err := s.database.GetFlavorDetails(ctx, list.ListCatalogFlavorIDs())
	if err != nil {
		return nil, err
	}
	thumbnailReads, ctx := errgroup.WithContext(ctx)
	thumbnailReads.SetLimit(maxConcurrentThumbnailReads)
	rows := map[string][]preview.Entry{}
	for tier, entries := range list.ResolveEntries(flavors) {
		rows[tier] = make([]preview.Entry, len(entries))
		for index, entry := range entries {
			tile := &rows[tier][index]
			tile.Name = entry.Name
			if entry.Catalog == nil {
				continue
			}
			tile.Artwork = new(describeArtwork(*entry.Catalog))
			if photoURL := entry.Catalog.ImageURL; photoURL != nil {
				thumbnailReads.Go(func() (err error) {
					tile.Thumbnail, err = s.getThumbnail(ctx, *photoURL)
					return err
				})
			}
		}
	}
	if err := thumbnailReads.Wait(); err != nil {
		return nil, err
	}
	return preview.Encode(preview.TierList{Name: list.Name, Rows: rows})
}

func buildPreviewKey(slug string) string {
	return "previews/" + slug + ".jpg"
}
