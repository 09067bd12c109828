package testdb

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const blockedBackendsSQL = " FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"

// BlockWrites makes every write to table wait until unblock is called or the test ends.
func BlockWrites(t testing.TB, db *gorm.DB, table string) (unblock func()) {
	t.Helper()
	tx := db.Begin()
	unblock = sync.OnceFunc(func() { tx.Rollback() })
	t.Cleanup(unblock)
	require.NoError(t, tx.Exec("LOCK TABLE "+table+" IN EXCLUSIVE MODE").Error)
	return unblock
}

// WaitForBlockedBackends returns once expectedCount connections to the database wait for a lock.
func WaitForBlockedBackends(t testing.TB, db *gorm.DB, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		var count int
		return db.Raw("SELECT count(*)"+blockedBackendsSQL).Row().Scan(&count) == nil && count == expectedCount
	}, time.Minute, 10*time.Millisecond)
}

// TerminateBlockedBackends ends the connections to the database that wait for a lock.
func TerminateBlockedBackends(t testing.TB, db *gorm.DB) {
	t.Helper()
	require.NoError(t, db.Exec("SELECT pg_terminate_backend(pid)"+blockedBackendsSQL).Error)
}
