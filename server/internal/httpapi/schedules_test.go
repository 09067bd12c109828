package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
)

func TestScheduleCatalogHoldsTheManualsOwnFigures(t *testing.T) {
	catalog := testserver.Decode[api.ScheduleCatalog](testserver.Start(t).NewStranger().Get("/schedules"))

	index := slices.IndexFunc(
		catalog.Templates,
		func(template api.ScheduleTemplate) bool { return template.Model == "MT-07" },
	)
	require.NotEqual(t, -1, index)
	oilJob := catalog.Templates[index].Jobs[0]
	assert.Equal(t, "engine_oil", oilJob.Key)
	assert.Equal(t, 4000, *oilJob.IntervalMiles)
	assert.Equal(t, 6000, *oilJob.IntervalKilometers)
}

func TestScheduleCatalogIsSentOnlyWhenTheETagDiffers(t *testing.T) {
	client := testserver.Start(t).NewStranger()
	eTag := client.Get("/schedules").RequireStatus(http.StatusOK).Header.Get("ETag")

	client.Header = http.Header{"If-None-Match": {eTag}}
	assert.Empty(t, client.Get("/schedules").RequireStatus(http.StatusNotModified).Body)

	client.Header = http.Header{"If-None-Match": {`"outdated"`}}
	client.Get("/schedules").RequireStatus(http.StatusOK)
}
