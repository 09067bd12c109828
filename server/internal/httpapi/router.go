package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

// A smaller response fits in one packet, so compressing it would save no time.
const minCompressedBodySize = 1400

// RouterOptions holds the settings that depend on the network around the server.
type RouterOptions struct {
	// TrustedProxies lists the addresses whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// IsAllowedOrigin enables CORS for the origins that it accepts. It is nil in production,
	// where the web app has the same origin as the API.
	IsAllowedOrigin func(origin string) bool
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for the API and the web app.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}

	router.Use(logRequest(server.Logger), setSecurityHeaders(strings.HasPrefix(server.PublicURL, "https:")))
	if options.IsAllowedOrigin != nil {
		router.Use(cors.New(cors.Config{
			AllowOriginFunc: options.IsAllowedOrigin,
			AllowMethods: []string{
				http.MethodGet,
				http.MethodPost,
				http.MethodPut,
				http.MethodPatch,
				http.MethodDelete,
			},
			AllowHeaders:  []string{"Authorization", "Content-Type", "If-None-Match"},
			ExposeHeaders: []string{"ETag"},
			MaxAge:        time.Hour,
		}))
	}
	router.NoRoute(writeErrors, server.serveWebApp)

	operations := router.Group("",
		writeErrors,
		recoverPanic,
		forbidCaching,
		server.authenticate,
		limitBody,
	)
	api.RegisterHandlersWithOptions(operations, server, api.GinServerOptions{ErrorHandler: abortWithParameterError})
	// Uptime monitors send HEAD, which the web app would answer even without a database.
	router.HEAD("/healthz", writeErrors, server.GetHealth)

	// The web app's files are precompressed, so only JSON is compressed here.
	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.MinSize(minCompressedBodySize),
		// A stateless compressor holds no tables while a response waits for a slow network.
		gzhttp.CompressionLevel(gzip.StatelessCompression),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}

func (s *Server) serveWebApp(c *gin.Context) {
	if !s.WebApp.Serve(c.Writer, c.Request) {
		abortWithError(c, apperror.NewNotFound("route"))
	}
}

// abortWithParameterError drops the binding error, whose text quotes the parameter's value.
func abortWithParameterError(c *gin.Context, _ error, _ int) {
	abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "a path, query or header parameter is malformed"))
}
