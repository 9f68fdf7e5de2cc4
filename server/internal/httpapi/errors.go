package httpapi

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v3"

	"billwren/internal/apperror"
	"billwren/internal/httpapi/openapi"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         fiber.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedType: fiber.StatusUnsupportedMediaType,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	apperror.KindUnavailable:     fiber.StatusServiceUnavailable,
}

// writeError is the only place where an error becomes a response.
func writeError(c fiber.Ctx, err error) error {
	status, body := convertError(err)
	if retryAfterSeconds, ok := getValueOrZero(body.Details)["retryAfterSeconds"]; ok {
		c.Set(fiber.HeaderRetryAfter, fmt.Sprint(retryAfterSeconds))
	}
	return c.Status(status).JSON(body)
}

func convertError(err error) (int, openapi.Error) {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		body := openapi.Error{Code: refusal.Code, Message: refusal.Message}
		if len(refusal.Fields) > 0 {
			body.Fields = &refusal.Fields
		}
		if len(refusal.Details) > 0 {
			body.Details = &refusal.Details
		}
		return statusByKind[refusal.Kind], body
	}
	// A binding error's message quotes the submitted value, so only its status is used.
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < fiber.StatusInternalServerError {
		switch fiberError.Code {
		case fiber.StatusNotFound:
			return fiberError.Code, openapi.Error{Code: "not_found", Message: "We couldn't find that."}
		case fiber.StatusRequestEntityTooLarge:
			return fiberError.Code, openapi.Error{Code: "request_too_large", Message: "That's too large to send."}
		default:
			return fiberError.Code, openapi.Error{Code: "bad_request", Message: "We couldn't read that request. Update the app and try again."}
		}
	}
	return fiber.StatusInternalServerError, openapi.Error{Code: "internal_error", Message: "Something went wrong on our side. Try again in a moment."}
}
