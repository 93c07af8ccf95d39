package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
)

const handlerTimeout = 10 * time.Second

// transferLimits bounds a request's body, and the time to read it and write the response.
type transferLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
}

var (
	defaultLimits = transferLimits{maxBodyBytes: 64 << 10, timeout: 40 * time.Second}
	// A 10 MB photo in its multipart envelope, over a slow mobile connection.
	uploadLimits = transferLimits{maxBodyBytes: 11 << 20, timeout: 2 * time.Minute}
)

func limitRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		// An upload's context has no deadline, so that each query, decode and S3 call ends at its own timeout.
		if c.Request().Method == http.MethodPost && c.Path() == "/photos" {
			return serveWithLimits(c, next, uploadLimits)
		}
		ctx, cancel := context.WithTimeout(c.Request().Context(), handlerTimeout)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		return serveWithLimits(c, next, defaultLimits)
	}
}

func serveWithLimits(c echo.Context, handler echo.HandlerFunc, limits transferLimits) error {
	deadline := time.Now().Add(limits.timeout)
	controller := http.NewResponseController(c.Response())
	// Setting a deadline fails only on a closed connection, where the next read or write fails too.
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline)

	request := c.Request()
	if request.ContentLength > limits.maxBodyBytes {
		return &http.MaxBytesError{Limit: limits.maxBodyBytes}
	}
	request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, limits.maxBodyBytes)
	return handler(c)
}
