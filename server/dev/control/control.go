// Package control serves the development inbox page, and the routes with which tests control
// the development server. It has no authentication, so it must listen on loopback only.
package control

import (
	_ "embed"
	"net/http"

	"github.com/gin-gonic/gin"

	"tappet/server/dev/devpush"
	"tappet/server/dev/inbox"
	"tappet/server/internal/api"
	"tappet/server/internal/app"
	"tappet/server/internal/auth"
)

//go:embed inbox.html
var inboxPage []byte

// Controller holds what the routes act on.
type Controller struct {
	App    *app.App
	Inbox  *inbox.Inbox
	Pushes *devpush.Sender
}

// NewRouter returns the handler of the page and the control routes.
func (controller Controller) NewRouter() http.Handler {
	router := gin.New()
	router.GET("/", showInboxPage)
	router.GET("/api/messages", controller.listMessages)
	router.POST("/api/sessions", controller.createSession)
	router.POST("/api/smtp-failures", controller.setSMTPFailure)
	router.POST("/api/reminders/run", controller.runReminders)
	router.GET("/api/pushes", controller.listPushes)
	return router
}

func showInboxPage(c *gin.Context) {
	c.Data(http.StatusOK, "text/html; charset=utf-8", inboxPage)
}

func (controller Controller) listMessages(c *gin.Context) {
	c.JSON(http.StatusOK, controller.Inbox.ListMessages(c.Query("to")))
}

func (controller Controller) createSession(c *gin.Context) {
	var request struct {
		Email    string               `json:"email"`
		Defaults *api.AccountDefaults `json:"defaults"`
	}
	if c.BindJSON(&request) != nil {
		return
	}
	server := controller.App.API
	signIn, err := server.Auth.SignInVerified(
		c.Request.Context(),
		auth.VerifiedAccount{Email: request.Email, Defaults: request.Defaults},
	)
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	c.JSON(http.StatusOK, server.ToAPISession(signIn))
}

func (controller Controller) setSMTPFailure(c *gin.Context) {
	var request struct {
		To        string `json:"to" binding:"required"`
		IsEnabled bool   `json:"isEnabled"`
	}
	if c.BindJSON(&request) != nil {
		return
	}
	behavior := inbox.Accept
	if request.IsEnabled {
		behavior = inbox.Refuse
	}
	controller.Inbox.SetBehavior(request.To, behavior)
	c.Status(http.StatusNoContent)
}
