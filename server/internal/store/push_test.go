package store_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
	"tappet/server/internal/testsync"
)

func TestEveryEntityRoundTrips(t *testing.T) {
	rider := startAccount(t)

	actual := rider.pullFromStart()

	delete(actual, "reminderPrefs")
	require.Equal(t, rider.garage, actual)
}

func TestTablesHoldWhatWasPushed(t *testing.T) {
	rider := startAccount(t)
	rows := map[string]model.Synced{
		"bikes": &model.Bike{}, "shops": &model.Shop{}, "odometerReadings": &model.OdometerReading{},
		"jobs": &model.MaintenanceJob{}, "serviceLogs": &model.ServiceLog{}, "repairItems": &model.RepairItem{},
		"appointmentRequests": &model.AppointmentRequest{}, "storageSessions": &model.StorageSession{},
		"batteryChecks": &model.BatteryCheck{},
	}

	for entity := range rider.garage {
		require.NoError(t, rider.server.DB.Take(rows[entity], "user_id = ?", rider.User.ID).Error)
		expected, _ := json.Marshal(rider.getRecord(entity))
		actual, _ := json.Marshal(rows[entity])
		require.JSONEq(t, string(expected), string(actual))
	}
}

func TestPreferencesRoundTrip(t *testing.T) {
	rider := startAccount(t)
	expected := rider.pullFromStart()["reminderPrefs"][0].With("email", false).
		With("updatedAt", "2026-06-15T12:00:01.000Z")

	requireStatus(t, applied, rider.PushOne("reminderPrefs", expected))

	require.Equal(t, changes{"reminderPrefs": {expected}}, rider.Pull())
}

func TestTextStaysText(t *testing.T) {
	rider := startAccount(t)
	expected := testsync.NewShop().With("notes", "<script>\"it's\" ? @userID $1\r\n🏍️ \\u0000 \\")

	requireStatus(t, applied, rider.PushOne("shops", expected))

	require.Equal(t, changes{"shops": {expected}}, rider.Pull())
}

func TestTimestampsAreDeliveredAsUTCWithThreeDecimals(t *testing.T) {
	rider := startAccount(t)

	rider.PushOne(
		"shops",
		testsync.NewShop().
			With("createdAt", "2024-05-01T12:00:00+02:00").
			With("updatedAt", "2024-05-01T10:00:00.1239Z"),
	)

	page := rider.PullPage()
	actual := []any{page.Changes["shops"][0]["createdAt"], page.Changes["shops"][0]["updatedAt"], page.ServerTime}
	require.Equal(t, []any{"2024-05-01T10:00:00.000Z", "2024-05-01T10:00:00.123Z", "2026-06-15T12:00:00.000Z"}, actual)
}

func TestALaterEditWins(t *testing.T) {
	rider := startAccount(t)
	expected := rider.getRecord("bikes").With("nickname", "").With("updatedAt", laterTime)

	requireStatus(t, applied, rider.PushOne("bikes", expected))

	require.Equal(t, changes{"bikes": {expected}}, rider.Pull())
}

func TestAnEarlierEditIsSupersededAndTheWinnerDeliveredAgain(t *testing.T) {
	rider := startAccount(t)
	bike := rider.getRecord("bikes")

	result := rider.PushOne("bikes", bike.With("nickname", "Stale").With("updatedAt", "2024-05-01T09:59:59.999Z"))

	requireStatus(t, superseded, result)
	require.Equal(t, changes{"bikes": {bike}}, rider.Pull())
}

func TestATieHasTheSameWinnerInEitherOrder(t *testing.T) {
	rider := startAccount(t)
	for _, names := range [][]string{{"A", "B"}, {"B", "A"}} {
		shop := testsync.NewShop()

		rider.PushOne("shops", shop.With("name", names[0]))
		rider.PushOne("shops", shop.With("name", names[1]))

		require.Equal(t, changes{"shops": {shop.With("name", "B")}}, rider.Pull())
	}
}

func TestAReplayIsAppliedAndDeliveredAgain(t *testing.T) {
	rider := startAccount(t)

	requireStatus(t, applied, rider.Push(rider.garage)...)

	require.Equal(t, rider.garage, rider.Pull())
}

func TestADuplicateIDInOnePushKeepsTheLatestVersion(t *testing.T) {
	rider := startAccount(t)
	first := testsync.NewShop()
	latest := first.With("updatedAt", laterTime)

	results := rider.Push(changes{"shops": {first, latest, first}})

	requireStatus(t, applied, results[:2]...)
	requireStatus(t, superseded, results[2])
	require.Equal(t, changes{"shops": {latest}}, rider.Pull())
}

func TestAChildWaitsForItsParent(t *testing.T) {
	rider := startAccount(t)
	bike := testsync.NewBike()
	log := testsync.NewLog(bike)
	reason := requireRejection(t, api.ErrorCodeParentMissing, rider.PushOne("serviceLogs", log))
	require.Equal(t, "bikeId", *reason.Field)

	rider.PushOne("bikes", bike)

	requireStatus(t, applied, rider.PushOne("serviceLogs", log))
}

func TestAReferenceToTheWrongEntityIsMissing(t *testing.T) {
	rider := startAccount(t)

	result := rider.PushOne("serviceLogs", testsync.NewLog(rider.getRecord("shops")))

	requireRejection(t, api.ErrorCodeParentMissing, result)
}

func TestAnIDCannotChangeItsEntity(t *testing.T) {
	rider := startAccount(t)

	result := rider.PushOne("shops", testsync.NewShop().With("id", rider.getRecord("bikes").GetID()))

	requireRejection(t, api.ErrorCodeNotFound, result)
}

func TestAPushedAppointmentStatusIsIgnored(t *testing.T) {
	rider := startAccount(t)

	rider.PushOne("appointmentRequests", testsync.NewAppointment(rider.getRecord("bikes")).With("status", "sent"))

	require.Equal(t, "draft", rider.Pull()["appointmentRequests"][0]["status"])
}

func TestAnAppointmentIsConfirmedWhileConfirmedAtIsSet(t *testing.T) {
	rider := startAccount(t)
	require.NoError(t, store.UpdateAccount(t.Context(), rider.server.DB, rider.User.ID, func(tx *gorm.DB) error {
		var stored model.AppointmentRequest
		require.NoError(t, tx.Take(&stored, "user_id = ?", rider.User.ID).Error)
		return store.SetAppointmentDelivery(tx, &stored, api.AppointmentStatusSent)
	}))
	request := rider.getRecord("appointmentRequests")

	rider.PushOne("appointmentRequests", request.With("confirmedAt", laterTime).With("updatedAt", laterTime))
	require.Equal(t, "confirmed", rider.Pull()["appointmentRequests"][0]["status"])

	rider.PushOne("appointmentRequests", request.With("updatedAt", "2024-05-03T10:00:00.000Z"))
	require.Equal(t, "sent", rider.Pull()["appointmentRequests"][0]["status"])
}
