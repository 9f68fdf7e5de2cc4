package wallet

import "billwren/internal/calendar"

// Projection follows a wallet's balance through future debits, with the refills that they would start.
// Pending top-ups do not count, as they do not for a debit.
type Projection struct {
	wallet Wallet
	date   calendar.Date
}

// NewProjection starts from wallet as it is today.
func NewProjection(wallet Wallet, today calendar.Date) *Projection {
	return &Projection{wallet: wallet, date: today}
}

// ApplyDebit returns the cents that the balance will lack for a debit, or 0 if it is covered. Call it in
// debit order. Later debits assume that exactly the missing amount was added, so a date's total leaves the same
// balance as its separate debits.
func (p *Projection) ApplyDebit(date calendar.Date, amountCents int64) (shortfallCents int64) {
	// One date's debits run together, so a refill can settle only between dates.
	if date > p.date {
		p.date = date
		p.settleRefills()
	}
	shortfallCents = max(amountCents-p.wallet.BalanceCents, 0)
	p.wallet.BalanceCents += shortfallCents - amountCents
	return shortfallCents
}

// settleRefills starts one refill at most, since a refill is never smaller than the trigger.
func (p *Projection) settleRefills() {
	p.wallet.BalanceCents += p.wallet.PendingRefillCents
	p.wallet.PendingRefillCents = 0
	if p.wallet.AutoRefillOn && p.wallet.BalanceCents < p.wallet.RefillTriggerCents {
		p.wallet.BalanceCents += p.wallet.RefillAmountCents
	}
}
