package database_test

import (
	"bytes"
	"log/slog"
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

func TestLoggedSQLHoldsNoValue(t *testing.T) {
	var logs bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&logs, nil)))
	db := testdb.OpenIsolated(t)
	const query = "SELECT missing_column FROM users WHERE email = ?"

	require.Error(t, db.Exec(query, "rider@example.com").Error)
	require.Error(t, db.Raw(query, "rider@example.com").Scan(new(string)).Error)

	require.Contains(t, logs.String(), "missing_column")
	require.NotContains(t, logs.String(), "rider@example.com")
}
