package store

import (
	"cmp"

	"github.com/google/uuid"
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

// keepDeliveryStatuses replaces the status of pushed appointment requests with the server's own.
func (w *accountWriter) keepDeliveryStatuses(items []*pushItem) error {
	var stored []model.AppointmentRequest
	err := w.db.Select("id", "delivery_status").
		Find(&stored, "user_id = ? AND id = ANY(?)", w.userID, getItemIDs(items)).Error
	if err != nil {
		return err
	}
	statusesByID := map[uuid.UUID]string{}
	for _, request := range stored {
		statusesByID[request.ID] = request.DeliveryStatus
	}
	for _, item := range items {
		status := cmp.Or(statusesByID[item.id], string(api.AppointmentStatusDraft))
		setDeliveryStatus(item.record.(*model.AppointmentRequest), status)
	}
	return nil
}
