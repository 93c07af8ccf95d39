package storepage

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

// With these limits, a cart of the highest prices totals fewer than 2^53 cents, so the script's
// integer arithmetic is exact.
const (
	maxCartLineCount    = 50
	maxCartLineQuantity = 9999
)

// cartConfig is the data that a page passes to the cart script.
type cartConfig struct {
	StoreID      uuid.UUID          `json:"storeId"`
	CheckURL     string             `json:"checkUrl"`
	MaxLineCount int                `json:"maxLineCount"`
	Messages     cartScriptMessages `json:"messages"`
	// Products holds those that the page shows.
	Products []cartProduct `json:"products"`
}

// cartProduct is what the cart script knows of a product.
type cartProduct struct {
	ID         uuid.UUID `json:"id"`
	Name       string    `json:"name"`
	PriceCents int64     `json:"priceCents"`
	// MaxQuantity is 0 when the product is sold out.
	MaxQuantity int `json:"maxQuantity"`
	// ThumbnailURL is empty when the product has no photo.
	ThumbnailURL string `json:"thumbnailUrl"`
}

// cartCheck is the current state of a cart's products.
type cartCheck struct {
	// Products omits any that is not a visible product of the store.
	Products []cartProduct `json:"products"`
	// OrderURL orders what is in stock at current prices. It is empty when nothing is in stock.
	OrderURL string `json:"orderUrl"`
}

func newCartConfig(locale locale, store storefront.Store, products []storefront.ProductSummary) cartConfig {
	return cartConfig{
		StoreID:      store.ID,
		CheckURL:     locale.buildURL(storefront.BuildPath(store.Username)+"/cart.json", nil),
		MaxLineCount: maxCartLineCount,
		Messages:     locale.text.CartScript,
		Products:     newCartProducts(products),
	}
}

func newCartProducts(products []storefront.ProductSummary) []cartProduct {
	cartProducts := make([]cartProduct, len(products))
	for index, product := range products {
		cartProducts[index] = cartProduct{
			ID:           product.ID,
			Name:         product.Name,
			PriceCents:   convertToCents(product.PricePen),
			MaxQuantity:  min(product.Stock, maxCartLineQuantity),
			ThumbnailURL: buildCoverPath(product, photo.SizeThumbnail),
		}
	}
	return cartProducts
}

// serveCartCheck takes only ids and quantities from the browser. Names and prices in the order come
// from the database, so an old cart cannot order at old data.
func (h *Handler) serveCartCheck(c echo.Context, version storefront.StoreVersion) error {
	productIDs, quantities, err := parseCartLines(c.QueryParams()["line"])
	if err != nil {
		return c.String(http.StatusBadRequest, err.Error())
	}
	store, err := h.catalog.FindStore(c.Request().Context(), version.StoreID)
	if err != nil {
		return err
	}
	products, err := h.catalog.FindProducts(c.Request().Context(), store.ID, productIDs)
	if err != nil {
		return err
	}
	slices.SortFunc(products, func(a, b storefront.ProductSummary) int {
		return slices.Index(productIDs, a.ID) - slices.Index(productIDs, b.ID)
	})

	check := cartCheck{Products: newCartProducts(products)}
	var lines []orderLine
	for _, product := range products {
		if product.Stock > 0 {
			lines = append(lines, orderLine{product: product, quantity: min(quantities[product.ID], product.Stock)})
		}
	}
	if len(lines) > 0 {
		message := formatOrderMessage(negotiateLocale(c).text, lines, h.renderer.baseURL+storefront.BuildPath(store.Username))
		check.OrderURL = buildMessageURL(store.ContactNumber, message)
	}
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return c.JSON(http.StatusOK, check)
}

// parseCartLines parses values of the form "productID:quantity". The ids keep the order of values.
func parseCartLines(values []string) (productIDs []uuid.UUID, quantities map[uuid.UUID]int, err error) {
	if len(values) > maxCartLineCount {
		return nil, nil, fmt.Errorf("expected at most %d line parameters, got %d", maxCartLineCount, len(values))
	}
	quantities = make(map[uuid.UUID]int, len(values))
	for index, value := range values {
		idText, quantityText, _ := strings.Cut(value, ":")
		productID, idErr := uuid.Parse(idText)
		quantity, quantityErr := strconv.Atoi(quantityText)
		if idErr != nil || quantityErr != nil || quantity < 1 || quantity > maxCartLineQuantity {
			return nil, nil, fmt.Errorf("line parameter %d: expected a UUID, a colon and a quantity from 1 to %d",
				index+1, maxCartLineQuantity)
		}
		productIDs = append(productIDs, productID)
		quantities[productID] = quantity
	}
	return productIDs, quantities, nil
}
