-- +goose Up
CREATE TABLE incidents (
    id              uuid PRIMARY KEY,
    type            text NOT NULL,
    source          text NOT NULL CHECK (source IN ('public', 'community')),
    status          text NOT NULL CHECK (status IN ('active', 'cleared', 'removed')),
    -- The position as reported. Only merging reads it; clients see the first anchor.
    origin_lat      double precision NOT NULL,
    origin_lng      double precision NOT NULL,
    -- One position and heading per affected segment, on the network of network_version.
    anchors         jsonb NOT NULL,
    segment_ids     text[] NOT NULL,
    road            jsonb NOT NULL,
    network_version bigint NOT NULL,
    note            text NOT NULL,
    reporter_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    confirms        integer NOT NULL,
    dismisses       integer NOT NULL,
    is_closure      boolean NOT NULL,
    is_spoken       boolean NOT NULL,
    is_hidden       boolean NOT NULL,
    is_reviewed     boolean NOT NULL,
    -- The feed records that describe a public incident. The checksum is empty once none is listed.
    feed_ids        text[],
    feed_checksum   text NOT NULL,
    version         integer NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    expires_at      timestamptz
);
CREATE INDEX incidents_active_type ON incidents (type) WHERE status = 'active';
CREATE INDEX incidents_public ON incidents (updated_at) WHERE source = 'public';
CREATE INDEX incidents_ended ON incidents (updated_at) WHERE status <> 'active';
CREATE INDEX incidents_created_at ON incidents (created_at);
CREATE INDEX incidents_reporter_id ON incidents (reporter_id);
CREATE INDEX incidents_disputed ON incidents (created_at)
    WHERE NOT is_reviewed AND confirms >= 2 AND dismisses >= 2;

-- Deleting an account erases the notes and the raw positions of its reports.
-- +goose StatementBegin
CREATE FUNCTION anonymize_incident() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.note = '';
    NEW.origin_lat = NEW.anchors #>> '{0,Point,Lat}';
    NEW.origin_lng = NEW.anchors #>> '{0,Point,Lng}';
    NEW.version = OLD.version + 1;
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER reporter_deleted BEFORE UPDATE OF reporter_id ON incidents FOR EACH ROW
    WHEN (OLD.reporter_id IS NOT NULL AND NEW.reporter_id IS NULL AND NEW.source = 'community')
    EXECUTE FUNCTION anonymize_incident();

-- Every accepted report, whether it created its incident or confirmed it.
CREATE TABLE incident_reports (
    user_id          uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    client_report_id text NOT NULL,
    incident_id      uuid NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    -- No foreign key: a trip that started offline is registered later.
    trip_id          uuid,
    is_merged        boolean NOT NULL,
    captured_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, client_report_id)
);
CREATE INDEX incident_reports_incident_id ON incident_reports (incident_id);

-- In the next three tables a deleted account's rows stay, anonymous, so that no count changes.
CREATE TABLE incident_votes (
    incident_id uuid NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    user_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    vote        text NOT NULL CHECK (vote IN ('still', 'gone')),
    at          timestamptz NOT NULL,
    UNIQUE (incident_id, user_id)
);
CREATE INDEX incident_votes_user_id ON incident_votes (user_id);

CREATE TABLE incident_flags (
    incident_id uuid NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    user_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    reason      text NOT NULL,
    is_resolved boolean NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (incident_id, user_id)
);
CREATE INDEX incident_flags_user_id ON incident_flags (user_id);
CREATE INDEX incident_flags_unresolved ON incident_flags (incident_id) WHERE NOT is_resolved;

CREATE TABLE incident_alerts (
    incident_id uuid NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    user_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    UNIQUE (incident_id, user_id)
);
CREATE INDEX incident_alerts_user_id ON incident_alerts (user_id);

-- +goose Down
DROP TABLE incident_alerts, incident_flags, incident_votes, incident_reports, incidents;
DROP FUNCTION anonymize_incident;
