package appointment

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/mail"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

const (
	// claimLifetime outlasts any send, so an older claim belongs to a process that has ended.
	claimLifetime     = 3 * mail.DefaultTimeout
	claimPollInterval = 100 * time.Millisecond
)

var (
	errShopEmailMissing = apperror.New(
		api.ErrorCodeShopEmailMissing,
		"the appointment request has no shop with an email address",
	)
	errAlreadyClaimed = errors.New("another call is sending the appointment request")
	errAlreadySent    = errors.New("the appointment request was sent")
)

// appointmentClaim exists while one call sends a request. It is a row and not a database lock,
// so that a slow SMTP server holds no connection.
type appointmentClaim struct {
	AppointmentID uuid.UUID `gorm:"type:uuid;primaryKey"`
	UserID        uuid.UUID `gorm:"type:uuid"`
	ExpiresAt     time.Time
}

// acquireClaim returns the shop's address, or errAlreadySent or errAlreadyClaimed.
func (s Service) acquireClaim(ctx context.Context, userID, requestID uuid.UUID) (shopAddress string, err error) {
	err = store.UpdateAccount(ctx, s.DB, userID, func(tx *gorm.DB) error {
		request, err := store.FindRecord[model.AppointmentRequest](tx, userID, requestID)
		if err != nil {
			return err
		}
		if request.DeliveryStatus == string(api.AppointmentStatusSent) {
			return errAlreadySent
		}
		if shopAddress, err = findShopAddress(tx, request); err != nil {
			return err
		}
		claim := appointmentClaim{
			AppointmentID: requestID,
			UserID:        userID,
			ExpiresAt:     s.GetCurrentTime().Add(claimLifetime),
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim)
		if insertion.Error == nil && insertion.RowsAffected == 0 {
			return errAlreadyClaimed
		}
		return insertion.Error
	})
	return shopAddress, err
}

// releaseClaim stores the outcome of a send and ends its claim, in one transaction.
func (s Service) releaseClaim(
	ctx context.Context,
	userID, requestID uuid.UUID,
	status api.AppointmentStatus,
) (request model.AppointmentRequest, err error) {
	err = store.UpdateAccount(ctx, s.DB, userID, func(tx *gorm.DB) error {
		if request, err = store.FindRecord[model.AppointmentRequest](tx, userID, requestID); err != nil {
			return err
		}
		if err := tx.Delete(&appointmentClaim{AppointmentID: requestID}).Error; err != nil {
			return err
		}
		if request.DeliveryStatus == string(api.AppointmentStatusSent) {
			return nil
		}
		return store.SetAppointmentDelivery(tx, &request, status)
	})
	return request, err
}

// waitForOutcome returns the request once the call that claimed it has finished. If that call's
// process ended, the outcome is unknown: the request fails, and only the rider can send it again.
func (s Service) waitForOutcome(ctx context.Context, userID, requestID uuid.UUID) (model.AppointmentRequest, error) {
	db := s.DB.WithContext(ctx)
	for {
		claim := appointmentClaim{AppointmentID: requestID}
		switch err := db.Take(&claim).Error; {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return store.FindRecord[model.AppointmentRequest](db, userID, requestID)
		case err != nil:
			return model.AppointmentRequest{}, err
		case !s.GetCurrentTime().Before(claim.ExpiresAt):
			return s.releaseClaim(ctx, userID, requestID, api.AppointmentStatusFailed)
		}
		time.Sleep(claimPollInterval)
	}
}

func findShopAddress(tx *gorm.DB, request model.AppointmentRequest) (string, error) {
	if request.ShopID == nil {
		return "", errShopEmailMissing
	}
	shop, err := store.FindRecord[model.Shop](tx, request.UserID, *request.ShopID)
	if err == nil && !mail.IsValidAddress(shop.Email) {
		return "", errShopEmailMissing
	}
	return shop.Email, err
}
