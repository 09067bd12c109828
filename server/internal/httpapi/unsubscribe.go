package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/reminder"
)

const unsubscribePagePolicy = "default-src 'none'; style-src 'unsafe-inline'; " +
	"form-action 'self'; frame-ancestors 'none'"

// GetUnsubscribePage asks for confirmation and changes nothing.
func (s *Server) GetUnsubscribePage(c *gin.Context, token string) {
	subscription, err := reminder.GetSubscription(c.Request.Context(), s.DB, token)
	s.respondWithUnsubscribePage(c, subscription, err)
}

// UnsubscribeFromEmails serves both the page's form and a mail client's one-click request (RFC 8058).
func (s *Server) UnsubscribeFromEmails(c *gin.Context, token string) {
	subscription, err := reminder.Unsubscribe(c.Request.Context(), s.DB, token, s.GetCurrentTime())
	s.respondWithUnsubscribePage(c, subscription, err)
}

func (s *Server) respondWithUnsubscribePage(c *gin.Context, subscription reminder.Subscription, err error) {
	var page string
	if err == nil {
		page, err = reminder.RenderUnsubscribePage(subscription, s.PublicURL)
	}
	if err != nil {
		abortWithError(c, err)
		return
	}
	status := http.StatusOK
	if subscription == reminder.SubscriptionUnknown {
		status = http.StatusNotFound
	}
	c.Header("Content-Security-Policy", unsubscribePagePolicy)
	// Under no-referrer the form would send "Origin: null", which a CORS check refuses.
	c.Header("Referrer-Policy", "strict-origin")
	c.Header("X-Robots-Tag", "noindex")
	c.Data(status, "text/html; charset=utf-8", []byte(page))
}
