package store

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

// PushRequest is the PushRequest schema, with its arrays not yet decoded.
type PushRequest struct {
	Changes map[string]json.RawMessage `json:"changes"`
}

// PushResponse is the PushResponse schema.
type PushResponse struct {
	Results    []api.PushResult `json:"results"`
	ServerTime model.Timestamp  `json:"serverTime"`
}

// HasChanges reports whether the account's devices have something new to pull.
func (r PushResponse) HasChanges() bool {
	return slices.ContainsFunc(r.Results, func(result api.PushResult) bool { return result.Error == nil })
}

// Push applies request in one transaction. Every change that is not rejected gets a new
// change number, so the next pull delivers its record or its tombstone. Push sends no
// notification, because NOTIFY inside a transaction serializes the commits of all accounts.
func Push(ctx context.Context, db *gorm.DB, userID uuid.UUID, request PushRequest, now time.Time) (PushResponse, error) {
	items, err := parsePush(request, now)
	if err != nil {
		return PushResponse{}, err
	}
	validItems := filterItems(items, func(item *pushItem) bool { return item.result.Error == nil })
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := lockAccount(tx, userID)
		if err != nil {
			return err
		}
		return account.applyItems(validItems, model.NewTimestamp(now))
	})
	if err != nil {
		return PushResponse{}, err
	}
	response := PushResponse{Results: make([]api.PushResult, len(items)), ServerTime: model.NewTimestamp(now)}
	for index, item := range items {
		response.Results[index] = item.result
	}
	return response, nil
}

// applyItems writes records with parents first, then deletes with children first. A job is
// therefore deleted only after the push's logs have stopped listing it.
func (a *lockedAccount) applyItems(items []*pushItem, now model.Timestamp) error {
	if err := a.loadChanges(getItemIDs(items), getReferencedIDs(items)); err != nil {
		return err
	}
	for _, target := range entities {
		upserts := filterItems(items, func(item *pushItem) bool { return item.entity == target && item.record != nil })
		if err := a.applyUpserts(target, upserts, now); err != nil {
			return err
		}
	}
	for _, target := range slices.Backward(entities) {
		deletions := filterItems(items, func(item *pushItem) bool { return item.entity == target && item.record == nil })
		if err := a.applyDeletions(target, deletions, now); err != nil {
			return err
		}
	}
	return a.writeChanges()
}

func (a *lockedAccount) applyUpserts(target *entity, items []*pushItem, now model.Timestamp) error {
	if len(items) == 0 {
		return nil
	}
	if target == appointmentRequests {
		if err := a.keepDeliveryStatuses(items); err != nil {
			return err
		}
	}
	var appliedIDs, orphanIDs model.UUIDs
	for _, item := range items {
		stored, exists := a.latest[item.id]
		switch {
		case a.isIDTaken(item.id, target.name) || (target == reminderPrefs && item.id != a.userID):
			item.reject(ErrIDUnavailable)
		case exists && (stored.IsDeleted || stored.UpdatedAt.After(item.updatedAt.Time)):
			a.supersede(item)
		case a.isOrphan(item):
			item.result.Status = api.PushResultStatusSuperseded
			orphanIDs = append(orphanIDs, item.id)
		default:
			if err := a.applyUpsert(item); err != nil {
				return err
			}
			if item.result.Status == api.PushResultStatusApplied && !slices.Contains(appliedIDs, item.id) {
				appliedIDs = append(appliedIDs, item.id)
			}
		}
	}
	if err := a.upsertRows(target, appliedIDs); err != nil {
		return err
	}
	return a.deleteRecords(target, orphanIDs, now)
}

// applyUpsert handles a record that is at least as recent as the stored one. Between equal
// timestamps the greater payload wins, so the order of arrival does not matter.
func (a *lockedAccount) applyUpsert(item *pushItem) error {
	if reason := a.resolveReferences(item); reason != nil {
		item.reject(reason)
		return nil
	}
	incoming, err := newChange(item.entity, item.record)
	if err != nil {
		return err
	}
	stored, exists := a.latest[item.id]
	switch {
	case exists && cmp.Or(incoming.UpdatedAt.Compare(stored.UpdatedAt.Time), bytes.Compare(incoming.Payload, stored.Payload)) < 0:
		a.supersede(item)
		return nil
	case !exists && a.recordCount >= MaxRecordCount:
		item.reject(ErrRecordLimitReached)
		return nil
	case !exists:
		a.recordCount++
	}
	a.addChange(incoming)
	item.result.Status = api.PushResultStatusApplied
	return nil
}

// supersede delivers the stored version again, so that the device replaces its own.
func (a *lockedAccount) supersede(item *pushItem) {
	a.addChange(a.latest[item.id])
	item.result.Status = api.PushResultStatusSuperseded
}

// isOrphan reports whether a required parent of the record is deleted.
func (a *lockedAccount) isOrphan(item *pushItem) bool {
	return slices.ContainsFunc(item.entity.references, func(field reference) bool {
		if !field.isRequired() {
			return false
		}
		parentID := field.getIDs(item.record)[0]
		return a.isDeleted(parentID) && !a.isIDTaken(parentID, field.parent)
	})
}

// resolveReferences removes deleted ids from optional references. Another account's id gets the
// same error as one that has not arrived.
func (a *lockedAccount) resolveReferences(item *pushItem) *apperror.Error {
	for _, field := range item.entity.references {
		for _, id := range field.getIDs(item.record) {
			if _, exists := a.latest[id]; !exists || a.isIDTaken(id, field.parent) {
				return &apperror.Error{Code: api.ErrorCodeParentMissing, Field: field.name, Message: field.name + " references an unknown record"}
			}
		}
		field.removeIDs(item.record, a.isDeleted)
	}
	return nil
}

func getReferencedIDs(items []*pushItem) model.UUIDs {
	var ids model.UUIDs
	for _, item := range items {
		if item.record == nil {
			continue
		}
		for _, field := range item.entity.references {
			ids = append(ids, field.getIDs(item.record)...)
		}
	}
	return ids
}

func filterItems(items []*pushItem, isKept func(*pushItem) bool) []*pushItem {
	var kept []*pushItem
	for _, item := range items {
		if isKept(item) {
			kept = append(kept, item)
		}
	}
	return kept
}
