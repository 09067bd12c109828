package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"gorm.io/gorm/clause"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
)

var (
	codesPerAddress    = newHourlyRule("sign-in codes per address", 10)
	failuresPerAddress = newHourlyRule("failed sign-ins per address", 20)
	codesPerIP         = newHourlyRule("sign-in codes per IP address", 100)
	failuresPerIP      = newHourlyRule("failed sign-ins per IP address", 200)

	errCodeInvalid      = apperror.New(api.ErrorCodeCodeInvalid, "the sign-in code is wrong")
	errCodeExpired      = apperror.New(api.ErrorCodeCodeExpired, "the sign-in code has expired or was used")
	errAttemptsExceeded = apperror.NewLimitExceeded(
		api.ErrorCodeCodeAttemptsExceeded,
		maxAttemptCount,
		"the sign-in code is void after too many wrong attempts",
	)
)

// signInCode is the one pending code of an address.
type signInCode struct {
	AddressHash  string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// SendCode emails a new code, which replaces any earlier one. It never reads the accounts, so
// neither its result nor its duration discloses whether one exists.
func (s *Service) SendCode(ctx context.Context, rawEmail, clientIP string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codesPerIP, getNetwork(clientIP)); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codesPerAddress, email); err != nil {
		return err
	}
	code, err := s.createCode(ctx, email)
	if err != nil {
		return err
	}
	message, err := buildCodeEmail(email, code)
	if err != nil {
		return err
	}
	// The send outlives a disconnect, so that a client cannot get a refund for a delivered email.
	ctx = context.WithoutCancel(ctx)
	if err := s.mailSender.Send(ctx, message); err != nil {
		// Retries during a mail outage must not lock the rider out once it ends.
		refundErr := s.limiter.Refund(ctx, codesPerAddress, email)
		return errors.Join(
			apperror.New(api.ErrorCodeMailUnavailable, "the sign-in code could not be sent"),
			err,
			refundErr,
		)
	}
	return nil
}

// SignInWithCode consumes an emailed code and starts a session, creating the account if needed.
func (s *Service) SignInWithCode(
	ctx context.Context,
	request api.SignInCodeVerification,
	clientIP string,
) (SignIn, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return SignIn{}, err
	}
	if err := errors.Join(validateCode(request.Code), validateDefaults(request.Defaults)); err != nil {
		return SignIn{}, err
	}
	account := VerifiedAccount{Email: email, Defaults: request.Defaults}
	if request.GoogleIDToken != nil {
		if account.GoogleSubject, err = s.verifyGoogleLink(ctx, *request.GoogleIDToken, email); err != nil {
			return SignIn{}, err
		}
	}
	if err := s.consumeCode(ctx, email, request.Code, getNetwork(clientIP)); err != nil {
		return SignIn{}, err
	}
	return s.SignInVerified(ctx, account)
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := s.hasher.hash(ctx, s.getKeyedHash("code", code))
	if err != nil {
		return "", err
	}
	row := signInCode{
		AddressHash: s.getKeyedHash("address", email),
		CodeHash:    codeHash,
		ExpiresAt:   s.getCurrentTime().Add(codeLifetime),
	}
	return code, s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// consumeCode counts the attempt as a failure before it compares the code, and refunds it on
// success, so that parallel guesses cannot pass a limit.
func (s *Service) consumeCode(ctx context.Context, email, code, network string) error {
	if err := s.limiter.Consume(ctx, failuresPerIP, network); err != nil {
		return err
	}
	row, err := s.claimAttempt(ctx, s.getKeyedHash("address", email))
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, failuresPerAddress, email); err != nil {
		return err
	}

	isMatch, err := s.hasher.isMatch(ctx, row.CodeHash, s.getKeyedHash("code", code))
	switch {
	case err != nil:
		return err
	case !isMatch && row.AttemptCount == maxAttemptCount:
		return errAttemptsExceeded
	case !isMatch:
		return errCodeInvalid
	}

	// Of two parallel requests with the right code, only the one that deletes the row succeeds.
	deletion := s.db.WithContext(ctx).Where("code_hash = ?", row.CodeHash).Delete(&row)
	if deletion.Error != nil {
		return fmt.Errorf("delete sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return errCodeExpired
	}
	return errors.Join(s.limiter.Refund(ctx, failuresPerIP, network), s.limiter.Refund(ctx, failuresPerAddress, email))
}

func (s *Service) claimAttempt(ctx context.Context, addressHash string) (signInCode, error) {
	var row signInCode
	result := s.db.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE address_hash = ? AND expires_at > ?
		RETURNING *`,
		addressHash, s.getCurrentTime(),
	).Scan(&row)
	switch {
	case result.Error != nil:
		return signInCode{}, fmt.Errorf("count sign-in attempt: %w", result.Error)
	case result.RowsAffected == 0:
		return signInCode{}, errCodeExpired
	case row.AttemptCount > maxAttemptCount:
		return signInCode{}, errAttemptsExceeded
	}
	return row, nil
}

func newHourlyRule(name string, limit int) ratelimit.Rule {
	return ratelimit.Rule{Name: name, Limit: limit, Window: time.Hour, ErrorCode: api.ErrorCodeRateLimited}
}

// getNetwork groups IPv6 addresses by /64, since one subscriber controls the whole prefix.
func getNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
