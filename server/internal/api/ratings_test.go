package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/domain"
)

func (s *testServer) getAverage(flavorID string) string {
	s.t.Helper()
	return s.get("/ratings/" + flavorID + "/average").Body.String()
}

func TestAverageIsNullBelowThreeRatings(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 10, 5)

	assert.JSONEq(t, `{"average":null,"count":2}`, server.getAverage(lemonadeID))
}

func TestZeroCountsAsAScore(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 0, 0, 0)

	assert.JSONEq(t, `{"average":0,"count":3}`, server.getAverage(lemonadeID))
}

func TestAverageOver600RatingsIsExact(t *testing.T) {
	server := newServer(t)
	for deviceNumber := range 500 {
		server.rate(deviceNumber, lemonadeID, 6.7)
	}
	for deviceNumber := range 100 {
		server.rate(500+deviceNumber, lemonadeID, 0.1)
	}

	assert.JSONEq(t, `{"average":5.6,"count":600}`, server.getAverage(lemonadeID))
}

func TestSecondRatingOfADeviceReplacesItsFirst(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 10, 10, 10)

	server.rate(0, lemonadeID, 1)

	assert.JSONEq(t, `{"average":7,"count":3}`, server.getAverage(lemonadeID))
}

func TestDeviceKeyIsCaseInsensitive(t *testing.T) {
	server := newServer(t)
	server.rate(1, lemonadeID, 5)

	server.write(http.MethodDelete, "/ratings", "", headers{"X-Device-Key": strings.ToUpper(asDevice(1)["X-Device-Key"])})

	assert.Zero(t, server.database.CountRows("community_ratings"))
}

func TestDeviceKeyIsStoredAsItsHash(t *testing.T) {
	server := newServer(t)

	server.rate(1, lemonadeID, 5)

	assert.Equal(t, "true", server.database.QueryText(
		`SELECT device_key_hash = sha256($1) FROM community_ratings`, []byte(asDevice(1)["X-Device-Key"])))
}

func TestDeleteRatingRemovesOnlyThatRating(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 5, 5)
	server.rateAll(mojitoID, 5)

	server.write(http.MethodDelete, "/ratings/"+lemonadeID, "", asDevice(0))

	assert.JSONEq(t, `{"average":null,"count":1}`, server.getAverage(lemonadeID))
	assert.JSONEq(t, `{"average":null,"count":1}`, server.getAverage(mojitoID))
}

func TestDeleteOfAMissingRatingSucceeds(t *testing.T) {
	newServer(t).write(http.MethodDelete, "/ratings/no-such-flavor", "", asDevice(0))
}

func TestOptOutRemovesOnlyThatDevicesRatings(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 1, 8, 8, 8)
	server.rateAll(mojitoID, 1)

	server.write(http.MethodDelete, "/ratings", "", asDevice(0))

	assert.JSONEq(t, `{"average":8,"count":3}`, server.getAverage(lemonadeID))
	assert.JSONEq(t, `{"average":null,"count":0}`, server.getAverage(mojitoID))
}

func TestConcurrentOptOutsAndWritesDoNotDeadlock(t *testing.T) {
	server := newServer(t, "RATE_LIMIT_PER_MINUTE=100000")
	flavors := server.getCatalog().Flavors[:12]
	var group sync.WaitGroup
	for workerIndex := range 12 {
		// Three goroutines share each device, and each visits the flavors in a different order.
		group.Go(func() {
			for range 5 {
				for offset := range flavors {
					server.rate(workerIndex%4, flavors[(workerIndex+offset)%len(flavors)].ID, 5)
				}
				server.write(http.MethodDelete, "/ratings", "", asDevice(workerIndex%4))
			}
		})
	}
	group.Wait()

	assert.Zero(t, server.database.CountRows("community_ratings"))
}

func TestInvalidScoreIsRefused(t *testing.T) {
	server := newServer(t)
	for body, cause := range map[string]string{
		`{"score":10.1}`:          "body.score: number must be at most 10",
		`{"score":-0.1}`:          "body.score: number must be at least 0",
		`{"score":"5"}`:           "body.score",
		`{"score":null}`:          "body.score",
		`{"score":1e999}`:         "body",
		`{}`:                      `"score" is missing`,
		`{"score":5,"note":"hi"}`: `"note" is unsupported`,
		`{"score":5} x`:           "after top-level value",
		`{"score":`:               "body",
		``:                        "body: value is required",
	} {
		response := server.send(http.MethodPut, "/ratings/"+lemonadeID, body, asDevice(0))
		assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, cause)
	}
	assert.Zero(t, server.database.CountRows("community_ratings"))
}

func TestMissingOrMalformedDeviceKeyIsRefused(t *testing.T) {
	server := newServer(t)
	for _, route := range [][3]string{
		{http.MethodPut, "/ratings/" + lemonadeID, `{"score":5}`},
		{http.MethodDelete, "/ratings/" + lemonadeID},
		{http.MethodDelete, "/ratings"},
		{http.MethodPost, "/barcodes", buildSubmission(unknownBarcode, lemonadeID)},
		{http.MethodDelete, "/barcodes/" + unknownBarcode},
	} {
		for _, key := range []headers{{}, {"X-Device-Key": ""}, {"X-Device-Key": "not-a-uuid"}} {
			t.Run(fmt.Sprint(route[0], route[1], key), func(t *testing.T) {
				response := server.send(route[0], route[1], route[2], key)
				assertError(t, response, http.StatusBadRequest, domain.CodeInvalidDeviceKey, "X-Device-Key")
			})
		}
	}
}

func TestRatingOfAnUnknownFlavorIsRefused(t *testing.T) {
	response := newServer(t).send(http.MethodPut, "/ratings/no-such-flavor", `{"score":5}`, asDevice(0))

	assertError(t, response, http.StatusNotFound, domain.CodeUnknownFlavor, "no-such-flavor")
}

func TestAverageOfAnUnknownFlavorIs404(t *testing.T) {
	response := newServer(t).get("/ratings/no-such-flavor/average")

	assertError(t, response, http.StatusNotFound, domain.CodeUnknownFlavor, "no-such-flavor")
}

func TestMalformedFlavorIDIsRefused(t *testing.T) {
	server := newServer(t)
	for _, flavorID := range []string{"a%00b", "%ff", "UPPER", strings.Repeat("a", 121)} {
		response := server.get("/ratings/" + flavorID + "/average")
		assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, "flavorId")
	}
}
