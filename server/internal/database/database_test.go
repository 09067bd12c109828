package database_test

import (
	"bytes"
	"context"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/database"
	"tappet/server/internal/testdb"
)

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	const instanceCount = 3
	empty := testdb.CreateForTest(t, "template0")
	results := make(chan error)

	for range instanceCount {
		go func() {
			db, err := database.Open(t.Context(), empty.URL)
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
	db, utf8Database := testdb.OpenIsolated(t), testdb.CreateForTest(t, "template0")
	name := utf8Database.Name + "_latin1"
	require.NoError(t, db.Exec("CREATE DATABASE "+name+" ENCODING 'LATIN1' LOCALE 'C' TEMPLATE template0").Error)
	defer db.Exec("DROP DATABASE " + name)

	_, err := database.Open(t.Context(), strings.Replace(utf8Database.URL, utf8Database.Name, name, 1))

	require.ErrorContains(t, err, "must be UTF8, got LATIN1")
}

func TestAbandonedTransactionHasATimeout(t *testing.T) {
	var actual string

	require.NoError(t, testdb.OpenIsolated(t).Raw("SHOW idle_in_transaction_session_timeout").Scan(&actual).Error)

	require.Equal(t, "1min", actual)
}

func TestCanceledStatementIsNotLogged(t *testing.T) {
	logs := captureLogs(t)
	db := testdb.OpenIsolated(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.Error(t, db.WithContext(ctx).Exec("SELECT 'canceled'").Error)

	require.NotContains(t, logs.String(), "canceled")
}

func TestLoggedSQLHoldsNoValue(t *testing.T) {
	logs := captureLogs(t)
	db := testdb.OpenIsolated(t)
	const query = "SELECT missing_column FROM users WHERE email = ?"

	require.Error(t, db.Exec(query, "rider@example.com").Error)
	require.Error(t, db.Raw(query, "rider@example.com").Scan(new(string)).Error)

	require.Contains(t, logs.String(), "missing_column")
	require.NotContains(t, logs.String(), "rider@example.com")
}
