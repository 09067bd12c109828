package httpapi

import (
	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// GetUser returns the caller's account.
func (s *Server) GetUser(c *gin.Context) {
	user, err := s.Auth.FindUser(c.Request.Context(), getSession(c).UserID)
	respond(c, s.toAPIUser(user), err)
}

// UpdateUser sets the account's time zone.
func (s *Server) UpdateUser(c *gin.Context) {
	var request api.UserUpdate
	if !bindJSON(c, &request) {
		return
	}
	user, err := s.Auth.SetTimeZone(c.Request.Context(), getSession(c).UserID, request.TimeZone)
	respond(c, s.toAPIUser(user), err)
}

// DeleteUser deletes the account and all of its rows.
func (s *Server) DeleteUser(c *gin.Context) {
	respondNoContent(c, s.Auth.DeleteUser(c.Request.Context(), getSession(c).UserID))
}

// SetPushToken sets or clears the push token of the caller's session.
func (s *Server) SetPushToken(c *gin.Context) {
	var request api.PushTokenUpdate
	if !bindJSON(c, &request) {
		return
	}
	respondNoContent(c, s.Auth.SetPushToken(c.Request.Context(), getSession(c), request.Token))
}

func (s *Server) toAPIUser(user model.User) api.User {
	return api.User{
		ID:                    user.ID,
		Email:                 user.Email,
		TimeZone:              user.TimeZone,
		CreatedAt:             user.CreatedAt.UTC(),
		PublicURL:             s.PublicURL,
		IsPushDeliveryEnabled: s.IsPushDeliveryEnabled,
	}
}
