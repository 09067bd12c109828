package catalog

import (
	"encoding/json"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func TestLoadReturnsEveryFigureOfEveryFile(t *testing.T) {
	var expected api.ScheduleCatalog
	for position, file := range readEmbeddedFiles(t) {
		expected.Templates = append(expected.Templates, newTemplateRow(file, position).toAPI())
	}

	catalog, err := Load(t.Context(), testdb.Open(t))
	require.NoError(t, err)

	var actual api.ScheduleCatalog
	require.NoError(t, json.Unmarshal(catalog.Body, &actual))
	assert.Equal(t, expected, actual)
}

func TestLoadOmitsMaintainerNotes(t *testing.T) {
	catalog, err := Load(t.Context(), testdb.Open(t))
	require.NoError(t, err)

	for _, file := range readEmbeddedFiles(t) {
		if file.MaintainerNote != "" {
			assert.NotContains(t, string(catalog.Body), file.MaintainerNote)
		}
	}
}

func TestInstancesThatLoadTogetherGetTheSameETag(t *testing.T) {
	db := testdb.Open(t)
	catalogs := make([]*Catalog, 3)
	loadErrors := make([]error, len(catalogs))

	var group sync.WaitGroup
	for index := range catalogs {
		group.Go(func() { catalogs[index], loadErrors[index] = Load(t.Context(), db) })
	}
	group.Wait()

	for index, catalog := range catalogs {
		require.NoError(t, loadErrors[index])
		assert.Equal(t, catalogs[0].ETag, catalog.ETag)
	}
}

func TestLoadRestoresChangedRows(t *testing.T) {
	db := testdb.Open(t)
	expected, err := Load(t.Context(), db)
	require.NoError(t, err)
	require.NoError(t, db.Exec("UPDATE template_jobs SET interval_months = 1").Error)

	actual, err := Load(t.Context(), db)

	require.NoError(t, err)
	assert.Equal(t, expected.ETag, actual.ETag)
}
