package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
	"tappet/server/internal/auth"
)

// RequestSignInCode emails a sign-in code.
func (s *Server) RequestSignInCode(c *gin.Context) {
	var request api.SignInCodeRequest
	if !bindJSON(c, &request) {
		return
	}
	respondNoContent(c, s.Auth.SendCode(c.Request.Context(), request.Email, c.ClientIP()))
}

// VerifySignInCode exchanges an emailed code for a session.
func (s *Server) VerifySignInCode(c *gin.Context) {
	var request api.SignInCodeVerification
	if !bindJSON(c, &request) {
		return
	}
	signIn, err := s.Auth.SignInWithCode(c.Request.Context(), request, c.ClientIP())
	respond(c, s.ToAPISession(signIn), err)
}

// SignInWithGoogle exchanges a Google ID token for a session, or for an emailed code.
func (s *Server) SignInWithGoogle(c *gin.Context) {
	var request api.GoogleSignInRequest
	if !bindJSON(c, &request) {
		return
	}
	result, err := s.Auth.SignInWithGoogle(c.Request.Context(), request, c.ClientIP())
	if err == nil && result.UnconfirmedEmail != "" {
		c.JSON(http.StatusAccepted, api.SignInCodeRequest{Email: result.UnconfirmedEmail})
		return
	}
	respond(c, s.ToAPISession(result.SignIn), err)
}

// SignOut ends the caller's session.
func (s *Server) SignOut(c *gin.Context) {
	respondNoContent(c, s.Auth.SignOut(c.Request.Context(), getSession(c)))
}

// ToAPISession returns the wire format of signIn.
func (s *Server) ToAPISession(signIn auth.SignIn) api.Session {
	return api.Session{Token: signIn.Token, User: s.toAPIUser(signIn.User)}
}
