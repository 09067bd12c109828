package store

import (
	"bytes"
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

func (w *accountWriter) applyUpserts(target *entity, items []*pushItem, now model.Timestamp) error {
	if len(items) == 0 {
		return nil
	}
	if target == appointmentRequests {
		if err := w.keepDeliveryStatuses(items); err != nil {
			return err
		}
	}
	appliedIDs := map[uuid.UUID]bool{}
	var orphanIDs model.UUIDs
	for _, item := range items {
		stored, exists := w.latest[item.id]
		switch {
		case w.isIDTaken(item.id, target.name) || (target == reminderPrefs && item.id != w.userID):
			item.reject(ErrIDUnavailable)
		case exists && (stored.IsDeleted || stored.UpdatedAt.After(item.updatedAt.Time)):
			w.supersede(item)
		case w.isOrphan(item):
			item.result.Status = api.PushResultStatusSuperseded
			orphanIDs = append(orphanIDs, item.id)
		default:
			if err := w.applyUpsert(item); err != nil {
				return err
			}
			if item.result.Status == api.PushResultStatusApplied {
				appliedIDs[item.id] = true
			}
		}
	}
	w.addRows(target, slices.Collect(maps.Keys(appliedIDs)))
	return w.deleteRecords(target, orphanIDs, now)
}

// applyUpsert handles a record that is at least as recent as the stored one. Between equal
// timestamps the greater payload wins, so the order of arrival does not matter.
func (w *accountWriter) applyUpsert(item *pushItem) error {
	if reason := w.resolveReferences(item); reason != nil {
		item.reject(reason)
		return nil
	}
	incoming, err := newChange(item.entity, item.record)
	if err != nil {
		return err
	}
	stored, exists := w.latest[item.id]
	order := cmp.Or(incoming.UpdatedAt.Compare(stored.UpdatedAt.Time), bytes.Compare(incoming.Payload, stored.Payload))
	switch {
	case exists && order < 0:
		w.supersede(item)
		return nil
	case !exists && w.recordCount >= MaxRecordCount:
		item.reject(ErrRecordLimitReached)
		return nil
	case !exists:
		w.recordCount++
	}
	w.addChange(incoming)
	item.result.Status = api.PushResultStatusApplied
	return nil
}

// supersede delivers the stored version again, so that the device replaces its own.
func (w *accountWriter) supersede(item *pushItem) {
	w.addChange(w.latest[item.id])
	item.result.Status = api.PushResultStatusSuperseded
}

// isOrphan reports whether a required parent of the record is deleted.
func (w *accountWriter) isOrphan(item *pushItem) bool {
	return slices.ContainsFunc(item.entity.references, func(field reference) bool {
		if !field.isRequired() {
			return false
		}
		parentID := field.getIDs(item.record)[0]
		return w.isDeleted(parentID) && !w.isIDTaken(parentID, field.parent)
	})
}

// resolveReferences removes deleted ids from optional references. Another account's id gets the
// same error as one that has not arrived.
func (w *accountWriter) resolveReferences(item *pushItem) *apperror.Error {
	for _, field := range item.entity.references {
		for _, id := range field.getIDs(item.record) {
			if _, exists := w.latest[id]; !exists || w.isIDTaken(id, field.parent) {
				return &apperror.Error{
					Code:    api.ErrorCodeParentMissing,
					Field:   field.name,
					Message: field.name + " references an unknown record",
				}
			}
		}
		field.removeIDs(item.record, w.isDeleted)
	}
	return nil
}
