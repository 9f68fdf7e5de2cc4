package reconciliation

var paymentChecks = []check{
	{"instalment-totals", `
		SELECT format('payment %s has %s instalments of %s cents with a fee of %s, expected %s of %s with a fee of %s',
			payment.id, count(seq), coalesce(sum(amount_cents), 0), coalesce(sum(instalment.fee_cents), 0),
			coalesce(term_days / 30, 1), principal_cents + payment.fee_cents, payment.fee_cents)
		FROM payments AS payment LEFT JOIN instalments AS instalment ON payment_id = payment.id
		GROUP BY payment.id
		HAVING (count(seq), sum(amount_cents), sum(instalment.fee_cents))
			IS DISTINCT FROM (coalesce(term_days / 30, 1), principal_cents + payment.fee_cents, payment.fee_cents)`},

	{"instalment-entries", `
		SELECT format('instalment %s of business %s has state=%s amount_cents=%s fee_cents=%s, but its unreversed entries debit %s cents with a fee of %s',
			id, business_id, coalesce(state::text, 'missing'), amount_cents, fee_cents, coalesce(debited_cents, 0), coalesce(debited_fee_cents, 0))
		FROM instalments FULL JOIN (
			SELECT ref_id AS id, business_id, payment_id, -sum(amount_cents) AS debited_cents,
				coalesce(-sum(amount_cents) FILTER (WHERE type = 'fee'), 0) AS debited_fee_cents
			FROM (` + unreversedEntries + `) AS entry WHERE type IN ('payment', 'instalment', 'fee') GROUP BY 1, 2, 3
		) AS debits USING (id, business_id, payment_id)
		WHERE CASE WHEN state = 'paid' THEN (debited_cents, debited_fee_cents) IS DISTINCT FROM (amount_cents, fee_cents)
			ELSE debited_cents IS NOT NULL END`},

	// The debit run finds instalments by is_outstanding, so a wrong flag skips a debit or takes a cancelled one.
	{"payment-states", `
		SELECT format('payment %s has state=%s is_supplier_paid=%s, but of its %s instalments %s are paid, %s failed and %s outstanding',
			id, state, is_supplier_paid, total_count, paid_count, failed_count, outstanding_count)
		FROM payments JOIN (
			SELECT payment_id AS id, count(*) AS total_count, count(*) FILTER (WHERE state = 'paid') AS paid_count,
				count(*) FILTER (WHERE state = 'failed') AS failed_count, count(*) FILTER (WHERE is_outstanding) AS outstanding_count
			FROM instalments GROUP BY 1
		) AS counts USING (id)
		WHERE (state = 'paid') <> (is_supplier_paid AND paid_count = total_count)
			OR (state = 'processing' AND paid_count = 0)
			OR (failed_count > 0) <> (failure_reason IS NOT DISTINCT FROM 'insufficient_funds')
			OR CASE WHEN state IN ('draft', 'cancelled') THEN paid_count + outstanding_count > 0
				ELSE paid_count + outstanding_count <> total_count END`},

	{"payouts", `
		WITH debited AS (
			SELECT DISTINCT payment_id FROM (` + unreversedEntries + `) AS entry WHERE type IN ('payment', 'instalment', 'fee'))
		SELECT format('payment %s has %s active payouts, expected %s', payment.id, count(payout.id), (debited.payment_id IS NOT NULL)::int)
		FROM payments AS payment
		LEFT JOIN debited ON debited.payment_id = payment.id
		LEFT JOIN payouts AS payout ON payout.payment_id = payment.id AND status <> 'rejected'
		GROUP BY payment.id, debited.payment_id
		HAVING count(payout.id) <> (debited.payment_id IS NOT NULL)::int`},

	{"payout-details", `
		SELECT format('payout %s has amount_cents=%s attempt=%s status=%s same_account=%s, but payment %s has principal_cents=%s attempt=%s is_supplier_paid=%s',
			payout.id, amount_cents, payout.attempt, status, (payout.bsb, payout.account_number) = (payment.bsb, payment.account_number),
			payment.id, principal_cents, payment.attempt, is_supplier_paid)
		FROM payouts AS payout JOIN payments AS payment ON payment.id = payment_id
		WHERE status <> 'rejected' AND (amount_cents, payout.attempt, status = 'settled', payout.bsb, payout.account_number)
			<> (principal_cents, payment.attempt, is_supplier_paid, payment.bsb, payment.account_number)`},

	{"payout-batches", `
		SELECT format('batch %s was written with payout_count=%s total_cents=%s, but holds %s payouts of %s cents',
			batch.id, payout_count, total_cents, count(payout.id), coalesce(sum(amount_cents), 0))
		FROM payout_batches AS batch LEFT JOIN payouts AS payout ON batch_id = batch.id
		GROUP BY batch.id
		HAVING (count(payout.id), sum(amount_cents)) IS DISTINCT FROM (payout_count, total_cents)`},

	// An event whose two states are equal adds a note.
	{"payment-events", `
		SELECT format('payment %s has event seq=%s from %L to %L after seq=%s in %L',
			payment_id, seq, from_state, to_state, previous_seq, previous_state)
		FROM (
			SELECT *, lag(seq, 1, 0) OVER timeline AS previous_seq, lag(to_state) OVER timeline AS previous_state
			FROM payment_events WINDOW timeline AS (PARTITION BY payment_id ORDER BY seq)
		) AS events
		WHERE seq <> previous_seq + 1 OR from_state IS DISTINCT FROM previous_state OR NOT CASE
			WHEN from_state IS NULL THEN to_state = 'draft'
			WHEN (from_state, to_state) = ('paid', 'failed') THEN actor_id IS NULL
			ELSE from_state = to_state OR (from_state, to_state) IN (
				('draft', 'scheduled'), ('draft', 'cancelled'), ('scheduled', 'processing'), ('scheduled', 'cancelled'),
				('processing', 'paid'), ('processing', 'failed'), ('failed', 'scheduled')) END
		UNION ALL
		SELECT format('payment %s has state=%s event_count=%s, but its last event is seq=%s to %L',
			id, state, event_count, coalesce(seq, 0), to_state)
		FROM payments LEFT JOIN (
			SELECT DISTINCT ON (payment_id) payment_id AS id, seq, to_state FROM payment_events ORDER BY payment_id, seq DESC
		) AS last_events USING (id)
		WHERE (state, event_count) IS DISTINCT FROM (to_state, seq)`},
}
