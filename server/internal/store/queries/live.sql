-- name: ListenLive :exec
LISTEN live;

-- name: NotifyLive :exec
SELECT pg_notify('live', sqlc.arg(payload)::text);

-- name: NotifyLiveAthleteAudience :exec
SELECT pg_notify('live', (sqlc.arg(payload)::jsonb || jsonb_build_object('userId', audience.user_id))::text)
FROM (
    SELECT user_id FROM user_profiles WHERE linked_athlete_id = sqlc.arg(athlete_id)
    UNION
    SELECT user_id FROM follows WHERE athlete_id = sqlc.arg(athlete_id)
) AS audience;
