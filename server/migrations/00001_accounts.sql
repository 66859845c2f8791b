-- +goose Up
CREATE TABLE companies (
    id                 uuid PRIMARY KEY,
    name               text NOT NULL,
    -- The first admin's domain. Invitation links can be copied only for addresses in it.
    email_domain       text NOT NULL,
    allowed_sign_in    text NOT NULL CHECK (allowed_sign_in IN ('local', 'corporate', 'both')),
    oidc_issuer        text NOT NULL DEFAULT '',
    oidc_client_id     text NOT NULL DEFAULT '',
    oidc_client_secret bytea,
    -- True once a sign-in has succeeded with the current OIDC settings.
    oidc_verified      boolean NOT NULL DEFAULT false,
    suspended_at       timestamptz,
    created_at         timestamptz NOT NULL
);

CREATE TABLE users (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    email          text NOT NULL CHECK (email = lower(email)),
    display_name   text NOT NULL,
    role           text NOT NULL CHECK (role IN ('operator', 'lead', 'admin')),
    password_hash  text NOT NULL DEFAULT '',
    totp_secret    bytea,
    totp_enabled   boolean NOT NULL DEFAULT false,
    totp_last_step bigint NOT NULL DEFAULT 0,
    oidc_issuer    text NOT NULL DEFAULT '',
    oidc_subject   text NOT NULL DEFAULT '',
    removed_at     timestamptz,
    created_at     timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_active_email ON users (email) WHERE removed_at IS NULL;
CREATE UNIQUE INDEX users_active_identity ON users (company_id, oidc_issuer, oidc_subject)
    WHERE removed_at IS NULL AND oidc_subject <> '';
CREATE INDEX users_email ON users (email);
CREATE INDEX users_company ON users (company_id);

CREATE TABLE permissions (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key         text NOT NULL,
    all_sources boolean NOT NULL,
    source_ids  uuid[] NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE TABLE teams (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    name       text NOT NULL
);
CREATE UNIQUE INDEX teams_name ON teams (company_id, lower(name));

CREATE TABLE team_members (
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX team_members_user ON team_members (user_id);

-- A session is active while revoked_at IS NULL and expires_at is in the future.
CREATE TABLE sessions (
    id                          uuid PRIMARY KEY,
    user_id                     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Set for a watch: the phone session that paired it.
    parent_session_id           uuid REFERENCES sessions ON DELETE CASCADE,
    device_name                 text NOT NULL,
    platform                    text NOT NULL,
    refresh_token_hash          bytea NOT NULL,
    previous_refresh_token_hash bytea,
    confirmation_secret_hash    bytea,
    created_at                  timestamptz NOT NULL,
    last_seen_at                timestamptz NOT NULL,
    expires_at                  timestamptz NOT NULL,
    revoked_at                  timestamptz
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_parent ON sessions (parent_session_id) WHERE parent_session_id IS NOT NULL;

CREATE TABLE invitations (
    id          uuid PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    email       text NOT NULL CHECK (email = lower(email)),
    role        text NOT NULL,
    permissions jsonb NOT NULL,
    team_ids    uuid[] NOT NULL,
    -- NULL for a command run on the server.
    inviter_id  uuid REFERENCES users ON DELETE CASCADE,
    token_hash  bytea NOT NULL UNIQUE,
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL,
    UNIQUE (company_id, email)
);

CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- A sign-in that has passed its first step and waits for a two-step code.
CREATE TABLE totp_challenges (
    token_hash    bytea PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name   text NOT NULL,
    platform      text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE recovery_codes (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    PRIMARY KEY (user_id, code_hash)
);

-- The body is encrypted because it can hold a single-use link. A row is deleted once it is sent.
CREATE TABLE outgoing_mails (
    id              uuid PRIMARY KEY,
    recipient       text NOT NULL,
    subject         text NOT NULL,
    body            bytea NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX outgoing_mails_due ON outgoing_mails (next_attempt_at);

CREATE TABLE audit_entries (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    -- NULL for a command run on the server.
    actor_id   uuid REFERENCES users ON DELETE SET NULL,
    action     text NOT NULL,
    summary    text NOT NULL,
    at         timestamptz NOT NULL
);
CREATE INDEX audit_entries_company ON audit_entries (company_id, id DESC);

-- +goose Down
DROP TABLE audit_entries, outgoing_mails, recovery_codes, totp_challenges, password_resets,
    invitations, sessions, team_members, teams, permissions, users, companies;
