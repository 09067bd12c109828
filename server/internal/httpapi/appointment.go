package httpapi

import (
	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
)

// SendAppointmentRequest emails an appointment request to its shop.
func (s *Server) SendAppointmentRequest(c *gin.Context) {
	var email api.AppointmentEmail
	if !bindJSON(c, &email) {
		return
	}
	rider, err := s.Auth.FindUser(c.Request.Context(), getSession(c).UserID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	request, err := s.Appointments.Send(c.Request.Context(), rider, email)
	respond(c, request, err)
}
