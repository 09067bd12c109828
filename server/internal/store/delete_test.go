package store_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
	"tappet/server/internal/testsync"
)

func TestADeletionLeavesATombstoneWithoutContent(t *testing.T) {
	rider := startAccount(t)

	requireStatus(t, applied, rider.deleteRecord("odometerReadings"))

	expected := testsync.NewDeletion("odometerReadings", rider.getRecord("odometerReadings"))
	require.Equal(t, changes{"deletions": {expected}}, rider.Pull())
	require.NotContains(t, rider.pullFromStart(), "odometerReadings")
}

func TestADeletionWinsOverALaterEdit(t *testing.T) {
	rider := startAccount(t)
	rider.deleteRecord("repairItems")
	expected := rider.Pull()

	requireStatus(
		t,
		superseded,
		rider.PushOne("repairItems", rider.getRecord("repairItems").With("updatedAt", laterTime)),
	)

	require.Equal(t, expected, rider.Pull())
}

func TestAReplayedDeletionIsDeliveredAgain(t *testing.T) {
	rider := startAccount(t)
	rider.deleteRecord("repairItems")
	expected := rider.Pull()

	requireStatus(t, applied, rider.deleteRecord("repairItems"))

	require.Equal(t, expected, rider.Pull())
}

func TestADeletionThatArrivesFirstStillWins(t *testing.T) {
	rider := startAccount(t)
	shop := testsync.NewShop()

	requireStatus(t, applied, rider.PushOne("deletions", testsync.NewDeletion("shops", shop)))

	requireStatus(t, superseded, rider.PushOne("shops", shop))
}

func TestDeletingABikeDeliversATombstoneForEachChild(t *testing.T) {
	rider := startAccount(t)
	link := createShareLink(t, rider)

	requireStatus(t, applied, rider.deleteRecord("bikes"))

	delete(rider.garage, "shops")
	rider.garage["shareLinks"] = []record{link}
	actual := rider.Pull()
	require.Len(t, actual, 1)
	require.Equal(t, rider.garage.GetIDs(), testsync.GetIDs(actual["deletions"]...))
}

func TestLateChildrenOfADeletedBikeGetTombstones(t *testing.T) {
	rider := startAccount(t)
	bike := rider.getRecord("bikes")
	rider.deleteRecord("bikes")
	rider.Pull()
	session := testsync.NewStorageSession(bike)
	late := changes{
		"serviceLogs":     {testsync.NewLog(bike, testsync.NewJob(bike))},
		"storageSessions": {session},
		"batteryChecks":   {testsync.NewBatteryCheck(session)},
	}

	requireStatus(t, superseded, rider.Push(late)...)

	require.Equal(t, late.GetIDs(), testsync.GetIDs(rider.Pull()["deletions"]...))
}

func TestDeletingAStorageSessionDeletesItsBatteryChecks(t *testing.T) {
	rider := startAccount(t)

	rider.deleteRecord("storageSessions")

	expected := testsync.GetIDs(rider.getRecord("storageSessions"), rider.getRecord("batteryChecks"))
	require.Equal(t, expected, testsync.GetIDs(rider.Pull()["deletions"]...))
}

func TestDeletingAShopDeliversItsReferencesAsNull(t *testing.T) {
	rider := startAccount(t)

	rider.deleteRecord("shops")

	actual := rider.Pull()
	for _, entity := range []string{"serviceLogs", "appointmentRequests"} {
		require.Equal(t, []record{rider.getRecord(entity).With("shopId", nil)}, actual[entity])
	}
}

func TestDeletingALogKeepsItsRepair(t *testing.T) {
	rider := startAccount(t)

	rider.deleteRecord("serviceLogs")

	require.Equal(t, []record{rider.getRecord("repairItems").With("logId", nil)}, rider.Pull()["repairItems"])
}

func TestDeletingALoggedJobDeactivatesIt(t *testing.T) {
	rider := startAccount(t)

	requireStatus(t, superseded, rider.deleteRecord("jobs"))

	expected := rider.getRecord("jobs").With("active", false).With("updatedAt", "2024-05-01T10:00:00.001Z")
	require.Equal(t, changes{"jobs": {expected}}, rider.Pull())
}

func TestAJobIsDeletedTogetherWithItsOnlyLog(t *testing.T) {
	rider := startAccount(t)

	results := rider.Push(changes{"deletions": {
		testsync.NewDeletion("jobs", rider.getRecord("jobs")),
		testsync.NewDeletion("serviceLogs", rider.getRecord("serviceLogs")),
	}})

	requireStatus(t, applied, results...)
	require.Equal(t, []any{}, rider.Pull()["appointmentRequests"][0]["jobIds"])
}

func TestALateLogLosesOnlyItsDeletedReferences(t *testing.T) {
	rider := startAccount(t)
	bike, keptJob := rider.getRecord("bikes"), rider.getRecord("jobs")
	deletedJob := testsync.NewJob(bike)
	rider.PushOne("deletions", testsync.NewDeletion("jobs", deletedJob))
	rider.deleteRecord("shops")
	rider.Pull()
	log := testsync.NewLog(bike, deletedJob, keptJob).With("shopId", rider.getRecord("shops").GetID())

	requireStatus(t, applied, rider.PushOne("serviceLogs", log))

	expected := log.With("jobIds", []any{keptJob.GetID()}).With("shopId", nil)
	require.Equal(t, changes{"serviceLogs": {expected}}, rider.Pull())
}

func TestPreferencesCannotBeDeleted(t *testing.T) {
	rider := startAccount(t)

	result := rider.PushOne("deletions", testsync.NewDeletion("reminderPrefs", record{"id": rider.User.ID.String()}))

	requireRejection(t, api.ErrorCodeInvalidField, result)
}

func TestAPushCannotChangeOrDeleteAShareLink(t *testing.T) {
	rider := startAccount(t)
	link := createShareLink(t, rider)

	results := rider.Push(changes{
		"shareLinks": {link.With("updatedAt", laterTime)},
		"deletions":  {testsync.NewDeletion("shareLinks", link)},
	})

	requireStatus(t, rejected, results...)
	require.Empty(t, rider.Pull())
}

func createShareLink(t *testing.T, rider account) record {
	require.NoError(t, saveRecord(t, rider.server.DB, &model.ShareLink{
		Record: model.NewRecord(uuid.New(), rider.User.ID, now),
		BikeID: uuid.MustParse(rider.getRecord("bikes").GetID()), Token: uuid.NewString(), Active: true,
	}))
	return rider.Pull()["shareLinks"][0]
}
