package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/live"
	"tappet/server/internal/store"
)

// PushChanges applies a device's queued changes, and signals the account's devices.
func (s *Server) PushChanges(c *gin.Context) {
	var request store.PushRequest
	if !bindJSON(c, &request) {
		return
	}
	userID := getSession(c).UserID
	response, err := store.Push(c.Request.Context(), s.DB, userID, request, s.GetCurrentTime())
	if response.HasChanges() {
		s.Live.Publish(userID)
	}
	respond(c, response, err)
}

// PullChanges returns one page of changes.
func (s *Server) PullChanges(c *gin.Context, _ api.PullChangesParams) {
	page, err := store.Pull(c.Request.Context(), s.DB, getSession(c).UserID, c.Query("since"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	// A write fails only when the device has disconnected.
	_ = page.WriteJSON(c.Writer, s.GetCurrentTime())
}

// OpenLiveUpdates serves a WebSocket until it closes.
func (s *Server) OpenLiveUpdates(c *gin.Context) {
	socket, err := live.Upgrade(c.Writer, c.Request)
	if err != nil {
		abortWithError(c, err)
		return
	}
	s.Live.Serve(c.Request.Context(), socket, func(ctx context.Context, token string) (uuid.UUID, error) {
		session, err := s.Auth.Authenticate(ctx, token)
		return session.UserID, err
	})
}
