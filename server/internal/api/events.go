package api

import (
	"github.com/gin-gonic/gin"

	"sipdex/server/internal/openapi"
)

func (h *handlers) RecordEvent(c *gin.Context) {
	var input openapi.EventInput
	if !h.bindJSON(c, &input) {
		return
	}
	h.writeResult(c, h.Store.CountEvent(c.Request.Context(), string(input.Name)))
}
