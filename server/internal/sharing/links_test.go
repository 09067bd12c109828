package sharing_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestEachLinkGetsItsOwnToken(t *testing.T) {
	f := newFixture(t)

	first, second := f.createLink(true), f.createLink(true)

	assert.Len(t, first.Token, 32)
	assert.NotEqual(t, first.Token, second.Token)
}

func TestRepeatedLinkIDReturnsTheExistingLink(t *testing.T) {
	f, request := newFixture(t), api.ShareLinkRequest{ID: uuid.New(), HideCosts: true}

	responses := testserver.SendInParallel(4, func(int) testserver.Response { return f.postLink(request) })

	for _, response := range responses {
		assert.Equal(t, testserver.Decode[api.ShareLink](responses[0]), testserver.Decode[api.ShareLink](response))
	}
}

func TestRepeatedLinkIDDoesNotReactivateTheLink(t *testing.T) {
	f := newFixture(t)
	expected := f.revokeLink(f.createLink(true))

	actual := testserver.Decode[api.ShareLink](f.postLink(api.ShareLinkRequest{ID: expected.ID}))

	assert.Equal(t, expected, actual)
}

func TestLinkIDOfAnotherAccountOrBikeIsRefused(t *testing.T) {
	f := newFixture(t)
	anotherBike := f
	anotherBike.bike = testsync.NewBike()
	f.push("bikes", anotherBike.bike)

	for _, link := range []api.ShareLink{newFixture(t).createLink(true), anotherBike.createLink(true)} {
		f.postLink(api.ShareLinkRequest{ID: link.ID}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestLinkNeedsAnID(t *testing.T) {
	newFixture(
		t,
	).postLink(map[string]any{"hideCosts": true}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidField)
}

func TestCostsAreHiddenUnlessTheRequestSaysOtherwise(t *testing.T) {
	link := testserver.Decode[api.ShareLink](newFixture(t).postLink(map[string]any{"id": uuid.New()}))

	assert.True(t, link.HideCosts)
}

func TestRevocationTakesEffectAtOnceOnEveryInstance(t *testing.T) {
	f := newFixture(t)
	link, viewer := f.createLink(true), f.server.StartInstance().NewStranger()
	viewer.Get("/public/" + link.Token).RequireStatus(http.StatusOK)

	f.revokeLink(link)

	viewer.Get("/public/"+link.Token).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSecondRevocationChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.revokeLink(f.createLink(true))
	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, expected, f.revokeLink(expected))
}

func TestSyncDeliversALinkAndItsRevocation(t *testing.T) {
	f := newFixture(t)
	link := f.createLink(true)
	created := f.owner.Pull()["shareLinks"]
	f.revokeLink(link)
	revoked := f.owner.Pull()["shareLinks"]

	require.Len(t, created, 1)
	require.Len(t, revoked, 1)
	assert.Equal(
		t,
		[]any{link.Token, true, nil},
		[]any{created[0]["token"], created[0]["active"], created[0]["revokedAt"]},
	)
	assert.Equal(t, []any{false, "2026-06-15T12:00:00.000Z"}, []any{revoked[0]["active"], revoked[0]["revokedAt"]})
}

func TestRevokedUnknownAndDeletedLinksAnswerAlike(t *testing.T) {
	f, withDeletedBike, withDeletedAccount := newFixture(t), newFixture(t), newFixture(t)
	tokens := []string{
		f.revokeLink(f.createLink(true)).Token,
		withDeletedBike.createLink(true).Token,
		withDeletedAccount.createLink(true).Token,
		"%00%ff",
	}
	withDeletedBike.push("deletions", testsync.NewDeletion("bikes", withDeletedBike.bike))
	withDeletedAccount.owner.Send(http.MethodDelete, "/me", nil)

	unknown := f.viewToken(strings.Repeat("0", 32)).RequireStatus(http.StatusNotFound)

	for _, token := range tokens {
		assert.Equal(t, unknown.Body, f.viewToken(token).RequireStatus(http.StatusNotFound).Body)
	}
}

func TestPublicResponseIsNotCachedIndexedOrReferred(t *testing.T) {
	f := newFixture(t)

	for _, token := range []string{f.createLink(true).Token, "unknown"} {
		header := f.viewToken(token).Header
		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	}
}
