package live

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
)

// pipeResponseWriter hands an in-memory connection to Upgrade.
type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

func acceptAnyToken(context.Context, string) (uuid.UUID, error) { return uuid.Nil, nil }

// openPipeSocket uses no network, so that synctest can advance the clock past the real timeouts.
func openPipeSocket(t *testing.T) *websocket.Conn {
	hub := NewHub(nil, slog.Default())
	hub.markListening()
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		socket, err := Upgrade(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request)
		assert.NoError(t, err)
		hub.Serve(t.Context(), socket, acceptAnyToken)
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	socket, response, err := dialer.Dial("ws://tappet.test", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	return socket
}

func openAuthenticatedPipeSocket(t *testing.T) *websocket.Conn {
	socket := openPipeSocket(t)
	require.NoError(t, socket.WriteJSON(api.LiveAuthentication{}))
	require.NoError(t, socket.ReadJSON(&api.LiveSignal{}))
	return socket
}

// measureLifetime returns how long socket stays open, up to an hour.
func measureLifetime(t *testing.T, socket *websocket.Conn) time.Duration {
	startTime := time.Now()
	require.NoError(t, socket.SetReadDeadline(startTime.Add(time.Hour)))
	_, _, err := socket.ReadMessage()
	require.Error(t, err)
	return time.Since(startTime)
}

func TestASocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, time.Hour, measureLifetime(t, openAuthenticatedPipeSocket(t)))
	})
}

func TestASocketThatAnswersNoPingClosesAfter70Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := openAuthenticatedPipeSocket(t)
		socket.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, 70*time.Second, measureLifetime(t, socket))
	})
}

func TestASocketThatSendsNoTokenClosesAfter10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 10*time.Second, measureLifetime(t, openPipeSocket(t)))
	})
}
