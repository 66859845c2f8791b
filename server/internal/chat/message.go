package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/attachment"
	"nocturn/server/internal/database"
)

// Message is a row of messages, with the values that selectMessages adds.
type Message struct {
	ID              uuid.UUID
	ConversationID  uuid.UUID
	Sequence        int64
	SenderID        *uuid.UUID
	Kind            api.MessageKind
	EventType       *api.MessageEventType
	Body            string
	AttachmentID    *uuid.UUID
	Media           *api.MediaDetails `gorm:"serializer:json"`
	CardRef         *api.CardRef      `gorm:"serializer:json"`
	CardLabel       string
	Mentions        database.Array[uuid.UUID]
	TeamCall        bool
	IsDeleted       bool
	UpdatedSequence *int64
	SentAt          time.Time

	Attachment     *attachment.Attachment
	SenderName     string                    `gorm:"->"`
	AcknowledgedBy database.Array[uuid.UUID] `gorm:"->"`
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Model(&Message{}).Preload("Attachment").Select(`messages.*,
		COALESCE((SELECT display_name FROM users WHERE users.id = messages.sender_id), '') AS sender_name,
		ARRAY(
			SELECT user_id FROM receipts
			WHERE receipts.conversation_id = messages.conversation_id
				AND receipts.sequence = messages.sequence AND receipts.state = 'acknowledged'
			ORDER BY at
		) AS acknowledged_by`)
}

func loadMessage(db *gorm.DB, messageID uuid.UUID) (Message, error) {
	var message Message
	if err := selectMessages(db).Take(&message, "id = ?", messageID).Error; err != nil {
		return Message{}, fmt.Errorf("load message %s: %w", messageID, err)
	}
	return message, nil
}

// readMessage returns ErrNotFound unless principal takes part in the message's conversation.
func (s *Service) readMessage(ctx context.Context, principal account.Principal, messageID uuid.UUID) (Message, *conversationState, error) {
	message, err := loadMessage(s.db.WithContext(ctx), messageID)
	if err != nil {
		return Message{}, nil, err
	}
	state, err := s.readConversation(ctx, principal, message.ConversationID)
	return message, state, err
}

func (m Message) isSentBy(userID uuid.UUID) bool {
	return m.SenderID != nil && *m.SenderID == userID
}

func (m Message) toAPI() api.Message {
	result := api.Message{
		ID:             m.ID,
		ConversationID: m.ConversationID,
		Sequence:       m.Sequence,
		SenderID:       m.SenderID,
		SenderName:     m.SenderName,
		Kind:           m.Kind,
		EventType:      m.EventType,
		Body:           m.Body,
		Media:          m.Media,
		CardRef:        m.CardRef,
		Mentions:       append([]uuid.UUID{}, m.Mentions...),
		TeamCall:       m.TeamCall,
		AcknowledgedBy: append([]uuid.UUID{}, m.AcknowledgedBy...),
		Deleted:        m.IsDeleted,
		SentAt:         m.SentAt,
	}
	if m.Attachment != nil {
		result.Attachment = new(convertAttachment(*m.Attachment))
		result.AttachmentURL = new("/attachments/" + m.Attachment.ID.String())
	}
	return result
}

func convertMessages(messages []Message) []api.Message {
	results := make([]api.Message, len(messages))
	for index, message := range messages {
		results[index] = message.toAPI()
	}
	return results
}

// DeleteMessage erases the content of principal's own message. The row stays, so that the sequence has no gap.
func (s *Service) DeleteMessage(ctx context.Context, principal account.Principal, messageID uuid.UUID) (api.Message, error) {
	message, _, err := s.readMessage(ctx, principal, messageID)
	if err != nil {
		return api.Message{}, err
	}
	if !message.isSentBy(principal.UserID) {
		return api.Message{}, fmt.Errorf("delete message %s as user %s: %w", messageID, principal.UserID, apierror.ErrForbidden)
	}
	err = s.writeConversation(ctx, principal, message.ConversationID, func(state *conversationState) error {
		if err := s.eraseContent(state, message); err != nil {
			return err
		}
		if message, err = loadMessage(state.tx, messageID); err != nil {
			return err
		}
		state.queueEvent(eventMessageUpdate, message.toAPI())
		return nil
	})
	return message.toAPI(), err
}

func (s *Service) eraseContent(state *conversationState, message Message) error {
	err := state.tx.Exec(`
		UPDATE messages
		SET is_deleted = true, body = '', attachment_id = NULL, media = NULL, card_ref = NULL, card_label = '',
			mentions = '{}', team_call = false, updated_sequence = ?
		WHERE id = ?`, state.LastSequence, message.ID).Error
	if err != nil {
		return fmt.Errorf("erase message %s: %w", message.ID, err)
	}
	if message.AttachmentID == nil {
		return nil
	}
	return s.attachments.Expire(state.tx, *message.AttachmentID)
}
