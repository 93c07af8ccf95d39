package app_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"arribo/server/test/testserver"
)

func TestShutdownCompletesARequestInFlight(t *testing.T) {
	sunatRoutes := http.NewServeMux()
	sunat := httptest.NewServer(sunatRoutes)
	defer sunat.Close()
	server := testserver.Start(t, testserver.WithVariable("SUNAT_RATE_URL", sunat.URL))
	sunatRoutes.HandleFunc("/", func(writer http.ResponseWriter, _ *http.Request) {
		go server.Stop()
		isShuttingDown := func() bool { return strings.Contains(server.ReadLogs(), "shutting down") }
		assert.Eventually(t, isShuttingDown, time.Minute, time.Millisecond)
		fmt.Fprint(writer, "08/01/2027|3.49|3.5|")
	})

	response := server.Get(t, "/rates/latest")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestShutdownClosesWebSocketsAsGoingAway(t *testing.T) {
	server := testserver.Start(t)
	socket := server.DialWebSocket(t)

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode(t))
}
