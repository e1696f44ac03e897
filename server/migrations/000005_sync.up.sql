-- athlete_id has no foreign key, because the first fetch of a number precedes its athletes row.
-- The attempt columns change only when an attempt ends, so an interrupted attempt stays due.
CREATE TABLE athlete_sync_states (
    athlete_id text PRIMARY KEY,
    lease_token uuid,
    lease_expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    attempted_at timestamptz,
    outcome text NOT NULL DEFAULT 'ok',
    -- Consecutive attempts that failed or lacked the summary.
    failure_count integer NOT NULL DEFAULT 0,
    history_fetched_at timestamptz
);

CREATE TABLE scheduled_jobs (
    name text PRIMARY KEY,
    due_at timestamptz NOT NULL,
    failure_count integer NOT NULL
);

-- An account has at most one notification per subject: a result, or an event's cancelled date.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('result', 'cancellation')),
    athlete_id text,
    event_id text NOT NULL REFERENCES events,
    event_date date NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (user_id, athlete_id, event_id, event_date)
);
