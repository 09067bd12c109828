// Package appointment emails a rider's appointment request to its shop, at most once.
package appointment

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/mail"
	"tappet/server/internal/model"
	"tappet/server/internal/ratelimit"
)

// Both rules count by the rider's address, so deleting and recreating an account resets neither.
var (
	emailsPerRider = ratelimit.Rule{
		Name: "appointment emails", Limit: 10, Window: 24 * time.Hour, ErrorCode: api.ErrorCodeAppointmentLimitReached,
	}
	// attemptsPerRider bounds the failed sends, which emailsPerRider does not count.
	attemptsPerRider = ratelimit.Rule{
		Name: "appointment email attempts", Limit: 30, Window: time.Hour, ErrorCode: api.ErrorCodeRateLimited,
	}
)

// Service sends appointment requests.
type Service struct {
	DB             *gorm.DB
	Logger         *slog.Logger
	Limiter        *ratelimit.Limiter
	MailSender     mail.Sender
	GetCurrentTime func() time.Time
}

// Send emails the request email.ID and returns it with its new status. An SMTP failure is the
// status `failed`, not an error. A repeated or parallel call returns the first call's outcome.
func (s Service) Send(
	ctx context.Context,
	rider model.User,
	email api.AppointmentEmail,
) (model.AppointmentRequest, error) {
	if err := validateEmail(email); err != nil {
		return model.AppointmentRequest{}, err
	}
	shopAddress, err := s.acquireClaim(ctx, rider.ID, email.ID)
	if errors.Is(err, errAlreadySent) || errors.Is(err, errAlreadyClaimed) {
		return s.waitForOutcome(ctx, rider.ID, email.ID)
	}
	if err != nil {
		return model.AppointmentRequest{}, err
	}

	// The outcome must be stored even if the device disconnects, or its retry would send again.
	ctx = context.WithoutCancel(ctx)
	if err := s.consumeLimits(ctx, rider); err != nil {
		releaseErr := s.DB.WithContext(ctx).Delete(&appointmentClaim{AppointmentID: email.ID}).Error
		return model.AppointmentRequest{}, errors.Join(err, releaseErr)
	}
	if err := s.MailSender.Send(ctx, buildMessage(email, shopAddress, rider.Email)); err != nil {
		s.Logger.WarnContext(ctx, "appointment email failed", "error", err)
		refundErr := s.Limiter.Refund(ctx, emailsPerRider, rider.Email)
		request, err := s.releaseClaim(ctx, rider.ID, email.ID, api.AppointmentStatusFailed)
		return request, errors.Join(err, refundErr)
	}
	return s.releaseClaim(ctx, rider.ID, email.ID, api.AppointmentStatusSent)
}

func (s Service) consumeLimits(ctx context.Context, rider model.User) error {
	if err := s.Limiter.Consume(ctx, attemptsPerRider, rider.Email); err != nil {
		return err
	}
	return s.Limiter.Consume(ctx, emailsPerRider, rider.Email)
}
