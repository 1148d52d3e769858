package images

import (
	"context"
	"errors"
	"io"
	"strings"

	"sipdex/server/internal/media"
	"sipdex/server/internal/photo"
)

// StorePhoto converts and stores a product photo or a logo, and returns its media URL.
func (s *Service) StorePhoto(ctx context.Context, file io.Reader) (string, error) {
	converted, err := photo.Convert(file)
	if err != nil {
		return "", err
	}
	key := "photos/" + converted.Hash + ".webp"
	if err := s.storage.Put(ctx, buildThumbnailKey(key), converted.Thumbnail); err != nil {
		return "", err
	}
	if err := s.storage.Put(ctx, key, converted.WebP); err != nil {
		return "", err
	}
	return urlPrefix + key, nil
}

// getThumbnail returns nil if the thumbnail is missing, so that one lost file breaks no preview.
func (s *Service) getThumbnail(ctx context.Context, photoURL string) ([]byte, error) {
	thumbnail, err := s.storage.Get(ctx, buildThumbnailKey(strings.TrimPrefix(photoURL, urlPrefix)))
	if errors.Is(err, media.ErrNotFound) {
		return nil, nil
	}
	return thumbnail, err
}

func buildThumbnailKey(photoKey string) string {
	return strings.TrimSuffix(photoKey, ".webp") + "-thumbnail.png"
}
