package api_test

import (
	"fmt"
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

func TestRunningServerToleratesAColumnThatAMigrationAdds(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	server.get(link.URL)

	server.database.Exec(`ALTER TABLE tier_lists ADD added text; ALTER TABLE flavors ADD added text`)

	assert.Equal(t, http.StatusOK, server.get(link.URL).Code)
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

func TestLogsHoldNoDeleteToken(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))
	server.database.Exec(`DROP TABLE tier_lists`)

	server.send(http.MethodDelete, "/tierlists/"+link.Slug, "", headers{"X-Delete-Token": link.DeleteToken})

	assert.Contains(t, server.logs.String(), "delete tier list")
	assert.NotContains(t, server.logs.String(), link.DeleteToken)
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

func TestDefaultRateLimitLetsACollectorOptInWith2000Ratings(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	server.database.Exec(`INSERT INTO flavors (id, brand_id, name, category)
		SELECT 'holy-' || number, 'holy', 'Flavor', 'energy' FROM generate_series(0, 1999) number`)

	for number := range 2000 {
		server.rate(0, fmt.Sprint("holy-", number), 5)
	}

	assert.Equal(t, 2000, server.database.CountRows("community_ratings"))
}

func TestImagesAreNotRateLimited(t *testing.T) {
	server := newServer(t, "RATE_LIMIT_PER_MINUTE=1")

	imageURL := server.getFlavor(lemonadeID).ImageURL

	assert.Equal(t, http.StatusOK, server.get(imageURL).Code)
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
