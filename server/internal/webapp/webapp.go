// Package webapp serves the exported single-page web app.
package webapp

import (
	"fmt"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"strings"
)

const indexFileName = "index.html"

// The names of the files in these directories contain a hash of their content.
var hashedDirectories = []string{"_expo/static/", "assets/"}

// precompressedVariants lists the sibling files that the build writes, best first.
var precompressedVariants = []struct{ encoding, suffix string }{{"br", ".br"}, {"gzip", ".gz"}}

// Go's built-in table lacks these types, and a minimal container has no /etc/mime.types.
var extraContentTypes = map[string]string{".ttf": "font/ttf", ".webmanifest": "application/manifest+json"}

// App serves one exported web app.
type App struct {
	files                 fs.FS
	contentSecurityPolicy string
}

// New returns the App for files, which browsers reach at the origin publicURL.
func New(files fs.FS, publicURL string) *App {
	// Cross-Origin-Opener-Policy is left unset, since it would detach the Google sign-in popup.
	directives := []string{
		"default-src 'self'",
		// react-native-web and the print preview, whose srcdoc inherits this policy, use inline styles.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data: blob:",
		// Older Safari versions do not count a WebSocket as 'self'.
		"connect-src 'self' blob: " + strings.Replace(publicURL, "http", "ws", 1),
		"frame-src 'self' blob:",
		"frame-ancestors 'self'",
		"object-src 'none'",
		"base-uri 'none'",
		"form-action 'self'",
	}
	return &App{files: files, contentSecurityPolicy: strings.Join(directives, "; ")}
}

// Serve responds with the requested file, or with index.html for a URL of the app's router. It
// returns false, having written nothing, when the request is for neither.
func (a *App) Serve(writer http.ResponseWriter, request *http.Request) bool {
	if request.Method != http.MethodGet && request.Method != http.MethodHead {
		return false
	}
	name := strings.TrimPrefix(path.Clean(request.URL.Path), "/")
	if !a.hasFile(name) && isAppURL(name, request) {
		name = indexFileName
	}
	if !a.hasFile(name) {
		return false
	}

	header := writer.Header()
	header.Set("Content-Security-Policy", a.contentSecurityPolicy)
	switch {
	case strings.HasPrefix(request.URL.Path, "/history/"):
		ForbidCachingAndIndexing(header)
	case isHashed(name):
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	default:
		header.Set("Cache-Control", "no-cache")
	}
	a.serveBestEncoding(writer, request, name)
	return true
}

// ForbidCachingAndIndexing sets the headers of a response whose URL holds a secret token.
func ForbidCachingAndIndexing(header http.Header) {
	header.Set("Cache-Control", "no-store")
	header.Set("X-Robots-Tag", "noindex, nofollow")
}

func (a *App) serveBestEncoding(writer http.ResponseWriter, request *http.Request, name string) {
	header := writer.Header()
	header.Set("Content-Type", getContentType(name))
	header.Add("Vary", "Accept-Encoding")
	for _, variant := range precompressedVariants {
		if acceptsEncoding(request, variant.encoding) && a.hasFile(name+variant.suffix) {
			header.Set("Content-Encoding", variant.encoding)
			name += variant.suffix
			break
		}
	}
	// Last-Modified alone would answer 304 after a rollback to an older build.
	if info, err := fs.Stat(a.files, name); err == nil {
		header.Set("ETag", fmt.Sprintf(`"%x-%x"`, info.ModTime().UnixNano(), info.Size()))
	}
	// ServeFileFS redirects some URL paths, such as /index.html, unless it sees the root.
	rootRequest := request.Clone(request.Context())
	rootRequest.URL.Path = "/"
	http.ServeFileFS(writer, rootRequest, a.files, name)
}

func (a *App) hasFile(name string) bool {
	info, err := fs.Stat(a.files, name)
	return err == nil && info.Mode().IsRegular()
}

// isAppURL excludes missing files: HTML in place of a script would be cached as that script.
func isAppURL(name string, request *http.Request) bool {
	isNavigation := strings.Contains(request.Header.Get("Accept"), "text/html")
	return !isHashed(name) && (isNavigation || path.Ext(name) == "")
}

func isHashed(name string) bool {
	for _, directory := range hashedDirectories {
		if strings.HasPrefix(name, directory) {
			return true
		}
	}
	return false
}

func getContentType(name string) string {
	extension := path.Ext(name)
	if contentType, isExtra := extraContentTypes[extension]; isExtra {
		return contentType
	}
	if contentType := mime.TypeByExtension(extension); contentType != "" {
		return contentType
	}
	return "application/octet-stream"
}

func acceptsEncoding(request *http.Request, encoding string) bool {
	for item := range strings.SplitSeq(request.Header.Get("Accept-Encoding"), ",") {
		name, parameters, err := mime.ParseMediaType(item)
		if err == nil && name == encoding {
			return parameters["q"] != "0"
		}
	}
	return false
}
