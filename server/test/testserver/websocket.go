package testserver

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
)

const updateBufferLength = 100

// WebSocket is a client's connection to GET /ws.
type WebSocket struct {
	connection *websocket.Conn
	pongs      chan struct{}
	updates    chan api.RealtimeUpdate
	readErrors chan error
}

// DialWebSocket opens a connection that closes when the test ends.
func (c *Client) DialWebSocket(t testing.TB) *WebSocket {
	t.Helper()
	return c.DialWebSocketWithHeader(t, nil)
}

// DialWebSocketWithHeader is DialWebSocket with additional handshake headers.
func (c *Client) DialWebSocketWithHeader(t testing.TB, header http.Header) *WebSocket {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(c.URL, "http", "ws", 1)+"/ws", header)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })

	socket := &WebSocket{
		connection: connection,
		pongs:      make(chan struct{}, 1),
		updates:    make(chan api.RealtimeUpdate, updateBufferLength),
		readErrors: make(chan error, 1),
	}
	connection.SetPongHandler(func(string) error {
		socket.pongs <- struct{}{}
		return nil
	})
	go socket.readUpdates()
	return socket
}

// SendText sends one text message.
func (w *WebSocket) SendText(t testing.TB, message string) {
	t.Helper()
	require.NoError(t, w.connection.WriteMessage(websocket.TextMessage, []byte(message)))
}

// Subscribe replaces the subscription and returns when the server has applied it.
func (w *WebSocket) Subscribe(t testing.TB, language api.Language, trackingNumbers ...string) {
	t.Helper()
	require.NoError(t, w.connection.WriteJSON(api.RealtimeSubscription{
		Type:            api.RealtimeSubscriptionTypeSubscribe,
		Language:        language,
		TrackingNumbers: trackingNumbers,
	}))
	// The server handles frames in order, so its pong follows the subscription.
	require.NoError(t, w.connection.WriteMessage(websocket.PingMessage, nil))
	receiveValue(t, w.pongs)
}

// ReadUpdate waits for the next update.
func (w *WebSocket) ReadUpdate(t testing.TB) api.RealtimeUpdate {
	t.Helper()
	return receiveValue(t, w.updates)
}

// ReadCloseCode waits for the server to close the connection.
func (w *WebSocket) ReadCloseCode(t testing.TB) int {
	t.Helper()
	var closeError *websocket.CloseError
	require.ErrorAs(t, receiveValue(t, w.readErrors), &closeError)
	return closeError.Code
}

func (w *WebSocket) readUpdates() {
	for {
		var update api.RealtimeUpdate
		if err := w.connection.ReadJSON(&update); err != nil {
			w.readErrors <- err
			return
		}
		w.updates <- update
	}
}

func receiveValue[T any](t testing.TB, channel <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(waitTimeout):
		t.Fatalf("no WebSocket frame arrived within %s", waitTimeout)
	}
	return value
}
