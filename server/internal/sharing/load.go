package sharing

import (
	"context"
	"database/sql"
	"errors"
	"regexp"

	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

var (
	tokenPattern = regexp.MustCompile(`^[0-9a-f]{32}$`)
	errNotShared = apperror.NewNotFound("shared history")
)

// sharedRecords holds the records behind one link, with only the columns that its page needs.
type sharedRecords struct {
	link     model.ShareLink
	bike     model.Bike
	jobs     []model.MaintenanceJob
	readings []model.OdometerReading
	logs     []model.ServiceLog
	repairs  []model.RepairItem
}

// GetPublicHistory returns what a viewer of token may see. Revoked, unknown and deleted links
// give the same error.
func GetPublicHistory(ctx context.Context, db *gorm.DB, token string) (api.PublicHistory, error) {
	if !tokenPattern.MatchString(token) {
		return api.PublicHistory{}, errNotShared
	}
	var records sharedRecords
	// One snapshot keeps a concurrent push from showing half of its changes.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return records.load(tx, token) }, snapshot)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.PublicHistory{}, errNotShared
	}
	if err != nil {
		return api.PublicHistory{}, err
	}
	return buildHistory(records), nil
}

func (r *sharedRecords) load(tx *gorm.DB, token string) error {
	if err := tx.Take(&r.link, "token = ? AND active", token).Error; err != nil {
		return err
	}
	ofBike := tx.Where("user_id = ? AND bike_id = ?", r.link.UserID, r.link.BikeID).Session(&gorm.Session{})
	return errors.Join(
		tx.Take(&r.bike, "user_id = ? AND id = ?", r.link.UserID, r.link.BikeID).Error,
		ofBike.Select("id", "name").Find(&r.jobs).Error,
		ofBike.Select("created_at", "date", "odometer", "odometer_offset", "engine_hours", "engine_hours_offset").
			Find(&r.readings).Error,
		ofBike.Select("created_at", "date", "odometer", "engine_hours", "job_ids", "title", "cost", "currency",
			"shop_name", "CASE WHEN private_notes THEN '' ELSE notes END AS notes").
			Order("created_at DESC, id").Find(&r.logs).Error,
		ofBike.Select("kind", "title", "completed_date", "actual_cost", "currency", "log_id").
			Where("status = ?", api.RepairStatusDone).
			Order("completed_date DESC NULLS LAST, created_at DESC, id").Find(&r.repairs).Error,
	)
}
