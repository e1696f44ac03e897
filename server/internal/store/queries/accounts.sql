-- name: AuthenticateAccounts :many
-- Returns no row for a deleted account. The revision saves GET /events a second round trip.
-- The subquery hides the length of the array, for which PostgreSQL would plan every execution again.
SELECT p.user_id, (SELECT revision FROM catalogue_state)::bigint AS catalogue_revision
FROM user_profiles p WHERE p.user_id = ANY((SELECT @user_ids::uuid[])::uuid[]);

-- name: GetProfile :one
SELECT * FROM user_profiles WHERE user_id = $1;

-- name: LockProfile :one
SELECT * FROM user_profiles WHERE user_id = $1 FOR NO KEY UPDATE;

-- name: InsertProfile :one
INSERT INTO user_profiles (linked_athlete_id, created_at) VALUES ($1, $2) RETURNING user_id;

-- name: UpdateProfile :exec
UPDATE user_profiles
SET linked_athlete_id = $2, home_event_id = $3, notify_results = $4, notify_cancellations = $5, push_token = $6
WHERE user_id = $1;

-- name: SetRecoveryEmail :exec
UPDATE user_profiles SET recovery_email = $2 WHERE user_id = $1;

-- name: ListProfilesByRecoveryEmail :many
SELECT * FROM user_profiles WHERE recovery_email = @email::text ORDER BY created_at DESC LIMIT 10;

-- name: DeleteProfile :exec
DELETE FROM user_profiles WHERE user_id = $1;

-- name: LockDeviceKey :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@key_hash::bytea, 'hex'), 0));

-- name: FindDeviceAccount :one
-- A device has two accounts for one number after it redeems a code or changes athlete. The last one used wins.
SELECT k.user_id
FROM device_keys k JOIN user_profiles p ON p.user_id = k.user_id
WHERE k.key_hash = $1 AND p.linked_athlete_id = $2
ORDER BY k.last_used_at DESC
LIMIT 1;

-- name: UpsertDeviceKey :exec
INSERT INTO device_keys (key_hash, user_id, last_used_at) VALUES ($1, $2, clock_timestamp())
ON CONFLICT (key_hash, user_id) DO UPDATE SET last_used_at = excluded.last_used_at;

-- name: UpsertAccountCode :exec
INSERT INTO account_codes (user_id, purpose, code_hash, pending_email, expires_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (user_id, purpose) DO UPDATE
SET code_hash = excluded.code_hash, pending_email = excluded.pending_email, expires_at = excluded.expires_at;

-- name: ConsumeSignInCode :one
DELETE FROM account_codes
WHERE code_hash = @code_hash AND purpose IN ('device', 'recovery') AND expires_at > @now
RETURNING user_id;

-- name: ConsumeVerificationCode :one
DELETE FROM account_codes
WHERE user_id = @user_id AND code_hash = @code_hash AND purpose = 'verification' AND expires_at > @now
RETURNING pending_email;

-- name: DeleteMailedCodes :exec
DELETE FROM account_codes WHERE user_id = $1 AND purpose IN ('recovery', 'verification');

-- name: IncrementAttemptCount :one
INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at) VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET attempt_count = counter.attempt_count + 1
RETURNING attempt_count;

-- name: DecrementAttemptCount :exec
UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = $1;

-- name: DeleteExpiredAttemptCounters :exec
DELETE FROM attempt_counters WHERE expires_at <= @now;

-- name: DeleteExpiredAccountCodes :exec
DELETE FROM account_codes WHERE expires_at <= @now;
