package images

import "context"

// DeletePreview removes a tier list's stored preview, if there is one.
func (s *Service) DeletePreview(ctx context.Context, slug string) error {
	return s.storage.Delete(ctx, buildPreviewKey(slug))
}

func buildPreviewKey(slug string) string {
	return "previews/" + slug + ".jpg"
}
