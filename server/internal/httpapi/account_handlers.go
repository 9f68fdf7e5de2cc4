package httpapi

import (
	"context"

	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func (h *handlers) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getCaller(ctx).identity.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse{UserJSONResponse: openapi.UserJSONResponse(convertUser(user))}, nil
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request openapi.UpdateCurrentUserRequestObject) (openapi.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.SetBiometricEnabled(ctx, getCaller(ctx).identity.UserID, request.Body.BiometricEnabled)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCurrentUser200JSONResponse{UserJSONResponse: openapi.UserJSONResponse(convertUser(user))}, nil
}

func (h *handlers) UpdatePushToken(ctx context.Context, request openapi.UpdatePushTokenRequestObject) (openapi.UpdatePushTokenResponseObject, error) {
	if err := h.Auth.SetPushToken(ctx, getCaller(ctx).identity, request.Body.PushToken, string(request.Body.Platform)); err != nil {
		return nil, err
	}
	return openapi.UpdatePushToken204Response{}, nil
}

func (h *handlers) ListBusinesses(ctx context.Context, _ openapi.ListBusinessesRequestObject) (openapi.ListBusinessesResponseObject, error) {
	businesses, err := h.Accounts.ListUserBusinesses(ctx, getCaller(ctx).identity.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.ListBusinesses200JSONResponse{Items: convertSlice(businesses, convertBusiness)}, nil
}

func convertUser(user account.User) openapi.User {
	return openapi.User{Id: user.ID, Email: getValueOrZero(user.Email), BiometricEnabled: user.BiometricEnabled, CreatedAt: user.CreatedAt}
}

func convertBusiness(business account.BusinessSummary) openapi.Business {
	return openapi.Business{
		Id:                business.ID,
		Name:              business.Name,
		Abn:               business.ABN,
		Role:              openapi.Role(business.Role),
		BalanceCents:      business.BalanceCents,
		InboundEmail:      business.InboundEmail,
		VirtualBsb:        business.VirtualBSB,
		VirtualAccount:    business.VirtualAccount,
		TransferReference: business.TransferReference,
	}
}
