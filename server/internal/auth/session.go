package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval bounds how often a session's expiry is written.
	sessionRenewalInterval = 24 * time.Hour
	maxPushTokenLength     = 2000
)

var (
	errSessionExpired = apperror.New(api.ErrorCodeSessionExpired, "the session token is missing, invalid or expired")
	errAccountDeleted = apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")

	tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
)

// Session identifies an authenticated device.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// SignIn is a new session's token and its account.
type SignIn struct {
	Token string
	User  model.User
}

type sessionRow struct {
	ID        uuid.UUID `gorm:"type:uuid"`
	UserID    uuid.UUID `gorm:"type:uuid"`
	PushToken *string
	CreatedAt time.Time
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// Authenticate returns the session that token names, and extends it. It fails with
// account_deleted or session_expired; any other error is a failure of the database.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, isValid := s.parseToken(token)
	if !isValid {
		return Session{}, errSessionExpired
	}
	db, now := s.db.WithContext(ctx), s.getCurrentTime()

	var expiresAt time.Time
	err := db.Raw("SELECT expires_at FROM sessions WHERE id = ? AND user_id = ?",
		session.ID.String(), session.UserID.String()).Row().Scan(&expiresAt)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Session{}, s.explainMissingRow(ctx, session.UserID)
	case err != nil:
		return Session{}, fmt.Errorf("read session: %w", err)
	case !now.Before(expiresAt):
		return Session{}, errSessionExpired
	}

	if renewedExpiry := now.Add(sessionLifetime); renewedExpiry.Sub(expiresAt) >= sessionRenewalInterval {
		if err := db.Model(&sessionRow{ID: session.ID}).Update("expires_at", renewedExpiry).Error; err != nil {
			return Session{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return session, nil
}

// SignOut ends session, and with it its push token and live connections.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&sessionRow{ID: session.ID}).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return store.NotifyAccount(tx, session.UserID)
	})
}

// SetPushToken sets the push token of session, or clears it when pushToken is nil or empty.
func (s *Service) SetPushToken(ctx context.Context, session Session, pushToken *string) error {
	if pushToken != nil &&
		(len(*pushToken) > maxPushTokenLength || strings.ContainsFunc(*pushToken, unicode.IsControl)) {
		return apperror.NewInvalidField("token", "token must be at most 2000 printable characters")
	}
	// A token names a device, so it leaves any earlier session there. Otherwise a device that
	// signed out while offline would still get the previous account's reminders.
	return s.db.WithContext(ctx).Exec(`
		UPDATE sessions SET push_token = CASE WHEN id = @id THEN NULLIF(@token, '') END
		WHERE id = @id OR push_token = @token`,
		map[string]any{"id": session.ID, "token": pushToken},
	).Error
}

// createSession issues a token without an expiry claim, since the session row decides that.
func (s *Service) createSession(db *gorm.DB, user model.User) (SignIn, error) {
	now := s.getCurrentTime()
	row := sessionRow{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := db.Create(&row).Error; err != nil {
		return SignIn{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Subject: user.ID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	return SignIn{Token: token, User: user}, err
}

func (s *Service) parseToken(token string) (session Session, isValid bool) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return Session{}, false
	}
	sessionID, sessionIDErr := uuid.Parse(claims.ID)
	userID, userIDErr := uuid.Parse(claims.Subject)
	return Session{ID: sessionID, UserID: userID}, sessionIDErr == nil && userIDErr == nil
}
