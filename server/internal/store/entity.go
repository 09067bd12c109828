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
	name       api.EntityName
	table      string
	modelType  reflect.Type
	fields     []wireField
	references []reference
	upsertSQL  string
}

// wireField is a model field that appears in JSON.
type wireField struct {
	name   string
	column *schema.Field
	// rules is the validator tag that openapi.yaml declares for the property.
	rules string
	// isOptional is true for a property that openapi.yaml does not require.
	isOptional bool
}

func (f wireField) getValue(record model.Synced) reflect.Value {
	return reflect.ValueOf(record).Elem().FieldByName(f.column.Name)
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

// newEntity pairs a GORM model with the type that was generated from its schema.
func newEntity[Model, Wire any](name api.EntityName) *entity {
	parsed, err := schema.Parse(new(Model), &sync.Map{}, schema.NamingStrategy{})
	if err != nil {
		panic(err)
	}
	rulesByName := map[string]string{}
	for generated := range reflect.TypeFor[Wire]().Fields() {
		rulesByName[getJSONName(generated)] = generated.Tag.Get("validate")
	}
	described := &entity{name: name, table: parsed.Table, modelType: parsed.ModelType}
	for _, column := range parsed.Fields {
		fieldName := getJSONName(column.StructField)
		rules, isOnWire := rulesByName[fieldName]
		if !isOnWire {
			continue
		}
		isOptional := strings.HasSuffix(column.Tag.Get("json"), ",omitempty")
		field := wireField{name: fieldName, column: column, rules: rules, isOptional: isOptional}
		described.fields = append(described.fields, field)
		if parent, isReference := parentsByFieldName[fieldName]; isReference {
			described.references = append(described.references, reference{wireField: field, parent: parent})
		}
	}
	described.upsertSQL = buildUpsertSQL(described)
	return described
}

// buildUpsertSQL returns a statement that takes a JSON array of wire records, and the user id from
// a preceding WITH query, account. Its text does not depend on the record count, so PostgreSQL
// prepares it once per connection.
func buildUpsertSQL(target *entity) string {
	var columns, definitions, assignments []string
	for _, field := range target.fields {
		columnType := postgres.Dialector{}.DataTypeOf(field.column)
		columns = append(columns, fmt.Sprintf("%q", field.column.DBName))
		definitions = append(definitions, fmt.Sprintf("%q %s", field.name, columnType))
		if !field.column.PrimaryKey {
			assignments = append(assignments, fmt.Sprintf("%[1]q = excluded.%[1]q", field.column.DBName))
		}
	}
	return fmt.Sprintf(`
		INSERT INTO %s AS stored (user_id, %s)
		SELECT account.id, incoming.* FROM account, json_to_recordset(?::json) AS incoming (%s)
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

func findEntity(name api.EntityName) (*entity, bool) {
	for _, candidate := range entities {
		if candidate.name == name {
			return candidate, true
		}
	}
	return nil, false
}
