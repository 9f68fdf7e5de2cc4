package httpapi

import (
	"context"

	"billwren/internal/httpapi/openapi"
)

func (h *handlers) ListInstalmentPlans(ctx context.Context, request openapi.ListInstalmentPlansRequestObject) (openapi.ListInstalmentPlansResponseObject, error) {
	businessID, params := getActor(ctx).BusinessID, request.Params
	listPlans := h.Payments.ListUpcomingPlans
	if getValueOrZero(params.Status) == openapi.ListInstalmentPlansParamsStatusCompleted {
		listPlans = h.Payments.ListCompletedPlans
	}
	page, err := listPlans(ctx, businessID, buildPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	dueSoonCents, err := h.Payments.SumInstalmentsDueSoon(ctx, businessID)
	if err != nil {
		return nil, err
	}
	return openapi.ListInstalmentPlans200JSONResponse{
		Items: convertSlice(page.Items, convertInstalmentPlan), NextCursor: page.NextCursor, DueIn30DaysCents: dueSoonCents,
	}, nil
}

func (h *handlers) ListNextInstalments(ctx context.Context, _ openapi.ListNextInstalmentsRequestObject) (openapi.ListNextInstalmentsResponseObject, error) {
	instalments, err := h.Payments.ListNextInstalments(ctx, getActor(ctx).BusinessID)
	if err != nil {
		return nil, err
	}
	return openapi.ListNextInstalments200JSONResponse{Items: convertSlice(instalments, convertNextInstalment)}, nil
}

func (h *handlers) PayInstalment(ctx context.Context, request openapi.PayInstalmentRequestObject) (openapi.PayInstalmentResponseObject, error) {
	result, err := h.Payments.PayInstalment(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.PayInstalment200JSONResponse{DebitResultJSONResponse: convertDebitResult(result)}, nil
}

func (h *handlers) PayRemainingInstalments(ctx context.Context, request openapi.PayRemainingInstalmentsRequestObject) (openapi.PayRemainingInstalmentsResponseObject, error) {
	result, err := h.Payments.PayRemaining(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id, request.Body.AmountCents)
	if err != nil {
		return nil, err
	}
	return openapi.PayRemainingInstalments200JSONResponse{DebitResultJSONResponse: convertDebitResult(result)}, nil
}
