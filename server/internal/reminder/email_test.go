package reminder_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/model"
	"tappet/server/internal/testserver"
)

func TestOneEmailLinksToEachBike(t *testing.T) {
	daily := startFixture(t).addOverdueRider()
	sunday := daily.addBike("Sunday")
	sunday.addJob(model.MaintenanceJob{Name: "Valves", MonthInterval: new(24), IsLastDoneUnknown: true})

	daily.runAt(firstMorning)

	message := daily.requireOnlyEmail()
	assert.Equal(t, "2 bikes: 1 job overdue, 1 due soon", message.Subject)
	for _, rider := range []testRider{daily, sunday} {
		bikeURL := testserver.PublicURL + "/garage/" + rider.bike.ID.String()
		assert.Contains(t, message.Text, bikeURL)
		assert.Contains(t, message.HTML, `href="`+bikeURL+`"`)
	}
}

func TestEmailDescribesWhatRemains(t *testing.T) {
	for expected, job := range map[string]model.MaintenanceJob{
		"Due in 400 mi or 6 months": {
			DistanceInterval: new(4000.0), LastDoneOdometer: new(6400.0), MonthInterval: new(6),
		},
		"Due in 1 day": {MonthInterval: new(12), LastDoneDate: new(model.Date("2025-06-17"))},
		"Due now":      {DistanceInterval: new(4000.0), LastDoneOdometer: new(6000.0)},
		"1,250 mi overdue": {
			DistanceInterval: new(4000.0), LastDoneOdometer: new(4750.0), MonthInterval: new(6),
		},
		"5 months overdue":               {MonthInterval: new(12), LastDoneDate: new(model.Date("2025-01-16"))},
		"Not sure when it was last done": {MonthInterval: new(12), IsLastDoneUnknown: true},
	} {
		t.Run(expected, func(t *testing.T) {
			rider := startFixture(t).addRider()
			job.Name = "Oil"
			rider.addJob(job)

			rider.runAt(firstMorning)

			assert.Contains(t, rider.requireOnlyEmail().Text, "- Oil: "+expected+"\n")
		})
	}
}

func TestEmailUsesDisplayUnit(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.bike.DisplayUnit = "km"
	rider.save("bikes", rider.bike)
	rider.addJob(model.MaintenanceJob{Name: "Oil", DistanceInterval: new(4000.0), LastDoneOdometer: new(6400.0)})

	rider.runAt(firstMorning)

	assert.Contains(t, rider.requireOnlyEmail().Text, "· 16,093 km\n\n- Oil: Due in 644 km\n")
}

func TestEmailOfHoursOnlyBikeMentionsNoDistance(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.bike.MeterType = "hours"
	rider.save("bikes", rider.bike)

	rider.runAt(signUpTime.Add(14 * day))

	assert.Contains(
		t,
		rider.requireOnlyEmail().Text,
		"2021 Yamaha MT-07\n\n- Update the engine hours: No new reading in 14 days.",
	)
}

func TestEmailCountsJobsBeyondTenRows(t *testing.T) {
	rider := startFixture(t).addRider()
	for index := range 13 {
		rider.addOverdueJob(fmt.Sprint("Job ", index))
	}

	rider.runAt(firstMorning)

	text := rider.requireOnlyEmail().Text
	assert.Equal(t, 10, strings.Count(text, "- Job "))
	assert.Contains(t, text, "And 3 more")
}

func TestRiderTextStaysText(t *testing.T) {
	const name = `<script>alert("x")</script> {{.URL}} & Ünï 🏍`
	rider := startFixture(t).addRider().addBike("Red\r\nBcc: other@example.com")
	rider.addOverdueJob(name)

	rider.runAt(firstMorning)

	message := rider.requireOnlyEmail()
	assert.Equal(t, "Red Bcc: other@example.com: "+name+" overdue", message.Subject)
	assert.NotContains(t, message.Headers, "Bcc")
	assert.Contains(t, message.Text, name)
	assert.NotContains(t, message.HTML, "<script>")
	assert.Contains(t, message.HTML, "&lt;script&gt;alert(&#34;x&#34;)&lt;/script&gt; {{.URL}} &amp; Ünï 🏍")
}
