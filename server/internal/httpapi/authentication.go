package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/auth"
)

const sessionKey = "session"

// publicRoutes lists the operations with `security: []` in openapi.yaml. Every other route needs
// a session. A test compares the two.
var publicRoutes = map[string]bool{
	"GET /healthz":             true,
	"POST /auth/code":          true,
	"POST /auth/verify":        true,
	"POST /auth/google":        true,
	"GET /sync/live":           true,
	"GET /schedules":           true,
	"GET /public/:token":       true,
	"GET /unsubscribe/:token":  true,
	"POST /unsubscribe/:token": true,
}

func (s *Server) authenticate(c *gin.Context) {
	if publicRoutes[c.Request.Method+" "+c.FullPath()] {
		return
	}
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	session, err := s.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

// getSession returns the caller's session. It panics on a public route.
func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}
