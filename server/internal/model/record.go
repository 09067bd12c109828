package model

import (
	"time"

	"github.com/google/uuid"
)

// Synced is a pointer to any model that embeds Record.
type Synced interface {
	GetRecord() *Record
}

// Record holds the fields of every synced model. GORM must not set the timestamps, because
// conflicts are resolved by the UpdatedAt that the device sent.
type Record struct {
	ID        uuid.UUID `json:"id" gorm:"type:uuid"`
	UserID    uuid.UUID `json:"-" gorm:"type:uuid"`
	CreatedAt Timestamp `json:"createdAt" gorm:"type:timestamptz;autoCreateTime:false"`
	UpdatedAt Timestamp `json:"updatedAt" gorm:"type:timestamptz;autoUpdateTime:false"`
}

// NewRecord returns the common fields of a record that is created at now.
func NewRecord(id, userID uuid.UUID, now time.Time) Record {
	return Record{ID: id, UserID: userID, CreatedAt: NewTimestamp(now), UpdatedAt: NewTimestamp(now)}
}

// GetRecord implements Synced.
func (r *Record) GetRecord() *Record { return r }

// MarkUpdated sets UpdatedAt to now, and at least 1 ms after its previous value.
func (r *Record) MarkUpdated(now time.Time) {
	earliest := r.UpdatedAt.Add(time.Millisecond)
	if now.Before(earliest) {
		now = earliest
	}
	r.UpdatedAt = NewTimestamp(now)
}
