-- The row lock keeps an account from being deleted before its notification is inserted.
-- name: ListResultRecipients :many
SELECT p.user_id, p.linked_athlete_id = a.id AS is_own_result, f.nickname, a.first_name, a.last_name_initial
FROM athletes a
JOIN user_profiles p ON p.user_id IN (
    SELECT linked.user_id FROM user_profiles linked WHERE linked.linked_athlete_id = @athlete_id
    UNION
    SELECT follower.user_id FROM follows follower WHERE follower.athlete_id = @athlete_id
)
LEFT JOIN follows f ON f.user_id = p.user_id AND f.athlete_id = a.id
WHERE a.id = @athlete_id AND p.notify_results
FOR KEY SHARE OF p;

-- Returns the accounts that had no notification of this cancellation yet.
-- name: InsertCancellationNotifications :many
INSERT INTO notifications (user_id, kind, event_id, event_date, title, body, created_at)
SELECT p.user_id, 'cancellation', cancelled.event_id, cancelled.event_date, cancelled.title, cancelled.body, @created_at
FROM user_profiles p
JOIN account_athletes a ON a.user_id = p.user_id AND a.athlete_id = p.linked_athlete_id
JOIN (
    SELECT unnest(@event_ids::text[]) AS event_id, unnest(@event_dates::date[]) AS event_date,
        unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body
) AS cancelled ON cancelled.event_id = a.home_event_id
WHERE p.notify_cancellations
ON CONFLICT DO NOTHING
RETURNING user_id;

-- name: InsertResultNotification :execrows
INSERT INTO notifications (user_id, kind, athlete_id, event_id, event_date, title, body, created_at)
VALUES (@user_id, 'result', @athlete_id::text, @event_id, @event_date, @title, @body, @created_at)
ON CONFLICT DO NOTHING;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE user_id = @user_id AND created_at >= @created_since
ORDER BY created_at DESC, event_date DESC, id
LIMIT @max_count;

-- name: DeleteNotificationsBefore :exec
DELETE FROM notifications WHERE created_at < @created_before;
