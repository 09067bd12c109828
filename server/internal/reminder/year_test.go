package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/model"
)

// The year starts on 2026-06-15 at 10,000 mi. The rider acts after each morning's run.
func TestSimulatedYearSendsExactlyTheExpectedMessages(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.enablePush()
	oil := rider.addJob(model.MaintenanceJob{Name: "Engine oil", DistanceInterval: new(4000.0), MonthInterval: new(6)})
	fluid := rider.addJob(
		model.MaintenanceJob{Name: "Brake fluid", MonthInterval: new(24), LastDoneDate: new(model.Date("2025-01-20"))},
	)
	var session *model.StorageSession
	actionsByDate := map[model.Date]func(){
		"2026-06-25": func() { rider.addReading(10_600) },
		"2026-07-10": func() { rider.addReading(11_900) },
		"2026-08-10": func() { rider.addReading(13_600) },
		"2026-08-20": func() { rider.addReading(14_050) },
		"2026-08-22": func() { rider.logService(oil, 14_100) },
		"2026-09-04": func() { rider.addReading(14_900) },
		"2026-09-17": func() { rider.addReading(15_500) },
		"2026-10-10": func() { session = rider.startStorage() },
		"2026-11-12": func() { rider.addBatteryCheck(session) },
		"2027-02-01": func() { rider.addBatteryCheck(session) },
		"2027-04-10": func() { rider.endStorage(session) },
		"2027-04-11": func() { rider.logService(oil, 15_510); rider.logService(fluid, 15_510) },
		"2027-05-01": func() { rider.addReading(16_800) },
		"2027-05-14": func() { rider.addReading(17_900) },
		"2027-05-27": func() { rider.addReading(19_100) },
		"2027-06-09": func() { rider.addReading(19_400) },
	}

	var actualEmails, actualPushes []string
	for range 365 {
		rider.runNextMornings(1)
		today := rider.getToday()
		for _, subject := range rider.listSubjects()[len(actualEmails):] {
			actualEmails = append(actualEmails, string(today)+" "+subject)
		}
		for _, title := range rider.listPushTitles()[len(actualPushes):] {
			actualPushes = append(actualPushes, string(today)+" "+title)
		}
		if act, exists := actionsByDate[today]; exists {
			act()
		}
	}

	expected := []string{
		"2026-07-09 Daily: Been riding?",
		"2026-07-24 Daily: Been riding?",
		"2026-08-07 Daily: Been riding?",
		"2026-08-11 Daily: Engine oil due soon",
		"2026-08-21 Daily: Engine oil overdue",
		"2026-10-01 Daily: Been riding?",
		"2026-11-09 Daily: Time for a battery check",
		"2026-12-12 Daily: Time for a battery check",
		"2026-12-21 Daily: Brake fluid due soon",
		"2027-01-11 Daily: Time for a battery check",
		"2027-01-20 Daily: Brake fluid overdue",
		"2027-01-23 Daily: Engine oil due soon",
		"2027-02-22 Daily: Engine oil overdue",
		"2027-03-03 Daily: Time for a battery check",
		"2027-04-02 Daily: Time for a battery check",
		"2027-04-25 Daily: Been riding?",
		"2027-05-28 Daily: Engine oil due soon",
	}
	assert.Equal(t, expected, actualEmails)
	assert.Equal(t, expected, actualPushes)
}
