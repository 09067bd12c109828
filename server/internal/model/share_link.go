package model

import "github.com/google/uuid"

// ShareLink makes a bike's history public while Active is true.
type ShareLink struct {
	Record
	BikeID    uuid.UUID  `json:"bikeId" gorm:"type:uuid"`
	Token     string     `json:"token"`
	HideCosts bool       `json:"hideCosts"`
	Active    bool       `json:"active"`
	RevokedAt *Timestamp `json:"revokedAt" gorm:"type:timestamptz"`
}
