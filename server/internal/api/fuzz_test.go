package api_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sipdex/server/internal/openapi"
)

// newFuzzServer has no effective rate limit, so that every input reaches the parsers.
func newFuzzServer(f *testing.F) *testServer {
	f.Helper()
	return newServer(f, "RATE_LIMIT_PER_MINUTE=1000000000", "TIER_LIST_LIMIT_PER_MINUTE=1000000000")
}

// requireNoServerError takes path and query as a client sent them. The router turns a panic into a 500.
func requireNoServerError(t *testing.T, server *testServer, method, path, query, body string, requestHeaders headers) *httptest.ResponseRecorder {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, "/", strings.NewReader(body))
	request.URL = &url.URL{Path: path, RawQuery: query}
	request.Header.Set("Content-Type", "application/json")
	for name, value := range requestHeaders {
		request.Header.Set(name, value)
	}
	response := httptest.NewRecorder()
	server.logs.Reset()
	server.router.ServeHTTP(response, request)
	require.Less(t, response.Code, http.StatusInternalServerError, server.logs.String())
	return response
}

func FuzzReadRoutes(f *testing.F) {
	server := newFuzzServer(f)
	link := server.share(buildList("Summer"))
	f.Add("/catalog", "since=2027-01-01T00:00:00.123456Z", `W/"abc"`)
	f.Add("/catalog", "since=0000-01-01T00:00:00%2B23:59", "gzip")
	f.Add("/charts", "brandId=holy&category=energy", "")
	f.Add("/ratings/"+lemonadeID+"/average", "", "")
	f.Add("/ratings/a\x00/live", "", "")
	f.Add("/tierlists/"+link.Slug, "", "")
	f.Add("/t/"+link.Slug, "", "ca-ES,de;q=0.5")
	f.Add("/t/"+link.Slug+"/preview.jpg", "", "")
	f.Add(server.getFlavor(lemonadeID).ImageURL, "", "")
	f.Add("/media/photos/0123456789abcdef.webp", "", "")

	f.Fuzz(func(t *testing.T, path, query, headerValue string) {
		requireNoServerError(t, server, http.MethodGet, path, query, "", headers{
			"Accept-Encoding": headerValue, "Accept-Language": headerValue, "If-None-Match": headerValue,
		})
	})
}

func FuzzWriteRoutes(f *testing.F) {
	server := newFuzzServer(f)
	deviceKey := asDevice(0)["X-Device-Key"]
	f.Add("/ratings/"+lemonadeID, deviceKey, `{"score":6.7}`)
	f.Add("/ratings/"+lemonadeID, deviceKey, `{"score":5e-324,"score":9.99}`)
	f.Add("/ratings", deviceKey, "")
	f.Add("/barcodes", deviceKey, buildSubmission(unknownBarcode, lemonadeID))
	f.Add("/barcodes/"+unknownBarcode, deviceKey, "")
	f.Add("/events", "", `{"name":"app_opened"}`)
	f.Add("/tierlists/abcdefghij", deviceKey, "")

	f.Fuzz(func(t *testing.T, path, credential, body string) {
		for _, method := range []string{http.MethodPut, http.MethodPost, http.MethodDelete} {
			requireNoServerError(t, server, method, path, "", body,
				headers{"X-Device-Key": credential, "X-Delete-Token": credential})
		}
	})
}

// FuzzTierList also requests the JSON and the page of every list that the server accepts.
func FuzzTierList(f *testing.F) {
	server := newFuzzServer(f)
	f.Add(encode(f, buildList("Summer 🍋")))
	f.Add(encode(f, buildList("\u202eשלום <b>")))
	f.Add(`{"name":"\ud800\u0000","rows":[{"tier":"S","flavorIds":[]}],"customFlavors":null}`)

	f.Fuzz(func(t *testing.T, body string) {
		response := requireNoServerError(t, server, http.MethodPost, "/tierlists", "", body, nil)
		if response.Code != http.StatusCreated {
			return
		}
		slug := decode[openapi.TierListLink](t, response).Slug
		for _, path := range []string{"/tierlists/" + slug, "/t/" + slug} {
			require.Equal(t, http.StatusOK, requireNoServerError(t, server, http.MethodGet, path, "", "", nil).Code)
		}
	})
}
