package reminder_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/testserver"
)

func TestRiderIsRemindedAtEightInOwnTimeZone(t *testing.T) {
	for timeZone, morningText := range map[string]string{
		"America/Los_Angeles": "2026-06-15T15:00:00Z",
		"Pacific/Auckland":    "2026-06-15T20:00:00Z",
		"Asia/Kolkata":        "2026-06-16T02:30:00Z",
	} {
		t.Run(timeZone, func(t *testing.T) {
			morning, err := time.Parse(time.RFC3339, morningText)
			require.NoError(t, err)
			rider := startFixture(t).addOverdueRider()
			rider.setTimeZone(timeZone)

			rider.runAt(morning.Add(-time.Minute))
			require.Empty(t, rider.listSubjects())
			rider.runAt(morning)

			assert.Len(t, rider.listSubjects(), 1)
		})
	}
}

func TestMorningFollowsDaylightSavingTime(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.setTimeZone("America/New_York")
	lastEveningOfDaylightTime := time.Date(2026, time.November, 1, 2, 0, 0, 0, time.UTC)
	rider.runAt(lastEveningOfDaylightTime)

	rider.runAt(time.Date(2026, time.November, 1, 12, 55, 0, 0, time.UTC))
	require.Empty(t, rider.listSubjects())
	rider.runAt(time.Date(2026, time.November, 1, 13, 0, 0, 0, time.UTC))

	assert.Len(t, rider.listSubjects(), 1)
}

func TestNewAccountWaitsForItsFirstMorning(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	rider.runAt(signUpTime.Add(time.Hour))

	assert.Empty(t, rider.listSubjects())
}

func TestRunCatchesUpAfterDowntime(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.runAt(signUpTime.Add(time.Hour))

	rider.runAt(firstMorning.Add(3*day + 7*time.Hour))

	assert.Len(t, rider.listSubjects(), 1)
}

func TestCatchUpAtNightWaitsForMorning(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	rider.runAt(firstMorning.Add(15 * time.Hour))
	require.Empty(t, rider.listSubjects())
	rider.runNextMornings(1)

	assert.Len(t, rider.listSubjects(), 1)
}

func TestJobThatComesDueDuringDayWaitsForNextMorning(t *testing.T) {
	rider := startFixture(t).addRider()
	rider.runAt(firstMorning)
	rider.addOverdueJob("Brake fluid")

	rider.runAt(firstMorning.Add(time.Hour))
	require.Empty(t, rider.listSubjects())
	rider.runNextMornings(1)

	assert.Len(t, rider.listSubjects(), 1)
}

func TestTwoInstancesSendOneMessagePerRider(t *testing.T) {
	fixture := startFixture(t)
	var riders []testRider
	for range 20 {
		riders = append(riders, fixture.addOverdueRider())
	}
	instances := []*testserver.Server{fixture.Server, fixture.StartInstance()}
	fixture.Clock.Set(firstMorning)

	var runs sync.WaitGroup
	for _, instance := range instances {
		runs.Go(func() { assert.NoError(t, instance.App.Reminders.Run(t.Context())) })
	}
	runs.Wait()

	for _, rider := range riders {
		assert.Len(t, rider.listSubjects(), 1)
	}
}

func TestRiderClaimedByCrashedInstanceIsRemindedLater(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.runAt(signUpTime.Add(time.Hour))
	claimExpiry := firstMorning.Add(10 * time.Minute)
	require.NoError(t, rider.DB.Exec("UPDATE reminder_schedules SET next_run_at = ?", claimExpiry).Error)

	rider.runAt(claimExpiry.Add(-time.Minute))
	require.Empty(t, rider.listSubjects())
	rider.runAt(claimExpiry)

	assert.Len(t, rider.listSubjects(), 1)
}
