package auth

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

var fallbackDefaults = api.AccountDefaults{TimeZone: "UTC", UnitDefault: api.DistanceUnitMi, CurrencyDefault: "USD"}

// VerifiedAccount describes a rider who has proved that Email is theirs.
type VerifiedAccount struct {
	Email string
	// GoogleSubject, when not empty, is linked to the account.
	GoogleSubject string
	// Defaults is optional, and applies only to a new account.
	Defaults *api.AccountDefaults
}

type accountDeletionMarker struct {
	IDHash []byte `gorm:"column:id_hash"`
}

// SignInVerified starts a session for account, creating the user if needed. It checks no credential.
func (s *Service) SignInVerified(ctx context.Context, account VerifiedAccount) (SignIn, error) {
	email, err := normalizeEmail(account.Email)
	if err := errors.Join(err, validateDefaults(account.Defaults)); err != nil {
		return SignIn{}, err
	}
	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := s.findOrCreateUser(tx, email, account.Defaults)
		if err != nil {
			return fmt.Errorf("find or create user: %w", err)
		}
		if account.GoogleSubject != "" {
			if err := linkGoogleSubject(tx, user.ID, account.GoogleSubject); err != nil {
				return fmt.Errorf("link Google account: %w", err)
			}
		}
		signIn, err = s.createSession(tx, user)
		return err
	})
	return signIn, err
}

// FindUser returns the account of an authenticated session.
func (s *Service) FindUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.User{}, s.explainMissingRow(ctx, userID)
	}
	return user, err
}

// SetTimeZone stores the IANA name timeZone and returns the updated account.
func (s *Service) SetTimeZone(ctx context.Context, userID uuid.UUID, timeZone string) (model.User, error) {
	if !isValidTimeZone(timeZone) {
		return model.User{}, apperror.NewInvalidField("timeZone", "timeZone must be an IANA name such as Europe/Rome")
	}
	if err := s.db.WithContext(ctx).Model(&model.User{ID: userID}).Update("time_zone", timeZone).Error; err != nil {
		return model.User{}, fmt.Errorf("set time zone: %w", err)
	}
	return s.FindUser(ctx, userID)
}

// DeleteUser deletes the account. Foreign keys cascade to all of its rows.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := model.User{ID: userID}
		if err := tx.Clauses(clause.Returning{}).Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		if err := tx.Delete(&signInCode{AddressHash: s.getKeyedHash("address", user.Email)}).Error; err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		marker := accountDeletionMarker{IDHash: hashUserID(userID)}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&marker).Error; err != nil {
			return fmt.Errorf("create deletion marker: %w", err)
		}
		return store.NotifyAccount(tx, userID)
	})
}

// explainMissingRow returns the error for a valid token whose session or user row is gone.
// account_deleted clears the device, so it needs a marker: a restored backup also lacks rows,
// and then the device holds the only copy of the rider's records.
func (s *Service) explainMissingRow(ctx context.Context, userID uuid.UUID) error {
	var markerCount int64
	err := s.db.WithContext(ctx).
		Model(&accountDeletionMarker{}).
		Where("id_hash = ?", hashUserID(userID)).
		Count(&markerCount).
		Error
	switch {
	case err != nil:
		return fmt.Errorf("read deletion marker: %w", err)
	case markerCount > 0:
		return errAccountDeleted
	default:
		return errSessionExpired
	}
}

func (s *Service) findOrCreateUser(tx *gorm.DB, email string, defaults *api.AccountDefaults) (model.User, error) {
	// The lock makes parallel first sign-ins of one address create one account.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error; err != nil {
		return model.User{}, err
	}
	var user model.User
	if err := tx.Take(&user, "email = ?", email).Error; !errors.Is(err, gorm.ErrRecordNotFound) {
		return user, err
	}

	if defaults == nil {
		defaults = &fallbackDefaults
	}
	user = model.User{
		ID:            uuid.New(),
		Email:         email,
		EmailVerified: true,
		TimeZone:      fallbackDefaults.TimeZone,
		CreatedAt:     model.NewTimestamp(s.getCurrentTime()).Time,
	}
	if isValidTimeZone(defaults.TimeZone) {
		user.TimeZone = defaults.TimeZone
	}
	err := store.CreateUser(tx, &user, defaults.UnitDefault, defaults.CurrencyDefault)
	return user, err
}

// linkGoogleSubject leaves a subject that is already linked with its account.
func linkGoogleSubject(tx *gorm.DB, userID uuid.UUID, subject string) error {
	return tx.Model(&model.User{ID: userID}).
		Where("NOT EXISTS (SELECT FROM users WHERE auth_subject = ?)", subject).
		Update("auth_subject", subject).Error
}

// hashUserID needs no key, because a random id cannot be guessed from its hash.
func hashUserID(userID uuid.UUID) []byte {
	hash := sha256.Sum256(userID[:])
	return hash[:]
}
