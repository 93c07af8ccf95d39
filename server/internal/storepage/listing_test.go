package storepage_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"arribo/server/internal/storefront"
)

func TestListingShowsOnlyVisibleProductsOfTheStore(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Reloj")
	f.createProduct("Lámpara", storefront.ProductChanges{Visible: new(false)})
	f.createStore("otra-tienda").createProduct("Mochila")

	page := f.get(storePath)

	assert.Equal(t, http.StatusOK, page.Code)
	assert.Equal(t, []string{"Reloj"}, page.listProductNames())
}

func TestListingOrdersNewestFirstAndSoldOutLast(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Reloj")
	f.createProduct("Parlante")
	f.createProduct("Mochila", storefront.ProductChanges{Stock: new(0)})

	assert.Equal(t, []string{"Parlante", "Reloj", "Mochila"}, f.get(storePath).listProductNames())
}

func TestListingShowsStockState(t *testing.T) {
	f := newFixture(t)
	product := f.createProduct("Reloj")
	for _, testCase := range []struct {
		stock               int
		expectedLabel       string
		expectedButtonCount int
	}{{0, "Agotado", 0}, {1, "Última unidad", 1}, {3, "Quedan 3", 1}, {4, "", 1}} {
		f.updateProduct(product, storefront.ProductChanges{Stock: &testCase.stock})

		page := f.get(storePath)

		assert.Equal(t, testCase.expectedLabel, page.getText(".card .chip"), "stock %d", testCase.stock)
		assert.Equal(t, testCase.expectedButtonCount, page.Find(".card button").Length(), "stock %d", testCase.stock)
	}
}

func TestListingShowsTheCoverPhoto(t *testing.T) {
	f := newFixture(t)
	secondPhotoID, coverID := f.createPhoto(), f.createPhoto()
	f.createProduct("Reloj", storefront.ProductChanges{PhotoIDs: &[]uuid.UUID{coverID, secondPhotoID}})

	assert.Equal(t, "/photos/"+coverID.String()+"/thumbnail", f.get(storePath).getAttribute(".card img", "src"))
}

func TestListingShowsOptionalStoreSettings(t *testing.T) {
	f := newFixture(t)
	f.storeInput.Description = "Envíos a todo el Perú"
	f.storeInput.LogoPhotoID = new(f.createPhoto())
	f.storeInput.PaymentMethods = []storefront.PaymentMethod{"yape", "plin", "transfer", "cash"}
	f.storeInput.ComplaintsBookURL = "https://example.com/libro?tienda=1"
	f.saveStore()

	page := f.get(storePath)

	assert.Equal(t, "Envíos a todo el Perú", page.getText(".hero p"))
	assert.Equal(t, "/photos/"+f.storeInput.LogoPhotoID.String()+"/thumbnail", page.getAttribute("img.logo", "src"))
	assert.Equal(t, []string{"Yape", "Plin", "Transferencia", "Efectivo"}, page.listTexts(".payment-methods li"))
	assert.Equal(t, "Libro de Reclamaciones", page.getText(`a[href="https://example.com/libro?tienda=1"]`))
}

func TestListingOmitsAbsentStoreSettings(t *testing.T) {
	page := newFixture(t).get(storePath)

	assert.Equal(t, "TS", page.getText(".logo"))
	assert.NotContains(t, page.getText("footer"), "Medios de pago")
	assert.NotContains(t, page.getText("footer"), "Libro de Reclamaciones")
}

func TestContactButtonOpensTheStoreChat(t *testing.T) {
	link := newFixture(t).get(storePath).getAttribute(".hero-contact", "href")

	assert.Equal(t, "Hola, vi tu tienda Tecno Sur y tengo una consulta.", decodeWhatsAppMessage(t, link))
}

func TestEmptyStoreShowsAnEmptyStateWithoutSearch(t *testing.T) {
	page := newFixture(t).get(storePath)

	assert.Equal(t, "Aún no hay productos", page.getText("main h2"))
	assert.Zero(t, page.Find("form").Length())
}

func TestPagination(t *testing.T) {
	f := newFixture(t)
	f.createProducts(49)
	for _, testCase := range []struct {
		query, expectedFirstName, expectedPreviousURL, expectedNextURL string
		expectedCount                                                  int
	}{
		{"", "Producto 1", "", storePath + "?page=2", 24},
		{"?page=2", "Producto 25", storePath, storePath + "?page=3", 24},
		{"?page=3", "Producto 49", storePath + "?page=2", "", 1},
		{"?page=9223372036854775807", "Producto 49", storePath + "?page=2", "", 1},
		{"?page=-1", "Producto 1", "", storePath + "?page=2", 24},
		{"?page=abc", "Producto 1", "", storePath + "?page=2", 24},
		{"?q=producto&lang=en", "Producto 1", "", storePath + "?lang=en&page=2&q=producto", 24},
	} {
		t.Run(testCase.query, func(t *testing.T) {
			page := f.get(storePath + testCase.query)

			assert.Len(t, page.listProductNames(), testCase.expectedCount)
			assert.Equal(t, testCase.expectedFirstName, page.getText(".card h3"))
			assert.Equal(t, testCase.expectedPreviousURL, page.getAttribute("a[rel=prev]", "href"))
			assert.Equal(t, testCase.expectedNextURL, page.getAttribute("a[rel=next]", "href"))
		})
	}
}

func TestOneFullPageHasNoPagination(t *testing.T) {
	f := newFixture(t)
	f.createProducts(storefront.PublicPageSize)

	assert.Zero(t, f.get(storePath).Find("nav").Length())
}

func TestSearch(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Audífonos Bluetooth")
	f.createProduct("Polo 100% algodon", storefront.ProductChanges{Description: new("Para NIÑOS")})
	f.createProduct(`Cable USB_C 1\2`)
	f.createProduct("Luces LED")
	f.createProduct("Lápiz táctil")
	f.createProduct("Audífonos ocultos", storefront.ProductChanges{Visible: new(false)})
	for _, testCase := range []struct {
		name, searchText string
		expected         []string
	}{
		{"ignores case and accents of the name", "AUDIFONOS", []string{"Audífonos Bluetooth"}},
		{"ignores accents of the search", "ALGODÓN", []string{"Polo 100% algodon"}},
		{"accepts decomposed accents", "audi\u0301fonos", []string{"Audífonos Bluetooth"}},
		{"matches words in any order", "  blue\u00a0audí ", []string{"Audífonos Bluetooth"}},
		{"matches the description", "ninos", []string{"Polo 100% algodon"}},
		{"matches the singular of a plural", "cables, usb", []string{`Cable USB_C 1\2`}},
		{"matches the plural of a word in z", "luz", []string{"Luces LED"}},
		{"matches the singular of a word in ces", "LAPICES", []string{"Lápiz táctil"}},
		{"ignores surrounding punctuation", "¿“polo”?", []string{"Polo 100% algodon"}},
		{"requires every word", "polo bluetooth", nil},
		{"treats percent as text", "%", []string{"Polo 100% algodon"}},
		{"treats underscore as text", "_", []string{`Cable USB_C 1\2`}},
		{"treats backslash as text", `\`, []string{`Cable USB_C 1\2`}},
		{"treats quotes and placeholders as text", "' ? @name", nil},
		{"skips control characters", "polo\x00\u200e", []string{"Polo 100% algodon"}},
		{"accepts invalid UTF-8", "\xff", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			page := f.get(storePath + "?q=" + url.QueryEscape(testCase.searchText))

			assert.Equal(t, http.StatusOK, page.Code)
			assert.ElementsMatch(t, testCase.expected, page.listProductNames())
		})
	}
}

func TestSearchWithoutMatchesLinksToAllProducts(t *testing.T) {
	page := newFixture(t).get(storePath + "?q=drone")

	assert.Equal(t, "No encontramos ese producto", page.getText("main .state h3"))
	assert.Equal(t, storePath, page.getAttribute("main .state a", "href"))
}

func TestSearchWithoutMatchesLinksToAMessageWithTheSearch(t *testing.T) {
	link := newFixture(t).get(storePath+"?q=drone").getAttribute("main .state a.secondary", "href")

	assert.Contains(t, decodeWhatsAppMessage(t, link), "busqué “drone” en tu tienda")
}

func TestSearchIsTruncatedTo80Characters(t *testing.T) {
	page := newFixture(t).get(storePath + "?q=" + url.QueryEscape(strings.Repeat("ñ", 500)))

	assert.Equal(t, strings.Repeat("ñ", 80), page.getAttribute("input[name=q]", "value"))
}
