package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/slicesx"
)

func (h *handlers) CreateTierList(c *gin.Context) {
	var input openapi.TierListInput
	if !h.bindJSON(c, &input) {
		return
	}
	link, err := h.publishTierList(c.Request.Context(), buildTierList(input))
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.JSON(http.StatusCreated, link)
}

func (h *handlers) publishTierList(ctx context.Context, list domain.TierList) (openapi.TierListLink, error) {
	if err := list.Validate(); err != nil {
		return openapi.TierListLink{}, err
	}
	if err := h.Store.CheckFlavorsExist(ctx, list.ListCatalogFlavorIDs()); err != nil {
		return openapi.TierListLink{}, err
	}
	list.Slug = domain.GenerateSlug()
	deleteToken := domain.GenerateDeleteToken()
	if err := h.Store.CreateTierList(ctx, list, deleteToken); err != nil {
		return openapi.TierListLink{}, err
	}
	h.OnTierListCreated(list.Slug)
	return openapi.TierListLink{Slug: list.Slug, URL: h.buildPageURL(list.Slug), DeleteToken: deleteToken}, nil
}

func (h *handlers) GetTierList(c *gin.Context, slug string) {
	list, err := h.Store.GetTierList(c.Request.Context(), slug)
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.SharedTierList{
		Slug: list.Slug,
		Name: list.Name,
		Rows: slicesx.Map(list.Rows, func(row domain.TierRow) openapi.TierRow {
			return openapi.TierRow{Tier: openapi.Tier(row.Tier), FlavorIDs: row.FlavorIDs}
		}),
		CustomFlavors: slicesx.Map(list.CustomFlavors, func(flavor domain.CustomFlavor) openapi.SharedCustomFlavor {
			return openapi.SharedCustomFlavor(flavor)
		}),
		PreviewImageURL: h.buildPreviewURL(list.Slug),
		CreatedAt:       list.CreatedAt.UTC(),
	})
}

func (h *handlers) DeleteTierList(c *gin.Context, slug string, params openapi.DeleteTierListParams) {
	ctx := c.Request.Context()
	err := h.Store.DeleteTierList(ctx, slug, params.XDeleteToken)
	// A retry finds no list, and completes a request that was cut off before it removed the preview.
	if err == nil || domain.HasCode(err, domain.CodeNotFound) {
		// Without its row the preview is unreachable, so a storage failure does not fail the request.
		if err := h.Images.DeletePreview(ctx, slug); err != nil {
			h.Logger.Error("preview of a deleted tier list remains in storage", "slug", slug, "error", err)
		}
	}
	h.writeResult(c, err)
}

func buildTierList(input openapi.TierListInput) domain.TierList {
	return domain.TierList{
		Name: input.Name,
		Rows: slicesx.Map(input.Rows, func(row openapi.TierRow) domain.TierRow {
			return domain.TierRow{Tier: string(row.Tier), FlavorIDs: row.FlavorIDs}
		}),
		CustomFlavors: slicesx.Map(input.CustomFlavors, func(flavor openapi.SharedCustomFlavor) domain.CustomFlavor {
			return domain.CustomFlavor(flavor)
		}),
	}
}

func (h *handlers) buildPageURL(slug string) string {
	return h.Config.PublicURL + "/t/" + slug
}

func (h *handlers) buildPreviewURL(slug string) string {
	return h.buildPageURL(slug) + "/preview.jpg"
}
