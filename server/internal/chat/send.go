package chat

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var errMessageIDInUse = apierror.New(http.StatusConflict, "message_id_in_use", "This message couldn't be sent. Write it again.")

// SendMessage stores a message and signals it to the participants. A replay of command.ID returns the stored message.
func (s *Service) SendMessage(ctx context.Context, principal account.Principal, command api.MessageSendCommand) (api.Message, error) {
	command.Body = strings.TrimSpace(command.Body)
	if err := validateCommand(command); err != nil {
		return api.Message{}, err
	}
	var message Message
	var hasNotifications bool
	err := s.writeConversation(ctx, principal, command.ConversationID, func(state *conversationState) (err error) {
		message, err = loadMessage(state.tx, command.ID)
		if err == nil && (!message.isSentBy(principal.UserID) || message.ConversationID != state.ID) {
			return errMessageIDInUse
		}
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if message, err = s.buildMessage(state, principal, command); err != nil {
			return err
		}
		if err := state.appendMessage(&message); err != nil {
			return err
		}
		hasNotifications, err = s.enqueueNotifications(state, message)
		return err
	})
	if err != nil {
		return api.Message{}, err
	}
	if hasNotifications {
		s.notifications.SignalDelivery()
	}
	return message.toAPI(), nil
}

func (s *Service) buildMessage(state *conversationState, principal account.Principal, command api.MessageSendCommand) (Message, error) {
	if err := checkSendPermissions(principal, command); err != nil {
		return Message{}, err
	}
	sender, _ := state.findParticipant(principal.UserID)
	message := Message{
		ID:         command.ID,
		SenderID:   &sender.UserID,
		SenderName: sender.DisplayName,
		Kind:       command.Kind,
		Body:       command.Body,
		Media:      command.Media,
		CardRef:    command.CardRef,
		CardLabel:  command.CardLabel,
		TeamCall:   command.TeamCall,
		SentAt:     s.now(),
		Mentions: state.selectUserIDs(func(member participant) bool {
			return member.UserID != sender.UserID && slices.Contains(command.Mentions, member.UserID)
		}),
	}
	if command.AttachmentID == nil {
		return message, nil
	}
	file, err := s.attachments.Claim(state.tx, *command.AttachmentID, state.ID, sender.UserID)
	if err != nil {
		return Message{}, err
	}
	message.AttachmentID, message.Attachment = &file.ID, &file
	return message, validateAttachmentType(command.Kind, file)
}

func checkSendPermissions(principal account.Principal, command api.MessageSendCommand) error {
	if command.TeamCall && !principal.Has(account.PermissionCallTeam) {
		return apierror.New(http.StatusForbidden, "forbidden", "You don't have permission to call out the team.")
	}
	if command.CardRef != nil && !principal.HasForSource(account.PermissionView, command.CardRef.SourceID) {
		return fmt.Errorf("share a card of source %s: %w", command.CardRef.SourceID, apierror.ErrForbidden)
	}
	return nil
}
