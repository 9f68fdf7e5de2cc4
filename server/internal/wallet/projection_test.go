package wallet

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"billwren/internal/calendar"
)

func TestProjectionApplyDebit(t *testing.T) {
	const today calendar.Date = "2027-01-11"
	type debit struct {
		dayOffset   int
		amountCents int64
	}
	buildRefillingWallet := func(balanceCents int64) Wallet {
		return Wallet{BalanceCents: balanceCents, AutoRefillOn: true, RefillTriggerCents: 500_00, RefillAmountCents: 2_000_00}
	}
	testCases := map[string]struct {
		wallet             Wallet
		debits             []debit
		expectedShortfalls []int64
	}{
		"the exact balance covers a debit": {
			Wallet{BalanceCents: 100_00}, []debit{{1, 100_00}}, []int64{0}},
		"earlier debits reduce the balance": {
			Wallet{BalanceCents: 100_00}, []debit{{1, 60_00}, {2, 60_00}}, []int64{0, 20_00}},
		"a shortfall leaves nothing for later debits": {
			Wallet{BalanceCents: 100_00}, []debit{{1, 150_00}, {2, 10_00}}, []int64{50_00, 10_00}},
		"a pending top-up does not count": {
			Wallet{PendingCents: 100_00}, []debit{{1, 100_00}}, []int64{100_00}},
		"refill cannot rescue a debit larger than the balance": {
			buildRefillingWallet(3_000_00), []debit{{1, 4_400_00}}, []int64{1_400_00}},
		"a refill covers a debit on a later date": {
			buildRefillingWallet(1_000_00), []debit{{1, 600_00}, {2, 2_400_00}}, []int64{0, 0}},
		"a refill does not cover a debit on the same date": {
			buildRefillingWallet(1_000_00), []debit{{1, 600_00}, {1, 600_00}}, []int64{0, 200_00}},
		"a balance equal to the trigger starts no refill": {
			buildRefillingWallet(1_000_00), []debit{{1, 500_00}, {2, 600_00}}, []int64{0, 100_00}},
		"a pending refill counts once": {
			Wallet{BalanceCents: 400_00, PendingRefillCents: 2_000_00, AutoRefillOn: true, RefillTriggerCents: 500_00, RefillAmountCents: 2_000_00},
			[]debit{{1, 2_500_00}}, []int64{100_00}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			projection := NewProjection(testCase.wallet, today)

			var actualShortfalls []int64
			for _, debit := range testCase.debits {
				actualShortfalls = append(actualShortfalls, projection.ApplyDebit(today.AddDays(debit.dayOffset), debit.amountCents))
			}

			assert.Equal(t, testCase.expectedShortfalls, actualShortfalls)
		})
	}
}
