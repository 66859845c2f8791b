package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/event"
)

// participant is a row of the conversation_participants view.
type participant struct {
	ConversationID    uuid.UUID
	UserID            uuid.UUID
	DisplayName       string
	IsMuted           bool
	JoinedSequence    int64
	DeliveredSequence int64
	ReadSequence      int64
}

// conversationState is a conversation with its participants, and the events to publish once tx has committed.
type conversationState struct {
	Conversation
	tx           *gorm.DB
	participants []participant
	events       []event.Event
}

// loadState reads a conversation without locking it.
func loadState(tx *gorm.DB, conversationID uuid.UUID, clauses ...clause.Expression) (*conversationState, error) {
	state := &conversationState{tx: tx}
	if err := tx.Clauses(clauses...).Take(&state.Conversation, "id = ?", conversationID).Error; err != nil {
		return nil, fmt.Errorf("load conversation %s: %w", conversationID, err)
	}
	return state, state.loadParticipants()
}

// lockState reads a conversation and blocks its other writers until tx ends. Sequence numbers
// therefore commit in order, and the participants cannot change after the access check.
func lockState(tx *gorm.DB, conversationID uuid.UUID) (*conversationState, error) {
	return loadState(tx, conversationID, clause.Locking{Strength: "NO KEY UPDATE"})
}

// checkParticipant returns ErrNotFound unless principal takes part in the conversation. It loads no other participant.
func (s *Service) checkParticipant(ctx context.Context, principal account.Principal, conversationID uuid.UUID) error {
	matches, err := listParticipants(s.db.WithContext(ctx).Where("user_id = ?", principal.UserID), conversationID)
	if err == nil && len(matches) == 0 {
		return fmt.Errorf("user %s is not in conversation %s: %w", principal.UserID, conversationID, apierror.ErrNotFound)
	}
	return err
}

// readConversation returns ErrNotFound unless principal takes part in the conversation.
func (s *Service) readConversation(ctx context.Context, principal account.Principal, conversationID uuid.UUID) (*conversationState, error) {
	state, err := loadState(s.db.WithContext(ctx), conversationID)
	if err != nil {
		return nil, err
	}
	return state, state.requireParticipant(principal.UserID)
}

// writeConversation runs write in a transaction that holds the conversation's lock, then publishes its events.
// It returns ErrNotFound unless principal takes part in the conversation.
func (s *Service) writeConversation(
	ctx context.Context, principal account.Principal, conversationID uuid.UUID, write func(*conversationState) error,
) error {
	return s.runTransaction(ctx, func(tx *gorm.DB) (*conversationState, error) {
		state, err := lockState(tx, conversationID)
		if err != nil {
			return nil, err
		}
		if err := state.requireParticipant(principal.UserID); err != nil {
			return nil, err
		}
		return state, write(state)
	})
}

// runTransaction publishes the events of the state that write returns, after the commit.
func (s *Service) runTransaction(ctx context.Context, write func(tx *gorm.DB) (*conversationState, error)) error {
	var state *conversationState
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		state, err = write(tx)
		return err
	})
	if err != nil {
		return err
	}
	s.publishAll(ctx, state.events)
	return nil
}

func listParticipants(db *gorm.DB, conversationIDs ...uuid.UUID) ([]participant, error) {
	var participants []participant
	err := db.Table("conversation_participants").
		Where("conversation_id IN ?", conversationIDs).Order("display_name, user_id").Find(&participants).Error
	if err != nil {
		return nil, fmt.Errorf("list participants: %w", err)
	}
	return participants, nil
}

func (c *conversationState) loadParticipants() (err error) {
	c.participants, err = listParticipants(c.tx, c.ID)
	return err
}

func (c *conversationState) findParticipant(userID uuid.UUID) (participant, bool) {
	index := slices.IndexFunc(c.participants, func(member participant) bool { return member.UserID == userID })
	if index < 0 {
		return participant{}, false
	}
	return c.participants[index], true
}

func (c *conversationState) requireParticipant(userID uuid.UUID) error {
	if _, found := c.findParticipant(userID); !found {
		return fmt.Errorf("user %s is not in conversation %s: %w", userID, c.ID, apierror.ErrNotFound)
	}
	return nil
}

// selectUserIDs returns the participants for which isSelected holds, never as a nil slice.
func (c *conversationState) selectUserIDs(isSelected func(participant) bool) []uuid.UUID {
	userIDs := []uuid.UUID{}
	for _, member := range c.participants {
		if isSelected(member) {
			userIDs = append(userIDs, member.UserID)
		}
	}
	return userIDs
}

// queueEvent addresses an event to every current participant.
func (c *conversationState) queueEvent(eventType string, data any) {
	c.queueEventFor(c.selectUserIDs(func(participant) bool { return true }), eventType, data)
}

func (c *conversationState) queueEventFor(userIDs []uuid.UUID, eventType string, data any) {
	c.events = append(c.events, event.Event{Type: eventType, CompanyID: c.CompanyID, UserIDs: userIDs, Data: data})
}

func (c *conversationState) queueConversationUpdate() {
	c.queueEvent(eventConversationUpdate, api.ConversationUpdateEvent{ConversationID: c.ID})
}

// appendMessage gives message the next sequence number and stores it. The conversation must be locked.
func (c *conversationState) appendMessage(message *Message) error {
	c.LastSequence++
	c.LastActivityAt = message.SentAt
	message.ConversationID = c.ID
	message.Sequence = c.LastSequence
	if err := c.tx.Omit(clause.Associations).Create(message).Error; err != nil {
		return fmt.Errorf("insert message %s: %w", message.ID, err)
	}
	if err := c.tx.Select("last_sequence", "last_activity_at").Updates(&c.Conversation).Error; err != nil {
		return fmt.Errorf("advance conversation %s: %w", c.ID, err)
	}
	c.queueEvent(eventMessageNew, message.toAPI())
	return nil
}

// appendEventMessage adds a line that the server writes, such as "Maya left".
func (s *Service) appendEventMessage(state *conversationState, eventType api.MessageEventType, body string) error {
	return state.appendMessage(&Message{
		ID: uuid.New(), Kind: api.MessageKindEvent, EventType: &eventType, Body: body, SentAt: s.now(),
	})
}
