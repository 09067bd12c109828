// Package httpapi binds the operations of openapi.yaml to the server's services.
package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tappet/server/internal/appointment"
	"tappet/server/internal/auth"
	"tappet/server/internal/catalog"
	"tappet/server/internal/live"
	"tappet/server/internal/webapp"
)

const healthCheckTimeout = 3 * time.Second

// Server implements api.ServerInterface. Its handlers are grouped by area, one file each.
type Server struct {
	Logger         *slog.Logger
	DB             *gorm.DB
	GetCurrentTime func() time.Time
	// PublicURL is the origin of the web app.
	PublicURL             string
	IsPushDeliveryEnabled bool

	Auth         *auth.Service
	Catalog      *catalog.Catalog
	Appointments appointment.Service
	Live         *live.Hub
	WebApp       *webapp.App
}

// GetHealth checks that the database answers.
func (s *Server) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthCheckTimeout)
	defer cancel()
	err := s.DB.WithContext(ctx).Exec("SELECT 1").Error
	if err != nil {
		err = errors.Join(errDatabaseUnavailable, err)
	}
	respondNoContent(c, err)
}
