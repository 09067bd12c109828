package sharing

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

// buildHistory copies each allowed field by name, so a new column stays private by default.
func buildHistory(records sharedRecords) api.PublicHistory {
	meters := newBikeMeters(records)
	return api.PublicHistory{
		Bike: api.PublicBike{
			Make:             records.bike.Make,
			Model:            records.bike.Model,
			Year:             records.bike.Year,
			Unit:             api.DistanceUnit(records.bike.DisplayUnit),
			Odometer:         meters.toPublicDistance(meters.Distance.DashValue),
			TotalDistance:    meters.toPublicDistance(meters.Distance.Total),
			EngineHours:      meters.toPublicHours(meters.Hours.DashValue),
			TotalEngineHours: meters.toPublicHours(meters.Hours.Total),
		},
		MeterReplacements: meters.listReplacements(),
		Services:          buildServices(records, meters),
		Repairs:           buildRepairs(records),
	}
}

func buildServices(records sharedRecords, meters bikeMeters) []api.PublicService {
	jobNameByID := make(map[uuid.UUID]string, len(records.jobs))
	for _, job := range records.jobs {
		jobNameByID[job.ID] = job.Name
	}

	services := make([]api.PublicService, len(records.logs))
	for index, log := range records.logs {
		position := getPosition(log.Date, log.Record)
		jobNames := make([]string, 0, len(log.JobIDs))
		for _, jobID := range log.JobIDs {
			if name, isJobOfBike := jobNameByID[jobID]; isJobOfBike {
				jobNames = append(jobNames, name)
			}
		}
		services[index] = api.PublicService{
			Date:          types.Date{Time: position.Date},
			Odometer:      meters.toPublicDistance(log.Odometer),
			TotalDistance: meters.toPublicDistance(meters.Distance.ToTotal(log.Odometer, position)),
			EngineHours:   meters.toPublicHours(log.EngineHours),
			Title:         log.Title,
			JobNames:      jobNames,
			ShopName:      log.ShopName,
			Notes:         log.Notes,
			Cost:          toPublicCost(records.link, log.Cost, log.Currency),
		}
	}
	slices.SortStableFunc(services, func(first, second api.PublicService) int {
		return cmp.Or(
			second.Date.Compare(first.Date.Time),
			compareOptional(second.TotalDistance, first.TotalDistance),
			compareOptional(second.EngineHours, first.EngineHours),
		)
	})
	return services
}

func buildRepairs(records sharedRecords) []api.PublicRepair {
	repairs := make([]api.PublicRepair, len(records.repairs))
	for index, item := range records.repairs {
		repair := api.PublicRepair{Kind: api.RepairKind(item.Kind), Title: item.Title}
		if item.CompletedDate != nil {
			repair.CompletedDate = &types.Date{Time: toTime(*item.CompletedDate)}
		}
		// A linked log carries the cost, so that it counts once.
		if item.LogID == nil {
			repair.Cost = toPublicCost(records.link, item.ActualCost, item.Currency)
		}
		repairs[index] = repair
	}
	return repairs
}

func toPublicCost(link model.ShareLink, amount *string, currency string) *api.Money {
	if link.HideCosts || amount == nil {
		return nil
	}
	return &api.Money{Amount: *amount, Currency: currency}
}

// compareOptional orders nil before every number.
func compareOptional(first, second *float64) int {
	switch {
	case first == nil && second == nil:
		return 0
	case first == nil:
		return -1
	case second == nil:
		return 1
	default:
		return cmp.Compare(*first, *second)
	}
}
