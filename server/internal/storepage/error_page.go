package storepage

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"

	"arribo/server/internal/storefront"
)

type errorView struct {
	pageView
	IconName       string
	Message        stateMessage
	AlternateTitle string
	ActionURL      string
}

// renderErrors responds to a failed request with a page instead of the API's JSON error.
func (h *Handler) renderErrors(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		cause := next(c)
		// A disconnected client needs no page, and a 503 would be logged as the server's failure.
		if cause == nil || c.Response().Committed || errors.Is(cause, context.Canceled) {
			return cause
		}
		status := http.StatusServiceUnavailable
		if errors.Is(cause, storefront.ErrStoreNotFound) || errors.Is(cause, storefront.ErrProductNotFound) {
			status = http.StatusNotFound
		}

		page, err := h.renderer.renderError(negotiateLocale(c), c.Request().URL, c.Param("username"), cause)
		if err != nil {
			return err
		}
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		// The response is committed, so the returned cause only reaches the request log.
		return errors.Join(cause, page.send(c, status))
	}
}

// renderError renders the page that explains cause. The page is the same for a store that is
// unknown, unpublished or suspended.
func (r *renderer) renderError(locale locale, requestURL *url.URL, username string, cause error) (*document, error) {
	// A link that starts with two slashes would name another host.
	path := "/" + strings.TrimLeft(requestURL.EscapedPath(), "/")
	view := errorView{
		pageView:  newPageView(locale, path, requestURL.Query()),
		ActionURL: appendQuery(path, requestURL.Query()),
	}
	switch {
	case errors.Is(cause, storefront.ErrStoreNotFound):
		view.IconName = "store"
		view.Message, view.AlternateTitle = view.Text.StoreUnavailable, view.AlternateText.StoreUnavailable.Title
	case errors.Is(cause, storefront.ErrProductNotFound):
		view.IconName = "package"
		view.Message, view.AlternateTitle = view.Text.ProductUnavailable, view.AlternateText.ProductUnavailable.Title
		view.ActionURL = locale.buildURL(storefront.BuildPath(username), nil)
	default:
		view.IconName = "cloud-off"
		view.Message, view.AlternateTitle = view.Text.ServerFailure, view.AlternateText.ServerFailure.Title
	}
	view.Title = view.Message.Title
	return executeTemplate(r.errorTemplate, view)
}
