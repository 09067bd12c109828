-- +goose Up
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);
-- A token can be longer than a B-tree entry.
CREATE INDEX ON sessions USING hash (push_token);

-- Tells a deleted account from one that a restored backup lacks. It holds only a hash of the id.
CREATE TABLE account_deletion_markers (
    id_hash bytea PRIMARY KEY
);

CREATE TABLE sign_in_codes (
    address_hash  text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key         text PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- One row per appointment request whose email is being sent.
CREATE TABLE appointment_claims (
    appointment_id uuid PRIMARY KEY REFERENCES appointment_requests ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at     timestamptz NOT NULL
);

-- +goose Down
DROP TABLE appointment_claims, rate_limit_counters, sign_in_codes, account_deletion_markers, sessions;
