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
