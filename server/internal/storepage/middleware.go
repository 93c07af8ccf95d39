package storepage

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"
)

const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
	"font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// trailingPunctuation holds the characters that link detection can include from the surrounding sentence.
const trailingPunctuation = "/.,;:!) "

func setContentSecurityPolicy(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderContentSecurityPolicy, contentSecurityPolicy)
		return next(c)
	}
}

// redirectToCanonicalPath redirects /@Tecno-Sur/ and /%40tecno-sur to /@tecno-sur.
func redirectToCanonicalPath(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		requestURL := c.Request().URL
		canonicalURL := url.URL{
			Path:     strings.ToLower(strings.TrimRight(requestURL.Path, trailingPunctuation)),
			RawQuery: requestURL.RawQuery,
		}
		if canonicalURL.EscapedPath() != requestURL.EscapedPath() {
			return c.Redirect(http.StatusMovedPermanently, canonicalURL.String())
		}
		return next(c)
	}
}
