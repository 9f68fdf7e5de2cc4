-- +goose Up
CREATE TABLE invoices (
    id                 uuid PRIMARY KEY,
    business_id        uuid NOT NULL REFERENCES businesses,
    source             text NOT NULL CHECK (source IN ('camera', 'upload', 'email', 'manual')),
    status             text NOT NULL CHECK (status IN (
        'extracting', 'needs_review', 'ready', 'failed', 'discarded', 'paid_externally')),
    version            integer NOT NULL DEFAULT 1,
    supplier_name      text NOT NULL DEFAULT '',
    supplier_abn       text,
    bsb                text NOT NULL DEFAULT '',
    account_number     text NOT NULL DEFAULT '',
    invoice_number     text NOT NULL DEFAULT '',
    -- Two normal forms of invoice_number, for the duplicate check.
    compact_number     text NOT NULL DEFAULT '',
    segmented_number   text NOT NULL DEFAULT '',
    amount_cents       bigint,
    gst_cents          bigint,
    due_date           date,
    field_confidence   jsonb,
    field_locations    jsonb,
    warnings           jsonb,
    pages              jsonb,
    -- The hex SHA-256 of the file, which is also its storage key. NULL for a manual entry.
    file_digest        text,
    file_content_type  text,
    sender_email       text,
    failure_reason     text,
    -- The payment that is not cancelled. A draft sets only payment_id; confirming also sets is_locked.
    payment_id         uuid,
    is_locked          boolean NOT NULL DEFAULT false,
    extracted_at       timestamptz,
    reviewed_at        timestamptz,
    created_at         timestamptz NOT NULL,
    CONSTRAINT invoices_ready_is_payable CHECK (status <> 'ready' OR (
        bsb ~ '^[0-9]{6}$' AND account_number ~ '^[0-9]{6,9}$'
        AND amount_cents IS NOT NULL AND amount_cents BETWEEN 100 AND 100000000)),
    CONSTRAINT invoices_payment_needs_ready CHECK (payment_id IS NULL OR status = 'ready'),
    CONSTRAINT invoices_lock_needs_payment CHECK (NOT is_locked OR payment_id IS NOT NULL)
);
CREATE INDEX invoices_waiting_idx ON invoices (business_id, coalesce(due_date, DATE '9999-12-31'), id)
    WHERE NOT is_locked AND status NOT IN ('discarded', 'paid_externally');
CREATE INDEX invoices_file_digest_idx ON invoices (business_id, file_digest) WHERE file_digest IS NOT NULL;
CREATE INDEX invoices_compact_number_idx ON invoices (business_id, compact_number);
CREATE INDEX invoices_segmented_number_idx ON invoices (business_id, segmented_number);
CREATE INDEX invoices_reviewed_idx ON invoices (business_id, reviewed_at) WHERE reviewed_at IS NOT NULL;
CREATE UNIQUE INDEX invoices_emailed_file_key ON invoices (business_id, file_digest)
    WHERE source = 'email' AND status <> 'discarded';

-- The account last paid under each supplier key. A supplier has a key for its name and one for its ABN.
CREATE TABLE payees (
    business_id    uuid NOT NULL REFERENCES businesses,
    supplier_key   text NOT NULL,
    bsb            text NOT NULL,
    account_number text NOT NULL,
    paid_at        timestamptz NOT NULL,
    PRIMARY KEY (business_id, supplier_key)
);

CREATE TABLE inbound_emails (
    id           uuid PRIMARY KEY,
    business_id  uuid NOT NULL REFERENCES businesses,
    -- NULL when the message names no sender, or the sender has been erased.
    sender_email text,
    -- Set once every attachment has been imported or reported.
    completed_at timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE INDEX inbound_emails_business_idx ON inbound_emails (business_id, created_at);

CREATE TABLE inbound_attachments (
    id                uuid PRIMARY KEY,
    email_id          uuid NOT NULL REFERENCES inbound_emails,
    file_name         text NOT NULL,
    file_digest       text NOT NULL,
    -- Empty for an unsupported type.
    file_content_type text NOT NULL,
    -- NULL until the attachment has been read.
    classification    text CHECK (classification IN ('invoice', 'other_document', 'graphic', 'unsupported', 'oversized'))
);
CREATE INDEX inbound_attachments_email_idx ON inbound_attachments (email_id);
CREATE INDEX inbound_attachments_document_idx ON inbound_attachments (file_digest) WHERE classification = 'other_document';

-- +goose Down
DROP TABLE inbound_attachments, inbound_emails, payees, invoices;
