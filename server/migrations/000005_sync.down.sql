DROP TABLE notifications, job_runs, athlete_sync_states;
