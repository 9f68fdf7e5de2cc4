package simulation

import (
	"crypto/rand"
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"billwren/internal/account"
	"billwren/internal/calendar"
	"billwren/internal/invoice"
	"billwren/internal/payment"
)

var accountNumbers = []string{"100001", "100002", "100003", "100004", "100005", "100006"}

// drawDate returns a date that is usually soon, and sometimes at or beyond a limit.
func (s *simulation) drawDate() date {
	if s.drawChance(15) {
		return s.getToday().addDays(pickElement(s.random, []int{-1, 7, 8, 60, 61}))
	}
	return s.getToday().addDays(pickElement(s.random, []int{0, 0, 1, s.random.IntN(8), s.random.IntN(30)}))
}

func (s *simulation) createPayment(b *business) {
	// Some invoices grow with the balance, so that funds keep running short, and some equal it or exceed it by a cent.
	principalCents := 1_00 + s.random.Int64N(pickElement(s.random, []int64{10_00, 1000_00, 4000_00, 1 + min(b.balanceCents*3/2, 900_000_00)}))
	termDays, firstDate, isDraft := pickElement(s.random, []int{0, 0, 30, 60, 90, 120}), s.drawDate(), s.drawChance(15)
	if b.balanceCents >= 1_00 && b.balanceCents < 900_000_00 && s.drawChance(10) {
		principalCents, termDays, firstDate = b.balanceCents+s.random.Int64N(2), 0, s.getToday()
	}
	model := newModelPayment(b.modelBusiness, principalCents, termDays, firstDate)
	model.reference, model.accountNumber = fmt.Sprint("INV-", len(s.paymentsByReference)), pickElement(s.random, accountNumbers)
	payable, err := s.h.App.Invoices.CreateManualInvoice(s.t.Context(), b.viewer, rand.Text(), invoice.Fields{
		SupplierName: "Supplier " + model.accountNumber, BSB: "062000", AccountNumber: model.accountNumber,
		InvoiceNumber: model.reference, AmountCents: principalCents,
	})
	require.NoError(s.t, err)
	tracked := &trackedPayment{modelPayment: model, invoiceVersion: payable.Version}
	request := payment.CreateRequest{
		InvoiceID: payable.ID, IsDraft: isDraft, Confirmation: tracked.buildConfirmation(),
		Options: payment.Options{Mode: payment.ModeFull, FirstDate: new(calendar.Date(firstDate))},
	}
	if model.isPlan {
		request.Mode, request.TermDays = payment.ModeInstalments, &termDays
	}

	var created payment.Detail
	actor := s.drawActor(b)
	isAccepted := s.sendRequestAs(actor, isDraft || actor == b.owner, func() bool {
		if !firstDate.isWithinDays(s.h.Clock.Now(), 60) || (!isDraft && !model.confirmDraft()) {
			return false
		}
		b.payments = append(b.payments, model)
		if actor == b.viewer {
			b.notificationCounts["review_needed"]++
		}
		model.debitIfDue()
		return true
	}, func(actor account.Actor, key string) (err error) {
		created, err = s.h.App.Payments.CreatePayment(s.t.Context(), actor, key, request)
		return err
	})
	if !isAccepted {
		return
	}
	tracked.id = created.ID
	s.paymentsByReference[model.reference] = tracked
	s.comparePayment(b, tracked)
}

// buildConfirmation carries the model's total, so the server refuses it if its fee differs.
func (p *trackedPayment) buildConfirmation() payment.Confirmation {
	return payment.Confirmation{InvoiceVersion: p.invoiceVersion, TotalCents: sumCents(p.instalments), AcknowledgesBankChange: true}
}

// changePayment calls change with a payment that is usually one for which isSuitable is true, and sometimes any.
func (s *simulation) changePayment(b *business, isSuitable func(*modelPayment) bool, change func(*trackedPayment)) {
	candidates := slices.DeleteFunc(slices.Clone(b.payments), func(p *modelPayment) bool { return !isSuitable(p) })
	if len(candidates) == 0 || s.drawChance(15) {
		candidates = b.payments
	}
	if len(candidates) > 0 {
		p := s.paymentsByReference[pickElement(s.random, candidates).reference]
		change(p)
		s.comparePayment(b, p)
	}
}

func (s *simulation) confirmDraft(b *business) {
	s.changePayment(b, func(p *modelPayment) bool { return p.state == "draft" }, func(p *trackedPayment) {
		s.sendRequest(b, func() bool {
			if !p.confirmDraft() {
				return false
			}
			p.debitIfDue()
			return true
		}, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.ConfirmPayment(s.t.Context(), actor, key, p.id, p.buildConfirmation())
			return err
		})
	})
}

func (s *simulation) payInstalment(b *business) {
	s.changePayment(b, (*modelPayment).isOpen, func(p *trackedPayment) {
		index := s.random.IntN(len(p.instalments))
		stored, err := s.h.App.Payments.GetPayment(s.t.Context(), b.stored.ID, p.id)
		require.NoError(s.t, err)
		s.sendRequest(b, func() bool { return p.payNow(p.instalments[index : index+1]) }, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.PayInstalment(s.t.Context(), actor, key, stored.Instalments[index].ID)
			return err
		})
	})
}

func (s *simulation) payRemaining(b *business) {
	s.changePayment(b, (*modelPayment).isOpen, func(p *trackedPayment) {
		unpaid := p.listUnpaid()
		s.sendRequest(b, func() bool { return p.payNow(unpaid) }, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.PayRemaining(s.t.Context(), actor, key, p.id, sumCents(unpaid))
			return err
		})
	})
}

func (s *simulation) cancelPayment(b *business) {
	s.changePayment(b, isDraftOrScheduled, func(p *trackedPayment) {
		s.sendRequest(b, p.cancelPayment, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.CancelPayment(s.t.Context(), actor, key, p.id)
			return err
		})
	})
}

func (s *simulation) editDate(b *business) {
	s.changePayment(b, isDraftOrScheduled, func(p *trackedPayment) {
		firstDate := s.drawDate()
		s.sendRequest(b, func() bool { return p.editDate(firstDate) }, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.ReschedulePayment(s.t.Context(), actor, key, p.id, calendar.Date(firstDate))
			return err
		})
	})
}

func isDraftOrScheduled(p *modelPayment) bool {
	return p.state == "draft" || p.state == "scheduled"
}

func (s *simulation) retryPayment(b *business) {
	s.changePayment(b, func(p *modelPayment) bool { return p.state == "failed" }, func(p *trackedPayment) {
		retryDate, accountNumber := s.getToday(), p.accountNumber
		request := payment.RetryRequest{AcknowledgesBankChange: true}
		if s.drawChance(70) {
			retryDate = s.drawDate()
			request.Date = new(calendar.Date(retryDate))
		}
		if s.drawChance(20) {
			accountNumber = pickElement(s.random, accountNumbers)
			request.AccountNumber = &accountNumber
		}
		s.sendRequest(b, func() bool {
			if (accountNumber != p.accountNumber && !p.isRejected) || !p.retryPayment(retryDate) {
				return false
			}
			p.accountNumber = accountNumber
			return true
		}, func(actor account.Actor, key string) error {
			_, err := s.h.App.Payments.RetryPayment(s.t.Context(), actor, key, p.id, request)
			return err
		})
	})
}
