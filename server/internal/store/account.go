package store

import (
	"bytes"
	"database/sql"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// retainedChangeCount bounds sync_commits. A device that is further behind pulls from the start.
const retainedChangeCount = 200_000

// The subquery hides the array's length, which would make PostgreSQL plan every execution anew.
const selectChangesSQL = `
	SELECT id, user_id, entity, updated_at, is_deleted, CASE WHEN id = ANY(?) THEN payload ELSE '' END
	FROM sync_changes WHERE id = ANY((SELECT ?::uuid[])::uuid[])`

// If another account inserted the same id concurrently, the CASE gives NULL and the statement fails.
const writeChangesSQL = `
	WITH account AS (
		UPDATE users SET change_count = ?, record_count = ? WHERE id = ? RETURNING id, change_count
	), written AS (
		INSERT INTO sync_changes AS stored (user_id, change_number, id, entity, updated_at, is_deleted, payload)
		SELECT account.id, ?::bigint + position, incoming.id, entity, updated_at, is_deleted, payload::text
		FROM account, ROWS FROM (
			json_to_recordset(?::json) AS (id uuid, entity text, updated_at timestamptz, is_deleted boolean, payload json)
		) WITH ORDINALITY AS incoming (id, entity, updated_at, is_deleted, payload, position)
		ON CONFLICT (id) DO UPDATE SET
			user_id = CASE WHEN stored.user_id = excluded.user_id THEN stored.user_id END,
			change_number = excluded.change_number, updated_at = excluded.updated_at,
			is_deleted = excluded.is_deleted, payload = excluded.payload
	), expired AS (
		DELETE FROM sync_commits WHERE user_id = ? AND change_number < ?
	)
	INSERT INTO sync_commits (user_id, change_number) SELECT id, change_count FROM account`

// lockedAccount collects one transaction's changes while it holds the lock on the user's row.
type lockedAccount struct {
	tx          *gorm.DB
	userID      uuid.UUID
	changeCount int64
	recordCount int
	// latest holds the stored changes that were loaded, overlaid with the pending ones.
	latest     map[uuid.UUID]change
	pendingIDs []uuid.UUID
	isPending  map[uuid.UUID]bool
}

func lockAccount(tx *gorm.DB, userID uuid.UUID) (*lockedAccount, error) {
	account := &lockedAccount{tx: tx, userID: userID, latest: map[uuid.UUID]change{}, isPending: map[uuid.UUID]bool{}}
	err := tx.Raw("SELECT change_count, record_count FROM users WHERE id = ? FOR NO KEY UPDATE", userID).
		Row().Scan(&account.changeCount, &account.recordCount)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, errAccountMissing
	}
	return account, err
}

// loadChanges fills latest, for any account. Only recordIDs are loaded with their payloads.
func (a *lockedAccount) loadChanges(recordIDs, referencedIDs model.UUIDs) error {
	rows, err := a.tx.Raw(selectChangesSQL, recordIDs, append(referencedIDs, recordIDs...)).Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		var stored change
		err := rows.Scan(&stored.ID, &stored.UserID, &stored.Entity, &stored.UpdatedAt, &stored.IsDeleted, (*[]byte)(&stored.Payload))
		if err != nil {
			return err
		}
		a.latest[stored.ID] = stored
	}
	return rows.Err()
}

// isIDTaken reports whether id belongs to another account, or to an entity other than name.
func (a *lockedAccount) isIDTaken(id uuid.UUID, name api.EntityName) bool {
	stored, exists := a.latest[id]
	return exists && (stored.UserID != a.userID || stored.Entity != name)
}

// addChange schedules next for the next change number, and so for every device's next pull.
func (a *lockedAccount) addChange(next change) {
	next.UserID = a.userID
	a.latest[next.ID] = next
	if !a.isPending[next.ID] {
		a.isPending[next.ID] = true
		a.pendingIDs = append(a.pendingIDs, next.ID)
	}
}

// upsertRows copies the latest payloads of ids into the entity's table.
func (a *lockedAccount) upsertRows(target *entity, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	payloads := make([][]byte, len(ids))
	for index, id := range ids {
		payloads[index] = a.latest[id].Payload
	}
	return a.tx.Exec(target.upsertSQL, a.userID, "["+string(bytes.Join(payloads, []byte(",")))+"]").Error
}

// saveRecords writes records of one entity without comparing them with the stored versions.
func (a *lockedAccount) saveRecords(target *entity, records ...model.Synced) error {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		next, err := newChange(target, record)
		if err != nil {
			return err
		}
		a.addChange(next)
		ids[index] = next.ID
	}
	return a.upsertRows(target, ids)
}

// writeChanges numbers and stores the pending changes. It is the last step of a transaction.
func (a *lockedAccount) writeChanges() error {
	if len(a.pendingIDs) == 0 {
		return nil
	}
	pending := make([]change, len(a.pendingIDs))
	for index, id := range a.pendingIDs {
		pending[index] = a.latest[id]
	}
	array, err := json.Marshal(pending)
	if err != nil {
		return err
	}
	newChangeCount := a.changeCount + int64(len(pending))
	return a.tx.Exec(writeChangesSQL,
		newChangeCount, a.recordCount, a.userID,
		a.changeCount, string(array),
		a.userID, newChangeCount-retainedChangeCount,
	).Error
}
