-- +goose Up
CREATE TABLE connector_enrolments (
    server_id uuid PRIMARY KEY REFERENCES monitoring_servers ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE connectors (
    id uuid PRIMARY KEY,
    server_id uuid NOT NULL UNIQUE REFERENCES monitoring_servers ON DELETE CASCADE,
    credential_hash bytea NOT NULL UNIQUE,
    name text NOT NULL,
    version text NOT NULL,
    last_heartbeat_at timestamptz NOT NULL
);

-- A row exists while its caller waits. The payload is encrypted because it can hold a personal token.
CREATE TABLE connector_calls (
    id uuid PRIMARY KEY,
    connector_id uuid NOT NULL REFERENCES connectors ON DELETE CASCADE,
    encrypted_payload bytea NOT NULL,
    is_repeatable boolean NOT NULL,
    is_claimed boolean NOT NULL,
    deadline timestamptz NOT NULL,
    compressed_result bytea
);

CREATE INDEX connector_calls_connector_id ON connector_calls (connector_id);

-- +goose Down
DROP TABLE connector_calls, connectors, connector_enrolments;
