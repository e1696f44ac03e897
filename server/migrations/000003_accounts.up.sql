-- Every table that holds an account's data references user_profiles with ON DELETE CASCADE.
CREATE TABLE user_profiles (
    user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    linked_athlete_id text NOT NULL REFERENCES athletes,
    home_event_id text REFERENCES events,
    notify_results boolean NOT NULL DEFAULT false,
    notify_cancellations boolean NOT NULL DEFAULT false,
    push_token text,
    recovery_email text,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON user_profiles (linked_athlete_id);
CREATE INDEX ON user_profiles (recovery_email) WHERE recovery_email IS NOT NULL;

CREATE TABLE follows (
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    athlete_id text NOT NULL REFERENCES athletes,
    nickname text,
    is_family boolean NOT NULL DEFAULT false,
    added_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, athlete_id)
);

CREATE INDEX ON follows (athlete_id);

-- One key opens every account that its device has linked or joined with a code.
CREATE TABLE device_keys (
    key_hash bytea NOT NULL,
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL,
    PRIMARY KEY (key_hash, user_id)
);

CREATE INDEX ON device_keys (user_id);

-- 'device' and 'recovery' codes open the account. A 'verification' code confirms pending_email.
CREATE TABLE account_codes (
    user_id uuid NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('device', 'recovery', 'verification')),
    code_hash bytea NOT NULL UNIQUE,
    pending_email text,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Rate limits that all replicas share. key_hash is keyed, so a row reveals no client or mail address.
CREATE TABLE attempt_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON attempt_counters (expires_at);
