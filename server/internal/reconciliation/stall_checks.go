package reconciliation

import (
	"time"

	"billwren/internal/calendar"
	"billwren/internal/payment"
)

const (
	// maxWorkDelay is how long a debit, a reminder or a job may be due.
	maxWorkDelay = time.Hour
	// maxJobAttempts is about an hour of the outbox's backoff.
	maxJobAttempts     = 13
	maxPendingEntryAge = 24 * time.Hour
	// The whole business days that a payout may wait for its export, and then for the bank's answer.
	maxExportDays = 1
	maxAnswerDays = 3
)

func buildStallParameters(now time.Time, businessCalendar *calendar.BusinessCalendar) map[string]any {
	today := calendar.ConvertToDate(now)
	return map[string]any{
		"debitHour":          payment.DebitHour,
		"maxJobAttempts":     maxJobAttempts,
		"workCutoff":         now.Add(-maxWorkDelay),
		"pendingEntryCutoff": now.Add(-maxPendingEntryAge),
		"exportCutoff":       businessCalendar.AddBusinessDays(today, -maxExportDays).StartOfDay(),
		"answerCutoff":       businessCalendar.AddBusinessDays(today, -maxAnswerDays).StartOfDay(),
	}
}

var stallChecks = []check{
	// Pay now on a failed plan can make a later instalment due at once, so the wait counts from that change too.
	{"stalled-debits", `
		SELECT format('instalment %s of payment %s was due on %s and has not been attempted', instalment.id, payment.id, due_date)
		FROM instalments AS instalment JOIN payments AS payment ON payment.id = payment_id
		WHERE instalment.state <> 'paid' AND payment.state IN ('scheduled', 'processing')
			AND greatest((due_date + make_time(@debitHour, 0, 0)) AT TIME ZONE 'Australia/Sydney', updated_at) < @workCutoff`},

	{"stalled-reminders", `
		SELECT format('payment %s has an overdue instalment and next_reminder_at=%L', id, next_reminder_at)
		FROM payments WHERE id IN (SELECT payment_id FROM instalments WHERE is_overdue)
			AND (next_reminder_at IS NULL OR next_reminder_at < @workCutoff)`},

	{"stalled-topups", `
		SELECT format('entry %s of type=%s has been pending since %s', id, type, created_at)
		FROM ledger_entries WHERE status = 'pending' AND created_at < @pendingEntryCutoff`},

	{"stalled-payouts", `
		SELECT format('payout %s has awaited export since %s', id, created_at)
		FROM payouts WHERE status = 'pending' AND created_at < @exportCutoff
		UNION ALL
		SELECT format('payout %s in batch %s has awaited the bank''s answer since %s', payout.id, batch.id, batch.created_at)
		FROM payouts AS payout JOIN payout_batches AS batch ON batch.id = batch_id
		WHERE status = 'sent' AND batch.created_at < @answerCutoff`},

	{"stalled-jobs", `
		SELECT format('job kind=%s target_id=%s has attempt_count=%s run_after=%s', kind, target_id, attempt_count, run_after)
		FROM outbox_messages WHERE run_after < @workCutoff OR attempt_count > @maxJobAttempts`},

	{"stalled-extractions", `
		SELECT format('invoice %s has status=extracting and no job', id)
		FROM invoices WHERE status = 'extracting' AND NOT EXISTS (SELECT FROM outbox_messages WHERE target_id = invoices.id)`},
}
