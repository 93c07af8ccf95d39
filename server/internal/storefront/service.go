package storefront

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/clock"
)

// Service implements what owners and the operator do with stores.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// incrementStoreVersion starts every change to products. It invalidates the store's cached pages
// when tx commits, and its row lock serializes the changes to one store.
func incrementStoreVersion(tx *gorm.DB, ownerID uuid.UUID) (storeID uuid.UUID, err error) {
	var store Store
	result := tx.Model(&store).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
		Where("owner_id = ?", ownerID).Update("version", gorm.Expr("version + 1"))
	if result.Error != nil {
		return uuid.Nil, fmt.Errorf("increment store version: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return uuid.Nil, ErrStoreNotFound
	}
	return store.ID, nil
}
