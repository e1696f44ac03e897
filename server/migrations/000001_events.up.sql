-- id is the catalogue's numeric id, or 'closed-<slug>' for an event known only from a history.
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
    course_note text
);

-- Every slug that an event has had. Athlete pages identify an event by slug alone.
CREATE TABLE event_slugs (
    slug text PRIMARY KEY,
    event_id text NOT NULL REFERENCES events
);

CREATE TABLE cancellations (
    event_id text NOT NULL REFERENCES events,
    date date NOT NULL,
    reason text NOT NULL,
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, date)
);
