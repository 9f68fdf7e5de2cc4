package httpapi

import (
	"billwren/internal/forecast"
	"billwren/internal/invoice"
	"billwren/internal/topup"
)

// IntakeServices holds the services that take in invoices and funds.
type IntakeServices struct {
	Invoices  *invoice.Service
	Topups    *topup.Service
	Forecasts *forecast.Service
}
