package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
)

const unavailableRetrySeconds = "5"

var statusByCode = map[domain.Code]int{
	domain.CodeInvalidRequest:   http.StatusBadRequest,
	domain.CodeInvalidDeviceKey: http.StatusBadRequest,
	domain.CodeInvalidBarcode:   http.StatusBadRequest,
	domain.CodeInvalidTierList:  http.StatusBadRequest,
	domain.CodeWrongDeleteToken: http.StatusForbidden,
	domain.CodeNotFound:         http.StatusNotFound,
	domain.CodeUnknownFlavor:    http.StatusNotFound,
	domain.CodeMethodNotAllowed: http.StatusMethodNotAllowed,
	domain.CodeIncompleteBody:   http.StatusRequestTimeout,
	domain.CodeBodyTooLarge:     http.StatusRequestEntityTooLarge,
	domain.CodeRateLimited:      http.StatusTooManyRequests,
	domain.CodeInternal:         http.StatusInternalServerError,
	domain.CodeUnavailable:      http.StatusServiceUnavailable,
}

// writeError answers with the Error shape. It logs an error that is no *domain.Error and hides its text.
func (h *handlers) writeError(c *gin.Context, err error) {
	public, isPublic := errors.AsType[*domain.Error](err)
	if !isPublic {
		h.logError(c, err)
		public = &domain.Error{Code: domain.CodeInternal, Message: "internal server error"}
		if c.Request.Context().Err() != nil || errors.Is(err, domain.ErrUnavailable) {
			public = &domain.Error{Code: domain.CodeUnavailable, Message: "the service is temporarily unavailable"}
			c.Header("Retry-After", unavailableRetrySeconds)
		}
	}
	c.AbortWithStatusJSON(statusByCode[public.Code], openapi.Error{Code: string(public.Code), Message: public.Message})
}

// logError ignores the errors that follow from a client's disconnecting.
func (h *handlers) logError(c *gin.Context, err error) {
	if !errors.Is(c.Request.Context().Err(), context.Canceled) {
		h.Logger.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
}

// writeResult answers 204, or with the error if there is one.
func (h *handlers) writeResult(c *gin.Context, err error) {
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) handlePanic(c *gin.Context, recovered any) {
	h.writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
