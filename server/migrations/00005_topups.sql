-- +goose Up
-- A card top-up or refill at the processor. id is the processor's idempotency key.
CREATE TABLE charges (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL REFERENCES businesses,
    entry_id      uuid NOT NULL UNIQUE REFERENCES ledger_entries,
    amount_cents  bigint NOT NULL CHECK (amount_cents > 0),
    status        text NOT NULL CHECK (status IN ('pending', 'succeeded', 'declined', 'abandoned')),
    -- One token is set until the processor has the charge, and neither afterwards.
    payment_token text,
    card_token    text,
    saves_card    boolean NOT NULL,
    -- Set from the end of submission until the outcome is known.
    poll_after    timestamptz,
    created_at    timestamptz NOT NULL,
    CONSTRAINT charges_final_has_no_token CHECK (
        status = 'pending' OR (payment_token IS NULL AND card_token IS NULL AND poll_after IS NULL))
);
CREATE INDEX charges_poll_idx ON charges (poll_after) WHERE poll_after IS NOT NULL;

CREATE TABLE processor_events (
    id          text PRIMARY KEY,
    charge_id   uuid NOT NULL REFERENCES charges,
    status      text NOT NULL,
    received_at timestamptz NOT NULL
);

CREATE TABLE bank_transfers (
    id              uuid PRIMARY KEY,
    transaction_id  text NOT NULL UNIQUE,
    virtual_account text NOT NULL,
    reference       text NOT NULL,
    payer_name      text NOT NULL,
    amount_cents    bigint NOT NULL CHECK (amount_cents > 0),
    -- The business that was credited. NULL while the transfer is unmatched.
    business_id     uuid REFERENCES businesses,
    received_at     timestamptz NOT NULL
);
CREATE INDEX bank_transfers_unmatched_idx ON bank_transfers (id) WHERE business_id IS NULL;

-- One row for each shortfall_expected notification, so that a debit on one date is announced once.
CREATE TABLE shortfall_notices (
    instalment_id uuid NOT NULL,
    due_date      date NOT NULL,
    business_id   uuid NOT NULL REFERENCES businesses,
    payment_id    uuid NOT NULL,
    is_resolved   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (instalment_id, due_date)
);
CREATE INDEX shortfall_notices_unresolved_idx ON shortfall_notices (business_id) WHERE NOT is_resolved;

-- +goose Down
DROP TABLE shortfall_notices, bank_transfers, processor_events, charges;
