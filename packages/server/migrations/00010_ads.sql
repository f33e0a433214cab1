-- +goose Up
CREATE TABLE ad_images (
    id         uuid PRIMARY KEY,
    jpeg       bytea NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE ads (
    id              uuid PRIMARY KEY,
    title           text NOT NULL,
    offer_text      text NOT NULL,
    audio_text      text NOT NULL,
    link_url        text NOT NULL,
    image_id        uuid REFERENCES ad_images (id),
    -- The union of the targets' segment ids on the network of network_version.
    segment_ids     text[] NOT NULL,
    targets         jsonb NOT NULL,
    target_labels   text[] NOT NULL,
    network_version bigint NOT NULL,
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL CHECK (ends_at > starts_at),
    -- Bit 0 is Sunday.
    weekday_mask    smallint NOT NULL CHECK (weekday_mask BETWEEN 1 AND 127),
    -- Minutes after midnight in Phoenix. Equal values mean all day.
    start_minute    smallint NOT NULL,
    end_minute      smallint NOT NULL,
    active          boolean NOT NULL,
    banner_cap      smallint NOT NULL,
    audio_cap       smallint NOT NULL,
    daily_limit     integer CHECK (daily_limit > 0),
    created_at      timestamptz NOT NULL
);
CREATE INDEX ads_image_id ON ads (image_id);
CREATE INDEX ads_created_at ON ads (created_at DESC, id);

-- Each node caches the ads and compares this version on every request.
CREATE TABLE ad_catalog (version bigint NOT NULL);
INSERT INTO ad_catalog VALUES (1);

-- +goose StatementBegin
CREATE FUNCTION increment_ad_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE ad_catalog SET version = version + 1;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER ads_changed AFTER INSERT OR UPDATE OR DELETE ON ads
    FOR EACH STATEMENT EXECUTE FUNCTION increment_ad_catalog_version();

-- A reserved impression. Counting it moves the row to ad_impressions.
CREATE TABLE ad_deliveries (
    id         uuid PRIMARY KEY,
    ad_id      uuid NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('banner', 'audio')),
    day        date NOT NULL,
    road_label text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ad_deliveries_user_id ON ad_deliveries (user_id);
CREATE INDEX ad_deliveries_ad_id ON ad_deliveries (ad_id, day);
CREATE INDEX ad_deliveries_expires_at ON ad_deliveries (expires_at);

CREATE TABLE ad_impressions (
    id         uuid PRIMARY KEY,
    -- No foreign key: a deleted ad can have a million rows, which expire by themselves.
    ad_id      uuid NOT NULL,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind       text NOT NULL,
    day        date NOT NULL,
    road_label text NOT NULL,
    at         timestamptz NOT NULL,
    outcome    text CHECK (outcome IN ('completed', 'interrupted')),
    is_tapped  boolean NOT NULL DEFAULT false
);
CREATE INDEX ad_impressions_user_id ON ad_impressions (user_id, at);
CREATE INDEX ad_impressions_at ON ad_impressions (at);

-- Reports read this table and ad_drivers, never ad_impressions.
CREATE TABLE ad_daily_results (
    ad_id             uuid NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
    day               date NOT NULL,
    banner_count      integer NOT NULL DEFAULT 0,
    audio_count       integer NOT NULL DEFAULT 0,
    completed_count   integer NOT NULL DEFAULT 0,
    interrupted_count integer NOT NULL DEFAULT 0,
    tap_count         integer NOT NULL DEFAULT 0,
    driver_count      integer NOT NULL DEFAULT 0,
    PRIMARY KEY (ad_id, day)
);

-- The last day on which each driver saw or heard each ad.
CREATE TABLE ad_drivers (
    ad_id    uuid NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
    user_id  uuid REFERENCES users (id) ON DELETE SET NULL,
    last_day date NOT NULL,
    UNIQUE (user_id, ad_id)
);
CREATE INDEX ad_drivers_ad_id ON ad_drivers (ad_id, last_day);

CREATE TABLE hidden_ads (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    ad_id   uuid NOT NULL REFERENCES ads (id) ON DELETE CASCADE,
    PRIMARY KEY (user_id, ad_id)
);
CREATE INDEX hidden_ads_ad_id ON hidden_ads (ad_id);

-- +goose Down
DROP TABLE hidden_ads, ad_drivers, ad_daily_results, ad_impressions, ad_deliveries, ad_catalog, ads, ad_images;
DROP FUNCTION increment_ad_catalog_version;
