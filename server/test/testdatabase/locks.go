package testdatabase

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// WaitForBlockedQuery returns once a query in db's database is waiting for a lock.
func WaitForBlockedQuery(t testing.TB, db *gorm.DB) {
	t.Helper()
	isQueryBlocked := func() bool {
		var blockedCount int64
		err := db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}
	require.Eventually(t, isQueryBlocked, time.Minute, 5*time.Millisecond, "no query is waiting for a lock")
}
