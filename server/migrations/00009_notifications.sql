-- +goose Up
-- A token counts only while its session is active.
CREATE TABLE push_devices (
    session_id             uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    platform               text NOT NULL CHECK (platform IN ('ios', 'android')),
    token                  text NOT NULL UNIQUE,
    allows_critical_alerts boolean NOT NULL
);

-- Rows are written during ingestion, where each foreign key costs a lookup per row. Only the
-- incident has one, so that retention deletes the delivery log with it.
CREATE TABLE notifications (
    id                uuid PRIMARY KEY,
    position          bigint GENERATED ALWAYS AS IDENTITY,
    user_id           uuid NOT NULL,
    kind              text NOT NULL,
    incident_id       uuid REFERENCES incidents ON DELETE CASCADE,
    -- Tells repeated reminders, escalations and mute ends apart. It is 0 for every other kind.
    sequence          bigint NOT NULL,
    -- The recipient must have `view` on this source at send time.
    source_id         uuid,
    conversation_id   uuid,
    listener_name     text NOT NULL,
    urgency           urgency NOT NULL,
    tone              text NOT NULL,
    notify_on_resolve boolean NOT NULL,
    is_bundleable     boolean NOT NULL,
    -- Empty for an incident, whose text is read at send time.
    title             text NOT NULL,
    body              text NOT NULL,
    created_at        timestamptz NOT NULL,
    due_at            timestamptz NOT NULL,
    status            text NOT NULL DEFAULT 'pending',
    summary_id        uuid,
    leased_until      timestamptz,
    attempt_count     integer NOT NULL DEFAULT 0,
    -- The time of the first attempt, or of bundling.
    dispatched_at     timestamptz,
    pushed_at         timestamptz,
    push_failure      text NOT NULL DEFAULT '',
    mailed_at         timestamptz,
    received_at       timestamptz
);
CREATE UNIQUE INDEX notifications_once ON notifications (incident_id, user_id, kind, sequence)
    WHERE incident_id IS NOT NULL;
CREATE INDEX notifications_pending ON notifications (user_id, due_at) WHERE status = 'pending';
CREATE INDEX notifications_dispatched ON notifications (user_id, dispatched_at)
    WHERE dispatched_at IS NOT NULL;
CREATE INDEX notifications_summary ON notifications (summary_id) WHERE summary_id IS NOT NULL;
CREATE INDEX notifications_without_incident ON notifications (user_id, kind, position)
    WHERE incident_id IS NULL;

-- The progress of one listener's reminders and escalation steps for one incident.
CREATE TABLE follow_ups (
    incident_id    uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
    listener_id    uuid NOT NULL,
    reminder_count integer NOT NULL,
    step_count     integer NOT NULL,
    -- The delay before the next entry; NULL after the last entry.
    delay_seconds  integer,
    -- NULL after the last entry, and while the incident needs no answer.
    due_at         timestamptz,
    PRIMARY KEY (incident_id, listener_id)
);
CREATE INDEX follow_ups_due ON follow_ups (due_at) WHERE due_at IS NOT NULL;

-- A match of a subscription that was paused or outside its hours. It is evaluated again at due_at.
CREATE TABLE deferred_matches (
    incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
    listener_id uuid NOT NULL,
    user_id     uuid NOT NULL,
    due_at      timestamptz NOT NULL,
    -- True when the user had been notified of the incident before the pause.
    is_repeat   boolean NOT NULL,
    PRIMARY KEY (incident_id, listener_id, user_id)
);
CREATE INDEX deferred_matches_due ON deferred_matches (due_at);

-- A mute applies until its row is deleted, by the transaction that notifies of its end.
CREATE TABLE mutes (
    id        uuid PRIMARY KEY,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind      text NOT NULL CHECK (kind IN ('incident', 'trigger', 'host')),
    source_id uuid NOT NULL REFERENCES sources ON DELETE CASCADE,
    target_id text NOT NULL,
    label     text NOT NULL,
    ends_at   timestamptz NOT NULL,
    UNIQUE (user_id, kind, source_id, target_id)
);
CREATE INDEX mutes_end ON mutes (ends_at);

-- +goose Down
DROP TABLE mutes, deferred_matches, follow_ups, notifications, push_devices;
