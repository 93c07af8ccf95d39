package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

func TestWebSocketAcceptsTheOriginOfEachClient(t *testing.T) {
	server := testserver.Start(t)
	sockets := map[string]*testserver.WebSocket{
		"none":         server.DialWebSocket(t),
		"React Native": server.DialWebSocketWithHeader(t, http.Header{"Origin": {server.URL}}),
		"behind proxy": server.DialWebSocketWithHeader(t, http.Header{"Origin": {"https://arribo.example"}}),
		"preview":      server.DialWebSocketWithHeader(t, http.Header{"Origin": {"http://localhost:5173"}}),
	}

	server.RunJob(t, rateRefreshJob)

	for origin, socket := range sockets {
		assert.Equal(t, api.RealtimeUpdateTypeRate, socket.ReadUpdate(t).Type, origin)
	}
}

func TestWebSocketClosesOnAnInvalidMessage(t *testing.T) {
	server := testserver.Start(t)
	tooManyNumbers := strings.Repeat(`"1234567890",`, 50) + `"1234567890"`

	for name, testCase := range map[string]struct {
		message      string
		expectedCode int
	}{
		"not JSON":         {"subscribe", websocket.ClosePolicyViolation},
		"unknown type":     {`{"type":"publish","language":"es","trackingNumbers":[]}`, websocket.ClosePolicyViolation},
		"unknown language": {`{"type":"subscribe","language":"de","trackingNumbers":[]}`, websocket.ClosePolicyViolation},
		"51 shipments":     {`{"type":"subscribe","language":"es","trackingNumbers":[` + tooManyNumbers + `]}`, websocket.ClosePolicyViolation},
		"over 4 KB":        {strings.Repeat(" ", 4097), websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			socket := server.DialWebSocket(t)

			socket.SendText(t, testCase.message)

			assert.Equal(t, testCase.expectedCode, socket.ReadCloseCode(t))
		})
	}
}

func TestWebSocketRouteRefusesAPlainRequest(t *testing.T) {
	response := testserver.Start(t).Get(t, "/ws")

	testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
