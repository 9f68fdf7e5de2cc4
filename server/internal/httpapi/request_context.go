package httpapi

import (
	"context"

	"github.com/google/uuid"

	"billwren/internal/account"
	"billwren/internal/auth"
	"billwren/internal/database"
)

type callerKey struct{}

// caller is what the guard established about a request. Fields that its operation does not need are zero.
type caller struct {
	clientIP   string
	token      string
	identity   auth.Identity
	businessID uuid.UUID
}

func getCaller(ctx context.Context) caller {
	requestCaller, _ := ctx.Value(callerKey{}).(caller)
	return requestCaller
}

// getActor returns the member who calls an operation that has the X-Business-Id header.
func getActor(ctx context.Context) account.Actor {
	requestCaller := getCaller(ctx)
	return account.Actor{UserID: requestCaller.identity.UserID, BusinessID: requestCaller.businessID, Role: requestCaller.identity.Role}
}

func buildPageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: getValueOrZero(cursor), Limit: getValueOrZero(limit)}
}

// getValueOrZero reads an optional request field.
func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// convertSlice converts each element. The result is never nil, so it is encoded as [] and not null.
func convertSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}
