package live

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

// CloseSessionInvalid is the close code for a session that has ended or never existed.
const CloseSessionInvalid = 4401

const (
	maxMessageSize        = 4096
	bufferSize            = 512
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
)

// Authenticator returns the account of a session token.
type Authenticator func(ctx context.Context, token string) (uuid.UUID, error)

// Upgrade accepts a WebSocket handshake. On failure it leaves the response to the caller.
func Upgrade(writer http.ResponseWriter, request *http.Request) (*websocket.Conn, error) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  bufferSize,
		WriteBufferSize: bufferSize,
		// The token comes in a message, never in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) {},
	}
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "the request is not a WebSocket handshake")
	}
	return socket, nil
}

// Serve signals socket until the device, its session or the Hub ends, and then closes it.
func (h *Hub) Serve(ctx context.Context, socket *websocket.Conn, authenticate Authenticator) {
	closeCode := h.sendSignals(ctx, socket, authenticate)
	_ = socket.WriteControl(
		websocket.CloseMessage,
		websocket.FormatCloseMessage(closeCode, ""),
		time.Now().Add(writeTimeout),
	)
	_ = socket.Close()
}

// sendSignals is the socket's only writer. It returns the close code.
func (h *Hub) sendSignals(ctx context.Context, socket *websocket.Conn, authenticate Authenticator) int {
	socket.SetReadLimit(maxMessageSize)
	_ = socket.SetReadDeadline(time.Now().Add(authenticationTimeout))
	var authentication api.LiveAuthentication
	if err := socket.ReadJSON(&authentication); err != nil {
		return websocket.ClosePolicyViolation
	}
	userID, err := authenticate(ctx, authentication.Token)
	if err != nil {
		return getCloseCode(err)
	}
	select {
	case <-h.listening:
	case <-time.After(authenticationTimeout):
		return websocket.CloseTryAgainLater
	}
	changes, isAccepted := h.subscribe(userID)
	if !isAccepted {
		return websocket.CloseTryAgainLater
	}
	defer h.unsubscribe(userID, changes)
	disconnected := make(chan struct{})
	go readUntilDisconnected(socket, disconnected)
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for err = writeSignal(socket, api.LiveSignalTypeReady); err == nil; {
		select {
		case <-h.closed:
			return websocket.CloseGoingAway
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-changes:
			// A sign-out or an account deletion also notifies, so each signal checks the session.
			if _, err := authenticate(ctx, authentication.Token); err != nil {
				return getCloseCode(err)
			}
			err = writeSignal(socket, api.LiveSignalTypeChanged)
		}
	}
	return websocket.CloseGoingAway
}

// readUntilDisconnected processes control frames and discards messages.
func readUntilDisconnected(socket *websocket.Conn, disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

func writeSignal(socket *websocket.Conn, signalType api.LiveSignalType) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(api.LiveSignal{Type: signalType})
}

// getCloseCode keeps a database failure from looking like the end of the session.
func getCloseCode(authenticationError error) int {
	if apperror.From(authenticationError).HTTPStatus() == http.StatusUnauthorized {
		return CloseSessionInvalid
	}
	return websocket.CloseTryAgainLater
}
