// Package store reads and writes PostgreSQL through GORM.
package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"sipdex/server/internal/domain"
)

// PoolSize is the number of connections per process. All stay open, because reconnecting
// under load costs more than the queries do.
const PoolSize = 16

const foreignKeyViolation = "23503"

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention.
var temporaryErrorClasses = []string{"08", "40", "53", "57"}

// Store is the database. Its methods are safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// pgx prepares every statement, and a prepared SELECT * fails once a migration adds a column.
		QueryFields: true,
		// Callers log the returned errors. GORM's logger would also print query values.
		Logger: gormlogger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(PoolSize)
	pool.SetMaxIdleConns(PoolSize)

	store := &Store{db: db, pool: pool}
	if err := store.Ping(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return store, nil
}

// Pool returns the connection pool, for migrations.
func (s *Store) Pool() *sql.DB { return s.pool }

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return wrapError("ping PostgreSQL", s.pool.PingContext(ctx))
}

// Close closes all connections.
func (s *Store) Close() {
	if err := s.pool.Close(); err != nil {
		slog.Warn("close connection pool", "error", err)
	}
}

// newArrayParameter binds values as one text[]. GORM would expand a slice into a placeholder per
// value, and every list length would need its own prepared statement.
func newArrayParameter(values []string) pgtype.Array[string] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}
	return pgtype.Array[string]{Elements: values, Dims: dimensions, Valid: true}
}

// wrapError names the failed operation and marks temporary failures. It returns nil for nil.
func wrapError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case isTemporary(err):
		return fmt.Errorf("%s: %w: %w", operation, domain.ErrUnavailable, err)
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}

func isTemporary(err error) bool {
	var connectErr *pgconn.ConnectError
	var networkErr net.Error
	return errors.As(err, &connectErr) ||
		errors.As(err, &networkErr) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		slices.ContainsFunc(temporaryErrorClasses, func(class string) bool { return hasSQLState(err, class) })
}

func hasSQLState(err error, prefix string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(pgErr.Code, prefix)
}
