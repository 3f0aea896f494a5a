-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    display_name  text NOT NULL,
    password_hash text NOT NULL,
    language      text NOT NULL,
    verified_at   timestamptz,
    created_at    timestamptz NOT NULL
);

CREATE TABLE mail_codes (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose       text NOT NULL,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The refresh token that was exchanged last. Only it and its direct successors are valid.
    used_token_id uuid NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE farms (
    id                   uuid PRIMARY KEY,
    name                 text NOT NULL,
    timezone             text NOT NULL,
    -- Null from the farm's deletion until the cleanup job has removed its records.
    owner_id             uuid REFERENCES users,
    alert_emails_enabled boolean NOT NULL,
    revision             bigint NOT NULL DEFAULT 0,
    created_at           timestamptz NOT NULL
);
CREATE INDEX farms_owner_id ON farms (owner_id);

-- The member named by farms.owner_id is the owner; every other member is a worker.
CREATE TABLE memberships (
    farm_id   uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (farm_id, user_id)
);
CREATE INDEX memberships_user_id ON memberships (user_id);

CREATE TABLE invites (
    code       text PRIMARY KEY,
    farm_id    uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    used_by    uuid REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invites_farm_id ON invites (farm_id);

CREATE TABLE rate_limits (
    key           text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE outbox_mails (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient       text NOT NULL,
    language        text NOT NULL,
    template        text NOT NULL,
    data            jsonb,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);

-- +goose Down
DROP TABLE outbox_mails, rate_limits, invites, memberships, farms, sessions, mail_codes, users;
