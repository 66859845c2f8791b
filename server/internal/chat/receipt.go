package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var errNotAddressed = apierror.NewInvalid("messageId", "This message doesn't ask for your confirmation.")

// Receipt is a row of receipts.
type Receipt struct {
	ConversationID uuid.UUID
	UserID         uuid.UUID
	State          api.ReceiptState
	Sequence       int64
	At             time.Time
}

// RecordReceipt stores that principal has received, read or acknowledged a message. Each state
// implies the ones before it, and a repeated or outdated receipt changes nothing.
func (s *Service) RecordReceipt(ctx context.Context, principal account.Principal, messageID uuid.UUID, receiptState api.ReceiptState) error {
	message, err := loadMessage(s.db.WithContext(ctx), messageID)
	if err != nil {
		return err
	}
	return s.writeConversation(ctx, principal, message.ConversationID, func(state *conversationState) error {
		member, _ := state.findParticipant(principal.UserID)
		if receiptState == api.ReceiptStateAcknowledged {
			return s.recordAcknowledgment(state, member, message)
		}
		return s.advanceMember(state, member, message, receiptState)
	})
}

func (s *Service) recordAcknowledgment(state *conversationState, member participant, message Message) error {
	if message.isSentBy(member.UserID) || !message.addresses(member) {
		return errNotAddressed
	}
	if err := s.advanceMember(state, member, message, api.ReceiptStateRead); err != nil {
		return err
	}
	if err := state.tx.Model(&Message{ID: message.ID}).Update("updated_sequence", state.LastSequence).Error; err != nil {
		return fmt.Errorf("mark message %s as updated: %w", message.ID, err)
	}
	return s.insertReceipt(state, member, message, api.ReceiptStateAcknowledged)
}

// advanceMember moves the member's delivered or read position forward to message.
func (s *Service) advanceMember(state *conversationState, member participant, message Message, receiptState api.ReceiptState) error {
	readSequence := member.ReadSequence
	if receiptState == api.ReceiptStateRead {
		readSequence = max(readSequence, message.Sequence)
	}
	if readSequence == member.ReadSequence && message.Sequence <= member.DeliveredSequence {
		return nil
	}
	err := state.tx.Exec(
		"UPDATE conversation_members SET delivered_sequence = ?, read_sequence = ? WHERE conversation_id = ? AND user_id = ?",
		max(member.DeliveredSequence, message.Sequence), readSequence, state.ID, member.UserID).Error
	if err != nil {
		return fmt.Errorf("advance user %s in conversation %s: %w", member.UserID, state.ID, err)
	}
	return s.insertReceipt(state, member, message, receiptState)
}

func (s *Service) insertReceipt(state *conversationState, member participant, message Message, receiptState api.ReceiptState) error {
	receipt := Receipt{ConversationID: state.ID, UserID: member.UserID, State: receiptState, Sequence: message.Sequence, At: s.now()}
	result := state.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&receipt)
	if result.Error != nil {
		return fmt.Errorf("insert %s receipt of message %s: %w", receiptState, message.ID, result.Error)
	}
	if result.RowsAffected > 0 {
		state.queueEvent(eventReceiptUpdate, api.ReceiptUpdateEvent{
			ConversationID: state.ID, MessageID: message.ID, Sequence: message.Sequence,
			UserID: member.UserID, State: receiptState, At: receipt.At,
		})
	}
	return nil
}

// ListReceipts returns the furthest state of each recipient, with the time at which it first covered the message.
// A member who joined after the message was sent appears only if they acknowledged it.
func (s *Service) ListReceipts(ctx context.Context, principal account.Principal, messageID uuid.UUID) ([]api.Receipt, error) {
	message, _, err := s.readMessage(ctx, principal, messageID)
	if err != nil {
		return nil, err
	}
	receipts := []api.Receipt{}
	err = s.db.WithContext(ctx).Raw(`
		SELECT * FROM (
			SELECT DISTINCT ON (member.user_id) message.id AS message_id, member.user_id, states.state, receipt.at
			FROM messages AS message
			JOIN conversation_participants AS member
				ON member.conversation_id = message.conversation_id AND member.user_id IS DISTINCT FROM message.sender_id
			CROSS JOIN unnest(ARRAY['acknowledged', 'read', 'delivered']) WITH ORDINALITY AS states (state, rank)
			CROSS JOIN LATERAL (
				SELECT sequence, at FROM receipts
				WHERE conversation_id = member.conversation_id AND user_id = member.user_id
					AND state = states.state AND sequence >= message.sequence
				ORDER BY sequence LIMIT 1
			) AS receipt
			WHERE message.id = ? AND CASE states.state
				WHEN 'acknowledged' THEN receipt.sequence = message.sequence
				ELSE member.joined_sequence < message.sequence
			END
			ORDER BY member.user_id, states.rank
		) AS furthest ORDER BY at, user_id`, message.ID).Scan(&receipts).Error
	if err != nil {
		return nil, fmt.Errorf("list receipts of message %s: %w", messageID, err)
	}
	return receipts, nil
}

// SignalTyping tells the other participants that principal is writing. Nothing is stored.
func (s *Service) SignalTyping(ctx context.Context, principal account.Principal, conversationID uuid.UUID) error {
	state, err := s.readConversation(ctx, principal, conversationID)
	if err != nil {
		return err
	}
	otherUserIDs := state.selectUserIDs(func(member participant) bool { return member.UserID != principal.UserID })
	state.queueEventFor(otherUserIDs, eventTyping, api.TypingEvent{ConversationID: conversationID, UserID: principal.UserID})
	s.publishAll(ctx, state.events)
	return nil
}
