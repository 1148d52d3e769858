package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
)

// MaxBodyBytes leaves room for a tier list of 1,000 custom flavors.
const MaxBodyBytes = 512 << 10

// bufferBody refuses an oversized body, and invalid UTF-8, which the JSON decoder would replace silently.
func (h *handlers) bufferBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyBytes))
	var tooLarge *http.MaxBytesError
	switch {
	case errors.As(err, &tooLarge):
		h.writeError(c, domain.Errorf(domain.CodeBodyTooLarge, "the request body exceeds %d bytes", MaxBodyBytes))
	case err != nil:
		// The app retries a 408, and would drop the write after a 400.
		h.writeError(c, domain.Errorf(domain.CodeIncompleteBody, "the request body did not arrive in full"))
	case !utf8.Valid(body):
		h.writeError(c, domain.Errorf(domain.CodeInvalidRequest, "the request body is not valid UTF-8"))
	default:
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

// bindJSON decodes the validated body into target. If that fails it answers, and returns false.
// Unlike the validator and Gin's binding, json.Unmarshal refuses text after the JSON value.
func (h *handlers) bindJSON(c *gin.Context, target any) bool {
	body, err := c.GetRawData()
	if err == nil {
		err = json.Unmarshal(body, target)
	}
	if err != nil {
		h.writeError(c, domain.Errorf(domain.CodeInvalidRequest, "body: %v", err))
	}
	return err == nil
}
