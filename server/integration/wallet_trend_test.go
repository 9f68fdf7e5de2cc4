package integration

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/dev/fakeprocessor"
	"billwren/integration/harness"
	"billwren/internal/calendar"
	"billwren/internal/database"
	"billwren/internal/httpapi/openapi"
	"billwren/internal/wallet"
)

func listClosingBalances(client *harness.Client, dayCount int) []openapi.DailyBalance {
	response := client.Get(fmt.Sprintf("/daily-balances?range=%d", dayCount))
	return harness.Decode[openapi.ListDailyBalances200JSONResponse](response, http.StatusOK).Items
}

// creditAroundInstant credits 1 cent in the second before boundary and 10 cents at it, and returns the wallet.
func creditAroundInstant(t *testing.T, h *harness.Harness, boundary string) openapi.Wallet {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, boundary)
	require.NoError(t, err)
	owner := h.CreateBusiness(0)
	h.SetTime(instant.Add(-time.Second))
	h.CreditWallet(owner, 1)
	h.SetTime(instant)
	h.CreditWallet(owner, 10)
	return owner.GetWallet()
}

func TestWeekStartsAtMondayMidnightInSydney(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	cases := []struct{ name, boundary, expectedMonday string }{
		{"during daylight saving", "2027-01-17T13:00:00Z", "2027-01-18"},
		{"after daylight saving ends", "2027-04-04T14:00:00Z", "2027-04-05"},
		{"after daylight saving starts", "2027-10-03T13:00:00Z", "2027-10-04"},
	}
	for _, testCase := range cases {
		actual := creditAroundInstant(t, h, testCase.boundary)

		assert.Equal(t, testCase.expectedMonday, actual.Week.StartDate, testCase.name)
		assert.EqualValues(t, 10, actual.WeekChangeCents, testCase.name)
		assert.EqualValues(t, 11, actual.MonthChangeCents, testCase.name)
	}
}

func TestMonthStartsAtMidnightOnTheFirstInSydney(t *testing.T) {
	t.Parallel()

	actual := creditAroundInstant(t, harness.Start(t), "2027-06-30T14:00:00Z")

	assert.Equal(t, "2027-07-01", actual.CurrentDate)
	assert.EqualValues(t, 10, actual.MonthChangeCents)
	assert.EqualValues(t, 11, actual.WeekChangeCents)
}

func TestPeriodTotalsSeparateMoneyInFromMoneyOut(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	h.CreditWallet(owner, 200_00)
	owner.SchedulePayment(300_00, inFull, immediateDate)

	actual := owner.GetWallet()

	assert.Equal(t, openapi.PeriodTotals{StartDate: "2027-01-11", InCents: 200_00, OutCents: 300_00}, actual.Week)
	assert.EqualValues(t, -100_00, actual.WeekChangeCents)
}

func TestDaysWithoutAnEntryCarryThePreviousClosingBalance(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(1000_00)
	owner.SchedulePayment(300_00, inFull, immediateDate)
	owner.SchedulePayment(100_00, inFull, "2027-01-15")
	h.RunDebitsOn("2027-01-15")
	h.RunDebitsOn("2027-01-17")

	expected := []openapi.DailyBalance{
		{Date: "2027-01-11", ClosingCents: 1000_00}, {Date: "2027-01-12", ClosingCents: 1000_00},
		{Date: "2027-01-13", ClosingCents: 700_00}, {Date: "2027-01-14", ClosingCents: 700_00},
		{Date: "2027-01-15", ClosingCents: 600_00}, {Date: "2027-01-16", ClosingCents: 600_00},
		{Date: "2027-01-17", ClosingCents: 600_00},
	}
	assert.Equal(t, expected, listClosingBalances(owner, 7))
}

func TestNewWalletHasThirtyZeroBalances(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(0)

	actual := pluckValues(listClosingBalances(owner, 30), func(balance openapi.DailyBalance) int64 { return balance.ClosingCents })

	assert.Equal(t, make([]int64, 30), actual)
}

func TestSlowClockCannotReopenYesterdaysClosingBalance(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner, midnight := h.CreateBusiness(0), calendar.Date("2027-01-14").StartOfDay()
	h.SetTime(midnight)
	h.CreditWallet(owner, 10)

	h.SetTime(midnight.Add(-time.Second))
	h.CreditWallet(owner, 1)

	h.SetTime(midnight)
	assert.Equal(t, []openapi.DailyBalance{{Date: "2027-01-13"}, {Date: "2027-01-14", ClosingCents: 11}}, listClosingBalances(owner, 7)[5:])
}

func TestTopupThatSettlesLateKeepsTheRunningBalanceInOrder(t *testing.T) {
	t.Parallel()
	h, processor := harness.StartWithProcessor(t)
	processor.SetBehaviour(fakeprocessor.Behaviour{Delivery: fakeprocessor.DeliveryHeld})
	owner := h.CreateBusiness(500_00)
	owner.Post("/topups", map[string]any{"amountCents": 200_00, "paymentToken": fakeprocessor.TokenVisa}).RequireStatus(http.StatusCreated)
	h.DrainOutbox()
	owner.SchedulePayment(100_00, inFull, immediateDate)

	require.NoError(t, processor.ReleaseEvents(t.Context()))
	h.DrainOutbox()

	actual := pluckValues(owner.ListLedgerEntries(), func(entry openapi.LedgerEntry) int64 { return *entry.BalanceAfterCents })
	assert.Equal(t, []int64{600_00, 400_00, 500_00}, actual)
}

func TestLedgerEntriesPageWithoutAGapOrARepeat(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).CreateBusiness(2000_00)
	plan := scheduleReferencePlan(owner)
	owner.PostPaymentAction(plan.Id, "pay-remaining", map[string]any{"amountCents": planTotalCents}).RequireStatus(http.StatusOK)
	expected := pluckValues(owner.ListLedgerEntries(), func(entry openapi.LedgerEntry) uuid.UUID { return entry.Id })
	require.Len(t, expected, 5)

	assert.Equal(t, expected, collectPagedIDs(owner, "/ledger-entries?", 2))
}

func TestDatabaseRefusesToRewriteTheLedger(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(100_00)
	_, err := h.App.Wallets.CreatePendingTopup(h.App.DB, owner.Business.ID, wallet.Topup{AmountCents: 10_00})
	require.NoError(t, err)

	for _, statement := range []string{
		`UPDATE ledger_entries SET amount_cents = 1 WHERE status = 'settled'`,
		`UPDATE ledger_entries SET amount_cents = 1, status = 'failed' WHERE status = 'pending'`,
		`DELETE FROM ledger_entries`,
		`TRUNCATE ledger_entries CASCADE`,
	} {
		assert.True(t, database.IsConstraintViolation(h.App.DB.Exec(statement).Error, "ledger_entries_append_only"), statement)
	}
}

func TestDatabaseRefusesAnOverdraft(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	lockedWallet, err := h.App.Wallets.LockWallet(h.App.DB, h.CreateBusiness(100_00).Business.ID)
	require.NoError(t, err)

	lockedWallet.PostEntry(wallet.Posting{Type: wallet.EntryTypePayment, AmountCents: -100_01, RefID: new(database.NewID())})
	err = wallet.SaveWallets(h.App.DB, &database.Batch{}, lockedWallet)

	assert.True(t, database.IsConstraintViolation(err, "wallets_balance_not_negative"), err)
}
