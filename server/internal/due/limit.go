package due

import (
	"cmp"
	"math"
	"time"
)

// Status is the state of a job or of one of its limits.
type Status string

// The statuses, worst first.
const (
	StatusOverdue Status = "overdue"
	StatusDueSoon Status = "due_soon"
	StatusOK      Status = "ok"
)

var statusRanks = map[Status]int{StatusOverdue: 0, StatusDueSoon: 1, StatusOK: 2}

// Kind is what a limit measures.
type Kind string

// The kinds of limit. The first two are meters.
const (
	KindDistance Kind = "distance"
	KindHours    Kind = "hours"
	KindTime     Kind = "time"
)

// conversionTolerance absorbs the rounding error of distances converted to the storage unit.
const conversionTolerance = 0.005

// Limit is the state of one interval of a job.
type Limit struct {
	Kind   Kind
	Status Status
	// Remaining is in the bike's unit, hours or days. It is negative past the due point.
	Remaining float64
	// DueTotal is the due point of a meter limit, and DueDashValue what the current meter shows there.
	DueTotal     float64
	DueDashValue float64
	// DueDate is the due point of a time limit.
	DueDate time.Time

	// relativeRemainder is Remaining divided by the threshold, which makes all kinds comparable.
	relativeRemainder float64
}

// newLimit caps the due-soon window at half the interval, so that a job is OK right after a log.
func newLimit(kind Kind, remaining, interval, threshold float64) Limit {
	status := StatusOK
	switch {
	case remaining <= 0:
		status = StatusOverdue
	case remaining <= min(threshold, interval/2)+conversionTolerance:
		status = StatusDueSoon
	}
	return Limit{Kind: kind, Status: status, Remaining: remaining, relativeRemainder: remaining / threshold}
}

// newMeterLimit requires a non-nil timeline.Total.
func newMeterLimit(meter Kind, timeline Timeline, startTotal, interval, threshold float64) Limit {
	dueTotal := roundToThousandths(startTotal + interval)
	remaining := roundToThousandths(dueTotal - *timeline.Total)
	if math.Abs(remaining) <= conversionTolerance {
		remaining = 0
	}
	limit := newLimit(meter, remaining, interval, threshold)
	limit.DueTotal = dueTotal
	limit.DueDashValue = roundToThousandths(dueTotal - timeline.Offset)
	return limit
}

func newTimeLimit(startDate, today time.Time, monthInterval, soonDays int) Limit {
	dueDate := addMonths(startDate, monthInterval)
	limit := newLimit(KindTime, countDays(today, dueDate), countDays(startDate, dueDate), float64(soonDays))
	limit.DueDate = dueDate
	return limit
}

// compareLimits orders the worse status first, then the smaller relative remainder.
func compareLimits(first, second Limit) int {
	return cmp.Or(
		cmp.Compare(statusRanks[first.Status], statusRanks[second.Status]),
		cmp.Compare(first.relativeRemainder, second.relativeRemainder),
	)
}
