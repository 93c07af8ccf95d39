package httpapi

import (
	"errors"
	"net/http"

	"arribo/server/api"
	"arribo/server/internal/auth"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/photo"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/realtime"
	"arribo/server/internal/storefront"
	"arribo/server/internal/tracking"
)

var errMalformedBody = errors.New("the request body must be a JSON object with Content-Type application/json")

// errorTable maps sentinel errors to responses. The first match wins, and its text is the message.
var errorTable = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{exchangerate.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeRateUnavailable},

	{tracking.ErrInvalidTrackingNumber, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{tracking.ErrNotFound, http.StatusNotFound, api.ErrorCodeShipmentNotFound},
	{tracking.ErrBusy, http.StatusTooManyRequests, api.ErrorCodeTrackingBusy},
	{tracking.ErrQuotaExceeded, http.StatusTooManyRequests, api.ErrorCodeTrackingQuotaExceeded},
	{tracking.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeTrackingUnavailable},
	{tracking.ErrNotConfigured, http.StatusServiceUnavailable, api.ErrorCodeTrackingNotConfigured},

	{auth.ErrUnauthorized, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{auth.ErrInvalidCode, http.StatusBadRequest, api.ErrorCodeInvalidSignInCode},
	{auth.ErrMailUnavailable, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable},

	{storefront.ErrStoreNotFound, http.StatusNotFound, api.ErrorCodeStoreNotFound},
	{storefront.ErrProductNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{storefront.ErrUsernameTaken, http.StatusConflict, api.ErrorCodeUsernameTaken},
	{storefront.ErrUsernameLocked, http.StatusConflict, api.ErrorCodeUsernameLocked},
	{storefront.ErrProductLimitReached, http.StatusConflict, api.ErrorCodeProductLimitReached},

	{photo.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{photo.ErrInvalid, http.StatusBadRequest, api.ErrorCodeInvalidPhoto},
	{photo.ErrUnsupportedFormat, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedPhotoFormat},
	{photo.ErrTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePhotoTooLarge},
	{photo.ErrQuotaExceeded, http.StatusConflict, api.ErrorCodePhotoQuotaExceeded},
	{photo.ErrBusy, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{photo.ErrStorageUnavailable, http.StatusServiceUnavailable, api.ErrorCodeStorageUnavailable},

	{realtime.ErrNotWebSocket, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{realtime.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
	{realtime.ErrClientConnectionLimit, http.StatusTooManyRequests, api.ErrorCodeRateLimited},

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
