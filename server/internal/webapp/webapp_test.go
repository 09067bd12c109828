package webapp_test

import (
	"net/http"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
)

const scriptPath = "/_expo/static/js/web/index-3f2a.js"

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

func startBrowser(t *testing.T) testserver.Client {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"outside.txt":               {Data: []byte("outside")},
		"web/index.html":            {Data: []byte("index")},
		"web/sw.js":                 {Data: []byte("worker")},
		"web/assets/icons.91bc.ttf": {Data: []byte("font")},
		"web" + scriptPath:          {Data: []byte("plain")},
		"web" + scriptPath + ".br":  {Data: []byte("brotli")},
		"web" + scriptPath + ".gz":  {Data: []byte("gzip")},
	}))
	browser := testserver.Start(t, func(setup *testserver.Setup) { setup.Config.WebDirectory = directory + "/web" }).
		NewStranger()
	browser.Header = http.Header{"Accept-Encoding": {"identity"}}
	return browser
}

func TestAppURLsGetTheIndexPage(t *testing.T) {
	browser := startBrowser(t)

	for _, path := range []string{
		"/", "/index.html", "/garage/6f1c/history?search=oil", "/shops/", "/settings", "/history/abc", "/appointments",
	} {
		response := browser.Get(path).RequireStatus(http.StatusOK)
		assert.Equal(t, "index", string(response.Body), path)
		assert.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"), path)
	}
}

func TestNavigationToAURLWithADotGetsTheIndexPage(t *testing.T) {
	browser := startBrowser(t)
	browser.Header.Set("Accept", "text/html,*/*")

	assert.Equal(t, "index", string(browser.Get("/history/abc.").Body))
}

func TestMissingFilesAreNotFound(t *testing.T) {
	browser := startBrowser(t)

	for _, path := range []string{
		"/_expo/static/js/web/old-1a2b.js", "/assets/missing", "/robots.txt", "/../outside.txt", "/%2e%2e/outside.txt",
	} {
		response := browser.Get(path)
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		assert.NotContains(t, response.Header.Get("Cache-Control"), "immutable", path)
	}
}

func TestPostToAnAppURLIsNotFound(t *testing.T) {
	startBrowser(t).Post("/garage", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyHashedFilesAreCachedWithoutRevalidation(t *testing.T) {
	browser := startBrowser(t)

	for path, expected := range map[string]string{
		scriptPath:               "public, max-age=31536000, immutable",
		"/assets/icons.91bc.ttf": "public, max-age=31536000, immutable",
		"/":                      "no-cache",
		"/garage":                "no-cache",
		"/sw.js":                 "no-cache",
	} {
		assert.Equal(t, expected, browser.Get(path).RequireStatus(http.StatusOK).Header.Get("Cache-Control"), path)
	}
}

func TestUnchangedIndexPageIsNotSentAgain(t *testing.T) {
	browser := startBrowser(t)

	browser.Header.Set("If-None-Match", browser.Get("/").Header.Get("ETag"))

	browser.Get("/").RequireStatus(http.StatusNotModified)
}

func TestBestAcceptedPrecompressedFileIsServed(t *testing.T) {
	browser := startBrowser(t)

	for acceptEncoding, expected := range map[string][2]string{
		"gzip, deflate, br": {"br", "brotli"},
		"gzip":              {"gzip", "gzip"},
		"br;q=0, gzip":      {"gzip", "gzip"},
		"identity":          {"", "plain"},
	} {
		browser.Header.Set("Accept-Encoding", acceptEncoding)
		response := browser.Get(scriptPath)
		assert.Equal(
			t,
			expected,
			[2]string{response.Header.Get("Content-Encoding"), string(response.Body)},
			acceptEncoding,
		)
		assert.Contains(t, response.Header.Get("Content-Type"), "javascript")
		assert.Equal(t, "Accept-Encoding", response.Header.Get("Vary"))
	}
}

func TestHistoryPageIsNotCachedIndexedOrReferred(t *testing.T) {
	header := startBrowser(t).Get("/history/abc").Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestPageHasSecurityHeaders(t *testing.T) {
	header := startBrowser(t).Get("/").Header

	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'self';")
	assert.Contains(t, header.Get("Content-Security-Policy"), "wss://tappet.test")
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "max-age=31536000", header.Get("Strict-Transport-Security"))
}
