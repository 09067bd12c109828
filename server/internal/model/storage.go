package model

import "github.com/google/uuid"

// StorageSession is a period in storage, open while EndedAt is nil.
type StorageSession struct {
	Record
	BikeID         uuid.UUID       `json:"bikeId" gorm:"type:uuid"`
	StartedAt      Timestamp       `json:"startedAt" gorm:"type:timestamptz"`
	EndedAt        *Timestamp      `json:"endedAt" gorm:"type:timestamptz"`
	ChecklistState map[string]bool `json:"checklistState" gorm:"type:jsonb;serializer:json"`
}

// BatteryCheck is a check-in during a storage session.
type BatteryCheck struct {
	Record
	BikeID    uuid.UUID `json:"bikeId" gorm:"type:uuid"`
	SessionID uuid.UUID `json:"sessionId" gorm:"type:uuid"`
	Date      Date      `json:"date" gorm:"type:date"`
	Voltage   *float64  `json:"voltage"`
	Note      string    `json:"note"`
}
