package due

import (
	"cmp"
	"math"
	"slices"
	"sort"
	"time"
)

// Position orders records by Date, then by CreatedAt.
type Position struct {
	Date      time.Time
	CreatedAt time.Time
}

func (position Position) compare(other Position) int {
	return cmp.Or(position.Date.Compare(other.Date), position.CreatedAt.Compare(other.CreatedAt))
}

// Values holds one optional number per meter: a distance in the bike's unit, and engine hours.
type Values struct {
	Distance *float64
	Hours    *float64
}

func (values Values) get(meter Kind) *float64 {
	if meter == KindHours {
		return values.Hours
	}
	return values.Distance
}

// Reading is what the dash showed. A non-zero offset marks the replacement of that meter.
type Reading struct {
	Position
	Dash           Values
	DistanceOffset float64
	HoursOffset    float64
}

func (reading Reading) getOffset(meter Kind) float64 {
	if meter == KindHours {
		return reading.HoursOffset
	}
	return reading.DistanceOffset
}

// Log is a service log.
type Log struct {
	Position
	Dash   Values
	JobIDs []string
}

// Replacement is the exchange of a meter. Offset is FinalValue minus InitialValue.
type Replacement struct {
	Position
	Offset       float64
	InitialValue float64
	FinalValue   float64
}

// Timeline summarizes the records of one meter. Its pointers are nil without any record.
type Timeline struct {
	// Replacements are sorted oldest first.
	Replacements []Replacement
	// Offset is the sum of the offsets of all replacements.
	Offset float64
	// Total is the highest total among the records.
	Total *float64
	// DashValue is what the current meter shows.
	DashValue *float64
	// LastReadingDate is the latest date of a reading or log that has a value of this meter.
	LastReadingDate *time.Time

	lowestTotal *float64
	// offsetSums holds, at index n, the sum of the offsets of the first n replacements.
	offsetSums []float64
}

// ToTotal converts what the dash showed at position to the total across all meters of the bike.
// It returns nil for a nil dashValue.
func (timeline Timeline) ToTotal(dashValue *float64, position Position) *float64 {
	if dashValue == nil || len(timeline.Replacements) == 0 {
		return dashValue
	}
	earlierCount := sort.Search(len(timeline.Replacements), func(index int) bool {
		return timeline.Replacements[index].compare(position) > 0
	})
	return new(roundToThousandths(*dashValue + timeline.offsetSums[earlierCount]))
}

func (timeline *Timeline) addRecord(dashValue *float64, position Position) {
	total := timeline.ToTotal(dashValue, position)
	if total == nil {
		return
	}
	timeline.Total = getHigherValue(timeline.Total, total)
	timeline.LastReadingDate = getLaterDate(timeline.LastReadingDate, &position.Date)
	if timeline.lowestTotal == nil || *total < *timeline.lowestTotal {
		timeline.lowestTotal = total
	}
}

// Meters holds the timelines of a bike.
type Meters struct {
	Distance Timeline
	Hours    Timeline
}

// BuildMeters summarizes the readings and logs of one bike, which may be in any order.
func BuildMeters(readings []Reading, logs []Log) Meters {
	return Meters{
		Distance: buildTimeline(KindDistance, readings, logs),
		Hours:    buildTimeline(KindHours, readings, logs),
	}
}

// GetLastReadingDate returns the latest date on which a meter of meterType was recorded, or nil.
func (meters Meters) GetLastReadingDate(meterType MeterType) *time.Time {
	var date *time.Time
	for _, meter := range meterType.listMeters() {
		date = getLaterDate(date, meters.get(meter).LastReadingDate)
	}
	return date
}

func (meters Meters) get(meter Kind) Timeline {
	if meter == KindHours {
		return meters.Hours
	}
	return meters.Distance
}

func (meters Meters) toTotals(dash Values, position Position) Values {
	return Values{
		Distance: meters.Distance.ToTotal(dash.Distance, position),
		Hours:    meters.Hours.ToTotal(dash.Hours, position),
	}
}

func buildTimeline(meter Kind, readings []Reading, logs []Log) Timeline {
	timeline := Timeline{Replacements: findReplacements(meter, readings), offsetSums: []float64{0}}
	for _, replacement := range timeline.Replacements {
		timeline.Offset = roundToThousandths(timeline.Offset + replacement.Offset)
		timeline.offsetSums = append(timeline.offsetSums, timeline.Offset)
	}
	for _, reading := range readings {
		timeline.addRecord(reading.Dash.get(meter), reading.Position)
	}
	for _, log := range logs {
		timeline.addRecord(log.Dash.get(meter), log.Position)
	}
	if timeline.Total != nil {
		timeline.DashValue = new(roundToThousandths(*timeline.Total - timeline.Offset))
	}
	return timeline
}

func findReplacements(meter Kind, readings []Reading) []Replacement {
	var replacements []Replacement
	for _, reading := range readings {
		replacement := Replacement{Position: reading.Position, Offset: reading.getOffset(meter)}
		if replacement.Offset == 0 {
			continue
		}
		if dashValue := reading.Dash.get(meter); dashValue != nil {
			replacement.InitialValue = *dashValue
		}
		replacement.FinalValue = roundToThousandths(replacement.InitialValue + replacement.Offset)
		replacements = append(replacements, replacement)
	}
	slices.SortFunc(replacements, func(first, second Replacement) int {
		return first.compare(second.Position)
	})
	return replacements
}

func getHigherValue(first, second *float64) *float64 {
	if first == nil || (second != nil && *second > *first) {
		return second
	}
	return first
}

func roundToThousandths(value float64) float64 {
	return math.Round(value*1000) / 1000
}
