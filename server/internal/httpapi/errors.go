package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/labstack/echo/v4"

	"arribo/server/api"
	"arribo/server/internal/postgres"
	"arribo/server/internal/validation"
)

// statusClientClosedRequest keeps a request that its client abandoned out of the 5xx counts, as in nginx.
const statusClientClosedRequest = 499

type retryableError interface {
	error
	RetryAfter() time.Duration
}

type photoFormatError interface {
	error
	PhotoFormat() string
}

// writeError sends err in the API's error shape. The response never quotes a wrapped cause.
func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := classifyError(err)

	if fieldErrors, ok := errors.AsType[validation.Errors](err); ok {
		body.Fields = new(convertFieldErrors(fieldErrors))
	}
	if retryable, ok := errors.AsType[retryableError](err); ok {
		seconds := max(1, int(math.Ceil(retryable.RetryAfter().Seconds())))
		body.RetryAfterSeconds = &seconds
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(seconds))
	}
	if unsupported, ok := errors.AsType[photoFormatError](err); ok {
		body.PhotoFormat = new(unsupported.PhotoFormat())
	}
	// The write fails only when the client has disconnected.
	_ = c.JSON(status, body)
}

func classifyError(err error) (int, api.Error) {
	// This comes first because a domain reports its canceled call to a service as that service's failure.
	if errors.Is(err, context.Canceled) {
		return statusClientClosedRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: "the client canceled the request"}
	}
	for _, row := range errorTable {
		if errors.Is(err, row.sentinel) {
			return row.status, api.Error{Code: row.code, Message: row.sentinel.Error()}
		}
	}
	if fieldErrors, ok := errors.AsType[validation.Errors](err); ok {
		return http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: fieldErrors.Error()}
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request body exceeds %d bytes", tooLarge.Limit)
		return http.StatusRequestEntityTooLarge, api.Error{Code: api.ErrorCodePayloadTooLarge, Message: message}
	}
	if echoError, ok := errors.AsType[*echo.HTTPError](err); ok {
		if code, ok := codesByEchoStatus[echoError.Code]; ok {
			return echoError.Code, api.Error{Code: code, Message: http.StatusText(echoError.Code)}
		}
	}
	if errors.Is(err, context.DeadlineExceeded) || postgres.IsUnavailable(err) {
		return http.StatusServiceUnavailable, api.Error{Code: api.ErrorCodeServiceUnavailable, Message: "the service is temporarily unavailable"}
	}
	return http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}
}

func convertFieldErrors(fieldErrors validation.Errors) []api.FieldError {
	fields := make([]api.FieldError, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		fields[index] = api.FieldError{Field: fieldError.Field, Code: api.FieldErrorCode(fieldError.Code)}
	}
	return fields
}
