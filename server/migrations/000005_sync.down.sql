DROP TABLE notifications, scheduled_jobs, athlete_sync_states;
