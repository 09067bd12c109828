package reminder

import (
	"fmt"
	"slices"
	"time"

	"tappet/server/internal/due"
	"tappet/server/internal/model"
)

type kind string

const (
	kindDueSoon  kind = "due_soon"
	kindOverdue  kind = "overdue"
	kindOdometer kind = "odometer"
	kindBattery  kind = "battery"
)

// key identifies a reminder. A changed status changes kind, and a new service changes cycle.
type key struct {
	bikeID string
	// jobID is empty for a check-in.
	jobID string
	kind  kind
	// cycle is the last-done point of a job, or the date that a check-in counts from.
	cycle string
}

// reminder is a job that is due soon or overdue, or a check-in that is due.
type reminder struct {
	key
	bike   *bike
	meters due.Meters
	// jobDue is nil for a check-in.
	jobDue *due.JobDue
	// startDate and repeatDayCount apply only to a check-in.
	startDate      time.Time
	repeatDayCount int
}

// plan is the outcome of one rider's run, before any delivery.
type plan struct {
	today time.Time
	// pending holds the unsent reminders of each channel that has any, grouped by bike.
	pending map[channel][]reminder
	// obsoleteIDs are the rows of reminders_sent that no longer suppress a reminder.
	obsoleteIDs model.UUIDs
}

func planReminders(rider *rider, channels []channel, now time.Time) plan {
	result := plan{today: rider.toLocalDate(now), pending: map[channel][]reminder{}}
	var reminders []reminder
	for _, bike := range rider.bikes {
		reminders = append(reminders, listBikeReminders(rider, bike, result.today)...)
	}
	remindersByKey := make(map[key]*reminder, len(reminders))
	for index := range reminders {
		remindersByKey[reminders[index].key] = &reminders[index]
	}

	sentChannelsByKey := map[key][]channel{}
	for _, sent := range rider.sent {
		current, applies := remindersByKey[sent.key]
		if applies && !current.isRepeatDue(rider.toLocalDate(sent.sentAt), result.today) {
			sentChannelsByKey[sent.key] = append(sentChannelsByKey[sent.key], sent.channel)
		} else {
			result.obsoleteIDs = append(result.obsoleteIDs, sent.id)
		}
	}

	for _, channel := range channels {
		if rider.getLastDeliveryDate(channel).Equal(result.today) {
			continue
		}
		for _, reminder := range reminders {
			if !slices.Contains(sentChannelsByKey[reminder.key], channel) {
				result.pending[channel] = append(result.pending[channel], reminder)
			}
		}
	}
	return result
}

func (r reminder) isRepeatDue(sentDate, today time.Time) bool {
	return r.jobDue == nil && !today.Before(sentDate.AddDate(0, 0, r.repeatDayCount))
}

// listBikeReminders returns the most urgent job first and the check-in last.
func listBikeReminders(rider *rider, bike *bike, today time.Time) []reminder {
	bikeDue := due.EvaluateBike(bike.Bike, rider.thresholds, today)
	var reminders []reminder
	for index := range bikeDue.Jobs {
		jobDue := &bikeDue.Jobs[index]
		if jobDue.Status == due.StatusOK {
			continue
		}
		jobKey := key{
			bikeID: bike.id,
			jobID:  jobDue.Job.ID,
			kind:   kind(jobDue.Status),
			cycle:  formatServiceCycle(jobDue.LastDone),
		}
		reminders = append(reminders, reminder{key: jobKey, bike: bike, meters: bikeDue.Meters, jobDue: jobDue})
	}
	checkIn := getCheckIn(rider, bike, bikeDue.Meters)
	if checkIn.isRepeatDue(checkIn.startDate, today) {
		reminders = append(reminders, checkIn)
	}
	return reminders
}

// getCheckIn returns the battery check-in of a stored bike, and otherwise its odometer check-in.
// It counts from the same dates as src/domain/storageStatus.ts.
func getCheckIn(rider *rider, bike *bike, meters due.Meters) reminder {
	checkIn := reminder{key: key{bikeID: bike.id}, bike: bike, meters: meters}
	if bike.storageStartedAt != nil {
		checkIn.kind, checkIn.repeatDayCount = kindBattery, rider.batteryDayCount
		checkIn.startDate = rider.toLocalDate(*bike.storageStartedAt)
		if checkDate := bike.lastBatteryCheckDate; checkDate != nil && checkDate.After(checkIn.startDate) {
			checkIn.startDate = *checkDate
		}
	} else {
		checkIn.kind, checkIn.repeatDayCount = kindOdometer, rider.odometerDayCount
		checkIn.startDate = rider.toLocalDate(bike.createdAt)
		if readingDate := meters.GetLastReadingDate(bike.MeterType); readingDate != nil {
			checkIn.startDate = *readingDate
		}
		if endedAt := bike.storageEndedAt; endedAt != nil && rider.toLocalDate(*endedAt).After(checkIn.startDate) {
			checkIn.startDate = rider.toLocalDate(*endedAt)
		}
	}
	checkIn.cycle = checkIn.startDate.Format(time.DateOnly)
	return checkIn
}

// formatServiceCycle returns "date/distance/hours", with an empty part for each unknown value.
func formatServiceCycle(lastDone due.LastDone) string {
	var cycle string
	if lastDone.Date != nil {
		cycle = lastDone.Date.Format(time.DateOnly)
	}
	for _, total := range []*float64{lastDone.Totals.Distance, lastDone.Totals.Hours} {
		cycle += "/"
		if total != nil {
			cycle += fmt.Sprintf("%.3f", *total)
		}
	}
	return cycle
}
