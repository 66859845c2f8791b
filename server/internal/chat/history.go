package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

// MessageQuery selects one page of a conversation's history.
type MessageQuery struct {
	ConversationID uuid.UUID
	// BeforeID is the oldest message of the previous page.
	BeforeID *uuid.UUID
	Kind     *api.MessageKind
	Limit    int
}

// ListMessages returns one page of messages, newest first.
func (s *Service) ListMessages(ctx context.Context, principal account.Principal, query MessageQuery) (api.MessageList, error) {
	if err := s.checkParticipant(ctx, principal, query.ConversationID); err != nil {
		return api.MessageList{}, err
	}
	selection := selectMessages(s.db.WithContext(ctx)).Where("conversation_id = ?", query.ConversationID)
	if query.BeforeID != nil {
		selection = selection.Where(
			"sequence < (SELECT sequence FROM messages WHERE id = ? AND conversation_id = ?)", query.BeforeID, query.ConversationID)
	}
	if query.Kind != nil {
		selection = selection.Where("kind = ? AND NOT is_deleted", query.Kind)
	}
	var messages []Message
	if err := selection.Order("sequence DESC").Limit(query.Limit + 1).Find(&messages).Error; err != nil {
		return api.MessageList{}, fmt.Errorf("list messages of conversation %s: %w", query.ConversationID, err)
	}
	items, nextCursor := splitMessagePage(messages, query.Limit)
	return api.MessageList{Items: items, NextCursor: nextCursor}, nil
}

// ListMessageChanges returns what a client missed whose last message is messageID.
func (s *Service) ListMessageChanges(ctx context.Context, principal account.Principal, messageID uuid.UUID, limit int) (api.MessageChanges, error) {
	lastSeen, err := loadMessage(s.db.WithContext(ctx), messageID)
	if err != nil {
		return api.MessageChanges{}, err
	}
	if err := s.checkParticipant(ctx, principal, lastSeen.ConversationID); err != nil {
		return api.MessageChanges{}, err
	}
	var laterMessages, updatedMessages []Message
	err = selectMessages(s.db.WithContext(ctx)).
		Where("conversation_id = ? AND sequence > ?", lastSeen.ConversationID, lastSeen.Sequence).
		Order("sequence").Limit(limit + 1).Find(&laterMessages).Error
	if err != nil {
		return api.MessageChanges{}, fmt.Errorf("list messages after %s: %w", messageID, err)
	}
	// This query runs second: an update that it misses is then no older than the client's next resume point.
	err = selectMessages(s.db.WithContext(ctx)).
		Where("conversation_id = ? AND updated_sequence >= ? AND sequence <= ?", lastSeen.ConversationID, lastSeen.Sequence, lastSeen.Sequence).
		Find(&updatedMessages).Error
	if err != nil {
		return api.MessageChanges{}, fmt.Errorf("list messages updated since %s: %w", messageID, err)
	}
	items, nextCursor := splitMessagePage(laterMessages, limit)
	return api.MessageChanges{Items: items, UpdatedItems: convertMessages(updatedMessages), NextCursor: nextCursor}, nil
}

// splitMessagePage takes up to limit+1 messages; the extra one only shows that another page exists.
func splitMessagePage(messages []Message, limit int) (items []api.Message, nextCursor *uuid.UUID) {
	if len(messages) <= limit {
		return convertMessages(messages), nil
	}
	return convertMessages(messages[:limit]), &messages[limit-1].ID
}
