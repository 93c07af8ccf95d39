package realtime_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/realtime"
)

type hubServer struct {
	url string
	// serveResults receives what each Hub.Serve call returns.
	serveResults chan error
}

func startHubServer(t *testing.T, limits realtime.Limits) hubServer {
	t.Helper()
	hub := realtime.NewHub(nil, limits)
	serveResults := make(chan error, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		serveResults <- hub.Serve(writer, request, request.URL.Query().Get("client"))
	}))
	t.Cleanup(server.Close)
	return hubServer{url: strings.Replace(server.URL, "http", "ws", 1), serveResults: serveResults}
}

// dialAs returns nil when the hub refuses the connection.
func (s hubServer) dialAs(t *testing.T, clientID string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(s.url+"?client="+clientID, nil)
	require.NotNil(t, response, err)
	response.Body.Close()
	if connection != nil {
		t.Cleanup(func() { connection.Close() })
	}
	return connection
}

func TestHubRefusesConnectionsPastTheReplicaLimit(t *testing.T) {
	server := startHubServer(t, realtime.Limits{MaxConnections: 1, MaxConnectionsPerClient: 1})
	require.NotNil(t, server.dialAs(t, "first"))

	require.Nil(t, server.dialAs(t, "second"))

	assert.ErrorIs(t, <-server.serveResults, realtime.ErrUnavailable)
}

func TestHubLimitsOneClientAndStillAcceptsOthers(t *testing.T) {
	server := startHubServer(t, realtime.Limits{MaxConnections: 10, MaxConnectionsPerClient: 1})
	require.NotNil(t, server.dialAs(t, "first"))

	require.Nil(t, server.dialAs(t, "first"))

	assert.ErrorIs(t, <-server.serveResults, realtime.ErrClientConnectionLimit)
	assert.NotNil(t, server.dialAs(t, "second"))
}

func TestClosedConnectionNoLongerCountsTowardTheLimits(t *testing.T) {
	server := startHubServer(t, realtime.Limits{MaxConnections: 1, MaxConnectionsPerClient: 1})

	require.NoError(t, server.dialAs(t, "first").Close())

	require.NoError(t, <-server.serveResults)
	assert.NotNil(t, server.dialAs(t, "first"))
}
