-- name: DeleteImport :many
DELETE FROM imports WHERE user_id = $1 AND athlete_id = $2 RETURNING file_name;

-- name: InsertImport :one
INSERT INTO imports (
    user_id, athlete_id, file_name, imported_at, first_name, last_name_initial, is_junior, home_event_id,
    run_count, junior_run_count
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING id;

-- name: InsertImportedResults :copyfrom
INSERT INTO imported_results (
    import_id, athlete_id, run_date, event_id, run_number, time_seconds, position, age_grade, age_category, activity_type
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: CompleteImportedResults :exec
-- Copies the fields that a saved page lacks from the fetched history.
UPDATE imported_results i
SET gender_position = r.gender_position, age_category = coalesce(i.age_category, r.age_category), activity_type = r.activity_type
FROM results r
WHERE i.import_id = $1 AND r.athlete_id = i.athlete_id AND r.run_date = i.run_date AND r.event_id = i.event_id;

-- name: DeleteExcessImports :many
-- Keeps the latest retained_count imports of athletes that the account no longer links or follows.
DELETE FROM imports WHERE id IN (
    SELECT i.id
    FROM imports i JOIN user_profiles p ON p.user_id = i.user_id
    WHERE i.user_id = @user_id AND i.athlete_id <> p.linked_athlete_id
        AND NOT EXISTS (SELECT FROM follows f WHERE f.user_id = i.user_id AND f.athlete_id = i.athlete_id)
    ORDER BY i.id DESC
    OFFSET @retained_count
)
RETURNING file_name;

-- name: DeleteUnusedUploadedEvents :exec
DELETE FROM events e
WHERE e.uploader_id = @user_id::uuid
    AND NOT EXISTS (SELECT FROM imported_results r WHERE r.event_id = e.id)
    AND NOT EXISTS (SELECT FROM activity_marks m WHERE m.event_id = e.id)
    AND NOT EXISTS (SELECT FROM user_profiles p WHERE p.home_event_id = e.id);
