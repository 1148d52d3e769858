package api_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/webp"
)

func TestArtworkIsAnImmutableWebP(t *testing.T) {
	server := newServer(t)

	response := server.get(server.getFlavor(lemonadeID).ImageURL)

	assert.Equal(t, "image/webp", response.Header().Get("Content-Type"))
	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
	image, err := webp.DecodeConfig(bytes.NewReader(response.Body.Bytes()))
	require.NoError(t, err)
	assert.Equal(t, 480, image.Width)
}

func TestEveryStarterTagHasAnIcon(t *testing.T) {
	server := newServer(t)
	for _, tag := range server.getCatalog().Tags {
		require.NotNil(t, tag.IconURL, tag.ID)
		assert.Equal(t, http.StatusOK, server.get(*tag.IconURL).Code, tag.ID)
	}
}

func TestTagWithAnUnknownIconHasNoIconURL(t *testing.T) {
	server := newServer(t)
	cursor := server.getCatalog().NextCursor
	server.database.Exec(`UPDATE tags SET icon = 'no-such-icon' WHERE id = 'apple'`)

	assert.Nil(t, server.getChanges(cursor).Tags[0].IconURL)
}

func TestOutdatedArtworkURLRedirectsToTheCurrentOne(t *testing.T) {
	server := newServer(t)
	outdatedURL := server.getFlavor(lemonadeID).ImageURL
	server.database.Exec(`UPDATE flavors SET category = 'syrup' WHERE id = $1`, lemonadeID)

	response := server.get(outdatedURL)

	assert.Equal(t, http.StatusFound, response.Code)
	assert.Equal(t, server.getFlavor(lemonadeID).ImageURL, response.Header().Get("Location"))
}

func TestStoredArtworkIsServedDuringADatabaseOutage(t *testing.T) {
	server := newServer(t)
	imageURL := server.getFlavor(lemonadeID).ImageURL
	server.get(imageURL)
	server.database.StartOutage()

	assert.Equal(t, http.StatusOK, server.get(imageURL).Code)
}

func TestUnknownMediaIs404(t *testing.T) {
	server := newServer(t)
	for _, path := range []string{
		"", "artwork/no-such-flavor/0123456789abcdef.webp", "icons/no-such-icon/0123456789abcdef.webp",
		"photos/0123456789abcdef.webp", "photos/../../go.mod", "artwork/%00/0123456789abcdef.webp",
	} {
		response := server.get("/media/" + path)
		assert.Equal(t, http.StatusNotFound, response.Code, path)
		assert.Equal(t, "no-store", response.Header().Get("Cache-Control"), path)
	}
}
