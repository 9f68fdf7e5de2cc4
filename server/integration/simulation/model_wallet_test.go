package simulation

import (
	"slices"
	"time"
)

// modelBusiness is what the rules say of one business's money.
type modelBusiness struct {
	getTime func() time.Time

	balanceCents   int64
	pendingCharges []*modelCharge
	// changesByDate is the net change of the balance on each date.
	changesByDate map[date]int64

	alertThresholdCents int64
	lastAlertTime       time.Time

	isRefillOn                            bool
	refillTriggerCents, refillAmountCents int64
	refillCountsByDate                    map[date]int

	limitCents int64
	payments   []*modelPayment
	// openPayouts are the payments whose payout awaits the bank's answer, in order of first debit.
	openPayouts []*modelPayment

	notificationCounts map[string]int
}

// modelCharge is a card top-up or a refill.
type modelCharge struct {
	business    *modelBusiness
	amountCents int64
	isRefill    bool
	// isSubmitted is set once the processor has seen a request for the charge, and isCreated once it has acted on one.
	isSubmitted, isCreated bool
	status                 string
}

func newModelBusiness(getTime func() time.Time, limitCents int64) *modelBusiness {
	return &modelBusiness{
		getTime: getTime, limitCents: limitCents,
		changesByDate: map[date]int64{}, refillCountsByDate: map[date]int{}, notificationCounts: map[string]int{},
	}
}

func (b *modelBusiness) changeBalance(deltaCents int64) {
	b.balanceCents += deltaCents
	b.changesByDate[convertToDate(b.getTime())] += deltaCents
	b.applyWalletRules()
}

func (b *modelBusiness) applyWalletRules() {
	b.startRefillIfNeeded()
	now := b.getTime()
	if b.balanceCents >= b.alertThresholdCents {
		b.lastAlertTime = time.Time{}
	} else if !now.Before(b.lastAlertTime.Add(24 * time.Hour)) {
		b.lastAlertTime = now
		b.notificationCounts["low_balance"]++
	}
}

func (b *modelBusiness) startRefillIfNeeded() bool {
	today := convertToDate(b.getTime())
	isPending := slices.ContainsFunc(b.pendingCharges, func(charge *modelCharge) bool { return charge.isRefill })
	if !b.isRefillOn || b.balanceCents >= b.refillTriggerCents || isPending || b.refillCountsByDate[today] == 3 {
		return false
	}
	b.refillCountsByDate[today]++
	b.startCharge(b.refillAmountCents, true)
	return true
}

func (b *modelBusiness) startCharge(amountCents int64, isRefill bool) {
	b.pendingCharges = append(b.pendingCharges, &modelCharge{business: b, amountCents: amountCents, isRefill: isRefill, status: "pending"})
}

func (b *modelBusiness) sumPendingCents() (totalCents int64) {
	for _, charge := range b.pendingCharges {
		totalCents += charge.amountCents
	}
	return totalCents
}

// sumChanges returns the net change from one date to another, inclusive.
func (b *modelBusiness) sumChanges(from, to date) (totalCents int64) {
	for changeDate, deltaCents := range b.changesByDate {
		if changeDate >= from && changeDate <= to {
			totalCents += deltaCents
		}
	}
	return totalCents
}

// applyReport applies what the processor told the server: "pending", "succeeded", "declined" or "not_found".
// Money that was taken from the card is credited once, even after a "not_found".
func (c *modelCharge) applyReport(status string) {
	isLateSuccess := c.status == "not_found" && status == "succeeded"
	if status == "pending" || (c.status != "pending" && !isLateSuccess) {
		return
	}
	c.status = status
	b := c.business
	b.pendingCharges = slices.DeleteFunc(b.pendingCharges, func(charge *modelCharge) bool { return charge == c })
	switch {
	case status == "succeeded":
		b.changeBalance(c.amountCents)
	case c.isRefill:
		if status == "declined" && b.isRefillOn {
			b.isRefillOn = false
			b.notificationCounts["debit_failed"]++
		}
		b.applyWalletRules()
	}
}
