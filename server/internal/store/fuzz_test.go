package store_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tappet/server/internal/apperror"
	"tappet/server/internal/store"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testsync"
)

// FuzzPush replaces one property of a valid record with arbitrary JSON, so that most inputs reach
// PostgreSQL. It also sends the input as the whole body.
func FuzzPush(f *testing.F) {
	db := testdb.Open(f)
	var targets [][2]string
	for entity, records := range testsync.NewGarage() {
		for field := range records[0] {
			targets = append(targets, [2]string{entity, field})
		}
	}
	slices.SortFunc(targets, func(a, b [2]string) int { return slices.Compare(a[:], b[:]) })
	for index, value := range []string{
		`null`, `""`, `"\ud800"`, `"\\\u0000"`, "\"\xff\"", `1e-320`, `-0`, `1e400`, `3000000000`,
		`[null]`, `{"":null}`, `"007.10"`, `"9999-12-31T23:59:59.999-23:59"`,
		`"urn:uuid:00000000-0000-0000-0000-000000000000"`, `{"changes":{"deletions":[{}]}}`,
	} {
		f.Add(uint(index*11), []byte(value))
	}

	f.Fuzz(func(t *testing.T, targetIndex uint, value []byte) {
		if !json.Valid(value) {
			return
		}
		target := targets[targetIndex%uint(len(targets))]
		garage := testsync.NewGarage()
		garage[target[0]][0][target[1]] = json.RawMessage(value)
		body, err := json.Marshal(map[string]any{"changes": garage})
		require.NoError(t, err)

		checkPush(t, db, value)
		checkPush(t, db, body)
	})
}

// checkPush requires a client error, or that the next pull delivers every accepted change.
func checkPush(t *testing.T, db *gorm.DB, body []byte) {
	var request store.PushRequest
	if json.Unmarshal(body, &request) != nil {
		return
	}
	userID := createUser(t, db)
	response, err := store.Push(t.Context(), db, userID, request, now)
	if err != nil {
		require.Less(t, apperror.From(err).HTTPStatus(), http.StatusInternalServerError, err)
		return
	}
	page, err := store.Pull(t.Context(), db, userID, "")
	require.NoError(t, err)
	var encoded bytes.Buffer
	require.NoError(t, page.WriteJSON(&encoded, now))
	var pulled testsync.Page
	require.NoError(t, json.Unmarshal(encoded.Bytes(), &pulled))
	for _, result := range response.Results {
		if result.Status != rejected {
			require.Contains(t, pulled.Changes.GetIDs(), result.ID)
		}
	}
}
