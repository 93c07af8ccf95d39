package storepage_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/storefront"
)

type checkedProduct struct {
	Name        string
	PriceCents  int64
	MaxQuantity int
}

type cartCheck struct {
	Products []checkedProduct
	OrderURL string
}

func formatLineParameter(product storefront.Product, quantity int) string {
	return fmt.Sprintf("line=%s:%d", product.ID, quantity)
}

func (f *fixture) checkCart(parameters ...string) cartCheck {
	f.t.Helper()
	result := f.get(storePath + "/cart.json?" + strings.Join(parameters, "&"))
	require.Equal(f.t, http.StatusOK, result.Code)
	require.Equal(f.t, "no-store", result.Header().Get("Cache-Control"))
	var check cartCheck
	require.NoError(f.t, json.Unmarshal(result.Body.Bytes(), &check))
	return check
}

func TestCartCheckBuildsOneMessageInCartOrder(t *testing.T) {
	f := newFixture(t)
	cable := f.createProduct("Cable", storefront.ProductChanges{PricePen: parsePrice("0.10")})
	watch := f.createProduct("Reloj", storefront.ProductChanges{PricePen: parsePrice("599.95")})

	check := f.checkCart(formatLineParameter(cable, 3), formatLineParameter(watch, 2))

	expected := "Hola, quiero hacer este pedido:\n\n3 × Cable: S/ 0.30\n2 × Reloj: S/ 1,199.90\n\nTotal: S/ 1,200.20\n\n" + baseURL + storePath
	assert.Equal(t, expected, decodeWhatsAppMessage(t, check.OrderURL))
}

func TestCartCheckWritesTheMessageInThePageLanguage(t *testing.T) {
	f := newFixture(t)

	check := f.checkCart("lang=en", formatLineParameter(f.createProduct("Reloj"), 1))

	assert.Contains(t, decodeWhatsAppMessage(t, check.OrderURL), "Hi, I'd like to place this order:")
}

func TestCartCheckLimitsAQuantityToTheStock(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct("Reloj", storefront.ProductChanges{Stock: new(2)})

	check := f.checkCart(formatLineParameter(product, 5))

	assert.Equal(t, []checkedProduct{{Name: "Reloj", PriceCents: 8900, MaxQuantity: 2}}, check.Products)
	assert.Contains(t, decodeWhatsAppMessage(t, check.OrderURL), "2 × Reloj: S/ 178.00")
}

func TestCartCheckDoesNotOrderASoldOutProduct(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct("Reloj", storefront.ProductChanges{Stock: new(0)})

	check := f.checkCart(formatLineParameter(product, 1))

	assert.Equal(t, cartCheck{Products: []checkedProduct{{Name: "Reloj", PriceCents: 8900}}}, check)
}

func TestCartCheckOmitsHiddenAndForeignProducts(t *testing.T) {
	f := newFixture(t)
	hidden := f.createProduct("Lámpara", storefront.ProductChanges{Visible: new(false)})
	foreign := f.createStore("otra-tienda").createProduct("Mochila")

	check := f.checkCart(formatLineParameter(hidden, 1), formatLineParameter(foreign, 1))

	assert.Equal(t, cartCheck{Products: []checkedProduct{}}, check)
}

func TestCartCheckWithoutLinesReturnsNoProducts(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Reloj")

	assert.Equal(t, cartCheck{Products: []checkedProduct{}}, f.checkCart())
}

func TestCartCheckRejectsInvalidLines(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct("Reloj")
	for name, query := range map[string]string{
		"malformed id":       "line=123:1",
		"missing quantity":   "line=" + product.ID.String(),
		"zero quantity":      formatLineParameter(product, 0),
		"quantity over 9999": formatLineParameter(product, 10_000),
		"more than 50 lines": strings.Repeat(formatLineParameter(product, 1)+"&", 51),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, http.StatusBadRequest, f.get(storePath+"/cart.json?"+query).Code)
		})
	}
}
