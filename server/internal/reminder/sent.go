package reminder

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/model"
)

// The join skips a bike that was deleted during the send.
const recordDeliverySQL = `
	WITH schedule AS (
		UPDATE reminder_schedules SET
			last_email_date = CASE WHEN @channel = 'email' THEN @today ELSE last_email_date END,
			last_push_date = CASE WHEN @channel = 'push' THEN @today ELSE last_push_date END
		WHERE user_id = @userID
	)
	INSERT INTO reminders_sent (user_id, bike_id, job_id, kind, cycle, channel, sent_at)
	SELECT bikes.user_id, bike_id, job_id, kind, cycle, @channel, @now
	FROM json_to_recordset(@keys) AS sent (bike_id uuid, job_id uuid, kind text, cycle text)
	JOIN bikes ON bikes.id = sent.bike_id`

// sentReminder is a row of reminders_sent.
type sentReminder struct {
	key
	id      uuid.UUID
	channel channel
	sentAt  time.Time
}

func recordDelivery(db *gorm.DB, userID uuid.UUID, channel channel, plan plan, now time.Time) error {
	type keyRow struct {
		BikeID string `json:"bike_id"`
		JobID  string `json:"job_id,omitempty"`
		Kind   kind   `json:"kind"`
		Cycle  string `json:"cycle"`
	}
	var rows []keyRow
	for _, sent := range plan.pending[channel] {
		rows = append(rows, keyRow{BikeID: sent.bikeID, JobID: sent.jobID, Kind: sent.kind, Cycle: sent.cycle})
	}
	array, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return db.Exec(recordDeliverySQL, map[string]any{
		"userID":  userID,
		"channel": string(channel),
		"today":   plan.today.Format(time.DateOnly),
		"now":     now,
		"keys":    string(array),
	}).Error
}

func deleteSentReminders(db *gorm.DB, ids model.UUIDs) error {
	if len(ids) == 0 {
		return nil
	}
	return db.Exec("DELETE FROM reminders_sent WHERE id = ANY(?)", ids).Error
}
