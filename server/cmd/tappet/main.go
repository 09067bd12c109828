// Command tappet serves the API and the web app. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"tappet/server/internal/app"
	"tappet/server/internal/auth"
	"tappet/server/internal/config"
	"tappet/server/internal/database"
)

const googleRequestTimeout = 5 * time.Second

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	if err := run(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailSender, err := settings.SMTP.NewSender()
	if err != nil {
		return err
	}
	googleVerifier, err := auth.NewGoogleVerifier(
		ctx,
		settings.GoogleClientIDs,
		&http.Client{Timeout: googleRequestTimeout},
	)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	application, err := app.New(ctx, settings, app.Dependencies{
		DB:             db,
		Logger:         slog.Default(),
		MailSender:     mailSender,
		GoogleVerifier: googleVerifier,
		GetCurrentTime: time.Now,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.Info("server started", "address", listener.Addr().String(), "web_directory", settings.WebDirectory)
	if _, err := os.Stat(settings.WebDirectory); err != nil {
		slog.Warn("WEB_DIRECTORY is missing, so the web app and share links answer 404", "error", err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx, listener) })
	group.Go(func() error { return application.RunScheduledJobs(ctx) })
	return group.Wait()
}
