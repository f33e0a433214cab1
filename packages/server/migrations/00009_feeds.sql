-- +goose Up
CREATE TABLE feeds (
    name       text PRIMARY KEY,
    -- The node that moves this forward owns the poll.
    claimed_at timestamptz NOT NULL,
    -- The last successful poll of events, or the newest speed record. Before either, the first claim.
    data_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE feeds;
