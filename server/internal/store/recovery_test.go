package store_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/database"
	"tappet/server/internal/store"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestAPushWhoseConnectionIsKilledChangesNothingAndCanBeRepeated(t *testing.T) {
	rider := startAccount(t)
	garage := testsync.NewGarage()
	unblock := testdb.BlockWrites(t, rider.server.DB, "battery_checks")
	responses := make(chan testserver.Response)
	go func() { responses <- rider.SendPush(garage) }()
	testdb.WaitForBlockedBackends(t, rider.server.DB, 1)

	testdb.TerminateBlockedBackends(t, rider.server.DB)

	(<-responses).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	unblock()
	require.Empty(t, rider.Pull())
	requireStatus(t, applied, rider.Push(garage)...)
	require.Equal(t, garage, rider.Pull())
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
	original := testdb.CreateForTest(t)
	rider := startAccount(t, testserver.WithDatabaseURL(original.GetURL()))
	// PostgreSQL copies only a database that has no connections.
	rider.server.Stop()
	require.NoError(t, database.Close(rider.server.DB))
	backup := testdb.CopyForTest(t, original)
	rider.Client = rider.WithServer(rider.server.StartInstance())
	return rider, rider.server.StartInstance(testserver.WithDatabaseURL(backup.GetURL()))
}

func TestACursorOlderThanTheRetainedCommitsIsUnknown(t *testing.T) {
	rider := startAccount(t)
	recent := &testsync.Device{Client: rider.Client}
	require.NoError(t, rider.server.DB.Exec(
		"UPDATE users SET change_count = change_count + ? WHERE id = ?", store.RetainedChangeCount, rider.User.ID,
	).Error)
	rider.PushOne("shops", testsync.NewShop())
	recent.Pull()

	require.NoError(t, store.DeleteOldCommits(t.Context(), rider.server.DB))

	rider.SendPull().RequireError(http.StatusConflict, api.ErrorCodeCursorUnknown)
	recent.SendPull().RequireStatus(http.StatusOK)
}
