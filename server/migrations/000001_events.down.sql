DROP FUNCTION merge_event;
DROP TABLE cancellation_state, cancellations, catalogue_state, event_corrections, event_slugs, events;
