package reminder

import (
	"database/sql"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/due"
	"tappet/server/internal/model"
)

const selectRidersSQL = `
	SELECT users.id, users.email, email_verified, time_zone, users.created_at,
		unsubscribe_token, failure_count,
		COALESCE(last_email_date, '0001-01-01'), COALESCE(last_push_date, '0001-01-01'),
		prefs.email, prefs.push, soon_distance, soon_distance_unit, soon_days, odo_check_days, battery_check_days
	FROM users
	JOIN reminder_schedules AS schedule ON schedule.user_id = users.id
	JOIN reminder_prefs AS prefs ON prefs.user_id = users.id
	WHERE users.id = ANY(@userIDs)`

const selectBikesSQL = `
	SELECT user_id, id, nickname, make, model, year, unit, display_unit, meter_type, created_at,
		(SELECT min(started_at) FROM storage_sessions
			WHERE (user_id, bike_id) = (bikes.user_id, bikes.id) AND ended_at IS NULL),
		(SELECT max(ended_at) FROM storage_sessions WHERE (user_id, bike_id) = (bikes.user_id, bikes.id)),
		(SELECT max(date) FROM battery_checks WHERE (user_id, bike_id) = (bikes.user_id, bikes.id))
	FROM bikes WHERE user_id = ANY(@userIDs) AND NOT archived ORDER BY created_at, id`

const selectJobsSQL = `
	SELECT bike_id, id, name, created_at, distance_interval, hour_interval, month_interval,
		active, is_recurring, is_last_done_unknown, last_done_date, last_done_odometer, last_done_engine_hours,
		baseline_date, baseline_odometer, baseline_engine_hours
	FROM maintenance_jobs WHERE user_id = ANY(@userIDs)`

const selectReadingsSQL = `
	SELECT bike_id, date, created_at, odometer, engine_hours, odometer_offset, engine_hours_offset
	FROM odometer_readings WHERE user_id = ANY(@userIDs)`

const selectLogsSQL = `
	SELECT bike_id, date, created_at, odometer, engine_hours, job_ids
	FROM service_logs WHERE user_id = ANY(@userIDs)`

const selectPushTokensSQL = `
	SELECT DISTINCT user_id, push_token FROM sessions
	WHERE user_id = ANY(@userIDs) AND push_token IS NOT NULL AND expires_at > @now`

const selectSentSQL = `
	SELECT user_id, id, bike_id, COALESCE(job_id::text, ''), kind, cycle, channel, sent_at
	FROM reminders_sent WHERE user_id = ANY(@userIDs)`

// batchLoader scans rows straight into the inputs of the due rule. Going through the GORM models
// would read every note and allocate each record twice.
type batchLoader struct {
	riders     []*rider
	ridersByID map[uuid.UUID]*rider
	bikesByID  map[string]*bike
}

// loadRiders reads one snapshot, so a concurrent sync push is seen entirely or not at all.
func loadRiders(db *gorm.DB, userIDs model.UUIDs, now time.Time) ([]*rider, error) {
	loader := &batchLoader{ridersByID: map[uuid.UUID]*rider{}, bikesByID: map[string]*bike{}}
	queries := []struct {
		text    string
		scanRow func(*sql.Rows) error
	}{
		{selectRidersSQL, loader.scanRider},
		{selectBikesSQL, loader.scanBike},
		{selectJobsSQL, loader.scanJob},
		{selectReadingsSQL, loader.scanReading},
		{selectLogsSQL, loader.scanLog},
		{selectPushTokensSQL, loader.scanPushToken},
		{selectSentSQL, loader.scanSentReminder},
	}
	arguments := map[string]any{"userIDs": userIDs, "now": now}
	err := db.Transaction(func(tx *gorm.DB) error {
		for _, query := range queries {
			if err := scanRows(tx.Raw(query.text, arguments), query.scanRow); err != nil {
				return err
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return loader.riders, err
}

func scanRows(query *gorm.DB, scanRow func(*sql.Rows) error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		if err := scanRow(rows); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (l *batchLoader) scanRider(rows *sql.Rows) error {
	var r rider
	var timeZone string
	err := rows.Scan(&r.id, &r.email, &r.isEmailVerified, &timeZone, &r.createdAt,
		&r.unsubscribeToken, &r.failureCount, &r.lastEmailDate, &r.lastPushDate,
		&r.isEmailEnabled, &r.isPushEnabled, &r.thresholds.SoonDistance, &r.thresholds.SoonDistanceUnit,
		&r.thresholds.SoonDays, &r.odometerDayCount, &r.batteryDayCount)
	r.location = getLocation(timeZone)
	l.riders = append(l.riders, &r)
	l.ridersByID[r.id] = &r
	return err
}

func (l *batchLoader) scanBike(rows *sql.Rows) error {
	var userID uuid.UUID
	b := bike{jobNames: map[string]string{}}
	err := rows.Scan(&userID, &b.id, &b.nickname, &b.makeName, &b.modelName, &b.year, &b.Unit, &b.displayUnit,
		&b.MeterType, &b.createdAt, &b.storageStartedAt, &b.storageEndedAt, &b.lastBatteryCheckDate)
	if owner, exists := l.ridersByID[userID]; exists {
		owner.bikes = append(owner.bikes, &b)
		l.bikesByID[b.id] = &b
	}
	return err
}

func (l *batchLoader) scanJob(rows *sql.Rows) error {
	var bikeID, name string
	var job due.Job
	err := rows.Scan(&bikeID, &job.ID, &name, &job.CreatedAt, &job.Interval.Distance, &job.Interval.Hours,
		&job.MonthInterval, &job.IsActive, &job.IsRecurring, &job.IsLastDoneUnknown,
		&job.LastDoneDate, &job.LastDone.Distance, &job.LastDone.Hours,
		&job.BaselineDate, &job.Baseline.Distance, &job.Baseline.Hours)
	if b, exists := l.bikesByID[bikeID]; exists {
		b.Jobs = append(b.Jobs, job)
		b.jobNames[job.ID] = name
	}
	return err
}

func (l *batchLoader) scanReading(rows *sql.Rows) error {
	var bikeID string
	var reading due.Reading
	err := rows.Scan(&bikeID, &reading.Date, &reading.CreatedAt, &reading.Dash.Distance, &reading.Dash.Hours,
		&reading.DistanceOffset, &reading.HoursOffset)
	if b, exists := l.bikesByID[bikeID]; exists {
		b.Readings = append(b.Readings, reading)
	}
	return err
}

func (l *batchLoader) scanLog(rows *sql.Rows) error {
	var bikeID string
	var jobIDs model.UUIDs
	var log due.Log
	err := rows.Scan(&bikeID, &log.Date, &log.CreatedAt, &log.Dash.Distance, &log.Dash.Hours, &jobIDs)
	if b, exists := l.bikesByID[bikeID]; exists {
		log.JobIDs = uuid.UUIDs(jobIDs).Strings()
		b.Logs = append(b.Logs, log)
	}
	return err
}

func (l *batchLoader) scanPushToken(rows *sql.Rows) error {
	var userID uuid.UUID
	var token string
	err := rows.Scan(&userID, &token)
	if owner, exists := l.ridersByID[userID]; exists {
		owner.pushTokens = append(owner.pushTokens, token)
	}
	return err
}

func (l *batchLoader) scanSentReminder(rows *sql.Rows) error {
	var userID uuid.UUID
	var sent sentReminder
	err := rows.Scan(&userID, &sent.id, &sent.bikeID, &sent.jobID, &sent.kind, &sent.cycle, &sent.channel, &sent.sentAt)
	if owner, exists := l.ridersByID[userID]; exists {
		owner.sent = append(owner.sent, sent)
	}
	return err
}

// locationsByName caches time.LoadLocation, which parses a file on every call.
var locationsByName sync.Map

// getLocation returns UTC for a name that this build's time zone database lacks.
func getLocation(name string) *time.Location {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		location = time.UTC
	}
	locationsByName.Store(name, location)
	return location
}
