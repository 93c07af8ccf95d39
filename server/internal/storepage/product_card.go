package storepage

import (
	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

const (
	// maxLowStock is the highest stock at which a page says how many units are left.
	maxLowStock = 3
	// placeholderTintCount is the number of .tint-N classes in the style sheet.
	placeholderTintCount = 4
)

// productCard is the data of a product in a grid.
type productCard struct {
	ID        string
	Name      string
	Text      *messages
	URL       string
	Price     string
	IsSoldOut bool
	// ThumbnailURL is empty when the product has no photo.
	ThumbnailURL string
	// LowStockLabel is empty unless few units are left.
	LowStockLabel string
	// TintIndex selects the color that stands in for a missing photo.
	TintIndex int
	// HasPriority makes the photo load at once instead of lazily.
	HasPriority bool
}

func newProductCard(locale locale, username string, product storefront.ProductSummary) productCard {
	card := productCard{
		ID:           product.ID.String(),
		Name:         product.Name,
		ThumbnailURL: buildCoverPath(product, photo.SizeThumbnail),
		Text:         locale.text,
		URL:          locale.buildURL(buildProductPath(username, product.ID), nil),
		Price:        formatPen(product.PricePen),
		IsSoldOut:    product.Stock == 0,
		TintIndex:    int(product.ID[len(product.ID)-1]) % placeholderTintCount,
	}
	if !card.IsSoldOut && product.Stock <= maxLowStock {
		card.LowStockLabel = locale.text.LowStock.FormatCount(product.Stock)
	}
	return card
}

// buildCoverPath returns "" when the product has no photo.
func buildCoverPath(product storefront.ProductSummary, size photo.Size) string {
	if !product.CoverPhotoID.Valid {
		return ""
	}
	return photo.BuildPath(product.CoverPhotoID.UUID, size)
}
