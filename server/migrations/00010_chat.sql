-- +goose Up
CREATE TABLE conversations (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    type             text NOT NULL CHECK (type IN ('direct', 'group', 'warroom')),
    title            text NOT NULL,
    -- The two users of a direct conversation, sorted; otherwise empty.
    direct_user_ids  uuid[] NOT NULL DEFAULT '{}',
    incident_id      uuid UNIQUE REFERENCES incidents ON DELETE SET NULL,
    -- No foreign key: a war room stays restricted after its source is deleted.
    source_id        uuid,
    last_sequence    bigint NOT NULL,
    last_activity_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX conversations_direct_pair ON conversations (direct_user_ids) WHERE type = 'direct';

CREATE TABLE conversation_members (
    conversation_id    uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_muted           boolean NOT NULL DEFAULT false,
    joined_sequence    bigint NOT NULL,
    delivered_sequence bigint NOT NULL,
    read_sequence      bigint NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_user ON conversation_members (user_id);

-- The members who have access: a war room also needs the view permission for its source.
CREATE VIEW conversation_participants AS
SELECT member.*, users.display_name
FROM conversation_members AS member
JOIN users ON users.id = member.user_id
JOIN conversations ON conversations.id = member.conversation_id
WHERE conversations.source_id IS NULL OR EXISTS (
    SELECT FROM permissions
    WHERE permissions.user_id = member.user_id AND permissions.key = 'view'
        AND (permissions.all_sources OR conversations.source_id = ANY (permissions.source_ids))
);

CREATE TABLE attachments (
    id              uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    uploader_id     uuid NOT NULL REFERENCES users,
    file_name       text NOT NULL,
    content_type    text NOT NULL,
    size_bytes      bigint NOT NULL,
    -- Null while a message uses the file.
    expires_at      timestamptz
);
CREATE INDEX attachments_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE messages (
    id               uuid PRIMARY KEY,
    conversation_id  uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence         bigint NOT NULL,
    sender_id        uuid REFERENCES users,
    kind             text NOT NULL CHECK (kind IN ('text', 'photo', 'document', 'voice', 'card', 'event')),
    event_type       text,
    body             text NOT NULL,
    attachment_id    uuid REFERENCES attachments,
    media            jsonb,
    card_ref         jsonb,
    card_label       text NOT NULL DEFAULT '',
    mentions         uuid[] NOT NULL DEFAULT '{}',
    team_call        boolean NOT NULL DEFAULT false,
    is_deleted       boolean NOT NULL DEFAULT false,
    -- The conversation's last_sequence when the message was last deleted or acknowledged.
    updated_sequence bigint,
    sent_at          timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence)
);
CREATE UNIQUE INDEX messages_attachment ON messages (attachment_id) WHERE attachment_id IS NOT NULL;
CREATE INDEX messages_by_kind ON messages (conversation_id, kind, sequence) WHERE kind <> 'text';
CREATE INDEX messages_addressed ON messages (conversation_id, sequence) WHERE team_call OR mentions <> '{}';
CREATE INDEX messages_updated ON messages (conversation_id, updated_sequence) WHERE updated_sequence IS NOT NULL;

-- A delivered or read receipt covers every message up to its sequence; an acknowledged one covers a single message.
CREATE TABLE receipts (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state           text NOT NULL CHECK (state IN ('delivered', 'read', 'acknowledged')),
    sequence        bigint NOT NULL,
    at              timestamptz NOT NULL,
    PRIMARY KEY (conversation_id, user_id, state, sequence)
);
CREATE INDEX receipts_acknowledged ON receipts (conversation_id, sequence) WHERE state = 'acknowledged';

-- +goose Down
DROP VIEW conversation_participants;
DROP TABLE receipts, messages, attachments, conversation_members, conversations;
