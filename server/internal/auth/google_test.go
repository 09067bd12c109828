package auth_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/auth"
	"tappet/server/internal/testserver"
)

const year2200 = 7_258_118_400

var getGoogleKey = sync.OnceValue(generateRSAKey)

func generateRSAKey() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
}

// keyTransport answers every request in process with the public key of getGoogleKey.
type keyTransport struct{ err error }

func (k keyTransport) RoundTrip(*http.Request) (*http.Response, error) {
	if k.err != nil {
		return nil, k.err
	}
	recorder := httptest.NewRecorder()
	modulus := base64.RawURLEncoding.EncodeToString(getGoogleKey().N.Bytes())
	err := json.NewEncoder(recorder).
		Encode(map[string]any{"keys": []any{map[string]string{"kid": "key-1", "n": modulus, "e": "AQAB"}}})
	return recorder.Result(), err
}

func startWithVerifier(t *testing.T, transport keyTransport, clientIDs ...string) *testserver.Server {
	verifier, err := auth.NewGoogleVerifier(t.Context(), clientIDs, &http.Client{Transport: transport})
	require.NoError(t, err)
	return testserver.Start(t, func(setup *testserver.Setup) { setup.Dependencies.GoogleVerifier = verifier })
}

func startWithGoogle(t *testing.T) *testserver.Server {
	return startWithVerifier(t, keyTransport{}, "web-client", "ios-client")
}

func newGmailAddress() string { return uuid.NewString() + "@gmail.com" }

func newClaims(email string) jwt.MapClaims {
	return jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "ios-client", "sub": uuid.NewString(),
		"exp": year2200, "email": email, "email_verified": true,
	}
}

func withClaim(claims jwt.MapClaims, name string, value any) jwt.MapClaims {
	claims[name] = value
	return claims
}

func signWithKey(t *testing.T, claims jwt.MapClaims, method jwt.SigningMethod, key any) string {
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = "key-1"
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func signClaims(t *testing.T, claims jwt.MapClaims) string {
	return signWithKey(t, claims, jwt.SigningMethodRS256, getGoogleKey())
}

func signInWithGoogle(server *testserver.Server, idToken string) testserver.Response {
	return server.NewStranger().Post("/auth/google", api.GoogleSignInRequest{IDToken: idToken})
}

func getUserID(response testserver.Response) uuid.UUID {
	return testserver.Decode[api.Session](response).User.ID
}

func TestGmailAccountSignsUpWithoutACode(t *testing.T) {
	server, email := startWithGoogle(t), newGmailAddress()

	session := testserver.Decode[api.Session](
		signInWithGoogle(server, signClaims(t, newClaims(strings.ToUpper(email)))),
	)

	assert.Equal(t, email, testserver.Decode[api.User](server.NewClient(session).Get("/me")).Email)
}

func TestWorkspaceAccountJoinsTheAccountWithItsAddress(t *testing.T) {
	server := startWithGoogle(t)
	user := server.SignUp().User

	response := signInWithGoogle(server, signClaims(t, withClaim(newClaims(user.Email), "hd", "example.com")))

	assert.Equal(t, user.ID, getUserID(response))
}

func TestGoogleAccountIsIdentifiedBySubject(t *testing.T) {
	server, claims := startWithGoogle(t), newClaims(newGmailAddress())
	expected := getUserID(signInWithGoogle(server, signClaims(t, claims)))

	response := signInWithGoogle(server, signClaims(t, withClaim(claims, "email", testserver.NewEmail())))

	assert.Equal(t, expected, getUserID(response))
}

func TestParallelFirstSignInsCreateOneAccount(t *testing.T) {
	server, idToken := startWithGoogle(t), signClaims(t, newClaims(newGmailAddress()))

	responses := testserver.SendInParallel(
		6,
		func(int) testserver.Response { return signInWithGoogle(server, idToken) },
	)

	for _, response := range responses {
		assert.Equal(t, getUserID(responses[0]), getUserID(response))
	}
}

func TestAccountForWhichGoogleIsNotAuthoritativeGetsACodeInsteadOfASession(t *testing.T) {
	server := startWithGoogle(t)

	for _, claims := range []jwt.MapClaims{
		newClaims(testserver.NewEmail()),
		newClaims("rider@gmail.com.example.com"),
		withClaim(withClaim(newClaims(testserver.NewEmail()), "hd", "example.com"), "email_verified", false),
	} {
		email := claims["email"].(string)
		response := signInWithGoogle(server, signClaims(t, claims)).RequireStatus(http.StatusAccepted)
		assert.JSONEq(t, `{"email":"`+email+`"}`, string(response.Body))
		assert.Len(t, server.Inbox.ListMessages(email), 1)
	}
}

func TestCodeSentWithTheIDTokenLinksTheGoogleAccount(t *testing.T) {
	server := startWithGoogle(t)
	user := server.SignUp().User
	idToken := signClaims(t, newClaims(user.Email))
	signInWithGoogle(server, idToken).RequireStatus(http.StatusAccepted)

	request := api.SignInCodeVerification{
		Email:         user.Email,
		Code:          readLatestCode(t, server, user.Email),
		GoogleIDToken: &idToken,
	}
	server.NewStranger().Post("/auth/verify", request).RequireStatus(http.StatusOK)

	assert.Equal(t, user.ID, getUserID(signInWithGoogle(server, idToken)))
}

func TestCodeSentWithoutTheIDTokenLinksNothing(t *testing.T) {
	server, email := startWithGoogle(t), testserver.NewEmail()
	idToken := signClaims(t, newClaims(email))
	signInWithGoogle(server, idToken).RequireStatus(http.StatusAccepted)

	verifyCode(server.NewStranger(), email, readLatestCode(t, server, email)).RequireStatus(http.StatusOK)

	signInWithGoogle(server, idToken).RequireStatus(http.StatusAccepted)
}

func TestGoogleAccountWithAnotherAddressCannotBeLinked(t *testing.T) {
	server, email := startWithGoogle(t), testserver.NewEmail()
	idToken := signClaims(t, newClaims(newGmailAddress()))

	response := server.NewStranger().
		Post("/auth/verify", api.SignInCodeVerification{
			Email: email, Code: receiveCode(t, server, email), GoogleIDToken: &idToken,
		})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeGoogleTokenInvalid)
}

func TestInvalidIDTokenIsRefused(t *testing.T) {
	server, email := startWithGoogle(t), newGmailAddress()
	ellipticKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)

	for name, idToken := range map[string]string{
		"empty":            "",
		"malformed":        "a.b.c",
		"development":      "dev-google:" + email,
		"expired":          signClaims(t, withClaim(newClaims(email), "exp", 1)),
		"another audience": signClaims(t, withClaim(newClaims(email), "aud", "another-app")),
		"empty audience":   signClaims(t, withClaim(newClaims(email), "aud", "")),
		"another issuer":   signClaims(t, withClaim(newClaims(email), "iss", "https://example.com")),
		"no subject":       signClaims(t, withClaim(newClaims(email), "sub", "")),
		"no address":       signClaims(t, newClaims("")),
		"another key":      signWithKey(t, newClaims(email), jwt.SigningMethodRS256, generateRSAKey()),
		"ES256":            signWithKey(t, newClaims(email), jwt.SigningMethodES256, ellipticKey),
		"unsigned":         signWithKey(t, newClaims(email), jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
	} {
		assert.Equal(t, api.ErrorCodeGoogleTokenInvalid, signInWithGoogle(server, idToken).GetError().Code, name)
	}
}

func TestServerWithoutClientIDsRefusesEveryToken(t *testing.T) {
	server := startWithVerifier(t, keyTransport{})

	response := signInWithGoogle(server, signClaims(t, newClaims(newGmailAddress())))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeGoogleTokenInvalid)
}

func TestUnreachableGoogleIsNotBlamedOnTheToken(t *testing.T) {
	server := startWithVerifier(t, keyTransport{err: errors.New("connection refused")}, "ios-client")

	response := signInWithGoogle(server, signClaims(t, newClaims(newGmailAddress())))

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
