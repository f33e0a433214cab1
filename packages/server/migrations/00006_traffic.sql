-- +goose Up
-- The HMAC key of one user's pseudonym on one Phoenix date. Deleting the row, at the end of
-- the day or with the account, removes the only link between the user and the probes.
CREATE TABLE pseudonym_keys (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    date    date NOT NULL,
    key     bytea NOT NULL,
    PRIMARY KEY (user_id, date)
);

CREATE TABLE probes (
    recorded_at timestamptz NOT NULL,
    pseudonym   bigint NOT NULL,
    -- The index of the segment in its probe message.
    ordinal     smallint NOT NULL,
    segment_id  text NOT NULL,
    mph         double precision NOT NULL,
    PRIMARY KEY (recorded_at, pseudonym, ordinal)
);

CREATE TABLE public_speeds (
    segment_id text PRIMARY KEY,
    mph        double precision NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE speed_history (
    hour_start   timestamptz NOT NULL,
    segment_id   text NOT NULL,
    mph_sum      double precision NOT NULL,
    sample_count integer NOT NULL,
    -- The newest sampling period in mph_sum, so that several nodes add each period once.
    sampled_at   timestamptz NOT NULL,
    PRIMARY KEY (hour_start, segment_id)
);

-- +goose Down
DROP TABLE speed_history, public_speeds, probes, pseudonym_keys;
