-- Every table that holds an account's data references user_profiles with ON DELETE CASCADE.
CREATE TABLE user_profiles (
    user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    linked_athlete_id text NOT NULL REFERENCES athletes,
    home_event_id text REFERENCES events,
    notify_results boolean NOT NULL DEFAULT false,
    notify_cancellations boolean NOT NULL DEFAULT false,
    push_token text,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON user_profiles (linked_athlete_id);

CREATE TABLE follows (
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    athlete_id text NOT NULL REFERENCES athletes,
    nickname text,
    is_family boolean NOT NULL DEFAULT false,
    added_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, athlete_id)
);

CREATE INDEX ON follows (athlete_id);
