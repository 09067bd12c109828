// Package due computes meter totals and the status of maintenance jobs, without any I/O.
// The app implements the same rule in src/domain/due.ts, and testdata/due-cases.json tests both.
//
// Every date is a time.Time at midnight UTC, as ToDate returns it.
package due

import (
	"cmp"
	"math"
	"slices"
	"time"
)

// hourThresholdDivisor makes an hour limit due soon within a fifth of its interval.
const hourThresholdDivisor = 5

// Job is a maintenance job. LastDone and Baseline hold dash values.
type Job struct {
	ID                string
	CreatedAt         time.Time
	Interval          Values
	MonthInterval     *int
	IsActive          bool
	IsRecurring       bool
	IsLastDoneUnknown bool
	LastDoneDate      *time.Time
	LastDone          Values
	BaselineDate      time.Time
	Baseline          Values
}

// Bike holds the records that decide the status of a bike's jobs, in any order.
type Bike struct {
	Unit      Unit
	MeterType MeterType
	Jobs      []Job
	Readings  []Reading
	Logs      []Log
}

// Thresholds are the rider's due-soon settings.
type Thresholds struct {
	SoonDistance     float64
	SoonDistanceUnit Unit
	SoonDays         int
}

// LastDone is the latest date and, separately, the highest totals among a job's logs and typed values.
type LastDone struct {
	Date   *time.Time
	Totals Values
}

// JobDue is the state of one job.
type JobDue struct {
	Job    Job
	Status Status
	// Limits are in the order distance, hours, time. A meter that the bike does not track or never
	// recorded has none.
	Limits []Limit
	// NearerLimit is nil when Limits is empty.
	NearerLimit *Limit
	LastDone    LastDone
	// HasRecord is false while the job counts only from its baseline.
	HasRecord bool
	// IsUnsure means that the rider is not sure when the job was last done and has not recorded it since.
	IsUnsure bool
}

// BikeDue is the state of one bike.
type BikeDue struct {
	Meters Meters
	// Jobs are sorted most urgent first, without deactivated jobs and completed one-time jobs.
	Jobs []JobDue
}

// EvaluateBike returns the state of bike on the rider's local date today.
func EvaluateBike(bike Bike, thresholds Thresholds, today time.Time) BikeDue {
	result := BikeDue{Meters: BuildMeters(bike.Readings, bike.Logs)}
	evaluator := jobEvaluator{bike: bike, meters: result.Meters, thresholds: thresholds, today: today}
	lastDoneByJobID := findLastDone(bike, result.Meters)
	for _, job := range bike.Jobs {
		jobDue := evaluator.evaluateJob(job, lastDoneByJobID[job.ID])
		if job.IsActive && (job.IsRecurring || !jobDue.HasRecord) {
			result.Jobs = append(result.Jobs, jobDue)
		}
	}
	slices.SortStableFunc(result.Jobs, compareJobs)
	return result
}

func findLastDone(bike Bike, meters Meters) map[string]LastDone {
	lastDoneByJobID := make(map[string]LastDone, len(bike.Jobs))
	for _, job := range bike.Jobs {
		// A typed value without a date belongs to the meter that was fitted when the job was added.
		position := Position{Date: *cmp.Or(job.LastDoneDate, &job.BaselineDate), CreatedAt: job.CreatedAt}
		lastDoneByJobID[job.ID] = LastDone{Date: job.LastDoneDate, Totals: meters.toTotals(job.LastDone, position)}
	}
	for _, log := range bike.Logs {
		totals := meters.toTotals(log.Dash, log.Position)
		for _, jobID := range log.JobIDs {
			lastDone := lastDoneByJobID[jobID]
			lastDone.Date = getLaterDate(lastDone.Date, &log.Date)
			lastDone.Totals.Distance = getHigherValue(lastDone.Totals.Distance, totals.Distance)
			lastDone.Totals.Hours = getHigherValue(lastDone.Totals.Hours, totals.Hours)
			lastDoneByJobID[jobID] = lastDone
		}
	}
	return lastDoneByJobID
}

type jobEvaluator struct {
	bike       Bike
	meters     Meters
	thresholds Thresholds
	today      time.Time
}

func (evaluator jobEvaluator) evaluateJob(job Job, lastDone LastDone) JobDue {
	jobDue := JobDue{Job: job, Status: StatusOK, LastDone: lastDone, HasRecord: lastDone != LastDone{}}
	jobDue.Limits = evaluator.listLimits(job, lastDone)
	if len(jobDue.Limits) > 0 {
		jobDue.NearerLimit = new(slices.MinFunc(jobDue.Limits, compareLimits))
		jobDue.Status = jobDue.NearerLimit.Status
	}
	jobDue.IsUnsure = job.IsLastDoneUnknown && !jobDue.HasRecord
	if jobDue.IsUnsure && jobDue.Status == StatusOK {
		jobDue.Status = StatusDueSoon
	}
	return jobDue
}

func (evaluator jobEvaluator) listLimits(job Job, lastDone LastDone) []Limit {
	var limits []Limit
	baseline := evaluator.meters.toTotals(job.Baseline, Position{Date: job.BaselineDate, CreatedAt: job.CreatedAt})
	for _, meter := range evaluator.bike.MeterType.listMeters() {
		timeline, interval := evaluator.meters.get(meter), job.Interval.get(meter)
		if interval == nil || timeline.Total == nil {
			continue
		}
		// A job added before the meter's first reading counts from that reading.
		startTotal := cmp.Or(lastDone.Totals.get(meter), baseline.get(meter), timeline.lowestTotal)
		threshold := evaluator.getThreshold(meter, *interval)
		limits = append(limits, newMeterLimit(meter, timeline, *startTotal, *interval, threshold))
	}
	if job.MonthInterval != nil {
		startDate := cmp.Or(lastDone.Date, &job.BaselineDate)
		limits = append(
			limits,
			newTimeLimit(*startDate, evaluator.today, *job.MonthInterval, evaluator.thresholds.SoonDays),
		)
	}
	return limits
}

func (evaluator jobEvaluator) getThreshold(meter Kind, interval float64) float64 {
	if meter == KindHours {
		return interval / hourThresholdDivisor
	}
	thresholds := evaluator.thresholds
	return ConvertDistance(thresholds.SoonDistance, thresholds.SoonDistanceUnit, evaluator.bike.Unit)
}

func compareJobs(first, second JobDue) int {
	return cmp.Or(
		cmp.Compare(statusRanks[first.Status], statusRanks[second.Status]),
		cmp.Compare(first.getRelativeRemainder(), second.getRelativeRemainder()),
		first.Job.CreatedAt.Compare(second.Job.CreatedAt),
	)
}

func (jobDue JobDue) getRelativeRemainder() float64 {
	if jobDue.NearerLimit == nil {
		return math.MaxFloat64
	}
	return jobDue.NearerLimit.relativeRemainder
}
