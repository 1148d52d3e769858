package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/images"
	"sipdex/server/internal/sharepage"
	"sipdex/server/internal/slicesx"
	"sipdex/server/internal/tierstyle"
)

func (h *handlers) getSharePage(c *gin.Context) {
	links := sharepage.StoreLinks{AppStoreURL: h.Config.AppStoreURL, PlayStoreURL: h.Config.PlayStoreURL}
	page, err := h.loadSharePage(c.Request.Context(), c.Param("slug"))
	switch {
	case err == nil:
		err = sharepage.WriteTierList(c.Writer, c.Request, page, links)
	case domain.HasCode(err, domain.CodeNotFound):
		err = sharepage.WriteNotFound(c.Writer, c.Request, links)
	default:
		h.logError(c, err)
		err = sharepage.WriteUnavailable(c.Writer, c.Request, links)
	}
	// Once the response has begun, an error is the connection's, and names the client's address.
	if err != nil && !c.Writer.Written() {
		h.writeError(c, err)
	}
}

func (h *handlers) getSharePreview(c *gin.Context) {
	slug := c.Param("slug")
	if err := domain.ValidateSlug(slug); err != nil {
		h.writeError(c, err)
		return
	}
	content, err := h.Images.GetPreview(c.Request.Context(), slug)
	if err != nil {
		h.writeError(c, err)
		return
	}
	// Brief, so that "Stop sharing" soon takes effect in caches too.
	c.Header("Cache-Control", "public, max-age=300")
	c.Header("X-Robots-Tag", "noindex")
	c.Data(http.StatusOK, "image/jpeg", content)
}

func getLogo(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=86400")
	c.Data(http.StatusOK, "image/png", tierstyle.Logo)
}

func (h *handlers) loadSharePage(ctx context.Context, slug string) (sharepage.TierList, error) {
	if err := domain.ValidateSlug(slug); err != nil {
		return sharepage.TierList{}, err
	}
	list, err := h.Store.GetTierList(ctx, slug)
	if err != nil {
		return sharepage.TierList{}, err
	}
	flavors, err := h.Store.GetFlavorDetails(ctx, list.ListCatalogFlavorIDs())
	if err != nil {
		return sharepage.TierList{}, err
	}
	rows := map[string][]sharepage.Entry{}
	for tier, entries := range list.ResolveEntries(flavors) {
		rows[tier] = slicesx.Map(entries, buildPageEntry)
	}
	return sharepage.TierList{
		Name: list.Name, URL: h.buildPageURL(slug), PreviewURL: h.buildPreviewURL(slug), Rows: rows,
	}, nil
}

func buildPageEntry(entry domain.TierEntry) sharepage.Entry {
	pageEntry := sharepage.Entry{Name: entry.Name, BrandName: entry.BrandName}
	if entry.Catalog != nil {
		pageEntry.ImageURL = images.BuildFlavorURL(*entry.Catalog)
		pageEntry.Color = images.GetTileColor(*entry.Catalog)
	}
	return pageEntry
}
