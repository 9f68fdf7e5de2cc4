package payment

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"billwren/internal/calendar"
	"billwren/internal/database"
	"billwren/internal/money"
	"billwren/internal/notification"
	"billwren/internal/wallet"
)

const reminderInterval = 7 * 24 * time.Hour

// debitInstalment is the only code that takes a payment's money from a wallet: the scheduled run, Pay now and
// retry all end here. The caller has checked the balance. The attempt's first debit, of whichever instalment,
// also pays the supplier in full.
func (p *Payment) debitInstalment(instalment *Instalment, lockedWallet *wallet.LockedWallet, cause cause) {
	if !p.hasDebit() {
		p.addPayout(cause.now)
	}
	p.postEntries(instalment, lockedWallet)

	wasOverdue := instalment.IsOverdue
	instalment.State, instalment.PaidAt, instalment.IsOverdue = InstalmentPaid, &cause.now, false
	if wasOverdue && !slices.ContainsFunc(p.Instalments, func(other *Instalment) bool { return other.IsOverdue }) {
		p.NextReminderAt, p.unsaved.isFailureResolved = nil, true
	}
	if p.Mode == ModeInstalments && p.isFullyDebited() {
		p.RepaidAt = &cause.now
	}

	p.transitionTo(StateProcessing, cause, p.describeDebit(instalment))
	p.completeIfFinished(cause)
}

func (p *Payment) addPayout(now time.Time) {
	p.unsaved.payouts = append(p.unsaved.payouts, Payout{
		ID: database.NewID(), BusinessID: p.BusinessID, PaymentID: &p.ID, Attempt: p.Attempt,
		AmountCents: p.PrincipalCents, AccountName: p.SupplierName, BSB: p.BSB, AccountNumber: p.AccountNumber,
		Reference: p.InvoiceNumber, Status: PayoutPending, CreatedAt: now,
	})
}

func (p *Payment) postEntries(instalment *Instalment, lockedWallet *wallet.LockedWallet) {
	common := wallet.Posting{
		RefID: &instalment.ID, Attempt: p.Attempt, PaymentID: &p.ID, Payee: p.SupplierName, Reference: p.InvoiceNumber,
	}

	principal := common
	principal.Type, principal.Description = wallet.EntryTypePayment, "Payment in full"
	if p.Mode == ModeInstalments {
		principal.Type, principal.Description = wallet.EntryTypeInstalment, p.describeInstalment(instalment)
	}
	principal.AmountCents = -(instalment.AmountCents - instalment.FeeCents)
	if p.GSTCents != nil {
		principal.GSTCents = new(-money.SplitCents(*p.GSTCents, len(p.Instalments))[instalment.Seq-1])
	}
	lockedWallet.PostEntry(principal)

	if instalment.FeeCents > 0 {
		fee := common
		fee.Type, fee.Description, fee.AmountCents = wallet.EntryTypeFee, "Instalment plan fee", -instalment.FeeCents
		lockedWallet.PostEntry(fee)
	}
}

func (p *Payment) describeInstalment(instalment *Instalment) string {
	return "Instalment " + strconv.Itoa(instalment.Seq) + " of " + strconv.Itoa(len(p.Instalments))
}

func (p *Payment) describeDebit(instalment *Instalment) string {
	amount := money.FormatCents(instalment.AmountCents)
	switch {
	case p.Mode == ModeFull:
		return amount + " debited from your wallet."
	case instalment.PaidEarly:
		return p.describeInstalment(instalment) + " paid early: " + amount + "."
	default:
		return p.describeInstalment(instalment) + " paid: " + amount + "."
	}
}

// completeIfFinished makes the payment paid once every instalment is debited and the bank has accepted the payout.
func (p *Payment) completeIfFinished(cause cause) {
	if !p.IsSupplierPaid || !p.isFullyDebited() {
		return
	}
	title, note := p.SupplierName+" has been paid", ""
	if p.Mode == ModeInstalments {
		title, note = "Your plan for "+p.SupplierName+" is paid off", "Every instalment is paid."
	}
	p.transitionTo(StatePaid, cause, note)
	p.addNotification(notification.KindPaymentPaid, title,
		fmt.Sprintf("%s was paid for invoice %s.", money.FormatCents(p.PrincipalCents), p.InvoiceNumber))
}

// failDebit records that the balance did not cover a scheduled debit. That is a result to commit, not an error.
func (p *Payment) failDebit(instalment *Instalment, cause cause) {
	instalment.State = InstalmentFailed
	// A weekly reminder may have been sent since the retry. The new notification replaces it.
	if instalment.IsOverdue {
		p.unsaved.isFailureResolved = true
	}
	if p.hasDebit() {
		instalment.IsOverdue, p.NextReminderAt = true, new(cause.now.Add(reminderInterval))
	}
	message := fmt.Sprintf("Your wallet didn't have enough for the %s debit on %s.",
		money.FormatCents(instalment.AmountCents), calendar.ConvertToDate(cause.now).FormatLong())
	p.failPayment(FailureInsufficientFunds, message, cause)
	p.addNotification(notification.KindDebitFailed, "Payment to "+p.SupplierName+" failed", message+" Add funds, then retry.")
}

func (p *Payment) failPayment(reason FailureReason, message string, cause cause) {
	if p.State == StateScheduled {
		p.transitionTo(StateProcessing, cause, "")
	}
	p.transitionTo(StateFailed, cause, message)
	p.FailureReason, p.FailureMessage = &reason, message
}
