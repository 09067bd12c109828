package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/auth"
)

// Client calls one Server, as a stranger while Token is empty. It is safe for concurrent use.
type Client struct {
	Token string
	User  api.User
	// Header is added to every request.
	Header http.Header

	server *Server
}

// Response is a complete HTTP response. Status is 0 when the request failed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return "rider-" + uuid.NewString() + "@example.com"
}

// NewStranger returns a client without a session.
func (s *Server) NewStranger() Client {
	return Client{server: s}
}

// NewClient returns a client that uses session.
func (s *Server) NewClient(session api.Session) Client {
	return Client{Token: session.Token, User: session.User, server: s}
}

// SignUp creates an account (UTC, miles, USD) and returns its client. It sends no email.
func (s *Server) SignUp() Client {
	s.t.Helper()
	return s.SignIn(NewEmail())
}

// SignIn starts another session for email, creating the account if needed. It sends no email.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	signIn, err := s.App.API.Auth.SignInVerified(s.t.Context(), auth.VerifiedAccount{Email: email})
	require.NoError(s.t, err)
	return s.NewClient(s.App.API.ToAPISession(signIn))
}

// WithServer returns a client that calls another instance with the same session.
func (c Client) WithServer(server *Server) Client {
	c.server = server
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends a request. A []byte body goes as it is, nil is no body, and any other value is JSON.
func (c Client) Send(method, path string, body any) Response {
	c.server.t.Helper()
	response, err := c.exchange(method, path, body)
	// require may only be called on the test's own goroutine.
	assert.NoError(c.server.t, err)
	response.t = c.server.t
	return response
}

func (c Client) exchange(method, path string, body any) (Response, error) {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(
		c.server.t.Context(),
		method,
		c.server.URL+path,
		bytes.NewReader(content),
	)
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, values := range c.Header {
		request.Header[name] = values
	}

	response, err := c.server.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is this error, and returns its details.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	actual := r.RequireStatus(expectedStatus).GetError()
	require.Equal(r.t, expectedCode, actual.Code)
	return actual
}

// GetError returns the error in the body, or the zero value if there is none.
func (r Response) GetError() api.APIError {
	var body api.ErrorResponse
	_ = json.Unmarshal(r.Body, &body)
	return body.Error
}

// Decode requires a 200 response and returns its JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &value))
	return value
}
