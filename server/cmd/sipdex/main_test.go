package main

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/photo"
	"sipdex/server/internal/testdb"
	"sipdex/server/migrations"
)

const lemonadeID = "holy-lions-lemonade"

// TestMain lets startServer run this test binary as the sipdex command.
func TestMain(m *testing.M) {
	if len(os.Args) == 2 && os.Args[1] == "serve" {
		main()
		return
	}
	m.Run()
}

func runCommand(t *testing.T, databaseURL string, arguments ...string) error {
	t.Helper()
	return run(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL, "MEDIA_DIR": t.TempDir()}, io.Discard)
}

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "image")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func writePNG(t *testing.T) string {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 50, 50))))
	return writeFile(t, content.Bytes())
}

func TestWrongArgumentsGetTheUsage(t *testing.T) {
	for _, arguments := range []string{"", "start", "serve now", "import-image flavor a", "import-image tag a b"} {
		assert.ErrorIs(t, runCommand(t, "", strings.Fields(arguments)...), errUsage, arguments)
	}
}

func TestServeRefusesAnOutdatedSchema(t *testing.T) {
	require.ErrorIs(t, runCommand(t, testdb.NewEmpty(t).URL, "serve"), migrations.ErrOutdatedSchema)
}

func TestWorkerRequiresRedis(t *testing.T) {
	require.ErrorContains(t, runCommand(t, testdb.New(t).URL, "worker"), "REDIS_URL")
}

func TestMigrateAndSeedFillAnEmptyDatabase(t *testing.T) {
	database := testdb.NewEmpty(t)

	require.NoError(t, runCommand(t, database.URL, "migrate"))
	require.NoError(t, runCommand(t, database.URL, "seed"))

	assert.Equal(t, 722, database.CountRows("flavors"))
	assert.Equal(t, 606, database.CountRows("flavors, unnest(barcodes) code WHERE length(code) = 13"))
	assert.Zero(t, database.CountRows("community_ratings"))
}

func TestSeedKeepsACuratorsEdits(t *testing.T) {
	database := testdb.New(t)
	database.Exec(`UPDATE flavors SET name = 'Edited', active = false, barcodes = '{}' WHERE id = '28-black-acai'`)
	database.Exec(`UPDATE flavors SET barcodes = '{4260160950010}' WHERE id = $1`, lemonadeID)
	const hashFlavors = `SELECT md5(string_agg(flavors::text, '' ORDER BY id)) FROM flavors`
	expected := database.QueryText(hashFlavors)

	require.NoError(t, runCommand(t, database.URL, "seed"))

	assert.Equal(t, expected, database.QueryText(hashFlavors))
}

func TestImportedLogoIsSetOnTheBrand(t *testing.T) {
	database := testdb.New(t)

	require.NoError(t, runCommand(t, database.URL, "import-image", "brand", "holy", writePNG(t)))

	assert.Equal(t, "holy", database.QueryText(`SELECT id FROM brands WHERE logo_url IS NOT NULL`))
}

func TestImportedPhotoReplacesTheArtwork(t *testing.T) {
	database := testdb.New(t)
	environment := map[string]string{"DATABASE_URL": database.URL, "MEDIA_DIR": t.TempDir()}
	server := startServer(t, database.URL, "MEDIA_DIR="+environment["MEDIA_DIR"])

	require.NoError(t, run(t.Context(), []string{"import-image", "flavor", lemonadeID, writePNG(t)}, environment, io.Discard))

	photoURL := database.QueryText(`SELECT image_url FROM flavors WHERE id = $1`, lemonadeID)
	assert.Contains(t, get(t, server, "/catalog"), `"imageUrl":"`+photoURL)
	assert.Contains(t, get(t, server, photoURL), "WEBP")
}

func TestFailedImportNamesItsCauseAndChangesNothing(t *testing.T) {
	database := testdb.New(t)
	for cause, arguments := range map[string][]string{
		photo.ErrNotAnImage.Error():   {"flavor", lemonadeID, writeFile(t, []byte("text"))},
		photo.ErrFileTooLarge.Error(): {"flavor", lemonadeID, writeFile(t, make([]byte, photo.MaxFileSize+1))},
		"no such file":                {"flavor", lemonadeID, filepath.Join(t.TempDir(), "missing")},
		`flavor "nothing" is not in`:  {"flavor", "nothing", writePNG(t)},
		`brand "nobody" is not in`:    {"brand", "nobody", writePNG(t)},
	} {
		require.ErrorContains(t, runCommand(t, database.URL, append([]string{"import-image"}, arguments...)...), cause)
	}
	assert.Zero(t, database.CountRows("flavors WHERE image_url IS NOT NULL"))
}
