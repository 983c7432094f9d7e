// Package apperror defines the error type for failures that an API client can act on.
package apperror

import (
	"errors"
	"fmt"

	"frischweg.de/server/internal/apitypes"
)

// Error is sent to the client as it is. Any other error is logged, and sent only as a 5xx code.
type Error struct {
	Code    apitypes.ErrorCode
	Message string
	Details *apitypes.ErrorDetails
}

// New returns an Error with a formatted message.
func New(code apitypes.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFound returns the error for a resource that does not exist or has another owner.
func NewNotFound(resourceName string, id fmt.Stringer) *Error {
	return New(apitypes.ErrorCodeNotFound, "%s %s not found", resourceName, id)
}

// NewInvalidField returns a validation_failed error that names a request property.
func NewInvalidField(field, format string, args ...any) *Error {
	return New(apitypes.ErrorCodeValidationFailed, "%s: %s", field, fmt.Sprintf(format, args...)).WithField(field)
}

// WithDetails returns a copy of the error that carries details.
func (e *Error) WithDetails(details apitypes.ErrorDetails) *Error {
	return &Error{Code: e.Code, Message: e.Message, Details: &details}
}

// WithField returns a copy of the error that names the request property at fault.
func (e *Error) WithField(field string) *Error {
	return e.WithDetails(apitypes.ErrorDetails{Field: &field})
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code apitypes.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
