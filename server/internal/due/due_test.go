package due_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/due"
)

var (
	thresholds = due.Thresholds{SoonDistance: 500, SoonDistanceUnit: due.UnitMiles, SoonDays: 30}
	startDate  = time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)
)

func getPosition(dayCount int) due.Position {
	date := startDate.AddDate(0, 0, dayCount)
	return due.Position{Date: date, CreatedAt: date}
}

func buildDistanceJob(id string, interval float64) due.Job {
	return due.Job{
		ID:           id,
		Interval:     due.Values{Distance: &interval},
		IsActive:     true,
		IsRecurring:  true,
		BaselineDate: startDate,
		Baseline:     due.Values{Distance: new(0.0)},
	}
}

func buildReplacedReadings() []due.Reading {
	return []due.Reading{
		{Position: getPosition(0), Dash: due.Values{Distance: new(4000.0)}},
		{Position: getPosition(10), Dash: due.Values{Distance: new(5.0)}, DistanceOffset: 8995},
		{Position: getPosition(20), Dash: due.Values{Distance: new(600.0)}},
	}
}

func TestEvaluateBikeSortsTheMostUrgentJobFirst(t *testing.T) {
	bike := due.Bike{
		Unit:     due.UnitMiles,
		Readings: []due.Reading{{Position: getPosition(0), Dash: due.Values{Distance: new(4000.0)}}},
		Jobs: []due.Job{
			buildDistanceJob("far", 9000), buildDistanceJob("soon", 4200),
			buildDistanceJob("near", 6000), buildDistanceJob("overdue", 3000),
		},
	}

	var actual []string
	for _, jobDue := range due.EvaluateBike(bike, thresholds, startDate).Jobs {
		actual = append(actual, jobDue.Job.ID)
	}

	assert.Equal(t, []string{"overdue", "soon", "near", "far"}, actual)
}

func TestDueDashValueIsOnTheCurrentOdometer(t *testing.T) {
	bike := due.Bike{
		Unit:     due.UnitMiles,
		Readings: buildReplacedReadings(),
		Jobs:     []due.Job{buildDistanceJob("oil", 10000)},
	}

	limit := due.EvaluateBike(bike, thresholds, startDate).Jobs[0].NearerLimit

	assert.Equal(t, 1005.0, limit.DueDashValue)
}

func TestBuildMetersDescribesAReplacement(t *testing.T) {
	timeline := due.BuildMeters(buildReplacedReadings(), nil).Distance

	expected := []due.Replacement{{Position: getPosition(10), Offset: 8995, InitialValue: 5, FinalValue: 9000}}
	assert.Equal(t, expected, timeline.Replacements)
	assert.Equal(t, new(600.0), timeline.DashValue)
}

func TestLastReadingDateCountsOnlyTrackedMeters(t *testing.T) {
	meters := due.BuildMeters(
		[]due.Reading{{Position: getPosition(1), Dash: due.Values{Distance: new(100.0)}}},
		[]due.Log{{Position: getPosition(2), Dash: due.Values{Hours: new(7.5)}}, {Position: getPosition(3)}},
	)

	assert.Equal(t, new(getPosition(1).Date), meters.GetLastReadingDate(due.MeterTypeDistance))
	assert.Equal(t, new(getPosition(2).Date), meters.GetLastReadingDate(due.MeterTypeBoth))
}

func TestToDateKeepsTheLocalDate(t *testing.T) {
	evening := time.Date(2027, time.January, 10, 22, 0, 0, 0, time.FixedZone("UTC-4", -4*60*60))

	assert.Equal(t, startDate, due.ToDate(evening))
}

func BenchmarkEvaluateBikeWith1000Logs(b *testing.B) {
	bike := due.Bike{Unit: due.UnitMiles, Readings: buildReplacedReadings()}
	for index := range 20 {
		bike.Jobs = append(bike.Jobs, buildDistanceJob(strconv.Itoa(index), 6000))
	}
	for index := range 1000 {
		dash := due.Values{Distance: new(float64(index * 50))}
		bike.Logs = append(
			bike.Logs,
			due.Log{Position: getPosition(index), Dash: dash, JobIDs: []string{strconv.Itoa(index % 20)}},
		)
	}
	for b.Loop() {
		due.EvaluateBike(bike, thresholds, startDate)
	}
}
