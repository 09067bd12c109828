package store

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

const selectLoggedJobsSQL = `
	SELECT * FROM maintenance_jobs WHERE user_id = ? AND id = ANY(?)
	AND id IN (SELECT unnest(job_ids) FROM service_logs WHERE user_id = ?)`

// applyDeletions deletes whatever the stored updatedAt. An unknown id also gets a tombstone,
// because its record may still arrive from another device.
func (w *accountWriter) applyDeletions(target *entity, items []*pushItem, now model.Timestamp) error {
	if len(items) == 0 {
		return nil
	}
	if target == jobs {
		if err := w.deactivateLoggedJobs(items); err != nil {
			return err
		}
	}
	var deletedIDs model.UUIDs
	for _, item := range items {
		switch {
		case item.result.Status == api.PushResultStatusSuperseded:
			// deactivateLoggedJobs has handled it.
		case w.isIDTaken(item.id, target.name):
			item.reject(ErrIDUnavailable)
		default:
			if err := w.addTombstone(target, item.id, item.updatedAt); err != nil {
				return err
			}
			item.result.Status = api.PushResultStatusApplied
			deletedIDs = append(deletedIDs, item.id)
		}
	}
	return w.deleteRows(target, deletedIDs, now)
}

// deactivateLoggedJobs supersedes the deletion of each job that a log lists, to keep its history.
func (w *accountWriter) deactivateLoggedJobs(items []*pushItem) error {
	if err := w.flushRows(); err != nil {
		return err
	}
	var loggedJobs []*model.MaintenanceJob
	if err := w.db.Raw(selectLoggedJobsSQL, w.userID, getItemIDs(items), w.userID).Find(&loggedJobs).Error; err != nil {
		return err
	}
	records := make([]model.Synced, len(loggedJobs))
	for index, job := range loggedJobs {
		for _, item := range filterItems(items, func(item *pushItem) bool { return item.id == job.ID }) {
			item.result.Status = api.PushResultStatusSuperseded
			if job.Active {
				job.Active = false
				job.MarkUpdated(item.updatedAt.Time)
			}
		}
		records[index] = job
	}
	return w.saveRecords(jobs, records...)
}

func (w *accountWriter) isDeleted(id uuid.UUID) bool {
	return w.latest[id].IsDeleted
}

func (w *accountWriter) addTombstone(target *entity, id uuid.UUID, deletedAt model.Timestamp) error {
	tombstone, err := newTombstone(deletion{Entity: target.name, ID: id, UpdatedAt: deletedAt})
	if err != nil {
		return err
	}
	w.addChange(tombstone)
	return nil
}

// deleteRecords deletes records whose parent is deleted.
func (w *accountWriter) deleteRecords(target *entity, ids model.UUIDs, now model.Timestamp) error {
	for _, id := range ids {
		if err := w.addTombstone(target, id, now); err != nil {
			return err
		}
	}
	return w.deleteRows(target, ids, now)
}

// deleteRows removes the rows of ids, which have tombstones. It cascades here instead of in
// PostgreSQL, so that the devices receive each deleted or changed child.
func (w *accountWriter) deleteRows(target *entity, ids model.UUIDs, now model.Timestamp) error {
	if len(ids) == 0 {
		return nil
	}
	if err := w.flushRows(); err != nil {
		return err
	}
	for _, child := range slices.Backward(entities) {
		for _, field := range child.references {
			if field.parent != target.name {
				continue
			}
			if err := w.detachChildren(child, field, ids, now); err != nil {
				return err
			}
		}
	}
	result := w.db.Exec("DELETE FROM "+target.table+" WHERE user_id = ? AND id = ANY(?)", w.userID, ids)
	w.recordCount -= int(result.RowsAffected)
	return result.Error
}

// detachChildren deletes the children that require one of parentIDs, or clears their reference.
// A cleared child keeps its updatedAt, so that an edit that a device has queued still wins.
func (w *accountWriter) detachChildren(
	child *entity,
	field reference,
	parentIDs model.UUIDs,
	now model.Timestamp,
) error {
	children := w.db.Table(child.table).Where("user_id = ?", w.userID).Where(field.buildCondition(), parentIDs)
	if field.isRequired() {
		var childIDs []uuid.UUID
		if err := children.Pluck("id", &childIDs).Error; err != nil {
			return err
		}
		return w.deleteRecords(child, childIDs, now)
	}
	rows := reflect.New(reflect.SliceOf(child.modelType))
	if err := children.Find(rows.Interface()).Error; err != nil {
		return err
	}
	var records []model.Synced
	for _, row := range rows.Elem().Seq2() {
		record := row.Addr().Interface().(model.Synced)
		field.removeIDs(record, w.isDeleted)
		records = append(records, record)
	}
	return w.saveRecords(child, records...)
}
