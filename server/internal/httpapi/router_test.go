package httpapi_test

import (
	"bytes"
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/database"
	"tappet/server/internal/mail"
	"tappet/server/internal/testserver"
)

const maxBodySize = 4 << 20

type senderFunc func()

func (send senderFunc) Send(context.Context, mail.Message) error {
	send()
	return nil
}

func startWithSender(t *testing.T, send senderFunc) *testserver.Server {
	return testserver.Start(t, func(setup *testserver.Setup) { setup.Dependencies.MailSender = send })
}

func requestCode(server *testserver.Server, email string) testserver.Response {
	return server.NewStranger().Post("/auth/code", api.SignInCodeRequest{Email: email})
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	server := testserver.Start(t)
	server.NewStranger().Get("/healthz").RequireStatus(http.StatusNoContent)

	require.NoError(t, database.Close(server.DB))

	server.NewStranger().Get("/healthz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	server.NewStranger().Send(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusServiceUnavailable)
}

func TestDatabaseFailureIsNeitherASessionFailureNorDisclosed(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()

	require.NoError(t, database.Close(server.DB))

	assert.Equal(
		t,
		"internal error",
		client.Get("/me").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError).Message,
	)
}

func TestPanicGivesTheCommonErrorShapeAndIsLogged(t *testing.T) {
	server := startWithSender(t, func() { panic("sender defect") })

	requestCode(server, testserver.NewEmail()).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	server.Stop()
	assert.Contains(t, server.Logs.String(), "sender defect")
}

func TestBodyOverTheLimitIsRefusedByName(t *testing.T) {
	response := testserver.Start(t).NewStranger().Post("/auth/code", bytes.Repeat([]byte(" "), maxBodySize+1))

	assert.Equal(
		t,
		new(maxBodySize),
		response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge).Limit,
	)
}

func TestChunkedBodyOverTheLimitIsRefused(t *testing.T) {
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(strings.Repeat(" ", maxBodySize+1)))

	response, err := http.Post(testserver.Start(t).URL+"/auth/code", "application/json", bodyOfUnknownLength)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestWrongJSONTypeNamesItsField(t *testing.T) {
	response := testserver.Start(t).NewStranger().Post("/auth/code", map[string]any{"email": 7})

	assert.Equal(t, new("email"), response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField).Field)
}

func TestOnlyLargeResponsesAreCompressed(t *testing.T) {
	client := testserver.Start(t).SignUp()
	client.Header = http.Header{"Accept-Encoding": {"gzip"}}

	assert.Equal(t, "gzip", client.Get("/schedules").Header.Get("Content-Encoding"))
	assert.Empty(t, client.Get("/me").Header.Get("Content-Encoding"))
}

func TestAccountDataIsNotCached(t *testing.T) {
	assert.Equal(t, "no-store", testserver.Start(t).SignUp().Get("/sync").Header.Get("Cache-Control"))
}

func TestCORSAllowsOnlyAnOriginThatTheEntryPointAccepts(t *testing.T) {
	production := testserver.Start(t)
	development := production.StartInstance(func(setup *testserver.Setup) {
		setup.Dependencies.IsAllowedOrigin = func(origin string) bool { return origin == "http://localhost:8081" }
	})
	getAllowedOrigin := func(server *testserver.Server, origin string) string {
		browser := server.NewStranger()
		browser.Header = http.Header{"Origin": {origin}, "Access-Control-Request-Method": {http.MethodPost}}
		return browser.Send(http.MethodOptions, "/sync", nil).Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, "http://localhost:8081", getAllowedOrigin(development, "http://localhost:8081"))
	assert.Empty(t, getAllowedOrigin(development, "https://example.com"))
	assert.Empty(t, getAllowedOrigin(production, "http://localhost:8081"))
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	var server *testserver.Server
	// The sender starts the shutdown, and returns once the listener has closed.
	server = startWithSender(t, func() {
		go server.Stop()
		for {
			connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
			if err != nil {
				return
			}
			_ = connection.Close()
		}
	})

	requestCode(server, testserver.NewEmail()).RequireStatus(http.StatusNoContent)
}
