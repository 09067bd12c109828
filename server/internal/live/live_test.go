package live_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/live"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

// openReadySocket connects to a new instance, which cannot receive the notification of the sign-up.
func openReadySocket(server *testserver.Server, client testserver.Client) testserver.Socket {
	socket := client.WithServer(server.StartInstance()).OpenSocket()
	socket.RequireSignal(api.LiveSignalTypeReady)
	return socket
}

func pushShop(client testserver.Client) {
	testsync.NewDevice(client).PushOne("shops", testsync.NewShop())
}

func TestAPushSignalsADeviceOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(server, rider)

	pushShop(rider)

	socket.RequireSignal(api.LiveSignalTypeChanged)
}

func TestAPushDoesNotSignalAnotherAccount(t *testing.T) {
	server := testserver.Start(t)
	rider, other := server.SignUp(), server.SignUp()
	instance := server.StartInstance()
	socket, otherSocket := rider.WithServer(instance).OpenSocket(), other.WithServer(instance).OpenSocket()
	socket.RequireSignal(api.LiveSignalTypeReady)
	otherSocket.RequireSignal(api.LiveSignalTypeReady)

	pushShop(rider)

	socket.RequireSignal(api.LiveSignalTypeChanged)
	instance.Stop()
	otherSocket.RequireClose(websocket.CloseGoingAway)
}

func TestSignalsResumeAfterTheListenConnectionIsKilled(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(server, rider)

	require.NoError(t, server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	socket.RequireSignal(api.LiveSignalTypeChanged)
	pushShop(rider)
	socket.RequireSignal(api.LiveSignalTypeChanged)
}

func TestAnInvalidTokenClosesWith4401(t *testing.T) {
	testserver.Start(t).NewStranger().OpenSocket().RequireClose(live.CloseSessionInvalid)
}

func TestSignOutClosesWith4401(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(server, rider)

	rider.Send(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(live.CloseSessionInvalid)
}

func TestAccountDeletionClosesAnotherDeviceWith4401(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(server, server.SignIn(rider.User.Email))

	rider.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(live.CloseSessionInvalid)
}

func TestAnOversizedMessageClosesTheSocket(t *testing.T) {
	server := testserver.Start(t)
	socket := openReadySocket(server, server.SignUp())

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 4097)))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestAPlainRequestIsRefused(t *testing.T) {
	testserver.Start(t).NewStranger().Get("/sync/live").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestShutdownClosesWith1001(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	instance := server.StartInstance()
	socket := rider.WithServer(instance).OpenSocket()
	socket.RequireSignal(api.LiveSignalTypeReady)

	instance.Stop()

	socket.RequireClose(websocket.CloseGoingAway)
}

func TestAnAccountGetsFiftySocketsOnAnInstance(t *testing.T) {
	rider := testserver.Start(t).SignUp()
	for range 50 {
		rider.OpenSocket().RequireSignal(api.LiveSignalTypeReady)
	}

	rider.OpenSocket().RequireClose(websocket.CloseTryAgainLater)
}
