package control_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/dev/control"
	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func callControl(server *testserver.Server, method, path, body string) string {
	recorder := httptest.NewRecorder()
	router := control.Controller{App: server.App, Inbox: server.Inbox}.NewRouter()
	router.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
	return recorder.Body.String()
}

func requestCode(server *testserver.Server, email string) testserver.Response {
	return server.NewStranger().Post("/auth/code", api.SignInCodeRequest{Email: email})
}

func TestCreatedSessionIsAcceptedByTheAPI(t *testing.T) {
	server := testserver.Start(t)

	body := callControl(server, http.MethodPost, "/api/sessions", `{"email":"rider@example.com"}`)

	var session api.Session
	require.NoError(t, json.Unmarshal([]byte(body), &session))
	assert.Equal(t, "rider@example.com", testserver.Decode[api.User](server.NewClient(session).Get("/me")).Email)
}

func TestMessagesAreFilteredByRecipient(t *testing.T) {
	server := testserver.Start(t)

	requestCode(server, "first@example.com")

	assert.Contains(t, callControl(server, http.MethodGet, "/api/messages?to=first@example.com", ""), "sign-in code")
	assert.Equal(t, "[]", callControl(server, http.MethodGet, "/api/messages?to=second@example.com", ""))
}

func TestSMTPFailureCanBeEnabledAndDisabled(t *testing.T) {
	server := testserver.Start(t)

	callControl(server, http.MethodPost, "/api/smtp-failures", `{"to":"rider@example.com","isEnabled":true}`)
	requestCode(server, "rider@example.com").RequireStatus(http.StatusServiceUnavailable)
	callControl(server, http.MethodPost, "/api/smtp-failures", `{"to":"rider@example.com","isEnabled":false}`)
	requestCode(server, "rider@example.com").RequireStatus(http.StatusNoContent)
}
