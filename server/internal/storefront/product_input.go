package storefront

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"arribo/server/internal/validation"
)

// ProductChanges holds the fields to set on a product. A nil field is left as it is. The API's
// schema bounds the length and range of each.
type ProductChanges struct {
	Name        *string
	Description *string
	PricePen    *decimal.Decimal
	Stock       *int
	// PhotoIDs holds distinct photos, the cover first.
	PhotoIDs *[]uuid.UUID
	Visible  *bool
	// SourceQuoteID clears the product's source quote when it is not Valid.
	SourceQuoteID *uuid.NullUUID
}

// applyProductChanges changes product and validates the result.
func applyProductChanges(product *Product, changes ProductChanges) error {
	assignIfPresent(&product.Name, changes.Name)
	assignIfPresent(&product.Description, changes.Description)
	assignIfPresent(&product.PricePen, changes.PricePen)
	assignIfPresent(&product.Stock, changes.Stock)
	assignIfPresent(&product.Visible, changes.Visible)
	assignIfPresent(&product.SourceQuoteID, changes.SourceQuoteID)
	product.Description = normalizeParagraphs(product.Description)
	if changes.PhotoIDs != nil {
		product.Photos = nil
		for position, photoID := range *changes.PhotoIDs {
			product.Photos = append(product.Photos, ProductPhoto{ProductID: product.ID, PhotoID: photoID, Position: position})
		}
	}

	var nameCode, priceCode validation.Code
	product.Name, nameCode = parseName(product.Name)
	if product.Visible && !product.PricePen.IsPositive() {
		priceCode = validation.PriceRequired
	}
	return validation.CollectErrors([]validation.FieldError{{Field: "name", Code: nameCode}, {Field: "pricePen", Code: priceCode}})
}

func assignIfPresent[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}
