-- +goose Up
-- A phone session has at most one pairing; a new one replaces it.
CREATE TABLE watch_pairings (
    id               uuid PRIMARY KEY,
    phone_session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    secret_hash      bytea NOT NULL UNIQUE,
    state            text NOT NULL CHECK (state IN ('offered', 'claimed', 'confirmed', 'completed')),
    -- Set by the first watch that presents the secret; no other can use the pairing afterwards.
    claim_token_hash bytea,
    code             text NOT NULL,
    device_name      text NOT NULL,
    expires_at       timestamptz NOT NULL
);

-- +goose Down
DROP TABLE watch_pairings;
