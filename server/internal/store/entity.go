package store

import (
	"fmt"
	"reflect"
	"strings"
	"sync"

	"gorm.io/driver/postgres"
	"gorm.io/gorm/schema"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// entity describes one kind of synced record.
type entity struct {
	name      api.EntityName
	table     string
	modelType reflect.Type
	// wireType is the generated type, whose tags hold the validation rules of openapi.yaml.
	wireType reflect.Type
	// wireFields are the model's fields that appear in JSON.
	wireFields []*schema.Field
	upsertSQL  string
}

var (
	bikes               = newEntity[model.Bike, api.Bike](api.EntityNameBikes)
	shops               = newEntity[model.Shop, api.Shop](api.EntityNameShops)
	odometerReadings    = newEntity[model.OdometerReading, api.OdometerReading](api.EntityNameOdometerReadings)
	jobs                = newEntity[model.MaintenanceJob, api.MaintenanceJob](api.EntityNameJobs)
	serviceLogs         = newEntity[model.ServiceLog, api.ServiceLog](api.EntityNameServiceLogs)
	repairItems         = newEntity[model.RepairItem, api.RepairItem](api.EntityNameRepairItems)
	appointmentRequests = newEntity[model.AppointmentRequest, api.AppointmentRequest](api.EntityNameAppointmentRequests)
	storageSessions     = newEntity[model.StorageSession, api.StorageSession](api.EntityNameStorageSessions)
	batteryChecks       = newEntity[model.BatteryCheck, api.BatteryCheck](api.EntityNameBatteryChecks)
	reminderPrefs       = newEntity[model.ReminderPrefs, api.ReminderPrefs](api.EntityNameReminderPrefs)
	shareLinks          = newEntity[model.ShareLink, api.ShareLink](api.EntityNameShareLinks)
)

// entities lists parents before their children.
var entities = []*entity{
	bikes, shops, odometerReadings, jobs, serviceLogs, repairItems,
	appointmentRequests, storageSessions, batteryChecks, reminderPrefs, shareLinks,
}

func newEntity[Model, Wire any](name api.EntityName) *entity {
	parsed, err := schema.Parse(new(Model), &sync.Map{}, schema.NamingStrategy{})
	if err != nil {
		panic(err)
	}
	described := &entity{name: name, table: parsed.Table, modelType: parsed.ModelType, wireType: reflect.TypeFor[Wire]()}
	for _, field := range parsed.Fields {
		if getJSONName(field.StructField) != "-" {
			described.wireFields = append(described.wireFields, field)
		}
	}
	described.upsertSQL = buildUpsertSQL(described)
	return described
}

// buildUpsertSQL returns a statement that takes a user id and a JSON array of wire records.
// Its text does not depend on the record count, so PostgreSQL prepares it once per connection.
func buildUpsertSQL(target *entity) string {
	var columns, definitions, assignments []string
	for _, field := range target.wireFields {
		columnType := postgres.Dialector{}.DataTypeOf(field)
		columns = append(columns, fmt.Sprintf("%q", field.DBName))
		definitions = append(definitions, fmt.Sprintf("%q %s", getJSONName(field.StructField), columnType))
		if !field.PrimaryKey {
			assignments = append(assignments, fmt.Sprintf("%[1]q = excluded.%[1]q", field.DBName))
		}
	}
	return fmt.Sprintf(`
		INSERT INTO %s AS stored (user_id, %s)
		SELECT ?::uuid, incoming.* FROM json_to_recordset(?::json) AS incoming (%s)
		ON CONFLICT (id) DO UPDATE SET %s WHERE stored.user_id = excluded.user_id`,
		target.table, strings.Join(columns, ", "), strings.Join(definitions, ", "), strings.Join(assignments, ", "))
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func getEntityOf(record model.Synced) *entity {
	for _, candidate := range entities {
		if candidate.modelType == reflect.TypeOf(record).Elem() {
			return candidate
		}
	}
	panic(fmt.Sprintf("%T is not listed in entities", record))
}
