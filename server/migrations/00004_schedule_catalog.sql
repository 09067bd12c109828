-- +goose Up
-- Both tables are replaced from the embedded schedule files at every start.
CREATE TABLE schedule_templates (
    id              uuid PRIMARY KEY,
    position        integer NOT NULL,
    make            text NOT NULL,
    model           text NOT NULL,
    aliases         jsonb NOT NULL,
    is_family_chart boolean NOT NULL,
    year_from       integer,
    year_to         integer,
    market          text,
    final_drive     text NOT NULL,
    cooling_type    text,
    engine_type     text NOT NULL,
    source_title    text NOT NULL,
    note            text NOT NULL
);

CREATE TABLE template_jobs (
    id                  uuid PRIMARY KEY,
    template_id         uuid NOT NULL REFERENCES schedule_templates ON DELETE CASCADE,
    position            integer NOT NULL,
    key                 text NOT NULL,
    name                text NOT NULL,
    interval_miles      integer,
    interval_kilometers integer,
    interval_months     integer,
    interval_hours      double precision,
    first_at_miles      integer,
    first_at_kilometers integer,
    first_at_months     double precision,
    first_at_hours      double precision,
    note                text,
    UNIQUE (template_id, key)
);

-- +goose Down
DROP TABLE template_jobs, schedule_templates;
