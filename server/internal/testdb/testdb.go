// Package testdb gives each test its own database on the server at TEST_DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/json"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/seed"
	"sipdex/server/internal/store"
	"sipdex/server/migrations"
)

// Database is a test's database, which is dropped if the test passes.
type Database struct {
	URL   string
	Store *store.Store
	t     testing.TB
	name  string
}

// GetServerURL returns the URL of a database whose user can create databases.
func GetServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable")
}

// New returns a migrated database that holds the starter catalog.
func New(t testing.TB) *Database {
	t.Helper()
	return create(t, starterMigrator{})
}

// NewEmpty returns a database without tables.
func NewEmpty(t testing.TB) *Database {
	t.Helper()
	return create(t, pgtestdb.NoopMigrator{})
}

func create(t testing.TB, migrator pgtestdb.Migrator) *Database {
	t.Helper()
	instance := pgtestdb.Custom(t, parseServerURL(t), migrator)
	database, err := store.Open(t.Context(), instance.URL())
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return &Database{URL: instance.URL(), Store: database, t: t, name: instance.Database}
}

func parseServerURL(t testing.TB) pgtestdb.Config {
	t.Helper()
	serverURL, err := url.Parse(GetServerURL())
	require.NoError(t, err)
	_, password, _ := strings.Cut(serverURL.User.String(), ":")
	return pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   strings.TrimPrefix(serverURL.Path, "/"),
		Options:    serverURL.RawQuery,
		// By default pgtestdb would add a login role with a published password.
		TestRole:                  &pgtestdb.Role{Username: serverURL.User.Username(), Password: password},
		ForceTerminateConnections: true,
	}
}

// Exec runs SQL as a curator would, and fails the test on an error.
func (d *Database) Exec(query string, arguments ...any) {
	d.t.Helper()
	require.NoError(d.t, d.TryExec(query, arguments...))
}

// TryExec runs SQL and returns its error.
func (d *Database) TryExec(query string, arguments ...any) error {
	_, err := d.Store.Pool().ExecContext(d.t.Context(), query, arguments...)
	return err
}

// QueryText returns the single value of a query as text.
func (d *Database) QueryText(query string, arguments ...any) string {
	d.t.Helper()
	var value string
	require.NoError(d.t, d.Store.Pool().QueryRowContext(d.t.Context(), query, arguments...).Scan(&value))
	return value
}

// CountRows counts the rows of a table or view, which a WHERE clause can follow.
func (d *Database) CountRows(source string) int {
	d.t.Helper()
	var count int
	require.NoError(d.t, d.Store.Pool().QueryRowContext(d.t.Context(), "SELECT count(*) FROM "+source).Scan(&count))
	return count
}

// CountBlockedStatements counts the statements that wait for a lock.
func (d *Database) CountBlockedStatements() int {
	d.t.Helper()
	return d.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
}

// WaitUntilBlocked returns once a statement waits for a lock.
func (d *Database) WaitUntilBlocked() {
	d.t.Helper()
	require.Eventually(d.t, func() bool { return d.CountBlockedStatements() > 0 }, 10*time.Second, 10*time.Millisecond)
}

// LockTable blocks all access to a table until the returned function is called.
func (d *Database) LockTable(table string) (unlock func()) {
	d.t.Helper()
	transaction, err := d.Store.Pool().BeginTx(d.t.Context(), nil)
	require.NoError(d.t, err)
	_, err = transaction.ExecContext(d.t.Context(), "LOCK "+table)
	require.NoError(d.t, err)
	return func() { require.NoError(d.t, transaction.Commit()) }
}

// StartOutage ends all connections and refuses new ones until the returned function is called.
func (d *Database) StartOutage() (endOutage func()) {
	d.t.Helper()
	server, err := parseServerURL(d.t).Connect()
	require.NoError(d.t, err)
	d.t.Cleanup(func() { require.NoError(d.t, server.Close()) })
	execute := func(format string) {
		_, err := server.ExecContext(d.t.Context(), fmt.Sprintf(format, d.name))
		require.NoError(d.t, err)
	}
	execute(`ALTER DATABASE "%s" ALLOW_CONNECTIONS false`)
	execute(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '%s'`)
	return func() { execute(`ALTER DATABASE "%s" ALLOW_CONNECTIONS true`) }
}

// starterMigrator builds the template, which pgtestdb reuses while the hash is unchanged.
type starterMigrator struct{}

func (starterMigrator) Hash() (string, error) {
	catalog, err := seed.ReadCatalog()
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(catalog); err != nil {
		return "", err
	}
	entries, err := fs.ReadDir(migrations.Files, ".")
	if err != nil {
		return "", err
	}
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)), nil
}

func (starterMigrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return Install(ctx, config.URL())
}

// Install applies the migrations to a database and inserts the starter catalog.
func Install(ctx context.Context, databaseURL string) error {
	catalog, err := seed.ReadCatalog()
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := migrations.Apply(ctx, database.Pool()); err != nil {
		return err
	}
	return database.InsertCatalog(ctx, catalog)
}
