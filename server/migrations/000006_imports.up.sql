-- The latest page that an account has uploaded for an athlete.
CREATE TABLE imports (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    athlete_id text NOT NULL REFERENCES athletes,
    file_name text NOT NULL,
    imported_at timestamptz NOT NULL,
    first_name text NOT NULL,
    last_name_initial text NOT NULL,
    is_junior boolean NOT NULL,
    home_event_id text REFERENCES events,
    run_count integer NOT NULL,
    junior_run_count integer NOT NULL,
    UNIQUE (user_id, athlete_id)
);

CREATE TABLE imported_results (
    import_id bigint NOT NULL REFERENCES imports ON DELETE CASCADE,
    athlete_id text NOT NULL,
    run_date date NOT NULL,
    event_id text NOT NULL REFERENCES events,
    run_number integer NOT NULL,
    time_seconds integer NOT NULL,
    position integer NOT NULL,
    gender_position integer,
    age_grade double precision,
    age_category text,
    activity_type text NOT NULL,
    PRIMARY KEY (import_id, run_date, event_id)
);

-- A mark has no foreign key to a result, so it survives every sync and import.
CREATE TABLE activity_marks (
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    athlete_id text NOT NULL REFERENCES athletes,
    run_date date NOT NULL,
    event_id text NOT NULL REFERENCES events,
    activity_type text NOT NULL CHECK (activity_type IN ('run', 'walk', 'jog')),
    PRIMARY KEY (user_id, athlete_id, run_date, event_id)
);
