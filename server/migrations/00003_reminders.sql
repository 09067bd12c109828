-- +goose Up
CREATE TABLE reminder_schedules (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- A claim moves this forward, so a rider whose run was interrupted is claimed again later.
    next_run_at       timestamptz NOT NULL,
    failure_count     integer NOT NULL DEFAULT 0,
    -- The rider's local dates of the latest deliveries.
    last_email_date   date,
    last_push_date    date,
    unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);
CREATE INDEX ON reminder_schedules (next_run_at);

-- A row suppresses its reminder, and is deleted once the reminder no longer applies.
CREATE TABLE reminders_sent (
    id      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    bike_id uuid NOT NULL,
    job_id  uuid,
    kind    text NOT NULL CHECK (kind IN ('due_soon', 'overdue', 'odometer', 'battery')),
    channel text NOT NULL CHECK (channel IN ('push', 'email')),
    cycle   text NOT NULL,
    sent_at timestamptz NOT NULL,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reminders_sent (user_id, bike_id);

-- +goose Down
DROP TABLE reminders_sent, reminder_schedules;
