-- +goose Up
ALTER TABLE webhook_sources
    ADD COLUMN format text NOT NULL DEFAULT 'events_v2'
        CHECK (format IN ('alertmanager', 'grafana', 'events_v2', 'uptime_kuma')),
    ADD COLUMN default_severity smallint NOT NULL DEFAULT 4 CHECK (default_severity BETWEEN 0 AND 5),
    -- The outcomes of the last requests, newest first.
    ADD COLUMN recent_requests jsonb NOT NULL DEFAULT '[]';

CREATE TABLE webhook_secrets (
    source_id uuid NOT NULL REFERENCES webhook_sources ON DELETE CASCADE,
    secret_hash bytea NOT NULL,
    created_at timestamptz NOT NULL,
    -- NULL for the current secret.
    expires_at timestamptz,
    PRIMARY KEY (source_id, secret_hash)
);

CREATE UNIQUE INDEX webhook_secrets_current ON webhook_secrets (source_id) WHERE expires_at IS NULL;

-- +goose Down
DROP TABLE webhook_secrets;
ALTER TABLE webhook_sources DROP COLUMN format, DROP COLUMN default_severity, DROP COLUMN recent_requests;
