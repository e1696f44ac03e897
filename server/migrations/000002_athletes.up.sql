-- A row with a null last_synced_at is unverified: linked or followed, but never fetched.
CREATE TABLE athletes (
    id text PRIMARY KEY,
    first_name text NOT NULL DEFAULT '',
    last_name_initial text NOT NULL DEFAULT '',
    is_junior boolean NOT NULL DEFAULT false,
    club_name text,
    home_event_id text REFERENCES events,
    volunteer_count integer NOT NULL DEFAULT 0,
    run_count integer NOT NULL DEFAULT 0,
    junior_run_count integer NOT NULL DEFAULT 0,
    last_synced_at timestamptz,
    provider_status text NOT NULL DEFAULT 'ok' CHECK (provider_status IN ('ok', 'refused', 'unavailable'))
);

CREATE TABLE results (
    athlete_id text NOT NULL REFERENCES athletes,
    run_date date NOT NULL,
    event_id text NOT NULL REFERENCES events,
    run_number integer NOT NULL,
    time_seconds integer NOT NULL,
    position integer NOT NULL,
    gender_position integer,
    age_grade double precision,
    age_category text,
    activity_type text NOT NULL DEFAULT 'run' CHECK (activity_type IN ('run', 'walk', 'jog')),
    PRIMARY KEY (athlete_id, run_date, event_id)
);

CREATE TABLE volunteer_roles (
    athlete_id text NOT NULL REFERENCES athletes,
    date date NOT NULL,
    event_id text NOT NULL REFERENCES events,
    role text NOT NULL,
    PRIMARY KEY (athlete_id, date, event_id, role)
);

CREATE TABLE milestone_defs (
    category text NOT NULL CHECK (category IN ('run', 'walk', 'jog', 'volunteer', 'junior')),
    threshold integer NOT NULL CHECK (threshold > 0),
    PRIMARY KEY (category, threshold)
);

INSERT INTO milestone_defs
SELECT category, threshold
FROM unnest(ARRAY['run', 'walk', 'jog', 'volunteer']) AS category, unnest(ARRAY[25, 50, 100, 250, 500, 1000]) AS threshold
UNION ALL
SELECT 'junior', unnest(ARRAY[11, 21, 50, 100, 250]);
