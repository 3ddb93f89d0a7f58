-- +goose Up
CREATE TABLE emails (
    id              uuid PRIMARY KEY,
    event_id        uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    idempotency_key text,
    request_hash    bytea NOT NULL,
    subject         text NOT NULL,
    scoreboard_html text NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (event_id, idempotency_key)
);

CREATE INDEX emails_created_at ON emails (created_at);

CREATE TABLE deliveries (
    email_id       uuid NOT NULL REFERENCES emails ON DELETE CASCADE,
    address        text NOT NULL,
    sort_order     integer NOT NULL,
    status         text NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    failure_reason text CHECK (failure_reason IN ('rejected', 'expired')),
    PRIMARY KEY (email_id, address)
);

CREATE INDEX deliveries_pending ON deliveries (email_id) WHERE status = 'pending';

-- +goose Down
DROP TABLE deliveries, emails;
