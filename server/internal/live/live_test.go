package live_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/live"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

const testTimeout = time.Minute

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func openSocket(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/sync/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(testTimeout)))
	require.NoError(t, socket.WriteJSON(api.LiveAuthentication{Token: token}))
	return socket
}

// openReadySocket connects to a new instance, which cannot receive the notification of the sign-up.
func openReadySocket(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	socket := openSocket(t, server.StartInstance(), token)
	requireSignal(t, api.LiveSignalTypeReady, socket)
	return socket
}

func requireSignal(t *testing.T, expected api.LiveSignalType, socket *websocket.Conn) {
	t.Helper()
	var actual api.LiveSignal
	require.NoError(t, socket.ReadJSON(&actual))
	require.Equal(t, expected, actual.Type)
}

func requireClose(t *testing.T, expectedCode int, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "message: %s, error: %v", message, err)
}

func pushShop(client testserver.Client) {
	testsync.NewDevice(client).PushOne("shops", testsync.NewShop())
}

func TestAPushSignalsADeviceOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(t, server, rider.Token)

	pushShop(rider)

	requireSignal(t, api.LiveSignalTypeChanged, socket)
}

func TestAPushDoesNotSignalAnotherAccount(t *testing.T) {
	server := testserver.Start(t)
	rider, other := server.SignUp(), server.SignUp()
	instance := server.StartInstance()
	socket, otherSocket := openSocket(t, instance, rider.Token), openSocket(t, instance, other.Token)
	requireSignal(t, api.LiveSignalTypeReady, socket)
	requireSignal(t, api.LiveSignalTypeReady, otherSocket)

	pushShop(rider)

	requireSignal(t, api.LiveSignalTypeChanged, socket)
	instance.Stop()
	requireClose(t, websocket.CloseGoingAway, otherSocket)
}

func TestSignalsResumeAfterTheListenConnectionIsKilled(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(t, server, rider.Token)

	require.NoError(t, server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	requireSignal(t, api.LiveSignalTypeChanged, socket)
	pushShop(rider)
	requireSignal(t, api.LiveSignalTypeChanged, socket)
}

func TestAnInvalidTokenClosesWith4401(t *testing.T) {
	requireClose(t, live.CloseSessionInvalid, openSocket(t, testserver.Start(t), "invalid"))
}

func TestSignOutClosesWith4401(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(t, server, rider.Token)

	rider.Send(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	requireClose(t, live.CloseSessionInvalid, socket)
}

func TestAccountDeletionClosesAnotherDeviceWith4401(t *testing.T) {
	server := testserver.Start(t)
	rider := server.SignUp()
	socket := openReadySocket(t, server, server.SignIn(rider.User.Email).Token)

	rider.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	requireClose(t, live.CloseSessionInvalid, socket)
}

func TestAnOversizedMessageClosesTheSocket(t *testing.T) {
	server := testserver.Start(t)
	socket := openReadySocket(t, server, server.SignUp().Token)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 4097)))

	requireClose(t, websocket.CloseMessageTooBig, socket)
}

func TestAPlainRequestIsRefused(t *testing.T) {
	testserver.Start(t).NewStranger().Get("/sync/live").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
