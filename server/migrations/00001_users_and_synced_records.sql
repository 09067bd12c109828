-- +goose Up
CREATE TABLE users (
    id             uuid PRIMARY KEY,
    email          text NOT NULL UNIQUE CHECK (email = lower(email)),
    email_verified boolean NOT NULL DEFAULT false,
    auth_subject   text UNIQUE,
    time_zone      text NOT NULL,
    created_at     timestamptz NOT NULL,
    -- A writer of synced records locks this row until commit, so change numbers become visible in order.
    change_count   bigint NOT NULL DEFAULT 0,
    record_count   integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

-- The latest version of every synced record in its wire format, or its tombstone.
CREATE TABLE sync_changes (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_number bigint NOT NULL,
    updated_at    timestamptz NOT NULL,
    is_deleted    boolean NOT NULL,
    entity        text NOT NULL,
    payload       text NOT NULL,
    UNIQUE (user_id, change_number)
);

-- One row per recent commit. A restored database lacks the tokens of the commits that it lost.
CREATE TABLE sync_commits (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_number bigint NOT NULL,
    token         uuid NOT NULL DEFAULT gen_random_uuid(),
    PRIMARY KEY (user_id, change_number)
);

-- Every foreign key between records includes user_id, so no row can reference another account's row.
CREATE TABLE bikes (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    make          text NOT NULL,
    model         text NOT NULL,
    year          integer NOT NULL,
    nickname      text NOT NULL,
    unit          text NOT NULL,
    display_unit  text NOT NULL,
    meter_type    text NOT NULL,
    purchase_date date,
    final_drive   text NOT NULL,
    cooling_type  text NOT NULL,
    engine_type   text NOT NULL,
    template_id   uuid,
    archived      boolean NOT NULL,
    UNIQUE (user_id, id)
);

CREATE TABLE shops (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    name       text NOT NULL,
    phone      text NOT NULL,
    email      text NOT NULL,
    notes      text NOT NULL,
    UNIQUE (user_id, id)
);

CREATE TABLE odometer_readings (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    bike_id             uuid NOT NULL,
    date                date NOT NULL,
    odometer            double precision,
    odometer_offset     double precision NOT NULL,
    engine_hours        double precision,
    engine_hours_offset double precision NOT NULL,
    import_id           uuid,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON odometer_readings (user_id, bike_id);

CREATE TABLE maintenance_jobs (
    id                     uuid PRIMARY KEY,
    user_id                uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at             timestamptz NOT NULL,
    updated_at             timestamptz NOT NULL,
    bike_id                uuid NOT NULL,
    name                   text NOT NULL,
    key                    text,
    distance_interval      double precision,
    month_interval         integer,
    hour_interval          double precision,
    group_tag              text,
    note                   text NOT NULL,
    active                 boolean NOT NULL,
    custom                 boolean NOT NULL,
    is_recurring           boolean NOT NULL,
    is_last_done_unknown   boolean NOT NULL,
    last_done_date         date,
    last_done_odometer     double precision,
    last_done_engine_hours double precision,
    baseline_date          date NOT NULL,
    baseline_odometer      double precision,
    baseline_engine_hours  double precision,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON maintenance_jobs (user_id, bike_id);

CREATE TABLE service_logs (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    bike_id            uuid NOT NULL,
    date               date NOT NULL,
    odometer           double precision,
    engine_hours       double precision,
    job_ids            uuid[] NOT NULL,
    title              text NOT NULL,
    cost               numeric,
    currency           text NOT NULL,
    shop_id            uuid,
    shop_name          text NOT NULL,
    place_text         text NOT NULL,
    notes              text NOT NULL,
    private_notes      boolean NOT NULL,
    import_id          uuid,
    import_fingerprint text,
    UNIQUE (id, user_id),
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE,
    FOREIGN KEY (user_id, shop_id) REFERENCES shops (user_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON service_logs (user_id, bike_id);
CREATE INDEX ON service_logs (shop_id) WHERE shop_id IS NOT NULL;

CREATE TABLE repair_items (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at     timestamptz NOT NULL,
    updated_at     timestamptz NOT NULL,
    bike_id        uuid NOT NULL,
    kind           text NOT NULL,
    title          text NOT NULL,
    status         text NOT NULL,
    estimate       numeric,
    actual_cost    numeric,
    currency       text NOT NULL,
    links          jsonb NOT NULL,
    notes          text NOT NULL,
    log_id         uuid,
    completed_date date,
    import_id      uuid,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE,
    FOREIGN KEY (user_id, log_id) REFERENCES service_logs (user_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON repair_items (user_id, bike_id);
CREATE INDEX ON repair_items (log_id) WHERE log_id IS NOT NULL;

CREATE TABLE appointment_requests (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    bike_id           uuid NOT NULL,
    shop_id           uuid,
    shop_name         text NOT NULL,
    preferred_dates   jsonb NOT NULL,
    job_ids           uuid[] NOT NULL,
    message           text NOT NULL,
    status            text NOT NULL,
    delivery_status   text NOT NULL DEFAULT 'draft',
    scheduled_at      timestamptz,
    confirmed_at      timestamptz,
    calendar_event_id text,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE,
    FOREIGN KEY (user_id, shop_id) REFERENCES shops (user_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON appointment_requests (user_id, bike_id);
CREATE INDEX ON appointment_requests (shop_id) WHERE shop_id IS NOT NULL;

CREATE TABLE storage_sessions (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    bike_id         uuid NOT NULL,
    started_at      timestamptz NOT NULL,
    ended_at        timestamptz,
    checklist_state jsonb NOT NULL,
    UNIQUE (id, user_id),
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON storage_sessions (user_id, bike_id);

CREATE TABLE battery_checks (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    bike_id    uuid NOT NULL,
    session_id uuid NOT NULL,
    date       date NOT NULL,
    voltage    double precision,
    note       text NOT NULL,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE,
    FOREIGN KEY (user_id, session_id) REFERENCES storage_sessions (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON battery_checks (user_id, bike_id);
CREATE INDEX ON battery_checks (session_id);

CREATE TABLE reminder_prefs (
    id                 uuid PRIMARY KEY CHECK (id = user_id),
    user_id            uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    push               boolean NOT NULL,
    email              boolean NOT NULL,
    soon_distance      integer NOT NULL,
    soon_distance_unit text NOT NULL,
    soon_days          integer NOT NULL,
    odo_check_days     integer NOT NULL,
    battery_check_days integer NOT NULL,
    unit_default       text NOT NULL,
    currency_default   text NOT NULL
);

CREATE TABLE share_links (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    bike_id    uuid NOT NULL,
    token      text NOT NULL UNIQUE,
    hide_costs boolean NOT NULL,
    active     boolean NOT NULL,
    revoked_at timestamptz,
    FOREIGN KEY (user_id, bike_id) REFERENCES bikes (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON share_links (user_id, bike_id);

-- +goose Down
DROP TABLE share_links, reminder_prefs, battery_checks, storage_sessions, appointment_requests,
    repair_items, service_logs, maintenance_jobs, odometer_readings, shops, bikes,
    sync_commits, sync_changes, users;
