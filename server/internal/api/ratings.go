package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
)

func (h *handlers) PutRating(c *gin.Context, flavorID string, params openapi.PutRatingParams) {
	var input openapi.RatingInput
	if !h.bindJSON(c, &input) {
		return
	}
	device := domain.HashDeviceKey(params.XDeviceKey)
	h.writeResult(c, h.Store.PutRating(c.Request.Context(), device, flavorID, input.Score))
}

func (h *handlers) DeleteRating(c *gin.Context, flavorID string, params openapi.DeleteRatingParams) {
	h.writeResult(c, h.Store.DeleteRating(c.Request.Context(), domain.HashDeviceKey(params.XDeviceKey), flavorID))
}

func (h *handlers) DeleteAllRatings(c *gin.Context, params openapi.DeleteAllRatingsParams) {
	h.writeResult(c, h.Store.DeleteDevice(c.Request.Context(), domain.HashDeviceKey(params.XDeviceKey)))
}

func (h *handlers) GetAverage(c *gin.Context, flavorID string) {
	average, err := h.Store.GetAverage(c.Request.Context(), flavorID)
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, buildAverageResponse(average))
}

func buildAverageResponse(average domain.Average) openapi.Average {
	if !average.IsPublic() {
		return openapi.Average{Count: average.Count}
	}
	return openapi.Average{Average: &average.Mean, Count: average.Count}
}
