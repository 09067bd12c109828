package store_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/store"
	"tappet/server/internal/testsync"
)

func TestAValuePastItsLimitNamesTheFieldAndTheLimit(t *testing.T) {
	rider := startAccount(t)
	rider.garage["reminderPrefs"] = rider.pullFromStart()["reminderPrefs"]
	cases := []struct {
		entity, field string
		value         any
		expectedLimit int
	}{
		{"bikes", "make", strings.Repeat("é", 201), 200},
		{"bikes", "model", "", 1},
		{"bikes", "year", 1899, 1900},
		{"bikes", "year", 2028, 2027},
		{"shops", "notes", strings.Repeat("a", 10_001), 10_000},
		{"odometerReadings", "odometer", 2_000_000.001, 2_000_000},
		{"odometerReadings", "engineHours", 100_000.1, 100_000},
		{"jobs", "monthInterval", 121, 120},
		{"jobs", "monthInterval", 0, 1},
		{"jobs", "distanceInterval", 321_869, 321_868},
		{"serviceLogs", "jobIds", slices.Repeat([]string{uuid.NewString()}, 501), 500},
		{"repairItems", "links", []string{"https://example.com/" + strings.Repeat("a", 2000)}, 2000},
		{"repairItems", "links", slices.Repeat([]string{"https://example.com"}, 21), 20},
		{"appointmentRequests", "preferredDates", slices.Repeat([]string{"2026-07-01"}, 11), 10},
		{"storageSessions", "checklistState", map[string]bool{strings.Repeat("a", 201): true}, 200},
		{"batteryChecks", "voltage", 1001, 1000},
		{"reminderPrefs", "soonDays", 366, 365},
	}
	for _, testCase := range cases {
		t.Run(testCase.entity+"."+testCase.field, func(t *testing.T) {
			result := rider.PushOne(
				testCase.entity,
				rider.getRecord(testCase.entity).With(testCase.field, testCase.value),
			)

			actual := requireRejection(t, api.ErrorCodeInvalidField, result)
			require.Equal(t, []any{&testCase.field, &testCase.expectedLimit}, []any{actual.Field, actual.Limit})
		})
	}
}

func TestAValueAtItsLimitIsApplied(t *testing.T) {
	rider := startAccount(t)
	bike := testsync.NewBike().
		With("make", strings.Repeat("🏍", 200)).
		With("year", 2027).
		With("updatedAt", "2026-06-15T12:05:00.000Z")

	results := rider.Push(changes{
		"bikes":       {bike},
		"shops":       {testsync.NewShop().With("email", "")},
		"serviceLogs": {testsync.NewLog(bike).With("odometer", 2_000_000).With("date", "2026-06-16").With("cost", "0")},
	})

	requireStatus(t, applied, results...)
}

func TestAMalformedValueNamesItsField(t *testing.T) {
	rider := startAccount(t)
	cases := []struct {
		entity, field string
		value         any
	}{
		{"bikes", "id", "not-a-uuid"},
		{"bikes", "id", "0A0A0A0A-0000-4000-8000-000000000000"},
		{"bikes", "id", 7},
		{"bikes", "year", "2021"},
		{"bikes", "year", 2021.5},
		{"bikes", "archived", nil},
		{"bikes", "unit", "furlong"},
		{"bikes", "nickname", "a\x00b"},
		{"bikes", "purchaseDate", "2023-02-30"},
		{"bikes", "purchaseDate", "0000-01-01"},
		{"bikes", "createdAt", "0000-01-01T00:00:00Z"},
		{"bikes", "updatedAt", "yesterday"},
		{"shops", "email", "a@example.com, b@example.com"},
		{"odometerReadings", "odometer", -1},
		{"odometerReadings", "date", "2026-06-17"},
		{"jobs", "lastDoneDate", "2026-06-17"},
		{"serviceLogs", "date", "2026-06-17"},
		{"serviceLogs", "bikeId", "x"},
		{"serviceLogs", "jobIds", []any{nil}},
		{"serviceLogs", "cost", "-1"},
		{"serviceLogs", "cost", ""},
		{"serviceLogs", "cost", 12.5},
		{"serviceLogs", "currency", "usd"},
		{"repairItems", "links", []string{"javascript:alert(1)"}},
		{"repairItems", "completedDate", "2026-06-17"},
		{"appointmentRequests", "preferredDates", []any{nil}},
		{"storageSessions", "checklistState", map[string]bool{"\x00": true}},
		{"batteryChecks", "date", "2026-06-17"},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprintf("%s.%s=%v", testCase.entity, testCase.field, testCase.value), func(t *testing.T) {
			result := rider.PushOne(
				testCase.entity,
				rider.getRecord(testCase.entity).With(testCase.field, testCase.value),
			)

			require.Equal(t, &testCase.field, requireRejection(t, api.ErrorCodeInvalidField, result).Field)
		})
	}
}

func TestEveryPropertyIsRequired(t *testing.T) {
	rider := startAccount(t)
	for entity := range rider.garage {
		for field := range rider.getRecord(entity) {
			incomplete := rider.getRecord(entity).With(field, nil)
			delete(incomplete, field)

			require.Equal(
				t,
				&field,
				requireRejection(t, api.ErrorCodeInvalidField, rider.PushOne(entity, incomplete)).Field,
			)
		}
	}
}

func TestAJobNeedsAnInterval(t *testing.T) {
	rider := startAccount(t)
	job := rider.getRecord("jobs").With("distanceInterval", nil).With("monthInterval", nil).With("hourInterval", nil)

	requireRejection(t, api.ErrorCodeInvalidField, rider.PushOne("jobs", job))
}

func TestAReadingNeedsAValue(t *testing.T) {
	rider := startAccount(t)
	reading := rider.getRecord("odometerReadings").With("odometer", nil).With("engineHours", nil)

	requireRejection(t, api.ErrorCodeInvalidField, rider.PushOne("odometerReadings", reading))
}

func TestAnEditMoreThanFiveMinutesAheadIsRejected(t *testing.T) {
	rider := startAccount(t)

	result := rider.PushOne("shops", testsync.NewShop().With("updatedAt", "2026-06-15T12:05:00.001Z"))

	requireRejection(t, api.ErrorCodeClockAhead, result)
}

func TestInvalidChangesDoNotBlockAValidOne(t *testing.T) {
	rider := startAccount(t)
	valid := testsync.NewShop()

	results := rider.Push(map[string][]any{
		"shops":    {7, nil, []any{}, testsync.NewShop().With("name", ""), valid},
		"trailers": {testsync.NewShop()},
	})

	require.Len(t, results, 6)
	require.Equal(t, changes{"shops": {valid}}, rider.Pull())
}

func TestAMalformedEnvelopeIsABadRequest(t *testing.T) {
	rider := startAccount(t)
	for _, body := range []string{``, `[]`, `{}`, `{"changes":7}`, `{"changes":{"bikes":{}}}`} {
		rider.Post("/sync", []byte(body)).RequireStatus(http.StatusBadRequest)
	}
}

func TestAPushOfMoreThan1000ChangesIsRefused(t *testing.T) {
	rider := startAccount(t)

	response := rider.SendPush(
		changes{"serviceLogs": createLogs(rider.getRecord("bikes"), 1000), "shops": {testsync.NewShop()}},
	)

	require.Equal(t, 1000, *response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooManyChanges).Limit)
}

func TestAFullAccountRefusesOnlyNewRecords(t *testing.T) {
	rider := startAccount(t)
	fillAccount(t, rider)

	actual := requireRejection(t, api.ErrorCodeRecordLimitReached, rider.PushOne("shops", testsync.NewShop()))

	require.Equal(t, 50_000, *actual.Limit)
	requireStatus(t, applied, rider.PushOne("shops", rider.getRecord("shops").With("updatedAt", laterTime)))
}

func TestEachDeletedRecordMakesRoomForOne(t *testing.T) {
	rider := startAccount(t)
	fillAccount(t, rider)
	rider.deleteRecord("storageSessions")

	results := rider.Push(changes{"serviceLogs": createLogs(rider.getRecord("bikes"), 3)})

	requireStatus(t, applied, results[:2]...)
	requireRejection(t, api.ErrorCodeRecordLimitReached, results[2])
}

func fillAccount(t *testing.T, rider account) {
	require.NoError(
		t,
		rider.server.DB.Exec(
			"UPDATE users SET record_count = ? WHERE id = ?",
			store.MaxRecordCount,
			rider.User.ID,
		).Error,
	)
}
