// Package apierror defines the errors that reach API clients.
package apierror

import (
	"errors"
	"net/http"

	"gorm.io/gorm"
)

// Error is a failure that a client may see. It marshals as RFC 9457 problem details.
type Error struct {
	Status int    `json:"status"`
	Code   string `json:"code"`
	Title  string `json:"title"`
	Detail string `json:"detail"`
	Field  string `json:"field,omitempty"`
}

// Errors that every resource shares. Wrap them with %w to add context for the log.
var (
	ErrUnauthorized = New(http.StatusUnauthorized, "unauthorized", "Sign in to continue.")
	ErrForbidden    = New(http.StatusForbidden, "forbidden", "You don't have permission to do this.")
	ErrNotFound     = New(http.StatusNotFound, "not_found", "This is no longer available.")
	ErrTooLarge     = New(http.StatusRequestEntityTooLarge, "too_large", "The request is larger than the server accepts.")
	ErrInternal     = New(http.StatusInternalServerError, "internal", "The server ran into a problem. Try again.")
)

// New returns an error with a stable code and a detail that is shown to the user.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Title: http.StatusText(status), Detail: detail}
}

// NewInvalid returns a 400 error about one request field.
func NewInvalid(field, detail string) *Error {
	invalid := New(http.StatusBadRequest, "invalid_request", detail)
	invalid.Field = field
	return invalid
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// Convert returns what a client may see of err. An unexpected error becomes ErrInternal.
func Convert(err error) *Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return ErrTooLarge
	}
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	return convertDatabaseError(err)
}
