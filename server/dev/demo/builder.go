package demo

import (
	"time"

	"github.com/google/uuid"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

const currency = "USD"

// garageBuilder collects the changes of one push.
type garageBuilder struct {
	now     time.Time
	changes map[api.EntityName][]model.Synced
}

// bikeBuilder adds the records of one bike.
type bikeBuilder struct {
	*garageBuilder
	id   uuid.UUID
	jobs map[generalJob]*model.MaintenanceJob
}

// service describes a service log. Without a shop, the rider did the work.
type service struct {
	daysAgo  int
	odometer float64
	jobs     []generalJob
	title    string
	cost     string
	shop     *model.Shop
	notes    string
}

func (g *garageBuilder) add(entity api.EntityName, record model.Synced) {
	g.changes[entity] = append(g.changes[entity], record)
}

func (g *garageBuilder) getTime(daysAgo int) model.Timestamp {
	return model.NewTimestamp(g.now.AddDate(0, 0, -daysAgo))
}

func (g *garageBuilder) getDate(daysAgo int) model.Date {
	return model.Date(g.now.AddDate(0, 0, -daysAgo).Format(time.DateOnly))
}

func (g *garageBuilder) newRecord(daysAgo int) model.Record {
	return model.NewRecord(uuid.New(), uuid.Nil, g.getTime(daysAgo).Time)
}

func (g *garageBuilder) addShop(shop model.Shop) *model.Shop {
	shop.Record = g.newRecord(700)
	g.add(api.EntityNameShops, &shop)
	return &shop
}

// addBike adds a chain-driven four-stroke with its first reading and the general checklist.
func (g *garageBuilder) addBike(bike model.Bike, daysAgo int, odometer float64) bikeBuilder {
	bike.Record = g.newRecord(daysAgo)
	bike.PurchaseDate = new(g.getDate(daysAgo))
	bike.DisplayUnit, bike.MeterType, bike.FinalDrive, bike.EngineType = bike.Unit, "distance", "chain", "four_stroke"
	g.add(api.EntityNameBikes, &bike)

	builder := bikeBuilder{garageBuilder: g, id: bike.ID, jobs: map[generalJob]*model.MaintenanceJob{}}
	firstReading := builder.addReading(daysAgo, odometer)
	for index, job := range generalJobs {
		if job == coolant && bike.CoolingType == "air" {
			continue
		}
		// The app lists jobs in the order of their creation.
		record := model.NewRecord(uuid.New(), uuid.Nil, bike.CreatedAt.Add(time.Duration(index)*time.Millisecond))
		builder.jobs[job] = job.toModel(record, bike.Unit, firstReading)
		g.add(api.EntityNameJobs, builder.jobs[job])
	}
	return builder
}

func (b bikeBuilder) addReading(daysAgo int, odometer float64) *model.OdometerReading {
	reading := &model.OdometerReading{
		Record:   b.newRecord(daysAgo),
		BikeID:   b.id,
		Date:     b.getDate(daysAgo),
		Odometer: &odometer,
	}
	b.add(api.EntityNameOdometerReadings, reading)
	return reading
}

func (b bikeBuilder) addServices(services []service) {
	for _, entry := range services {
		b.addService(entry)
	}
}

func (b bikeBuilder) addService(entry service) *model.ServiceLog {
	log := &model.ServiceLog{
		Record:    b.newRecord(entry.daysAgo),
		BikeID:    b.id,
		Date:      b.getDate(entry.daysAgo),
		Odometer:  &entry.odometer,
		JobIDs:    b.getJobIDs(entry.jobs...),
		Title:     entry.title,
		Cost:      toOptional(entry.cost),
		Currency:  currency,
		PlaceText: "My garage",
		Notes:     entry.notes,
		// A shop's remarks are worth showing to a buyer.
		PrivateNotes: entry.shop == nil,
	}
	if entry.shop != nil {
		log.ShopID, log.ShopName, log.PlaceText = &entry.shop.ID, entry.shop.Name, ""
	}
	b.add(api.EntityNameServiceLogs, log)
	return log
}

func (b bikeBuilder) addRepair(daysAgo int, repair model.RepairItem) {
	repair.Record, repair.BikeID, repair.Currency = b.newRecord(daysAgo), b.id, currency
	repair.Links = append([]string{}, repair.Links...)
	if repair.Status == string(api.RepairStatusDone) {
		repair.CompletedDate = new(b.getDate(daysAgo))
	}
	b.add(api.EntityNameRepairItems, &repair)
}

// addConfirmedAppointment books 9:30 local time on the day that is daysAhead from today.
func (b bikeBuilder) addConfirmedAppointment(daysAhead int, shop *model.Shop, message string, jobs ...generalJob) {
	year, month, day := b.now.Date()
	b.add(api.EntityNameAppointmentRequests, &model.AppointmentRequest{
		Record:         b.newRecord(3),
		BikeID:         b.id,
		ShopID:         &shop.ID,
		ShopName:       shop.Name,
		PreferredDates: []model.Date{b.getDate(-daysAhead)},
		JobIDs:         b.getJobIDs(jobs...),
		Message:        message,
		Status:         string(api.AppointmentStatusConfirmed),
		ScheduledAt:    new(model.NewTimestamp(time.Date(year, month, day+daysAhead, 9, 30, 0, 0, b.now.Location()))),
		ConfirmedAt:    new(b.getTime(2)),
	})
}

func (b bikeBuilder) addStorageSession(daysAgo int, checkedItems ...string) *model.StorageSession {
	session := &model.StorageSession{
		Record:         b.newRecord(daysAgo),
		BikeID:         b.id,
		StartedAt:      b.getTime(daysAgo),
		ChecklistState: map[string]bool{},
	}
	for _, item := range checkedItems {
		session.ChecklistState[item] = true
	}
	b.add(api.EntityNameStorageSessions, session)
	return session
}

func (b bikeBuilder) addBatteryCheck(session *model.StorageSession, daysAgo int, voltage float64, note string) {
	b.add(api.EntityNameBatteryChecks, &model.BatteryCheck{
		Record:    b.newRecord(daysAgo),
		BikeID:    b.id,
		SessionID: session.ID,
		Date:      b.getDate(daysAgo),
		Voltage:   &voltage,
		Note:      note,
	})
}

func (b bikeBuilder) getJobIDs(jobs ...generalJob) model.UUIDs {
	ids := make(model.UUIDs, len(jobs))
	for index, job := range jobs {
		ids[index] = b.jobs[job].ID
	}
	return ids
}
