// Command sipdex runs the Sipdex server and its maintenance tasks.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"sipdex/server/internal/config"
	"sipdex/server/internal/images"
	"sipdex/server/internal/media"
	"sipdex/server/internal/seed"
	"sipdex/server/internal/store"
	"sipdex/server/migrations"
)

var errUsage = errors.New(`usage:
  sipdex migrate                          Apply the pending migrations
  sipdex seed                             Insert the starter catalog's missing rows
  sipdex serve                            Run the HTTP server
  sipdex worker                           Pre-render previews and mail the digest
  sipdex import-image flavor <id> <file>  Store a product photo
  sipdex import-image brand <id> <file>   Store a logo
Settings are environment variables; see docs/operating.md`)

// application holds what every subcommand needs.
type application struct {
	config config.Config
	logger *slog.Logger
	store  *store.Store
}

type command func(ctx context.Context, app application) error

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stderr)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "sipdex:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, environment map[string]string, logOutput io.Writer) error {
	execute, err := parseCommand(arguments)
	if err != nil {
		return err
	}
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()

	if arguments[0] != "migrate" {
		if err := migrations.CheckApplied(ctx, database.Pool()); err != nil {
			return err
		}
	}
	logger := slog.New(slog.NewTextHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	return execute(ctx, application{config: settings, logger: logger, store: database})
}

func parseCommand(arguments []string) (command, error) {
	commands := map[string]command{"migrate": migrate, "seed": seedCatalog, "serve": serve, "worker": runWorker}
	if len(arguments) == 1 && commands[arguments[0]] != nil {
		return commands[arguments[0]], nil
	}
	if len(arguments) == 4 && arguments[0] == "import-image" {
		return newImportCommand(arguments[1], arguments[2], arguments[3])
	}
	return nil, errUsage
}

func migrate(ctx context.Context, app application) error {
	if err := migrations.Apply(ctx, app.store.Pool()); err != nil {
		return err
	}
	app.logger.Info("schema is current")
	return nil
}

func seedCatalog(ctx context.Context, app application) error {
	catalog, err := seed.ReadCatalog()
	if err != nil {
		return err
	}
	if err := app.store.InsertCatalog(ctx, catalog); err != nil {
		return err
	}
	app.logger.Info("starter catalog is present", "flavors", len(catalog.Flavors))
	return nil
}

func (app application) newImageService() (*images.Service, error) {
	if app.config.S3.Bucket != "" {
		return images.NewService(app.store, media.NewS3Storage(media.S3Config(app.config.S3))), nil
	}
	storage, err := media.NewDirectoryStorage(app.config.MediaDir)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_DIR: %w", err)
	}
	return images.NewService(app.store, storage), nil
}
