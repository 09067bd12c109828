package apperror_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
)

func TestFromFindsAWrappedError(t *testing.T) {
	expected := apperror.NewNotFound("bike")

	assert.Same(t, expected, apperror.From(fmt.Errorf("create link: %w", expected)))
}

func TestFromHidesAnUnexpectedError(t *testing.T) {
	actual := apperror.From(errors.New(`relation "users" does not exist`))

	assert.Equal(t, api.APIError{Code: api.ErrorCodeInternalError, Message: "internal error"}, actual.ToAPI())
	assert.Equal(t, http.StatusInternalServerError, actual.HTTPStatus())
}

func TestToAPINamesTheFieldAndTheLimit(t *testing.T) {
	appError := apperror.Error{Code: api.ErrorCodeInvalidField, Message: "too long", Field: "name", Limit: 200}

	expected := api.APIError{Code: api.ErrorCodeInvalidField, Message: "too long", Field: new("name"), Limit: new(200)}
	assert.Equal(t, expected, appError.ToAPI())
}
