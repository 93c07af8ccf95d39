package storepage

import (
	"errors"
	"net/url"
	"strings"

	"arribo/server/internal/storefront"
)

type errorView struct {
	pageView
	IconName       string
	Message        stateMessage
	AlternateTitle string
	ActionURL      string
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
		view.ActionURL = locale.buildURL(buildStorePath(username), nil)
	default:
		view.IconName = "cloud-off"
		view.Message, view.AlternateTitle = view.Text.ServerFailure, view.AlternateText.ServerFailure.Title
	}
	view.Title = view.Message.Title
	return executeTemplate(r.errorTemplate, view)
}
