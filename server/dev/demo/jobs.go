package demo

import "tappet/server/internal/model"

// generalJob has general intervals, not a manufacturer's. An interval of 0 is none.
type generalJob struct {
	key, name, groupTag string
	miles, kilometers   float64
	months              int
}

var (
	engineOil      = generalJob{"engine_oil", "Engine oil", "service", 3000, 5000, 12}
	oilFilter      = generalJob{"oil_filter", "Oil filter", "service", 3000, 5000, 12}
	airFilter      = generalJob{"air_filter_replace", "Air filter", "service", 7500, 12000, 24}
	sparkPlugs     = generalJob{"spark_plugs_replace", "Spark plugs", "service", 7500, 12000, 0}
	valveClearance = generalJob{"valve_clearance", "Valve clearance", "service", 7500, 12000, 0}
	coolant        = generalJob{"coolant", "Coolant", "service", 0, 0, 24}
	chainLube      = generalJob{"chain_lube", "Clean and lube chain", "drive", 500, 800, 0}
	chainSlack     = generalJob{"chain_slack", "Chain slack", "drive", 500, 800, 0}
	brakePads      = generalJob{"brake_pads_inspect", "Check brake pads", "brakes", 3000, 5000, 12}
	brakeFluid     = generalJob{"brake_fluid", "Brake fluid", "brakes", 0, 0, 24}
	tires          = generalJob{"tires_inspect", "Check tires", "service", 3000, 5000, 6}
	inspection     = generalJob{"general_service", "General inspection", "service", 3000, 5000, 12}
	forkOil        = generalJob{"fork_oil", "Fork oil", "chassis", 12000, 20000, 48}

	generalJobs = []generalJob{
		engineOil, oilFilter, airFilter, sparkPlugs, valveClearance, coolant, chainLube, chainSlack,
		brakePads, brakeFluid, tires, inspection, forkOil,
	}
)

// toModel returns the job, counted from the bike's first reading.
func (job generalJob) toModel(
	record model.Record,
	unit string,
	firstReading *model.OdometerReading,
) *model.MaintenanceJob {
	distanceInterval := job.miles
	if unit == "km" {
		distanceInterval = job.kilometers
	}
	return &model.MaintenanceJob{
		Record:           record,
		BikeID:           firstReading.BikeID,
		Name:             job.name,
		Key:              &job.key,
		GroupTag:         &job.groupTag,
		DistanceInterval: toOptional(distanceInterval),
		MonthInterval:    toOptional(job.months),
		Active:           true,
		IsRecurring:      true,
		BaselineDate:     firstReading.Date,
		BaselineOdometer: firstReading.Odometer,
	}
}

// toOptional returns nil for the zero value.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
