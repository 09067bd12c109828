// Command tappet-dev runs the server with its stand-ins: a local SMTP inbox and a Google verifier
// that accepts "dev-google:<email>". When ready, it prints its URLs to stdout as one JSON line.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tappet/server/dev/devdb"
	"tappet/server/internal/database"
)

type settings struct {
	DatabaseURL  string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/tappet_dev?sslmode=disable"`
	HTTPAddress  string `env:"HTTP_ADDRESS" envDefault:":8080"`
	InboxAddress string `env:"INBOX_ADDRESS" envDefault:"127.0.0.1:8025"`
	// PublicURL defaults to the URL of the API.
	PublicURL    string `env:"PUBLIC_URL"`
	WebDirectory string `env:"WEB_DIRECTORY"`
	IsEphemeral  bool
}

func main() {
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "tappet-dev:", err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()

	options, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	flag.BoolVar(
		&options.IsEphemeral,
		"ephemeral",
		false,
		"use a temporary database, without demo data or scheduled jobs",
	)
	flag.Parse()

	target, err := devdb.Parse(options.DatabaseURL)
	if err != nil {
		return err
	}
	if options.IsEphemeral {
		target = target.WithTemporaryName()
	}
	// A signal during creation must not leave a temporary database behind.
	if err := target.CreateIfAbsent(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	if options.IsEphemeral {
		defer func() { err = errors.Join(err, target.Drop(context.Background())) }()
	}

	db, err := database.Open(ctx, target.GetURL())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	return serve(ctx, options, db)
}
