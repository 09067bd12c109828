package store

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/database"
	"tappet/server/internal/model"
)

// The subquery hides the array's length, which would make PostgreSQL plan every execution anew.
// The first branch gives the account's counters from the same snapshot, in a row without an id.
const selectAccountSQL = `
	SELECT change_count, record_count, NULL, id, '', created_at, false, '' FROM users WHERE id = ?
	UNION ALL
	SELECT 0, 0, id, user_id, entity, updated_at, is_deleted, CASE WHEN id = ANY(?) THEN payload ELSE '' END
	FROM sync_changes WHERE id = ANY((SELECT ?::uuid[])::uuid[])`

// Every part selects from account, so nothing is written unless change_count is the loaded one.
// If another account inserted the same id concurrently, the CASE gives NULL and the statement fails.
const writeChangesSQL = `
	WITH account AS (
		UPDATE users SET change_count = ?, record_count = ? WHERE id = ? AND change_count = ?
		RETURNING id, change_count
	), written AS (
		INSERT INTO sync_changes AS stored (user_id, change_number, id, entity, updated_at, is_deleted, payload)
		SELECT account.id, change_number, incoming.id, entity, updated_at, is_deleted, payload::text
		FROM account, json_to_recordset(?::json) AS incoming (
			change_number bigint, id uuid, entity text, updated_at timestamptz, is_deleted boolean, payload json
		)
		ON CONFLICT (id) DO UPDATE SET
			user_id = CASE WHEN stored.user_id = excluded.user_id THEN stored.user_id END,
			change_number = excluded.change_number, updated_at = excluded.updated_at,
			is_deleted = excluded.is_deleted, payload = excluded.payload
	) %s
	INSERT INTO sync_commits (user_id, change_number) SELECT id, change_count FROM account`

// errLockRequired means that nothing was written, and that the write must be repeated under the
// account's lock: another write committed first, or this one needs several statements.
var errLockRequired = errors.New("the write requires the account's lock")

// accountWriter collects the changes of one write, which writeChanges stores in one statement.
// Ids go to pgx as strings, which it encodes several times faster than a driver.Valuer.
type accountWriter struct {
	db *gorm.DB
	// isLocked is true when db is a transaction that holds the account's lock.
	isLocked    bool
	userID      uuid.UUID
	changeCount int64
	recordCount int
	// latest holds the stored changes that were loaded, overlaid with the pending ones.
	latest      map[uuid.UUID]change
	pendingIDs  []uuid.UUID
	isPending   map[uuid.UUID]bool
	pendingRows []rowUpsert
}

// rowUpsert holds wire records, as a JSON array, for the table of entity.
type rowUpsert struct {
	entity  *entity
	records string
}

func newAccountWriter(db *gorm.DB, userID uuid.UUID, isLocked bool) *accountWriter {
	return &accountWriter{
		db: db, userID: userID, isLocked: isLocked,
		latest: map[uuid.UUID]change{}, isPending: map[uuid.UUID]bool{},
	}
}

// load reads the counters and fills latest, for any account. Only recordIDs get their payloads.
func (w *accountWriter) load(recordIDs, referencedIDs model.UUIDs) error {
	allIDs := append(referencedIDs, recordIDs...)
	rows, err := w.db.Raw(selectAccountSQL, w.userID.String(), recordIDs.String(), allIDs.String()).Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	hasAccount := false
	for rows.Next() {
		var changeCount int64
		var recordCount int
		var id uuid.NullUUID
		var stored change
		err := rows.Scan(&changeCount, &recordCount, &id,
			&stored.UserID, &stored.Entity, &stored.UpdatedAt, &stored.IsDeleted, (*[]byte)(&stored.Payload))
		switch {
		case err != nil:
			return err
		case id.Valid:
			stored.ID = id.UUID
			w.latest[stored.ID] = stored
		default:
			hasAccount, w.changeCount, w.recordCount = true, changeCount, recordCount
		}
	}
	if err := rows.Err(); err != nil || hasAccount {
		return err
	}
	return errAccountMissing
}

// isIDTaken reports whether id belongs to another account, or to an entity other than name.
func (w *accountWriter) isIDTaken(id uuid.UUID, name api.EntityName) bool {
	stored, exists := w.latest[id]
	return exists && (stored.UserID != w.userID || stored.Entity != name)
}

// addChange schedules next for the next change number, and so for every device's next pull.
func (w *accountWriter) addChange(next change) {
	next.UserID = w.userID
	w.latest[next.ID] = next
	if !w.isPending[next.ID] {
		w.isPending[next.ID] = true
		w.pendingIDs = append(w.pendingIDs, next.ID)
	}
}

// addRows schedules the latest payloads of ids, which are distinct, for the entity's table.
func (w *accountWriter) addRows(target *entity, ids []uuid.UUID) {
	if len(ids) == 0 {
		return
	}
	payloads := make([][]byte, len(ids))
	for index, id := range ids {
		payloads[index] = w.latest[id].Payload
	}
	records := "[" + string(bytes.Join(payloads, []byte(","))) + "]"
	w.pendingRows = append(w.pendingRows, rowUpsert{entity: target, records: records})
}

// flushRows brings the entity tables up to date, for a step that queries them or deletes from them.
func (w *accountWriter) flushRows() error {
	if !w.isLocked {
		return errLockRequired
	}
	for _, rows := range w.pendingRows {
		statement := "WITH account AS (SELECT ?::uuid AS id)" + rows.entity.upsertSQL
		if err := w.db.Exec(statement, w.userID, rows.records).Error; err != nil {
			return err
		}
	}
	w.pendingRows = nil
	return nil
}

// saveRecords writes records of one entity without comparing them with the stored versions.
func (w *accountWriter) saveRecords(target *entity, records ...model.Synced) error {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		next, err := newChange(target, record)
		if err != nil {
			return err
		}
		w.addChange(next)
		ids[index] = next.ID
	}
	w.addRows(target, ids)
	return w.flushRows()
}

// writeChanges numbers and stores the pending changes and rows. It is the last step of a write.
func (w *accountWriter) writeChanges() error {
	if len(w.pendingIDs) == 0 {
		return nil
	}
	pending := make([]change, len(w.pendingIDs))
	for index, id := range w.pendingIDs {
		pending[index] = w.latest[id]
		pending[index].Number = w.changeCount + int64(index) + 1
	}
	encoded, err := json.Marshal(pending)
	if err != nil {
		return err
	}

	newChangeCount := w.changeCount + int64(len(pending))
	arguments := []any{newChangeCount, w.recordCount, w.userID.String(), w.changeCount, string(encoded)}
	var upserts strings.Builder
	for _, rows := range w.pendingRows {
		fmt.Fprintf(&upserts, ", upserted_%s AS (%s)", rows.entity.table, rows.entity.upsertSQL)
		arguments = append(arguments, rows.records)
	}
	result := w.db.Exec(fmt.Sprintf(writeChangesSQL, &upserts), arguments...)
	if database.IsNotNullViolation(result.Error) || (result.Error == nil && result.RowsAffected == 0) {
		return errors.Join(errLockRequired, result.Error)
	}
	return result.Error
}
