package store

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// parentsByFieldName names every property that references another record.
var parentsByFieldName = map[string]api.EntityName{
	"bikeId":    api.EntityNameBikes,
	"shopId":    api.EntityNameShops,
	"jobIds":    api.EntityNameJobs,
	"logId":     api.EntityNameServiceLogs,
	"sessionId": api.EntityNameStorageSessions,
}

// reference is a field of type uuid.UUID (required), *uuid.UUID or model.UUIDs (both optional).
type reference struct {
	wireField
	parent api.EntityName
}

// isRequired reports whether the child is deleted with its parent.
func (r reference) isRequired() bool {
	return r.column.FieldType == reflect.TypeFor[uuid.UUID]()
}

// buildCondition returns SQL that matches the rows that reference any id of a uuid[] parameter.
func (r reference) buildCondition() string {
	if r.column.FieldType == reflect.TypeFor[model.UUIDs]() {
		return r.column.DBName + " && ?::uuid[]"
	}
	return r.column.DBName + " = ANY(?)"
}

func (r reference) getIDs(record model.Synced) model.UUIDs {
	switch value := r.getValue(record).Interface().(type) {
	case uuid.UUID:
		return model.UUIDs{value}
	case *uuid.UUID:
		if value != nil {
			return model.UUIDs{*value}
		}
	case model.UUIDs:
		return value
	}
	return nil
}

// removeIDs removes from an optional reference the ids for which isRemoved is true.
func (r reference) removeIDs(record model.Synced, isRemoved func(uuid.UUID) bool) {
	switch field := r.getValue(record).Addr().Interface().(type) {
	case **uuid.UUID:
		if *field != nil && isRemoved(**field) {
			*field = nil
		}
	case *model.UUIDs:
		*field = slices.DeleteFunc(*field, isRemoved)
	}
}
