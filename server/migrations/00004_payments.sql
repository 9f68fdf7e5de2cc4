-- +goose Up
CREATE TYPE payment_mode AS ENUM ('full', 'instalments');
CREATE TYPE payment_state AS ENUM ('draft', 'scheduled', 'processing', 'paid', 'failed', 'cancelled');
CREATE TYPE payment_failure_reason AS ENUM ('insufficient_funds', 'bank_rejected');
CREATE TYPE instalment_state AS ENUM ('upcoming', 'paid', 'failed');
CREATE TYPE payout_status AS ENUM ('pending', 'sent', 'settled', 'rejected');

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES wallets,
    invoice_id uuid NOT NULL REFERENCES invoices,
    mode payment_mode NOT NULL,
    term_days integer,
    principal_cents bigint NOT NULL,
    fee_cents bigint NOT NULL,
    gst_cents bigint,
    first_date date NOT NULL,
    supplier_name text NOT NULL,
    -- supplier_name in lower case without accents.
    search_name text NOT NULL,
    supplier_abn text,
    bsb text NOT NULL,
    account_number text NOT NULL,
    invoice_number text NOT NULL,
    state payment_state NOT NULL,
    -- Indexes use this in place of state. A debit that moves a payment from scheduled to processing then changes no
    -- indexed column, so it is a heap-only update.
    indexed_state payment_state NOT NULL
        GENERATED ALWAYS AS (CASE WHEN state = 'processing' THEN 'scheduled' ELSE state END) STORED,
    -- The list sorts by this, descending: history by latest first_date, and every other state by earliest.
    list_order integer NOT NULL GENERATED ALWAYS AS (
        (first_date - DATE '2000-01-01') * CASE WHEN state IN ('paid', 'cancelled') THEN 1 ELSE -1 END
    ) STORED,
    -- Starts at 1, and increases with each bank reject.
    attempt integer NOT NULL,
    -- True while the current attempt's payout is settled.
    is_supplier_paid boolean NOT NULL,
    failure_reason payment_failure_reason,
    failure_message text NOT NULL,
    event_count integer NOT NULL,
    -- Set while an instalment is overdue: it failed after the supplier had been paid.
    next_reminder_at timestamptz,
    -- Set while every instalment of a plan is paid. Always NULL for a payment in full.
    repaid_at timestamptz,
    confirmed_at timestamptz,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT payments_terms_valid CHECK (
        principal_cents > 0 AND fee_cents >= 0 AND (mode = 'full') = (term_days IS NULL)
    ),
    CONSTRAINT payments_failure_valid CHECK ((state = 'failed') = (failure_reason IS NOT NULL))
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX payments_one_active_per_invoice ON payments (invoice_id) WHERE indexed_state <> 'cancelled';
CREATE INDEX payments_list_index ON payments (business_id, indexed_state, list_order, id) INCLUDE (search_name);
CREATE INDEX payments_search_index ON payments (business_id, search_name, indexed_state, list_order, id);
CREATE INDEX payments_failed_index ON payments (business_id, id) WHERE indexed_state = 'failed';
CREATE INDEX payments_repaid_index ON payments (business_id, repaid_at, id) WHERE repaid_at IS NOT NULL;
CREATE INDEX payments_overdue_index ON payments (business_id, next_reminder_at) WHERE next_reminder_at IS NOT NULL;

-- The distinct values of payments.search_name. A search scans these, not the payments.
CREATE TABLE payment_search_names (
    business_id uuid NOT NULL REFERENCES wallets,
    search_name text NOT NULL,
    PRIMARY KEY (business_id, search_name)
);

-- A payment in full has one instalment.
CREATE TABLE instalments (
    id uuid PRIMARY KEY,
    payment_id uuid NOT NULL REFERENCES payments,
    business_id uuid NOT NULL,
    -- True when the payment's mode is instalments.
    is_plan boolean NOT NULL,
    seq integer NOT NULL,
    due_date date NOT NULL,
    amount_cents bigint NOT NULL,
    -- The part of amount_cents that is the payment's fee.
    fee_cents bigint NOT NULL,
    state instalment_state NOT NULL,
    -- True while the instalment is unpaid and its payment is neither a draft nor cancelled.
    is_outstanding boolean NOT NULL,
    -- True from a failed debit after the supplier was paid until the instalment is paid.
    is_overdue boolean NOT NULL,
    paid_at timestamptz,
    paid_early boolean NOT NULL,
    -- The resource ID of the idempotent request that paid it. NULL for the scheduled run.
    request_id uuid,
    CONSTRAINT instalments_seq_unique UNIQUE (payment_id, seq),
    CONSTRAINT instalments_amount_valid CHECK (fee_cents >= 0 AND amount_cents > fee_cents),
    CONSTRAINT instalments_paid_valid CHECK (
        CASE WHEN state = 'paid' THEN paid_at IS NOT NULL AND NOT is_outstanding ELSE paid_at IS NULL AND NOT paid_early END
    )
);
-- These hold every column that the totals of unpaid instalments need, so those queries read neither table.
CREATE INDEX instalments_outstanding_index ON instalments (business_id, due_date)
    INCLUDE (payment_id, amount_cents, fee_cents, is_plan, is_overdue) WHERE is_outstanding;
CREATE INDEX instalments_due_index ON instalments (due_date) INCLUDE (business_id, payment_id) WHERE is_outstanding;

-- from_state is NULL in a payment's first event, and equals to_state in an event that only adds a note.
CREATE TABLE payment_events (
    payment_id uuid NOT NULL REFERENCES payments,
    seq integer NOT NULL,
    from_state payment_state,
    to_state payment_state NOT NULL,
    at timestamptz NOT NULL,
    actor_id uuid REFERENCES users,
    note text NOT NULL,
    PRIMARY KEY (payment_id, seq),
    CONSTRAINT payment_events_transition_allowed CHECK (
        CASE
            WHEN from_state IS NULL THEN seq = 1 AND to_state = 'draft'
            WHEN from_state = to_state THEN true
            WHEN from_state = 'draft' THEN to_state IN ('scheduled', 'cancelled')
            WHEN from_state = 'scheduled' THEN to_state IN ('processing', 'cancelled')
            WHEN from_state = 'processing' THEN to_state IN ('paid', 'failed')
            WHEN from_state = 'paid' THEN to_state = 'failed' AND actor_id IS NULL
            WHEN from_state = 'failed' THEN to_state = 'scheduled'
            ELSE false
        END
    )
);

-- content is the ABA file as it was first written, so writing it again cannot differ.
CREATE TABLE payout_batches (
    id uuid PRIMARY KEY,
    payout_count integer NOT NULL,
    total_cents bigint NOT NULL,
    content bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- A transfer out of the operator's bank account. payment_id is NULL for a balance withdrawal.
CREATE TABLE payouts (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    payment_id uuid REFERENCES payments,
    attempt integer NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    account_name text NOT NULL,
    bsb text NOT NULL,
    account_number text NOT NULL,
    reference text NOT NULL,
    status payout_status NOT NULL,
    batch_id uuid REFERENCES payout_batches,
    reject_reason text,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    CONSTRAINT payouts_one_per_attempt UNIQUE (payment_id, attempt),
    CONSTRAINT payouts_batch_valid CHECK ((status = 'pending') = (batch_id IS NULL))
);
CREATE INDEX payouts_open_index ON payouts (status, id) WHERE status IN ('pending', 'sent');
CREATE INDEX payouts_batch_index ON payouts (batch_id) WHERE batch_id IS NOT NULL;

-- +goose Down
DROP TABLE payouts, payout_batches, payment_events, instalments, payment_search_names, payments;
DROP TYPE payout_status, instalment_state, payment_failure_reason, payment_state, payment_mode;
