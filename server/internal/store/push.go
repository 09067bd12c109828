package store

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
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

// Push applies request atomically. Every change that is not rejected gets a new change number, so
// the next pull delivers its record or its tombstone. Push sends no notification, because NOTIFY
// inside a transaction serializes the commits of all accounts.
//
// Most pushes delete nothing and overlap no other write of their account. They take one read and
// one conditional write, without a transaction. The others start again under the account's lock.
func Push(
	ctx context.Context, db *gorm.DB, userID uuid.UUID, request PushRequest, now time.Time,
) (PushResponse, error) {
	response, err := newAccountWriter(db.WithContext(ctx), userID, false).applyPush(request, now)
	if !errors.Is(err, errLockRequired) {
		return response, err
	}
	err = UpdateAccount(ctx, db, userID, func(tx *gorm.DB) (err error) {
		response, err = newAccountWriter(tx, userID, true).applyPush(request, now)
		return err
	})
	if err != nil {
		return PushResponse{}, err
	}
	return response, nil
}

func (w *accountWriter) applyPush(request PushRequest, now time.Time) (PushResponse, error) {
	items, err := parsePush(request, now)
	if err != nil {
		return PushResponse{}, err
	}
	validItems := filterItems(items, func(item *pushItem) bool { return item.result.Error == nil })
	if err := w.applyItems(validItems, model.NewTimestamp(now)); err != nil {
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
func (w *accountWriter) applyItems(items []*pushItem, now model.Timestamp) error {
	if err := w.load(getItemIDs(items), getReferencedIDs(items)); err != nil {
		return err
	}
	for _, target := range entities {
		upserts := filterItems(items, func(item *pushItem) bool { return item.entity == target && item.record != nil })
		if err := w.applyUpserts(target, upserts, now); err != nil {
			return err
		}
	}
	for _, target := range slices.Backward(entities) {
		deletions := filterItems(items, func(item *pushItem) bool {
			return item.entity == target && item.record == nil
		})
		if err := w.applyDeletions(target, deletions, now); err != nil {
			return err
		}
	}
	return w.writeChanges()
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
