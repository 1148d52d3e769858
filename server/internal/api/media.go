package api

import (
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/images"
)

func (h *handlers) getMedia(c *gin.Context) {
	content, err := h.Images.GetMedia(c.Request.Context(), strings.TrimPrefix(c.Param("path"), "/"))
	if moved, ok := errors.AsType[*images.MovedError](err); ok {
		c.Redirect(http.StatusFound, moved.CurrentURL)
		return
	}
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	// An <img> sends no Origin, and its cached response must also satisfy a later fetch().
	c.Header("Access-Control-Allow-Origin", "*")
	c.Data(http.StatusOK, "image/webp", content)
}
