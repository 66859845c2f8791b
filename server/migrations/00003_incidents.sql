-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE incidents (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    source_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    source_kind text NOT NULL,
    external_event_id text COLLATE "C" NOT NULL,
    name text NOT NULL,
    description text NOT NULL,
    severity smallint NOT NULL CHECK (severity BETWEEN 0 AND 5),
    initial_severity smallint NOT NULL,
    status text NOT NULL CHECK (status IN ('problem', 'resolved')),
    acknowledged boolean NOT NULL,
    suppressed boolean NOT NULL,
    -- Empty while the incident is visible.
    hidden_reason text NOT NULL,
    allows_close boolean NOT NULL,
    -- host_ids and host_names are parallel arrays.
    host_ids text[] COLLATE "C" NOT NULL,
    host_names text[] NOT NULL,
    host_groups text[] COLLATE "C" NOT NULL,
    -- Empty for a webhook incident.
    trigger_id text COLLATE "C" NOT NULL,
    tags json,
    links json,
    details json,
    -- One "key=value" line per tag, in lower case.
    tag_text text COLLATE "C" NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    -- The state that the source last reported, without Nocturn's unconfirmed writes.
    source_acknowledged boolean NOT NULL,
    source_severity smallint NOT NULL,
    source_entry_count integer NOT NULL,
    started_at timestamptz NOT NULL,
    latest_started_at timestamptz NOT NULL,
    last_event_at timestamptz NOT NULL,
    acknowledged_at timestamptz,
    resolved_at timestamptz,
    war_room_id uuid
);

-- Open and resolved incidents have separate indexes: reads of open incidents do not slow down as
-- history grows, and opening an incident writes to few indexes. A query uses them only when it
-- names the status as a literal. Severity leads the order indexes, because a list of values on the
-- first column keeps the index order and lets the start time bound each scan.

-- A Zabbix event id names one incident; a webhook dedup key names one open incident.
-- The id comes first: without statistics, the planner would otherwise scan the whole source.
CREATE UNIQUE INDEX incidents_external_event_id ON incidents (external_event_id, source_id)
    WHERE status = 'problem' OR source_kind = 'monitor';
CREATE INDEX incidents_open_order ON incidents (severity, company_id, started_at, id)
    WHERE status = 'problem';
CREATE INDEX incidents_open_host_ids ON incidents USING gin (host_ids)
    WITH (gin_pending_list_limit = 256) WHERE status = 'problem';
CREATE INDEX incidents_trigger ON incidents (source_id, trigger_id, started_at)
    WHERE trigger_id <> '';
CREATE INDEX incidents_resolved_order ON incidents (severity, company_id, started_at, id)
    WHERE status = 'resolved';
CREATE INDEX incidents_resolved_source ON incidents (source_id, external_event_id, started_at)
    WHERE status = 'resolved';
CREATE INDEX incidents_resolved_search ON incidents
    USING gin (search_text gin_trgm_ops, tag_text gin_trgm_ops, host_ids, host_groups)
    WHERE status = 'resolved';
CREATE INDEX incidents_resolved_at ON incidents (resolved_at) WHERE resolved_at IS NOT NULL;
CREATE INDEX incidents_removed ON incidents (last_event_at) WHERE hidden_reason = 'removed';

CREATE TABLE history_entries (
    id uuid PRIMARY KEY,
    incident_id uuid NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    -- NULL for an action made in the source.
    user_id uuid,
    author_name text NOT NULL,
    client_id text NOT NULL,
    action text NOT NULL CHECK (action IN ('ack', 'unack', 'message', 'close', 'severity_change')),
    message text NOT NULL,
    old_severity smallint,
    new_severity smallint,
    at timestamptz NOT NULL,
    -- Orders the entries of an incident: they are inserted under its row lock.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    -- The id of an imported Zabbix entry.
    external_id text NOT NULL,
    sync_status text NOT NULL
        CHECK (sync_status IN ('pending', 'written', 'confirmed', 'failed')),
    -- Sent in the Zabbix message; the entries of one request share it and one call.
    write_id text NOT NULL,
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz,
    failure_reason text NOT NULL
);

CREATE INDEX history_entries_incident ON history_entries (incident_id, at, sequence_number);
CREATE INDEX history_entries_pending ON history_entries (next_attempt_at)
    WHERE sync_status = 'pending';

-- The host groups, hosts and triggers that the filter pickers offer.
CREATE TABLE filter_options (
    source_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    kind text COLLATE "C" NOT NULL,
    external_id text COLLATE "C" NOT NULL,
    name text NOT NULL,
    host_name text NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    PRIMARY KEY (source_id, kind, external_id)
);

-- The last reported name of each Zabbix host group, by which a rename is detected.
CREATE TABLE host_groups (
    source_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    external_id text NOT NULL,
    name text NOT NULL,
    PRIMARY KEY (source_id, external_id)
);

-- Counters are append-only deltas that triggers write and readers sum. They are exact in every
-- snapshot, and writers never wait for a counter row. A job merges the deltas.
CREATE TABLE incident_count_deltas (
    company_id uuid NOT NULL,
    source_id uuid NOT NULL,
    status text NOT NULL,
    host_groups text[] COLLATE "C" NOT NULL,
    severity smallint NOT NULL,
    acknowledged boolean NOT NULL,
    incident_count integer NOT NULL,
    is_merged boolean NOT NULL DEFAULT false
);
CREATE INDEX incident_count_deltas_company ON incident_count_deltas (company_id, status);

CREATE TABLE incident_activity_deltas (
    company_id uuid NOT NULL,
    source_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    opened_count integer NOT NULL,
    opened_high_count integer NOT NULL,
    resolved_count integer NOT NULL,
    is_merged boolean NOT NULL DEFAULT false
);
CREATE INDEX incident_activity_deltas_company ON incident_activity_deltas (company_id, starts_at);

-- +goose StatementBegin
CREATE FUNCTION record_incident_deltas() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    multiplier integer := TG_ARGV[0];
BEGIN
    INSERT INTO incident_count_deltas
    SELECT company_id, source_id, status, host_groups, severity, acknowledged, multiplier * count(*)
    FROM changed_rows
    WHERE NOT suppressed AND hidden_reason = ''
    GROUP BY 1, 2, 3, 4, 5, 6;

    INSERT INTO incident_activity_deltas
    SELECT company_id, source_id, date_bin('1 hour', event.at, 'epoch'),
        multiplier * count(*) FILTER (WHERE event.is_opening),
        multiplier * count(*) FILTER (WHERE event.is_opening AND severity >= 4),
        multiplier * count(*) FILTER (WHERE NOT event.is_opening)
    FROM changed_rows,
        LATERAL (VALUES (started_at, true), (resolved_at, false)) AS event (at, is_opening)
    WHERE event.at IS NOT NULL AND NOT suppressed AND hidden_reason = ''
    GROUP BY 1, 2, 3;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER add_inserted_rows AFTER INSERT ON incidents
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION record_incident_deltas('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON incidents
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION record_incident_deltas('1');
CREATE TRIGGER subtract_updated_rows AFTER UPDATE ON incidents
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION record_incident_deltas('-1');
CREATE TRIGGER subtract_deleted_rows AFTER DELETE ON incidents
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION record_incident_deltas('-1');

-- +goose Down
DROP TABLE incident_activity_deltas, incident_count_deltas, host_groups, filter_options, history_entries, incidents;
DROP FUNCTION record_incident_deltas;
