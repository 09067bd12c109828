package store

import (
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// SetAppointmentDelivery stores the delivery status of request, which was read inside the same
// UpdateAccount. UpdatedAt stays, so that an edit that a device has queued is not superseded.
func SetAppointmentDelivery(tx *gorm.DB, request *model.AppointmentRequest, status api.AppointmentStatus) error {
	setDeliveryStatus(request, string(status))
	if err := Save(tx, request); err != nil {
		return err
	}
	return tx.Model(request).Where("user_id = ?", request.UserID).Update("delivery_status", string(status)).Error
}

func setDeliveryStatus(request *model.AppointmentRequest, deliveryStatus string) {
	request.DeliveryStatus = deliveryStatus
	request.Status = deliveryStatus
	if request.ConfirmedAt != nil {
		request.Status = string(api.AppointmentStatusConfirmed)
	}
}
