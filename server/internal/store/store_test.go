package store_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
	"tappet/server/internal/testdb"
)

var now = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

func createUser(t testing.TB, db *gorm.DB) uuid.UUID {
	user := &model.User{ID: uuid.New(), Email: uuid.NewString() + "@example.com", TimeZone: "UTC", CreatedAt: now}
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		return store.CreateUser(tx, user, api.DistanceUnitKm, "EUR")
	}))
	return user.ID
}

func saveRecord(t *testing.T, db *gorm.DB, record model.Synced) error {
	return store.UpdateAccount(t.Context(), db, record.GetRecord().UserID, func(tx *gorm.DB) error {
		return store.Save(tx, record)
	})
}

func TestCreateUserStoresPreferencesInItsUnit(t *testing.T) {
	db := testdb.Open(t)
	userID := createUser(t, db)

	var actual model.ReminderPrefs
	require.NoError(t, db.Take(&actual, "user_id = ?", userID).Error)

	require.Equal(t, model.ReminderPrefs{
		Record: model.NewRecord(userID, userID, now), Email: true, SoonDistance: 800, SoonDistanceUnit: "km",
		SoonDays: 30, OdoCheckDays: 14, BatteryCheckDays: 30, UnitDefault: "km", CurrencyDefault: "EUR",
	}, actual)
}

func TestSaveRefusesAnotherAccountsID(t *testing.T) {
	db := testdb.Open(t)
	id := uuid.New()
	require.NoError(t, saveRecord(t, db, &model.Shop{Record: model.NewRecord(id, createUser(t, db), now)}))

	err := saveRecord(t, db, &model.Shop{Record: model.NewRecord(id, createUser(t, db), now)})

	require.ErrorIs(t, err, store.ErrIDUnavailable)
}

func TestSetAppointmentDeliveryKeepsUpdatedAt(t *testing.T) {
	db := testdb.Open(t)
	userID := createUser(t, db)
	bike := &model.Bike{Record: model.NewRecord(uuid.New(), userID, now)}
	request := &model.AppointmentRequest{
		Record: model.NewRecord(uuid.New(), userID, now), BikeID: bike.ID,
		PreferredDates: []model.Date{"2026-07-01"}, JobIDs: model.UUIDs{},
	}
	require.NoError(t, saveRecord(t, db, bike))
	require.NoError(t, saveRecord(t, db, request))

	require.NoError(t, store.UpdateAccount(t.Context(), db, userID, func(tx *gorm.DB) error {
		return store.SetAppointmentDelivery(tx, request, api.AppointmentStatusSent)
	}))

	var actual model.AppointmentRequest
	require.NoError(t, db.Take(&actual, "id = ?", request.ID).Error)
	require.Equal(t, []any{"sent", "sent", now}, []any{actual.Status, actual.DeliveryStatus, actual.UpdatedAt.Time})
}

func TestAPullReadsOnlyTheRowsOfItsPage(t *testing.T) {
	db := testdb.OpenIsolated(t)
	userID := createUser(t, db)
	require.NoError(t, db.Exec(`
		INSERT INTO sync_changes (id, user_id, change_number, updated_at, is_deleted, entity, payload)
		SELECT gen_random_uuid(), ?, number, now(), false, 'shops', '{}' FROM generate_series(2, 5000) AS number`,
		userID).Error)
	tx := db.Begin()
	defer tx.Rollback()

	_, err := store.Pull(t.Context(), tx, userID, "")

	require.NoError(t, err)
	var rowCount int
	require.NoError(t, tx.Raw(
		"SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'sync_changes'",
	).Scan(&rowCount).Error)
	require.InDelta(t, store.MaxChangeCount, rowCount, 10)
}
