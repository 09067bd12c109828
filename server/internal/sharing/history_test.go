package sharing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testsync"
)

func (f fixture) newReading(date string, odometer, odometerOffset float64) testsync.Record {
	return testsync.NewReading(f.bike).
		With("date", date).
		With("odometer", odometer).
		With("odometerOffset", odometerOffset)
}

func TestHistoryHoldsExactlyTheAllowedFields(t *testing.T) {
	f := newFixture(t)
	shop, job := testsync.NewShop(), testsync.NewJob(f.bike)
	f.push("shops", shop)
	f.push("jobs", job)
	f.push("odometerReadings", f.newReading("2024-04-01", 9000, 0))
	f.push("serviceLogs", testsync.NewLog(f.bike, job).With("shopId", shop.GetID()).With("shopName", "Northside Moto"))
	f.push("repairItems", testsync.NewRepair(f.bike).With("notes", "Paid in cash"))

	actual := f.viewToken(f.createLink(false).Token)

	assert.JSONEq(t, `{
		"bike": {"make": "Yamaha", "model": "MT-07", "year": 2021, "unit": "mi",
			"odometer": 9700, "totalDistance": 9700, "engineHours": 101.4, "totalEngineHours": 101.4},
		"meterReplacements": [],
		"services": [{"date": "2024-04-30", "odometer": 9700, "totalDistance": 9700, "engineHours": null, "title": "",
			"jobNames": ["Engine oil"], "shopName": "Northside Moto", "notes": "",
			"cost": {"amount": "89.50", "currency": "USD"}}],
		"repairs": [{"kind": "upgrade", "title": "Heated grips", "completedDate": "2024-04-30",
			"cost": {"amount": "0", "currency": "EUR"}}]
	}`, string(actual.Body))
}

func TestBikeWithoutRecordsHasEmptyLists(t *testing.T) {
	f := newFixture(t)
	anotherBike := testsync.NewBike()
	f.push("bikes", anotherBike)
	f.push("serviceLogs", testsync.NewLog(anotherBike))
	f.push("repairItems", testsync.NewRepair(anotherBike))

	expected := api.PublicHistory{
		Bike:              api.PublicBike{Make: "Yamaha", Model: "MT-07", Year: 2021, Unit: "mi"},
		MeterReplacements: []api.PublicMeterReplacement{},
		Services:          []api.PublicService{},
		Repairs:           []api.PublicRepair{},
	}
	assert.Equal(t, expected, f.viewHistoryWithCosts())
}

func TestHiddenCostsLeaveNoAmountOrCurrency(t *testing.T) {
	f := newFixture(t)
	f.push("serviceLogs", testsync.NewLog(f.bike))
	f.push("repairItems", testsync.NewRepair(f.bike).With("actualCost", "123.45"))

	actual := string(f.viewToken(f.createLink(true).Token).Body)

	assert.Contains(t, actual, "Heated grips")
	assert.NotRegexp(t, `cost|89\.5|123\.45|999|USD|EUR`, actual)
}

func TestNoteThatIsNotPrivateIsSharedAsTyped(t *testing.T) {
	f, expected := newFixture(t), "<script>alert(\"x\")</script>\nSecond line 🏍"
	f.push("serviceLogs", testsync.NewLog(f.bike).With("privateNotes", false).With("notes", expected))

	assert.Equal(t, expected, f.viewHistoryWithCosts().Services[0].Notes)
}

func TestUnfinishedRepairsAreNotShared(t *testing.T) {
	f := newFixture(t)
	for _, status := range []string{"planned", "estimated", "cancelled"} {
		f.push("repairItems", testsync.NewRepair(f.bike).With("status", status))
	}

	assert.Empty(t, f.viewHistoryWithCosts().Repairs)
}

func TestCostOfALoggedRepairAppearsOnlyOnItsService(t *testing.T) {
	f := newFixture(t)
	log := testsync.NewLog(f.bike)
	f.push("serviceLogs", log)
	f.push("repairItems", testsync.NewRepair(f.bike).With("actualCost", "89.50").With("logId", log.GetID()))

	history := f.viewHistoryWithCosts()

	assert.Equal(t, &api.Money{Amount: "89.50", Currency: "USD"}, history.Services[0].Cost)
	assert.Nil(t, history.Repairs[0].Cost)
}

func TestServicesAreOrderedByDateThenOdometer(t *testing.T) {
	f := newFixture(t)
	newLog := func(title, date string, odometer any) testsync.Record {
		return testsync.NewLog(f.bike).With("title", title).With("date", date).With("odometer", odometer)
	}
	f.push("serviceLogs",
		newLog("fourth", "2023-01-01", 9900),
		newLog("first", "2024-03-01", 9200),
		newLog("second", "2024-03-01", 9100).With("createdAt", "2024-06-01T00:00:00.000Z"),
		newLog("third", "2024-03-01", nil),
	)

	var titles []string
	for _, service := range f.viewHistoryWithCosts().Services {
		titles = append(titles, service.Title)
	}

	assert.Equal(t, []string{"first", "second", "third", "fourth"}, titles)
}

func TestOdometerReplacementIsDisclosedAndAddedToTotals(t *testing.T) {
	f := newFixture(t)
	f.push("odometerReadings", f.newReading("2024-02-01", 10, 19990))
	f.push("serviceLogs",
		testsync.NewLog(f.bike).With("date", "2024-01-01").With("odometer", 19000),
		testsync.NewLog(f.bike).With("date", "2024-03-01").With("odometer", 510),
	)

	history := f.viewHistoryWithCosts()

	require.Len(t, history.MeterReplacements, 1)
	replacement := history.MeterReplacements[0]
	assert.Equal(
		t,
		"2024-02-01 distance 20000 10",
		fmt.Sprintf(
			"%v %v %v %v",
			replacement.Date,
			replacement.Meter,
			replacement.FinalValue,
			replacement.InitialValue,
		),
	)
	assert.Equal(t, []*float64{new(510.0), new(20500.0)}, []*float64{history.Bike.Odometer, history.Bike.TotalDistance})
	assert.Equal(
		t,
		[]*float64{new(20500.0), new(19000.0)},
		[]*float64{history.Services[0].TotalDistance, history.Services[1].TotalDistance},
	)
}

func TestDistancesAreInTheDisplayUnit(t *testing.T) {
	f := newFixture(t)
	f.updateBike("displayUnit", "km")
	f.push("serviceLogs", testsync.NewLog(f.bike).With("odometer", 6000))

	history := f.viewHistoryWithCosts()

	assert.Equal(t, api.DistanceUnitKm, history.Bike.Unit)
	assert.Equal(t, new(9656.064), history.Bike.Odometer)
	assert.Equal(t, new(9656.064), history.Services[0].Odometer)
}

func TestBikeWithOnlyAnHourMeterShowsNoDistance(t *testing.T) {
	f := newFixture(t)
	f.updateBike("meterType", "hours")
	f.push("odometerReadings", f.newReading("2024-02-01", 10, 500).With("engineHours", 2).With("engineHoursOffset", 98))

	history := f.viewHistoryWithCosts()

	assert.Nil(t, history.Bike.Odometer)
	assert.Equal(
		t,
		[]*float64{new(2.0), new(100.0)},
		[]*float64{history.Bike.EngineHours, history.Bike.TotalEngineHours},
	)
	require.Len(t, history.MeterReplacements, 1)
	assert.Equal(t, api.PublicMeterReplacementMeterHours, history.MeterReplacements[0].Meter)
}

func TestBikeWithOnlyAnOdometerShowsNoHours(t *testing.T) {
	f := newFixture(t)
	f.updateBike("meterType", "distance")
	f.push("serviceLogs", testsync.NewLog(f.bike).With("engineHours", 12.5))

	history := f.viewHistoryWithCosts()

	assert.Nil(t, history.Bike.EngineHours)
	assert.Nil(t, history.Services[0].EngineHours)
}

func BenchmarkPublicHistory(b *testing.B) {
	for _, logCount := range []int{100, 1000} {
		b.Run(fmt.Sprintf("%d logs", logCount), func(b *testing.B) {
			f := newFixture(b)
			job := testsync.NewJob(f.bike)
			f.push("jobs", job)
			logs := make([]testsync.Record, logCount)
			for index := range logs {
				logs[index] = testsync.NewLog(f.bike, job).With("odometer", index*100)
			}
			f.push("serviceLogs", logs...)
			token := f.createLink(false).Token

			for b.Loop() {
				f.viewToken(token).RequireStatus(http.StatusOK)
			}
		})
	}
}
