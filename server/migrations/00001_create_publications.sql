-- +goose Up
CREATE TABLE events (
    id         uuid PRIMARY KEY,
    token_hash bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- A row outlives a take-down, so that the event keeps its public code.
CREATE TABLE publications (
    event_id     uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    public_code  text NOT NULL UNIQUE,
    file_name    text NOT NULL,
    content_hash text NOT NULL, -- Empty after a take-down.
    device_id    text NOT NULL,
    revision     bigint,
    changed_at   timestamptz NOT NULL
);

CREATE TABLE device_revisions (
    event_id  uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    device_id text NOT NULL,
    revision  bigint NOT NULL,
    PRIMARY KEY (event_id, device_id)
);

-- +goose Down
DROP TABLE device_revisions, publications, events;
