package main

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tappet/server/dev/control"
	"tappet/server/dev/demo"
	"tappet/server/dev/devgoogle"
	"tappet/server/dev/devpush"
	"tappet/server/dev/inbox"
	"tappet/server/internal/app"
	"tappet/server/internal/config"
)

// developmentSecret is constant, so that sessions survive a restart.
const developmentSecret = "tappet-development-secret-never-used-in-production"

func serve(ctx context.Context, options settings, db *gorm.DB) error {
	apiListener, err := net.Listen("tcp", options.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	controlListener, err := net.Listen("tcp", options.InboxAddress)
	if err != nil {
		return fmt.Errorf("listen on INBOX_ADDRESS: %w", err)
	}
	mailInbox, err := inbox.Start()
	if err != nil {
		return err
	}
	defer mailInbox.Close()

	publicURL := cmp.Or(strings.TrimSuffix(options.PublicURL, "/"), getLoopbackURL(apiListener))
	appSettings := config.Config{PublicURL: publicURL, JWTSecret: developmentSecret, WebDirectory: options.WebDirectory}
	application, err := app.New(ctx, appSettings, app.Dependencies{
		DB:              db,
		Logger:          slog.Default(),
		MailSender:      mailInbox.NewSender(),
		GoogleVerifier:  devgoogle.Verifier{},
		GetCurrentTime:  time.Now,
		IsAllowedOrigin: func(origin string) bool { return origin == publicURL || isLoopbackOrigin(origin) },
	})
	if err != nil {
		return err
	}
	controller := control.Controller{App: application, Inbox: mailInbox, Pushes: &devpush.Sender{}}

	group, ctx := errgroup.WithContext(ctx)
	if !options.IsEphemeral {
		if err := demo.CreateAccountIfAbsent(ctx, db, application.API.Auth, time.Now()); err != nil {
			return err
		}
		mailInbox.SetMessageHandler(printSignInCode)
		group.Go(func() error { return application.RunScheduledJobs(ctx) })
	}
	group.Go(func() error { return application.Serve(ctx, apiListener) })
	group.Go(func() error { return serveControl(ctx, controller, controlListener) })

	urls := map[string]string{"apiUrl": getLoopbackURL(apiListener), "inboxUrl": getLoopbackURL(controlListener)}
	group.Go(func() error { return json.NewEncoder(os.Stdout).Encode(urls) })
	return group.Wait()
}

func serveControl(ctx context.Context, controller control.Controller, listener net.Listener) error {
	server := &http.Server{Handler: controller.NewRouter(), ReadHeaderTimeout: 10 * time.Second}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// printSignInCode writes to stderr, since stdout carries only the line with the URLs.
func printSignInCode(message inbox.Message) {
	if code, isSignIn := message.FindSignInCode(); isSignIn {
		fmt.Fprintf(os.Stderr, "Sign-in code for %s: %s\n", message.To, code)
	}
}

func getLoopbackURL(listener net.Listener) string {
	return fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
}

func isLoopbackOrigin(origin string) bool {
	address, err := url.Parse(origin)
	return err == nil && (address.Hostname() == "localhost" || net.ParseIP(address.Hostname()).IsLoopback())
}
