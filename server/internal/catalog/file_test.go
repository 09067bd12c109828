package catalog

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const kilometersPerMile = 1.609344

func readEmbeddedFiles(t *testing.T) []scheduleFile {
	t.Helper()
	files, err := readFiles(embeddedFiles)
	require.NoError(t, err)
	require.NotEmpty(t, files)
	return files
}

func TestEveryFileIsValidAndHasItsOwnID(t *testing.T) {
	modelsByID := map[string]string{}
	for _, file := range readEmbeddedFiles(t) {
		assert.NotContains(t, modelsByID, file.ID.String(), file.Model)
		modelsByID[file.ID.String()] = file.Model
	}
}

func TestNoTwoFilesCoverTheSameModelYearAndMarket(t *testing.T) {
	coverage := map[string]bool{}
	for _, file := range readEmbeddedFiles(t) {
		if file.YearFrom == nil {
			continue
		}
		market := ""
		if file.Market != nil {
			market = *file.Market
		}
		for year := *file.YearFrom; year <= *file.YearTo; year++ {
			key := fmt.Sprintf("%s %s %d %s", file.Make, file.Model, year, market)
			assert.False(t, coverage[key], key)
			coverage[key] = true
		}
	}
}

// Manuals round each unit independently, but a larger gap is a transcription error.
func TestMilesAndKilometersAgreeWithinTenPercent(t *testing.T) {
	for _, file := range readEmbeddedFiles(t) {
		for _, job := range file.Jobs {
			pairs := [][2]*int{{job.IntervalMiles, job.IntervalKilometers}, {job.FirstAtMiles, job.FirstAtKilometers}}
			for _, pair := range pairs {
				if miles, kilometers := pair[0], pair[1]; miles != nil && kilometers != nil {
					assert.InEpsilon(
						t,
						float64(*miles)*kilometersPerMile,
						*kilometers,
						0.1,
						"%s %s",
						file.Model,
						job.Key,
					)
				}
			}
		}
	}
}

func TestNoFileMixesDistanceAndHours(t *testing.T) {
	for _, file := range readEmbeddedFiles(t) {
		hasHours := slices.ContainsFunc(file.Jobs, func(job jobFile) bool { return job.IntervalHours != nil })
		hasDistance := slices.ContainsFunc(file.Jobs, func(job jobFile) bool {
			return job.IntervalMiles != nil || job.IntervalKilometers != nil
		})
		assert.NotEqual(t, hasHours, hasDistance, file.Model)
	}
}

func TestInvalidFileIsRejectedByName(t *testing.T) {
	const path = "schedules/yamaha-mt-07-2021.json"
	content, err := embeddedFiles.ReadFile(path)
	require.NoError(t, err)

	cases := map[string]struct{ original, replacement, expectedError string }{
		"misspelled field":   {`"intervalMiles"`, `"intervalMile"`, "intervalMile"},
		"zero interval":      {`"intervalMonths": 6`, `"intervalMonths": 0`, "IntervalMonths"},
		"repeated key":       {`"oil_filter"`, `"engine_oil"`, "unique"},
		"no figure":          {`, "intervalMonths": 48`, ``, "brake_hoses_replace"},
		"reversed years":     {`"yearTo": 2021`, `"yearTo": 2020`, "YearTo"},
		"one year missing":   {`"yearTo": 2021`, `"yearTo": null`, "YearTo"},
		"unknown market":     {`"US"`, `"America"`, "Market"},
		"no pages in source": {`"7-3 to 7-9"`, `""`, "Pages"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			invalidContent := strings.Replace(string(content), testCase.original, testCase.replacement, 1)

			_, err := readFiles(fstest.MapFS{path: {Data: []byte(invalidContent)}})

			require.ErrorContains(t, err, path)
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
