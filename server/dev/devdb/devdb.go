// Package devdb creates the databases of the development server and of the tests.
package devdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maintenanceDatabaseName = "postgres"
	unknownDatabaseSQLState = "3D000"

	connectionAdvice = `Start PostgreSQL ("brew services start postgresql" or "sudo service postgresql start"),
or set DATABASE_URL to a server where you may create databases:

  DATABASE_URL="postgres://user:password@localhost:5432/tappet_dev?sslmode=disable" npm run dev`
)

// Database is one database on a PostgreSQL server.
type Database struct {
	address url.URL
}

// Parse reads a postgres:// URL.
func Parse(databaseURL string) (Database, error) {
	address, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") {
		return Database{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	return Database{address: *address}, nil
}

// GetURL returns the connection URL.
func (d Database) GetURL() string {
	return d.address.String()
}

// WithTemporaryName returns a database on the same server, with a name that is not in use.
func (d Database) WithTemporaryName() Database {
	return d.withName("tappet_temporary_" + strings.ToLower(rand.Text()))
}

// CreateIfAbsent creates the database. When the server is unreachable, the error says what to do.
func (d Database) CreateIfAbsent(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, d.GetURL())
	if err == nil {
		return connection.Close(ctx)
	}
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	if isServerError && serverError.Code == unknownDatabaseSQLState {
		err = d.CreateFrom(ctx, d.withName("template0"))
	}
	if err != nil {
		return fmt.Errorf("cannot use PostgreSQL at %s: %w\n\n%s", d.address.Host, err, connectionAdvice)
	}
	return nil
}

// CreateFrom creates the database as a copy of template, which must have no connections.
func (d Database) CreateFrom(ctx context.Context, template Database) error {
	return d.executeOnServer(ctx,
		"CREATE DATABASE "+d.getIdentifier()+" ENCODING 'UTF8' TEMPLATE "+template.getIdentifier())
}

// Drop removes the database and ends its connections.
func (d Database) Drop(ctx context.Context) error {
	return d.executeOnServer(ctx, "DROP DATABASE "+d.getIdentifier()+" WITH (FORCE)")
}

func (d Database) withName(name string) Database {
	d.address.Path = "/" + name
	return d
}

func (d Database) getIdentifier() string {
	return pgx.Identifier{strings.TrimPrefix(d.address.Path, "/")}.Sanitize()
}

func (d Database) executeOnServer(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, d.withName(maintenanceDatabaseName).GetURL())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
