-- One row: the earliest time at which any replica may send the next provider request.
CREATE TABLE provider_rate_limit (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    next_request_at timestamptz NOT NULL DEFAULT now()
);

INSERT INTO provider_rate_limit DEFAULT VALUES;

-- No request goes to source before paused_until. is_refusal is false for an outage with Retry-After.
CREATE TABLE provider_pauses (
    source text PRIMARY KEY,
    paused_until timestamptz NOT NULL,
    is_refusal boolean NOT NULL
);
