package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/api"
	"sipdex/server/internal/charts"
	"sipdex/server/internal/jobs"
	"sipdex/server/internal/live"
)

const (
	livePollInterval  = time.Second
	backgroundTimeout = 30 * time.Second
	readHeaderTimeout = 5 * time.Second
	// The whole catalog has to reach a phone on a slow network.
	writeTimeout    = time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 16 << 10
	// The executable adds 40 MB. Without a limit, the garbage of renders takes the process past 200 MB.
	defaultMemoryLimit = 128 << 20
)

func serve(ctx context.Context, app application) error {
	setDefaultMemoryLimit()
	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	imageService, err := app.newImageService()
	if err != nil {
		return err
	}
	dependencies := api.Dependencies{
		Config:            app.config.API,
		Logger:            app.logger,
		Store:             app.store,
		Images:            imageService,
		Charts:            charts.NewCache(app.store),
		Hub:               live.NewHub(app.store),
		OnTierListCreated: func(string) {},
	}
	if app.config.RedisURL != "" {
		queue, err := jobs.NewQueue(app.config.RedisURL, queueName)
		if err != nil {
			return err
		}
		producer := jobs.NewPreviewProducer(queue, app.logger)
		dependencies.OnTierListCreated = producer.Add
		background.Go(func() { producer.Run(ctx) })
	}

	// Apps cache charts, so an instance must not serve before it has them.
	if err := dependencies.Charts.Refresh(ctx); err != nil {
		return err
	}
	background.Go(func() { runPeriodically(ctx, app.logger, app.config.ChartRefreshInterval, dependencies.Charts.Refresh) })
	background.Go(func() { runPeriodically(ctx, app.logger, livePollInterval, dependencies.Hub.Poll) })

	gin.SetMode(gin.ReleaseMode)
	router, err := api.NewRouter(ctx, dependencies)
	if err != nil {
		return err
	}
	return listenUntilCanceled(ctx, app, router)
}

// setDefaultMemoryLimit sets the garbage collector's soft limit, unless GOMEMLIMIT has set one.
func setDefaultMemoryLimit() {
	if currentLimit := debug.SetMemoryLimit(-1); currentLimit == math.MaxInt64 {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
}

// listenUntilCanceled lets requests in progress finish before it returns.
func listenUntilCanceled(ctx context.Context, app application, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", app.config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       api.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	app.logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		app.logger.Info("shutting down")
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

// runPeriodically logs a failure and tries again at the next tick, so the task outlasts an outage.
func runPeriodically(ctx context.Context, logger *slog.Logger, interval time.Duration, task func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			taskCtx, cancel := context.WithTimeout(ctx, backgroundTimeout)
			if err := task(taskCtx); err != nil && !errors.Is(err, context.Canceled) {
				logger.Error("periodic task failed", "error", err)
			}
			cancel()
		}
	}
}
