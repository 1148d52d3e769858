package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/charts"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/slicesx"
)

func (h *handlers) GetChart(c *gin.Context, params openapi.GetChartParams) {
	chart := h.Charts.GetChart(charts.Filter{BrandID: params.BrandID, Category: (*string)(params.Category)})
	c.JSON(http.StatusOK, openapi.Chart{Entries: slicesx.Map(chart, func(flavor domain.RankedFlavor) openapi.ChartEntry {
		return openapi.ChartEntry{FlavorID: flavor.FlavorID, Average: flavor.Mean, Count: flavor.Count}
	})})
}
