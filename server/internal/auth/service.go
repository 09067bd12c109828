// Package auth implements sign-in by emailed code or Google, sessions, and account deletion.
package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"tappet/server/internal/keyedhash"
	"tappet/server/internal/mail"
	"tappet/server/internal/ratelimit"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB *gorm.DB
	// Secret signs session tokens and keys the hashes of addresses and codes.
	Secret         []byte
	Limiter        *ratelimit.Limiter
	MailSender     mail.Sender
	GoogleVerifier GoogleVerifier
	GetCurrentTime func() time.Time
}

// Service manages accounts and their sessions. It is safe for concurrent use.
type Service struct {
	db             *gorm.DB
	secret         []byte
	limiter        *ratelimit.Limiter
	mailSender     mail.Sender
	googleVerifier GoogleVerifier
	getCurrentTime func() time.Time
	hasher         codeHasher
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{
		db:             options.DB,
		secret:         options.Secret,
		limiter:        options.Limiter,
		mailSender:     options.MailSender,
		googleVerifier: options.GoogleVerifier,
		getCurrentTime: options.GetCurrentTime,
		hasher:         newCodeHasher(),
	}
}

// DeleteExpired removes the expired sessions, sign-in codes and rate limit counters.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.getCurrentTime()
	return errors.Join(
		s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&sessionRow{}).Error,
		s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&signInCode{}).Error,
		s.limiter.DeleteExpired(ctx),
	)
}

func (s *Service) getKeyedHash(purpose, value string) string {
	return keyedhash.Compute(s.secret, purpose, value)
}
