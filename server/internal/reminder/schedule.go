package reminder

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/model"
)

const (
	// A rider is reminded from morningHour. A late run may catch up until eveningHour.
	morningHour = 8
	eveningHour = 21
	// claimDuration is longer than a batch takes when every one of its sends times out.
	claimDuration   = 10 * time.Minute
	firstRetryDelay = 15 * time.Minute
	// maxRetryDoublings caps the retry delay at 4 hours.
	maxRetryDoublings = 4
)

const createSchedulesSQL = `
	INSERT INTO reminder_schedules (user_id, next_run_at)
	SELECT id, created_at FROM users
	WHERE NOT EXISTS (SELECT FROM reminder_schedules WHERE user_id = users.id)
	ORDER BY id FOR KEY SHARE
	ON CONFLICT (user_id) DO NOTHING`

const claimSQL = `
	WITH claimed AS MATERIALIZED (
		SELECT user_id FROM reminder_schedules WHERE next_run_at <= ?
		ORDER BY next_run_at LIMIT ? FOR UPDATE SKIP LOCKED
	)
	UPDATE reminder_schedules SET next_run_at = ?
	WHERE user_id = ANY(ARRAY(SELECT user_id FROM claimed)) RETURNING user_id`

const saveNextRunsSQL = `
	UPDATE reminder_schedules AS schedule SET next_run_at = run.next_run_at, failure_count = run.failure_count
	FROM json_to_recordset(?::json) AS run (user_id uuid, next_run_at timestamptz, failure_count integer)
	WHERE schedule.user_id = run.user_id`

type nextRun struct {
	UserID       uuid.UUID `json:"user_id"`
	Time         time.Time `json:"next_run_at"`
	FailureCount int       `json:"failure_count"`
}

func createMissingSchedules(db *gorm.DB) error {
	return db.Exec(createSchedulesSQL).Error
}

// claimDueUsers reserves up to batchSize riders for claimDuration, so no other instance runs them.
func claimDueUsers(db *gorm.DB, now time.Time) (model.UUIDs, error) {
	var userIDs []uuid.UUID
	err := db.Raw(claimSQL, now, batchSize, now.Add(claimDuration)).Scan(&userIDs).Error
	return userIDs, err
}

func saveNextRuns(db *gorm.DB, nextRuns []nextRun) error {
	if len(nextRuns) == 0 {
		return nil
	}
	array, err := json.Marshal(nextRuns)
	if err != nil {
		return err
	}
	return db.Exec(saveNextRunsSQL, string(array)).Error
}

// getLocalTime returns the given hour of the rider's day, dayCount days after the day of now.
func (r *rider) getLocalTime(now time.Time, dayCount, hour int) time.Time {
	year, month, day := now.In(r.location).Date()
	return time.Date(year, month, day+dayCount, hour, 0, 0, 0, r.location)
}

// canBeRemindedAt is false at night, and until the first morning after sign-up.
func (r *rider) canBeRemindedAt(now time.Time) bool {
	morning, evening := r.getLocalTime(now, 0, morningHour), r.getLocalTime(now, 0, eveningHour)
	return !now.Before(morning) && now.Before(evening) && !r.createdAt.After(morning)
}

func (r *rider) getNextDailyRun(now time.Time) nextRun {
	morning := r.getLocalTime(now, 0, morningHour)
	if !morning.After(now) {
		morning = r.getLocalTime(now, 1, morningHour)
	}
	return nextRun{UserID: r.id, Time: morning}
}

// getNextRetry doubles the delay after each consecutive failure.
func (r *rider) getNextRetry(now time.Time) nextRun {
	delay := firstRetryDelay << min(r.failureCount, maxRetryDoublings)
	return nextRun{UserID: r.id, Time: now.Add(delay), FailureCount: r.failureCount + 1}
}
