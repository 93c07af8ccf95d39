package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/auth"
)

const bearerScheme = "Bearer"

type sessionKey struct{}

// getSession returns the request's session. An anonymous request has the zero Session, whose
// AccountID, uuid.Nil, owns nothing.
func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey{}).(auth.Session)
	return session
}

// newAuthentication returns the middleware for an operation that accepts a bearer token. Where a
// token is optional, an invalid one counts as none, so an expired session still sees public photos.
func newAuthentication(dependencies Dependencies, isRequired bool) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			session, err := dependencies.Auth.AuthenticateToken(request.Context(), getBearerToken(c))
			if errors.Is(err, auth.ErrUnauthorized) {
				if !isRequired {
					return next(c)
				}
				c.Response().Header().Set(echo.HeaderWWWAuthenticate, bearerScheme)
			}
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))
			return next(c)
		}
	}
}

func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, bearerScheme) {
		return ""
	}
	return token
}
