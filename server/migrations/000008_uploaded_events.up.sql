-- An event that is known only from an uploaded page belongs to the uploader, and is deleted with that account.
ALTER TABLE events ADD COLUMN uploader_id uuid REFERENCES user_profiles ON DELETE CASCADE;
CREATE INDEX ON events (uploader_id) WHERE uploader_id IS NOT NULL;

ALTER TABLE event_corrections DROP CONSTRAINT event_corrections_event_id_fkey,
    ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE imported_results DROP CONSTRAINT imported_results_event_id_fkey,
    ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE activity_marks DROP CONSTRAINT activity_marks_event_id_fkey,
    ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
ALTER TABLE imports DROP CONSTRAINT imports_home_event_id_fkey,
    ADD FOREIGN KEY (home_event_id) REFERENCES events ON DELETE SET NULL;
ALTER TABLE user_profiles DROP CONSTRAINT user_profiles_home_event_id_fkey,
    ADD FOREIGN KEY (home_event_id) REFERENCES events ON DELETE SET NULL;

-- Without these, deleting or merging one event scans each of the tables.
CREATE INDEX results_by_event ON results (event_id);
CREATE INDEX imported_results_by_event ON imported_results (event_id);
CREATE INDEX volunteer_roles_by_event ON volunteer_roles (event_id);
CREATE INDEX activity_marks_by_event ON activity_marks (event_id);
CREATE INDEX notifications_by_event ON notifications (event_id);
CREATE INDEX event_slugs_by_event ON event_slugs (event_id);
CREATE INDEX athletes_by_home_event ON athletes (home_event_id);
CREATE INDEX imports_by_home_event ON imports (home_event_id);
CREATE INDEX user_profiles_by_home_event ON user_profiles (home_event_id);
