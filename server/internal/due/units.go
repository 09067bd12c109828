package due

// Unit is a unit of distance.
type Unit string

// The units of distance.
const (
	UnitMiles      Unit = "mi"
	UnitKilometers Unit = "km"
)

const kilometersPerMile = 1.609344

// ConvertDistance rounds a converted distance to the three decimals that distances are stored with.
func ConvertDistance(distance float64, from, to Unit) float64 {
	switch to {
	case from:
		return distance
	case UnitKilometers:
		return roundToThousandths(distance * kilometersPerMile)
	default:
		return roundToThousandths(distance / kilometersPerMile)
	}
}

// MeterType names the meters that a bike tracks.
type MeterType string

// The meter types.
const (
	MeterTypeDistance MeterType = "distance"
	MeterTypeHours    MeterType = "hours"
	MeterTypeBoth     MeterType = "both"
)

func (meterType MeterType) listMeters() []Kind {
	switch meterType {
	case MeterTypeHours:
		return []Kind{KindHours}
	case MeterTypeBoth:
		return []Kind{KindDistance, KindHours}
	default:
		return []Kind{KindDistance}
	}
}
