package api_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
)

// listenWithPolling serves on a loopback port, polls the hub until the test ends, and returns
// the WebSocket URL for lemonadeID.
func listenWithPolling(t *testing.T, server *testServer) string {
	t.Helper()
	listener := httptest.NewServer(server.router)
	t.Cleanup(listener.Close)
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	group.Go(func() {
		for server.Hub.Poll(t.Context()) == nil && t.Context().Err() == nil {
			time.Sleep(5 * time.Millisecond)
		}
	})
	return strings.Replace(listener.URL, "http", "ws", 1) + "/ratings/" + lemonadeID + "/live"
}

// dial returns a nil socket if the server refuses the upgrade.
func dial(t *testing.T, socketURL string) (socket *websocket.Conn, status int) {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NotNil(t, response, err)
	require.NoError(t, response.Body.Close())
	if socket != nil {
		t.Cleanup(func() { socket.Close() })
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(20*time.Second)))
	}
	return socket, response.StatusCode
}

func readMessage(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

func TestSocketSendsTheAverageOnConnection(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 6, 7, 8)

	socket, _ := dial(t, listenWithPolling(t, server))

	assert.JSONEq(t, `{"average":7,"count":3}`, readMessage(t, socket))
}

func TestSocketSendsOnlyChangesOfItsFlavor(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 6, 7)
	socket, _ := dial(t, listenWithPolling(t, server))
	readMessage(t, socket)

	server.rateAll(mojitoID, 1, 1, 1)
	require.NoError(t, server.Hub.Poll(t.Context()))
	server.rate(2, lemonadeID, 8)

	assert.JSONEq(t, `{"average":7,"count":3}`, readMessage(t, socket))
}

func TestSocketClosesOnAnOversizedMessage(t *testing.T) {
	socket, _ := dial(t, listenWithPolling(t, newServer(t)))
	readMessage(t, socket)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 300)))

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
}

func TestSocketsPerAddressAreLimited(t *testing.T) {
	socketURL := listenWithPolling(t, newServer(t))
	for range 100 {
		_, status := dial(t, socketURL)
		require.Equal(t, http.StatusSwitchingProtocols, status)
	}

	_, status := dial(t, socketURL)

	assert.Equal(t, http.StatusTooManyRequests, status)
}

func TestSocketForAnUnknownFlavorIsRefused(t *testing.T) {
	response := newServer(t).get("/ratings/no-such-flavor/live")

	assertError(t, response, http.StatusNotFound, domain.CodeUnknownFlavor, "no-such-flavor")
}

func TestLiveRouteRefusesAPlainRequest(t *testing.T) {
	response := newServer(t).get("/ratings/" + lemonadeID + "/live")

	assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, "websocket")
}
