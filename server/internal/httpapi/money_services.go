package httpapi

import (
	"billwren/internal/calendar"
	"billwren/internal/payment"
	"billwren/internal/wallet"
)

// MoneyServices holds the services that move money.
type MoneyServices struct {
	BusinessCalendar *calendar.BusinessCalendar
	Wallets          *wallet.Service
	Payments         *payment.Service
}
