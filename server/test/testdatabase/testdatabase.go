// Package testdatabase gives each test its own migrated database on the server at DATABASE_URL.
package testdatabase

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/dev/devdatabase"
	"arribo/server/internal/postgres"
)

const maxConnections = 8

// Create returns the URL of a new database, which is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	database, err := devdatabase.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop()) })
	return database.URL
}

// Open connects to a new database, which is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, Create(t))
}

// Connect opens a connection pool that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	database, err := postgres.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database.GORM
}
