-- +goose Up
-- An optimistic transaction calls this when a value that it took from a cache has changed.
-- +goose StatementBegin
CREATE FUNCTION raise_stale_assumption() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    RAISE serialization_failure USING MESSAGE = 'a cached value is stale; the server repeats the transaction';
END
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION raise_stale_assumption;
