package store_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testsync"
)

// startTwoAccounts gives each account a record of all synced entities.
func startTwoAccounts(t *testing.T) (owner, other account) {
	owner = startAccount(t)
	other = createAccount(t, owner.server)
	for _, rider := range []*account{&owner, &other} {
		createShareLink(t, *rider)
		rider.garage = rider.pullFromStart()
	}
	return owner, other
}

func TestAnotherAccountReadsNoRecord(t *testing.T) {
	owner, other := startTwoAccounts(t)

	for _, id := range other.pullFromStart().GetIDs() {
		require.NotContains(t, owner.garage.GetIDs(), id)
	}
}

func TestAnotherAccountsCursorIsUnknown(t *testing.T) {
	owner, other := startTwoAccounts(t)

	other.Cursor = owner.Cursor

	other.SendPull().RequireError(http.StatusConflict, api.ErrorCodeCursorUnknown)
}

func TestAnotherAccountChangesNoRecord(t *testing.T) {
	owner, other := startTwoAccounts(t)

	for entity := range owner.garage {
		edit := other.getRecord(entity).
			With("id", owner.getRecord(entity).GetID()).
			With("updatedAt", "2026-06-15T12:01:00.000Z")
		requireStatus(t, rejected, other.PushOne(entity, edit))
	}

	require.Equal(t, owner.garage, owner.pullFromStart())
	require.Empty(t, other.Pull())
}

func TestAnotherAccountDeletesNoRecord(t *testing.T) {
	owner, other := startTwoAccounts(t)

	for entity := range owner.garage {
		requireStatus(t, rejected, other.PushOne("deletions", testsync.NewDeletion(entity, owner.getRecord(entity))))
	}

	require.Equal(t, owner.garage, owner.pullFromStart())
}

func TestAnotherAccountsReferenceLooksLikeAnUnknownOne(t *testing.T) {
	owner, other := startTwoAccounts(t)
	delete(owner.garage, "shareLinks")
	referenceCount := 0

	for entity := range owner.garage {
		for field, unknown := range map[string]any{
			"bikeId": uuid.NewString(), "shopId": uuid.NewString(), "logId": uuid.NewString(),
			"sessionId": uuid.NewString(), "jobIds": []string{uuid.NewString()},
		} {
			foreign, hasField := owner.getRecord(entity)[field]
			if !hasField {
				continue
			}
			referenceCount++
			expected := other.PushOne(entity, other.getRecord(entity).With(field, unknown))
			requireRejection(t, api.ErrorCodeParentMissing, expected)
			require.Equal(t, expected, other.PushOne(entity, other.getRecord(entity).With(field, foreign)))
		}
	}

	require.Equal(t, 13, referenceCount)
}

func TestAnotherAccountsDeletedBikeLooksLikeAnUnknownOne(t *testing.T) {
	owner, other := startTwoAccounts(t)
	owner.deleteRecord("bikes")

	result := other.PushOne("serviceLogs", testsync.NewLog(owner.getRecord("bikes")))

	requireRejection(t, api.ErrorCodeParentMissing, result)
}

func TestAnAccountHasOnePreferencesRecord(t *testing.T) {
	rider, _ := startTwoAccounts(t)

	requireStatus(
		t,
		rejected,
		rider.PushOne("reminderPrefs", rider.getRecord("reminderPrefs").With("id", uuid.NewString())),
	)
}
