-- +goose Up
CREATE TABLE trips (
    id             uuid PRIMARY KEY,
    -- Both are null on the anonymous trips of a deleted route or account.
    user_id        uuid REFERENCES users (id) ON DELETE SET NULL,
    route_id       uuid REFERENCES routes (id) ON DELETE SET NULL,
    started_at     timestamptz NOT NULL,
    last_active_at timestamptz NOT NULL,
    ended_at       timestamptz,
    -- Null unless the app ended the trip.
    actual_min     double precision,
    distance_mi    double precision NOT NULL,
    is_complete    boolean NOT NULL
);
CREATE UNIQUE INDEX trips_open_user_id ON trips (user_id) WHERE ended_at IS NULL;
CREATE INDEX trips_user_id_started_at ON trips (user_id, started_at) WHERE user_id IS NOT NULL;
CREATE INDEX trips_route_id_started_at ON trips (route_id, started_at) WHERE route_id IS NOT NULL;

-- +goose Down
DROP TABLE trips;
