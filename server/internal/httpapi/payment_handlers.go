package httpapi

import (
	"context"
	"errors"

	"billwren/internal/apperror"
	"billwren/internal/calendar"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
)

func (h *handlers) CreatePaymentQuote(ctx context.Context, request openapi.CreatePaymentQuoteRequestObject) (openapi.CreatePaymentQuoteResponseObject, error) {
	body := request.Body
	options, err := parsePaymentOptions(body.Mode, body.TermDays, body.FirstDate)
	if err != nil {
		return nil, err
	}
	quote, err := h.Payments.QuotePayment(ctx, getActor(ctx).BusinessID, body.InvoiceId, options)
	if err != nil {
		return nil, err
	}
	return openapi.CreatePaymentQuote200JSONResponse(h.convertQuote(quote)), nil
}

func (h *handlers) ListPayments(ctx context.Context, request openapi.ListPaymentsRequestObject) (openapi.ListPaymentsResponseObject, error) {
	params := request.Params
	filter := payment.Filter{State: (*payment.State)(params.State), Search: getValueOrZero(params.Search)}
	page, err := h.Payments.ListPayments(ctx, getActor(ctx).BusinessID, filter, buildPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListPayments200JSONResponse{Items: convertSlice(page.Items, convertPaymentSummary), NextCursor: page.NextCursor}, nil
}

func (h *handlers) GetPayment(ctx context.Context, request openapi.GetPaymentRequestObject) (openapi.GetPaymentResponseObject, error) {
	response, err := h.buildPaymentResponse(h.Payments.GetPayment(ctx, getActor(ctx).BusinessID, request.Id))
	return openapi.GetPayment200JSONResponse{PaymentJSONResponse: response}, err
}

func (h *handlers) CreatePayment(ctx context.Context, request openapi.CreatePaymentRequestObject) (openapi.CreatePaymentResponseObject, error) {
	body := request.Body
	options, err := parsePaymentOptions(body.Mode, body.TermDays, &body.FirstDate)
	if err != nil {
		return nil, err
	}
	response, err := h.buildPaymentResponse(h.Payments.CreatePayment(ctx, getActor(ctx), request.Params.IdempotencyKey, payment.CreateRequest{
		InvoiceID: body.InvoiceId,
		Options:   options,
		Confirmation: payment.Confirmation{
			InvoiceVersion: body.InvoiceVersion, TotalCents: body.TotalCents,
			AcknowledgesBankChange: getValueOrZero(body.AcknowledgesBankChange),
		},
		IsDraft: getValueOrZero(body.IsDraft),
	}))
	return openapi.CreatePayment201JSONResponse{PaymentJSONResponse: response}, err
}

func (h *handlers) ConfirmPayment(ctx context.Context, request openapi.ConfirmPaymentRequestObject) (openapi.ConfirmPaymentResponseObject, error) {
	confirmation := payment.Confirmation{
		InvoiceVersion: request.Body.InvoiceVersion, TotalCents: request.Body.TotalCents,
		AcknowledgesBankChange: getValueOrZero(request.Body.AcknowledgesBankChange),
	}
	response, err := h.buildPaymentResponse(h.Payments.ConfirmPayment(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id, confirmation))
	return openapi.ConfirmPayment200JSONResponse{PaymentJSONResponse: response}, err
}

func (h *handlers) CancelPayment(ctx context.Context, request openapi.CancelPaymentRequestObject) (openapi.CancelPaymentResponseObject, error) {
	response, err := h.buildPaymentResponse(h.Payments.CancelPayment(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id))
	return openapi.CancelPayment200JSONResponse{PaymentJSONResponse: response}, err
}

func (h *handlers) GetPaymentDateQuote(ctx context.Context, request openapi.GetPaymentDateQuoteRequestObject) (openapi.GetPaymentDateQuoteResponseObject, error) {
	date, err := parseDebitDate("date", request.Params.Date)
	if err != nil {
		return nil, err
	}
	quote, err := h.Payments.QuoteDate(ctx, getActor(ctx).BusinessID, request.Id, date)
	if err != nil {
		return nil, err
	}
	return openapi.GetPaymentDateQuote200JSONResponse(convertDateQuote(quote)), nil
}

func (h *handlers) ReschedulePayment(ctx context.Context, request openapi.ReschedulePaymentRequestObject) (openapi.ReschedulePaymentResponseObject, error) {
	firstDate, err := parseDebitDate("firstDate", &request.Body.FirstDate)
	if err != nil {
		return nil, err
	}
	response, err := h.buildPaymentResponse(h.Payments.ReschedulePayment(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id, *firstDate))
	return openapi.ReschedulePayment200JSONResponse{PaymentJSONResponse: response}, err
}

func (h *handlers) RetryPayment(ctx context.Context, request openapi.RetryPaymentRequestObject) (openapi.RetryPaymentResponseObject, error) {
	body := getValueOrZero(request.Body)
	date, err := parseDebitDate("date", body.Date)
	if err != nil {
		return nil, err
	}
	retry := payment.RetryRequest{
		Date: date, BSB: body.Bsb, AccountNumber: body.AccountNumber, AcknowledgesBankChange: getValueOrZero(body.AcknowledgesBankChange),
	}
	response, err := h.buildPaymentResponse(h.Payments.RetryPayment(ctx, getActor(ctx), request.Params.IdempotencyKey, request.Id, retry))
	return openapi.RetryPayment200JSONResponse{PaymentJSONResponse: response}, err
}

// buildPaymentResponse converts the result of a service method that returns a payment.
func (h *handlers) buildPaymentResponse(detail payment.Detail, err error) (openapi.PaymentJSONResponse, error) {
	if changed, ok := errors.AsType[*payment.QuoteChangedError](err); ok {
		err = apperror.NewConflict("quote_changed", "The invoice or its total has changed. Check the new details, then confirm.").
			WithDetails(map[string]any{"quote": h.convertQuote(changed.Quote)})
	}
	if err != nil {
		return openapi.PaymentJSONResponse{}, err
	}
	return openapi.PaymentJSONResponse(convertPayment(detail)), nil
}

func parsePaymentOptions(mode openapi.PaymentMode, termDays *openapi.TermDays, firstDate *string) (payment.Options, error) {
	date, err := parseDebitDate("firstDate", firstDate)
	return payment.Options{Mode: payment.Mode(mode), TermDays: (*int)(termDays), FirstDate: date}, err
}

// parseDebitDate returns nil for an absent date.
func parseDebitDate(field string, text *string) (*calendar.Date, error) {
	if text == nil {
		return nil, nil
	}
	date, err := calendar.ParseDate(*text)
	if err != nil {
		return nil, apperror.NewInvalidField(field, "Choose a valid date.")
	}
	return &date, nil
}
