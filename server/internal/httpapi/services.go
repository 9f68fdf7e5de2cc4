package httpapi

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"billwren/internal/account"
	"billwren/internal/auth"
	"billwren/internal/calendar"
	"billwren/internal/deletion"
	"billwren/internal/forecast"
	"billwren/internal/invoice"
	"billwren/internal/notification"
	"billwren/internal/payment"
	"billwren/internal/topup"
	"billwren/internal/wallet"
)

// Services holds what the handlers call.
type Services struct {
	DB               *gorm.DB
	Clock            clockwork.Clock
	Logger           *slog.Logger
	BusinessCalendar *calendar.BusinessCalendar

	Accounts      *account.Service
	Auth          *auth.Service
	Notifications *notification.Service
	Wallets       *wallet.Service
	Invoices      *invoice.Service
	Topups        *topup.Service
	Payments      *payment.Service
	Forecasts     *forecast.Service
	Deletions     *deletion.Service
}
