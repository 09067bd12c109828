package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/database"
)

var errDatabaseUnavailable = apperror.New(api.ErrorCodeServiceUnavailable, "the database does not answer")

// respond writes body as a 200 JSON response, unless err is set.
func respond(c *gin.Context, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

// respondNoContent writes a 204 response, unless err is set.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// abortWithError ends the request and leaves its response to writeErrors.
func abortWithError(c *gin.Context, err error) {
	if database.IsUnavailable(err) {
		err = errors.Join(err, errDatabaseUnavailable)
	}
	_ = c.Error(err)
	c.Abort()
}

// writeErrors is the only function that turns an error into a response.
func writeErrors(c *gin.Context) {
	c.Next()
	if lastError := c.Errors.Last(); lastError != nil && !c.Writer.Written() {
		appError := apperror.From(lastError.Err)
		c.JSON(appError.HTTPStatus(), api.ErrorResponse{Error: appError.ToAPI()})
	}
}

// recoverPanic has no writer, because Gin's own report would print the URL.
var recoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
})
