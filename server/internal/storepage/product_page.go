package storepage

import (
	"cmp"
	"fmt"

	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

const maxPreviewDescriptionLength = 160

type productView struct {
	pageView
	Store       storeView
	Cart        cartConfig
	Preview     linkPreview
	Product     productCard
	Description string
	Photos      []photoView
	// MessageURL orders one unit on WhatsApp, or asks about the stock of a sold-out product.
	MessageURL     string
	OtherCards     []productCard
	StructuredData map[string]any
}

type photoView struct {
	// Number starts at 1.
	Number       int
	Label        string
	ThumbnailURL string
	MediumURL    string
	LargeURL     string
}

func (r *renderer) renderProduct(locale locale, store storefront.Store, product storefront.Product, otherProducts []storefront.ProductSummary) (*document, error) {
	path := buildProductPath(store.Username, product.ID)
	summary := product.Summarize()
	card := newProductCard(locale, store.Username, summary)
	preview := linkPreview{
		Type:        "product",
		Title:       product.Name,
		Description: summarizeText(card.Price+" · "+cmp.Or(product.Description, store.Name), maxPreviewDescriptionLength),
		URL:         r.baseURL + path,
		ImageURL:    r.selectPreviewImageURL(buildCoverPath(summary, photo.SizePreview), buildLogoPath(store, photo.SizePreview)),
	}
	message := formatOrderMessage(locale.text, []orderLine{{product: summary, quantity: 1}}, preview.URL)
	if card.IsSoldOut {
		message = fmt.Sprintf(locale.text.StockMessageFormat, product.Name, preview.URL)
	}

	view := productView{
		pageView:       newPageView(locale, path, nil),
		Store:          newStoreView(locale, store),
		Cart:           newCartConfig(locale, store, append(otherProducts, summary)),
		Preview:        preview,
		Product:        card,
		Description:    product.Description,
		Photos:         newPhotoViews(locale.text, product.Photos),
		MessageURL:     buildMessageURL(store.ContactNumber, message),
		StructuredData: r.buildStructuredData(store, product),
	}
	view.Title = product.Name + " · " + store.Name
	view.IsIndexable = true
	for _, otherProduct := range otherProducts {
		view.OtherCards = append(view.OtherCards, newProductCard(locale, store.Username, otherProduct))
	}
	return executeTemplate(r.productTemplate, view)
}

func newPhotoViews(text *messages, photos []storefront.ProductPhoto) []photoView {
	views := make([]photoView, len(photos))
	for index, productPhoto := range photos {
		views[index] = photoView{
			Number:       index + 1,
			Label:        fmt.Sprintf(text.PhotoFormat, index+1, len(photos)),
			ThumbnailURL: photo.BuildPath(productPhoto.PhotoID, photo.SizeThumbnail),
			MediumURL:    photo.BuildPath(productPhoto.PhotoID, photo.SizeMedium),
			LargeURL:     photo.BuildPath(productPhoto.PhotoID, photo.SizeLarge),
		}
	}
	return views
}

// buildStructuredData returns a schema.org Product in JSON-LD form.
func (r *renderer) buildStructuredData(store storefront.Store, product storefront.Product) map[string]any {
	availability := "https://schema.org/InStock"
	if product.Stock == 0 {
		availability = "https://schema.org/OutOfStock"
	}
	imageURLs := make([]string, len(product.Photos))
	for index, productPhoto := range product.Photos {
		imageURLs[index] = r.baseURL + photo.BuildPath(productPhoto.PhotoID, photo.SizeLarge)
	}
	return map[string]any{
		"@context":    "https://schema.org",
		"@type":       "Product",
		"sku":         product.ID,
		"name":        product.Name,
		"description": cmp.Or(product.Description, product.Name),
		"image":       imageURLs,
		"offers": map[string]any{
			"@type":         "Offer",
			"url":           r.baseURL + buildProductPath(store.Username, product.ID),
			"price":         product.PricePen.StringFixed(2),
			"priceCurrency": "PEN",
			"availability":  availability,
			"seller":        map[string]any{"@type": "Organization", "name": store.Name},
		},
	}
}
