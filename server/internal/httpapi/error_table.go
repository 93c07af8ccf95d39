package httpapi

import (
	"errors"
	"net/http"

	"arribo/server/api"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/realtime"
)

var errMalformedBody = errors.New("the request body must be a JSON object with Content-Type application/json")

// errorTable maps sentinel errors to responses. The first match wins, and its text is the message.
var errorTable = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{exchangerate.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeRateUnavailable},

	{realtime.ErrNotWebSocket, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{realtime.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{realtime.ErrClientConnectionsLimit, http.StatusTooManyRequests, api.ErrorCodeRateLimited},

	{ratelimit.ErrExceeded, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{errMalformedBody, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{http.ErrNotMultipart, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{http.ErrMissingBoundary, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
}

// codesByEchoStatus covers the errors of Echo's router and of the generated bindings.
var codesByEchoStatus = map[int]api.ErrorCode{
	http.StatusBadRequest:           api.ErrorCodeInvalidRequest,
	http.StatusUnauthorized:         api.ErrorCodeUnauthorized,
	http.StatusNotFound:             api.ErrorCodeNotFound,
	http.StatusMethodNotAllowed:     api.ErrorCodeMethodNotAllowed,
	http.StatusUnsupportedMediaType: api.ErrorCodeInvalidRequest,
}
