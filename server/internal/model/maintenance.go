package model

import "github.com/google/uuid"

// Bike is a motorcycle. All distances of its records are stored in Unit.
type Bike struct {
	Record
	Make         string     `json:"make"`
	Model        string     `json:"model"`
	Year         int        `json:"year"`
	Nickname     string     `json:"nickname"`
	Unit         string     `json:"unit"`
	DisplayUnit  string     `json:"displayUnit"`
	MeterType    string     `json:"meterType"`
	PurchaseDate *Date      `json:"purchaseDate" gorm:"type:date"`
	FinalDrive   string     `json:"finalDrive"`
	CoolingType  string     `json:"coolingType"`
	EngineType   string     `json:"engineType"`
	TemplateID   *uuid.UUID `json:"templateId" gorm:"type:uuid"`
	Archived     bool       `json:"archived"`
}

// OdometerReading is what the dash showed on a date. A non-zero offset marks a replaced meter.
type OdometerReading struct {
	Record
	BikeID            uuid.UUID  `json:"bikeId" gorm:"type:uuid"`
	Date              Date       `json:"date" gorm:"type:date"`
	Odometer          *float64   `json:"odometer"`
	OdometerOffset    float64    `json:"odometerOffset"`
	EngineHours       *float64   `json:"engineHours"`
	EngineHoursOffset float64    `json:"engineHoursOffset"`
	ImportID          *uuid.UUID `json:"importId,omitempty" gorm:"type:uuid"`
}

// MaintenanceJob is one row of a bike's schedule.
type MaintenanceJob struct {
	Record
	BikeID              uuid.UUID `json:"bikeId" gorm:"type:uuid"`
	Name                string    `json:"name"`
	Key                 *string   `json:"key"`
	DistanceInterval    *float64  `json:"distanceInterval"`
	MonthInterval       *int      `json:"monthInterval"`
	HourInterval        *float64  `json:"hourInterval"`
	GroupTag            *string   `json:"groupTag"`
	Note                string    `json:"note"`
	Active              bool      `json:"active"`
	Custom              bool      `json:"custom"`
	IsRecurring         bool      `json:"isRecurring"`
	IsLastDoneUnknown   bool      `json:"isLastDoneUnknown"`
	LastDoneDate        *Date     `json:"lastDoneDate" gorm:"type:date"`
	LastDoneOdometer    *float64  `json:"lastDoneOdometer"`
	LastDoneEngineHours *float64  `json:"lastDoneEngineHours"`
	BaselineDate        Date      `json:"baselineDate" gorm:"type:date"`
	BaselineOdometer    *float64  `json:"baselineOdometer"`
	BaselineEngineHours *float64  `json:"baselineEngineHours"`
}

// ServiceLog is work done on a date. Cost is a decimal string.
type ServiceLog struct {
	Record
	BikeID            uuid.UUID  `json:"bikeId" gorm:"type:uuid"`
	Date              Date       `json:"date" gorm:"type:date"`
	Odometer          *float64   `json:"odometer"`
	EngineHours       *float64   `json:"engineHours"`
	JobIDs            UUIDs      `json:"jobIds" gorm:"type:uuid[]"`
	Title             string     `json:"title"`
	Cost              *string    `json:"cost" gorm:"type:numeric"`
	Currency          string     `json:"currency"`
	ShopID            *uuid.UUID `json:"shopId" gorm:"type:uuid"`
	ShopName          string     `json:"shopName"`
	PlaceText         string     `json:"placeText"`
	Notes             string     `json:"notes"`
	PrivateNotes      bool       `json:"privateNotes"`
	ImportID          *uuid.UUID `json:"importId" gorm:"type:uuid"`
	ImportFingerprint *string    `json:"importFingerprint"`
}

// RepairItem is a one-off repair or upgrade. Estimate and ActualCost are decimal strings.
type RepairItem struct {
	Record
	BikeID        uuid.UUID  `json:"bikeId" gorm:"type:uuid"`
	Kind          string     `json:"kind"`
	Title         string     `json:"title"`
	Status        string     `json:"status"`
	Estimate      *string    `json:"estimate" gorm:"type:numeric"`
	ActualCost    *string    `json:"actualCost" gorm:"type:numeric"`
	Currency      string     `json:"currency"`
	Links         []string   `json:"links" gorm:"type:jsonb;serializer:json"`
	Notes         string     `json:"notes"`
	LogID         *uuid.UUID `json:"logId" gorm:"type:uuid"`
	CompletedDate *Date      `json:"completedDate" gorm:"type:date"`
	ImportID      *uuid.UUID `json:"importId,omitempty" gorm:"type:uuid"`
}
