package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
)

// connectionGracePeriod leaves a request that reached its timeout the time to send its error.
const connectionGracePeriod = 30 * time.Second

type requestLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
}

var (
	defaultLimits = requestLimits{maxBodyBytes: 64 << 10, timeout: 10 * time.Second}
	// A 10 MB photo in its multipart envelope, over a slow mobile connection.
	uploadLimits = requestLimits{maxBodyBytes: 11 << 20, timeout: 2 * time.Minute}
)

// limitRequest bounds a request's body size and the time to read it, handle it and write its response.
func limitRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		limits := defaultLimits
		if request.Method == http.MethodPost && c.Path() == "/photos" {
			limits = uploadLimits
		}

		deadline := time.Now().Add(limits.timeout)
		controller := http.NewResponseController(c.Response())
		// Setting a deadline fails only on a closed connection, where the next read or write fails too.
		_ = controller.SetReadDeadline(deadline.Add(connectionGracePeriod))
		_ = controller.SetWriteDeadline(deadline.Add(connectionGracePeriod))

		if request.ContentLength > limits.maxBodyBytes {
			return &http.MaxBytesError{Limit: limits.maxBodyBytes}
		}
		ctx, cancel := context.WithDeadline(request.Context(), deadline)
		defer cancel()
		request = request.WithContext(ctx)
		request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, limits.maxBodyBytes)
		c.SetRequest(request)
		return next(c)
	}
}
