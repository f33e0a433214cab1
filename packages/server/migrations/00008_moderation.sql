-- +goose Up
CREATE TABLE moderation_decisions (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    action       text NOT NULL CHECK (action IN ('keep', 'remove', 'clear', 'suspend', 'reinstate')),
    moderator_id uuid REFERENCES users (id) ON DELETE SET NULL,
    incident_id  uuid REFERENCES incidents (id) ON DELETE SET NULL,
    -- The reporter of the incident, or the suspended or reinstated user.
    user_id      uuid REFERENCES users (id) ON DELETE SET NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX moderation_decisions_moderator_id ON moderation_decisions (moderator_id);
CREATE INDEX moderation_decisions_incident_id ON moderation_decisions (incident_id);
CREATE INDEX moderation_decisions_user_id ON moderation_decisions (user_id);

CREATE INDEX users_suspended ON users (id) WHERE suspended;

-- +goose Down
DROP INDEX users_suspended;
DROP TABLE moderation_decisions;
