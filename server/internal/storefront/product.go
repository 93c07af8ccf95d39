package storefront

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/photo"
)

// MaxProductsPerStore is the number of products, visible or not, that a store can have.
const MaxProductsPerStore = 500

// ListProducts returns all products in the store of ownerID, newest first.
func (s *Service) ListProducts(ctx context.Context, ownerID uuid.UUID) ([]Product, error) {
	store, err := s.GetStore(ctx, ownerID)
	if err != nil {
		return nil, err
	}
	var products []Product
	if err := queryProducts(s.db.WithContext(ctx), store.ID).Order("created_at DESC, id DESC").Find(&products).Error; err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	return products, nil
}

// CreateProduct adds a product to the store of ownerID. Unless fields says otherwise, it is visible
// when it has a price. A repeated idempotencyKey returns the product that the key first created.
func (s *Service) CreateProduct(
	ctx context.Context, ownerID uuid.UUID, fields ProductChanges, idempotencyKey *string,
) (product Product, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		storeID, err := incrementStoreVersion(tx, ownerID)
		if err != nil {
			return err
		}
		if idempotencyKey != nil {
			product, err = findProduct(queryProducts(tx, storeID).Where("idempotency_key = ?", idempotencyKey))
			if !errors.Is(err, ErrProductNotFound) {
				return err
			}
		}
		product = Product{
			// Version 7 ids are ordered by time, which breaks ties of CreatedAt.
			ID: uuid.Must(uuid.NewV7()), StoreID: storeID, IdempotencyKey: idempotencyKey, CreatedAt: s.clock.Now(),
			Visible: fields.PricePen != nil && fields.PricePen.IsPositive(),
		}
		if err := applyProductChanges(&product, fields); err != nil {
			return err
		}
		if err := insertProduct(tx, &product); err != nil {
			return err
		}
		return s.attachPhotos(tx, ownerID, product)
	})
	return product, err
}

// UpdateProduct changes a product in the store of ownerID.
func (s *Service) UpdateProduct(
	ctx context.Context, ownerID, productID uuid.UUID, changes ProductChanges,
) (product Product, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if product, err = beginProductChange(tx, ownerID, productID); err != nil {
			return err
		}
		if err := applyProductChanges(&product, changes); err != nil {
			return err
		}
		// Save writes every column. Updates would skip false and 0.
		if err := tx.Omit(clause.Associations).Save(&product).Error; err != nil {
			return fmt.Errorf("update product: %w", err)
		}
		if changes.PhotoIDs == nil {
			return nil
		}
		if err := tx.Delete(&ProductPhoto{}, "product_id = ?", product.ID).Error; err != nil {
			return fmt.Errorf("detach photos: %w", err)
		}
		return s.attachPhotos(tx, ownerID, product)
	})
	return product, err
}

// DeleteProduct deletes a product in the store of ownerID. The purge job deletes its photos.
func (s *Service) DeleteProduct(ctx context.Context, ownerID, productID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		product, err := beginProductChange(tx, ownerID, productID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&product).Error; err != nil {
			return fmt.Errorf("delete product: %w", err)
		}
		return nil
	})
}

// queryProducts selects the products of one store with their photos.
func queryProducts(db *gorm.DB, storeID uuid.UUID) *gorm.DB {
	return db.Where("store_id = ?", storeID).
		Preload("Photos", func(photos *gorm.DB) *gorm.DB { return photos.Order("position") })
}

func findProduct(query *gorm.DB) (Product, error) {
	var product Product
	err := query.Take(&product).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Product{}, ErrProductNotFound
	}
	if err != nil {
		return Product{}, fmt.Errorf("read product: %w", err)
	}
	return product, nil
}

// beginProductChange locks the store of ownerID, increments its version and returns its product.
func beginProductChange(tx *gorm.DB, ownerID, productID uuid.UUID) (Product, error) {
	storeID, err := incrementStoreVersion(tx, ownerID)
	if errors.Is(err, ErrStoreNotFound) {
		return Product{}, ErrProductNotFound
	}
	if err != nil {
		return Product{}, err
	}
	return findProduct(queryProducts(tx, storeID).Where("id = ?", productID))
}

func insertProduct(tx *gorm.DB, product *Product) error {
	var productCount int64
	if err := tx.Model(&Product{}).Where("store_id = ?", product.StoreID).Count(&productCount).Error; err != nil {
		return fmt.Errorf("count products: %w", err)
	}
	if productCount >= MaxProductsPerStore {
		return ErrProductLimitReached
	}
	if err := tx.Omit(clause.Associations).Create(product).Error; err != nil {
		return fmt.Errorf("insert product: %w", err)
	}
	return nil
}

func (s *Service) attachPhotos(tx *gorm.DB, ownerID uuid.UUID, product Product) error {
	if len(product.Photos) == 0 {
		return nil
	}
	if err := photo.RetainPhotos(tx, ownerID, product.PhotoIDs(), s.clock.Now()); err != nil {
		return err
	}
	if err := tx.Create(product.Photos).Error; err != nil {
		return fmt.Errorf("attach photos: %w", err)
	}
	return nil
}
