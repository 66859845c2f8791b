-- +goose Up
CREATE TABLE sources (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('monitor', 'webhook')),
    name text NOT NULL,
    created_at timestamptz NOT NULL,
    -- The start of the collection gap that users were last notified of; NULL after its end.
    notified_gap_since timestamptz
);

CREATE INDEX sources_company_id ON sources (company_id);

CREATE TABLE monitoring_servers (
    id uuid PRIMARY KEY REFERENCES sources ON DELETE CASCADE,
    mode text NOT NULL CHECK (mode IN ('direct', 'connector')),
    -- The next three columns are empty in connector mode, where the connector holds them.
    url text NOT NULL DEFAULT '',
    encrypted_api_token bytea,
    ca_certificate text NOT NULL DEFAULT '',
    poll_interval_seconds integer NOT NULL DEFAULT 60,
    zabbix_version text NOT NULL DEFAULT '',
    -- The result of the latest poll; both are empty when it found nothing wrong.
    issue_code text NOT NULL DEFAULT '',
    issue_detail text NOT NULL DEFAULT '',
    issue_since timestamptz,
    -- The end of the latest successful poll.
    last_poll_at timestamptz,
    -- NULL until polling starts, which in connector mode is at the enrolment.
    next_poll_at timestamptz,
    poll_lease_id uuid,
    poll_lease_expires_at timestamptz,
    -- False until a poll has seen a host; such a poll notifies nobody.
    is_imported boolean NOT NULL DEFAULT false,
    last_inventory_at timestamptz,
    event_cursor bigint,
    previous_event_cursor bigint,
    hook_secret_hash bytea,
    last_hook_at timestamptz
);

CREATE TABLE webhook_sources (
    id uuid PRIMARY KEY REFERENCES sources ON DELETE CASCADE,
    last_event_at timestamptz,
    expected_interval_seconds integer,
    truncated_at timestamptz
);

CREATE TABLE personal_tokens (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    server_id uuid NOT NULL REFERENCES monitoring_servers ON DELETE CASCADE,
    encrypted_api_token bytea NOT NULL,
    username text NOT NULL,
    is_rejected boolean NOT NULL,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, server_id)
);

CREATE INDEX personal_tokens_server_id ON personal_tokens (server_id);

-- +goose Down
DROP TABLE personal_tokens, webhook_sources, monitoring_servers, sources;
