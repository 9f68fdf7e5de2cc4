package harness

import (
	"crypto/rand"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/dev/fakebank"
	"billwren/internal/calendar"
	"billwren/internal/database"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/payment"
	"billwren/internal/wallet"
)

// The supplier of the invoices that BuildInvoiceFields makes.
const (
	SupplierName          = "Harbour Finch Pty Ltd"
	SupplierBSB           = "062000"
	SupplierAccountNumber = "00123456"
)

// BuildInvoiceFields returns a valid invoice with a unique number.
func BuildInvoiceFields(amountCents int64) openapi.InvoiceFields {
	return openapi.InvoiceFields{
		SupplierName: SupplierName, Bsb: SupplierBSB, AccountNumber: SupplierAccountNumber,
		InvoiceNumber: "INV-" + rand.Text()[:8], AmountCents: amountCents,
	}
}

// CreateInvoice enters an invoice manually, which makes it ready to pay.
func (c *Client) CreateInvoice(fields openapi.InvoiceFields) openapi.Invoice {
	c.t.Helper()
	return Decode[openapi.Invoice](c.Post("/invoices", fields), http.StatusCreated)
}

// BuildPaymentOptions returns the body of a quote request. A termDays of 0 pays in full.
func BuildPaymentOptions(invoiceID uuid.UUID, termDays int, firstDate string) map[string]any {
	options := map[string]any{"invoiceId": invoiceID, "mode": "full", "firstDate": firstDate}
	if termDays != 0 {
		options["mode"], options["termDays"] = "instalments", termDays
	}
	return options
}

// GetQuote returns the quote for options.
func (c *Client) GetQuote(options map[string]any) openapi.PaymentQuote {
	c.t.Helper()
	return Decode[openapi.PaymentQuote](c.Post("/payment-quotes", options), http.StatusOK)
}

// BuildConfirmation quotes an invoice, and returns the body of the POST /payments that accepts the quote.
func (c *Client) BuildConfirmation(invoiceID uuid.UUID, termDays int, firstDate string) map[string]any {
	c.t.Helper()
	body := BuildPaymentOptions(invoiceID, termDays, firstDate)
	quote := c.GetQuote(body)
	body["invoiceVersion"], body["totalCents"] = quote.InvoiceVersion, quote.TotalCents
	return body
}

// PayInvoice enters, quotes and confirms an invoice. A termDays of 0 pays in full.
func (c *Client) PayInvoice(fields openapi.InvoiceFields, termDays int, firstDate string) openapi.Payment {
	c.t.Helper()
	body := c.BuildConfirmation(c.CreateInvoice(fields).Id, termDays, firstDate)
	return Decode[openapi.Payment](c.Post("/payments", body), http.StatusCreated)
}

// SchedulePayment is PayInvoice for the default supplier.
func (c *Client) SchedulePayment(amountCents int64, termDays int, firstDate string) openapi.Payment {
	c.t.Helper()
	return c.PayInvoice(BuildInvoiceFields(amountCents), termDays, firstDate)
}

// GetPayment returns the payment's current state.
func (c *Client) GetPayment(paymentID uuid.UUID) openapi.Payment {
	c.t.Helper()
	return Decode[openapi.Payment](c.Get("/payments/"+paymentID.String()), http.StatusOK)
}

// PostPaymentAction sends POST /payments/{id}/{action}.
func (c *Client) PostPaymentAction(paymentID uuid.UUID, action string, body any) *Response {
	c.t.Helper()
	return c.Post("/payments/"+paymentID.String()+"/"+action, body)
}

// PayInstalment sends Pay now.
func (c *Client) PayInstalment(instalment openapi.Instalment) *Response {
	c.t.Helper()
	return c.Post("/instalments/"+instalment.Id.String()+"/pay", nil)
}

// GetWallet returns the wallet's current state.
func (c *Client) GetWallet() openapi.Wallet {
	c.t.Helper()
	return Decode[openapi.Wallet](c.Get("/wallet"), http.StatusOK)
}

// ListLedgerEntries returns the newest 100 entries, newest first.
func (c *Client) ListLedgerEntries() []openapi.LedgerEntry {
	c.t.Helper()
	return Decode[openapi.ListLedgerEntries200JSONResponse](c.Get("/ledger-entries?limit=100"), http.StatusOK).Items
}

// ListNotificationsOfKind returns those of the newest 100 notifications that have the given kind, newest first.
func (c *Client) ListNotificationsOfKind(kind openapi.NotificationKind) []openapi.Notification {
	c.t.Helper()
	var matching []openapi.Notification
	for _, item := range Decode[openapi.ListNotifications200JSONResponse](c.Get("/notifications?limit=100"), http.StatusOK).Items {
		if item.Kind == kind {
			matching = append(matching, item)
		}
	}
	return matching
}

// CreditWallet credits a bank transfer to client's business now.
func (h *Harness) CreditWallet(client *Client, amountCents int64) {
	h.t.Helper()
	require.NoError(h.t, h.App.DB.Transaction(func(tx *gorm.DB) error {
		_, err := h.App.Wallets.CreditBankTransfer(tx, client.Business.ID, wallet.BankTransfer{ID: database.NewID(), AmountCents: amountCents})
		return err
	}))
}

// RunDebitsOn moves the clock to the debit hour of date, and runs all due work.
func (h *Harness) RunDebitsOn(date calendar.Date) {
	h.t.Helper()
	h.SetTime(date.StartOfHour(payment.DebitHour))
	h.RunDueWork()
}

// Bank is a fake bank whose errors fail the test.
type Bank struct {
	*fakebank.Bank
	h *Harness
}

// NewBank returns a bank that accepts every payout. It acts only when AnswerPayouts is called.
func (h *Harness) NewBank() Bank {
	return Bank{fakebank.New(h.App.Payments), h}
}

// AnswerPayouts exports the pending payouts and applies the bank's outcome to them.
func (b Bank) AnswerPayouts() {
	b.h.t.Helper()
	require.NoError(b.h.t, b.ProcessPayouts(b.h.t.Context()))
}

// RunConcurrently starts every task at the same moment, and waits for all of them.
func RunConcurrently(tasks ...func()) {
	var group sync.WaitGroup
	start := make(chan struct{})
	for _, task := range tasks {
		group.Go(func() {
			<-start
			task()
		})
	}
	close(start)
	group.Wait()
}
