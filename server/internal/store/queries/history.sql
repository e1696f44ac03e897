-- name: GetAccountAthlete :one
SELECT * FROM account_athletes WHERE user_id = @user_id AND athlete_id = @athlete_id;

-- name: IsAthleteLinkedOrFollowed :one
SELECT EXISTS (
    SELECT 1 FROM user_profiles p WHERE p.user_id = @user_id AND p.linked_athlete_id = @athlete_id
    UNION ALL
    SELECT 1 FROM follows f WHERE f.user_id = @user_id AND f.athlete_id = @athlete_id
);

-- name: IsAthleteVerified :one
SELECT EXISTS (SELECT FROM athletes WHERE id = $1 AND (last_synced_at IS NOT NULL OR first_name <> ''));

-- name: InsertUnverifiedAthlete :exec
INSERT INTO athletes (id, provider_status) VALUES (@id, @provider_status) ON CONFLICT DO NOTHING;

-- name: ListAccountResults :many
WITH history AS MATERIALIZED (
    SELECT r.import_id, r.run_date, r.event_id, r.event_short_name, r.is_junior, r.run_number, r.time_seconds,
        r.position, r.gender_position, r.age_grade, r.age_category, r.activity_type
    FROM account_results r
    WHERE r.user_id = @user_id AND r.athlete_id = @athlete_id AND r.import_id = (
        SELECT a.import_id FROM account_athletes a WHERE a.user_id = @user_id AND a.athlete_id = @athlete_id
    )
)
SELECT h.run_date, h.event_id, h.event_short_name, h.is_junior, h.run_number, h.time_seconds,
    h.position, h.gender_position, h.age_grade, h.age_category, h.activity_type,
    ((h.run_date, h.event_id) IN (
        SELECT best.run_date, best.event_id
        FROM (SELECT DISTINCT import_id, is_junior FROM history) series,
            find_personal_best(@user_id, @athlete_id, series.import_id, series.is_junior) best
    ))::boolean AS is_pb
FROM history h
ORDER BY h.run_date DESC, h.event_id DESC;

-- name: UpsertActivityMark :execrows
INSERT INTO activity_marks (user_id, athlete_id, run_date, event_id, activity_type)
SELECT a.user_id, a.athlete_id, r.run_date, r.event_id, @activity_type::text
FROM account_athletes a
JOIN stored_results r ON r.athlete_id = a.athlete_id AND r.import_id = a.import_id
WHERE a.user_id = @user_id AND a.athlete_id = @athlete_id AND r.run_date = @run_date AND r.event_id = @event_id
ON CONFLICT (user_id, athlete_id, run_date, event_id) DO UPDATE SET activity_type = excluded.activity_type;
