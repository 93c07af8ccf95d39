package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

func TestRefusedRequestsHaveTheErrorShape(t *testing.T) {
	server := testserver.Start(t)
	buildPost := func(contentType, body string) testserver.Request {
		header := http.Header{"Content-Type": {contentType}}
		return testserver.Request{Method: http.MethodPost, Path: "/auth/request", Header: header, Body: []byte(body)}
	}

	for name, testCase := range map[string]struct {
		request        testserver.Request
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"unknown path":   {testserver.Request{Path: "/unknown"}, http.StatusNotFound, api.ErrorCodeNotFound},
		"wrong method":   {testserver.Request{Method: http.MethodPut, Path: "/rates/latest"}, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
		"empty body":     {buildPost("application/json", ""), http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"malformed JSON": {buildPost("application/json", "{"), http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"array body":     {buildPost("application/json", "[]"), http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"deep nesting":   {buildPost("application/json", strings.Repeat("[", 60_000)), http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"form body":      {buildPost("application/x-www-form-urlencoded", "email=a"), http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"oversized body": {buildPost("application/json", strings.Repeat(" ", 65<<10)), http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			testserver.RequireError(t, server.Send(t, testCase.request), testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	server := testserver.Start(t)
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 65<<10)))

	response, err := http.Post(server.URL+"/auth/request", "application/json", chunkedBody)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestSchemaViolationsAreListedByField(t *testing.T) {
	server := testserver.Start(t)

	response := server.Send(t, testserver.Request{
		Method: http.MethodPost, Path: "/auth/verify", JSON: map[string]string{"email": strings.Repeat("a", 321)},
	})

	body := testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.ElementsMatch(t, []api.FieldError{
		{Field: "email", Code: api.FieldErrorCodeTooLong},
		{Field: "code", Code: api.FieldErrorCodeRequired},
	}, *body.Fields)
}

func TestUnexpectedErrorIsLoggedAndNotSent(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, server.DB.Exec("DROP TABLE exchange_rates").Error)

	response := server.Get(t, "/rates/latest")

	testserver.RequireError(t, response, http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.NotContains(t, string(response.Body), "exchange_rates")
	assert.Contains(t, server.ReadLogs(), "exchange_rates")
}
