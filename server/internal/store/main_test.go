package store_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

const (
	applied    = api.PushResultStatusApplied
	superseded = api.PushResultStatusSuperseded
	rejected   = api.PushResultStatusRejected

	laterTime = "2024-05-02T10:00:00.000Z"
)

type (
	changes = testsync.Changes
	record  = testsync.Record
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

// account is a new account whose device has pushed and pulled one record of each entity.
type account struct {
	*testsync.Device
	server *testserver.Server
	garage changes
}

func startAccount(t testing.TB, options ...testserver.Option) account {
	return createAccount(t, testserver.Start(t, options...))
}

func createAccount(t testing.TB, server *testserver.Server) account {
	created := account{Device: testsync.NewDevice(server.SignUp()), server: server, garage: testsync.NewGarage()}
	requireStatus(t, applied, created.Push(created.garage)...)
	created.Pull()
	return created
}

func (a account) getRecord(entity string) record { return a.garage[entity][0] }

func (a account) deleteRecord(entity string) api.PushResult {
	return a.PushOne("deletions", testsync.NewDeletion(entity, a.getRecord(entity)))
}

func (a account) pullFromStart() changes {
	return (&testsync.Device{Client: a.Client}).Pull()
}

func createLogs(bike record, count int) []record {
	logs := make([]record, count)
	for index := range logs {
		logs[index] = testsync.NewLog(bike)
	}
	return logs
}

func requireStatus(t testing.TB, expected api.PushResultStatus, results ...api.PushResult) {
	t.Helper()
	require.NotEmpty(t, results)
	for _, result := range results {
		require.Equal(t, expected, result.Status, "error: %+v", result.Error)
	}
}

func requireRejection(t testing.TB, expectedCode api.ErrorCode, result api.PushResult) api.APIError {
	t.Helper()
	requireStatus(t, rejected, result)
	require.Equal(t, expectedCode, result.Error.Code, result.Error.Message)
	return *result.Error
}
