package reminder

import (
	"fmt"
	"math"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"tappet/server/internal/due"
)

const (
	// A span of more than maxDayCount days is shown in months.
	maxDayCount  = 60
	daysPerMonth = 30.44
)

var meterNames = map[due.MeterType]string{
	due.MeterTypeDistance: "odometer",
	due.MeterTypeHours:    "engine hours",
	due.MeterTypeBoth:     "odometer and engine hours",
}

func describeBike(bike *bike, meters due.Meters) string {
	parts := []string{fmt.Sprintf("%d %s %s", bike.year, bike.makeName, bike.modelName)}
	if odometer := meters.Distance.DashValue; odometer != nil && bike.MeterType != due.MeterTypeHours {
		parts = append(parts, formatDistance(*odometer, bike))
	}
	if hours := meters.Hours.DashValue; hours != nil && bike.MeterType != due.MeterTypeDistance {
		parts = append(parts, formatHours(*hours))
	}
	return strings.Join(parts, " · ")
}

// describeJob states how far an overdue job is past its nearer limit, or all that remains of a due-soon one.
func describeJob(reminder reminder) string {
	nearerLimit := reminder.jobDue.NearerLimit
	switch {
	case nearerLimit == nil || nearerLimit.Status == due.StatusOK:
		return "Not sure when it was last done"
	case nearerLimit.Kind == due.KindTime && nearerLimit.Remaining == 0:
		return "Due today"
	case isNegligible(*nearerLimit):
		return "Due now"
	case nearerLimit.Status == due.StatusOverdue:
		return formatRemainder(*nearerLimit, reminder.bike) + " overdue"
	}
	var remainders []string
	for _, limit := range reminder.jobDue.Limits {
		remainders = append(remainders, formatRemainder(limit, reminder.bike))
	}
	return "Due in " + strings.Join(remainders, " or ")
}

// isNegligible reports whether the remainder of limit could round to 0.
func isNegligible(limit due.Limit) bool {
	if limit.Kind == due.KindDistance {
		return math.Abs(limit.Remaining) < 1
	}
	return math.Abs(limit.Remaining) < 0.05
}

func describeCheckIn(reminder reminder, today time.Time) checkInRow {
	elapsedTime := formatDays(today.Sub(reminder.startDate).Hours() / 24)
	if reminder.kind == kindBattery {
		return checkInRow{
			Title: "Check the battery",
			Detail: "It has been " + elapsedTime + " in storage without a check. " +
				"Test the voltage and top up the charge if needed.",
		}
	}
	return checkInRow{
		Title:  "Update the " + meterNames[reminder.bike.MeterType],
		Detail: "No new reading in " + elapsedTime + ". A quick update keeps your reminders accurate.",
	}
}

func formatRemainder(limit due.Limit, bike *bike) string {
	amount := math.Abs(limit.Remaining)
	switch limit.Kind {
	case due.KindDistance:
		return formatDistance(amount, bike)
	case due.KindHours:
		return formatHours(amount)
	default:
		return formatDays(amount)
	}
}

// formatDistance converts storedDistance to the unit that the rider sees.
func formatDistance(storedDistance float64, bike *bike) string {
	distance := math.Round(due.ConvertDistance(storedDistance, bike.Unit, bike.displayUnit))
	return formatNumber(distance) + " " + string(bike.displayUnit)
}

func formatHours(hours float64) string {
	return formatNumber(hours) + " h"
}

func formatDays(dayCount float64) string {
	if dayCount > maxDayCount {
		return formatCount(int(math.Round(dayCount/daysPerMonth)), "month")
	}
	return formatCount(int(dayCount), "day")
}

func formatNumber(value float64) string {
	return message.NewPrinter(language.English).Sprint(number.Decimal(value, number.MaxFractionDigits(1)))
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
