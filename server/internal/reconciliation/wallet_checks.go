package reconciliation

// unreversedEntries selects the entries that no reversal has cancelled.
const unreversedEntries = `
	SELECT * FROM ledger_entries AS entry WHERE NOT EXISTS (
		SELECT FROM ledger_entries AS reversal WHERE reversal.type = 'reversal' AND reversal.ref_id = entry.id)`

var walletChecks = []check{
	{"balances", `
		SELECT format('business %s has balance_cents=%s, but its settled entries sum to %s',
			business_id, balance_cents, coalesce(settled_cents, 0))
		FROM wallets LEFT JOIN (
			SELECT business_id, sum(amount_cents) AS settled_cents FROM ledger_entries WHERE status = 'settled' GROUP BY 1
		) AS settled USING (business_id)
		WHERE balance_cents <> coalesce(settled_cents, 0)`},

	{"running-balances", `
		SELECT format('entry %s has balance_after_cents=%s, expected %s', id, balance_after_cents, expected_cents)
		FROM (
			SELECT id, balance_after_cents,
				amount_cents + lag(balance_after_cents, 1, 0::bigint) OVER (PARTITION BY business_id ORDER BY sequence) AS expected_cents
			FROM ledger_entries WHERE status = 'settled'
		) AS entries
		WHERE balance_after_cents <> expected_cents`},

	{"daily-balances", `
		SELECT format('business %s on %s has (closing_cents, in_cents, out_cents, last_sequence)=%s, but its entries give %s',
			business_id, date, coalesce(stored.totals, 'no row'), coalesce(expected.totals, 'no row'))
		FROM (
			SELECT business_id, date, (closing_cents, in_cents, out_cents, last_sequence)::text AS totals FROM daily_balances
		) AS stored FULL JOIN (
			SELECT business_id, date, (
				sum(sum(amount_cents)) OVER (PARTITION BY business_id ORDER BY date),
				sum(greatest(amount_cents, 0)), sum(greatest(-amount_cents, 0)), max(sequence))::text AS totals
			FROM ledger_entries, CAST(settled_at AT TIME ZONE 'Australia/Sydney' AS date) AS date
			WHERE status = 'settled' GROUP BY business_id, date
		) AS expected USING (business_id, date)
		WHERE stored.totals IS DISTINCT FROM expected.totals`},

	{"pending-totals", `
		SELECT format('business %s has pending_cents=%s pending_refill_cents=%s, but its pending entries sum to %s and %s',
			business_id, pending_cents, pending_refill_cents, coalesce(entry_cents, 0), coalesce(refill_cents, 0))
		FROM wallets LEFT JOIN (
			SELECT business_id, sum(amount_cents) AS entry_cents, sum(amount_cents) FILTER (WHERE type = 'refill') AS refill_cents
			FROM ledger_entries WHERE status = 'pending' GROUP BY 1
		) AS pending USING (business_id)
		WHERE pending_cents <> coalesce(entry_cents, 0) OR pending_refill_cents <> coalesce(refill_cents, 0)`},

	{"reversals", `
		SELECT format('reversal %s of amount_cents=%s does not negate a debit of the same business', reversal.id, reversal.amount_cents)
		FROM ledger_entries AS reversal
		WHERE type = 'reversal' AND NOT EXISTS (
			SELECT FROM ledger_entries AS debit
			WHERE debit.id = reversal.ref_id AND debit.business_id = reversal.business_id
				AND debit.amount_cents = -reversal.amount_cents)`},

	// A refill has no charge until its job runs, and never gets one if it fails first.
	{"card-charges", `
		SELECT format('entry %s has status=%s amount_cents=%s, but its charge has status=%s amount_cents=%s',
			entry.id, entry.status, entry.amount_cents, coalesce(charge.status, 'missing'), coalesce(charge.amount_cents, 0))
		FROM ledger_entries AS entry LEFT JOIN charges AS charge ON charge.entry_id = entry.id
		WHERE type IN ('topup_card', 'refill') AND CASE
			WHEN charge.id IS NULL THEN entry.status = 'settled' OR (entry.status = 'pending' AND type = 'topup_card')
			ELSE (charge.business_id, charge.amount_cents, charge.status = 'pending', charge.status = 'succeeded')
				<> (entry.business_id, entry.amount_cents, entry.status = 'pending', entry.status = 'settled') END`},

	{"processor-events", `
		SELECT format('charge %s has status=%s, but the processor reported status=%s in event %L',
			charge.id, charge.status, event.status, event.id)
		FROM processor_events AS event JOIN charges AS charge ON charge.id = event.charge_id
		WHERE event.status <> 'pending' AND (event.status = 'succeeded') <> (charge.status = 'succeeded')`},

	{"bank-transfers", `
		SELECT format('transfer %L of amount_cents=%s is assigned to %s, but credited %s cents to %s',
			transaction_id, transfer.amount_cents, coalesce(transfer.business_id::text, 'no business'),
			coalesce(entry.amount_cents, 0), coalesce(entry.business_id::text, 'no business'))
		FROM bank_transfers AS transfer LEFT JOIN ledger_entries AS entry ON entry.ref_id = transfer.id AND type = 'topup_bank'
		WHERE entry.business_id IS DISTINCT FROM transfer.business_id OR entry.amount_cents <> transfer.amount_cents`},

	{"withdrawals", `
		SELECT format('withdrawal payout %s pays out %s cents, but its unreversed entry debits %s',
			id, coalesce(paid_cents, 0), coalesce(debited_cents, 0))
		FROM (
			SELECT id, business_id, amount_cents AS paid_cents FROM payouts WHERE payment_id IS NULL AND status <> 'rejected'
		) AS payout FULL JOIN (
			SELECT ref_id AS id, business_id, -amount_cents AS debited_cents
			FROM (` + unreversedEntries + `) AS entry WHERE type = 'withdrawal'
		) AS debit USING (id, business_id)
		WHERE paid_cents IS DISTINCT FROM debited_cents`},
}
