// Package domain holds Sipdex's types and rules. It imports neither the router nor the ORM.
package domain

import (
	"errors"
	"fmt"
)

// Code is the stable identifier of an error's cause that API clients receive.
type Code string

// The error codes.
const (
	CodeInvalidRequest   Code = "invalid_request"
	CodeInvalidDeviceKey Code = "invalid_device_key"
	CodeInvalidBarcode   Code = "invalid_barcode"
	CodeInvalidTierList  Code = "invalid_tier_list"
	CodeWrongDeleteToken Code = "wrong_delete_token"
	CodeNotFound         Code = "not_found"
	CodeUnknownFlavor    Code = "unknown_flavor"
	CodeMethodNotAllowed Code = "method_not_allowed"
	CodeIncompleteBody   Code = "incomplete_body"
	CodeBodyTooLarge     Code = "body_too_large"
	CodeRateLimited      Code = "rate_limited"
	CodeInternal         Code = "internal_error"
	CodeUnavailable      Code = "unavailable"
)

// ErrUnavailable marks a temporary failure of the database. The request can be retried.
var ErrUnavailable = errors.New("database unavailable")

// Error is a failure whose message is safe to send to the client.
type Error struct {
	Code    Code
	Message string
}

func (e *Error) Error() string { return e.Message }

// Errorf returns an *Error with a formatted message.
func Errorf(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err wraps an *Error with the code.
func HasCode(err error, code Code) bool {
	domainErr, ok := errors.AsType[*Error](err)
	return ok && domainErr.Code == code
}

// NewUnknownFlavorError returns the error for a flavor id that is not in the catalog.
func NewUnknownFlavorError(flavorID string) error {
	return Errorf(CodeUnknownFlavor, "flavor %q is not in the catalog", flavorID)
}
