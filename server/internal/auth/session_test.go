package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
)

const day = 24 * time.Hour

func setPushToken(client testserver.Client, token *string) testserver.Response {
	return client.Send(http.MethodPut, "/me/push-token", api.PushTokenUpdate{Token: token})
}

func listPushTokens(t *testing.T, server *testserver.Server, client testserver.Client) []string {
	t.Helper()
	var tokens []string
	query := server.DB.Table("sessions").Where("user_id = ? AND push_token IS NOT NULL", client.User.ID)
	require.NoError(t, query.Order("push_token").Pluck("push_token", &tokens).Error)
	return tokens
}

func TestSignOutEndsOnlyThatSessionOnEveryInstance(t *testing.T) {
	server := testserver.Start(t)
	phone := server.SignUp()
	laptop := server.SignIn(phone.User.Email)

	phone.Send(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	phone.WithServer(server.StartInstance()).
		Get("/me").
		RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	laptop.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionLastsNinetyDaysFromItsLastUse(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()

	for range 2 {
		server.Clock.Advance(90*day - time.Second)
		client.Get("/me").RequireStatus(http.StatusOK)
	}
	server.Clock.Advance(90 * day)

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
}

func TestSessionExpiryIsNotWrittenWithinADay(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()

	server.Clock.Advance(day - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)

	var expiresAt time.Time
	require.NoError(
		t,
		server.DB.Raw("SELECT expires_at FROM sessions WHERE user_id = ?", client.User.ID).Row().Scan(&expiresAt),
	)
	assert.Equal(t, testserver.StartTime.Add(90*day), expiresAt.UTC())
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	client := testserver.Start(t).SignUp()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	signedWithAnotherKey, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).
		SignedString([]byte("another secret"))
	require.NoError(t, err)

	for _, client.Token = range []string{"not-a-token", unsigned, signedWithAnotherKey} {
		client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	}
}

func TestPushTokenEndsWithItsSession(t *testing.T) {
	server := testserver.Start(t)
	phone := server.SignUp()
	tablet := server.SignIn(phone.User.Email)
	setPushToken(phone, new("phone-token")).RequireStatus(http.StatusNoContent)
	setPushToken(tablet, new("tablet-token")).RequireStatus(http.StatusNoContent)

	phone.Send(http.MethodDelete, "/auth/session", nil)

	assert.Equal(t, []string{"tablet-token"}, listPushTokens(t, server, tablet))
}

func TestNullOrEmptyPushTokenClearsIt(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp()

	for _, token := range []*string{nil, new("")} {
		setPushToken(client, new("cleared-token")).RequireStatus(http.StatusNoContent)
		setPushToken(client, token).RequireStatus(http.StatusNoContent)
		assert.Empty(t, listPushTokens(t, server, client))
	}
}

func TestPushTokenMovesToTheDevicesLatestAccount(t *testing.T) {
	server := testserver.Start(t)
	previous, current := server.SignUp(), server.SignUp()
	setPushToken(previous, new("shared-device"))

	setPushToken(current, new("shared-device"))

	assert.Empty(t, listPushTokens(t, server, previous))
	assert.Equal(t, []string{"shared-device"}, listPushTokens(t, server, current))
}

func TestInvalidPushTokenIsRefused(t *testing.T) {
	client := testserver.Start(t).SignUp()

	for _, token := range []string{strings.Repeat("a", 2001), "a\x00b"} {
		setPushToken(client, &token).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField)
	}
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := testserver.Start(t, testserver.WithIsolatedDatabase(t))
	server.SignUp()
	receiveCode(t, server, testserver.NewEmail())
	server.Clock.Advance(90 * day)
	server.SignUp()
	receiveCode(t, server, testserver.NewEmail())

	require.NoError(t, server.App.API.Auth.DeleteExpired(t.Context()))

	assert.EqualValues(t, 1, countRows(t, server, "sessions"))
	assert.EqualValues(t, 1, countRows(t, server, "sign_in_codes"))
	assert.EqualValues(t, 2, countRows(t, server, "rate_limit_counters"), "one for the address and one for the IP")
}

func BenchmarkAuthenticate(b *testing.B) {
	server := testserver.Start(b)
	token := server.SignUp().Token

	for b.Loop() {
		_, err := server.App.API.Auth.Authenticate(b.Context(), token)
		require.NoError(b, err)
	}
}
