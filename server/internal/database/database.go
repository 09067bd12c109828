// Package database opens the PostgreSQL connection pool and applies the migrations.
package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"tappet/server/migrations"
)

const (
	maxConnectionCount    = 16
	connectionIdleTimeout = 30 * time.Second
	defaultConnectTimeout = 10 * time.Second
	migrationLockAttempts = 300
)

// Open connects to databaseURL with a bounded pool and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	db, err := Connect(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := migrate(ctx, db); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), Close(db))
	}
	return db, nil
}

// Connect is Open without the migrations. Logged SQL holds placeholders, never values.
func Connect(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	config.ConnectTimeout = cmp.Or(config.ConnectTimeout, defaultConnectTimeout)
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(prepareSession))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		Logger:                 newQueryLogger(),
	})
}

func prepareSession(ctx context.Context, connection *pgx.Conn) error {
	// In another encoding, one emoji would fail a device's every push.
	if encoding := connection.PgConn().ParameterStatus("server_encoding"); encoding != "UTF8" {
		return errors.Join(fmt.Errorf("the database encoding must be UTF8, got %s", encoding), connection.Close(ctx))
	}
	// An instance that loses its network inside a transaction would otherwise keep an account locked.
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '1min'")
	return err
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// migrate holds an advisory lock, so instances that start together apply each migration once.
func migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, migrationLockAttempts))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
