package due

import "time"

// ToDate returns the date that instant has in its own location, as midnight UTC.
func ToDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// addMonths clamps the result to the last day of a shorter month, unlike time.AddDate.
func addMonths(date time.Time, monthCount int) time.Time {
	result := date.AddDate(0, monthCount, 0)
	if result.Day() != date.Day() {
		return result.AddDate(0, 0, -result.Day())
	}
	return result
}

// countDays avoids time.Sub, whose result saturates at 292 years.
func countDays(startDate, endDate time.Time) float64 {
	const secondsPerDay = 24 * 60 * 60
	return float64((endDate.Unix() - startDate.Unix()) / secondsPerDay)
}

func getLaterDate(first, second *time.Time) *time.Time {
	if first == nil || (second != nil && second.After(*first)) {
		return second
	}
	return first
}
