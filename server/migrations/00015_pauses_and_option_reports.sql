-- +goose Up
-- The retention job deletes only options that their source has stopped reporting.
ALTER TABLE filter_options ADD COLUMN reported_at timestamptz NOT NULL DEFAULT now();

-- A pause whose end has not been processed yet. The subscription holds the time of its end.
CREATE TABLE listener_pauses (
    listener_id           uuid NOT NULL,
    user_id               uuid NOT NULL,
    -- A notification with a lower position was created before the pause.
    notification_position bigint NOT NULL DEFAULT nextval('notifications_position_seq'),
    PRIMARY KEY (listener_id, user_id),
    FOREIGN KEY (listener_id, user_id) REFERENCES listener_subscriptions ON DELETE CASCADE
);

CREATE INDEX deferred_matches_listener ON deferred_matches (listener_id);

-- +goose Down
DROP INDEX deferred_matches_listener;
DROP TABLE listener_pauses;
ALTER TABLE filter_options DROP COLUMN reported_at;
