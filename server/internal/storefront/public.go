package storefront

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PublicPageSize is the number of products in one page of a public listing.
const PublicPageSize = 24

const (
	publicStoreCondition = "published AND NOT suspended"
	// publicProductOrder lists products in stock before sold-out ones, each group newest first.
	publicProductOrder = "stock = 0, created_at DESC, id DESC"
	summaryColumns     = "id, name, price_pen, stock, " +
		"(SELECT photo_id FROM product_photos WHERE product_id = products.id AND position = 0) AS cover_photo_id"
)

// PublicCatalog reads what a visitor may see: stores that are published and not suspended, and
// their visible products.
type PublicCatalog struct {
	db *gorm.DB
}

// StoreVersion identifies one state of a store and its products.
type StoreVersion struct {
	StoreID uuid.UUID
	Number  int64
}

// PublicListing is one page of the visible products that match a search.
type PublicListing struct {
	Products []ProductSummary
	// MatchCount is the number of matching products in all pages.
	MatchCount int
	// PageNumber starts at 1.
	PageNumber int
	// PageCount is at least 1, also when nothing matches.
	PageCount int
}

// NewPublicCatalog returns a PublicCatalog that reads from db.
func NewPublicCatalog(db *gorm.DB) *PublicCatalog {
	return &PublicCatalog{db: db}
}

// FindStoreVersion returns ErrStoreNotFound when the store is unknown, unpublished or suspended.
// It is the only query of a request for a cached page, so it skips GORM's model mapping.
func (c *PublicCatalog) FindStoreVersion(ctx context.Context, username string) (StoreVersion, error) {
	// A URL can hold bytes that PostgreSQL rejects in text.
	if !usernamePattern.MatchString(username) {
		return StoreVersion{}, ErrStoreNotFound
	}
	var version StoreVersion
	err := c.db.WithContext(ctx).Raw("SELECT id, version FROM stores WHERE username = ? AND "+publicStoreCondition, username).
		Row().Scan(&version.StoreID, &version.Number)
	if errors.Is(err, sql.ErrNoRows) {
		return StoreVersion{}, ErrStoreNotFound
	}
	if err != nil {
		return StoreVersion{}, fmt.Errorf("read version of public store %q: %w", username, err)
	}
	return version, nil
}

// FindStore returns ErrStoreNotFound in the same cases as FindStoreVersion.
func (c *PublicCatalog) FindStore(ctx context.Context, storeID uuid.UUID) (Store, error) {
	var store Store
	err := c.db.WithContext(ctx).Where(publicStoreCondition).Take(&store, "id = ?", storeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Store{}, ErrStoreNotFound
	}
	if err != nil {
		return Store{}, fmt.Errorf("read public store %s: %w", storeID, err)
	}
	return store, nil
}

// FindProduct returns ErrProductNotFound when the product is unknown, hidden or in another store.
func (c *PublicCatalog) FindProduct(ctx context.Context, storeID, productID uuid.UUID) (Product, error) {
	return findProduct(queryProducts(c.db.WithContext(ctx), storeID).Where("visible AND id = ?", productID))
}

// FindProducts returns those of productIDs that are visible products of the store.
func (c *PublicCatalog) FindProducts(ctx context.Context, storeID uuid.UUID, productIDs []uuid.UUID) ([]ProductSummary, error) {
	return loadSummaries(c.queryVisibleProducts(ctx, storeID).Where("id IN ?", productIDs))
}

// ListOtherProducts returns at most limit products in stock from the store of product.
func (c *PublicCatalog) ListOtherProducts(ctx context.Context, product Product, limit int) ([]ProductSummary, error) {
	return loadSummaries(c.queryVisibleProducts(ctx, product.StoreID).Where("id <> ? AND stock > 0", product.ID).Limit(limit))
}

// SearchProducts returns a page of the products whose name or description contains every word of
// searchText, ignoring case, accents and plurals. A pageNumber past the end selects the last page.
func (c *PublicCatalog) SearchProducts(ctx context.Context, storeID uuid.UUID, searchText string, pageNumber int) (PublicListing, error) {
	// A new session lets the count and the page reuse the conditions.
	query := filterBySearchText(c.queryVisibleProducts(ctx, storeID), searchText).Session(&gorm.Session{})

	// Most stores fit in one page, which then needs no count.
	products, err := loadSummaries(query.Limit(PublicPageSize + 1))
	if err != nil || len(products) <= PublicPageSize {
		return PublicListing{Products: products, MatchCount: len(products), PageNumber: 1, PageCount: 1}, err
	}

	var matchCount int64
	if err := query.Count(&matchCount).Error; err != nil {
		return PublicListing{}, fmt.Errorf("count public products of store %s: %w", storeID, err)
	}
	pageCount := max(1, (int(matchCount)+PublicPageSize-1)/PublicPageSize)
	listing := PublicListing{
		Products: products[:PublicPageSize], MatchCount: int(matchCount), PageNumber: min(pageNumber, pageCount), PageCount: pageCount,
	}
	if listing.PageNumber > 1 {
		listing.Products, err = loadSummaries(query.Offset((listing.PageNumber - 1) * PublicPageSize).Limit(PublicPageSize))
	}
	return listing, err
}

func (c *PublicCatalog) queryVisibleProducts(ctx context.Context, storeID uuid.UUID) *gorm.DB {
	return c.db.WithContext(ctx).Table("products").Where("store_id = ? AND visible", storeID)
}

func loadSummaries(query *gorm.DB) ([]ProductSummary, error) {
	var products []ProductSummary
	if err := query.Select(summaryColumns).Order(publicProductOrder).Find(&products).Error; err != nil {
		return nil, fmt.Errorf("load public products: %w", err)
	}
	return products, nil
}
