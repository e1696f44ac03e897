-- Each athlete as each account sees it. import_id selects the history in account_results; 0 is the fetched one.
-- An import applies unless the fetched history was confirmed after the upload, or extends beyond the page.
CREATE VIEW account_athletes AS
SELECT
    p.user_id,
    a.id AS athlete_id,
    coalesce(i.id, 0)::bigint AS import_id,
    coalesce(i.first_name, a.first_name) AS first_name,
    coalesce(i.last_name_initial, a.last_name_initial) AS last_name_initial,
    coalesce(i.is_junior, a.is_junior) AS is_junior,
    coalesce(choice.home_event_id, i.home_event_id, a.home_event_id) AS home_event_id,
    coalesce(i.run_count, a.run_count) AS run_count,
    coalesce(i.junior_run_count, a.junior_run_count) AS junior_run_count,
    coalesce(i.imported_at, a.last_synced_at) AS last_synced_at,
    a.last_synced_at AS last_fetched_at,
    a.provider_status,
    a.club_name,
    a.volunteer_count,
    ARRAY(SELECT DISTINCT v.date FROM volunteer_roles v WHERE v.athlete_id = a.id ORDER BY v.date)::date[] AS volunteer_dates
FROM user_profiles p
CROSS JOIN athletes a
LEFT JOIN user_profiles choice ON choice.user_id = p.user_id AND choice.linked_athlete_id = a.id
LEFT JOIN imports i ON i.user_id = p.user_id AND i.athlete_id = a.id AND (
    a.last_synced_at IS NULL
    OR i.imported_at >= a.last_synced_at AND (
        (SELECT coalesce(max(r.run_date), '-infinity') FROM imported_results r WHERE r.import_id = i.id),
        i.run_count + i.junior_run_count
    ) >= (
        (SELECT coalesce(max(r.run_date), '-infinity') FROM results r WHERE r.athlete_id = a.id),
        a.run_count + a.junior_run_count
    )
);

-- The branches have no join or filter, so that the planner can read both tables in index order.
CREATE VIEW stored_results AS
SELECT 0::bigint AS import_id, athlete_id, run_date, event_id, run_number, time_seconds, position,
    gender_position, age_grade, age_category, activity_type
FROM results
UNION ALL
SELECT import_id, athlete_id, run_date, event_id, run_number, time_seconds, position,
    gender_position, age_grade, age_category, activity_type
FROM imported_results;

-- Results with an account's marks. Filter by user_id, athlete_id and the import_id of account_athletes.
CREATE VIEW account_results AS
SELECT p.user_id, r.import_id, r.athlete_id, r.run_date, r.event_id, e.short_name AS event_short_name, e.is_junior,
    r.run_number, r.time_seconds, r.position, r.gender_position, r.age_grade, r.age_category,
    coalesce(m.activity_type, r.activity_type) AS activity_type
FROM user_profiles p
CROSS JOIN stored_results r
JOIN events e ON e.id = r.event_id
LEFT JOIN activity_marks m
    ON m.user_id = p.user_id AND m.athlete_id = r.athlete_id AND m.run_date = r.run_date AND m.event_id = r.event_id;

CREATE INDEX results_by_time ON results (athlete_id, time_seconds, run_date, event_id);
CREATE INDEX imported_results_by_time ON imported_results (import_id, time_seconds, run_date, event_id);

-- The PB of one series (5k or junior): the lowest time among run results, the earliest on a tie.
-- With "= 'run'" the planner would expect few matches and sort the history instead of using the index.
CREATE FUNCTION find_personal_best(for_user_id uuid, for_athlete_id text, for_import_id bigint, for_junior boolean)
RETURNS TABLE (run_date date, event_id text) LANGUAGE sql STABLE AS $$
    SELECT r.run_date, r.event_id
    FROM account_results r
    WHERE r.user_id = for_user_id AND r.athlete_id = for_athlete_id AND r.import_id = for_import_id
        AND r.is_junior = for_junior AND r.activity_type NOT IN ('walk', 'jog')
    ORDER BY r.time_seconds, r.run_date, r.event_id
    LIMIT 1
$$;
