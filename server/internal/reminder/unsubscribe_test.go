package reminder_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
)

// receiveUnsubscribePath returns the path in the List-Unsubscribe header of the rider's first email.
func (r testRider) receiveUnsubscribePath() string {
	r.t.Helper()
	r.runAt(firstMorning)
	header := r.requireOnlyEmail().Headers["List-Unsubscribe"]
	return strings.TrimPrefix(strings.Trim(header, "<>"), testserver.PublicURL)
}

func (r testRider) postOneClick(path string) testserver.Response {
	mailClient := r.NewStranger()
	mailClient.Header = http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return mailClient.Post(path, []byte("List-Unsubscribe=One-Click"))
}

func (r testRider) pullIsEmailEnabled() bool {
	r.t.Helper()
	prefs := testserver.Decode[api.PullResponse](r.client.Get("/sync")).Changes.ReminderPrefs
	require.NotNil(r.t, prefs)
	return (*prefs)[0].Email
}

func TestEmailOffersOneClickUnsubscribe(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	path := rider.receiveUnsubscribePath()

	message := rider.requireOnlyEmail()
	assert.Regexp(t, `^<https://tappet\.test/unsubscribe/[0-9a-f-]{36}>$`, message.Headers["List-Unsubscribe"])
	assert.Equal(t, "List-Unsubscribe=One-Click", message.Headers["List-Unsubscribe-Post"])
	assert.Contains(t, message.Text, path)
	assert.Contains(t, message.HTML, path)
}

func TestUnsubscribeStopsEmails(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	rider.postOneClick(rider.receiveUnsubscribePath()).RequireStatus(http.StatusOK)
	rider.addOverdueJob("Coolant")
	rider.runNextMornings(1)

	assert.Len(t, rider.listSubjects(), 1)
}

func TestUnsubscribeSyncsToItsAccountOnly(t *testing.T) {
	fixture := startFixture(t)
	rider, otherRider := fixture.addOverdueRider(), fixture.addOverdueRider()

	rider.postOneClick(rider.receiveUnsubscribePath()).RequireStatus(http.StatusOK)

	assert.False(t, rider.pullIsEmailEnabled())
	assert.True(t, otherRider.pullIsEmailEnabled())
}

func TestUnsubscribeIsIdempotent(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	path := rider.receiveUnsubscribePath()
	rider.postOneClick(path).RequireStatus(http.StatusOK)

	page := rider.postOneClick(path).RequireStatus(http.StatusOK).Body

	assert.Contains(t, string(page), "Reminder emails are off")
}

func TestOpeningUnsubscribeLinkChangesNothing(t *testing.T) {
	rider := startFixture(t).addOverdueRider()

	page := rider.NewStranger().Get(rider.receiveUnsubscribePath()).RequireStatus(http.StatusOK).Body

	assert.Contains(t, string(page), `<form method="post"`)
	assert.True(t, rider.pullIsEmailEnabled())
}

func TestUnknownUnsubscribeTokenAnswers404(t *testing.T) {
	rider := startFixture(t).addOverdueRider()
	rider.runAt(firstMorning)

	for _, token := range []string{uuid.NewString(), rider.client.User.ID.String(), "truncated", "%00"} {
		rider.NewStranger().Get("/unsubscribe/" + token).RequireStatus(http.StatusNotFound)
		rider.postOneClick("/unsubscribe/" + token).RequireStatus(http.StatusNotFound)
	}

	assert.True(t, rider.pullIsEmailEnabled())
}
