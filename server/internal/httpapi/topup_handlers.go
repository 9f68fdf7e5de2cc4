package httpapi

import (
	"context"
	"io"

	"billwren/internal/httpapi/openapi"
	"billwren/internal/topup"
)

func (h *handlers) CreateTopup(ctx context.Context, request openapi.CreateTopupRequestObject) (openapi.CreateTopupResponseObject, error) {
	entry, err := h.Topups.CreateTopup(ctx, getActor(ctx), request.Params.IdempotencyKey, topup.Request{
		AmountCents:  request.Body.AmountCents,
		PaymentToken: getValueOrZero(request.Body.PaymentToken),
		CardID:       request.Body.CardId,
		SaveCard:     getValueOrZero(request.Body.SaveCard),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateTopup201JSONResponse{LedgerEntryJSONResponse: openapi.LedgerEntryJSONResponse(convertLedgerEntry(entry))}, nil
}

func (h *handlers) GetTopup(ctx context.Context, request openapi.GetTopupRequestObject) (openapi.GetTopupResponseObject, error) {
	entry, err := h.Topups.GetTopup(ctx, getActor(ctx), request.Id)
	if err != nil {
		return nil, err
	}
	return openapi.GetTopup200JSONResponse{LedgerEntryJSONResponse: openapi.LedgerEntryJSONResponse(convertLedgerEntry(entry))}, nil
}

func (h *handlers) ListCards(ctx context.Context, _ openapi.ListCardsRequestObject) (openapi.ListCardsResponseObject, error) {
	cards, err := h.Topups.ListCards(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListCards200JSONResponse{Items: convertSlice(cards, convertCard)}, nil
}

func (h *handlers) CreateCard(ctx context.Context, request openapi.CreateCardRequestObject) (openapi.CreateCardResponseObject, error) {
	card, err := h.Topups.CreateCard(ctx, getActor(ctx), request.Body.PaymentToken)
	if err != nil {
		return nil, err
	}
	return openapi.CreateCard201JSONResponse(convertCard(card)), nil
}

func (h *handlers) DeleteCard(ctx context.Context, request openapi.DeleteCardRequestObject) (openapi.DeleteCardResponseObject, error) {
	if err := h.Topups.RemoveCard(ctx, getActor(ctx), request.Id); err != nil {
		return nil, err
	}
	return openapi.DeleteCard204Response{}, nil
}

func (h *handlers) ReceiveCardProcessorEvent(ctx context.Context, request openapi.ReceiveCardProcessorEventRequestObject) (openapi.ReceiveCardProcessorEventResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.Topups.ReceiveProcessorEvent(ctx, topup.SignedRequest{Signature: getValueOrZero(request.Params.XSignature), Body: body}); err != nil {
		return nil, err
	}
	return openapi.ReceiveCardProcessorEvent204Response{}, nil
}

func (h *handlers) ReceiveBankTransfer(ctx context.Context, request openapi.ReceiveBankTransferRequestObject) (openapi.ReceiveBankTransferResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.Topups.ReceiveTransferEvent(ctx, topup.SignedRequest{Signature: getValueOrZero(request.Params.XSignature), Body: body}); err != nil {
		return nil, err
	}
	return openapi.ReceiveBankTransfer204Response{}, nil
}

func convertCard(card topup.Card) openapi.Card {
	return openapi.Card{Id: card.ID, Brand: card.Brand, Last4: card.Last4, Expiry: card.Expiry}
}
