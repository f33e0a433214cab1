-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL UNIQUE,
    is_email_verified     boolean NOT NULL,
    -- Empty for an account that signs in only by magic link.
    password_hash         text NOT NULL,
    display_name          text NOT NULL,
    role                  text NOT NULL CHECK (role IN ('driver', 'moderator', 'adOperator')),
    audio_enabled         boolean NOT NULL,
    alert_distance_mi     double precision NOT NULL CHECK (alert_distance_mi BETWEEN 0.5 AND 5),
    sharing_enabled       boolean NOT NULL,
    notifications_enabled boolean NOT NULL,
    is_onboarded          boolean NOT NULL,
    suspended             boolean NOT NULL,
    trust                 integer NOT NULL CHECK (trust BETWEEN 0 AND 100),
    created_at            timestamptz NOT NULL
);

-- One row per signed-in device. Deleting it revokes its access and refresh tokens.
CREATE TABLE sessions (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    token_hash           text NOT NULL,
    previous_token_hash  text NOT NULL,
    password_reset_until timestamptz,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE magic_links (
    token_hash text PRIMARY KEY,
    email      text NOT NULL,
    purpose    text NOT NULL CHECK (purpose IN ('signIn', 'resetPassword')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX magic_links_email ON magic_links (email);

CREATE TABLE places (
    id      uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    label   text NOT NULL,
    address text NOT NULL,
    lat     double precision NOT NULL,
    lng     double precision NOT NULL
);
CREATE UNIQUE INDEX places_user_id_label ON places (user_id, lower(label));

-- +goose Down
DROP TABLE places, magic_links, sessions, users;
