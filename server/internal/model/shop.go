package model

import "github.com/google/uuid"

// Shop is a saved workshop.
type Shop struct {
	Record
	Name  string `json:"name"`
	Phone string `json:"phone"`
	Email string `json:"email"`
	Notes string `json:"notes"`
}

// AppointmentRequest is a request to a shop. Status is "confirmed" while ConfirmedAt is set,
// and otherwise DeliveryStatus, which only store.SetAppointmentDelivery changes.
type AppointmentRequest struct {
	Record
	BikeID          uuid.UUID  `json:"bikeId" gorm:"type:uuid"`
	ShopID          *uuid.UUID `json:"shopId" gorm:"type:uuid"`
	ShopName        string     `json:"shopName"`
	PreferredDates  []Date     `json:"preferredDates" gorm:"type:jsonb;serializer:json"`
	JobIDs          UUIDs      `json:"jobIds" gorm:"type:uuid[]"`
	Message         string     `json:"message"`
	Status          string     `json:"status"`
	DeliveryStatus  string     `json:"-"`
	ScheduledAt     *Timestamp `json:"scheduledAt" gorm:"type:timestamptz"`
	ConfirmedAt     *Timestamp `json:"confirmedAt" gorm:"type:timestamptz"`
	CalendarEventID *string    `json:"calendarEventId"`
}
