package api_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
)

func (s *testServer) listStoredPreviews() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.mediaDirectory, "previews", "*"))
	require.NoError(s.t, err)
	return paths
}

func TestPageShowsTheListWithImagesAndStoreLinks(t *testing.T) {
	server := newServer(t, "APP_STORE_URL=https://apps.example/sipdex")
	link := server.share(buildList("Summer"))

	page := server.get(link.URL).Body.String()

	for _, expected := range []string{
		"Summer", "Mojito Macaw", "Elderflower Fizz", server.getFlavor(mojitoID).ImageURL,
		link.URL + "/preview.jpg", "Get the app", "https://apps.example/sipdex",
	} {
		assert.Contains(t, page, expected)
	}
}

func TestEveryImageOfThePageIsServed(t *testing.T) {
	server := newServer(t)
	page := server.get(server.share(buildList("Summer")).URL).Body.String()

	sources := regexp.MustCompile(` src="([^"]+)"`).FindAllStringSubmatch(page, -1)

	require.Len(t, sources, 3, "the logo and two catalog flavors")
	for _, source := range sources {
		assert.Equal(t, http.StatusOK, server.get(source[1]).Code, source[1])
	}
}

func TestPageFollowsTheVisitorsLanguage(t *testing.T) {
	server := newServer(t)

	response := server.get(server.share(buildList("Summer")).URL, headers{"Accept-Language": "ca-ES,es;q=0.8"})

	assert.Contains(t, response.Body.String(), `lang="ca"`)
}

func TestPageVariesByLanguageAndEncoding(t *testing.T) {
	server := newServer(t)

	response := server.get(server.share(buildList("Summer")).URL, headers{"Accept-Encoding": "gzip"})

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Header().Values("Vary"), "Accept-Language")
}

func TestMarkupInANameStaysText(t *testing.T) {
	server := newServer(t)
	list := buildList(`"><script>alert(1)</script>`)
	list.CustomFlavors[0].Name = `"><img src=x>`

	page := server.get(server.share(list).URL).Body.String()

	assert.Contains(t, page, "&lt;script&gt;")
	assert.NotContains(t, page, "<script")
	assert.NotContains(t, page, "<img src=x")
}

func TestUnknownOrMalformedLinkGetsThe404Page(t *testing.T) {
	server := newServer(t)
	for _, slug := range []string{"abcdefghij", "abc", "%00%ff"} {
		response := server.get("/t/" + slug)
		assert.Equal(t, http.StatusNotFound, response.Code, slug)
		assert.Contains(t, response.Header().Get("Content-Type"), "text/html", slug)
	}
}

func TestLinkGetsThe503PageDuringADatabaseOutage(t *testing.T) {
	server := newServer(t)
	server.database.StartOutage()

	response := server.get("/t/abcdefghij")

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	assert.Contains(t, response.Header().Get("Content-Type"), "text/html")
}

func TestPreviewRendersOnFirstRequest(t *testing.T) {
	server := newServer(t)

	response := server.get(server.share(buildList("Summer")).URL + "/preview.jpg")

	actual, err := jpeg.DecodeConfig(response.Body)
	require.NoError(t, err)
	assert.Equal(t, []int{1200, 630}, []int{actual.Width, actual.Height})
}

func TestPreviewShowsAnImportedPhoto(t *testing.T) {
	server := newServer(t)
	withArtwork := server.get(server.share(buildList("Summer")).URL + "/preview.jpg")
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 100, 100))))
	photoURL, err := server.Images.StorePhoto(t.Context(), &file)
	require.NoError(t, err)
	require.NoError(t, server.Store.SetFlavorImage(t.Context(), mojitoID, photoURL))

	withPhoto := server.get(server.share(buildList("Summer")).URL + "/preview.jpg")

	assert.Equal(t, http.StatusOK, withPhoto.Code)
	assert.False(t, bytes.Equal(withArtwork.Body.Bytes(), withPhoto.Body.Bytes()))
}

func TestPreviewIsNotServedAsMedia(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	require.NoError(t, server.Images.PrerenderPreview(t.Context(), link.Slug))
	require.Len(t, server.listStoredPreviews(), 1)

	assert.Equal(t, http.StatusNotFound, server.get("/media/previews/"+link.Slug+".jpg").Code)
}

func TestDeletedLinksAndTheirPreviewsAre404(t *testing.T) {
	server := newServer(t)
	first, second := server.share(buildList("Summer")), server.share(buildList("Summer, changed"))
	require.Equal(t, http.StatusOK, server.get(first.URL+"/preview.jpg").Code)
	require.Equal(t, http.StatusOK, server.get(second.URL+"/preview.jpg").Code)

	server.stopSharing(first)
	server.stopSharing(second)

	for _, slug := range []string{first.Slug, second.Slug} {
		for _, target := range []string{"/t/" + slug, "/t/" + slug + "/preview.jpg", "/tierlists/" + slug} {
			assert.Equal(t, http.StatusNotFound, server.get(target).Code, target)
		}
	}
	assert.Empty(t, server.listStoredPreviews())
}

func TestListDeletedDuringItsRenderLeavesNoPreview(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	unlock := server.database.LockTable("flavors")
	status := make(chan int, 1)
	go func() { status <- server.get(link.URL + "/preview.jpg").Code }()
	server.database.WaitUntilBlocked()

	server.stopSharing(link)
	unlock()

	assert.Equal(t, http.StatusNotFound, <-status)
	assert.Empty(t, server.listStoredPreviews())
}

func TestRetriedDeleteRemovesARemainingPreview(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	require.NoError(t, server.Images.PrerenderPreview(t.Context(), link.Slug))
	server.database.Exec(`DELETE FROM tier_lists`)

	server.send(http.MethodDelete, "/tierlists/"+link.Slug, "", headers{"X-Delete-Token": link.DeleteToken})

	assert.Empty(t, server.listStoredPreviews())
}

func TestWrongDeleteTokenKeepsThePreview(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	require.NoError(t, server.Images.PrerenderPreview(t.Context(), link.Slug))

	server.send(http.MethodDelete, "/tierlists/"+link.Slug, "", headers{"X-Delete-Token": domain.GenerateDeleteToken()})

	assert.Len(t, server.listStoredPreviews(), 1)
}

func TestPrerenderOfADeletedListSucceeds(t *testing.T) {
	require.NoError(t, newServer(t).Images.PrerenderPreview(t.Context(), "abcdefghij"))
}
