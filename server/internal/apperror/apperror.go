// Package apperror defines the errors that a client may see, and maps their codes to HTTP statuses.
package apperror

import (
	"errors"
	"net/http"

	"tappet/server/internal/api"
)

// Error is a failure with a stable code. Message is sent to the client and logged, so it must
// hold no token, sign-in code, email address or note.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field is the invalid property, or empty.
	Field string
	// Limit is the value of the exceeded limit, or 0.
	Limit int
}

// New returns an Error without a field or a limit.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalidField returns an invalid_field Error for the JSON property named field.
func NewInvalidField(field, message string) *Error {
	return &Error{Code: api.ErrorCodeInvalidField, Message: message, Field: field}
}

// NewLimitExceeded returns an Error that names the exceeded limit.
func NewLimitExceeded(code api.ErrorCode, limit int, message string) *Error {
	return &Error{Code: code, Message: message, Limit: limit}
}

// NewNotFound returns a not_found Error. Another account's record gets the same one.
func NewNotFound(resourceName string) *Error {
	return New(api.ErrorCodeNotFound, resourceName+" not found")
}

// From returns the Error in the chain of err, or an internal_error that hides err.
func From(err error) *Error {
	if appError, isAppError := errors.AsType[*Error](err); isAppError {
		return appError
	}
	return New(api.ErrorCodeInternalError, "internal error")
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// ToAPI returns the wire format of the error.
func (e *Error) ToAPI() api.APIError {
	apiError := api.APIError{Code: e.Code, Message: e.Message}
	if e.Field != "" {
		apiError.Field = new(e.Field)
	}
	if e.Limit != 0 {
		apiError.Limit = new(e.Limit)
	}
	return apiError
}

// HTTPStatus returns the response status for the error's code. Only a session failure is a 401,
// because the app reads that status as "sign in again".
func (e *Error) HTTPStatus() int {
	switch e.Code {
	case api.ErrorCodeSessionExpired, api.ErrorCodeAccountDeleted:
		return http.StatusUnauthorized
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeCursorUnknown, api.ErrorCodeParentMissing, api.ErrorCodeRecordLimitReached:
		return http.StatusConflict
	case api.ErrorCodeBodyTooLarge, api.ErrorCodeTooManyChanges:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited, api.ErrorCodeCodeAttemptsExceeded, api.ErrorCodeAppointmentLimitReached:
		return http.StatusTooManyRequests
	case api.ErrorCodeMailUnavailable, api.ErrorCodeServiceUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	default:
		return http.StatusBadRequest
	}
}
