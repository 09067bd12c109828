package store

import (
	"encoding/json"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// change is a row of sync_changes: the latest version of a record, or its tombstone.
type change struct {
	ID        uuid.UUID       `json:"id"`
	UserID    uuid.UUID       `json:"-"`
	Number    int64           `json:"change_number"`
	Entity    api.EntityName  `json:"entity"`
	UpdatedAt model.Timestamp `json:"updated_at"`
	IsDeleted bool            `json:"is_deleted"`
	Payload   json.RawMessage `json:"payload"`
}

func newChange(target *entity, record model.Synced) (change, error) {
	common := record.GetRecord()
	payload, err := json.Marshal(record)
	return change{ID: common.ID, Entity: target.name, UpdatedAt: common.UpdatedAt, Payload: payload}, err
}

// deletion is the wire format of a tombstone.
type deletion struct {
	Entity    api.EntityName  `json:"entity"`
	ID        uuid.UUID       `json:"id"`
	UpdatedAt model.Timestamp `json:"updatedAt"`
}

func newTombstone(deleted deletion) (change, error) {
	payload, err := json.Marshal(deleted)
	return change{
		ID:        deleted.ID,
		Entity:    deleted.Entity,
		UpdatedAt: deleted.UpdatedAt,
		IsDeleted: true,
		Payload:   payload,
	}, err
}
