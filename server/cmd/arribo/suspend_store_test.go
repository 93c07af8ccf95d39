package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/storefront"
	"arribo/server/test/testdatabase"
)

func createDatabaseWithStore(t *testing.T, isSuspended bool) (databaseURL string) {
	t.Helper()
	databaseURL = testdatabase.Create(t)
	require.NoError(t, testdatabase.Connect(t, databaseURL).Exec(`
		WITH account AS (INSERT INTO accounts (id, email) VALUES (gen_random_uuid(), 'owner@example.com') RETURNING id)
		INSERT INTO stores (id, owner_id, username, name, contact_number, suspended)
		SELECT gen_random_uuid(), id, 'lima-tech', 'Lima Tech', '+51987654321', ? FROM account`, isSuspended).Error)
	return databaseURL
}

func isStoreSuspended(t *testing.T, databaseURL string) bool {
	t.Helper()
	var store storefront.Store
	require.NoError(t, testdatabase.Connect(t, databaseURL).Take(&store).Error)
	return store.Suspended
}

func TestSuspendStoreSuspendsStore(t *testing.T) {
	databaseURL := createDatabaseWithStore(t, false)

	output, err := runWithDatabase(t, databaseURL, "suspend-store", "@Lima-Tech")

	require.NoError(t, err)
	assert.Equal(t, "Store suspended: @lima-tech\n", output)
	assert.True(t, isStoreSuspended(t, databaseURL))
}

func TestSuspendStoreWithRestoreFlagLiftsSuspension(t *testing.T) {
	databaseURL := createDatabaseWithStore(t, true)

	_, err := runWithDatabase(t, databaseURL, "suspend-store", "--restore", "lima-tech")

	require.NoError(t, err)
	assert.False(t, isStoreSuspended(t, databaseURL))
}

func TestSuspendStoreNamesUnknownUsername(t *testing.T) {
	_, err := runWithDatabase(t, testdatabase.Create(t), "suspend-store", "lima-tech")

	assert.EqualError(t, err, `store not found: username "lima-tech"`)
}
