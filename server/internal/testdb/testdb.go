// Package testdb creates temporary databases on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/dev/devdb"
	"tappet/server/internal/database"
)

const (
	defaultServerURL   = "postgres://localhost:5432/postgres?sslmode=disable"
	maxConnectionCount = 6
)

var packageURL string

// Run runs a package's tests with one shared temporary database. Call it from TestMain:
//
//	func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }
func Run(m *testing.M) int {
	packageDatabase, err := Create(context.Background())
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	packageURL = packageDatabase.GetURL()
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
	require.NotEmpty(t, packageURL, "TestMain must call testdb.Run")
	return packageURL
}

// Open connects to the package's shared, migrated database until the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, GetURL(t))
}

// OpenIsolated connects to a new migrated database that only this test uses.
func OpenIsolated(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, CreateForTest(t).GetURL())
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

// CreateForTest creates an empty database, and drops it when the test ends.
func CreateForTest(t testing.TB) devdb.Database {
	t.Helper()
	created, err := Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Drop(context.Background())) })
	return created
}

// CopyForTest copies source, which must have no connections, and drops the copy when the test ends.
func CopyForTest(t testing.TB, source devdb.Database) devdb.Database {
	t.Helper()
	copied := source.WithTemporaryName()
	require.NoError(t, copied.CreateFrom(t.Context(), source))
	t.Cleanup(func() { require.NoError(t, copied.Drop(context.Background())) })
	return copied
}

// Create creates an empty database with a random name.
func Create(ctx context.Context) (devdb.Database, error) {
	server, err := devdb.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return devdb.Database{}, err
	}
	created := server.WithTemporaryName()
	return created, created.CreateIfAbsent(ctx)
}
