package store_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/database"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

const blockedBackendsSQL = " FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"

func TestAPullMissesNoOverlappingPushOnTwoInstances(t *testing.T) {
	rider := startAccount(t)
	instances := []*testserver.Server{rider.server, rider.server.StartInstance()}
	logs := createLogs(rider.getRecord("bikes"), 120)
	var writers sync.WaitGroup
	for index, batch := range slices.Collect(slices.Chunk(logs, 20)) {
		writer := testsync.Device{Client: rider.WithServer(instances[index%2])}
		writers.Go(func() {
			for _, log := range batch {
				writer.SendPush(changes{"serviceLogs": {log}})
			}
		})
	}
	finished := make(chan struct{})
	go func() { writers.Wait(); close(finished) }()

	var actual []record
	for isFinished := false; !isFinished; {
		select {
		case <-finished:
			isFinished = true
		default:
		}
		actual = append(actual, rider.Pull()["serviceLogs"]...)
	}

	require.Equal(t, testsync.GetIDs(logs...), testsync.GetIDs(actual...))
}

func TestAPushWhoseConnectionIsKilledChangesNothingAndCanBeRepeated(t *testing.T) {
	rider := startAccount(t, testserver.WithIsolatedDatabase(t))
	garage := testsync.NewGarage()
	blocker := lockTable(t, rider.server.DB, "battery_checks")
	responses := make(chan testserver.Response)
	go func() { responses <- rider.SendPush(garage) }()
	waitForBlockedBackends(t, rider.server.DB, 1)

	require.NoError(t, rider.server.DB.Exec("SELECT pg_terminate_backend(pid)"+blockedBackendsSQL).Error)

	require.GreaterOrEqual(t, (<-responses).Status, http.StatusInternalServerError)
	blocker.Rollback()
	require.Empty(t, rider.Pull())
	requireStatus(t, applied, rider.Push(garage)...)
	require.Equal(t, garage, rider.Pull())
}

func TestTwoAccountsThatRaceForAnIDDoNotShareIt(t *testing.T) {
	first := startAccount(t, testserver.WithIsolatedDatabase(t))
	riders := []account{first, createAccount(t, first.server)}
	shop := testsync.NewShop()
	blocker := lockTable(t, first.server.DB, "shops")
	var pushes sync.WaitGroup
	for _, rider := range riders {
		pushes.Go(func() { rider.SendPush(changes{"shops": {shop}}) })
	}
	waitForBlockedBackends(t, first.server.DB, 2)

	blocker.Rollback()
	pushes.Wait()

	retries := []api.PushResultStatus{riders[0].PushOne("shops", shop).Status, riders[1].PushOne("shops", shop).Status}
	require.ElementsMatch(t, []api.PushResultStatus{applied, rejected}, retries)
}

func TestARestoredDatabaseRefusesALaterCursorEvenAfterMoreWrites(t *testing.T) {
	rider, restored := startAccountWithBackup(t)
	rider.PushOne("shops", testsync.NewShop())
	rider.Pull()
	rider.Client = rider.WithServer(restored)

	for range 3 {
		rider.SendPull().RequireError(http.StatusConflict, api.ErrorCodeCursorUnknown)
		requireStatus(t, applied, rider.PushOne("shops", testsync.NewShop()))
	}
}

func TestARestoredDatabaseAcceptsACursorFromBeforeTheBackup(t *testing.T) {
	rider, restored := startAccountWithBackup(t)
	rider.Client = rider.WithServer(restored)
	shop := testsync.NewShop()

	rider.PushOne("shops", shop)

	require.Equal(t, changes{"shops": {shop}}, rider.Pull())
}

func TestADeviceRepairsARestoredDatabaseByPushingEverything(t *testing.T) {
	rider, restored := startAccountWithBackup(t)
	rider.PushOne("serviceLogs", testsync.NewLog(rider.getRecord("bikes")))
	rider.deleteRecord("shops")
	rider.deleteRecord("storageSessions")
	expected := rider.pullFromStart()
	rider.Client = rider.WithServer(restored)

	rider.Push(expected)

	actual := rider.pullFromStart()
	require.Len(t, actual, len(expected))
	for section := range expected {
		require.ElementsMatch(t, expected[section], actual[section])
	}
}

// startAccountWithBackup also returns a server that runs on a copy of the account's database.
func startAccountWithBackup(t *testing.T) (account, *testserver.Server) {
	original := testdb.CreateForTest(t, "template0")
	rider := startAccount(t, withDatabase(original))
	// PostgreSQL copies only a database that has no connections.
	rider.server.Stop()
	require.NoError(t, database.Close(rider.server.DB))
	backup := testdb.CreateForTest(t, original.Name)
	rider.Client = rider.WithServer(rider.server.StartInstance())
	return rider, rider.server.StartInstance(withDatabase(backup))
}

func withDatabase(selected *testdb.Database) testserver.Option {
	return func(setup *testserver.Setup) { setup.Config.DatabaseURL = selected.URL }
}

func lockTable(t *testing.T, db *gorm.DB, table string) *gorm.DB {
	tx := db.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec("LOCK TABLE "+table).Error)
	return tx
}

func waitForBlockedBackends(t *testing.T, db *gorm.DB, expectedCount int) {
	require.Eventually(t, func() bool {
		var count int
		return db.Raw("SELECT count(*)"+blockedBackendsSQL).Row().Scan(&count) == nil && count == expectedCount
	}, time.Minute, 10*time.Millisecond)
}
