package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/sharing"
	"tappet/server/internal/webapp"
)

// CreateShareLink creates a link to a bike's history.
func (s *Server) CreateShareLink(c *gin.Context, bikeID uuid.UUID) {
	// A request that omits hideCosts must not publish the costs.
	request := api.ShareLinkRequest{HideCosts: true}
	if !bindJSON(c, &request) {
		return
	}
	link, err := sharing.CreateLink(
		c.Request.Context(),
		s.DB,
		getSession(c).UserID,
		bikeID,
		request,
		s.GetCurrentTime(),
	)
	respond(c, link, err)
}

// RevokeShareLink deactivates a link permanently.
func (s *Server) RevokeShareLink(c *gin.Context, linkID uuid.UUID) {
	link, err := sharing.RevokeLink(c.Request.Context(), s.DB, getSession(c).UserID, linkID, s.GetCurrentTime())
	respond(c, link, err)
}

// GetPublicHistory returns a shared history to anyone who has its token.
func (s *Server) GetPublicHistory(c *gin.Context, token string) {
	webapp.ForbidCachingAndIndexing(c.Writer.Header())
	history, err := sharing.GetPublicHistory(c.Request.Context(), s.DB, token)
	respond(c, history, err)
}
