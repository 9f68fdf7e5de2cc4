package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"billwren/internal/account"
	"billwren/internal/apperror"
	"billwren/internal/calendar"
	"billwren/internal/idempotency"
	"billwren/internal/invoice"
)

// RetryRequest holds the choices for retrying a failed payment.
type RetryRequest struct {
	// Date defaults to the earliest business day.
	Date *calendar.Date
	// BSB and AccountNumber are typed text that corrects the payee after a bank reject. Nil keeps the value.
	BSB                    *string
	AccountNumber          *string
	AcknowledgesBankChange bool
}

// CancelPayment cancels a draft or scheduled payment that has no debit, and unlocks its invoice.
func (s *Service) CancelPayment(ctx context.Context, actor account.Actor, key string, paymentID uuid.UUID) (Detail, error) {
	request := idempotency.Request{Key: key, Operation: "cancelPayment", ResourceID: paymentID}
	return s.changePayment(ctx, actor, request, func(t transaction, payment *Payment) error {
		if err := payment.requireAction(ActionCancel); err != nil {
			return err
		}
		if err := invoice.ReleaseInvoice(t.tx, payment.BusinessID, payment.InvoiceID); err != nil {
			return err
		}
		if payment.State == StateDraft {
			if err := resolveApprovalRequest(t, payment); err != nil {
				return err
			}
		}
		payment.transitionTo(StateCancelled, t.cause, "")
		return savePayments(t.tx, t.cause.now, []*Payment{payment})
	})
}

// ReschedulePayment moves the whole schedule of a draft or scheduled payment that has no debit.
func (s *Service) ReschedulePayment(ctx context.Context, actor account.Actor, key string, paymentID uuid.UUID, firstDate calendar.Date) (Detail, error) {
	request := idempotency.Request{Key: key, Operation: "reschedulePayment", Inputs: firstDate, ResourceID: paymentID}
	return s.changePayment(ctx, actor, request, func(t transaction, payment *Payment) error {
		if err := payment.requireAction(ActionReschedule); err != nil {
			return err
		}
		quote, err := s.scheduler.buildDateQuote(payment, t.cause.now, &firstDate, "firstDate")
		if err != nil || quote.Date == payment.FirstDate {
			return err
		}
		payment.addNote(t.cause, fmt.Sprintf("Date changed from %s to %s.", payment.FirstDate.FormatLong(), quote.Date.FormatLong()))
		payment.applyDates(quote)
		return t.saveAndDebit(payment)
	})
}

// RetryPayment schedules a failed payment again. Once the supplier has been paid, it makes no second payout.
func (s *Service) RetryPayment(ctx context.Context, actor account.Actor, key string, paymentID uuid.UUID, retry RetryRequest) (Detail, error) {
	request := idempotency.Request{Key: key, Operation: "retryPayment", Inputs: retry, ResourceID: paymentID}
	return s.changePayment(ctx, actor, request, func(t transaction, payment *Payment) error {
		if err := payment.requireAction(ActionRetry); err != nil {
			return err
		}
		quote, err := s.scheduler.buildDateQuote(payment, t.cause.now, retry.Date, "date")
		if err != nil {
			return err
		}
		if err := correctBankDetails(t, payment, retry); err != nil {
			return err
		}
		// A reject makes repaid instalments outstanding again, which can take the business above its limit.
		if payment.Mode == ModeInstalments && payment.hasFailedWith(FailureBankRejected) {
			credit, err := loadCreditForRetry(t.tx, payment.BusinessID)
			if err != nil {
				return err
			}
			if refusal := credit.checkLimit(payment.PrincipalCents); refusal != nil {
				return refusal
			}
		}
		payment.applyRetry(quote, t.cause, "Retry set for "+quote.Date.FormatLong()+".")
		return t.saveAndDebit(payment)
	})
}

// QuoteDate returns what rescheduling the payment, or retrying it if it has failed, would do on date.
// A nil date is the earliest business day.
func (s *Service) QuoteDate(ctx context.Context, businessID, paymentID uuid.UUID, date *calendar.Date) (DateQuote, error) {
	payment, err := loadPayment(s.db.WithContext(ctx), businessID, paymentID)
	if err != nil {
		return DateQuote{}, err
	}
	if !payment.allowsAction(ActionRetry) {
		if err := payment.requireAction(ActionReschedule); err != nil {
			return DateQuote{}, err
		}
	}
	return s.scheduler.buildDateQuote(payment, s.clock.Now(), date, "date")
}

func (p *Payment) applyRetry(quote DateQuote, cause cause, note string) {
	p.applyDates(quote)
	p.transitionTo(StateScheduled, cause, note)
	p.unsaved.isFailureResolved = true
}

// correctBankDetails applies the bank details of retry to payment, if they differ from its own.
func correctBankDetails(t transaction, payment *Payment, retry RetryRequest) error {
	bsb, accountNumber := payment.BSB, payment.AccountNumber
	if retry.BSB != nil {
		bsb = *retry.BSB
	}
	if retry.AccountNumber != nil {
		accountNumber = *retry.AccountNumber
	}
	details, err := invoice.ParseBankDetails(bsb, accountNumber)
	if err != nil || (details.BSB == payment.BSB && details.AccountNumber == payment.AccountNumber) {
		return err
	}
	if !payment.hasFailedWith(FailureBankRejected) {
		return apperror.NewConflict("bank_details_locked", "Bank details can only be changed after the bank has rejected them.")
	}

	payment.addNote(t.cause, fmt.Sprintf("Bank details corrected from %s to %s.",
		describeBankAccount(payment.BSB, payment.AccountNumber), describeBankAccount(details.BSB, details.AccountNumber)))
	payment.BSB, payment.AccountNumber = details.BSB, details.AccountNumber
	check, err := invoice.CheckPayee(t.tx, payment.BusinessID, payment.getPayee())
	if err != nil {
		return err
	}
	return payment.acknowledgeBankChange(check, retry.AcknowledgesBankChange, t.cause)
}

// acknowledgeBankChange refuses bank details that differ from those last paid to the supplier, unless the user has
// acknowledged the change. The timeline then records who did.
func (p *Payment) acknowledgeBankChange(check invoice.PayeeCheck, isAcknowledged bool, cause cause) error {
	if check.Status != invoice.PayeeChanged {
		return nil
	}
	if !isAcknowledged {
		return apperror.NewConflict("bank_details_changed",
			"These bank details differ from the ones you last paid. Phone the supplier on a number you already know before you continue.").
			WithDetails(map[string]any{"previousBsb": check.PreviousBSB, "previousAccountNumber": check.PreviousAccountNumber})
	}
	p.addNote(cause, fmt.Sprintf("Acknowledged that the supplier's bank details changed from %s to %s.",
		describeBankAccount(check.PreviousBSB, check.PreviousAccountNumber), describeBankAccount(p.BSB, p.AccountNumber)))
	return nil
}

func describeBankAccount(bsb, accountNumber string) string {
	return bsb[:3] + "-" + bsb[3:] + " " + accountNumber
}

// requireAction returns a conflict that explains why the payment's state does not allow action, or nil if it does.
func (p *Payment) requireAction(action Action) error {
	switch {
	case p.allowsAction(action):
		return nil
	case p.State == StateCancelled:
		return apperror.NewConflict("payment_cancelled", "This payment has been cancelled.")
	case action == ActionConfirm:
		return apperror.NewConflict("invoice_locked", "This payment has already been confirmed.")
	case action == ActionRetry:
		return apperror.NewConflict("payment_not_failed", "Only a failed payment can be retried.")
	case p.State == StateDraft:
		return apperror.NewConflict("payment_not_confirmed", "This payment is a draft. Confirm it first.")
	case p.State == StateFailed && !p.hasDebit():
		return apperror.NewConflict("payment_failed", "This payment has failed. Retry it first.")
	default:
		return apperror.NewConflict("payment_started", "This payment has started, so it can't be changed or cancelled.")
	}
}
