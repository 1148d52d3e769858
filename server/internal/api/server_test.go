package api_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/api"
	"sipdex/server/internal/charts"
	"sipdex/server/internal/config"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/images"
	"sipdex/server/internal/live"
	"sipdex/server/internal/media"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/testdb"
)

// Flavors of the starter catalog.
const (
	lemonadeID = "holy-lions-lemonade"
	mojitoID   = "holy-mojito-macaw"
	acaiID     = "28-black-acai"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	gin.SetMode(gin.TestMode)
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// testServer is the production router on a database of its own.
type testServer struct {
	api.Dependencies
	t              testing.TB
	router         http.Handler
	specRouter     routers.Router
	database       *testdb.Database
	mediaDirectory string
	logs           *bytes.Buffer
}

type headers map[string]string

// newServer takes settings as "NAME=value"; the others have their production defaults.
func newServer(t testing.TB, settings ...string) *testServer {
	t.Helper()
	specRouter, err := loadSpecRouter()
	require.NoError(t, err)
	server := &testServer{
		t: t, specRouter: specRouter, database: testdb.New(t), mediaDirectory: t.TempDir(), logs: &bytes.Buffer{},
	}
	environment := map[string]string{"DATABASE_URL": server.database.URL}
	for _, setting := range settings {
		name, value, _ := strings.Cut(setting, "=")
		environment[name] = value
	}
	parsed, err := config.Parse(environment)
	require.NoError(t, err)
	storage, err := media.NewDirectoryStorage(server.mediaDirectory)
	require.NoError(t, err)

	store := server.database.Store
	server.Dependencies = api.Dependencies{
		Config:            parsed.API,
		Logger:            slog.New(slog.NewTextHandler(server.logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Store:             store,
		Images:            images.NewService(store, storage),
		Charts:            charts.NewCache(store),
		Hub:               live.NewHub(store),
		OnTierListCreated: func(string) {},
	}
	server.router, err = api.NewRouter(t.Context(), server.Dependencies)
	require.NoError(t, err)
	return server
}

// send serves a request and checks the response against openapi.yaml.
func (s *testServer) send(method, target, body string, requestHeaders ...headers) *httptest.ResponseRecorder {
	s.t.Helper()
	request := httptest.NewRequestWithContext(s.t.Context(), method, target, strings.NewReader(body))
	merged := headers{"Content-Type": "application/json"}
	for _, additional := range requestHeaders {
		maps.Copy(merged, additional)
	}
	for name, value := range merged {
		request.Header.Set(name, value)
	}
	response := httptest.NewRecorder()
	s.router.ServeHTTP(response, request)

	if route, _, err := s.specRouter.FindRoute(request); err == nil && response.Header().Get("Content-Encoding") == "" {
		assert.NoError(s.t, openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.Code,
			Header:                 response.Header(),
			Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		}))
	}
	return response
}

func (s *testServer) get(target string, requestHeaders ...headers) *httptest.ResponseRecorder {
	s.t.Helper()
	return s.send(http.MethodGet, target, "", requestHeaders...)
}

// write sends a request that must be answered with 204.
func (s *testServer) write(method, target, body string, requestHeaders ...headers) {
	s.t.Helper()
	response := s.send(method, target, body, requestHeaders...)
	assert.Equal(s.t, http.StatusNoContent, response.Code, response.Body.String())
}

func (s *testServer) rate(deviceNumber int, flavorID string, score float64) {
	s.t.Helper()
	s.write(http.MethodPut, "/ratings/"+flavorID, fmt.Sprintf(`{"score":%g}`, score), asDevice(deviceNumber))
}

// rateAll stores each score under a different device.
func (s *testServer) rateAll(flavorID string, scores ...float64) {
	s.t.Helper()
	for deviceNumber, score := range scores {
		s.rate(deviceNumber, flavorID, score)
	}
}

func asDevice(deviceNumber int) headers {
	return headers{"X-Device-Key": fmt.Sprintf("abcdef00-0000-4000-8000-%012d", deviceNumber)}
}

func decode[Body any](t testing.TB, response *httptest.ResponseRecorder) Body {
	t.Helper()
	require.Less(t, response.Code, http.StatusMultipleChoices, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, status int, code domain.Code, cause string) {
	t.Helper()
	var actual openapi.Error
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &actual), "status %d", response.Code)
	assert.Equal(t, status, response.Code)
	assert.Equal(t, string(code), actual.Code)
	assert.Contains(t, actual.Message, cause)
}
