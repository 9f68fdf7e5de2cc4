package app

import (
	"context"
	"fmt"
	"time"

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
	"billwren/internal/worker"
)

// wireServices builds each service after those that it uses. RunDueWork runs the periodic tasks in this order.
func (a *App) wireServices() error {
	a.wireAccounts()
	a.wireNotifications()
	if err := a.wirePayments(); err != nil {
		return err
	}
	a.wireInvoices()
	a.wireTopups()
	a.Forecasts = forecast.NewService(a.DB, a.Clock, a.BusinessCalendar, a.Wallets, a.Payments)
	a.Worker.RegisterPeriodicTask("update shortfall notifications", 5*time.Minute, a.Forecasts.UpdateShortfallNotifications)
	a.Deletions = deletion.NewService(a.DB, a.Clock, a.Mail, a.Wallets)
	a.Worker.RegisterPeriodicTask("process deletion requests", time.Minute, a.Deletions.ProcessRequests)
	return nil
}

func (a *App) wireAccounts() {
	a.Accounts = account.NewService(a.DB)
	a.Auth = auth.NewService(a.DB, a.Clock, a.Mail, a.Config.Auth)
	a.Worker.RegisterHandler(auth.OutboxKindSendCode, worker.QueueSignIn, a.Auth.SendCode)
	a.Worker.RegisterPeriodicTask("delete expired sign-in rows", 10*time.Minute, a.Auth.DeleteExpiredRows)
}

func (a *App) wireNotifications() {
	var pushSender notification.PushSender
	if a.Config.Push.GatewayURL != "" {
		pushSender = notification.NewGorushSender(a.Config.Push)
	}
	a.Notifications = notification.NewService(a.DB, a.Clock, a.Mail, pushSender)
	a.Worker.RegisterHandler(notification.OutboxKindPush, worker.QueueDefault, a.Notifications.DeliverPush)
	a.Worker.RegisterHandler(notification.OutboxKindEmail, worker.QueueDefault, a.Notifications.DeliverEmail)
}

func (a *App) wirePayments() error {
	var extraHolidays []calendar.Date
	for _, text := range a.Config.ExtraHolidays {
		date, err := calendar.ParseDate(text)
		if err != nil {
			return fmt.Errorf("EXTRA_HOLIDAYS must be dates separated by commas: %w", err)
		}
		extraHolidays = append(extraHolidays, date)
	}
	a.BusinessCalendar = calendar.NewBusinessCalendar(extraHolidays)
	a.Wallets = wallet.NewService(a.DB, a.Clock)
	a.Payments = payment.NewService(a.DB, a.Clock, a.Wallets, a.BusinessCalendar, a.Config.InstalmentFeePercent)
	a.Worker.RegisterPeriodicTask("start deferred refills", time.Minute, a.Wallets.StartDeferredRefills)
	a.Worker.RegisterPeriodicTask("run due debits", time.Minute, a.runDueDebits)
	a.Worker.RegisterPeriodicTask("remind overdue plans", time.Minute, a.Payments.RemindOverduePlans)
	return nil
}

func (a *App) runDueDebits(ctx context.Context) error {
	result, err := a.Payments.RunDueDebits(ctx)
	if result != (payment.RunResult{}) {
		a.Logger.InfoContext(ctx, "debit run finished", "paid_count", result.PaidCount, "failed_count", result.FailedCount)
	}
	return err
}

func (a *App) wireInvoices() {
	a.Invoices = invoice.NewService(a.DB, a.Clock, a.Storage)
	a.Worker.RegisterHandler(invoice.KindExtractInvoice, worker.QueueExtraction, a.Invoices.ExtractInvoice)
	a.Worker.RegisterHandler(invoice.KindImportAttachment, worker.QueueExtraction, a.Invoices.ImportAttachment)
	a.Worker.RegisterHandler(invoice.KindCompleteEmail, worker.QueueExtraction, a.Invoices.CompleteEmail)
}

func (a *App) wireTopups() {
	integrations := topup.Integrations{BankWebhookSecret: a.Config.BankWebhookSecret}
	if a.Config.CardProcessorURL != "" {
		integrations.Processor = topup.NewCardProcessor(a.Config.CardProcessorURL, a.Config.CardProcessorAPIKey, a.Config.CardProcessorTimeout)
		integrations.ProcessorWebhookSecret = a.Config.CardProcessorWebhookSecret
	}
	a.Topups = topup.NewService(a.DB, a.Clock, a.Logger, a.Wallets, integrations)
	a.Worker.RegisterHandler(topup.KindSubmitCharge, worker.QueueDefault, a.Topups.SubmitCharge)
	a.Worker.RegisterHandler(topup.KindRevokeCard, worker.QueueDefault, a.Topups.RevokeCard)
	a.Worker.RegisterHandler(wallet.KindChargeRefill, worker.QueueDefault, a.Topups.ChargeRefill)
	a.Worker.RegisterPeriodicTask("poll stale charges", time.Minute, a.Topups.PollStaleCharges)
}
