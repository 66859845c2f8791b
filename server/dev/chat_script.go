package main

import (
	"bytes"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/dev/demomedia"
	"nocturn/server/internal/account"
	"nocturn/server/internal/chat"
	"nocturn/server/internal/incident"
)

// chatScript plays conversations through the chat service, one at a time. Each step is dated age ago.
type chatScript struct {
	ctx       context.Context
	db        *gorm.DB
	service   *chat.Service
	startedAt time.Time

	conversationID, lastMessageID uuid.UUID
	errs                          []error
}

func (e *environment) newChatScript(ctx context.Context) *chatScript {
	return &chatScript{ctx: ctx, db: e.app.DB().WithContext(ctx), service: e.app.Services().Chat, startedAt: e.clock.Now()}
}

func (s *chatScript) recordError(err error) {
	s.errs = append(s.errs, err)
}

func (s *chatScript) getError() error {
	return errors.Join(s.errs...)
}

// backdate moves the rows of the last step into the past.
func (s *chatScript) backdate(age time.Duration) {
	at := s.startedAt.Add(-age)
	s.recordError(s.db.Exec(`
		WITH dated_messages AS (UPDATE messages SET sent_at = ? WHERE sent_at >= ?),
			dated_receipts AS (UPDATE receipts SET at = ? WHERE at >= ?)
		UPDATE conversations SET last_activity_at = ? WHERE last_activity_at >= ?`,
		at, s.startedAt, at, s.startedAt, at, s.startedAt).Error)
}

func listUserIDs(users []account.Principal) (userIDs []uuid.UUID) {
	for _, user := range users {
		userIDs = append(userIDs, user.UserID)
	}
	return userIDs
}

// startConversation starts a group, or a direct conversation when title is empty.
func (s *chatScript) startConversation(age time.Duration, title string, creator account.Principal, members ...account.Principal) {
	input := api.ConversationInput{Type: api.ConversationTypeGroup, Title: title, MemberIds: listUserIDs(members)}
	if title == "" {
		input.Type = api.ConversationTypeDirect
	}
	conversation, err := s.service.CreateConversation(s.ctx, creator, input)
	s.recordError(err)
	s.conversationID = conversation.ID
	s.backdate(age)
}

// findIncident returns the newest incident on hostName whose name contains text.
func (s *chatScript) findIncident(hostName, text string) (found incident.Incident) {
	s.recordError(s.db.Where("? = ANY(host_names) AND strpos(name, ?) > 0", hostName, text).Order("started_at DESC").Take(&found).Error)
	return found
}

func (s *chatScript) openWarRoom(age time.Duration, target incident.Incident, title string, opener account.Principal, members ...account.Principal) {
	conversation, err := s.service.OpenWarRoom(s.ctx, opener, target.ID)
	s.recordError(err)
	s.conversationID = conversation.ID
	_, err = s.service.AddMembers(s.ctx, opener, conversation.ID, listUserIDs(members))
	s.recordError(err)
	_, err = s.service.UpdateConversation(s.ctx, opener, conversation.ID, api.ConversationPatch{Title: &title})
	s.recordError(err)
	s.backdate(age)
}

func (s *chatScript) sendMessage(age time.Duration, sender account.Principal, command api.MessageSendCommand) {
	command.ID, command.ConversationID = uuid.New(), s.conversationID
	_, err := s.service.SendMessage(s.ctx, sender, command)
	s.recordError(err)
	s.lastMessageID = command.ID
	s.sendReceipts(age, api.ReceiptStateRead, sender)
}

func (s *chatScript) sendText(age time.Duration, sender account.Principal, body string) {
	s.sendMessage(age, sender, api.MessageSendCommand{Kind: api.MessageKindText, Body: body})
}

func (s *chatScript) sendCard(age time.Duration, sender account.Principal, label string, card api.CardRef) {
	s.sendMessage(age, sender, api.MessageSendCommand{Kind: api.MessageKindCard, CardRef: &card, CardLabel: label})
}

func (s *chatScript) sendFile(age time.Duration, sender account.Principal, fileName string, content []byte, command api.MessageSendCommand) {
	uploaded, err := s.service.UploadAttachment(s.ctx, sender, s.conversationID, fileName, bytes.NewReader(content))
	s.recordError(err)
	command.AttachmentID = &uploaded.ID
	s.sendMessage(age, sender, command)
}

func (s *chatScript) sendVoiceNote(age time.Duration, sender account.Principal, duration time.Duration) {
	content, waveform := demomedia.SynthesizeVoiceNote(duration)
	media := &api.MediaDetails{DurationMs: new(int(duration.Milliseconds())), Waveform: &waveform}
	s.sendFile(age, sender, "Voice note.wav", content, api.MessageSendCommand{Kind: api.MessageKindVoice, Media: media})
}

// sendReceipts records a receipt of the last message for each user.
func (s *chatScript) sendReceipts(age time.Duration, state api.ReceiptState, users ...account.Principal) {
	for _, user := range users {
		s.recordError(s.service.RecordReceipt(s.ctx, user, s.lastMessageID, state))
	}
	s.backdate(age)
}
