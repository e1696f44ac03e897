-- name: GetCancellationState :one
SELECT fetched_at, provider_status FROM cancellation_state;

-- name: MarkCancellationsFetched :exec
UPDATE cancellation_state SET fetched_at = @fetched_at::timestamptz, provider_status = 'ok';

-- name: SetCancellationProviderStatus :execrows
UPDATE cancellation_state SET provider_status = @provider_status WHERE provider_status <> @provider_status;

-- name: DeleteCancellations :exec
DELETE FROM cancellations;

-- Rows that name no active event are skipped.
-- name: InsertCancellations :execrows
INSERT INTO cancellations (event_id, date, reason, fetched_at)
SELECT e.id, fetched.date, fetched.reason, @fetched_at
FROM (SELECT unnest(@event_names::text[]) AS event_name, unnest(@dates::date[]) AS date, unnest(@reasons::text[]) AS reason) AS fetched
JOIN events e ON e.catalogue_name = fetched.event_name AND e.is_active
ON CONFLICT DO NOTHING;

-- name: ListCancellationsBetween :many
SELECT c.event_id, c.date, c.reason, c.fetched_at, e.short_name AS event_short_name, e.country, e.time_zone::text AS time_zone
FROM cancellations c
JOIN events e ON e.id = c.event_id
WHERE e.is_active AND c.date BETWEEN @first_date AND @last_date
ORDER BY c.date, e.country, e.short_name, e.id;
