package api

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/ratelimit"
)

const (
	maxSockets          = 2000
	maxSocketsPerClient = 100
	// Clients send only control frames, which have at most 125 bytes.
	socketBufferBytes  = 256
	socketPingInterval = 25 * time.Second
	socketPongTimeout  = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
)

func (h *handlers) WatchAverage(c *gin.Context, flavorID string) {
	client := ratelimit.IdentifyClient(c.ClientIP())
	if !h.socketLimiter.Acquire(client) {
		h.writeError(c, domain.Errorf(domain.CodeRateLimited, "too many open WebSockets"))
		return
	}
	defer h.socketLimiter.Release(client)

	average, err := h.Store.GetAverage(c.Request.Context(), flavorID)
	if err != nil {
		h.writeError(c, err)
		return
	}
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// Averages are public and no request has credentials, so any origin may read them.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			h.writeError(c, domain.Errorf(domain.CodeInvalidRequest, "%v", reason))
		},
	}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	subscription := h.Hub.Subscribe(flavorID)
	defer h.Hub.Unsubscribe(subscription)
	h.streamAverages(socket, average, subscription.Averages)
}

// streamAverages returns when the socket fails or the server shuts down. Socket errors are
// routine on mobile networks and contain the client's address, so they are not logged.
func (h *handlers) streamAverages(socket *websocket.Conn, current domain.Average, polled <-chan domain.Average) {
	readResult := make(chan error, 1)
	go func() { readResult <- readUntilClosed(socket) }()
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()

	for err := sendAverage(socket, current); err == nil; {
		select {
		case average := <-polled:
			if average != current {
				current = average
				err = sendAverage(socket, current)
			}
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case err = <-readResult:
		case <-h.shutdown:
			return
		}
	}
}

func sendAverage(socket *websocket.Conn, average domain.Average) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(buildAverageResponse(average))
}

// readUntilClosed processes pongs and close frames, discards messages, and always returns an error.
func readUntilClosed(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetReadLimit(socketBufferBytes)
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}
