package sharing_test

import (
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

// fixture is an owner with one bike, which is stored and shown in miles and has both meters.
type fixture struct {
	t      testing.TB
	server *testserver.Server
	owner  *testsync.Device
	bike   testsync.Record
}

func newFixture(t testing.TB) fixture {
	server := testserver.Start(t)
	f := fixture{
		t:      t,
		server: server,
		owner:  testsync.NewDevice(server.SignUp()),
		bike:   testsync.NewBike().With("displayUnit", "mi"),
	}
	f.push("bikes", f.bike)
	return f
}

func (f fixture) push(section string, records ...testsync.Record) {
	f.t.Helper()
	for _, result := range f.owner.Push(testsync.Changes{section: records}) {
		require.Equal(f.t, api.PushResultStatusApplied, result.Status, "error: %+v", result.Error)
	}
}

func (f fixture) updateBike(field string, value any) {
	f.push("bikes", f.bike.With(field, value).With("updatedAt", "2025-01-01T00:00:00.000Z"))
}

func (f fixture) postLink(body any) testserver.Response {
	return f.owner.Post("/bikes/"+f.bike.GetID()+"/links", body)
}

func (f fixture) createLink(hideCosts bool) api.ShareLink {
	return testserver.Decode[api.ShareLink](f.postLink(api.ShareLinkRequest{ID: uuid.New(), HideCosts: hideCosts}))
}

func (f fixture) revokeLink(link api.ShareLink) api.ShareLink {
	return testserver.Decode[api.ShareLink](f.owner.Post("/links/"+link.ID.String()+"/revoke", nil))
}

func (f fixture) viewToken(token string) testserver.Response {
	return f.server.NewStranger().Get("/public/" + token)
}

func (f fixture) viewHistoryWithCosts() api.PublicHistory {
	return testserver.Decode[api.PublicHistory](f.viewToken(f.createLink(false).Token))
}
