package api

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/ratelimit"
)

// RequestTimeout is shorter than the app's timeout, so that a PUT that the app has given up on
// cannot be applied after the DELETE that follows it.
const RequestTimeout = 8 * time.Second

// imageTimeout lets an image wait behind the renders of a whole page of new artwork.
const imageTimeout = 50 * time.Second

// logRequest logs the route pattern, because a path can contain a slug. It logs no address.
func (h *handlers) logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	h.Logger.Debug("request", "method", c.Request.Method, "route", c.FullPath(),
		"status", c.Writer.Status(), "duration", time.Since(start))
}

func limitDuration(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// newRateLimitMiddleware gives the creation of tier lists its own, lower limit, because each
// one takes storage for good.
func (h *handlers) newRateLimitMiddleware() (gin.HandlerFunc, error) {
	requestLimiter, err := ratelimit.NewLimiter(h.Config.RateLimitPerMinute)
	if err != nil {
		return nil, err
	}
	tierListLimiter, err := ratelimit.NewLimiter(h.Config.TierListLimitPerMinute)
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		limiter := requestLimiter
		if c.Request.Method == http.MethodPost && c.FullPath() == "/tierlists" {
			limiter = tierListLimiter
		}
		if !limiter.Allow(ratelimit.IdentifyClient(c.ClientIP()), time.Now()) {
			c.Header("Retry-After", strconv.Itoa(int(math.Ceil(limiter.GetRefillInterval().Seconds()))))
			h.writeError(c, domain.Errorf(domain.CodeRateLimited, "too many requests from this address"))
		}
	}, nil
}
