package httpapi

import (
	"context"
	"time"

	"billwren/internal/apperror"
	"billwren/internal/httpapi/openapi"
)

const healthTimeout = 3 * time.Second

func (h *handlers) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if !h.isReady(ctx) {
		return nil, apperror.NewUnavailable("unavailable", "Billwren is unavailable right now. Try again in a moment.")
	}
	return openapi.GetHealth200Response{}, nil
}

func (h *handlers) HeadHealth(ctx context.Context, _ openapi.HeadHealthRequestObject) (openapi.HeadHealthResponseObject, error) {
	if !h.isReady(ctx) {
		return openapi.HeadHealth503Response{}, nil
	}
	return openapi.HeadHealth200Response{}, nil
}

// isReady depends on PostgreSQL alone: the outbox holds work while Redis or mail is away.
func (h *handlers) isReady(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	return h.DB.WithContext(ctx).Exec("SELECT 1").Error == nil
}
