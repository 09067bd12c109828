package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

// GoogleIdentity is the verified content of a Google ID token.
type GoogleIdentity struct {
	Subject string
	Email   string
	// IsAuthoritative is true when Google hosts the mailbox. Otherwise the address may have
	// changed hands since Google verified it.
	IsAuthoritative bool
}

// GoogleVerifier checks a Google ID token. It refuses one with google_token_invalid.
type GoogleVerifier interface {
	Verify(ctx context.Context, idToken string) (GoogleIdentity, error)
}

var googleIssuers = []string{"https://accounts.google.com", "accounts.google.com"}

type idTokenVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewGoogleVerifier returns a verifier that accepts tokens issued to one of clientIDs, and so none
// when clientIDs is empty. httpClient downloads Google's public keys.
func NewGoogleVerifier(ctx context.Context, clientIDs []string, httpClient *http.Client) (GoogleVerifier, error) {
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Google ID token validator: %w", err)
	}
	return idTokenVerifier{validator: validator, clientIDs: clientIDs}, nil
}

func (v idTokenVerifier) Verify(ctx context.Context, idToken string) (GoogleIdentity, error) {
	// Validate takes one audience and ignores the issuer, so both are checked here. It verifies
	// the signature over these same claims below.
	payload, err := idtoken.ParsePayload(idToken)
	if err != nil || payload.Subject == "" {
		return GoogleIdentity{}, newGoogleTokenError("is malformed")
	}
	if !slices.Contains(v.clientIDs, payload.Audience) {
		return GoogleIdentity{}, newGoogleTokenError("has an audience that is not in GOOGLE_CLIENT_IDS")
	}
	if !slices.Contains(googleIssuers, payload.Issuer) {
		return GoogleIdentity{}, newGoogleTokenError("was not issued by Google")
	}
	// An ES256 token would be checked against the keys of Google's Identity-Aware Proxy instead.
	if !isSignedWithRS256(idToken) {
		return GoogleIdentity{}, newGoogleTokenError("is not signed with RS256")
	}
	if _, err := v.validator.Validate(ctx, idToken, payload.Audience); err != nil {
		if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
			unavailable := apperror.New(api.ErrorCodeServiceUnavailable, "Google's public keys are unreachable")
			return GoogleIdentity{}, errors.Join(unavailable, err)
		}
		return GoogleIdentity{}, newGoogleTokenError("has expired or has an invalid signature")
	}

	email, _ := payload.Claims["email"].(string)
	isEmailVerified, _ := payload.Claims["email_verified"].(bool)
	hostedDomain, _ := payload.Claims["hd"].(string)
	isGmail := strings.HasSuffix(strings.ToLower(email), "@gmail.com")
	return GoogleIdentity{
		Subject:         payload.Subject,
		Email:           email,
		IsAuthoritative: isEmailVerified && (isGmail || hostedDomain != ""),
	}, nil
}

func isSignedWithRS256(idToken string) bool {
	token, _, err := jwt.NewParser().ParseUnverified(idToken, jwt.MapClaims{})
	return err == nil && token.Method == jwt.SigningMethodRS256
}

func newGoogleTokenError(reason string) error {
	return apperror.New(api.ErrorCodeGoogleTokenInvalid, "the Google ID token "+reason)
}
