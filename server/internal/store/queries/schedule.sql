-- One row per home event: the most frequent event, and the choice of each account that links the athlete.
-- name: ListScheduledAthletes :many
SELECT
    a.id,
    a.is_junior,
    coalesce(e.time_zone, '')::text AS time_zone,
    coalesce(e.start_time, '')::text AS start_time,
    s.attempted_at,
    coalesce(s.attempt_count, 0)::integer AS attempt_count,
    coalesce(s.failure_count, 0)::integer AS failure_count,
    coalesce((SELECT max(r.run_date) FROM results r WHERE r.athlete_id = a.id), '0001-01-01')::date AS latest_run_date
FROM athletes a
LEFT JOIN athlete_sync_states s ON s.athlete_id = a.id
LEFT JOIN LATERAL (
    SELECT home.time_zone, home.start_time
    FROM events home
    WHERE home.time_zone IS NOT NULL AND home.id = ANY (
        a.home_event_id || ARRAY(SELECT p.home_event_id FROM user_profiles p WHERE p.linked_athlete_id = a.id)
    )
) AS e ON true
WHERE a.id IN (SELECT linked_athlete_id FROM user_profiles UNION SELECT athlete_id FROM follows);

-- The claim counts the run as failed and sets its retry time, so a killed process leaves the job due.
-- name: ClaimJob :execrows
INSERT INTO scheduled_jobs AS j (name, due_at, failure_count)
VALUES (sqlc.arg(name), sqlc.arg(now)::timestamptz + interval '2 minutes', 1)
ON CONFLICT (name) DO UPDATE
SET due_at = least(sqlc.arg(now)::timestamptz + interval '2 minutes' * 2 ^ least(j.failure_count, 10), sqlc.arg(next_run_at)::timestamptz),
    failure_count = j.failure_count + 1
WHERE j.due_at <= sqlc.arg(now)::timestamptz OR sqlc.arg(is_forced)::boolean;

-- name: CompleteJob :exec
UPDATE scheduled_jobs SET due_at = sqlc.arg(next_run_at), failure_count = 0 WHERE name = sqlc.arg(name);
