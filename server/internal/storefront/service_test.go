package storefront_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/storefront"
	"arribo/server/test/testdatabase"
)

var (
	validStoreInput    = storefront.StoreInput{Username: "lima-tech", Name: "Lima Tech", ContactNumber: "987654321", Published: new(true)}
	validProductFields = storefront.ProductChanges{Name: new("Cable"), PricePen: new(decimal.NewFromInt(10))}
)

// fixture is a database with one published store that has one product.
type fixture struct {
	db                 *gorm.DB
	service            *storefront.Service
	ownerID, productID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db := testdatabase.Open(t)
	service := storefront.NewService(db, clock.System{})
	ownerID := insertAccount(t, db)
	_, err := service.SaveStore(t.Context(), ownerID, validStoreInput)
	require.NoError(t, err)
	product, err := service.CreateProduct(t.Context(), ownerID, validProductFields, nil)
	require.NoError(t, err)
	return fixture{db: db, service: service, ownerID: ownerID, productID: product.ID}
}

func insertAccount(t *testing.T, db *gorm.DB) uuid.UUID {
	t.Helper()
	accountID := uuid.New()
	require.NoError(t, db.Exec("INSERT INTO accounts (id, email) VALUES (?, ?)", accountID, accountID.String()+"@example.com").Error)
	return accountID
}

func (f fixture) getStore(t *testing.T) storefront.Store {
	t.Helper()
	store, err := f.service.GetStore(t.Context(), f.ownerID)
	require.NoError(t, err)
	return store
}

func getError[Result any](_ Result, err error) error { return err }

func TestEveryChangeIncrementsStoreVersion(t *testing.T) {
	f, ctx := newFixture(t), t.Context()
	for _, change := range []struct {
		name  string
		apply func() error
	}{
		{"SaveStore", func() error { return getError(f.service.SaveStore(ctx, f.ownerID, validStoreInput)) }},
		{"SetSuspended", func() error { return f.service.SetSuspended(ctx, "lima-tech", true) }},
		{"CreateProduct", func() error { return getError(f.service.CreateProduct(ctx, f.ownerID, validProductFields, nil)) }},
		{"UpdateProduct", func() error {
			return getError(f.service.UpdateProduct(ctx, f.ownerID, f.productID, validProductFields))
		}},
		{"DeleteProduct", func() error { return f.service.DeleteProduct(ctx, f.ownerID, f.productID) }},
	} {
		t.Run(change.name, func(t *testing.T) {
			previousVersion := f.getStore(t).Version

			require.NoError(t, change.apply())

			assert.Greater(t, f.getStore(t).Version, previousVersion)
		})
	}
}

func TestDatabaseEnforcesProductRules(t *testing.T) {
	f := newFixture(t)
	for expectedConstraint, statement := range map[string]string{
		"products_stock_check":            "UPDATE products SET stock = -1",
		"products_visible_requires_price": "UPDATE products SET visible = true, price_pen = 0",
	} {
		t.Run(expectedConstraint, func(t *testing.T) {
			var violation *pgconn.PgError
			require.ErrorAs(t, f.db.Exec(statement).Error, &violation)

			assert.Equal(t, expectedConstraint, violation.ConstraintName)
		})
	}
}

func TestClaimDuringConcurrentDeletionRespectsHold(t *testing.T) {
	f := newFixture(t)
	otherOwnerID := insertAccount(t, f.db)
	deletion := f.db.Begin()
	defer deletion.Rollback()
	require.NoError(t, storefront.NewService(deletion, clock.System{}).DeleteStore(t.Context(), f.ownerID))

	claimError := make(chan error, 1)
	go func() { claimError <- getError(f.service.SaveStore(t.Context(), otherOwnerID, validStoreInput)) }()
	testdatabase.WaitForBlockedQuery(t, f.db)
	require.NoError(t, deletion.Commit().Error)

	assert.ErrorIs(t, <-claimError, storefront.ErrUsernameTaken)
}

func TestSaveStoreKeepsSuspension(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetSuspended(t.Context(), "lima-tech", true))

	require.NoError(t, getError(f.service.SaveStore(t.Context(), f.ownerID, validStoreInput)))

	assert.True(t, f.getStore(t).Suspended)
}

func TestRecreatedStoreInheritsSuspension(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SetSuspended(t.Context(), "lima-tech", true))
	require.NoError(t, f.service.DeleteStore(t.Context(), f.ownerID))

	require.NoError(t, getError(f.service.SaveStore(t.Context(), f.ownerID, validStoreInput)))

	assert.True(t, f.getStore(t).Suspended)
}
