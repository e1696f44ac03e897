DROP TABLE follows, user_profiles;
