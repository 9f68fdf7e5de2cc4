package seed

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"

	"billwren/dev/fakebank"
	"billwren/internal/calendar"
	"billwren/internal/invoice"
	"billwren/internal/payment"
)

const (
	firstInvoiceNumber = 2031
	paymentTermDays    = 21
	// gstDivisor takes the 10% GST out of an amount that includes it.
	gstDivisor = 11
)

// receiveInvoice uploads a generated PDF, waits for its extraction, and brings it to its outcome.
func (r *replay) receiveInvoice(ctx context.Context, customer *customer, seedInvoice Invoice) error {
	supplier, exists := r.suppliers[seedInvoice.Supplier]
	if !exists {
		return fmt.Errorf("unknown supplier name=%q", seedInvoice.Supplier)
	}
	r.advanceClock()
	today := calendar.ConvertToDate(r.Clock.Now())
	fields := r.buildFields(supplier, seedInvoice, today)
	content, err := renderInvoice(supplier, customer.Business, fields, today)
	if err != nil {
		return err
	}
	uploaded, err := r.App.Invoices.UploadInvoice(ctx, customer.owner, rand.Text(), invoice.Upload{Source: invoice.SourceUpload, Content: content})
	if err != nil {
		return err
	}
	if err := r.App.Worker.DrainOutbox(ctx); err != nil || seedInvoice.Outcome == outcomeWaiting {
		return err
	}
	r.advanceClock()
	reviewed, err := r.App.Payments.ReviewInvoice(ctx, customer.owner, uploaded.ID, invoice.Review{Fields: fields})
	if err != nil {
		return err
	}
	return r.payInvoice(ctx, customer, reviewed, seedInvoice, today.AddDays(seedInvoice.PayAfterDays))
}

func (r *replay) buildFields(supplier Supplier, seedInvoice Invoice, today calendar.Date) invoice.Fields {
	r.invoiceCounts[supplier.Name] += 3 + r.random.IntN(20)
	amountCents := r.varyAmount(seedInvoice.Recurrence)
	return invoice.Fields{
		SupplierName:  supplier.Name,
		SupplierABN:   &supplier.ABN,
		BSB:           cmp.Or(seedInvoice.BSB, supplier.BSB),
		AccountNumber: cmp.Or(seedInvoice.AccountNumber, supplier.AccountNumber),
		InvoiceNumber: fmt.Sprint(supplier.InvoicePrefix, firstInvoiceNumber+r.invoiceCounts[supplier.Name]),
		AmountCents:   amountCents,
		GSTCents:      new((amountCents + gstDivisor/2) / gstDivisor),
		DueDate:       new(today.AddDays(paymentTermDays)),
	}
}

func (r *replay) payInvoice(ctx context.Context, customer *customer, reviewed invoice.Invoice, seedInvoice Invoice, firstDate calendar.Date) error {
	options := payment.Options{Mode: payment.ModeFull, TermDays: seedInvoice.TermDays, FirstDate: &firstDate}
	if seedInvoice.TermDays != nil {
		options.Mode = payment.ModeInstalments
	}
	quote, err := r.App.Payments.QuotePayment(ctx, customer.stored.ID, reviewed.ID, options)
	if err != nil {
		return err
	}
	created, err := r.App.Payments.CreatePayment(ctx, customer.owner, rand.Text(), payment.CreateRequest{
		InvoiceID: reviewed.ID, Options: options, IsDraft: seedInvoice.Outcome == outcomeDraft,
		Confirmation: payment.Confirmation{InvoiceVersion: quote.InvoiceVersion, TotalCents: quote.PrincipalCents + quote.FeeCents},
	})
	if err != nil {
		return err
	}
	switch seedInvoice.Outcome {
	case outcomeRejected:
		r.Bank.SetOutcome(reviewed.AccountNumber, fakebank.OutcomeReject)
	case outcomeCancelled:
		r.advanceClock()
		if _, err := r.App.Payments.CancelPayment(ctx, customer.owner, rand.Text(), created.ID); err != nil {
			return err
		}
		_, err = r.App.Invoices.MarkInvoicePaidExternally(ctx, customer.owner, reviewed.ID)
	}
	return err
}
