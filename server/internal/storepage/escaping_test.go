package storepage_test

import (
	"encoding/json"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/storefront"
)

func TestSellerTextStaysText(t *testing.T) {
	for _, text := range []string{
		"Polo H&M #2 + envío",
		"<script>",
		`</script></title><script>alert(1)</script>`,
		`" onload="alert(1)' &amp; 50%20 %s {name}`,
	} {
		t.Run(text, func(t *testing.T) {
			f := newFixture(t)
			f.storeInput.Name, f.storeInput.Description = text, text
			f.saveStore()
			product := f.createProduct(text, storefront.ProductChanges{Description: &text})
			listing := f.get(storePath + "?q=" + url.QueryEscape(text))
			productPage := f.get(buildProductPath(product))

			t.Run("in elements", func(t *testing.T) {
				assert.Equal(t, []string{text, text, text}, listing.listTexts("h1, .hero p, .card h3"))
				assert.Equal(t, []string{text, text}, productPage.listTexts("h1, .product-description p"))
				assert.Equal(t, text+" · "+text, productPage.getText("title"))
				assert.NotContains(t, listing.Body.String()+productPage.Body.String(), "<script>")
			})
			t.Run("in attributes", func(t *testing.T) {
				assert.Equal(t, text, listing.getAttribute("input[name=q]", "value"))
				assert.Equal(t, text, productPage.getOpenGraphValue("title"))
			})
			t.Run("in the cart's data", func(t *testing.T) {
				var actual struct{ Products []checkedProduct }
				require.NoError(t, json.Unmarshal([]byte(listing.getText("#cart-config")), &actual))
				assert.Equal(t, text, actual.Products[0].Name)
			})
			t.Run("in structured data", func(t *testing.T) {
				var actual struct{ Name, Description string }
				require.NoError(t, json.Unmarshal([]byte(productPage.getText(`script[type="application/ld+json"]`)), &actual))
				assert.Equal(t, text, actual.Name)
				assert.Equal(t, text, actual.Description)
			})
			t.Run("in WhatsApp links", func(t *testing.T) {
				assert.Contains(t, decodeWhatsAppMessage(t, listing.getAttribute(".hero-contact", "href")), text)
				assert.Contains(t, decodeWhatsAppMessage(t, productPage.getAttribute(".product-actions a", "href")), text)
				assert.Contains(t, decodeWhatsAppMessage(t, f.checkCart(formatLineParameter(product, 1)).OrderURL), text)
			})
		})
	}
}
