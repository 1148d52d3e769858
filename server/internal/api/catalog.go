package api

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/images"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/slicesx"
)

func (h *handlers) GetCatalog(c *gin.Context, params openapi.GetCatalogParams) {
	var since time.Time
	if params.Since != nil {
		since = *params.Since
	}
	body, err := h.getCatalogBody(c.Request.Context(), since)
	if err != nil {
		h.writeError(c, err)
		return
	}

	c.Header("Cache-Control", "no-cache")
	c.Header("ETag", "W/"+body.etag)
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	switch {
	case params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, body.etag):
		c.Status(http.StatusNotModified)
	case strings.Contains(c.GetHeader("Accept-Encoding"), "gzip"):
		c.Header("Content-Encoding", "gzip")
		c.Data(http.StatusOK, gin.MIMEJSON, body.gzipped)
	default:
		c.Data(http.StatusOK, gin.MIMEJSON, body.plain)
	}
}

func (h *handlers) getCatalogBody(ctx context.Context, since time.Time) (encodedBody, error) {
	clock, err := h.Store.GetCatalogClock(ctx)
	if err != nil {
		return encodedBody{}, err
	}
	if clock.RequiresReload(since) {
		since = time.Time{}
	}
	key := catalogKey{since: since.UnixMicro(), changedAt: clock.ChangedAt.UnixMicro()}
	return h.catalogCache.getOrLoad(ctx, key, func() (openapi.CatalogChanges, error) {
		changes, err := h.Store.GetCatalogChanges(ctx, since)
		return buildCatalogResponse(changes), err
	})
}

func buildCatalogResponse(changes domain.CatalogChanges) openapi.CatalogChanges {
	return openapi.CatalogChanges{
		Brands:       slicesx.Map(changes.Brands, buildBrandResponse),
		Tags:         slicesx.Map(changes.Tags, buildTagResponse),
		Flavors:      slicesx.Map(changes.Flavors, buildFlavorResponse),
		SamplerBoxes: slicesx.Map(changes.SamplerBoxes, buildSamplerBoxResponse),
		Cards:        slicesx.Map(changes.Cards, buildCardResponse),
		Complete:     changes.Complete,
		// UTC avoids a "+", which breaks in an unescaped query string.
		NextCursor: changes.Cursor.UTC().Format(time.RFC3339Nano),
	}
}

func buildBrandResponse(brand domain.Brand) openapi.Brand {
	return openapi.Brand{ID: brand.ID, Name: brand.Name, LogoURL: brand.LogoURL, Active: brand.Active}
}

func buildTagResponse(tag domain.Tag) openapi.Tag {
	return openapi.Tag{
		ID:      tag.ID,
		Label:   openapi.LocalizedText(tag.Label),
		Color:   tag.Color,
		IconURL: images.BuildIconURL(tag),
		Active:  tag.Active,
	}
}

func buildFlavorResponse(flavor domain.FlavorDetails) openapi.Flavor {
	return openapi.Flavor{
		ID:        flavor.ID,
		BrandID:   flavor.BrandID,
		Name:      flavor.Name,
		Category:  openapi.Category(flavor.Category),
		Limited:   flavor.Limited,
		Tags:      flavor.TagIDs,
		ImageURL:  images.BuildFlavorURL(flavor),
		Barcodes:  flavor.Barcodes,
		Active:    flavor.Active,
		CreatedAt: flavor.CreatedAt.UTC(),
		UpdatedAt: flavor.UpdatedAt.UTC(),
	}
}

func buildSamplerBoxResponse(box domain.SamplerBox) openapi.SamplerBox {
	return openapi.SamplerBox{
		ID: box.ID, BrandID: box.BrandID, Name: box.Name, FlavorIDs: box.FlavorIDs, Active: box.Active,
	}
}

func buildCardResponse(card domain.Card) openapi.Card {
	return openapi.Card{
		ID:       card.ID,
		FlavorID: card.FlavorID,
		Rarity:   openapi.CardRarity(card.Rarity),
		Title:    openapi.LocalizedText(card.Title),
		Lore:     openapi.LocalizedText(card.Lore),
		UnlockRule: openapi.UnlockRule{
			Type:    openapi.UnlockRuleType(card.UnlockRule.Type),
			Count:   card.UnlockRule.Count,
			BrandID: card.UnlockRule.BrandID,
		},
		Active: card.Active,
	}
}
