package demo_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/dev/demo"
	"tappet/server/internal/model"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func TestEachStartLeavesOneGarageWithGeneralSchedules(t *testing.T) {
	server := testserver.Start(t)

	for range 2 {
		require.NoError(t, demo.CreateAccountIfAbsent(t.Context(), server.DB, server.App.API.Auth, server.Clock.Now()))
	}

	var nicknames []string
	require.NoError(
		t,
		server.DB.Model(&model.Bike{}).
			Where("template_id IS NULL").
			Order("created_at").
			Pluck("nickname", &nicknames).
			Error,
	)
	assert.Equal(t, []string{"Daily", "Big Red", "Sunday"}, nicknames)
}
