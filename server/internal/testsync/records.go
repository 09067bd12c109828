// Package testsync builds wire records and speaks the sync protocol, for tests and benchmarks.
package testsync

import (
	"maps"

	"github.com/google/uuid"
)

// CreationTime is the createdAt and updatedAt of every new record.
const CreationTime = "2024-05-01T10:00:00.000Z"

// Record is a record or a deletion as JSON decodes it.
type Record map[string]any

// Changes is the Changes schema.
type Changes map[string][]Record

// GetID returns the record's id.
func (r Record) GetID() string { return r["id"].(string) }

// With returns a copy in which field has value.
func (r Record) With(field string, value any) Record {
	changed := maps.Clone(r)
	changed[field] = value
	return changed
}

func newRecord(fields Record) Record {
	maps.Copy(fields, Record{"id": uuid.NewString(), "createdAt": CreationTime, "updatedAt": CreationTime})
	return fields
}

// NewDeletion returns the deletion of record.
func NewDeletion(entity string, record Record) Record {
	return Record{"entity": entity, "id": record.GetID(), "updatedAt": CreationTime}
}

// NewBike returns a valid bike.
func NewBike() Record {
	return newRecord(Record{
		"make": "Yamaha", "model": "MT-07", "year": 2021.0, "nickname": "Commuter", "unit": "mi",
		"displayUnit": "km", "meterType": "both", "purchaseDate": "2023-02-28", "finalDrive": "chain",
		"coolingType": "liquid", "engineType": "four_stroke", "templateId": uuid.NewString(), "archived": false,
	})
}

// NewShop returns a valid shop.
func NewShop() Record {
	return newRecord(Record{"name": "Müller & Söhne", "phone": "555 0100", "email": "shop@example.com", "notes": ""})
}

// NewReading returns a valid odometer reading of bike.
func NewReading(bike Record) Record {
	return newRecord(Record{
		"bikeId": bike.GetID(), "date": "2024-04-01", "odometer": 6214.333, "odometerOffset": -12.5,
		"engineHours": 101.4, "engineHoursOffset": 0.0,
	})
}

// NewJob returns a valid job of bike.
func NewJob(bike Record) Record {
	return newRecord(Record{
		"bikeId": bike.GetID(), "name": "Engine oil", "key": "engine_oil", "distanceInterval": 6000.0,
		"monthInterval": 12.0, "hourInterval": 0.1, "groupTag": "oil", "note": "10W-40", "active": true,
		"custom": false, "isRecurring": true, "isLastDoneUnknown": false, "lastDoneDate": "2023-12-31",
		"lastDoneOdometer": 0.0, "lastDoneEngineHours": nil, "baselineDate": "2024-04-01",
		"baselineOdometer": 6214.333, "baselineEngineHours": 101.4,
	})
}

// NewLog returns a valid service log of bike that lists jobs.
func NewLog(bike Record, jobs ...Record) Record {
	jobIDs := []any{}
	for _, job := range jobs {
		jobIDs = append(jobIDs, job.GetID())
	}
	return newRecord(Record{
		"bikeId": bike.GetID(), "date": "2024-04-30", "odometer": 9700.0, "engineHours": nil, "jobIds": jobIDs,
		"title": "", "cost": "89.50", "currency": "USD", "shopId": nil, "shopName": "", "placeText": "Home",
		"notes": "Changed the oil and the filter.", "privateNotes": true, "importId": nil, "importFingerprint": nil,
	})
}

// NewRepair returns a valid repair item of bike.
func NewRepair(bike Record) Record {
	return newRecord(Record{
		"bikeId": bike.GetID(), "kind": "upgrade", "title": "Heated grips", "status": "done",
		"estimate": "999999999999.999", "actualCost": "0", "currency": "EUR",
		"links": []any{"https://example.com/grips?size=7&color=black"}, "notes": "", "logId": nil,
		"completedDate": "2024-04-30",
	})
}

// NewAppointment returns a valid appointment request of bike.
func NewAppointment(bike Record) Record {
	return newRecord(Record{
		"bikeId": bike.GetID(), "shopId": nil, "shopName": "", "preferredDates": []any{"2099-06-01", "2099-06-02"},
		"jobIds": []any{}, "message": "Any morning.", "status": "draft",
		"scheduledAt": "2099-06-01T08:30:00.000Z", "confirmedAt": nil, "calendarEventId": "event-1",
	})
}

// NewStorageSession returns a valid open storage session of bike.
func NewStorageSession(bike Record) Record {
	return newRecord(Record{
		"bikeId": bike.GetID(), "startedAt": "2023-11-01T09:00:00.120Z", "endedAt": nil,
		"checklistState": map[string]any{"fuel": true, "battery": false},
	})
}

// NewBatteryCheck returns a valid battery check of session.
func NewBatteryCheck(session Record) Record {
	return newRecord(Record{
		"bikeId": session["bikeId"], "sessionId": session.GetID(), "date": "2023-12-01", "voltage": 12.6, "note": "",
	})
}

// NewGarage returns one record of each entity that a device creates, with every reference set.
func NewGarage() Changes {
	bike, shop := NewBike(), NewShop()
	job, session := NewJob(bike), NewStorageSession(bike)
	log := NewLog(bike, job).With("shopId", shop.GetID())
	return Changes{
		"bikes":               {bike},
		"shops":               {shop},
		"odometerReadings":    {NewReading(bike)},
		"jobs":                {job},
		"serviceLogs":         {log},
		"repairItems":         {NewRepair(bike).With("logId", log.GetID())},
		"appointmentRequests": {NewAppointment(bike).With("shopId", shop.GetID()).With("jobIds", []any{job.GetID()})},
		"storageSessions":     {session},
		"batteryChecks":       {NewBatteryCheck(session)},
	}
}
