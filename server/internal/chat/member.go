package chat

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// AddMembers adds colleagues to a group or war room. They see its history, and none of it counts as unread.
func (s *Service) AddMembers(ctx context.Context, principal account.Principal, conversationID uuid.UUID, userIDs []uuid.UUID) (api.Conversation, error) {
	current, err := s.readConversation(ctx, principal, conversationID)
	if err != nil {
		return api.Conversation{}, err
	}
	if current.Type == api.ConversationTypeDirect {
		return api.Conversation{}, errDirectConversation
	}
	if err := s.checkInvitees(ctx, principal.CompanyID, userIDs, current.SourceID); err != nil {
		return api.Conversation{}, err
	}
	err = s.writeConversation(ctx, principal, conversationID, func(state *conversationState) error {
		previousUserIDs := state.selectUserIDs(func(participant) bool { return true })
		if err := state.insertMembers(userIDs); err != nil {
			return err
		}
		var addedNames []string
		for _, member := range state.participants {
			if !slices.Contains(previousUserIDs, member.UserID) {
				addedNames = append(addedNames, member.DisplayName)
			}
		}
		if len(addedNames) == 0 {
			return nil
		}
		state.queueConversationUpdate()
		return s.appendEventMessage(state, api.MessageEventTypeMembership, principal.DisplayName+" added "+strings.Join(addedNames, ", "))
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, principal, conversationID)
}

// RemoveMember takes userID out of a group or war room. Any participant may remove any other.
func (s *Service) RemoveMember(ctx context.Context, principal account.Principal, conversationID, userID uuid.UUID) error {
	return s.writeConversation(ctx, principal, conversationID, func(state *conversationState) error {
		if state.Type == api.ConversationTypeDirect {
			return errDirectConversation
		}
		member, found := state.findParticipant(userID)
		if !found {
			return nil
		}
		// Queued before the removal, so that the removed member's app also learns of it.
		state.queueConversationUpdate()
		if err := state.tx.Exec("DELETE FROM conversation_members WHERE conversation_id = ? AND user_id = ?", state.ID, userID).Error; err != nil {
			return fmt.Errorf("remove user %s from conversation %s: %w", userID, state.ID, err)
		}
		if err := state.loadParticipants(); err != nil {
			return err
		}
		body := principal.DisplayName + " removed " + member.DisplayName
		if userID == principal.UserID {
			body = member.DisplayName + " left"
		}
		return s.appendEventMessage(state, api.MessageEventTypeMembership, body)
	})
}

// checkInvitees requires each user to be an active member of the company who may view sourceID, if that is set.
func (s *Service) checkInvitees(ctx context.Context, companyID uuid.UUID, userIDs []uuid.UUID, sourceID *uuid.UUID) error {
	colleagues, err := account.ListPrincipals(ctx, s.db.Where("users.id = ANY(?)", database.Array[uuid.UUID](userIDs)), companyID)
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		index := slices.IndexFunc(colleagues, func(colleague account.Principal) bool { return colleague.UserID == userID })
		if index < 0 {
			return apierror.NewInvalid("memberIds", "One of these people is not a member of your company.")
		}
		if sourceID != nil && !colleagues[index].HasForSource(account.PermissionView, *sourceID) {
			return apierror.NewInvalid("memberIds", colleagues[index].DisplayName+" doesn't have access to this incident.")
		}
	}
	return nil
}

// insertMembers skips existing members and reloads the participants.
func (c *conversationState) insertMembers(userIDs database.Array[uuid.UUID]) error {
	err := c.tx.Exec(`
		INSERT INTO conversation_members (conversation_id, user_id, joined_sequence, delivered_sequence, read_sequence)
		SELECT id, user_id, last_sequence, last_sequence, last_sequence
		FROM conversations, unnest(?::uuid[]) AS user_id WHERE id = ?
		ON CONFLICT DO NOTHING`, userIDs, c.ID).Error
	if err != nil {
		return fmt.Errorf("add members to conversation %s: %w", c.ID, err)
	}
	return c.loadParticipants()
}
