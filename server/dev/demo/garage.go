package demo

import (
	"time"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
)

func buildGarage(now time.Time) map[api.EntityName][]model.Synced {
	garage := &garageBuilder{now: now, changes: map[api.EntityName][]model.Synced{}}
	dealer := garage.addShop(model.Shop{
		Name: "Northside Moto", Phone: "+1 503 555 0142", Email: "service@northside.example.com",
		Notes: "Closed on Mondays. Has a loaner bike if you ask ahead.",
	})
	specialist := garage.addShop(model.Shop{
		Name: "Desmo Corner", Phone: "+1 503 555 0177", Email: "workshop@desmo.example.com",
		Notes: "Italian twins only. Book a month ahead in spring.",
	})
	tireShop := garage.addShop(
		model.Shop{Name: "Two Wheel Tire", Phone: "+1 503 555 0119", Notes: "Fits tires while you wait."},
	)

	addCommuter(garage, dealer, tireShop)
	addStoredTourer(garage, dealer, tireShop)
	addClassic(garage, specialist)
	return garage.changes
}

// addCommuter adds a bike with overdue and due-soon jobs, whose odometer check-in is due.
func addCommuter(garage *garageBuilder, dealer, tireShop *model.Shop) {
	bike := garage.addBike(
		model.Bike{Nickname: "Daily", Make: "Yamaha", Model: "MT-07", Year: 2021, Unit: "mi", CoolingType: "liquid"},
		725, 1150,
	)
	bike.jobs[engineOil].Note = "10W-40 full synthetic. Fit a new crush washer."
	bike.jobs[brakeFluid].LastDoneDate = new(model.Date(garage.now.AddDate(-2, 0, -12).Format(time.DateOnly)))
	bike.addServices([]service{
		{
			daysAgo: 718, odometer: 1240, jobs: []generalJob{engineOil, oilFilter, inspection}, cost: "189.00",
			shop: dealer, notes: "Post-purchase check. Nothing to report.",
		},
		{daysAgo: 640, odometer: 2500, jobs: []generalJob{airFilter, chainLube, chainSlack}, cost: "41.75"},
		{
			daysAgo: 535, odometer: 4050, jobs: []generalJob{engineOil, oilFilter, brakePads, tires},
			cost: "164.20", shop: dealer,
		},
		{daysAgo: 455, odometer: 5230, jobs: []generalJob{chainLube, chainSlack}, cost: "14.99"},
		{daysAgo: 380, odometer: 6210, jobs: []generalJob{coolant, chainLube}, cost: "32.40"},
		{
			daysAgo: 320, odometer: 7000, jobs: []generalJob{engineOil, oilFilter}, cost: "64.50",
			notes: "10W-40, new crush washer.",
		},
		{
			daysAgo: 262, odometer: 7480, jobs: []generalJob{valveClearance, sparkPlugs, inspection},
			cost: "386.00", shop: dealer, notes: "All valves within limits.",
		},
		{daysAgo: 205, odometer: 7820, jobs: []generalJob{chainLube, chainSlack}, cost: "16.50"},
		{daysAgo: 118, odometer: 8440, jobs: []generalJob{tires}, title: "New tires", cost: "421.00", shop: tireShop},
		{daysAgo: 88, odometer: 8710, jobs: []generalJob{chainSlack, chainLube, inspection}, cost: "33.80"},
		{
			daysAgo: 61, odometer: 9020, jobs: []generalJob{brakePads, chainLube}, title: "Front brake pads",
			cost: "109.00", notes: "Sintered pads. The old ones had 2 mm left.",
		},
		{daysAgo: 27, odometer: 9450, jobs: []generalJob{chainSlack, tires}},
	})
	forkRepair := bike.addService(
		service{
			daysAgo: 170, odometer: 8050, jobs: []generalJob{forkOil}, title: "Fork seals", cost: "248.00",
			shop: dealer,
		},
	)
	bike.addReading(44, 9240)
	bike.addReading(15, 9600)

	bike.addRepair(
		410,
		model.RepairItem{Kind: "upgrade", Title: "Heated grips", Status: "done", ActualCost: new("94.95")},
	)
	bike.addRepair(
		170,
		model.RepairItem{
			Kind: "repair", Title: "Fork seals", Status: "done", Estimate: new("220.00"),
			ActualCost: forkRepair.Cost, LogID: &forkRepair.ID,
		},
	)
	bike.addRepair(30, model.RepairItem{
		Kind: "repair", Title: "Chain and sprockets", Status: "estimated", Estimate: new("210.00"),
		Links: []string{"https://parts.example.com/chain-kit"},
		Notes: "One tight spot. Replace before the next long trip.",
	})
	bike.addRepair(
		9,
		model.RepairItem{
			Kind: "upgrade", Title: "Touring windscreen", Status: "planned",
			Links: []string{"https://parts.example.com/windscreen"},
		},
	)
	bike.addConfirmedAppointment(9, dealer, "Could you also look at a tight spot in the chain?", brakeFluid)
}

// addStoredTourer adds a bike in kilometers that is in storage, with battery checks.
func addStoredTourer(garage *garageBuilder, dealer, tireShop *model.Shop) {
	bike := garage.addBike(
		model.Bike{
			Nickname: "Big Red", Make: "Honda", Model: "Africa Twin", Year: 2019, Unit: "km",
			CoolingType: "liquid",
		},
		712, 27400,
	)
	bike.addServices([]service{
		{
			daysAgo: 706, odometer: 27520, jobs: []generalJob{engineOil, oilFilter, coolant, inspection},
			cost: "312.00", shop: dealer,
		},
		{daysAgo: 560, odometer: 32100, jobs: []generalJob{engineOil, oilFilter, chainLube, chainSlack}, cost: "78.30"},
		{daysAgo: 475, odometer: 35250, jobs: []generalJob{tires}, title: "New tires", cost: "468.00", shop: tireShop},
		{
			daysAgo: 290, odometer: 36400,
			jobs: []generalJob{engineOil, oilFilter, airFilter, sparkPlugs, valveClearance, brakeFluid, forkOil},
			cost: "894.60", shop: dealer, notes: "Two exhaust valves adjusted.",
		},
		{
			daysAgo: 195, odometer: 39050, jobs: []generalJob{brakePads, inspection, chainLube},
			title: "Rear brake pads", cost: "58.00",
		},
		{
			daysAgo: 102, odometer: 41280, jobs: []generalJob{engineOil, oilFilter, chainLube, chainSlack, tires},
			cost: "81.10", notes: "Fresh oil before storage.",
		},
	})
	bike.addRepair(
		600,
		model.RepairItem{Kind: "upgrade", Title: "Crash bars", Status: "done", ActualCost: new("289.00")},
	)

	lastWinter := bike.addStorageSession(465, "wash", "stabilizeFuel", "lubeChain", "inflateTires", "cover")
	lastWinter.EndedAt = new(garage.getTime(345))
	session := bike.addStorageSession(
		102, "wash", "stabilizeFuel", "changeOil", "testAntifreeze", "lubeChain", "inflateTires", "plugExhaust",
		"cover",
	)
	bike.addBatteryCheck(session, 86, 12.7, "")
	bike.addBatteryCheck(session, 56, 12.2, "Put it on the charger")
	bike.addBatteryCheck(session, 26, 12.6, "After a top-up charge")
}

// addClassic adds a bike that needs nothing.
func addClassic(garage *garageBuilder, specialist *model.Shop) {
	bike := garage.addBike(
		model.Bike{
			Nickname: "Sunday", Make: "Ducati", Model: "Monster 900", Year: 1998, Unit: "mi", CoolingType: "air",
		},
		690, 19480,
	)
	bike.addServices([]service{
		{
			daysAgo: 675, odometer: 19510,
			jobs: []generalJob{engineOil, oilFilter, valveClearance, sparkPlugs, forkOil}, title: "Timing belts",
			cost: "940.00", shop: specialist,
		},
		{daysAgo: 480, odometer: 20360, jobs: []generalJob{chainLube, chainSlack, tires}},
		{
			daysAgo: 330, odometer: 20790, jobs: []generalJob{engineOil, oilFilter, airFilter, brakeFluid},
			cost: "265.00", shop: specialist,
		},
		{daysAgo: 140, odometer: 21600, jobs: []generalJob{chainLube, chainSlack}, cost: "14.99"},
		{
			daysAgo: 33, odometer: 21990,
			jobs: []generalJob{engineOil, oilFilter, brakePads, tires, inspection, chainLube, chainSlack},
			cost: "298.50", shop: specialist, notes: "Carburetors balanced.",
		},
	})
	bike.addReading(4, 22105)
	bike.addRepair(
		250,
		model.RepairItem{Kind: "repair", Title: "Regulator rectifier", Status: "done", ActualCost: new("132.00")},
	)
}
