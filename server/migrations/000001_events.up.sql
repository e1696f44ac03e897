-- id is the catalogue's numeric id. An event that is known only from a fetched history has the id
-- 'closed-<slug>', and one known only from an uploaded page 'imported-<slug>-<hash>'.
-- The columns hold the effective values: the catalogue's, overridden by event_corrections.
CREATE TABLE events (
    id text PRIMARY KEY,
    slug text NOT NULL,
    name text NOT NULL,
    short_name text NOT NULL,
    country text NOT NULL DEFAULT '',
    host text NOT NULL DEFAULT '',
    location text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    time_zone text,
    start_time text,
    is_junior boolean NOT NULL,
    is_active boolean NOT NULL,
    course_note text,
    course_note_due_at timestamptz,
    -- The uncorrected name, by which the cancellations table identifies the event.
    catalogue_name text
);

-- Every slug that an event has had. Athlete pages identify an event by slug alone.
CREATE TABLE event_slugs (
    slug text PRIMARY KEY,
    event_id text NOT NULL REFERENCES events
);

-- A null column leaves the catalogue's value in effect.
CREATE TABLE event_corrections (
    event_id text PRIMARY KEY REFERENCES events,
    name text,
    short_name text,
    country text,
    location text,
    lat double precision,
    lng double precision,
    start_time text
);

-- One row. revision increases whenever an event changes, which invalidates every replica's cached list.
CREATE TABLE catalogue_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision bigint NOT NULL DEFAULT 0,
    imported_at timestamptz
);

INSERT INTO catalogue_state DEFAULT VALUES;

CREATE TABLE cancellations (
    event_id text NOT NULL REFERENCES events,
    date date NOT NULL,
    reason text NOT NULL,
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, date)
);

-- One row. fetched_at is the time of the last successful refresh.
CREATE TABLE cancellation_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    fetched_at timestamptz,
    provider_status text NOT NULL DEFAULT 'unavailable' CHECK (provider_status IN ('ok', 'refused', 'unavailable'))
);

INSERT INTO cancellation_state DEFAULT VALUES;

-- Points every foreign key from source_id to target_id, then deletes the source event. ON UPDATE CASCADE
-- cannot do this, because both events exist. A row that would duplicate one of the target's is deleted.
CREATE FUNCTION merge_event(source_id text, target_id text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    foreign_key record;
    row_id tid;
BEGIN
    PERFORM FROM events WHERE id = source_id FOR UPDATE;
    FOR foreign_key IN
        SELECT conrelid::regclass AS table_name, attname AS column_name
        FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
        WHERE contype = 'f' AND confrelid = 'events'::regclass
    LOOP
        FOR row_id IN EXECUTE
            format('SELECT ctid FROM %s WHERE %I = $1 FOR UPDATE', foreign_key.table_name, foreign_key.column_name)
            USING source_id
        LOOP
            BEGIN
                EXECUTE format('UPDATE %s SET %I = $1 WHERE ctid = $2', foreign_key.table_name, foreign_key.column_name)
                    USING target_id, row_id;
            EXCEPTION WHEN unique_violation THEN
                EXECUTE format('DELETE FROM %s WHERE ctid = $1', foreign_key.table_name) USING row_id;
            END;
        END LOOP;
    END LOOP;
    DELETE FROM events WHERE id = source_id;
END
$$;
