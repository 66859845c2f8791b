package chat

import (
	"slices"

	"nocturn/server/api"
	"nocturn/server/internal/notification"
)

// enqueueNotifications notifies the recipient of a direct message, mentioned members, and everyone in a call-out.
// Muting silences only the first of these. It reports whether anyone is notified.
func (s *Service) enqueueNotifications(state *conversationState, message Message) (bool, error) {
	isDirect := state.Type == api.ConversationTypeDirect
	recipientIDs := state.selectUserIDs(func(member participant) bool {
		return !message.isSentBy(member.UserID) && (message.addresses(member) || (isDirect && !member.IsMuted))
	})
	if len(recipientIDs) == 0 {
		return false, nil
	}
	kind, title := notification.KindDirectMessage, message.SenderName
	if !isDirect {
		kind, title = notification.KindMention, message.SenderName+" in "+state.Title
	}
	if message.TeamCall {
		kind = notification.KindCallOut
	}
	return true, s.notifications.EnqueueChat(state.tx, notification.ChatMessage{
		Kind:           kind,
		ConversationID: state.ID,
		SourceID:       state.SourceID,
		RecipientIDs:   recipientIDs,
		Title:          title,
		Body:           describeMessage(message),
	})
}

// addresses reports whether the message mentions member or calls them out.
func (m Message) addresses(member participant) bool {
	return m.TeamCall || slices.Contains(m.Mentions, member.UserID)
}

// describeMessage names no card target, because a recipient may lack access to its source.
func describeMessage(message Message) string {
	switch {
	case message.Body != "":
		return message.Body
	case message.Kind == api.MessageKindPhoto:
		return "Sent a photo"
	case message.Kind == api.MessageKindVoice:
		return "Sent a voice note"
	case message.Kind == api.MessageKindDocument:
		return "Sent " + message.Attachment.FileName
	default:
		return "Shared a card"
	}
}
