-- +goose Up
CREATE TABLE saved_views (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies (id) ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name text NOT NULL,
    filter jsonb NOT NULL,
    scope text NOT NULL CHECK (scope IN ('private', 'team', 'company')),
    -- After its team is deleted, a view is visible to its owner only.
    team_id uuid REFERENCES teams (id) ON DELETE SET NULL
);

CREATE INDEX saved_views_company ON saved_views (company_id);

-- +goose Down
DROP TABLE saved_views;
