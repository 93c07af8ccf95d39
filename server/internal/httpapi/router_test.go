package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/test/testserver"
)

func TestHealthAndReadinessPassWithoutRedis(t *testing.T) {
	server := testserver.Start(t)
	server.StandIns.Redis.Close()

	assert.Equal(t, http.StatusOK, server.Get(t, "/healthz").Status)
	assert.Equal(t, http.StatusOK, server.Get(t, "/readyz").Status)
}

func TestRequestLogHoldsTheRouteTemplateAndNoValue(t *testing.T) {
	server := testserver.Start(t)

	server.Get(t, "/usernames/private-name?query=private-value")
	server.Get(t, "/unknown/private-path")

	assert.Contains(t, server.ReadLogs(), `"route":"/usernames/:name"`)
	assert.NotContains(t, server.ReadLogs(), "private-")
}

func TestRequestLogHoldsTheRequestIDOfTheResponse(t *testing.T) {
	server := testserver.Start(t)

	requestID := server.Get(t, "/healthz").Header.Get("X-Request-Id")

	assert.NotEmpty(t, requestID)
	assert.Contains(t, server.ReadLogs(), `"request_id":"`+requestID+`"`)
}

func TestProductionRouterHasNoDevRoutes(t *testing.T) {
	server := testserver.Start(t)

	assert.Equal(t, http.StatusNotFound, server.Send(t, testserver.Request{Method: http.MethodPut, Path: "/dev/rate"}).Status)
	assert.Equal(t, http.StatusNotFound, server.Get(t, "/dev/mail.json").Status)
}
