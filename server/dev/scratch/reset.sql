-- Records the state of a newly migrated database, and defines the function that restores it.
CREATE SCHEMA scratch;

CREATE TABLE scratch.initial_tables (name text, rows json);

CREATE TABLE scratch.initial_sequences AS
SELECT format('%I.%I', schemaname, sequencename) AS name,
       coalesce(last_value, start_value) AS value,
       last_value IS NOT NULL AS is_called
FROM pg_sequences;

DO $$
DECLARE
    table_name text;
BEGIN
    FOR table_name IN SELECT format('public.%I', tablename) FROM pg_tables WHERE schemaname = 'public' LOOP
        EXECUTE format('INSERT INTO scratch.initial_tables SELECT %L, json_agg(stored) FROM ONLY %1$s stored', table_name);
    END LOOP;
END
$$;

-- A DDL statement writes or deletes catalog rows, which changes the sum of their transaction ids.
CREATE VIEW scratch.current_catalog AS
SELECT sum(xmin::text::bigint) AS checksum
FROM (
    SELECT xmin FROM pg_class
    UNION ALL SELECT xmin FROM pg_attribute
    UNION ALL SELECT xmin FROM pg_constraint
    UNION ALL SELECT xmin FROM pg_depend
    UNION ALL SELECT xmin FROM pg_enum
    UNION ALL SELECT xmin FROM pg_proc
    UNION ALL SELECT xmin FROM pg_trigger
) catalog_rows;

CREATE TABLE scratch.expected_catalog (checksum numeric);

CREATE PROCEDURE scratch.set_triggers(action text) LANGUAGE plpgsql AS $$
DECLARE
    table_name regclass;
BEGIN
    FOR table_name IN SELECT DISTINCT tgrelid FROM pg_trigger WHERE NOT tgisinternal LOOP
        EXECUTE format('ALTER TABLE %s %s TRIGGER USER', table_name, action);
    END LOOP;
END
$$;

-- Returns false, and restores nothing, when the schema has changed.
CREATE FUNCTION scratch.reset_database() RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
    IF (TABLE scratch.current_catalog) <> (TABLE scratch.expected_catalog) THEN
        RETURN false;
    END IF;

    SET CONSTRAINTS ALL IMMEDIATE;
    CALL scratch.set_triggers('DISABLE');
    -- Foreign keys are checked at the end of a statement, so one statement needs no table order.
    -- TRUNCATE would create a file for each table and index, as CREATE DATABASE does.
    EXECUTE (
        SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM ONLY %1$s)', name), ', ') || ' SELECT'
        FROM scratch.initial_tables
    );
    EXECUTE (
        SELECT 'WITH ' || string_agg(format(
            '%I AS (INSERT INTO %1$s OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::%1$s, %L))', name, rows
        ), ', ') || ' SELECT'
        FROM scratch.initial_tables WHERE rows IS NOT NULL
    );
    PERFORM setval(name, value, is_called) FROM scratch.initial_sequences;
    CALL scratch.set_triggers('ENABLE');

    UPDATE scratch.expected_catalog SET checksum = (TABLE scratch.current_catalog);
    RETURN true;
END
$$;

INSERT INTO scratch.expected_catalog TABLE scratch.current_catalog;
