-- These queries use the database's clock, the only one that all replicas share.

-- Takes the next request slot if it starts within max_delay_seconds, and returns its delay either way.
-- name: ReserveProviderSlot :one
WITH slot AS (
    SELECT next_request_at FROM provider_rate_limit FOR UPDATE
), timing AS (
    SELECT next_request_at, clock_timestamp() AS locked_at FROM slot
), delay AS (
    SELECT greatest(next_request_at, locked_at) AS starts_at,
        greatest(extract(epoch FROM next_request_at - locked_at), 0) AS seconds
    FROM timing
), reservation AS (
    UPDATE provider_rate_limit
    SET next_request_at = delay.starts_at + make_interval(secs => @interval_seconds::float8)
    FROM delay
    WHERE delay.seconds <= @max_delay_seconds::float8
    RETURNING true
)
SELECT delay.seconds::float8 AS delay_seconds, EXISTS (SELECT FROM reservation) AS is_reserved FROM delay;

-- name: GetProviderPause :one
SELECT paused_until, is_refusal FROM provider_pauses WHERE source = $1 AND paused_until > now();

-- name: PauseProviderSource :exec
INSERT INTO provider_pauses AS stored (source, paused_until, is_refusal)
VALUES (@source, now() + make_interval(secs => @pause_seconds::float8), @is_refusal)
ON CONFLICT (source) DO UPDATE
SET paused_until = excluded.paused_until, is_refusal = excluded.is_refusal
WHERE stored.paused_until < excluded.paused_until;
