// Package devgoogle stands in for Google's ID token check.
package devgoogle

import (
	"context"
	"strings"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/auth"
)

// Verifier accepts the ID token "dev-google:<email>" as an authoritative Google account.
type Verifier struct{}

// Verify implements auth.GoogleVerifier.
func (Verifier) Verify(_ context.Context, idToken string) (auth.GoogleIdentity, error) {
	email, hasPrefix := strings.CutPrefix(idToken, "dev-google:")
	if !hasPrefix {
		return auth.GoogleIdentity{}, apperror.New(
			api.ErrorCodeGoogleTokenInvalid,
			"idToken must be dev-google:<email>",
		)
	}
	return auth.GoogleIdentity{Subject: idToken, Email: email, IsAuthoritative: true}, nil
}
