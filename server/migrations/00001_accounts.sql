-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    -- NULL once the person is erased. The row stays because financial records reference it.
    email             text CONSTRAINT users_email_key UNIQUE CHECK (email = lower(email)),
    biometric_enabled boolean NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL
);

CREATE TABLE businesses (
    id                     uuid PRIMARY KEY,
    name                   text NOT NULL,
    abn                    text NOT NULL CHECK (abn ~ '^[0-9]{11}$'),
    inbound_email          text NOT NULL UNIQUE,
    virtual_bsb            text NOT NULL CHECK (virtual_bsb ~ '^[0-9]{6}$'),
    virtual_account        text NOT NULL UNIQUE,
    transfer_reference     text NOT NULL UNIQUE,
    instalment_limit_cents bigint NOT NULL CHECK (instalment_limit_cents >= 0),
    created_at             timestamptz NOT NULL
);

CREATE TABLE memberships (
    user_id     uuid NOT NULL REFERENCES users,
    business_id uuid NOT NULL REFERENCES businesses,
    role        text NOT NULL CHECK (role IN ('owner', 'approver', 'viewer')),
    PRIMARY KEY (user_id, business_id)
);
CREATE INDEX memberships_business_idx ON memberships (business_id, user_id);

-- The push token belongs to the session, so each phone has its own and signing out stops its pushes.
CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    push_token    text,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);
CREATE INDEX sessions_push_token_idx ON sessions USING hash (push_token);

-- One row an address, so a new request invalidates the previous code. code_hash is NULL until the mail
-- job generates the code, which is never stored in plain text.
CREATE TABLE sign_in_requests (
    email         text PRIMARY KEY,
    id            uuid NOT NULL UNIQUE,
    code_hash     bytea,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE outbox_messages (
    id             uuid PRIMARY KEY,
    kind           text NOT NULL,
    target_id      uuid NOT NULL,
    attempt_count  integer NOT NULL DEFAULT 0,
    -- No attempt starts before run_after: it holds the running attempt's lease or the backoff.
    run_after      timestamptz NOT NULL,
    -- The row is enqueued, or enqueued again, from dispatch_after.
    dispatch_after timestamptz NOT NULL
);
CREATE INDEX outbox_messages_dispatch_idx ON outbox_messages (kind, dispatch_after);

CREATE TABLE idempotency_keys (
    business_id  uuid NOT NULL,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    resource_id  uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (business_id, key)
);

-- The rows of one notification share its id, one row a recipient. Rows are copied from memberships in
-- bulk by the debit run, so they carry no foreign key; removing a membership deletes them.
CREATE TABLE notifications (
    id           uuid NOT NULL,
    user_id      uuid NOT NULL,
    business_id  uuid NOT NULL,
    kind         text NOT NULL CHECK (kind IN (
        'low_balance', 'review_needed', 'debit_failed', 'payment_paid', 'shortfall_expected', 'email_rejected')),
    target_id    uuid NOT NULL,
    title        text NOT NULL,
    body         text NOT NULL,
    needs_action boolean NOT NULL,
    read_at      timestamptz,
    emailed_at   timestamptz,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (id, user_id)
);
CREATE INDEX notifications_inbox_idx ON notifications (user_id, business_id, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id, business_id) WHERE read_at IS NULL;
CREATE INDEX notifications_needs_action_idx ON notifications (target_id) WHERE needs_action;

CREATE TABLE deletion_requests (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL UNIQUE REFERENCES users,
    status         text NOT NULL CHECK (status IN ('received', 'processing', 'done')),
    blocked_reason text,
    created_at     timestamptz NOT NULL,
    completed_at   timestamptz
);

-- +goose Down
DROP TABLE deletion_requests, notifications, idempotency_keys, outbox_messages, rate_limit_counters,
    sign_in_requests, sessions, memberships, businesses, users;
