// Package storefront holds the rules and queries of sellers' stores and their products.
package storefront

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// PaymentMethod is a way to pay that a seller accepts.
type PaymentMethod string

// The payment methods that a store can list.
const (
	PaymentMethodYape     PaymentMethod = "yape"
	PaymentMethodPlin     PaymentMethod = "plin"
	PaymentMethodTransfer PaymentMethod = "transfer"
	PaymentMethodCash     PaymentMethod = "cash"
)

// Store is a seller's store. An account has at most one.
type Store struct {
	ID       uuid.UUID
	OwnerID  uuid.UUID
	Username string
	Name     string
	// ContactNumber is in E.164 format.
	ContactNumber  string
	Description    string
	PaymentMethods []PaymentMethod `gorm:"serializer:json"`
	// ComplaintsBookURL is the https address of the seller's Libro de Reclamaciones, or empty.
	ComplaintsBookURL string
	LogoPhotoID       *uuid.UUID
	Published         bool
	// UsernameLocked is set by the first publication and never cleared.
	UsernameLocked bool
	// Suspended is set by the operator and overrides Published.
	Suspended bool
	// Version is incremented in the transaction of every change to the store or its products.
	Version   int64
	CreatedAt time.Time
}

// Product is an item that a store sells.
type Product struct {
	ID          uuid.UUID
	StoreID     uuid.UUID
	Name        string
	Description string
	PricePen    decimal.Decimal
	Stock       int
	Visible     bool
	// SourceQuoteID identifies a quote on the owner's phone.
	SourceQuoteID  uuid.NullUUID
	IdempotencyKey *string
	// Photos is ordered by position.
	Photos    []ProductPhoto
	CreatedAt time.Time
}

// PhotoIDs returns the ids of the product's photos, the cover first.
func (p Product) PhotoIDs() []uuid.UUID {
	photoIDs := make([]uuid.UUID, len(p.Photos))
	for index, productPhoto := range p.Photos {
		photoIDs[index] = productPhoto.PhotoID
	}
	return photoIDs
}

// ProductSummary is what a product grid or a cart shows of a product.
type ProductSummary struct {
	ID           uuid.UUID
	Name         string
	PricePen     decimal.Decimal
	Stock        int
	CoverPhotoID uuid.NullUUID
}

// Summarize returns the product's ProductSummary.
func (p Product) Summarize() ProductSummary {
	summary := ProductSummary{ID: p.ID, Name: p.Name, PricePen: p.PricePen, Stock: p.Stock}
	if len(p.Photos) > 0 {
		summary.CoverPhotoID = uuid.NullUUID{UUID: p.Photos[0].PhotoID, Valid: true}
	}
	return summary
}

// ProductPhoto attaches a photo to a product. Position 0 is the cover.
type ProductPhoto struct {
	ProductID uuid.UUID `gorm:"primaryKey"`
	PhotoID   uuid.UUID `gorm:"primaryKey"`
	Position  int
}
