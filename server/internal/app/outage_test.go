package app_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

// startBehindProxy returns an instance that the outages of proxy affect, and one that they do not.
func startBehindProxy(t *testing.T) (proxy *testdb.Proxy, affected, unaffected *testserver.Server) {
	proxy, unaffected = testdb.StartProxy(t), testserver.Start(t)
	return proxy, unaffected.StartInstance(testserver.WithDatabaseURL(proxy.URL)), unaffected
}

func waitForHealthStatus(t *testing.T, server *testserver.Server, expected int) {
	hasStatus := func() bool { return server.NewStranger().Get("/healthz").Status == expected }
	require.Eventually(t, hasStatus, time.Minute, 10*time.Millisecond)
}

func TestRequestsAnswer503DuringADatabaseOutage(t *testing.T) {
	proxy, server, _ := startBehindProxy(t)
	rider := testsync.NewDevice(server.SignUp())

	proxy.StartOutage()
	waitForHealthStatus(t, server, http.StatusServiceUnavailable)

	for _, response := range []testserver.Response{
		rider.SendPull(),
		rider.SendPush(testsync.NewGarage()),
		rider.Post("/auth/code", api.SignInCodeRequest{Email: rider.User.Email}),
	} {
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestAPushThatAnOutageInterruptsIsStoredOnceWhenRepeated(t *testing.T) {
	proxy, server, unaffected := startBehindProxy(t)
	rider, garage := testsync.NewDevice(server.SignUp()), testsync.NewGarage()
	unblock := testdb.BlockWrites(t, unaffected.DB, "battery_checks")
	responses := make(chan testserver.Response)
	go func() { responses <- rider.SendPush(garage) }()
	testdb.WaitForBlockedBackends(t, unaffected.DB, 1)

	proxy.StartOutage()
	(<-responses).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	unblock()
	proxy.EndOutage()
	isPushAccepted := func() bool { return rider.SendPush(garage).Status == http.StatusOK }
	require.Eventually(t, isPushAccepted, time.Minute, 10*time.Millisecond)
	waitForHealthStatus(t, server, http.StatusNoContent)

	rider.Client = rider.WithServer(unaffected)
	require.Equal(t, garage, rider.Pull())
}

func TestAnOpenSocketLearnsOfAChangeMadeDuringAnOutage(t *testing.T) {
	proxy, unaffected := testdb.StartProxy(t), testserver.Start(t)
	rider := testsync.NewDevice(unaffected.SignUp())
	server := unaffected.StartInstance(testserver.WithDatabaseURL(proxy.URL))
	socket := rider.WithServer(server).OpenSocket()
	socket.RequireSignal(api.LiveSignalTypeReady)

	proxy.StartOutage()
	waitForHealthStatus(t, server, http.StatusServiceUnavailable)
	rider.PushOne("shops", testsync.NewShop())
	unaffected.Stop()
	proxy.EndOutage()

	socket.RequireSignal(api.LiveSignalTypeChanged)
}

func TestHealthCheckFailsWhenTheDatabaseDoesNotAnswer(t *testing.T) {
	server := testserver.Start(t)
	server.SignUp().OpenSocket().RequireSignal(api.LiveSignalTypeReady)
	pool, err := server.DB.DB()
	require.NoError(t, err)

	// LISTEN holds the only connection, so every query waits.
	pool.SetMaxIdleConns(0)
	pool.SetMaxOpenConns(1)

	server.NewStranger().Get("/healthz").RequireStatus(http.StatusServiceUnavailable)
	pool.SetMaxOpenConns(2)
}
