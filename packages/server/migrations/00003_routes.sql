-- +goose Up
CREATE TABLE route_groups (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX route_groups_user_id ON route_groups (user_id);

CREATE TABLE routes (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    group_id        uuid REFERENCES route_groups (id) ON DELETE SET NULL,
    name            text NOT NULL,
    color           text NOT NULL,
    mode            text NOT NULL CHECK (mode IN ('planned', 'recorded')),
    segment_ids     text[] NOT NULL,
    geometry        text NOT NULL,
    -- The geometry as the user saved it; every rematch starts from it.
    saved_geometry  text NOT NULL,
    waypoints       jsonb NOT NULL,
    length_mi       double precision NOT NULL,
    -- The road network that segment_ids belong to.
    network_version bigint NOT NULL,
    -- Trips that ended earlier drove another path.
    path_changed_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL
);
CREATE UNIQUE INDEX routes_user_id_name ON routes (user_id, lower(name));
CREATE INDEX routes_group_id ON routes (group_id);
CREATE INDEX routes_network_version ON routes (network_version);
CREATE INDEX routes_segment_ids ON routes USING gin (segment_ids);

CREATE TABLE departure_reminders (
    id       uuid PRIMARY KEY,
    route_id uuid NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    weekdays jsonb NOT NULL,
    time     text NOT NULL
);
CREATE INDEX departure_reminders_route_id ON departure_reminders (route_id);

-- +goose Down
DROP TABLE departure_reminders, routes, route_groups;
