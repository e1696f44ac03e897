-- name: LockCatalogue :exec
SELECT pg_advisory_xact_lock(hashtext('catalogue'));

-- name: LockCatalogueShared :exec
SELECT pg_advisory_xact_lock_shared(hashtext('catalogue'));

-- name: IncrementCatalogueRevision :exec
UPDATE catalogue_state SET revision = revision + 1;

-- name: GetCatalogueImportedAt :one
SELECT imported_at FROM catalogue_state;

-- name: SetCatalogueImportedAt :exec
UPDATE catalogue_state SET imported_at = @imported_at::timestamptz;

-- name: GetEvent :one
SELECT * FROM events WHERE id = $1;

-- name: FindEventID :one
SELECT id FROM events WHERE id = @id_or_slug
UNION ALL
SELECT event_id FROM event_slugs WHERE slug = @id_or_slug
LIMIT 1;

-- name: ListCatalogueEvents :many
SELECT * FROM events WHERE catalogue_name IS NOT NULL;

-- Ordered by country and name, which compresses best.
-- name: ListActiveEvents :many
SELECT id, name, short_name, country, location, is_junior, start_time,
    lat::float8 AS lat, lng::float8 AS lng, time_zone::text AS time_zone
FROM events
WHERE is_active
ORDER BY country, time_zone, is_junior, short_name COLLATE "C", id;

-- name: UpsertEvent :exec
INSERT INTO events (id, slug, name, short_name, country, host, location, lat, lng, time_zone, start_time, is_junior, is_active, catalogue_name)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT (id) DO UPDATE
SET slug = excluded.slug,
    name = excluded.name,
    short_name = excluded.short_name,
    country = excluded.country,
    host = excluded.host,
    location = excluded.location,
    lat = excluded.lat,
    lng = excluded.lng,
    time_zone = excluded.time_zone,
    start_time = excluded.start_time,
    is_junior = excluded.is_junior,
    is_active = excluded.is_active,
    catalogue_name = excluded.catalogue_name;

-- name: CloseEvents :exec
UPDATE events SET is_active = false WHERE id = ANY(@ids::text[]);

-- name: InsertClosedEvent :exec
INSERT INTO events (id, slug, name, short_name, country, is_junior, is_active, uploader_id)
VALUES (@id, @slug, @name, @name, @country, @is_junior, false, sqlc.narg(uploader_id))
ON CONFLICT DO NOTHING;

-- name: ListEventSlugs :many
SELECT slug, event_id FROM event_slugs WHERE slug = ANY(@slugs::text[]);

-- name: UpsertEventSlug :exec
INSERT INTO event_slugs (slug, event_id) VALUES ($1, $2)
ON CONFLICT (slug) DO UPDATE SET event_id = excluded.event_id;

-- Lists each event that never was in the catalogue and whose slug another event now owns.
-- name: ListSupersededEvents :many
SELECT e.id AS source_id, s.event_id AS target_id
FROM events e
JOIN event_slugs s USING (slug)
WHERE e.catalogue_name IS NULL AND e.id <> s.event_id
ORDER BY e.id;

-- name: ListAthletesAtEvents :many
SELECT athlete_id FROM results WHERE event_id = ANY(@event_ids::text[])
UNION
SELECT athlete_id FROM imported_results WHERE event_id = ANY(@event_ids::text[]);

-- name: MergeEvent :exec
SELECT merge_event(@source_id, @target_id);

-- name: ListEventCorrections :many
SELECT * FROM event_corrections;

-- name: UpsertEventCorrection :exec
INSERT INTO event_corrections AS stored (event_id, name, short_name, country, location, lat, lng, start_time)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (event_id) DO UPDATE
SET name = coalesce(excluded.name, stored.name),
    short_name = coalesce(excluded.short_name, stored.short_name),
    country = coalesce(excluded.country, stored.country),
    location = coalesce(excluded.location, stored.location),
    lat = coalesce(excluded.lat, stored.lat),
    lng = coalesce(excluded.lng, stored.lng),
    start_time = coalesce(excluded.start_time, stored.start_time);

-- name: DeleteEventCorrection :exec
DELETE FROM event_corrections WHERE event_id = $1;

-- Affects a row for one caller only, whichever replica it runs on.
-- name: ClaimCourseNoteFetch :execrows
UPDATE events SET course_note_due_at = @retry_at::timestamptz
WHERE id = @id AND (course_note_due_at IS NULL OR course_note_due_at <= @now::timestamptz);

-- name: SetCourseNote :exec
UPDATE events SET course_note = nullif(@course_note::text, ''), course_note_due_at = @due_at::timestamptz WHERE id = @id;
