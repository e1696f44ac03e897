-- name: GetSyncState :one
SELECT
    a.last_synced_at,
    s.attempted_at,
    s.history_fetched_at,
    coalesce(a.run_count + a.junior_run_count, 0)::integer AS result_count,
    coalesce(s.attempt_count, 0)::integer AS attempt_count,
    coalesce(s.outcome, 'ok')::text AS outcome
FROM (SELECT sqlc.arg(athlete_id)::text AS id) AS requested
LEFT JOIN athletes a ON a.id = requested.id
LEFT JOIN athlete_sync_states s ON s.athlete_id = requested.id;

-- Leases use the database's clock, the only one that all replicas share.
-- name: AcquireSyncLease :execrows
INSERT INTO athlete_sync_states AS s (athlete_id, lease_token, lease_expires_at)
VALUES (sqlc.arg(athlete_id), sqlc.arg(lease_token)::uuid, now() + make_interval(secs => sqlc.arg(lease_seconds)::float8))
ON CONFLICT (athlete_id) DO UPDATE
SET lease_token = excluded.lease_token, lease_expires_at = excluded.lease_expires_at
WHERE (s.lease_token IS NULL OR s.lease_expires_at <= now()) AND s.attempt_count = sqlc.arg(attempt_count);

-- name: RenewSyncLease :exec
UPDATE athlete_sync_states
SET lease_expires_at = now() + make_interval(secs => sqlc.arg(lease_seconds)::float8)
WHERE athlete_id = sqlc.arg(athlete_id) AND lease_token = sqlc.arg(lease_token)::uuid;

-- name: ReleaseSyncLease :exec
UPDATE athlete_sync_states SET lease_token = NULL
WHERE athlete_id = sqlc.arg(athlete_id) AND lease_token = sqlc.arg(lease_token)::uuid;

-- name: FinishSyncAttempt :execrows
UPDATE athlete_sync_states
SET lease_token = NULL,
    attempt_count = attempt_count + 1,
    attempted_at = sqlc.arg(attempted_at)::timestamptz,
    outcome = sqlc.arg(outcome),
    failure_count = CASE WHEN sqlc.arg(needs_retry)::boolean THEN failure_count + 1 ELSE 0 END,
    history_fetched_at = CASE WHEN sqlc.arg(has_history)::boolean THEN sqlc.arg(attempted_at)::timestamptz ELSE history_fetched_at END
WHERE athlete_id = sqlc.arg(athlete_id) AND lease_token = sqlc.arg(lease_token)::uuid;

-- name: DeleteUnknownSyncStates :exec
DELETE FROM athlete_sync_states s
WHERE s.lease_expires_at < now() - interval '1 day' AND NOT EXISTS (SELECT FROM athletes a WHERE a.id = s.athlete_id);

-- name: SetAthleteProviderStatus :execrows
UPDATE athletes SET provider_status = sqlc.arg(provider_status)
WHERE id = sqlc.arg(id) AND provider_status <> sqlc.arg(provider_status);

-- name: UpsertSyncedAthlete :exec
INSERT INTO athletes (id, first_name, last_name_initial, club_name, is_junior, home_event_id, run_count, junior_run_count)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET first_name = excluded.first_name,
    last_name_initial = excluded.last_name_initial,
    club_name = excluded.club_name,
    is_junior = excluded.is_junior,
    home_event_id = excluded.home_event_id,
    run_count = excluded.run_count,
    junior_run_count = excluded.junior_run_count;

-- name: UpsertAthleteWithoutHistory :exec
INSERT INTO athletes AS stored (id, first_name, last_name_initial, is_junior, volunteer_count, provider_status)
VALUES ($1, $2, $3, $4, $5, 'unavailable')
ON CONFLICT (id) DO UPDATE
SET first_name = excluded.first_name,
    last_name_initial = excluded.last_name_initial,
    is_junior = excluded.is_junior,
    volunteer_count = excluded.volunteer_count
WHERE stored.last_synced_at IS NULL;

-- name: MarkAthleteSynced :exec
UPDATE athletes
SET last_synced_at = sqlc.arg(synced_at)::timestamptz,
    provider_status = 'ok',
    volunteer_count = coalesce(sqlc.narg(volunteer_count)::integer, volunteer_count)
WHERE id = sqlc.arg(id);

-- One row per slug, so that a renamed event matches under its old and its new slug.
-- name: ListRecentResultsBySlug :many
SELECT s.slug, r.run_date, r.time_seconds, r.position, r.gender_position
FROM results r
JOIN event_slugs s USING (event_id)
WHERE r.athlete_id = $1 AND r.run_date >= $2;

-- name: DeleteStoredResults :many
DELETE FROM results WHERE athlete_id = $1 RETURNING *;

-- name: InsertStoredResults :copyfrom
INSERT INTO results (athlete_id, run_date, event_id, run_number, time_seconds, position, gender_position, age_grade, age_category, activity_type)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: DeleteVolunteerRoles :exec
DELETE FROM volunteer_roles WHERE athlete_id = $1;

-- name: InsertVolunteerRoles :exec
INSERT INTO volunteer_roles (athlete_id, date, event_id, role)
SELECT sqlc.arg(athlete_id), unnest(sqlc.arg(dates)::date[]), unnest(sqlc.arg(event_ids)::text[]), unnest(sqlc.arg(roles)::text[])
ON CONFLICT DO NOTHING;
