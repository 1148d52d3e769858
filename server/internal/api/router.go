// Package api is the HTTP layer: the router, its middleware and one handler file per resource.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"sipdex/server/internal/charts"
	"sipdex/server/internal/config"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/images"
	"sipdex/server/internal/live"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/ratelimit"
	"sipdex/server/internal/store"
)

// Dependencies are the parts that the handlers use.
type Dependencies struct {
	Config config.API
	Logger *slog.Logger
	Store  *store.Store
	Images *images.Service
	Charts *charts.Cache
	Hub    *live.Hub
	// OnTierListCreated must not block.
	OnTierListCreated func(slug string)
}

// handlers implements openapi.ServerInterface and the routes that serve browsers.
type handlers struct {
	Dependencies
	catalogCache  *catalogCache
	socketLimiter *ratelimit.ConnectionLimiter
	// shutdown is closed when the WebSockets must close, which http.Server.Shutdown does not do.
	shutdown <-chan struct{}
}

// NewRouter returns the handler for all routes. Canceling ctx closes its WebSockets.
func NewRouter(ctx context.Context, dependencies Dependencies) (http.Handler, error) {
	cache, err := newCatalogCache()
	if err != nil {
		return nil, err
	}
	h := &handlers{
		Dependencies:  dependencies,
		catalogCache:  cache,
		socketLimiter: ratelimit.NewConnectionLimiter(maxSocketsPerClient, maxSockets),
		shutdown:      ctx.Done(),
	}
	engine, err := h.newEngine()
	if err != nil {
		return nil, err
	}
	return engine, h.registerRoutes(engine)
}

func (h *handlers) newEngine() (*gin.Engine, error) {
	engine := gin.New()
	engine.RedirectTrailingSlash = false
	engine.HandleMethodNotAllowed = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	// The nil writer keeps Gin from logging the headers of a request that panicked.
	engine.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, h.handlePanic), setDefaultHeaders)
	if len(h.Config.CORSOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = h.Config.CORSOrigins
		corsConfig.AddAllowHeaders("X-Device-Key", "X-Delete-Token", "If-None-Match")
		corsConfig.AddExposeHeaders("ETag", "Retry-After")
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		engine.Use(cors.New(corsConfig))
	}

	engine.NoRoute(func(c *gin.Context) {
		h.writeError(c, domain.Errorf(domain.CodeNotFound, "no route matches the path"))
	})
	engine.NoMethod(func(c *gin.Context) {
		h.writeError(c, domain.Errorf(domain.CodeMethodNotAllowed, "the route does not accept %s", c.Request.Method))
	})
	return engine, nil
}

func (h *handlers) registerRoutes(engine *gin.Engine) error {
	limitRate, err := h.newRateLimitMiddleware()
	if err != nil {
		return err
	}
	validateRequest, err := h.newValidationMiddleware()
	if err != nil {
		return err
	}
	routes := engine.Group("", limitDuration(RequestTimeout))
	openapi.RegisterHandlersWithOptions(routes.Group("", limitRate, h.bufferBody, validateRequest), h,
		openapi.GinServerOptions{ErrorHandler: func(c *gin.Context, err error, _ int) {
			h.writeError(c, domain.Errorf(domain.CodeInvalidRequest, "%v", err))
		}})

	readMethods := []string{http.MethodGet, http.MethodHead}
	routes.Match(readMethods, "/t/:slug", limitRate, gzip.Gzip(gzip.BestSpeed), h.getSharePage)
	routes.Match(readMethods, "/logo.png", getLogo)
	routes.Match(readMethods, "/.well-known/apple-app-site-association", h.getAppleAppSiteAssociation)
	routes.Match(readMethods, "/.well-known/assetlinks.json", h.getAssetLinks)
	routes.Match(readMethods, "/healthz", h.getLiveness)
	routes.Match(readMethods, "/readyz", h.getReadiness)

	imageRoutes := engine.Group("", limitDuration(imageTimeout))
	imageRoutes.Match(readMethods, "/t/:slug/preview.jpg", limitRate, h.getSharePreview)
	// One screen or page loads hundreds of these, so they are not rate-limited.
	imageRoutes.Match(readMethods, "/media/*path", h.getMedia)
	return nil
}
