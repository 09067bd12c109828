package store

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

// MaxChangeCount is the limit on the changes of one push, and the size of a pulled page.
const MaxChangeCount = 1000

const deletionsSection = "deletions"

// pushItem is one change of a push, with its result.
type pushItem struct {
	result    api.PushResult
	entity    *entity
	id        uuid.UUID
	updatedAt model.Timestamp
	// record is nil for a deletion.
	record model.Synced
}

func (item *pushItem) reject(reason *apperror.Error) {
	item.result.Status = api.PushResultStatusRejected
	item.result.Error = new(reason.ToAPI())
}

func getItemIDs(items []*pushItem) model.UUIDs {
	ids := make(model.UUIDs, len(items))
	for index, item := range items {
		ids[index] = item.id
	}
	return ids
}

// properties is a JSON object whose values are not yet decoded.
type properties map[string]json.RawMessage

// parsePush decodes and validates each change alone. An invalid one gives a rejected item, and
// only a malformed envelope or too many changes give an error.
func parsePush(request PushRequest, now time.Time) ([]*pushItem, error) {
	if request.Changes == nil {
		return nil, apperror.NewInvalidField("changes", "changes is required")
	}
	var items []*pushItem
	for _, section := range slices.Sorted(maps.Keys(request.Changes)) {
		decoder := json.NewDecoder(bytes.NewReader(request.Changes[section]))
		if token, _ := decoder.Token(); token != json.Delim('[') {
			return nil, apperror.NewInvalidField("changes", "each property of changes must be an array")
		}
		for decoder.More() {
			if len(items) == MaxChangeCount {
				return nil, apperror.NewLimitExceeded(api.ErrorCodeTooManyChanges, MaxChangeCount,
					fmt.Sprintf("a push holds at most %d changes", MaxChangeCount))
			}
			var object properties
			item := &pushItem{}
			if err := decoder.Decode(&object); err != nil {
				item.reject(apperror.New(api.ErrorCodeInvalidRequest, "a change must be a JSON object"))
			} else if reason := item.parse(section, object, now); reason != nil {
				item.reject(reason)
			}
			items = append(items, item)
		}
	}
	return items, nil
}

func (item *pushItem) parse(section string, object properties, now time.Time) *apperror.Error {
	if reason := item.parseID(object); reason != nil {
		return reason
	}
	isDeletion := section == deletionsSection
	name := api.EntityName(section)
	if isDeletion {
		if reason := object.decodeField("entity", &name); reason != nil {
			return reason
		}
	}
	target, isKnown := findEntity(name)
	if !isKnown || target == shareLinks || (isDeletion && target == reminderPrefs) {
		return apperror.NewInvalidField("entity", "a push cannot make this change to this entity")
	}
	item.entity = target
	if reason := object.decodeField("updatedAt", &item.updatedAt); reason != nil {
		return reason
	}
	if reason := checkClock(item.updatedAt, now); reason != nil || isDeletion {
		return reason
	}
	return item.parseRecord(object, now)
}

// parseID requires the canonical form, because the device matches the next pull by this string.
func (item *pushItem) parseID(object properties) *apperror.Error {
	if reason := object.decodeField("id", &item.result.ID); reason != nil {
		return reason
	}
	var err error
	if item.id, err = uuid.Parse(item.result.ID); err != nil || item.id.String() != item.result.ID {
		return apperror.NewInvalidField("id", "id must be a lower-case UUID")
	}
	return nil
}

func (item *pushItem) parseRecord(object properties, now time.Time) *apperror.Error {
	item.record = reflect.New(item.entity.modelType).Interface().(model.Synced)
	for _, field := range item.entity.fields {
		if field.isOptional && object[field.name] == nil {
			continue
		}
		value := field.getValue(item.record)
		if reason := object.decodeField(field.name, value.Addr().Interface()); reason != nil {
			return reason
		}
		if reason := validateField(field, value.Interface()); reason != nil {
			return reason
		}
	}
	return validateRecord(item.record, now)
}

// decodeField decodes a required property. It may be null only if target points to a pointer.
func (object properties) decodeField(name string, target any) *apperror.Error {
	encoded, exists := object[name]
	isNullable := reflect.TypeOf(target).Elem().Kind() == reflect.Pointer
	switch {
	case !exists || (!isNullable && string(encoded) == "null"):
		return apperror.NewInvalidField(name, name+" is required")
	case containsNUL(encoded):
		return apperror.NewInvalidField(name, name+" must not contain U+0000")
	case json.Unmarshal(encoded, target) != nil:
		return apperror.NewInvalidField(name, name+" has the wrong type or format")
	}
	return nil
}

// containsNUL finds the one character that PostgreSQL cannot store. JSON spells it only as an escape.
func containsNUL(encoded json.RawMessage) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(encoded, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
