-- +goose Up
CREATE TABLE host_follows (
    server_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    host_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (server_id, host_id, user_id)
);

CREATE INDEX host_follows_user_index ON host_follows (user_id, server_id);

CREATE TABLE host_visits (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    server_id uuid NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    host_id text NOT NULL,
    visited_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, server_id, host_id)
);

-- +goose Down
DROP TABLE host_visits;
DROP TABLE host_follows;
