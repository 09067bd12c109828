package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/model"
)

func TestAcceptance7StorageSendsBatteryReminderAndKeepsCountingTime(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.addJob(model.MaintenanceJob{Name: "Engine oil", DistanceInterval: new(6000.0), MonthInterval: new(1)})
	rider.startStorage()

	rider.runAt(signUpTime.Add(30 * day))

	assert.Equal(t, []string{"battery email", "overdue email"}, rider.listSent())
	text := rider.requireOnlyEmail().Text
	assert.Contains(t, text, "Check the battery")
	assert.Contains(t, text, "Engine oil: Due today")
	assert.NotContains(t, text, "odometer")
}

func TestStatusIsSentOnce(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	rider.runNextMornings(5)

	assert.Equal(t, []string{"Daily: Brake fluid overdue"}, rider.listSubjects())
}

func TestChangedStatusIsSentAgain(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.addJob(model.MaintenanceJob{Name: "Engine oil", DistanceInterval: new(4000.0)})

	for _, odometer := range []float64{13_600, 14_000} {
		rider.addReading(odometer)
		rider.runNextMornings(2)
	}

	assert.Equal(t, []string{"Daily: Engine oil due soon", "Daily: Engine oil overdue"}, rider.listSubjects())
}

func TestNewServiceCycleIsSentAgainWithoutAnOKDayBetween(t *testing.T) {
	rider := startFixture(t).addRider()
	chain := rider.addJob(model.MaintenanceJob{Name: "Chain", DistanceInterval: new(500.0)})
	rider.addReading(10_500)
	rider.runNextMornings(1)

	rider.logService(chain, 10_500)
	rider.addReading(11_050)
	rider.runNextMornings(1)

	assert.Equal(t, []string{"Daily: Chain overdue", "Daily: Chain overdue"}, rider.listSubjects())
}

func TestStatusThatReturnsIsSentAgain(t *testing.T) {
	rider := startFixture(t).addRider()
	job := rider.addOverdueJob("Brake fluid")

	for _, monthInterval := range []int{24, 36, 24} {
		job.MonthInterval = &monthInterval
		rider.save("jobs", job)
		rider.runNextMornings(1)
	}

	assert.Len(t, rider.listSubjects(), 2)
}

func TestJobJustLoggedWithIntervalEqualToThresholdSendsNothing(t *testing.T) {
	rider := startFixture(t).addRider()
	chain := rider.addJob(model.MaintenanceJob{Name: "Chain", DistanceInterval: new(500.0)})
	rider.logService(chain, 10_500)

	rider.runNextMornings(1)

	assert.Empty(t, rider.listSubjects())
}

func TestArchivedBikeSendsNothing(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.bike.Archived = true
	rider.save("bikes", rider.bike)

	rider.runAt(firstMorning.Add(30 * day))

	assert.Empty(t, rider.listSubjects())
}

func TestDeactivatedJobSendsNothing(t *testing.T) {
	rider := startFixture(t).addRider()
	job := rider.addOverdueJob("Brake fluid")
	job.Active = false
	rider.save("jobs", job)

	rider.runNextMornings(1)

	assert.Empty(t, rider.listSubjects())
}

func TestCheckInRepeatsAtRiderFrequency(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.updatePrefs(func(prefs *model.ReminderPrefs) { prefs.OdoCheckDays = 3 })

	var actualCounts []int
	for range 7 {
		rider.runNextMornings(1)
		actualCounts = append(actualCounts, len(rider.listSubjects()))
	}

	assert.Equal(t, []int{0, 0, 1, 1, 1, 2, 2}, actualCounts)
}

func TestEachChannelIsRecordedSeparately(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.runNextMornings(1)

	rider.enablePush()
	rider.runNextMornings(1)

	assert.Len(t, rider.listSubjects(), 1)
	assert.Equal(t, []string{"Daily: Brake fluid overdue"}, rider.listPushTitles())
}

func TestBikeWithBothMetersIsRemindedOfHoursAndDistance(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.bike.MeterType, rider.bike.Unit, rider.bike.DisplayUnit = "both", "km", "km"
	rider.save("bikes", rider.bike)
	rider.addJob(model.MaintenanceJob{Name: "Oil", HourInterval: new(15.0), BaselineEngineHours: new(100.0)})
	rider.addJob(model.MaintenanceJob{Name: "Tires", DistanceInterval: new(3000.0)})
	rider.save("odometerReadings", &model.OdometerReading{
		Record:      rider.newRecord(),
		BikeID:      rider.bike.ID,
		Date:        rider.getToday(),
		Odometer:    new(13_120.0),
		EngineHours: new(112.5),
	})

	rider.runNextMornings(1)

	assert.Contains(t, rider.requireOnlyEmail().Text,
		"2021 Yamaha MT-07 · 13,120 km · 112.5 h\n\n- Tires: 120 km overdue\n- Oil: Due in 2.5 h\n")
}
