package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *handlers) getLiveness(c *gin.Context) {
	c.String(http.StatusOK, "ok")
}

func (h *handlers) getReadiness(c *gin.Context) {
	if err := h.Store.Ping(c.Request.Context()); err != nil {
		h.writeError(c, err)
		return
	}
	c.String(http.StatusOK, "ok")
}
