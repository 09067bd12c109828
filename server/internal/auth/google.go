package auth

import (
	"context"
	"fmt"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// GoogleResult holds either a SignIn, or the address to which a confirmation code was sent.
type GoogleResult struct {
	SignIn           SignIn
	UnconfirmedEmail string
}

// SignInWithGoogle starts a session for a linked or authoritative Google account. Any other one
// gets an emailed code, which SignInWithCode takes together with the ID token.
func (s *Service) SignInWithGoogle(
	ctx context.Context,
	request api.GoogleSignInRequest,
	clientIP string,
) (GoogleResult, error) {
	if err := validateDefaults(request.Defaults); err != nil {
		return GoogleResult{}, err
	}
	identity, err := s.verifyGoogleToken(ctx, request.IDToken)
	if err != nil {
		return GoogleResult{}, err
	}

	var linkedUser model.User
	lookup := s.db.WithContext(ctx).Where("auth_subject = ?", identity.Subject).Find(&linkedUser)
	switch {
	case lookup.Error != nil:
		return GoogleResult{}, fmt.Errorf("find linked user: %w", lookup.Error)
	case lookup.RowsAffected > 0:
		signIn, err := s.createSession(s.db.WithContext(ctx), linkedUser)
		return GoogleResult{SignIn: signIn}, err
	case identity.IsAuthoritative:
		account := VerifiedAccount{Email: identity.Email, GoogleSubject: identity.Subject, Defaults: request.Defaults}
		signIn, err := s.SignInVerified(ctx, account)
		return GoogleResult{SignIn: signIn}, err
	default:
		return GoogleResult{UnconfirmedEmail: identity.Email}, s.SendCode(ctx, identity.Email, clientIP)
	}
}

// verifyGoogleLink returns the subject of idToken, whose address must be email.
func (s *Service) verifyGoogleLink(ctx context.Context, idToken, email string) (string, error) {
	identity, err := s.verifyGoogleToken(ctx, idToken)
	if err != nil {
		return "", err
	}
	if identity.Email != email {
		return "", newGoogleTokenError("belongs to another address")
	}
	return identity.Subject, nil
}

func (s *Service) verifyGoogleToken(ctx context.Context, idToken string) (GoogleIdentity, error) {
	identity, err := s.googleVerifier.Verify(ctx, idToken)
	if err != nil {
		return GoogleIdentity{}, err
	}
	if identity.Email, err = normalizeEmail(identity.Email); err != nil {
		return GoogleIdentity{}, newGoogleTokenError("has no valid email claim")
	}
	return identity, nil
}
