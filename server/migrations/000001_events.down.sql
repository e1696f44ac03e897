DROP TABLE cancellations, event_slugs, events;
