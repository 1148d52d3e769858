package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
)

// The address from which httptest sends its requests.
const clientAddress = "192.0.2.1"

func TestUnknownRouteIs404(t *testing.T) {
	assertError(t, newServer(t).get("/flavors"), http.StatusNotFound, domain.CodeNotFound, "no route")
}

func TestUnsupportedMethodIs405(t *testing.T) {
	response := newServer(t).send(http.MethodPost, "/catalog", "")

	assertError(t, response, http.StatusMethodNotAllowed, domain.CodeMethodNotAllowed, "POST")
}

func TestBodyThatIsNotJSONIsRefused(t *testing.T) {
	response := newServer(t).send(http.MethodPost, "/events", "name=app_opened", headers{"Content-Type": "text/plain"})

	assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, "Content-Type")
}

func TestDatabaseOutageIs503(t *testing.T) {
	server := newServer(t)
	server.database.StartOutage()

	for _, target := range []string{"/catalog", "/ratings/" + lemonadeID + "/average", "/tierlists/abcdefghij", "/readyz"} {
		response := server.get(target)
		assertError(t, response, http.StatusServiceUnavailable, domain.CodeUnavailable, "temporarily unavailable")
		assert.NotEmpty(t, response.Header().Get("Retry-After"))
	}
}

func TestLivenessIgnoresADatabaseOutage(t *testing.T) {
	server := newServer(t)
	server.database.StartOutage()

	assert.Equal(t, http.StatusOK, server.get("/healthz").Code)
}

func TestServerRecoversAfterADatabaseOutage(t *testing.T) {
	server := newServer(t)
	endOutage := server.database.StartOutage()
	server.get("/readyz")

	endOutage()

	assert.Equal(t, http.StatusOK, server.get("/readyz").Code)
}

func TestInternalErrorIsLoggedAndHidden(t *testing.T) {
	server := newServer(t)
	server.database.Exec(`DROP TABLE event_counts`)

	response := server.send(http.MethodPost, "/events", `{"name":"app_opened"}`)

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"code":"internal_error","message":"internal server error"}`, response.Body.String())
	assert.Contains(t, server.logs.String(), "event_counts")
}

func TestLogsHoldNoDeviceKeyOrAddress(t *testing.T) {
	server := newServer(t)
	server.database.Exec(`ALTER TABLE community_ratings ADD CHECK (false)`)

	server.send(http.MethodPut, "/ratings/"+lemonadeID, `{"score":5}`, asDevice(0))

	assert.Contains(t, server.logs.String(), "route=/ratings/:flavorId")
	assert.NotContains(t, server.logs.String(), asDevice(0)["X-Device-Key"])
	assert.NotContains(t, server.logs.String(), clientAddress)
}

func TestCORSAllowsTheAppsHeaders(t *testing.T) {
	server := newServer(t, "CORS_ORIGINS=http://localhost:8081")

	response := server.send(http.MethodOptions, "/ratings", "", headers{
		"Origin": "http://localhost:8081", "Access-Control-Request-Method": http.MethodDelete,
	})

	assert.Equal(t, "http://localhost:8081", response.Header().Get("Access-Control-Allow-Origin"))
	assert.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "X-Device-Key,X-Delete-Token")
}

func TestCORSIsOffByDefault(t *testing.T) {
	response := newServer(t).get("/charts", headers{"Origin": "http://localhost:8081"})

	assert.Empty(t, response.Header().Get("Access-Control-Allow-Origin"))
}

func TestDefaultRateLimitLetsACollectorOptInWith500Ratings(t *testing.T) {
	server := newServer(t)

	for _, flavor := range server.getCatalog().Flavors[:500] {
		server.rate(0, flavor.ID, 5)
	}

	assert.Equal(t, 500, server.database.CountRows("community_ratings"))
}

func TestRequestPastTheRateLimitIs429(t *testing.T) {
	server := newServer(t, "RATE_LIMIT_PER_MINUTE=1")
	server.get("/charts")

	response := server.get("/charts")

	assertError(t, response, http.StatusTooManyRequests, domain.CodeRateLimited, "too many requests")
	assert.Equal(t, "60", response.Header().Get("Retry-After"))
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	for trustedProxies, expected := range map[string]int{"": http.StatusTooManyRequests, clientAddress: http.StatusOK} {
		server := newServer(t, "RATE_LIMIT_PER_MINUTE=1", "TRUSTED_PROXIES="+trustedProxies)
		server.get("/charts", headers{"X-Forwarded-For": "198.51.100.1"})

		assert.Equal(t, expected, server.get("/charts", headers{"X-Forwarded-For": "198.51.100.2"}).Code)
	}
}

func TestWritePastItsDeadlineIsNeverApplied(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	unlock := server.database.LockTable("community_ratings")

	response := server.send(http.MethodPut, "/ratings/"+lemonadeID, `{"score":5}`, asDevice(0))

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	// The statement must end on its own, while the lock is still held.
	require.Eventually(t, func() bool {
		return server.database.CountBlockedStatements() == 0
	}, 10*time.Second, 10*time.Millisecond)
	unlock()
	assert.Zero(t, server.database.CountRows("community_ratings"))
}
