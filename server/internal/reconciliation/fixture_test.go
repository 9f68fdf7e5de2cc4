package reconciliation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"billwren/dev/fakebank"
	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/payment"
	"billwren/internal/topup"
)

const inFull = 0

// createConsistentLedger returns a server, at 06:00 on Wednesday 17 February 2027, with rows of every kind that a
// check reads. Each payment's invoice number describes it.
func createConsistentLedger(t *testing.T) *harness.Harness {
	h, processor := harness.StartWithProcessor(t)
	bank := h.NewBank()
	owner, overdueOwner, closingOwner := h.CreateBusiness(10_000_00), h.CreateBusiness(400_00), h.CreateBusiness(70_00)
	pay := func(client *harness.Client, invoiceNumber, accountNumber string, termDays int, firstDate string) {
		fields := harness.BuildInvoiceFields(1000_01)
		fields.SupplierName, fields.InvoiceNumber, fields.AccountNumber = invoiceNumber, invoiceNumber, accountNumber
		client.PayInvoice(fields, termDays, firstDate)
	}
	topUp := func() {
		owner.Post("/topups", map[string]any{"amountCents": 200_00, "paymentToken": fakeprocessor.TokenVisa}).RequireStatus(http.StatusCreated)
		h.DrainOutbox()
	}

	topUp()
	_, err := h.App.Topups.RecordTransfer(t.Context(), topup.TransferNotice{
		TransactionID: "T1", VirtualAccount: owner.Business.VirtualAccount, Reference: owner.Business.TransferReference, AmountCents: 50_00,
	})
	require.NoError(t, err)
	_, err = h.App.Payments.WithdrawBalance(t.Context(), closingOwner.Business.ID, payment.BankAccount{Name: "Sam", BSB: "062000", Number: "100000"})
	require.NoError(t, err)
	pay(owner, "paid", "100001", inFull, "2027-01-18")
	pay(owner, "plan", "100002", 90, "2027-01-18")
	pay(owner, "rejected", "100003", 60, "2027-01-18")
	pay(owner, "scheduled", "100004", inFull, "2027-03-01")
	pay(overdueOwner, "overdue", "100005", 90, "2027-01-18")
	owner.PostPaymentAction(owner.SchedulePayment(30_00, inFull, "2027-01-18").Id, "cancel", nil).RequireStatus(http.StatusOK)
	bank.SetOutcome("100003", fakebank.OutcomeReject)
	h.RunDebitsOn("2027-01-18")
	bank.AnswerPayouts()

	h.RunDebitsOn(fixtureDate)
	bank.SetOutcome("100006", fakebank.OutcomeTimeout)
	pay(owner, "unanswered", "100006", inFull, string(fixtureDate))
	bank.AnswerPayouts()
	pay(owner, "unexported", "100007", inFull, string(fixtureDate))
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryHeld})
	topUp()
	owner.Upload("/invoices", "invoice.pdf", harness.BuildInvoicePDF("INV-1"), nil).RequireStatus(http.StatusCreated)
	return h
}

const fixtureDate calendar.Date = "2027-02-17"
