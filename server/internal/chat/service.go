// Package chat holds conversations, messages and receipts.
//
// Every access check reads the conversation_participants view, which leaves out the members
// of a war room who may no longer view its source.
package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/internal/attachment"
	"nocturn/server/internal/database"
	"nocturn/server/internal/event"
	"nocturn/server/internal/notification"
)

// Types of the events that the server sends to sockets.
const (
	eventConversationUpdate = "conversation.update"
	eventMessageNew         = "message.new"
	eventMessageUpdate      = "message.update"
	eventReceiptUpdate      = "receipt.update"
	eventTyping             = "typing"
)

// Service applies the chat rules on behalf of a principal.
type Service struct {
	db            *gorm.DB
	events        *event.Bus
	attachments   *attachment.Store
	notifications *notification.Service
	now           func() time.Time
}

// NewService returns a Service that takes its timestamps from now.
func NewService(
	db *gorm.DB, events *event.Bus, attachments *attachment.Store, notifications *notification.Service, now func() time.Time,
) *Service {
	return &Service{db: db, events: events, attachments: attachments, notifications: notifications, now: now}
}

// Conversation is a row of conversations.
type Conversation struct {
	ID             uuid.UUID
	CompanyID      uuid.UUID
	Type           api.ConversationType
	Title          string
	DirectUserIDs  database.Array[uuid.UUID]
	IncidentID     *uuid.UUID
	SourceID       *uuid.UUID
	LastSequence   int64
	LastActivityAt time.Time
}

// RemoveUser takes a removed company member out of every conversation. Their messages stay.
func RemoveUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM conversation_members WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("remove user %s from conversations: %w", userID, err)
	}
	return nil
}

func (s *Service) publishAll(ctx context.Context, events []event.Event) {
	for _, pendingEvent := range events {
		s.events.Publish(ctx, pendingEvent)
	}
}
