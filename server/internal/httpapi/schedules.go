package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
)

// GetScheduleCatalog serves the catalog unless the client's copy is current.
func (s *Server) GetScheduleCatalog(c *gin.Context, params api.GetScheduleCatalogParams) {
	c.Header("ETag", s.Catalog.ETag)
	// The header may be a list, and compression turns a tag into its weak form, W/"...".
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, s.Catalog.ETag) {
		c.Status(http.StatusNotModified)
		return
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", s.Catalog.Body)
}
