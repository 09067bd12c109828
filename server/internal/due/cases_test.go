package due_test

import (
	"cmp"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/due"
)

const jobID = "job"

type caseRecord struct {
	Date                              string
	CreatedAt                         time.Time
	Odometer, EngineHours             *float64
	OdometerOffset, EngineHoursOffset float64
	IncludesJob                       bool
}

type caseJob struct {
	CreatedAt                             time.Time
	DistanceInterval, HourInterval        *float64
	MonthInterval                         *int
	BaselineDate, LastDoneDate            string
	BaselineOdometer, BaselineEngineHours *float64
	LastDoneOdometer, LastDoneEngineHours *float64
	Active, IsRecurring                   *bool
	IsLastDoneUnknown                     bool
}

type caseResult struct {
	Status                                           due.Status
	NearerLimit                                      due.Kind
	TotalDistance, TotalHours                        *float64
	RemainingDistance, RemainingHours, RemainingDays *float64
	DueDate                                          string
}

type dueCase struct {
	Name, CurrentDate      string
	Unit, SoonDistanceUnit due.Unit
	MeterType              due.MeterType
	SoonDistance           float64
	SoonDays               int
	Job                    caseJob
	Readings, Logs         []caseRecord
	Expected               caseResult
}

func parseDate(t testing.TB, text string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, text)
	require.NoError(t, err)
	return date
}

func buildCaseJob(t *testing.T, source caseJob) due.Job {
	job := due.Job{
		ID:                jobID,
		CreatedAt:         source.CreatedAt,
		Interval:          due.Values{Distance: source.DistanceInterval, Hours: source.HourInterval},
		MonthInterval:     source.MonthInterval,
		IsActive:          source.Active == nil || *source.Active,
		IsRecurring:       source.IsRecurring == nil || *source.IsRecurring,
		IsLastDoneUnknown: source.IsLastDoneUnknown,
		LastDone:          due.Values{Distance: source.LastDoneOdometer, Hours: source.LastDoneEngineHours},
		BaselineDate:      parseDate(t, source.BaselineDate),
		Baseline:          due.Values{Distance: source.BaselineOdometer, Hours: source.BaselineEngineHours},
	}
	if source.LastDoneDate != "" {
		job.LastDoneDate = new(parseDate(t, source.LastDoneDate))
	}
	return job
}

func buildCaseBike(t *testing.T, testCase dueCase) due.Bike {
	bike := due.Bike{
		Unit:      cmp.Or(testCase.Unit, due.UnitMiles),
		MeterType: cmp.Or(testCase.MeterType, due.MeterTypeDistance),
		Jobs:      []due.Job{buildCaseJob(t, testCase.Job)},
	}
	for _, record := range testCase.Readings {
		bike.Readings = append(bike.Readings, due.Reading{
			Position:       due.Position{Date: parseDate(t, record.Date), CreatedAt: record.CreatedAt},
			Dash:           due.Values{Distance: record.Odometer, Hours: record.EngineHours},
			DistanceOffset: record.OdometerOffset,
			HoursOffset:    record.EngineHoursOffset,
		})
	}
	for _, record := range testCase.Logs {
		log := due.Log{
			Position: due.Position{Date: parseDate(t, record.Date), CreatedAt: record.CreatedAt},
			Dash:     due.Values{Distance: record.Odometer, Hours: record.EngineHours},
			JobIDs:   []string{"another job"},
		}
		if record.IncludesJob {
			log.JobIDs = append(log.JobIDs, jobID)
		}
		bike.Logs = append(bike.Logs, log)
	}
	return bike
}

func toCaseResult(bikeDue due.BikeDue) caseResult {
	result := caseResult{TotalDistance: bikeDue.Meters.Distance.Total, TotalHours: bikeDue.Meters.Hours.Total}
	if len(bikeDue.Jobs) == 0 {
		return result
	}
	jobDue := bikeDue.Jobs[0]
	result.Status = jobDue.Status
	if jobDue.NearerLimit != nil {
		result.NearerLimit = jobDue.NearerLimit.Kind
	}
	for _, limit := range jobDue.Limits {
		switch limit.Kind {
		case due.KindDistance:
			result.RemainingDistance = &limit.Remaining
		case due.KindHours:
			result.RemainingHours = &limit.Remaining
		case due.KindTime:
			result.RemainingDays = &limit.Remaining
			result.DueDate = limit.DueDate.Format(time.DateOnly)
		}
	}
	return result
}

func TestEvaluateBikeMatchesSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/due-cases.json")
	require.NoError(t, err)
	var cases []dueCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			thresholds := due.Thresholds{
				SoonDistance:     testCase.SoonDistance,
				SoonDistanceUnit: cmp.Or(testCase.SoonDistanceUnit, due.UnitMiles),
				SoonDays:         testCase.SoonDays,
			}

			actual := toCaseResult(
				due.EvaluateBike(buildCaseBike(t, testCase), thresholds, parseDate(t, testCase.CurrentDate)),
			)

			if testCase.Expected.NearerLimit == "" {
				actual.NearerLimit = ""
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}
