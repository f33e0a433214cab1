// Package apperror defines the errors that the API reports to its clients.
// Any other error is internal: it is logged and its text is withheld.
package apperror

import (
	"errors"
	"net/http"
	"time"
)

// CodeInvalidRequest is the code of every error that is described by its field errors.
const CodeInvalidRequest = "invalid_request"

// Error is an expected failure with a stable code and a message for the user.
type Error struct {
	Status  int
	Code    string
	Message string
	// FieldErrors holds one sentence per invalid field, by the field's dotted path.
	FieldErrors map[string]string
	// RetryAfter is zero unless the same request can succeed later.
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Is matches errors by code, so errors.Is works on copies of a sentinel error.
func (e *Error) Is(target error) bool { return GetCode(target) == e.Code }

// WithField returns a copy of the error whose message is also the error of field.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.FieldErrors = map[string]string{field: e.Message}
	return &result
}

// GetCode returns the code of err, or "" for nil and for an internal error.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

// New returns an error with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// Invalid reports malformed input (400).
func Invalid(code, message string) *Error { return New(http.StatusBadRequest, code, message) }

// InvalidField reports one malformed field (400).
func InvalidField(field, message string) *Error {
	return Invalid(CodeInvalidRequest, message).WithField(field)
}

// Unauthenticated reports missing or wrong credentials (401).
func Unauthenticated(code, message string) *Error {
	return New(http.StatusUnauthorized, code, message)
}

// Forbidden reports an action that this user may not take (403).
func Forbidden(code, message string) *Error { return New(http.StatusForbidden, code, message) }

// NotFound reports a resource that does not exist or belongs to another user (404).
func NotFound(code, message string) *Error { return New(http.StatusNotFound, code, message) }

// Conflict reports a request that contradicts the stored state (409).
func Conflict(code, message string) *Error { return New(http.StatusConflict, code, message) }

// Unprocessable reports well-formed input that breaks a rule (422).
func Unprocessable(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// RateLimited reports a request that is accepted again after retryAfter (429).
func RateLimited(code, message string, retryAfter time.Duration) *Error {
	return &Error{Status: http.StatusTooManyRequests, Code: code, Message: message, RetryAfter: retryAfter}
}

// Unavailable reports a dependency that is not ready (503).
func Unavailable(code, message string) *Error {
	return New(http.StatusServiceUnavailable, code, message)
}
