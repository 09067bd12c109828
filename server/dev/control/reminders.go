package control

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/model"
)

// runReminders runs the reminder job for one account as of now, which defaults to the current time.
//
// Only this route uses the fake push sender. If the server had it too, the app would learn that
// push is delivered, and a real phone would stop scheduling its local notifications.
func (controller Controller) runReminders(c *gin.Context) {
	var request struct {
		Email string    `json:"email" binding:"required"`
		Now   time.Time `json:"now"`
	}
	if c.BindJSON(&request) != nil {
		return
	}
	job := controller.App.Reminders
	job.PushSender = controller.Pushes
	if !request.Now.IsZero() {
		job.GetCurrentTime = func() time.Time { return request.Now }
	}

	var user model.User
	err := job.DB.WithContext(c.Request.Context()).Take(&user, "email = lower(?)", request.Email).Error
	if err == nil {
		err = job.RunForUser(c.Request.Context(), user.ID)
	}
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}

func (controller Controller) listPushes(c *gin.Context) {
	c.JSON(http.StatusOK, controller.Pushes.ListMessages())
}
