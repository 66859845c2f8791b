package chat

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var errDirectConversation = apierror.NewInvalid("", "A one-to-one conversation has no name or members to change.")

// CreateConversation creates a group, or returns the pair's only direct conversation.
func (s *Service) CreateConversation(ctx context.Context, principal account.Principal, input api.ConversationInput) (api.Conversation, error) {
	otherUserIDs := slices.DeleteFunc(slices.Clone(input.MemberIds), func(userID uuid.UUID) bool { return userID == principal.UserID })
	if len(otherUserIDs) == 0 {
		return api.Conversation{}, apierror.NewInvalid("memberIds", "Choose at least one colleague.")
	}
	if err := s.checkInvitees(ctx, principal.CompanyID, otherUserIDs, nil); err != nil {
		return api.Conversation{}, err
	}
	var state *conversationState
	err := s.runTransaction(ctx, func(tx *gorm.DB) (_ *conversationState, err error) {
		switch input.Type {
		case api.ConversationTypeDirect:
			state, err = s.openDirectConversation(tx, principal, otherUserIDs)
		case api.ConversationTypeGroup:
			state, err = s.createGroup(tx, principal, input.Title, otherUserIDs)
		default:
			err = apierror.NewInvalid("type", "Open a war room from its incident.")
		}
		return state, err
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, principal, state.ID)
}

func (s *Service) openDirectConversation(tx *gorm.DB, principal account.Principal, otherUserIDs []uuid.UUID) (*conversationState, error) {
	if len(otherUserIDs) != 1 {
		return nil, apierror.NewInvalid("memberIds", "A one-to-one conversation takes exactly one colleague.")
	}
	conversation := s.newConversation(principal, api.ConversationTypeDirect, "")
	conversation.DirectUserIDs = []uuid.UUID{principal.UserID, otherUserIDs[0]}
	slices.SortFunc(conversation.DirectUserIDs, func(left, right uuid.UUID) int { return bytes.Compare(left[:], right[:]) })
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&conversation).Error; err != nil {
		return nil, fmt.Errorf("insert direct conversation: %w", err)
	}
	state := &conversationState{tx: tx}
	if err := tx.Take(&state.Conversation, "type = 'direct' AND direct_user_ids = ?", conversation.DirectUserIDs).Error; err != nil {
		return nil, fmt.Errorf("load direct conversation: %w", err)
	}
	return state, state.insertMembers(conversation.DirectUserIDs)
}

func (s *Service) createGroup(tx *gorm.DB, principal account.Principal, title string, otherUserIDs []uuid.UUID) (*conversationState, error) {
	normalizedTitle, err := account.ParseName("title", title)
	if err != nil {
		return nil, err
	}
	conversation := s.newConversation(principal, api.ConversationTypeGroup, normalizedTitle)
	state, err := insertConversation(tx, conversation, append(otherUserIDs, principal.UserID))
	if err != nil {
		return nil, err
	}
	return state, s.appendEventMessage(state, api.MessageEventTypeMembership, principal.DisplayName+" created the group")
}

func (s *Service) newConversation(principal account.Principal, conversationType api.ConversationType, title string) Conversation {
	return Conversation{ID: uuid.New(), CompanyID: principal.CompanyID, Type: conversationType, Title: title, LastActivityAt: s.now()}
}

func insertConversation(tx *gorm.DB, conversation Conversation, memberIDs []uuid.UUID) (*conversationState, error) {
	if err := tx.Create(&conversation).Error; err != nil {
		return nil, fmt.Errorf("insert %s conversation: %w", conversation.Type, err)
	}
	state := &conversationState{Conversation: conversation, tx: tx}
	return state, state.insertMembers(memberIDs)
}

// UpdateConversation renames the conversation for everyone, or mutes it for principal.
func (s *Service) UpdateConversation(
	ctx context.Context, principal account.Principal, conversationID uuid.UUID, patch api.ConversationPatch,
) (api.Conversation, error) {
	err := s.writeConversation(ctx, principal, conversationID, func(state *conversationState) error {
		if patch.Muted != nil {
			if err := state.setMuted(principal.UserID, *patch.Muted); err != nil {
				return err
			}
		}
		if patch.Title != nil {
			return s.renameConversation(state, principal, *patch.Title)
		}
		return nil
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, principal, conversationID)
}

func (c *conversationState) setMuted(userID uuid.UUID, isMuted bool) error {
	err := c.tx.Exec("UPDATE conversation_members SET is_muted = ? WHERE conversation_id = ? AND user_id = ?", isMuted, c.ID, userID).Error
	if err != nil {
		return fmt.Errorf("set mute of conversation %s: %w", c.ID, err)
	}
	c.queueEventFor([]uuid.UUID{userID}, eventConversationUpdate, api.ConversationUpdateEvent{ConversationID: c.ID})
	return nil
}

func (s *Service) renameConversation(state *conversationState, principal account.Principal, title string) error {
	if state.Type == api.ConversationTypeDirect {
		return errDirectConversation
	}
	normalizedTitle, err := account.ParseName("title", title)
	if err != nil || normalizedTitle == state.Title {
		return err
	}
	if err := state.tx.Model(&state.Conversation).Update("title", normalizedTitle).Error; err != nil {
		return fmt.Errorf("rename conversation %s: %w", state.ID, err)
	}
	state.queueConversationUpdate()
	return s.appendEventMessage(state, api.MessageEventTypeRenamed, fmt.Sprintf("%s changed the name to “%s”", principal.DisplayName, normalizedTitle))
}
