package wallet

import (
	"fmt"
	"time"

	"billwren/internal/calendar"
	"billwren/internal/money"
	"billwren/internal/notification"
)

// MaxRefillsPerDay limits the refills that start on one Sydney date.
const MaxRefillsPerDay = 3

const alertInterval = 24 * time.Hour

// countRefillsOn returns the number of refills that have started on date, which must not be in the past.
func (w *Wallet) countRefillsOn(date calendar.Date) int {
	if w.LastRefillDate == nil || *w.LastRefillDate < date {
		return 0
	}
	return w.RefillCount
}

// applyRefillRule starts a refill if the balance is below the trigger and none is pending.
func (w *LockedWallet) applyRefillRule() {
	if !w.AutoRefillOn || w.BalanceCents >= w.RefillTriggerCents || w.PendingRefillCents > 0 {
		return
	}
	today := calendar.ConvertToDate(w.Now)
	refillCount := w.countRefillsOn(today)
	if refillCount >= MaxRefillsPerDay {
		return
	}
	w.LastRefillDate, w.RefillCount = &today, refillCount+1
	w.addPendingEntry(Posting{
		Type: EntryTypeRefill, AmountCents: w.RefillAmountCents, RefID: w.RefillCardID, Description: "Auto refill",
	})
}

// applyAlertRule alerts at most once per alertInterval while the balance is below the threshold.
// Recovery resets the interval.
func (w *LockedWallet) applyAlertRule() {
	if w.BalanceCents >= w.LowThresholdCents {
		if w.LastAlertAt != nil {
			w.LastAlertAt = nil
			w.resolveNotification(notification.KindLowBalance)
		}
		return
	}
	if w.LastAlertAt != nil {
		if w.Now.Sub(*w.LastAlertAt) < alertInterval {
			return
		}
		// The earlier alert states a balance that is out of date.
		w.resolveNotification(notification.KindLowBalance)
	}
	w.LastAlertAt = new(w.Now)
	w.notifications = append(w.notifications, notification.Request{
		BusinessID: w.BusinessID,
		Kind:       notification.KindLowBalance,
		TargetID:   w.BusinessID,
		Title:      "Your wallet balance is low",
		Body: fmt.Sprintf("Your balance is %s, below your alert level of %s.",
			money.FormatCents(w.BalanceCents), money.FormatCents(w.LowThresholdCents)),
		SendPush:  w.LowAlertPush,
		SendEmail: w.LowAlertEmail,
	})
}

// declineRefill switches auto refill off, so that a declined card is not charged again, and tells the members.
func (w *LockedWallet) declineRefill(refill Entry) {
	// The user may have chosen another card while the refill was pending. That card has not been declined.
	isCurrentCard := w.RefillCardID != nil && *w.RefillCardID == *refill.RefID
	if !w.AutoRefillOn || !isCurrentCard {
		return
	}
	w.AutoRefillOn = false
	w.notifications = append(w.notifications, notification.Request{
		BusinessID: w.BusinessID,
		Kind:       notification.KindDebitFailed,
		TargetID:   w.BusinessID,
		Title:      "Auto refill is switched off",
		Body: fmt.Sprintf("Your card was declined for a refill of %s. Choose another card to switch it back on.",
			money.FormatCents(refill.AmountCents)),
		SendPush: true,
	})
}

func (w *LockedWallet) resolveNotification(kind notification.Kind) {
	w.resolvedNotifications = append(w.resolvedNotifications,
		notification.Target{BusinessID: w.BusinessID, Kind: kind, TargetID: w.BusinessID})
}
