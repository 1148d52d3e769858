package api_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/slicesx"
)

func (s *testServer) getCatalog() openapi.CatalogChanges {
	s.t.Helper()
	return decode[openapi.CatalogChanges](s.t, s.get("/catalog"))
}

func (s *testServer) getChanges(cursor string) openapi.CatalogChanges {
	s.t.Helper()
	return decode[openapi.CatalogChanges](s.t, s.get("/catalog?since="+cursor))
}

func (s *testServer) getFlavor(flavorID string) openapi.Flavor {
	s.t.Helper()
	flavor, found := slicesx.IndexBy(s.getCatalog().Flavors, getFlavorID)[flavorID]
	require.True(s.t, found, flavorID)
	return flavor
}

func getFlavorID(flavor openapi.Flavor) string { return flavor.ID }

func TestCatalogWithoutCursorIsComplete(t *testing.T) {
	catalog := newServer(t).getCatalog()

	assert.True(t, catalog.Complete)
	assert.Len(t, catalog.Flavors, 722)
	assert.Len(t, catalog.Brands, 71)
	assert.Len(t, catalog.Tags, 68)
	assert.Len(t, catalog.SamplerBoxes, 9)
	assert.GreaterOrEqual(t, len(catalog.Cards), 60)
}

func TestUnchangedCatalogHasNoRows(t *testing.T) {
	server := newServer(t)
	cursor := server.getCatalog().NextCursor

	assert.JSONEq(t,
		`{"brands":[],"tags":[],"flavors":[],"samplerBoxes":[],"cards":[],"complete":false,"nextCursor":"`+cursor+`"}`,
		server.get("/catalog?since="+cursor).Body.String())
}

func TestRowsInsertedInSQLArriveWithArtwork(t *testing.T) {
	server := newServer(t)
	cursor := server.getCatalog().NextCursor
	server.database.Exec(`INSERT INTO brands (id, name) VALUES ('fizz', 'Fizz')`)
	server.database.Exec(`INSERT INTO flavors (id, brand_id, name, category, tags)
		VALUES ('fizz-apple', 'fizz', 'Apple', 'energy', '{apple}')`)

	changes := server.getChanges(cursor)

	assert.Equal(t, []openapi.Brand{{ID: "fizz", Name: "Fizz", Active: true}}, changes.Brands)
	require.Equal(t, []string{"fizz-apple"}, slicesx.Map(changes.Flavors, getFlavorID))
	assert.Equal(t, http.StatusOK, server.get(changes.Flavors[0].ImageURL).Code)
}

func TestDiscontinuedFlavorArrivesInactive(t *testing.T) {
	server := newServer(t)
	cursor := server.getCatalog().NextCursor
	server.database.Exec(`UPDATE flavors SET active = false WHERE id = $1`, lemonadeID)

	flavors := server.getChanges(cursor).Flavors

	require.Len(t, flavors, 1)
	assert.False(t, flavors[0].Active)
}

func TestTransactionThatCommitsLateIsNotMissed(t *testing.T) {
	server := newServer(t)
	late, err := server.Store.Pool().BeginTx(t.Context(), nil)
	require.NoError(t, err)
	// This write starts after the late transaction and commits before it.
	server.database.Exec(`UPDATE flavors SET limited = true WHERE id = $1`, mojitoID)
	_, err = late.ExecContext(t.Context(), `UPDATE flavors SET limited = true WHERE id = $1`, lemonadeID)
	require.NoError(t, err)
	cursor := server.getCatalog().NextCursor
	require.NoError(t, late.Commit())

	assert.Equal(t, []string{lemonadeID}, slicesx.Map(server.getChanges(cursor).Flavors, getFlavorID))
}

func TestChangeToArtworkInputResendsTheFlavorWithANewURL(t *testing.T) {
	for name, statement := range map[string]string{
		"brand name": `UPDATE brands SET name = 'Holy Energy' WHERE id = 'holy'`,
		"tag color":  `UPDATE tags SET color = '#000000' WHERE id = 'mango'`,
		"tag icon":   `UPDATE tags SET icon = NULL WHERE id = 'mango'`,
	} {
		t.Run(name, func(t *testing.T) {
			server := newServer(t)
			previousURL, cursor := server.getFlavor(lemonadeID).ImageURL, server.getCatalog().NextCursor
			server.database.Exec(statement)

			flavors := slicesx.IndexBy(server.getChanges(cursor).Flavors, getFlavorID)

			require.Contains(t, flavors, lemonadeID)
			assert.NotEqual(t, previousURL, flavors[lemonadeID].ImageURL)
		})
	}
}

func TestForcedReloadSendsTheCompleteCatalogOnce(t *testing.T) {
	server := newServer(t)
	cursor := server.getCatalog().NextCursor
	server.database.Exec(`SELECT force_catalog_reload()`)

	reload := server.getChanges(cursor)

	assert.True(t, reload.Complete)
	assert.Len(t, reload.Flavors, 722)
	assert.False(t, server.getChanges(reload.NextCursor).Complete)
}

func TestCursorAheadOfTheDatabaseGetsTheCompleteCatalog(t *testing.T) {
	assert.True(t, newServer(t).getChanges("2999-01-01T00:00:00Z").Complete)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	server := newServer(t)
	for _, since := range []string{"yesterday", "", "2027-01-01", "2027-02-31T00:00:00Z", "%00"} {
		assertError(t, server.get("/catalog?since="+since), http.StatusBadRequest, domain.CodeInvalidRequest, "since")
	}
}

func TestCurrentETagGets304(t *testing.T) {
	server := newServer(t)
	etag := server.get("/catalog").Header().Get("ETag")

	assert.Equal(t, http.StatusNotModified, server.get("/catalog", headers{"If-None-Match": etag}).Code)
}

func TestETagIsOutdatedByAWrite(t *testing.T) {
	server := newServer(t)
	etag := server.get("/catalog").Header().Get("ETag")
	server.database.Exec(`UPDATE cards SET active = false`)

	assert.Equal(t, http.StatusOK, server.get("/catalog", headers{"If-None-Match": etag}).Code)
}

func TestCatalogIsGzippedOnRequest(t *testing.T) {
	server := newServer(t)

	response := server.get("/catalog", headers{"Accept-Encoding": "gzip, br"})

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, server.get("/catalog").Body.Bytes(), actual)
}
