package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/apperror"
)

// logRequest logs the route pattern, never the URL, which can hold a share token.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error_code", string(apperror.From(lastError.Err).Code)))
			hasClientDisconnected := c.Request.Context().Err() != nil
			if c.Writer.Status() >= http.StatusInternalServerError && !hasClientDisconnected {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func setSecurityHeaders(isHTTPS bool) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Referrer-Policy", "no-referrer")
		if isHTTPS {
			c.Header("Strict-Transport-Security", "max-age=31536000")
		}
	}
}

// forbidCaching sets the default for API responses. A handler can replace it.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
