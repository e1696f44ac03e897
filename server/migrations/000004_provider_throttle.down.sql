DROP TABLE provider_pauses, provider_rate_limit;
