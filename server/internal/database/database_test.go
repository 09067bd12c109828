package database_test

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/database"
	"tappet/server/internal/testdb"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	const instanceCount = 3
	empty := testdb.CreateForTest(t)
	results := make(chan error)

	for range instanceCount {
		go func() {
			db, err := database.Open(t.Context(), empty.GetURL())
			if err == nil {
				err = database.Close(db)
			}
			results <- err
		}()
	}

	for range instanceCount {
		require.NoError(t, <-results)
	}
}

func captureLogs(t *testing.T) *bytes.Buffer {
	logs, previous := &bytes.Buffer{}, slog.Default()
	t.Cleanup(func() { slog.SetDefault(previous) })
	slog.SetDefault(slog.New(slog.NewTextHandler(logs, nil)))
	return logs
}

func TestDatabaseThatIsNotUTF8IsRefused(t *testing.T) {
	db, name := testdb.Open(t), "tappet_temporary_"+strings.ToLower(rand.Text())
	require.NoError(t, db.Exec("CREATE DATABASE "+name+" ENCODING 'LATIN1' LOCALE 'C' TEMPLATE template0").Error)
	defer db.Exec("DROP DATABASE " + name)
	address, err := url.Parse(testdb.GetURL(t))
	require.NoError(t, err)
	address.Path = name

	_, err = database.Open(t.Context(), address.String())

	require.ErrorContains(t, err, "must be UTF8, got LATIN1")
}

func TestAbandonedTransactionHasATimeout(t *testing.T) {
	var actual string

	require.NoError(t, testdb.Open(t).Raw("SHOW idle_in_transaction_session_timeout").Scan(&actual).Error)

	require.Equal(t, "1min", actual)
}

func TestCanceledStatementIsNotLogged(t *testing.T) {
	logs := captureLogs(t)
	db := testdb.Open(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.Error(t, db.WithContext(ctx).Exec("SELECT 'canceled'").Error)

	require.NotContains(t, logs.String(), "canceled")
}

func TestFailedStatementIsLoggedWithItsCaller(t *testing.T) {
	logs := captureLogs(t)

	require.Error(t, testdb.Open(t).Exec("SELECT missing_column").Error)

	require.Contains(t, logs.String(), "database_test.go")
}

func TestLoggedSQLHoldsNoValue(t *testing.T) {
	logs := captureLogs(t)
	db := testdb.Open(t)
	const query = "SELECT missing_column FROM users WHERE email = ?"

	require.Error(t, db.Exec(query, "rider@example.com").Error)
	require.Error(t, db.Raw(query, "rider@example.com").Scan(new(string)).Error)

	require.Contains(t, logs.String(), "missing_column")
	require.NotContains(t, logs.String(), "rider@example.com")
}
