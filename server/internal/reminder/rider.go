package reminder

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"tappet/server/internal/due"
)

// rider is an account with everything that decides its reminders.
type rider struct {
	id               uuid.UUID
	email            string
	isEmailVerified  bool
	location         *time.Location
	createdAt        time.Time
	unsubscribeToken uuid.UUID
	failureCount     int
	// lastEmailDate and lastPushDate are the zero time before the first delivery.
	lastEmailDate time.Time
	lastPushDate  time.Time

	isEmailEnabled   bool
	isPushEnabled    bool
	thresholds       due.Thresholds
	odometerDayCount int
	batteryDayCount  int

	pushTokens []string
	// bikes excludes archived ones.
	bikes []*bike
	sent  []sentReminder
}

type bike struct {
	due.Bike
	id          string
	nickname    string
	makeName    string
	modelName   string
	year        int
	displayUnit due.Unit
	createdAt   time.Time
	jobNames    map[string]string

	// storageStartedAt is the start of the earliest open storage session, or nil on the road.
	storageStartedAt *time.Time
	// storageEndedAt is the end of the latest closed storage session, or nil.
	storageEndedAt       *time.Time
	lastBatteryCheckDate *time.Time
}

// toLocalDate returns the rider's date at instant, as midnight UTC.
func (r *rider) toLocalDate(instant time.Time) time.Time {
	return due.ToDate(instant.In(r.location))
}

func (b *bike) getName() string {
	return cmp.Or(b.nickname, b.modelName)
}
