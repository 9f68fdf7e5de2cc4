// Package apperror defines the refusals that a user can read. Any other error is an internal fault.
package apperror

import "errors"

// Kind selects the HTTP status of a refusal.
type Kind int

const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedType
	KindRateLimited
	KindUnavailable
)

// Error is a refusal. Clients branch on Code and display Message and Fields.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  map[string]string
	Details map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// WithDetails returns a copy that carries data for the client, such as a new quote.
func (e *Error) WithDetails(details map[string]any) *Error {
	detailed := *e
	detailed.Details = details
	return &detailed
}

// HasCode reports whether err is or wraps a refusal with the given code.
func HasCode(err error, code string) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}

// NewInvalid refuses a request whose content breaks a rule.
func NewInvalid(code, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: message}
}

// NewInvalidFields refuses a request with one message for each invalid field.
func NewInvalidFields(fields map[string]string) *Error {
	refusal := NewInvalid("validation_failed", "Some details need fixing. Check them and try again.")
	refusal.Fields = fields
	return refusal
}

// NewInvalidField refuses a request with one invalid field, whose message is also the summary.
func NewInvalidField(field, message string) *Error {
	refusal := NewInvalidFields(map[string]string{field: message})
	refusal.Message = message
	return refusal
}

// NewUnauthenticated refuses a request that has no valid session.
func NewUnauthenticated(code, message string) *Error {
	return &Error{Kind: KindUnauthenticated, Code: code, Message: message}
}

// NewForbidden refuses an action that the actor's role does not allow.
func NewForbidden(code, message string) *Error {
	return &Error{Kind: KindForbidden, Code: code, Message: message}
}

// NewNotFound refuses a resource that is absent or belongs to another business.
func NewNotFound(message string) *Error {
	return &Error{Kind: KindNotFound, Code: "not_found", Message: message}
}

// NewConflict refuses an action that the resource's current state does not allow.
func NewConflict(code, message string) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// NewTooLarge refuses content above a size limit.
func NewTooLarge(code, message string) *Error {
	return &Error{Kind: KindTooLarge, Code: code, Message: message}
}

// NewUnsupportedType refuses content of an unsupported media type.
func NewUnsupportedType(code, message string) *Error {
	return &Error{Kind: KindUnsupportedType, Code: code, Message: message}
}

// NewRateLimited refuses a request above a rate limit.
func NewRateLimited(message string) *Error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message}
}

// NewUnavailable refuses a request whose outside system is unconfigured or unreachable.
func NewUnavailable(code, message string) *Error {
	return &Error{Kind: KindUnavailable, Code: code, Message: message}
}
