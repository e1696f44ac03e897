-- The referential actions stay: without uploader_id, no event is deleted while a row refers to it.
DROP INDEX results_by_event, imported_results_by_event, volunteer_roles_by_event, activity_marks_by_event,
    notifications_by_event, event_slugs_by_event, athletes_by_home_event, imports_by_home_event, user_profiles_by_home_event;
ALTER TABLE events DROP COLUMN uploader_id;
