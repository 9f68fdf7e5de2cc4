package httpapi

import (
	"context"

	"billwren/internal/httpapi/openapi"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	if err := h.Auth.RequestCode(ctx, request.Body.Email, getCaller(ctx).clientIP); err != nil {
		return nil, err
	}
	return openapi.RequestSignInCode202Response{}, nil
}

func (h *handlers) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	user, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getCaller(ctx).clientIP)
	if err != nil {
		return nil, err
	}
	businesses, err := h.Accounts.ListUserBusinesses(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	token, err := h.Auth.CreateSession(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: convertUser(user), Businesses: convertSlice(businesses, convertBusiness)}, nil
}

func (h *handlers) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, getCaller(ctx).identity); err != nil {
		return nil, err
	}
	return openapi.SignOut204Response{}, nil
}
