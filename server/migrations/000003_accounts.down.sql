DROP TABLE attempt_counters, account_codes, device_keys, follows, user_profiles;
