package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

const maxBodySize = 4 << 20

var errBodyTooLarge = apperror.NewLimitExceeded(
	api.ErrorCodeBodyTooLarge,
	maxBodySize,
	"the request body exceeds 4 MiB",
)

func limitBody(c *gin.Context) {
	if c.Request.ContentLength > maxBodySize {
		abortWithError(c, errBodyTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodySize)
}

// bindJSON decodes the request body into target. On failure it aborts the request and returns false.
func bindJSON(c *gin.Context, target any) bool {
	body, err := io.ReadAll(c.Request.Body)
	if err == nil {
		err = json.Unmarshal(body, target)
	}
	if err != nil {
		abortWithError(c, classifyBodyError(err))
	}
	return err == nil
}

func classifyBodyError(err error) *apperror.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return apperror.NewInvalidField(typeError.Field, typeError.Field+" has the wrong JSON type")
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "the request body is not JSON of the documented shape")
}
