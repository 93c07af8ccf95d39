package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"arribo/server/internal/logging"
	"arribo/server/internal/ratelimit"
)

type clientIDKey struct{}

// getClientID returns the subject under which the request's client is rate limited.
func getClientID(ctx context.Context) string {
	clientID, _ := ctx.Value(clientIDKey{}).(string)
	return clientID
}

// identifyRequest puts a new request id and the client id into the request's context.
func identifyRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		requestID := rand.Text()
		c.Response().Header().Set(echo.HeaderXRequestID, requestID)
		ctx := logging.WithRequestID(c.Request().Context(), requestID)
		ctx = context.WithValue(ctx, clientIDKey{}, ratelimit.IdentifyClient(c.RealIP()))
		c.SetRequest(c.Request().WithContext(ctx))
		return next(c)
	}
}

// newIPExtractor trusts only trustedProxies. Echo's default also trusts every private address.
func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// newRequestLogger logs the route template and not the URL, which can hold a tracking number.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRoutePath: true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", c.Response().Status),
				slog.Int64("duration_ms", values.Latency.Milliseconds()),
			}
			if c.Response().Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

// newPanicRecovery turns a panic into an error, which the request logger records with its stack.
func newPanicRecovery() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	})
}

// setDefaultHeaders forbids caching, because a phone's HTTP cache would serve an old rate or another
// account's data. The routes with cacheable responses set their own Cache-Control.
func setDefaultHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}
