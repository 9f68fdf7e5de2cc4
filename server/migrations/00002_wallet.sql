-- +goose Up
CREATE TABLE cards (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses,
    brand text NOT NULL,
    last4 text NOT NULL CHECK (last4 ~ '^\d{4}$'),
    expiry text NOT NULL CHECK (expiry ~ '^\d{2}/\d{2}$'),
    processor_token text NOT NULL,
    created_at timestamptz NOT NULL,
    removed_at timestamptz
);
CREATE INDEX cards_business_index ON cards (business_id) WHERE removed_at IS NULL;

-- The low fill factor leaves room for heap-only updates, since every debit rewrites the row.
CREATE TABLE wallets (
    business_id uuid PRIMARY KEY REFERENCES businesses,
    balance_cents bigint NOT NULL DEFAULT 0 CONSTRAINT wallets_balance_not_negative CHECK (balance_cents >= 0),
    -- The sum of the pending entries, and the part of that sum that is a refill.
    pending_cents bigint NOT NULL DEFAULT 0,
    pending_refill_cents bigint NOT NULL DEFAULT 0,
    last_sequence bigint NOT NULL DEFAULT 0,
    last_settled_at timestamptz,
    low_threshold_cents bigint NOT NULL DEFAULT 0,
    low_alert_push boolean NOT NULL DEFAULT true,
    low_alert_email boolean NOT NULL DEFAULT false,
    last_alert_at timestamptz,
    auto_refill_on boolean NOT NULL DEFAULT false,
    refill_trigger_cents bigint NOT NULL DEFAULT 0,
    refill_amount_cents bigint NOT NULL DEFAULT 0,
    refill_card_id uuid REFERENCES cards,
    -- The number of refills started on last_refill_date.
    last_refill_date date,
    refill_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    CONSTRAINT wallets_pending_valid CHECK (pending_refill_cents BETWEEN 0 AND pending_cents),
    CONSTRAINT wallets_refill_valid CHECK (
        NOT auto_refill_on OR (refill_card_id IS NOT NULL AND refill_amount_cents >= greatest(refill_trigger_cents, 1))
    )
) WITH (fillfactor = 50);

CREATE TYPE ledger_entry_type AS ENUM (
    'topup_card', 'topup_bank', 'refill', 'payment', 'instalment', 'fee', 'reversal', 'withdrawal'
);
CREATE TYPE ledger_entry_status AS ENUM ('pending', 'settled', 'failed');

CREATE TABLE ledger_entries (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES wallets,
    -- The order within the wallet. An entry takes a new value when it settles, so settled entries are in the
    -- order in which they changed the balance.
    sequence bigint NOT NULL,
    type ledger_entry_type NOT NULL,
    status ledger_entry_status NOT NULL,
    amount_cents bigint NOT NULL,
    balance_after_cents bigint,
    gst_cents bigint,
    -- The cause: an instalment (payment, instalment, fee), a bank transfer, a payout (withdrawal), the reversed
    -- entry (reversal) or the card (refill).
    ref_id uuid,
    -- The payment's attempt, which a bank reject increments. 0 for an entry that debits no instalment.
    attempt integer NOT NULL,
    payment_id uuid,
    payee text NOT NULL,
    description text NOT NULL,
    reference text NOT NULL,
    failure_reason text,
    created_at timestamptz NOT NULL,
    settled_at timestamptz,
    CONSTRAINT ledger_entries_sequence_unique UNIQUE (business_id, sequence),
    CONSTRAINT ledger_entries_sign_valid CHECK (
        amount_cents <> 0 AND (amount_cents < 0) = (type IN ('payment', 'instalment', 'fee', 'withdrawal'))
    ),
    CONSTRAINT ledger_entries_status_valid CHECK (
        CASE WHEN status = 'settled' THEN settled_at IS NOT NULL AND balance_after_cents IS NOT NULL
        ELSE settled_at IS NULL AND balance_after_cents IS NULL AND type IN ('topup_card', 'refill') END
    ),
    CONSTRAINT ledger_entries_ref_present CHECK (ref_id IS NOT NULL OR type = 'topup_card')
);
-- No instalment is debited, no transfer credited and no entry reversed twice.
CREATE UNIQUE INDEX ledger_entries_ref_unique ON ledger_entries (ref_id, type, attempt)
    WHERE type NOT IN ('topup_card', 'refill');
CREATE UNIQUE INDEX ledger_entries_one_pending_refill ON ledger_entries (business_id)
    WHERE type = 'refill' AND status = 'pending';

-- +goose StatementBegin
CREATE FUNCTION enforce_append_only_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    outcome_columns CONSTANT text[] := '{status,sequence,balance_after_cents,settled_at,failure_reason}';
BEGIN
    IF TG_OP = 'UPDATE' AND OLD.status = 'pending' AND NEW.status <> 'pending'
        AND to_jsonb(NEW) - outcome_columns = to_jsonb(OLD) - outcome_columns THEN
        RETURN NEW;
    END IF;
    RAISE EXCEPTION 'ledger_entries is append-only: only a pending entry may change, to settled or failed'
        USING ERRCODE = 'integrity_constraint_violation', CONSTRAINT = 'ledger_entries_append_only';
END
$$;
-- +goose StatementEnd
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON ledger_entries
    FOR EACH ROW EXECUTE FUNCTION enforce_append_only_ledger();
CREATE TRIGGER ledger_entries_no_truncate BEFORE TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION enforce_append_only_ledger();

-- One row for each Sydney date with a settled entry. Charts, period totals and statements start here, so their
-- cost does not grow with the ledger.
CREATE TABLE daily_balances (
    business_id uuid NOT NULL REFERENCES wallets,
    date date NOT NULL,
    closing_cents bigint NOT NULL,
    in_cents bigint NOT NULL,
    out_cents bigint NOT NULL,
    -- The sequence of the date's last settled entry.
    last_sequence bigint NOT NULL,
    PRIMARY KEY (business_id, date)
) WITH (fillfactor = 70);

-- +goose Down
DROP TABLE daily_balances, ledger_entries, wallets, cards;
DROP FUNCTION enforce_append_only_ledger;
DROP TYPE ledger_entry_type, ledger_entry_status;
