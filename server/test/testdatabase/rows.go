package testdatabase

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// CountRows returns the number of rows in table.
func CountRows(t testing.TB, db *gorm.DB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
