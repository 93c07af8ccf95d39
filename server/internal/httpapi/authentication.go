package httpapi

import "github.com/labstack/echo/v4"

// newAuthentication returns the middleware for an operation that accepts a bearer token.
func newAuthentication(_ Dependencies, isRequired bool) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if isRequired {
				return echo.ErrUnauthorized
			}
			return next(c)
		}
	}
}
