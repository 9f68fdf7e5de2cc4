package app

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"time"

	"billwren/internal/forecast"
	"billwren/internal/inboundmail"
	"billwren/internal/invoice"
	"billwren/internal/topup"
	"billwren/internal/wallet"
	"billwren/internal/worker"
)

func (a *App) wireIntake() error {
	a.wireInvoices()
	a.wireTopups()
	a.Forecasts = forecast.NewService(a.DB, a.Clock, a.BusinessCalendar, a.Wallets, a.Payments)
	a.Worker.RegisterPeriodicTask("update shortfall notifications", 5*time.Minute, a.Forecasts.UpdateShortfallNotifications)
	return nil
}

func (a *App) wireInvoices() {
	a.Invoices = invoice.NewService(a.DB, a.Clock, a.Storage)
	a.Worker.RegisterHandler(invoice.KindExtractInvoice, worker.QueueExtraction, a.Invoices.ExtractInvoice)
	a.Worker.RegisterHandler(invoice.KindImportAttachment, worker.QueueExtraction, a.Invoices.ImportAttachment)
	if a.Config.InboundSMTPAddress == "" {
		return
	}
	a.addListener(func(ctx context.Context) error {
		listener, err := net.Listen("tcp", a.Config.InboundSMTPAddress)
		if err != nil {
			return fmt.Errorf("cannot listen (%w): stop the other program or change INBOUND_SMTP_ADDRESS", err)
		}
		return a.ServeInboundMail(ctx, listener)
	})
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

// ServeInboundMail accepts emailed invoices on listener until ctx ends, and closes it.
func (a *App) ServeInboundMail(ctx context.Context, listener net.Listener) error {
	server := inboundmail.Server{DB: a.DB, Invoices: a.Invoices, Logger: a.Logger, Domain: a.Config.InboundEmailDomain}
	if a.Config.InboundSMTPCertificateFile != "" {
		certificate, err := tls.LoadX509KeyPair(a.Config.InboundSMTPCertificateFile, a.Config.InboundSMTPKeyFile)
		if err != nil {
			_ = listener.Close()
			return fmt.Errorf("cannot load INBOUND_SMTP_CERTIFICATE_FILE and INBOUND_SMTP_KEY_FILE: %w", err)
		}
		server.TLSConfig = &tls.Config{Certificates: []tls.Certificate{certificate}}
	}
	return server.Serve(ctx, listener)
}
