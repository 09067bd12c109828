package sharing

import (
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"tappet/server/internal/api"
	"tappet/server/internal/due"
	"tappet/server/internal/model"
)

// bikeMeters presents meter values as the owner sees them: in the display unit, and only for the
// meters that the bike tracks.
type bikeMeters struct {
	due.Meters
	bike model.Bike
}

func newBikeMeters(records sharedRecords) bikeMeters {
	readings := make([]due.Reading, len(records.readings))
	for index, reading := range records.readings {
		readings[index] = due.Reading{
			Position:       getPosition(reading.Date, reading.Record),
			Dash:           due.Values{Distance: reading.Odometer, Hours: reading.EngineHours},
			DistanceOffset: reading.OdometerOffset,
			HoursOffset:    reading.EngineHoursOffset,
		}
	}
	logs := make([]due.Log, len(records.logs))
	for index, log := range records.logs {
		logs[index] = due.Log{
			Position: getPosition(log.Date, log.Record),
			Dash:     due.Values{Distance: log.Odometer, Hours: log.EngineHours},
		}
	}
	return bikeMeters{Meters: due.BuildMeters(readings, logs), bike: records.bike}
}

func (m bikeMeters) toPublicDistance(distance *float64) *float64 {
	if distance == nil || due.MeterType(m.bike.MeterType) == due.MeterTypeHours {
		return nil
	}
	return new(due.ConvertDistance(*distance, due.Unit(m.bike.Unit), due.Unit(m.bike.DisplayUnit)))
}

func (m bikeMeters) toPublicHours(hours *float64) *float64 {
	if due.MeterType(m.bike.MeterType) == due.MeterTypeDistance {
		return nil
	}
	return hours
}

// listReplacements returns the replacements of both meters, newest first.
func (m bikeMeters) listReplacements() []api.PublicMeterReplacement {
	replacements := []api.PublicMeterReplacement{}
	appendReplacements := func(
		meter api.PublicMeterReplacementMeter, timeline due.Timeline, toPublic func(*float64) *float64,
	) {
		for _, replacement := range slices.Backward(timeline.Replacements) {
			if finalValue := toPublic(&replacement.FinalValue); finalValue != nil {
				replacements = append(replacements, api.PublicMeterReplacement{
					Date:         types.Date{Time: replacement.Date},
					Meter:        meter,
					FinalValue:   *finalValue,
					InitialValue: *toPublic(&replacement.InitialValue),
				})
			}
		}
	}
	appendReplacements(api.PublicMeterReplacementMeterDistance, m.Distance, m.toPublicDistance)
	appendReplacements(api.PublicMeterReplacementMeterHours, m.Hours, m.toPublicHours)
	slices.SortStableFunc(replacements, func(first, second api.PublicMeterReplacement) int {
		return second.Date.Compare(first.Date.Time)
	})
	return replacements
}

func getPosition(date model.Date, record model.Record) due.Position {
	return due.Position{Date: toTime(date), CreatedAt: record.CreatedAt.Time}
}

// toTime returns midnight UTC of date, which is valid because it comes from a date column.
func toTime(date model.Date) time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(date))
	return midnight
}
