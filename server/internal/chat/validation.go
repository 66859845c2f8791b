package chat

import (
	"strings"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/attachment"
)

// validateCommand checks the rules between fields. The contract's schema holds the limits of each field.
func validateCommand(command api.MessageSendCommand) error {
	needsAttachment := command.Kind == api.MessageKindPhoto || command.Kind == api.MessageKindDocument || command.Kind == api.MessageKindVoice
	switch {
	case command.ID == uuid.Nil:
		return apierror.NewInvalid("id", "id must be a UUID that the client generates.")
	case command.Kind == api.MessageKindEvent:
		return apierror.NewInvalid("kind", "Only the server creates messages of kind event.")
	case command.Kind == api.MessageKindText && command.Body == "":
		return apierror.NewInvalid("body", "Write a message first.")
	case needsAttachment != (command.AttachmentID != nil):
		return apierror.NewInvalid("attachmentId", "Photos, documents and voice notes need attachmentId; other kinds take none.")
	case (command.Kind == api.MessageKindCard) != (command.CardRef != nil):
		return apierror.NewInvalid("cardRef", "Cards need cardRef; other kinds take none.")
	case command.Kind == api.MessageKindVoice && (command.Media == nil || command.Media.DurationMs == nil):
		return apierror.NewInvalid("media", "A voice note needs media.durationMs.")
	case command.CardRef != nil:
		return validateCardRef(*command.CardRef)
	}
	return nil
}

func validateCardRef(card api.CardRef) error {
	if card.Type == api.CardTypeIncident {
		if uuid.Validate(card.TargetID) != nil {
			return apierror.NewInvalid("cardRef", "targetId of an incident card must be a UUID.")
		}
		return nil
	}
	if card.TargetID == "" || strings.Trim(card.TargetID, "0123456789") != "" {
		return apierror.NewInvalid("cardRef", "targetId must be a numeric Zabbix id.")
	}
	if card.Type == api.CardTypeChart && (card.From == nil || card.To == nil || !card.From.Before(*card.To)) {
		return apierror.NewInvalid("cardRef", "A chart card needs from and to, with from before to.")
	}
	return nil
}

func validateAttachmentType(kind api.MessageKind, file attachment.Attachment) error {
	if kind == api.MessageKindPhoto && !file.IsPhoto() {
		return apierror.NewInvalid("attachmentId", "This file isn't a photo. Send it as a document.")
	}
	if kind == api.MessageKindVoice && !file.IsAudio() {
		return apierror.NewInvalid("attachmentId", "This file isn't a recording. Send it as a document.")
	}
	return nil
}
