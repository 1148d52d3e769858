package sharepage

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"net/http/httptest"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

var mangoEntry = Entry{Name: "Mango Rush", BrandName: "Sipdex", ImageURL: "/media/mango.webp", Color: "#FFB020"}

func createList() TierList {
	return TierList{
		Name:       "Summer 2027",
		URL:        "https://sipdex.example/t/a1B2c3D4e5",
		PreviewURL: "https://sipdex.example/t/a1B2c3D4e5/preview.jpg",
		Rows:       map[string][]Entry{"S": {mangoEntry}, "C": {{Name: "garden punch", BrandName: "Home"}}},
	}
}

func createRequest(tb testing.TB, acceptLanguage string) *http.Request {
	tb.Helper()
	request := httptest.NewRequestWithContext(tb.Context(), http.MethodGet, "/t/a1B2c3D4e5", http.NoBody)
	request.Header.Set("Accept-Language", acceptLanguage)
	return request
}

type page struct {
	response *httptest.ResponseRecorder
	document *html.Node
}

func parsePage(t *testing.T, response *httptest.ResponseRecorder) page {
	t.Helper()
	document, err := html.Parse(strings.NewReader(response.Body.String()))
	require.NoError(t, err)
	return page{response, document}
}

func renderList(t *testing.T, list TierList, links StoreLinks, acceptLanguage string) page {
	t.Helper()
	response := httptest.NewRecorder()
	require.NoError(t, WriteTierList(response, createRequest(t, acceptLanguage), list, links))
	return parsePage(t, response)
}

func (p page) findElements(tagName string) []*html.Node {
	return slices.DeleteFunc(slices.Collect(p.document.Descendants()), func(node *html.Node) bool {
		return node.Type != html.ElementNode || node.Data != tagName
	})
}

func (p page) getTexts(tagName string) []string {
	var texts []string
	for _, element := range p.findElements(tagName) {
		var words []string
		for node := range element.Descendants() {
			if node.Type == html.TextNode {
				words = append(words, strings.Fields(node.Data)...)
			}
		}
		texts = append(texts, strings.Join(words, " "))
	}
	return texts
}

func (p page) getAttributes(tagName, key string) []string {
	var values []string
	for _, element := range p.findElements(tagName) {
		values = append(values, getAttribute(element, key))
	}
	return values
}

func (p page) getMetaTags() map[string]string {
	tags := map[string]string{}
	for _, element := range p.findElements("meta") {
		tags[getAttribute(element, "name")+getAttribute(element, "property")] = getAttribute(element, "content")
	}
	return tags
}

func getAttribute(element *html.Node, key string) string {
	for _, attribute := range element.Attr {
		if attribute.Key == key {
			return attribute.Val
		}
	}
	return ""
}

func TestPageShowsEveryTierInOrder(t *testing.T) {
	expected := []string{"S Mango Rush Sipdex", "A No flavors", "B No flavors", "C GP garden punch Home", "D No flavors", "F No flavors"}

	actual := renderList(t, createList(), StoreLinks{}, "")

	assert.Equal(t, expected, actual.getTexts("section"))
	assert.Contains(t, actual.getAttributes("img", "src"), mangoEntry.ImageURL)
}

func TestPageHasLinkPreviewTags(t *testing.T) {
	list := createList()

	assert.Subset(t, renderList(t, list, StoreLinks{}, "").getMetaTags(), map[string]string{
		"og:title":        "Summer 2027",
		"og:description":  "2 flavors ranked",
		"og:url":          list.URL,
		"og:image":        list.PreviewURL,
		"og:image:width":  "1200",
		"og:image:height": "630",
		"twitter:card":    "summary_large_image",
		"twitter:image":   list.PreviewURL,
	})
}

func TestPageIsNotIndexed(t *testing.T) {
	actual := renderList(t, createList(), StoreLinks{}, "")

	assert.Equal(t, "noindex", actual.getMetaTags()["robots"])
	assert.Equal(t, "noindex", actual.response.Header().Get("X-Robots-Tag"))
}

func TestContentSecurityPolicyAllowsTheServedStyleSheet(t *testing.T) {
	actual := renderList(t, createList(), StoreLinks{}, "")

	digest := sha256.Sum256([]byte(actual.findElements("style")[0].FirstChild.Data))
	policy := actual.response.Header().Get("Content-Security-Policy")
	assert.Contains(t, policy, "default-src 'none';")
	assert.Contains(t, policy, "style-src 'sha256-"+base64.StdEncoding.EncodeToString(digest[:])+"';")
}

func TestUserTextStaysText(t *testing.T) {
	for _, text := range []string{`<script>alert(1)</script>`, `"><img src=x>`, `</title>&amp;`, "🔥 مشروب"} {
		t.Run(text, func(t *testing.T) {
			list := TierList{Name: text, Rows: map[string][]Entry{"S": {{Name: text, BrandName: text}}}}

			actual := renderList(t, list, StoreLinks{}, "")

			for _, tagName := range []string{"h1", "b", "small"} {
				assert.Equal(t, []string{text}, actual.getTexts(tagName))
			}
			assert.Equal(t, []string{text + " · Sipdex"}, actual.getTexts("title"))
			assert.Equal(t, text, actual.getMetaTags()["og:title"])
			assert.Empty(t, actual.findElements("script"))
			assert.Len(t, actual.findElements("img"), 1, "only the logo")
		})
	}
}

func TestLanguageFollowsAcceptLanguage(t *testing.T) {
	for header, expected := range map[string]string{
		"":                            "en",
		"de-AT":                       "de",
		"es-MX,es;q=0.9":              "es",
		"fr-BE,nl;q=0.8,en;q=0.5":     "nl",
		"es;q=0.5,ca":                 "ca",
		"ja":                          "en",
		";;q=x":                       "en",
		strings.Repeat("x-", 100_000): "en",
	} {
		actual := renderList(t, createList(), StoreLinks{}, header)

		assert.Equal(t, []string{expected}, actual.getAttributes("html", "lang"), "header %.40q", header)
	}
}

func TestFlavorCountIsLocalized(t *testing.T) {
	german := selectTranslation(createRequest(t, "de"))

	assert.Equal(t, "1 Sorte im Ranking", german.formatFlavorCount(1))
	assert.Equal(t, "1.000 Sorten im Ranking", german.formatFlavorCount(1000))
}

func TestEveryTranslationIsComplete(t *testing.T) {
	for _, text := range translations {
		for field, value := range reflect.ValueOf(text).Fields() {
			assert.NotZero(t, value.Interface(), "%s of %s", field.Name, text.Language)
		}
	}
}

func TestPageLinksToEachConfiguredStore(t *testing.T) {
	const appStoreURL, playStoreURL = "https://apps.example/sipdex", "https://play.example/?id=sipdex&hl=en"
	for links, expected := range map[StoreLinks][]string{
		{appStoreURL, playStoreURL}:  {"#get-app", appStoreURL, playStoreURL},
		{PlayStoreURL: playStoreURL}: {"#get-app", playStoreURL},
	} {
		assert.Equal(t, expected, renderList(t, createList(), links, "").getAttributes("a", "href"))
	}
}

func TestPageWithoutStoreLinksSaysWhereToFindTheApp(t *testing.T) {
	actual := renderList(t, createList(), StoreLinks{}, "")

	assert.Contains(t, actual.getTexts("footer")[0], "Look for “Sipdex” in your phone’s app store.")
}

func TestErrorPagesExplainTheirStatus(t *testing.T) {
	for _, test := range []struct {
		writePage      func(http.ResponseWriter, *http.Request, StoreLinks) error
		expectedStatus int
		expectedTitle  string
	}{
		{WriteNotFound, http.StatusNotFound, "Deze lijst is niet beschikbaar"},
		{WriteUnavailable, http.StatusServiceUnavailable, "Lijst laden is niet gelukt"},
	} {
		response := httptest.NewRecorder()

		require.NoError(t, test.writePage(response, createRequest(t, "nl"), StoreLinks{}))

		assert.Equal(t, test.expectedStatus, response.Code)
		assert.Equal(t, []string{test.expectedTitle}, parsePage(t, response).getTexts("h1"))
	}
}

func BenchmarkSharePageTemplate(b *testing.B) {
	for _, entryCount := range []int{150, 1000} {
		list := createList()
		list.Rows = map[string][]Entry{"A": slices.Repeat([]Entry{mangoEntry}, entryCount)}
		b.Run(fmt.Sprintf("%d flavors", entryCount), func(b *testing.B) {
			for b.Loop() {
				require.NoError(b, WriteTierList(httptest.NewRecorder(), createRequest(b, "de"), list, StoreLinks{}))
			}
		})
	}
}
