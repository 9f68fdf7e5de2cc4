package httpapi

import (
	"context"

	"billwren/internal/httpapi/openapi"
	"billwren/internal/wallet"
)

func (h *handlers) getForecast(ctx context.Context, currentWallet wallet.Wallet) (openapi.Forecast, error) {
	forecast, err := h.Forecasts.GetForecast(ctx, currentWallet)
	if err != nil {
		return openapi.Forecast{}, err
	}
	converted := openapi.Forecast{ScheduledCents: forecast.ScheduledCents}
	if shortfall := forecast.Shortfall; shortfall != nil {
		converted.Shortfall = &openapi.Shortfall{
			PaymentId:      shortfall.Debit.PaymentID,
			SupplierName:   shortfall.Debit.SupplierName,
			Date:           string(shortfall.Debit.DueDate),
			ShortfallCents: shortfall.ShortfallCents,
		}
	}
	return converted, nil
}
