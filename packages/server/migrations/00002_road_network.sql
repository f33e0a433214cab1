-- +goose Up
-- Holds one row. Nodes only ever read the whole graph, so it is stored as one value.
CREATE TABLE road_networks (
    version bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name    text  NOT NULL,
    graph   bytea NOT NULL
);
-- Compression would slow each node's start.
ALTER TABLE road_networks ALTER COLUMN graph SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE road_networks;
