package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
)

const socketReadTimeout = time.Minute

// Socket is a connection for live updates. It closes when its test ends.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to /sync/live and sends the client's token.
func (c Client) OpenSocket() Socket {
	t := c.server.t
	t.Helper()
	address := strings.Replace(c.server.URL, "http", "ws", 1) + "/sync/live"
	connection, response, err := websocket.DefaultDialer.Dial(address, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(t, connection.WriteJSON(api.LiveAuthentication{Token: c.Token}))
	return Socket{Conn: connection, t: t}
}

// RequireSignal fails the test unless the next message is a signal of the expected type.
func (s Socket) RequireSignal(expected api.LiveSignalType) {
	s.t.Helper()
	var actual api.LiveSignal
	require.NoError(s.t, s.ReadJSON(&actual))
	require.Equal(s.t, expected, actual.Type)
}

// RequireClose fails the test unless the socket closes with expectedCode before any other message.
func (s Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "message: %s, error: %v", message, err)
}
