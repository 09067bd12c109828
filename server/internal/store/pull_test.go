package store_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testsync"
)

func TestAPullWithoutChangesKeepsTheCursor(t *testing.T) {
	rider := startAccount(t)
	expected := testsync.Page{Changes: changes{}, Cursor: rider.Cursor, ServerTime: "2026-06-15T12:00:00.000Z"}

	require.Equal(t, expected, rider.PullPage())
}

func TestAPageHoldsAtMost1000Records(t *testing.T) {
	rider := startAccount(t)
	logs := createLogs(rider.getRecord("bikes"), 1001)
	rider.Push(changes{"serviceLogs": logs[:600]})
	rider.Push(changes{"serviceLogs": logs[600:]})

	first, second := rider.PullPage(), rider.PullPage()

	require.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	require.Equal(t, testsync.GetIDs(logs[:1000]...), first.Changes.GetIDs())
	require.Equal(t, testsync.GetIDs(logs[1000]), second.Changes.GetIDs())
}

func TestLargeRecordsMakeAShorterPage(t *testing.T) {
	rider := startAccount(t)
	logs := createLogs(rider.getRecord("bikes"), 120)
	for _, log := range logs {
		log["notes"] = strings.Repeat("🏍", 10_000)
	}
	rider.Push(changes{"serviceLogs": logs[:60]})
	rider.Push(changes{"serviceLogs": logs[60:]})

	first := rider.PullPage()

	require.True(t, first.HasMore)
	require.Equal(
		t,
		testsync.GetIDs(logs...),
		testsync.GetIDs(slices.Concat(first.Changes["serviceLogs"], rider.Pull()["serviceLogs"])...),
	)
}

func TestAMalformedCursorIsUnknown(t *testing.T) {
	rider := startAccount(t)
	for _, cursor := range []string{"abc", "1.1.x", "-1.0.", "\x00", "9" + rider.Cursor, "99999999999999999999.1.x"} {
		rider.Cursor = cursor

		rider.SendPull().RequireError(http.StatusConflict, api.ErrorCodeCursorUnknown)
	}
}
