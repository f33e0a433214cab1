package testenv

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// HoldLocks runs statement in a transaction that keeps its locks until release is called.
func HoldLocks(t testing.TB, db *gorm.DB, statement string, values ...any) (release func()) {
	t.Helper()
	tx := db.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec(statement, values...).Error)
	return func() { tx.Rollback() }
}

// RunInterleaved forces two operations to overlap. It holds the locks of statement, starts first and
// then second, each when the previous one waits for a lock, releases the locks, and waits for both.
func RunInterleaved(t testing.TB, db *gorm.DB, statement string, first, second func()) {
	t.Helper()
	var operations sync.WaitGroup
	defer operations.Wait()
	defer HoldLocks(t, db, statement)()
	for index, operation := range []func(){first, second} {
		operations.Go(operation)
		WaitForLockWaiters(t, db, index+1)
	}
}

// WaitForLockWaiters returns when expectedCount connections to the database wait for a lock.
func WaitForLockWaiters(t testing.TB, db *gorm.DB, expectedCount int) {
	t.Helper()
	WaitUntil(t, func() bool {
		var waiterCount int64
		query := db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'")
		require.NoError(t, query.Count(&waiterCount).Error)
		return int(waiterCount) == expectedCount
	})
}
