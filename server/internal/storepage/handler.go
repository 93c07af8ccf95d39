// Package storepage serves the public web pages of sellers' stores.
package storepage

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"arribo/server/internal/storefront"
)

const otherProductCount = 4

// Handler serves the store pages, the cart check and the pages' assets.
type Handler struct {
	catalog  *storefront.PublicCatalog
	assets   *assetBundle
	renderer *renderer
	cache    *pageCache
}

// NewHandler returns a Handler whose absolute URLs start with publicBaseURL.
func NewHandler(catalog *storefront.PublicCatalog, publicBaseURL string) (*Handler, error) {
	assets, err := loadAssetBundle()
	if err != nil {
		return nil, err
	}
	return &Handler{
		catalog:  catalog,
		assets:   assets,
		renderer: newRenderer(publicBaseURL, assets),
		cache:    newPageCache(maxPageCacheBytes),
	}, nil
}

// Register adds the handler's routes to router.
func (h *Handler) Register(router *echo.Echo) {
	storeRoutes := map[string]storeHandlerFunc{
		"/@:username":                     h.serveListing,
		"/@:username/products/:productId": h.serveProduct,
		"/@:username/cart.json":           h.serveCartCheck,
		"/@:username/*":                   redirectToListing,
		// Some apps percent-encode the @ of a link. redirectToCanonicalPath decodes it.
		"/%40:username": redirectToListing,
	}
	for path, serve := range storeRoutes {
		router.GET(path, h.requireStore(serve), setContentSecurityPolicy, redirectToCanonicalPath, h.renderErrors)
	}
	router.GET(assetPathPrefix+":fingerprint/:name", h.assets.serveAsset)
	router.Use(h.handleUnknownPaths)
}

type storeHandlerFunc func(c echo.Context, version storefront.StoreVersion) error

// requireStore reads the store's version on every request, so that unpublishing, suspension and any
// other change take effect at once on every replica.
func (h *Handler) requireStore(serve storeHandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		version, err := h.catalog.FindStoreVersion(c.Request().Context(), c.Param("username"))
		if err != nil {
			return err
		}
		return serve(c, version)
	}
}

func (h *Handler) serveListing(c echo.Context, version storefront.StoreVersion) error {
	key := newPageKey(c, version)
	key.searchText, key.pageNumber = parseSearchText(c), parsePageNumber(c)
	return h.serveCachedPage(c, key, h.loadListingPage)
}

func (h *Handler) loadListingPage(ctx context.Context, key pageKey) (*document, error) {
	store, err := h.catalog.FindStore(ctx, key.storeVersion.StoreID)
	if err != nil {
		return nil, err
	}
	listing, err := h.catalog.SearchProducts(ctx, store.ID, key.searchText, key.pageNumber)
	if err != nil {
		return nil, err
	}
	return h.renderer.renderListing(key.locale, store, listing, key.searchText)
}

func (h *Handler) serveProduct(c echo.Context, version storefront.StoreVersion) error {
	productID, err := uuid.Parse(c.Param("productId"))
	if err != nil {
		return storefront.ErrProductNotFound
	}
	key := newPageKey(c, version)
	key.productID = productID
	return h.serveCachedPage(c, key, h.loadProductPage)
}

func (h *Handler) loadProductPage(ctx context.Context, key pageKey) (*document, error) {
	store, err := h.catalog.FindStore(ctx, key.storeVersion.StoreID)
	if err != nil {
		return nil, err
	}
	product, err := h.catalog.FindProduct(ctx, store.ID, key.productID)
	if err != nil {
		return nil, err
	}
	otherProducts, err := h.catalog.ListOtherProducts(ctx, product, otherProductCount)
	if err != nil {
		return nil, err
	}
	return h.renderer.renderProduct(key.locale, store, product, otherProducts)
}

func (h *Handler) serveCachedPage(c echo.Context, key pageKey, render renderFunc) error {
	page, err := h.cache.getOrRender(c.Request().Context(), key, render)
	if err != nil {
		return err
	}
	header := c.Response().Header()
	header.Set(echo.HeaderCacheControl, "no-cache")
	header.Add(echo.HeaderVary, "Accept-Language")
	return page.send(c, http.StatusOK)
}

func redirectToListing(c echo.Context, _ storefront.StoreVersion) error {
	return redirectToStore(c, c.Param("username"))
}

func redirectToStore(c echo.Context, username string) error {
	return c.Redirect(http.StatusFound, negotiateLocale(c).buildURL(storefront.BuildPath(username), nil))
}
