-- +goose Up
CREATE TYPE urgency AS ENUM ('low', 'normal', 'high', 'critical');

CREATE TABLE listeners (
    id                uuid PRIMARY KEY,
    -- Orders listeners that were created at the same time.
    position          bigint GENERATED ALWAYS AS IDENTITY,
    company_id        uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    owner_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name              text NOT NULL,
    rule              jsonb NOT NULL,
    urgency           urgency NOT NULL,
    tone              text NOT NULL,
    notify_on_resolve boolean NOT NULL,
    bundle_storms     boolean NOT NULL,
    scope             text NOT NULL CHECK (scope IN ('private', 'team', 'company')),
    team_id           uuid REFERENCES teams ON DELETE SET NULL,
    active_hours      jsonb,
    reminders         jsonb,
    escalation_steps  jsonb
);
CREATE INDEX listeners_company ON listeners (company_id);

-- One user's own settings for a listener. Without a row, the listener is off for that user.
CREATE TABLE listener_subscriptions (
    listener_id      uuid NOT NULL REFERENCES listeners ON DELETE CASCADE,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_enabled       boolean NOT NULL,
    paused_until     timestamptz,
    urgency_override urgency,
    PRIMARY KEY (listener_id, user_id)
);
CREATE INDEX listener_subscriptions_user ON listener_subscriptions (user_id);

-- Each replica caches the subscriptions for matching and reloads them when this value changes.
CREATE TABLE listener_revision (value bigint NOT NULL);
INSERT INTO listener_revision VALUES (0);

-- +goose StatementBegin
CREATE FUNCTION increment_listener_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE listener_revision SET value = value + 1;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- BEFORE makes every writer lock the revision ahead of its rows, so two writers cannot deadlock.
CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE ON listeners
    FOR EACH STATEMENT EXECUTE FUNCTION increment_listener_revision();
CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE ON listener_subscriptions
    FOR EACH STATEMENT EXECUTE FUNCTION increment_listener_revision();
CREATE TRIGGER increment_listener_revision BEFORE INSERT OR UPDATE OR DELETE ON team_members
    FOR EACH STATEMENT EXECUTE FUNCTION increment_listener_revision();

-- +goose Down
DROP TABLE listener_revision, listener_subscriptions, listeners;
DROP FUNCTION increment_listener_revision CASCADE;
DROP TYPE urgency;
