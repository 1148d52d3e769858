package main

import (
	"encoding/json"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/openapi"
	"sipdex/server/internal/serverprocess"
	"sipdex/server/internal/testdb"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

func startServer(t *testing.T, databaseURL string, settings ...string) *serverprocess.Process {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	server, err := serverprocess.Start(t.Context(), executable,
		append([]string{"DATABASE_URL=" + databaseURL, "MEDIA_DIR=" + t.TempDir()}, settings...)...)
	require.NoError(t, err)
	// Kill also fails for a process that has already ended.
	t.Cleanup(func() { assert.Error(t, server.Kill()) })
	return server
}

func startTwoServers(t *testing.T) (first, second *serverprocess.Process, database *testdb.Database) {
	t.Helper()
	database = testdb.New(t)
	settings := []string{"MEDIA_DIR=" + t.TempDir(), "CHART_REFRESH_INTERVAL=50ms"}
	return startServer(t, database.URL, settings...), startServer(t, database.URL, settings...), database
}

// findClosedAddress returns a loopback address whose port this test has just released.
func findClosedAddress(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func send(t *testing.T, server *serverprocess.Process, request serverprocess.Request) string {
	t.Helper()
	body, err := server.Send(t.Context(), request)
	require.NoError(t, err)
	return string(body)
}

func get(t *testing.T, server *serverprocess.Process, path string) string {
	t.Helper()
	return send(t, server, serverprocess.Request{Method: http.MethodGet, Path: path})
}

func buildRating(deviceNumber int) serverprocess.Request {
	return serverprocess.NewDeviceRequest(deviceNumber, http.MethodPut, "/ratings/"+lemonadeID, `{"score":7}`)
}

func shareList(t *testing.T, server *serverprocess.Process) (link openapi.TierListLink) {
	t.Helper()
	body := send(t, server, serverprocess.Request{
		Method: http.MethodPost, Path: "/tierlists",
		Body: `{"name":"Summer","rows":[{"tier":"S","flavorIds":["` + lemonadeID + `"]}]}`,
	})
	require.NoError(t, json.Unmarshal([]byte(body), &link))
	return link
}

func TestLinksAndPreviewsWorkWithRedisStopped(t *testing.T) {
	server := startServer(t, testdb.New(t).URL, "REDIS_URL=redis://"+findClosedAddress(t))

	link := shareList(t, server)

	assert.Contains(t, get(t, server, "/t/"+link.Slug), "Summer")
	assert.Equal(t, "image/jpeg", http.DetectContentType([]byte(get(t, server, "/t/"+link.Slug+"/preview.jpg"))))
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	database := testdb.New(t)
	server := startServer(t, database.URL, "CHART_REFRESH_INTERVAL=1h")
	unlock := database.LockTable("community_ratings")
	results := make(chan error, 2)
	go func() {
		_, err := server.Send(t.Context(), buildRating(0))
		results <- err
	}()
	database.WaitUntilBlocked()

	go func() { results <- server.Stop() }()
	require.Eventually(t, func() bool {
		_, err := server.Send(t.Context(), serverprocess.Request{Method: http.MethodGet, Path: "/healthz"})
		return err != nil
	}, waitTimeout, pollInterval)
	unlock()

	require.NoError(t, <-results)
	require.NoError(t, <-results)
}

func TestTwoInstancesServeTheSameCatalogAfterAnEdit(t *testing.T) {
	first, second, database := startTwoServers(t)
	get(t, first, "/catalog")

	database.Exec(`UPDATE flavors SET name = 'Edited' WHERE id = $1`, lemonadeID)

	assert.Equal(t, get(t, second, "/catalog"), get(t, first, "/catalog"))
}

func TestRatingOnOneInstanceReachesASocketOnTheOther(t *testing.T) {
	first, second, _ := startTwoServers(t)
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(),
		"ws://"+second.Address+"/ratings/"+lemonadeID+"/live", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	defer socket.Close()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	var average openapi.Average
	require.NoError(t, socket.ReadJSON(&average))

	send(t, first, buildRating(0))

	require.NoError(t, socket.ReadJSON(&average))
	assert.Equal(t, 1, average.Count)
}

func TestRatingsOnOneInstanceReachTheChartsOfTheOther(t *testing.T) {
	first, second, _ := startTwoServers(t)

	for deviceNumber := range 3 {
		send(t, first, buildRating(deviceNumber))
	}

	require.Eventually(t, func() bool { return strings.Contains(get(t, second, "/charts"), lemonadeID) },
		waitTimeout, pollInterval)
}

func TestLinkDeletedOnOneInstanceIsGoneOnTheOther(t *testing.T) {
	first, second, _ := startTwoServers(t)
	link := shareList(t, first)
	previewPath := "/t/" + link.Slug + "/preview.jpg"
	get(t, second, previewPath)

	send(t, first, serverprocess.Request{
		Method: http.MethodDelete, Path: "/tierlists/" + link.Slug, Headers: map[string]string{"X-Delete-Token": link.DeleteToken},
	})

	_, err := second.Send(t.Context(), serverprocess.Request{Method: http.MethodGet, Path: previewPath})
	require.ErrorContains(t, err, "status 404")
}
