-- +goose Up
-- The daily summary: the segments that a pseudonym drove in each quarter hour of today.
CREATE TABLE daily_visits (
    quarter_start timestamptz NOT NULL,
    pseudonym     bigint NOT NULL,
    segment_ids   text[] NOT NULL,
    PRIMARY KEY (quarter_start, pseudonym)
);

-- +goose Down
DROP TABLE daily_visits;
