// Package app wires the server's services together. Entry points pass in what differs between them.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"gorm.io/gorm"

	"tappet/server/internal/appointment"
	"tappet/server/internal/auth"
	"tappet/server/internal/catalog"
	"tappet/server/internal/config"
	"tappet/server/internal/httpapi"
	"tappet/server/internal/live"
	"tappet/server/internal/mail"
	"tappet/server/internal/ratelimit"
	"tappet/server/internal/reminder"
	"tappet/server/internal/webapp"
)

// Dependencies holds everything outside the process that the server uses.
type Dependencies struct {
	DB             *gorm.DB
	Logger         *slog.Logger
	MailSender     mail.Sender
	GoogleVerifier auth.GoogleVerifier
	// PushSender is nil when no push is delivered.
	PushSender     reminder.PushSender
	GetCurrentTime func() time.Time
	// IsAllowedOrigin enables CORS when it is not nil.
	IsAllowedOrigin func(origin string) bool
}

// App is one server instance.
type App struct {
	// API holds the services behind the HTTP operations.
	API *httpapi.Server
	// Reminders is the daily reminder job.
	Reminders reminder.Job

	handler http.Handler
	logger  *slog.Logger
}

// New builds the services. Serve and RunScheduledJobs start them.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, getCurrentTime := dependencies.DB, dependencies.GetCurrentTime
	secret := []byte(settings.JWTSecret)
	limiter := ratelimit.New(db, secret, getCurrentTime)
	scheduleCatalog, err := catalog.Load(ctx, db)
	if err != nil {
		return nil, err
	}

	server := &httpapi.Server{
		Logger:                dependencies.Logger,
		DB:                    db,
		GetCurrentTime:        getCurrentTime,
		PublicURL:             settings.PublicURL,
		IsPushDeliveryEnabled: dependencies.PushSender != nil,
		Catalog:               scheduleCatalog,
		Live:                  live.NewHub(db, dependencies.Logger),
		WebApp:                webapp.New(os.DirFS(settings.WebDirectory), settings.PublicURL),
	}
	server.Auth = auth.NewService(auth.Options{
		DB:             db,
		Secret:         secret,
		Limiter:        limiter,
		MailSender:     dependencies.MailSender,
		GoogleVerifier: dependencies.GoogleVerifier,
		GetCurrentTime: getCurrentTime,
	})
	server.Appointments = appointment.Service{
		DB:             db,
		Logger:         dependencies.Logger,
		Limiter:        limiter,
		MailSender:     dependencies.MailSender,
		GetCurrentTime: getCurrentTime,
	}

	handler, err := httpapi.NewRouter(server, httpapi.RouterOptions{
		TrustedProxies:  settings.TrustedProxies,
		IsAllowedOrigin: dependencies.IsAllowedOrigin,
	})
	if err != nil {
		return nil, err
	}
	reminders := reminder.Job{
		DB:             db,
		Logger:         dependencies.Logger,
		MailSender:     dependencies.MailSender,
		PushSender:     dependencies.PushSender,
		PublicURL:      settings.PublicURL,
		GetCurrentTime: getCurrentTime,
	}
	return &App{API: server, Reminders: reminders, handler: handler, logger: dependencies.Logger}, nil
}
