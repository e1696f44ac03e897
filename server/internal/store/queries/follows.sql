-- name: ListFollows :many
-- A null athlete_id lists every follow. latest_result has the columns of ListAccountResults, in that order.
SELECT f.nickname, f.is_family, f.added_at, sqlc.embed(a),
    (
        SELECT ROW(
            r.run_date, r.event_id, r.event_short_name, r.is_junior, r.run_number, r.time_seconds,
            r.position, r.gender_position, r.age_grade, r.age_category, r.activity_type,
            (r.run_date, r.event_id) IN (
                SELECT best.run_date, best.event_id
                FROM find_personal_best(@user_id, a.athlete_id, a.import_id, r.is_junior) best
            )
        )
        FROM account_results r
        WHERE r.user_id = @user_id AND r.athlete_id = a.athlete_id AND r.import_id = a.import_id
        ORDER BY r.run_date DESC, r.event_id DESC
        LIMIT 1
    )::record AS latest_result
FROM follows f
JOIN account_athletes a ON a.user_id = f.user_id AND a.athlete_id = f.athlete_id
WHERE f.user_id = @user_id AND f.athlete_id = coalesce(sqlc.narg(athlete_id), f.athlete_id)
ORDER BY f.added_at, f.athlete_id;

-- name: CountFollows :one
SELECT count(*) AS follow_count, (count(*) FILTER (WHERE athlete_id = @athlete_id) > 0)::boolean AS is_following
FROM follows WHERE user_id = @user_id;

-- name: InsertFollow :exec
INSERT INTO follows (user_id, athlete_id, nickname, is_family, added_at) VALUES ($1, $2, $3, $4, $5);

-- name: UpdateFollow :exec
UPDATE follows SET nickname = $3, is_family = $4 WHERE user_id = $1 AND athlete_id = $2;

-- name: DeleteFollow :exec
DELETE FROM follows WHERE user_id = $1 AND athlete_id = $2;
