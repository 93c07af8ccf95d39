package storepage_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"arribo/server/internal/storefront"
)

func TestProductPageShowsPhotosInOrder(t *testing.T) {
	f := newFixture(t)
	secondPhotoID, coverID := f.createPhoto(), f.createPhoto()
	product := f.createProduct("Reloj", storefront.ProductChanges{PhotoIDs: &[]uuid.UUID{coverID, secondPhotoID}})

	page := f.get(buildProductPath(product))

	assert.Equal(t, "/photos/"+coverID.String()+"/large", page.getAttribute("#photo-1", "href"))
	assert.Equal(t, "/photos/"+secondPhotoID.String()+"/large", page.getAttribute("#photo-2", "href"))
}

func TestProductPageLinksToAnOrderOfOneUnit(t *testing.T) {
	f := newFixture(t)
	path := buildProductPath(f.createProduct("Reloj", storefront.ProductChanges{PricePen: parsePrice("1234.5")}))

	link := f.get(path).getAttribute(".product-actions a", "href")

	expected := "Hola, quiero hacer este pedido:\n\n1 × Reloj: S/ 1,234.50\n\nTotal: S/ 1,234.50\n\n" + baseURL + path
	assert.Equal(t, expected, decodeWhatsAppMessage(t, link))
}

func TestSoldOutProductPageAsksAboutStockInsteadOfOrdering(t *testing.T) {
	f := newFixture(t)
	path := buildProductPath(f.createProduct("Reloj", storefront.ProductChanges{Stock: new(0)}))

	page := f.get(path)

	assert.Zero(t, page.Find(".product-actions button").Length())
	assert.Equal(t, "Hola, ¿volverás a tener Reloj?\n\n"+baseURL+path,
		decodeWhatsAppMessage(t, page.getAttribute(".product-actions a", "href")))
}

func TestProductPageSuggestsOtherVisibleProductsInStock(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Parlante")
	f.createProduct("Mochila", storefront.ProductChanges{Stock: new(0)})
	f.createProduct("Lámpara", storefront.ProductChanges{Visible: new(false)})

	page := f.get(buildProductPath(f.createProduct("Reloj")))

	assert.Equal(t, []string{"Parlante"}, page.listProductNames())
}

func TestUnavailableProductIsA404ThatLinksToTheStore(t *testing.T) {
	f := newFixture(t)
	for name, path := range map[string]string{
		"hidden":           buildProductPath(f.createProduct("Lámpara", storefront.ProductChanges{Visible: new(false)})),
		"in another store": buildProductPath(f.createStore("otra-tienda").createProduct("Lámpara")),
		"unknown":          storePath + "/products/" + uuid.Nil.String(),
		"malformed":        storePath + "/products/123",
	} {
		t.Run(name, func(t *testing.T) {
			page := f.get(path)

			assert.Equal(t, http.StatusNotFound, page.Code)
			assert.Equal(t, "Producto no disponible", page.getText("h1"))
			assert.Equal(t, storePath, page.getAttribute("a.button", "href"))
			assert.NotContains(t, page.Body.String(), "Lámpara")
		})
	}
}

func TestProductPageHasStructuredData(t *testing.T) {
	f := newFixture(t)
	photoID := f.createPhoto()
	product := f.createProduct("Reloj", storefront.ProductChanges{
		Description: new("Sumergible"), Stock: new(0), PhotoIDs: &[]uuid.UUID{photoID},
	})

	actual := f.get(buildProductPath(product)).getText(`script[type="application/ld+json"]`)

	assert.JSONEq(t, `{
		"@context": "https://schema.org",
		"@type": "Product",
		"sku": "`+product.ID.String()+`",
		"name": "Reloj",
		"description": "Sumergible",
		"image": ["`+baseURL+`/photos/`+photoID.String()+`/large"],
		"offers": {
			"@type": "Offer",
			"url": "`+baseURL+buildProductPath(product)+`",
			"price": "89.00",
			"priceCurrency": "PEN",
			"availability": "https://schema.org/OutOfStock",
			"seller": {"@type": "Organization", "name": "Tecno Sur"}
		}
	}`, actual)
}

func TestProductLinkPreviewHasPriceAndAbsoluteURLs(t *testing.T) {
	f := newFixture(t)
	photoID := f.createPhoto()
	product := f.createProduct("Reloj", storefront.ProductChanges{
		Description: new("Sumergible.\nCon GPS."), PhotoIDs: &[]uuid.UUID{photoID},
	})

	page := f.get(buildProductPath(product) + "?fbclid=123")

	assert.Equal(t, "Reloj", page.getOpenGraphValue("title"))
	assert.Equal(t, "S/ 89.00 · Sumergible. Con GPS.", page.getOpenGraphValue("description"))
	assert.Equal(t, baseURL+buildProductPath(product), page.getOpenGraphValue("url"))
	assert.Equal(t, baseURL+"/photos/"+photoID.String()+"/preview", page.getOpenGraphValue("image"))
}

func TestStoreLinkPreviewPrefersTheLogo(t *testing.T) {
	f := newFixture(t)
	f.createProduct("Reloj", storefront.ProductChanges{PhotoIDs: &[]uuid.UUID{f.createPhoto()}})
	f.storeInput.LogoPhotoID = new(f.createPhoto())
	f.saveStore()

	assert.Equal(t, baseURL+"/photos/"+f.storeInput.LogoPhotoID.String()+"/preview", f.get(storePath).getOpenGraphValue("image"))
}

func TestStoreLinkPreviewWithoutLogoUsesTheFirstCover(t *testing.T) {
	f := newFixture(t)
	photoID := f.createPhoto()
	f.createProduct("Reloj", storefront.ProductChanges{PhotoIDs: &[]uuid.UUID{photoID}})
	f.createProduct("Mochila")

	assert.Equal(t, baseURL+"/photos/"+photoID.String()+"/preview", f.get(storePath).getOpenGraphValue("image"))
}

func TestLinkPreviewWithoutPhotosUsesADefaultJPEG(t *testing.T) {
	f := newFixture(t)

	image := f.get(strings.TrimPrefix(f.get(storePath).getOpenGraphValue("image"), baseURL))

	assert.Equal(t, "image/jpeg", http.DetectContentType(image.Body.Bytes()))
	assert.Less(t, image.Body.Len(), 300_000)
}
