package simulation

import (
	"fmt"
	"time"

	"github.com/stretchr/testify/require"

	"billwren/internal/topup"
)

func (s *simulation) compareWallet(b *business) {
	actual, err := s.h.App.Wallets.GetWallet(s.t.Context(), b.stored.ID)
	require.NoError(s.t, err)
	const format = "balanceCents=%d pendingCents=%d isRefillOn=%t"
	require.Equal(s.t,
		fmt.Sprintf(format, b.balanceCents, b.sumPendingCents(), b.isRefillOn),
		fmt.Sprintf(format, actual.BalanceCents, actual.PendingCents, actual.AutoRefillOn), "businessIndex=%d", b.index)
}

func (s *simulation) comparePayment(b *business, p *trackedPayment) {
	stored, err := s.h.App.Payments.GetPayment(s.t.Context(), b.stored.ID, p.id)
	require.NoError(s.t, err)
	const format = "dueDate=%s amountCents=%d state=%s isEarly=%t isOverdue=%t"
	expected, actual := []string{p.state, p.accountNumber}, []string{string(stored.State), stored.AccountNumber}
	for _, i := range p.instalments {
		expected = append(expected, fmt.Sprintf(format, i.dueDate, i.amountCents, i.state, i.isEarly, i.isOverdue))
	}
	for _, i := range stored.Instalments {
		actual = append(actual, fmt.Sprintf(format, i.DueDate, i.AmountCents, i.State, i.PaidEarly, i.IsOverdue))
	}
	require.Equal(s.t, expected, actual, "reference=%s", p.reference)
}

// compareEverything runs when no work is outstanding.
func (s *simulation) compareEverything() {
	for _, b := range s.businesses {
		s.compareWallet(b)
		s.compareTrend(b)
		s.compareNotifications(b)
		for _, p := range b.payments {
			s.comparePayment(b, s.paymentsByReference[p.reference])
		}
	}
	s.compareBankRecords()
	s.compareProcessorRecords()
	require.Empty(s.t, s.h.ListLedgerFailures())
}

func (s *simulation) compareTrend(b *business) {
	today := s.getToday()
	monday := today.addDays(-(int(today.getTimeAt(12).Weekday()-time.Monday) + 7) % 7)
	summary, err := s.h.App.Wallets.GetSummary(s.t.Context(), b.stored.ID)
	require.NoError(s.t, err)
	require.Equal(s.t, b.sumChanges(monday, today), summary.Week.GetChangeCents())
	require.Equal(s.t, b.sumChanges(today[:len("YYYY-MM-")]+"01", today), summary.Month.GetChangeCents())

	balances, err := s.h.App.Wallets.ListDailyBalances(s.t.Context(), b.stored.ID, 30)
	require.NoError(s.t, err)
	for _, balance := range balances {
		require.Equal(s.t, b.sumChanges("", date(balance.Date)), balance.ClosingCents, "date=%s", balance.Date)
	}
}

// compareNotifications also requires that a failure asks for action once, and only until it is dealt with.
func (s *simulation) compareNotifications(b *business) {
	var notifications []struct {
		Kind, TargetID string
		NeedsAction    bool
	}
	require.NoError(s.t, s.h.App.DB.Raw(`SELECT kind, target_id, needs_action FROM notifications WHERE user_id = ?`, b.owner.UserID).Find(&notifications).Error)
	countsByKind, actionCountsByTarget := map[string]int{}, map[string]int{}
	for _, notification := range notifications {
		countsByKind[notification.Kind]++
		if notification.NeedsAction {
			actionCountsByTarget[notification.TargetID]++
		}
	}
	require.Equal(s.t, b.notificationCounts, countsByKind, "businessIndex=%d", b.index)
	for _, p := range b.payments {
		actionCount := actionCountsByTarget[s.paymentsByReference[p.reference].id.String()]
		switch {
		case p.state == "failed":
			require.Equal(s.t, 1, actionCount, "reference=%s", p.reference)
		case !p.isOverdue():
			require.Zero(s.t, actionCount, "reference=%s", p.reference)
		}
	}
}

// compareBankRecords requires that the bank has paid each debited invoice once, and every other invoice never.
func (s *simulation) compareBankRecords() {
	expected, actual := map[string]int{}, map[string]int{}
	const keptFormat, returnedFormat = "%s: %d cents to %s", "%s: returned"
	for _, p := range s.paymentsByReference {
		if p.hasDebit() {
			expected[fmt.Sprintf(keptFormat, p.reference, p.principalCents, p.accountNumber)] = 1
		}
		if p.returnedCount > 0 {
			expected[fmt.Sprintf(returnedFormat, p.reference)] = p.returnedCount
		}
	}
	for _, transfer := range s.bank.ListTransfers() {
		if transfer.IsReturned {
			actual[fmt.Sprintf(returnedFormat, transfer.Reference)]++
		} else {
			actual[fmt.Sprintf(keptFormat, transfer.Reference, transfer.AmountCents, transfer.AccountNumber)]++
		}
	}
	require.Equal(s.t, expected, actual)
}

// compareProcessorRecords requires that the wallets received exactly what the processor took from cards.
func (s *simulation) compareProcessorRecords() {
	var expectedCents, actualCents int64
	for _, charge := range s.processor.charges {
		if charge.Status == topup.ChargeSucceeded {
			expectedCents += charge.AmountCents
		}
	}
	require.NoError(s.t, s.h.App.DB.Raw(`
		SELECT coalesce(sum(amount_cents), 0) FROM ledger_entries WHERE type IN ('topup_card', 'refill') AND status = 'settled'`).
		Scan(&actualCents).Error)
	require.Equal(s.t, expectedCents, actualCents)
}
