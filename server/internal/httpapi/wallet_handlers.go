package httpapi

import (
	"context"

	"billwren/internal/httpapi/openapi"
	"billwren/internal/wallet"
)

func (h *handlers) GetWallet(ctx context.Context, _ openapi.GetWalletRequestObject) (openapi.GetWalletResponseObject, error) {
	response, err := h.buildWalletResponse(ctx)
	return openapi.GetWallet200JSONResponse{WalletJSONResponse: response}, err
}

func (h *handlers) UpdateLowBalanceAlert(ctx context.Context, request openapi.UpdateLowBalanceAlertRequestObject) (openapi.UpdateLowBalanceAlertResponseObject, error) {
	body := request.Body
	settings := wallet.AlertSettings{ThresholdCents: body.LowThresholdCents, SendPush: body.LowAlertPush, SendEmail: body.LowAlertEmail}
	if err := h.Wallets.UpdateAlertSettings(ctx, getActor(ctx), settings); err != nil {
		return nil, err
	}
	response, err := h.buildWalletResponse(ctx)
	return openapi.UpdateLowBalanceAlert200JSONResponse{WalletJSONResponse: response}, err
}

func (h *handlers) UpdateAutoRefill(ctx context.Context, request openapi.UpdateAutoRefillRequestObject) (openapi.UpdateAutoRefillResponseObject, error) {
	body := request.Body
	settings := wallet.RefillSettings{
		IsOn: body.AutoRefillOn, TriggerCents: body.RefillTriggerCents, AmountCents: body.RefillAmountCents, CardID: body.RefillCardId,
	}
	if err := h.Wallets.UpdateRefillSettings(ctx, getActor(ctx), settings); err != nil {
		return nil, err
	}
	response, err := h.buildWalletResponse(ctx)
	return openapi.UpdateAutoRefill200JSONResponse{WalletJSONResponse: response}, err
}

func (h *handlers) ListDailyBalances(ctx context.Context, request openapi.ListDailyBalancesRequestObject) (openapi.ListDailyBalancesResponseObject, error) {
	balances, err := h.Wallets.ListDailyBalances(ctx, getActor(ctx).BusinessID, int(request.Params.Range))
	if err != nil {
		return nil, err
	}
	return openapi.ListDailyBalances200JSONResponse{Items: convertSlice(balances, convertDailyBalance)}, nil
}

func (h *handlers) ListLedgerEntries(ctx context.Context, request openapi.ListLedgerEntriesRequestObject) (openapi.ListLedgerEntriesResponseObject, error) {
	page, err := h.Wallets.ListEntries(ctx, getActor(ctx).BusinessID, buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListLedgerEntries200JSONResponse{Items: convertSlice(page.Items, convertLedgerEntry), NextCursor: page.NextCursor}, nil
}

func (h *handlers) buildWalletResponse(ctx context.Context) (openapi.WalletJSONResponse, error) {
	summary, err := h.Wallets.GetSummary(ctx, getActor(ctx).BusinessID)
	if err != nil {
		return openapi.WalletJSONResponse{}, err
	}
	forecast, err := h.getForecast(ctx, summary.Wallet)
	if err != nil {
		return openapi.WalletJSONResponse{}, err
	}
	return openapi.WalletJSONResponse{
		BusinessId:         summary.BusinessID,
		CurrentDate:        string(summary.CurrentDate),
		BalanceCents:       summary.BalanceCents,
		PendingCents:       summary.PendingCents,
		WeekChangeCents:    summary.Week.GetChangeCents(),
		MonthChangeCents:   summary.Month.GetChangeCents(),
		Week:               convertPeriodTotals(summary.Week),
		Month:              convertPeriodTotals(summary.Month),
		Forecast:           forecast,
		LowThresholdCents:  summary.LowThresholdCents,
		LowAlertPush:       summary.LowAlertPush,
		LowAlertEmail:      summary.LowAlertEmail,
		AutoRefillOn:       summary.AutoRefillOn,
		RefillTriggerCents: summary.RefillTriggerCents,
		RefillAmountCents:  summary.RefillAmountCents,
		RefillCardId:       summary.RefillCardID,
		AreCardsAvailable:  h.Topups.AreCardsAvailable(),
	}, nil
}

func convertPeriodTotals(totals wallet.PeriodTotals) openapi.PeriodTotals {
	return openapi.PeriodTotals{StartDate: string(totals.StartDate), InCents: totals.InCents, OutCents: totals.OutCents}
}

func convertDailyBalance(balance wallet.DailyBalance) openapi.DailyBalance {
	return openapi.DailyBalance{Date: string(balance.Date), ClosingCents: balance.ClosingCents}
}

func convertLedgerEntry(entry wallet.Entry) openapi.LedgerEntry {
	converted := openapi.LedgerEntry{
		Id:                entry.ID,
		Type:              openapi.LedgerEntryType(entry.Type),
		Status:            openapi.LedgerEntryStatus(entry.Status),
		AmountCents:       entry.AmountCents,
		BalanceAfterCents: entry.BalanceAfterCents,
		Date:              string(entry.GetDate()),
		CreatedAt:         entry.CreatedAt,
		SettledAt:         entry.SettledAt,
		PaymentId:         entry.PaymentID,
		Description:       entry.Description,
		FailureReason:     entry.FailureReason,
	}
	if entry.Payee != "" {
		converted.PayeeName = &entry.Payee
	}
	return converted
}
