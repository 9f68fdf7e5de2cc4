package reconciliation_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"billwren/integration/harness"
	"billwren/internal/reconciliation"
)

func selectPayment(invoiceNumber string) string {
	return fmt.Sprintf("(SELECT id FROM payments WHERE invoice_number = '%s')", invoiceNumber)
}

var planID, paidID, scheduledID = selectPayment("plan"), selectPayment("paid"), selectPayment("scheduled")

var corruptions = []struct{ checkName, description, statement, expected string }{
	{"balances", "one cent too many", `UPDATE wallets SET balance_cents = 1 WHERE balance_cents = 0`, "balance_cents=1, but its settled entries sum to 0"},
	{"balances", "a deleted entry", `DELETE FROM ledger_entries WHERE type = 'withdrawal'`, "settled entries sum to 7000"},
	{"running-balances", "a wrong running balance", `UPDATE ledger_entries SET balance_after_cents = 1 WHERE type = 'withdrawal'`, "balance_after_cents=1, expected 0"},
	{"daily-balances", "a wrong closing balance", `UPDATE daily_balances SET closing_cents = 1 WHERE closing_cents = 0`, "(1,0,7000,2), but its entries give (0,0,7000,2)"},
	{"daily-balances", "a missing date", `DELETE FROM daily_balances WHERE closing_cents = 0`, "=no row"},
	{"daily-balances", "a date without entries", `INSERT INTO daily_balances SELECT business_id, '2027-01-20', 0, 0, 0, 1 FROM wallets`, "give no row"},
	{"pending-totals", "a lost pending amount", `UPDATE wallets SET pending_cents = 0`, "pending entries sum to 20000 and 0"},
	{"pending-totals", "a top-up counted as a refill", `UPDATE wallets SET pending_refill_cents = pending_cents`, "pending_refill_cents=20000"},
	{"reversals", "a refund of more than the fee", `UPDATE ledger_entries SET amount_cents = 751 WHERE amount_cents = 750`, "amount_cents=751"},
	{"card-charges", "a credit for a declined charge", `UPDATE charges SET status = 'declined' WHERE status = 'succeeded'`, "charge has status=declined"},
	{"card-charges", "a top-up without a charge", `DELETE FROM charges WHERE status = 'pending'`, "charge has status=missing"},
	{"card-charges", "a charge of another amount", `UPDATE charges SET amount_cents = 20001`, "amount_cents=20001"},
	{"processor-events", "a success that was not credited",
		`INSERT INTO processor_events SELECT 'late', id, 'succeeded', created_at FROM charges WHERE status = 'pending'`, "reported status=succeeded"},
	{"bank-transfers", "a transfer that was not credited", `DELETE FROM ledger_entries WHERE amount_cents = 5000`, "credited 0 cents"},
	{"bank-transfers", "a credited transfer that can be assigned again", `UPDATE bank_transfers SET business_id = NULL`, "assigned to no business"},
	{"withdrawals", "a rejected withdrawal without a refund", `UPDATE payouts SET status = 'rejected' WHERE payment_id IS NULL`, "pays out 0 cents"},
	{"instalment-totals", "a lost remainder", `UPDATE instalments SET amount_cents = 33333 WHERE seq = 3`, "of 101499 cents with a fee of 1500, expected 3 of 101501"},
	{"instalment-totals", "no instalment", `DELETE FROM instalments WHERE payment_id = ` + scheduledID, "has 0 instalments"},
	{"instalment-entries", "a paid instalment without a debit",
		`UPDATE instalments SET state = 'paid', paid_at = now(), is_outstanding = false WHERE seq = 3`, "entries debit 0 cents"},
	{"instalment-entries", "a debit of an unpaid instalment", `UPDATE instalments SET state = 'upcoming', paid_at = NULL WHERE payment_id = ` + paidID, "state=upcoming"},
	{"instalment-entries", "a missing fee", `DELETE FROM ledger_entries WHERE type = 'fee' AND payment_id = ` + planID, "debit 33333 cents with a fee of 0"},
	{"instalment-entries", "a fee that was not refunded", `DELETE FROM ledger_entries WHERE amount_cents = 750`, "debit 750 cents"},
	{"instalment-entries", "a second debit", `
		INSERT INTO ledger_entries SELECT gen_random_uuid(), business_id, 1000, type, status, amount_cents, 0, gst_cents, ref_id, 2,
			payment_id, payee, description, reference, NULL, created_at, settled_at
		FROM ledger_entries WHERE payment_id = ` + paidID, "debit 200002 cents"},
	{"payment-states", "a paid plan with an unpaid instalment", `UPDATE payments SET state = 'paid' WHERE id = ` + planID, "2 are paid"},
	{"payment-states", "a finished payment left processing", `UPDATE payments SET state = 'processing' WHERE id = ` + paidID, "state=processing"},
	{"payment-states", "an instalment hidden from the debit run", `UPDATE instalments SET is_outstanding = false WHERE payment_id = ` + scheduledID, "0 outstanding"},
	{"payment-states", "a cancelled plan with a debit", `UPDATE payments SET state = 'cancelled' WHERE id = ` + planID, "state=cancelled"},
	{"payouts", "a debit without a payout", `DELETE FROM payouts WHERE payment_id = ` + planID, "0 active payouts, expected 1"},
	{"payouts", "a payout of a refunded payment", `UPDATE payouts SET status = 'settled' WHERE status = 'rejected'`, "1 active payouts, expected 0"},
	{"payouts", "a second payout", `
		INSERT INTO payouts SELECT gen_random_uuid(), business_id, payment_id, 2, amount_cents, account_name, bsb, account_number,
			reference, 'pending', NULL, NULL, created_at FROM payouts WHERE payment_id = ` + planID, "2 active payouts, expected 1"},
	{"payout-details", "a payout that includes the fee", `UPDATE payouts SET amount_cents = 101501 WHERE payment_id = ` + planID, "amount_cents=101501"},
	{"payout-details", "a payout to another account", `UPDATE payouts SET account_number = '999999' WHERE payment_id = ` + planID, "same_account=f"},
	{"payout-batches", "an exported payout that can be exported again", `UPDATE payouts SET status = 'pending', batch_id = NULL WHERE status = 'sent'`, "holds 0 payouts"},
	{"payment-events", "a missing event", `DELETE FROM payment_events WHERE seq = 2 AND payment_id = ` + planID, "seq=3 from 'scheduled' to 'processing' after seq=1"},
	{"payment-events", "an event from another state", `UPDATE payment_events SET from_state = 'failed' WHERE seq = 2`, "from 'failed' to 'scheduled' after seq=1 in 'draft'"},
	{"payment-events", "a transition that is not allowed", `UPDATE payment_events SET to_state = 'paid' WHERE seq = 2 AND payment_id = ` + scheduledID, "from 'draft' to 'paid'"},
	{"payment-events", "a state change without an event", `UPDATE payments SET state = 'cancelled' WHERE id = ` + scheduledID, "last event is seq=2 to 'scheduled'"},
	{"stalled-debits", "a debit that the run missed", `UPDATE instalments SET due_date = '2027-02-16' WHERE payment_id = ` + scheduledID, "due on 2027-02-16"},
	{"stalled-reminders", "an overdue plan without a reminder", `UPDATE payments SET next_reminder_at = NULL`, "next_reminder_at=NULL"},
	{"stalled-topups", "a top-up pending for 25 hours", `UPDATE ledger_entries SET created_at = created_at - interval '25 hours' WHERE status = 'pending'`, "type=topup_card"},
	{"stalled-payouts", "a payout not exported since Monday", `UPDATE payouts SET created_at = created_at - interval '2 days' WHERE status = 'pending'`, "awaited export"},
	{"stalled-payouts", "a payout unanswered since Thursday", `UPDATE payout_batches SET created_at = created_at - interval '6 days'`, "awaited the bank's answer"},
	{"stalled-jobs", "a job that no worker starts", `UPDATE outbox_messages SET run_after = run_after - interval '61 minutes'`, "kind=invoice.extract"},
	{"stalled-jobs", "a job that always fails", `UPDATE outbox_messages SET attempt_count = 14`, "attempt_count=14"},
	{"stalled-extractions", "a lost job", `DELETE FROM outbox_messages`, "no job"},
}

// verifyAfter returns the report of the data as statement leaves it, and then rolls the statement back.
func verifyAfter(t *testing.T, h *harness.Harness, statement string) map[string]reconciliation.Result {
	t.Helper()
	tx := h.App.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec(`ALTER TABLE ledger_entries DISABLE TRIGGER ledger_entries_append_only`).Error)
	require.NoError(t, tx.Exec(`ALTER TABLE payment_events DROP CONSTRAINT payment_events_transition_allowed`).Error)
	require.NoError(t, tx.Exec(statement).Error)
	return verifyLedger(t, h, tx)
}

func verifyLedger(t *testing.T, h *harness.Harness, db *gorm.DB) map[string]reconciliation.Result {
	t.Helper()
	report, err := reconciliation.VerifyLedger(t.Context(), db, h.Clock.Now(), h.App.BusinessCalendar)
	require.NoError(t, err)
	resultsByName := map[string]reconciliation.Result{}
	for _, result := range report {
		resultsByName[result.CheckName] = result
	}
	return resultsByName
}

func TestEachCheckFindsItsCorruption(t *testing.T) {
	t.Parallel()
	h := createConsistentLedger(t)
	require.Empty(t, h.ListLedgerFailures())

	untestedChecks := verifyLedger(t, h, h.App.DB)
	for _, corruption := range corruptions {
		delete(untestedChecks, corruption.checkName)
		t.Run(corruption.checkName+" finds "+corruption.description, func(t *testing.T) {
			actual := verifyAfter(t, h, corruption.statement)[corruption.checkName]

			assert.Contains(t, strings.Join(actual.Findings, "\n"), corruption.expected)
		})
	}
	assert.Empty(t, untestedChecks)
}

func TestReportCountsTheFindingsThatItOmits(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateBusiness(0)

	actual := verifyAfter(t, h, `
		INSERT INTO daily_balances SELECT business_id, DATE '2026-01-01' + days, 0, 0, 0, 0 FROM wallets, generate_series(1, 70) AS days`)

	assert.Equal(t, 70, actual["daily-balances"].FindingCount)
	assert.Len(t, actual["daily-balances"].Findings, reconciliation.MaxFindingsPerCheck)
}

func TestPayoutDoesNotStallOverAWeekend(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateBusiness(100_00).SchedulePayment(100_00, inFull, "2027-01-15")
	h.RunDebitsOn("2027-01-15")

	h.Clock.Advance(3*24*time.Hour + 11*time.Hour)

	assert.Empty(t, h.ListLedgerFailures())
}

func TestEveryCheckReadsTheSnapshotOfTheFirst(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateBusiness(100_00)
	// The lock stops the verification at its first query of daily_balances, which is not its first check.
	writer := h.App.DB.Begin()
	require.NoError(t, writer.Exec(`LOCK TABLE daily_balances`).Error)
	require.NoError(t, writer.Exec(`DELETE FROM daily_balances`).Error)

	var report reconciliation.Report
	var err error
	harness.RunConcurrently(func() {
		report, err = reconciliation.VerifyLedger(t.Context(), h.App.DB, h.Clock.Now(), h.App.BusinessCalendar)
	}, func() {
		defer writer.Commit()
		h.WaitUntil("the verification waits for the lock", func() bool {
			var isWaiting bool
			h.App.DB.Raw(`SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`).Scan(&isWaiting)
			return isWaiting
		})
	})

	require.NoError(t, err)
	assert.Empty(t, report.ListFailures())
	assert.Len(t, h.ListLedgerFailures(), 1)
}
