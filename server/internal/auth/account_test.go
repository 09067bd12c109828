package auth_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func deleteAccount(client testserver.Client) {
	client.Send(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)
}

func signUpWithGarage(server *testserver.Server) testserver.Client {
	device, garage := testsync.NewDevice(server.SignUp()), testsync.NewGarage()
	device.Push(garage)
	device.Post("/bikes/"+garage["bikes"][0].GetID()+"/links", api.ShareLinkRequest{ID: uuid.New()}).
		RequireStatus(http.StatusOK)
	requestID := garage["appointmentRequests"][0].GetID()
	device.Post("/appointments", map[string]any{"id": requestID, "subject": "Service", "body": "Hello"}).
		RequireStatus(http.StatusOK)
	return device.Client
}

func queryNames(t *testing.T, server *testserver.Server, query string) []string {
	t.Helper()
	var names []string
	require.NoError(t, server.DB.Raw(query).Scan(&names).Error)
	return names
}

// listTablesThatMention searches every column of every table for the user's id and address.
func listTablesThatMention(t *testing.T, server *testserver.Server, user api.User) []string {
	t.Helper()
	var tables []string
	tableNames := queryNames(t, server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
	for _, table := range tableNames {
		var rowCount int64
		query := server.DB.Table(table+" AS candidate").
			Where("strpos(candidate::text, ?) > 0 OR strpos(candidate::text, ?) > 0", user.ID.String(), user.Email)
		require.NoError(t, query.Count(&rowCount).Error)
		if rowCount > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestDeletionLeavesNoRowOfTheAccount(t *testing.T) {
	server := testserver.Start(t)
	client := signUpWithGarage(server)
	require.Subset(
		t,
		listTablesThatMention(t, server, client.User),
		[]string{"users", "sessions", "battery_checks", "share_links"},
	)

	deleteAccount(client)

	assert.Empty(t, listTablesThatMention(t, server, client.User))
}

func TestDeletionKeepsOtherAccounts(t *testing.T) {
	server := testserver.Start(t)
	other := signUpWithGarage(server)
	expected := listTablesThatMention(t, server, other.User)

	deleteAccount(signUpWithGarage(server))

	assert.Equal(t, expected, listTablesThatMention(t, server, other.User))
}

func TestEveryTableCascadesFromUsersOrHoldsNoAccountData(t *testing.T) {
	server := testserver.Start(t)

	actual := queryNames(t, server, `
		SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'users' AND NOT EXISTS (
			SELECT FROM pg_constraint
			WHERE conrelid = tablename::regclass AND confrelid = 'users'::regclass AND confdeltype = 'c'
		)`)

	assert.ElementsMatch(t, []string{
		"account_deletion_markers",
		"goose_db_version",
		"rate_limit_counters",
		"schedule_templates",
		"sign_in_codes",
		"template_jobs",
	}, actual)
}

func TestOtherDevicesLearnOfTheDeletionEvenAfterANewSignUp(t *testing.T) {
	server := testserver.Start(t)
	phone := server.SignUp()
	laptop := server.SignIn(phone.User.Email)

	deleteAccount(phone)
	server.SignIn(phone.User.Email)

	laptop.Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestAccountThatARestoredBackupLacksIsNotReportedAsDeleted(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()

	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", client.User.ID).Error)

	client.Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
}

func TestDeletionVoidsAPendingCode(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()
	code := receiveCode(t, server, client.User.Email)

	deleteAccount(client)

	verifyCode(
		server.NewStranger(),
		client.User.Email,
		code,
	).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestTimeZoneIsStored(t *testing.T) {
	client := testserver.Start(t).SignUp()

	client.Send(http.MethodPatch, "/me", api.UserUpdate{TimeZone: "America/St_Johns"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "America/St_Johns", testserver.Decode[api.User](client.Get("/me")).TimeZone)
}

func TestTimeZoneMustBeAnIANAName(t *testing.T) {
	client := testserver.Start(t).SignUp()

	for _, timeZone := range []string{
		"", "Local", "Mars/Olympus", "../UTC", "UTC\x00", "Europe", "Europe//Rome", "./UTC", "localtime", "posix/UTC",
	} {
		actual := client.Send(http.MethodPatch, "/me", api.UserUpdate{TimeZone: timeZone}).
			RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField)
		assert.Equal(t, new("timeZone"), actual.Field)
	}
}
