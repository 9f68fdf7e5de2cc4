package httpapi

import (
	"context"

	"billwren/internal/deletion"
	"billwren/internal/httpapi/openapi"
)

func (h *handlers) ListDeletionRequests(ctx context.Context, _ openapi.ListDeletionRequestsRequestObject) (openapi.ListDeletionRequestsResponseObject, error) {
	requests, err := h.Deletions.ListRequests(ctx, getCaller(ctx).identity.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.ListDeletionRequests200JSONResponse{Items: convertSlice(requests, convertDeletionRequest)}, nil
}

func (h *handlers) CreateDeletionRequest(ctx context.Context, _ openapi.CreateDeletionRequestRequestObject) (openapi.CreateDeletionRequestResponseObject, error) {
	request, err := h.Deletions.CreateRequest(ctx, getCaller(ctx).identity.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.CreateDeletionRequest201JSONResponse(convertDeletionRequest(request)), nil
}

func convertDeletionRequest(request deletion.Request) openapi.DeletionRequest {
	return openapi.DeletionRequest{
		Id:            request.ID,
		Status:        openapi.DeletionRequestStatus(request.Status),
		BlockedReason: request.BlockedReason,
		CreatedAt:     request.CreatedAt,
	}
}
