// Package ratelimit counts events in PostgreSQL, so that all server instances share each limit.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/keyedhash"
)

// Rule allows each subject Limit events in a Window that starts with its first event.
type Rule struct {
	// Name identifies the counter and appears in the error message.
	Name   string
	Limit  int
	Window time.Duration
	// ErrorCode is the code of the refusal.
	ErrorCode api.ErrorCode
}

// Limiter applies rules. It stores a keyed hash of each subject, never an address.
type Limiter struct {
	db             *gorm.DB
	secret         []byte
	getCurrentTime func() time.Time
}

// New returns a Limiter whose subject hashes are keyed with secret.
func New(db *gorm.DB, secret []byte, getCurrentTime func() time.Time) *Limiter {
	return &Limiter{db: db, secret: secret, getCurrentTime: getCurrentTime}
}

// Consume atomically counts one event for subject, or returns the rule's error at the limit.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.getCurrentTime()
	result := l.db.WithContext(ctx).Exec(`
		INSERT INTO rate_limit_counters AS counter (key, event_count, expires_at)
		VALUES (@key, 1, @expiresAt)
		ON CONFLICT (key) DO UPDATE SET
			event_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.event_count + 1 END,
			expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
		WHERE counter.expires_at <= @now OR counter.event_count < @limit`,
		map[string]any{
			"key":       l.getKey(rule, subject),
			"now":       now,
			"expiresAt": now.Add(rule.Window),
			"limit":     rule.Limit,
		},
	)
	if result.Error != nil {
		return fmt.Errorf("count %s: %w", rule.Name, result.Error)
	}
	if result.RowsAffected == 0 {
		message := fmt.Sprintf("limit of %d %s in %s reached", rule.Limit, rule.Name, rule.Window)
		return apperror.NewLimitExceeded(rule.ErrorCode, rule.Limit, message)
	}
	return nil
}

// Refund reverses one Consume. Counting first and refunding later keeps parallel requests within
// a limit that applies to only one outcome.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).Exec(
		"UPDATE rate_limit_counters SET event_count = event_count - 1 WHERE key = ? AND event_count > 0",
		l.getKey(rule, subject),
	).Error
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.getCurrentTime()).Error
}

func (l *Limiter) getKey(rule Rule, subject string) string {
	return keyedhash.Compute(l.secret, rule.Name, subject)
}
