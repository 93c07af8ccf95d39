package storepage

import (
	"errors"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/storefront"
)

// handleUnknownPaths gives a browser the store whose address it typed without the @, or else the
// 404 page. Other clients keep the API's JSON error.
func (h *Handler) handleUnknownPaths(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		err := next(c)
		if errors.Is(err, echo.ErrNotFound) && isPageNavigation(c.Request()) {
			return setContentSecurityPolicy(h.renderErrors(h.redirectToNamedStore))(c)
		}
		return err
	}
}

func isPageNavigation(request *http.Request) bool {
	return request.Method == http.MethodGet && strings.Contains(request.Header.Get(echo.HeaderAccept), echo.MIMETextHTML)
}

func (h *Handler) redirectToNamedStore(c echo.Context) error {
	username := storefront.NormalizeUsername(strings.Trim(c.Request().URL.Path, trailingPunctuation))
	if _, err := h.catalog.FindStoreVersion(c.Request().Context(), username); err != nil {
		return err
	}
	return redirectToStore(c, username)
}
