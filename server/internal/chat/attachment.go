package chat

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/attachment"
)

// UploadAttachment stores a file that principal can then send to the conversation.
func (s *Service) UploadAttachment(
	ctx context.Context, principal account.Principal, conversationID uuid.UUID, fileName string, content io.Reader,
) (api.Attachment, error) {
	if err := s.checkParticipant(ctx, principal, conversationID); err != nil {
		return api.Attachment{}, err
	}
	stored, err := s.attachments.Save(ctx, attachment.Upload{
		ConversationID: conversationID, UploaderID: principal.UserID, FileName: fileName, Content: content,
	})
	return convertAttachment(stored), err
}

// OpenAttachment returns ErrNotFound unless the file belongs to a message that principal may read.
// The caller closes the file.
func (s *Service) OpenAttachment(ctx context.Context, principal account.Principal, attachmentID uuid.UUID) (attachment.Attachment, *os.File, error) {
	var stored attachment.Attachment
	if err := s.db.WithContext(ctx).Take(&stored, "id = ? AND expires_at IS NULL", attachmentID).Error; err != nil {
		return attachment.Attachment{}, nil, fmt.Errorf("load attachment %s: %w", attachmentID, err)
	}
	if err := s.checkParticipant(ctx, principal, stored.ConversationID); err != nil {
		return attachment.Attachment{}, nil, err
	}
	file, err := s.attachments.Open(attachmentID)
	return stored, file, err
}

func convertAttachment(stored attachment.Attachment) api.Attachment {
	return api.Attachment{ID: stored.ID, FileName: stored.FileName, ContentType: stored.ContentType, SizeBytes: stored.SizeBytes}
}
