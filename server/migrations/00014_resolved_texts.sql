-- +goose Up
-- The same problem recurs on the same host, so history has far fewer distinct texts than incidents.
-- A search reads the distinct texts, and then the newest incidents of those that match.

-- Equal hashes mean equal arguments. The cast of a row depends on no setting for these types.
CREATE FUNCTION hash_incident_text(source_id uuid, host_ids text[], search_text text, tag_text text) RETURNS uuid
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN md5(ROW(source_id, host_ids, search_text, tag_text)::text)::uuid;

-- Each resolved incident has a row with its source, severity, hosts and texts. A row may be
-- duplicated, or outlive its incidents until the retention job deletes it.
CREATE TABLE resolved_texts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    company_id uuid NOT NULL,
    source_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    severity smallint NOT NULL,
    host_ids text[] COLLATE "C" NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    tag_text text COLLATE "C" NOT NULL,
    text_hash uuid NOT NULL
);

-- Without the lock, an incident that a running replica resolves before the trigger exists would get no row.
LOCK TABLE incidents;

INSERT INTO resolved_texts (company_id, source_id, severity, host_ids, search_text, tag_text, text_hash)
SELECT DISTINCT company_id, source_id, severity, host_ids, search_text, tag_text,
    hash_incident_text(source_id, host_ids, search_text, tag_text)
FROM incidents WHERE status = 'resolved';

CREATE INDEX resolved_texts_hash ON resolved_texts (text_hash, severity);
CREATE INDEX resolved_texts_order ON resolved_texts (company_id, severity);
CREATE INDEX resolved_texts_search ON resolved_texts USING gin (search_text gin_trgm_ops, tag_text gin_trgm_ops, host_ids)
    WITH (gin_pending_list_limit = 1024);

DROP INDEX incidents_resolved_search;
CREATE INDEX incidents_resolved_origin ON incidents USING gin (host_ids, host_groups) WHERE status = 'resolved';
CREATE INDEX incidents_resolved_text ON incidents
    (hash_incident_text(source_id, host_ids, search_text, tag_text), severity, started_at, id) WHERE status = 'resolved';
-- The planner ignores the statistics of a partial index.
CREATE STATISTICS incidents_text_hash ON hash_incident_text(source_id, host_ids, search_text, tag_text) FROM incidents;

-- +goose StatementBegin
CREATE FUNCTION record_resolved_text() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    new_hash uuid := hash_incident_text(NEW.source_id, NEW.host_ids, NEW.search_text, NEW.tag_text);
BEGIN
    -- The lock keeps the retention job from deleting the row before this transaction commits.
    PERFORM FROM resolved_texts WHERE text_hash = new_hash AND severity = NEW.severity FOR KEY SHARE;
    IF NOT FOUND THEN
        INSERT INTO resolved_texts (company_id, source_id, severity, host_ids, search_text, tag_text, text_hash)
        VALUES (NEW.company_id, NEW.source_id, NEW.severity, NEW.host_ids, NEW.search_text, NEW.tag_text, new_hash);
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER record_resolved_text
    AFTER INSERT OR UPDATE OF status, severity, host_ids, search_text, tag_text ON incidents
    FOR EACH ROW WHEN (NEW.status = 'resolved') EXECUTE FUNCTION record_resolved_text();

-- +goose Down
DROP STATISTICS incidents_text_hash;
DROP INDEX incidents_resolved_origin, incidents_resolved_text;
CREATE INDEX incidents_resolved_search ON incidents
    USING gin (search_text gin_trgm_ops, tag_text gin_trgm_ops, host_ids, host_groups)
    WHERE status = 'resolved';
DROP TABLE resolved_texts;
DROP FUNCTION record_resolved_text, hash_incident_text CASCADE;
