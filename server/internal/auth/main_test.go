package auth_test

import (
	"fmt"
	"net/http"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func requestCode(client testserver.Client, email string) testserver.Response {
	return client.Post("/auth/code", api.SignInCodeRequest{Email: email})
}

func verifyCode(client testserver.Client, email, code string) testserver.Response {
	return client.Post("/auth/verify", api.SignInCodeVerification{Email: email, Code: code})
}

func readLatestCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	messages := server.Inbox.ListMessages(email)
	require.NotEmpty(t, messages)
	code, isSignIn := messages[len(messages)-1].FindSignInCode()
	require.True(t, isSignIn)
	return code
}

func receiveCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	requestCode(server.NewStranger(), email).RequireStatus(http.StatusNoContent)
	return readLatestCode(t, server, email)
}

func getWrongCode(code string) string {
	number, _ := strconv.Atoi(code)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}

func countRows(t *testing.T, server *testserver.Server, table string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
