// Package testdb creates temporary databases on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/internal/database"
)

const (
	defaultServerURL   = "postgres://localhost:5432/postgres?sslmode=disable"
	maxConnectionCount = 6
)

// Database is a temporary database.
type Database struct {
	Name string
	URL  string
}

var packageDatabase *Database

// Run runs a package's tests with one shared temporary database. Call it from TestMain:
//
//	func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }
func Run(m *testing.M) int {
	var err error
	if packageDatabase, err = Create(context.Background(), "template0"); err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	exitCode := m.Run()
	if err := packageDatabase.Drop(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	return exitCode
}

// GetURL returns the address of the package's shared database.
func GetURL(t testing.TB) string {
	t.Helper()
	require.NotNil(t, packageDatabase, "TestMain must call testdb.Run")
	return packageDatabase.URL
}

// Open connects to the package's shared, migrated database until the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, GetURL(t))
}

// OpenIsolated connects to a new migrated database that only this test uses.
func OpenIsolated(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, CreateForTest(t, "template0").URL)
}

// OpenURL migrates the database at databaseURL and connects to it until the test ends.
func OpenURL(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return db
}

// CreateForTest copies the database templateName and drops the copy when the test ends.
func CreateForTest(t testing.TB, templateName string) *Database {
	t.Helper()
	created, err := Create(t.Context(), templateName)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Drop(context.Background())) })
	return created
}

// Create copies the database templateName under a random name. "template0" gives an empty one.
func Create(ctx context.Context, templateName string) (*Database, error) {
	address, err := url.Parse(getServerURL())
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a postgres:// URL")
	}
	name := "tappet_test_" + strings.ToLower(rand.Text())
	address.Path = name
	statement := "CREATE DATABASE " + name + " ENCODING 'UTF8' TEMPLATE " + pgx.Identifier{templateName}.Sanitize()
	if err := executeOnServer(ctx, statement); err != nil {
		return nil, fmt.Errorf("create temporary database: %w", err)
	}
	return &Database{Name: name, URL: address.String()}, nil
}

// Drop removes the database and ends its connections.
func (d *Database) Drop(ctx context.Context) error {
	return executeOnServer(ctx, "DROP DATABASE "+d.Name+" WITH (FORCE)")
}

func executeOnServer(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func getServerURL() string {
	if serverURL := os.Getenv("DATABASE_URL"); serverURL != "" {
		return serverURL
	}
	return defaultServerURL
}
