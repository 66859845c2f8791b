package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/apierror"
)

const (
	maxSizeBytes = 25 << 20
	// unusedRetention is how long an upload waits for its message.
	unusedRetention = 7 * 24 * time.Hour
	sweepBatchSize  = 500
)

var (
	errTooLarge = apierror.New(http.StatusRequestEntityTooLarge, "too_large", "Files can be up to 25 MB.")
	errEmpty    = apierror.NewInvalid("body", "This file is empty.")
	errUnusable = apierror.NewInvalid("attachmentId", "The file is no longer available. Attach it again.")
)

// Store keeps file content in a directory that all replicas share, and its description in PostgreSQL.
type Store struct {
	db        *gorm.DB
	directory string
	now       func() time.Time
}

// NewStore creates directory if it is missing.
func NewStore(db *gorm.DB, directory string, now func() time.Time) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create ATTACHMENT_DIRECTORY %q: %w", directory, err)
	}
	return &Store{db: db, directory: directory, now: now}, nil
}

// Upload is an incoming file.
type Upload struct {
	ConversationID uuid.UUID
	UploaderID     uuid.UUID
	FileName       string
	Content        io.Reader
}

// Save streams upload to disk. The row is written first, so that DeleteExpired finds the remains of a crashed upload.
func (s *Store) Save(ctx context.Context, upload Upload) (Attachment, error) {
	attachment := Attachment{
		ID:             uuid.New(),
		ConversationID: upload.ConversationID,
		UploaderID:     upload.UploaderID,
		FileName:       sanitizeFileName(upload.FileName),
		ExpiresAt:      new(s.now().Add(unusedRetention)),
	}
	if err := s.db.WithContext(ctx).Create(&attachment).Error; err != nil {
		return Attachment{}, fmt.Errorf("insert attachment: %w", err)
	}
	if err := s.writeContent(&attachment, upload.Content); err != nil {
		return Attachment{}, errors.Join(err, s.deleteOne(context.WithoutCancel(ctx), attachment.ID))
	}
	if err := s.db.WithContext(ctx).Select("content_type", "size_bytes").Updates(&attachment).Error; err != nil {
		return Attachment{}, fmt.Errorf("complete attachment %s: %w", attachment.ID, err)
	}
	return attachment, nil
}

// writeContent sets attachment.SizeBytes and attachment.ContentType.
func (s *Store) writeContent(attachment *Attachment, content io.Reader) (err error) {
	file, err := os.OpenFile(s.getPath(attachment.ID), os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create file of attachment %s: %w", attachment.ID, err)
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	attachment.SizeBytes, err = io.Copy(file, io.LimitReader(content, maxSizeBytes+1))
	switch {
	case err != nil:
		return fmt.Errorf("write attachment %s: %w", attachment.ID, err)
	case attachment.SizeBytes > maxSizeBytes:
		return errTooLarge
	case attachment.SizeBytes == 0:
		return errEmpty
	}
	detectedType, err := mimetype.DetectReader(io.NewSectionReader(file, 0, attachment.SizeBytes))
	if err != nil {
		return fmt.Errorf("detect type of attachment %s: %w", attachment.ID, err)
	}
	attachment.ContentType, _, _ = strings.Cut(detectedType.String(), ";")
	return file.Sync()
}

// Open returns the content of an attachment. The caller closes it.
func (s *Store) Open(attachmentID uuid.UUID) (*os.File, error) {
	file, err := os.Open(s.getPath(attachmentID))
	if err != nil {
		return nil, fmt.Errorf("open attachment %s: %w", attachmentID, err)
	}
	return file, nil
}

// Claim keeps an unused upload of uploaderID to conversationID from expiring.
func (s *Store) Claim(tx *gorm.DB, attachmentID, conversationID, uploaderID uuid.UUID) (Attachment, error) {
	var attachment Attachment
	result := tx.Model(&attachment).Clauses(clause.Returning{}).
		Where("id = ? AND conversation_id = ? AND uploader_id = ?", attachmentID, conversationID, uploaderID).
		Where("expires_at > ? AND size_bytes > 0", s.now()).
		Update("expires_at", nil)
	if result.Error != nil {
		return Attachment{}, fmt.Errorf("claim attachment %s: %w", attachmentID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Attachment{}, errUnusable
	}
	return attachment, nil
}

// Expire hands an attachment that no message uses any more to DeleteExpired.
func (s *Store) Expire(tx *gorm.DB, attachmentID uuid.UUID) error {
	if err := tx.Model(&Attachment{ID: attachmentID}).Update("expires_at", s.now()).Error; err != nil {
		return fmt.Errorf("expire attachment %s: %w", attachmentID, err)
	}
	return nil
}

// DeleteExpired erases one batch of expired attachments.
func (s *Store) DeleteExpired(ctx context.Context) error {
	var attachmentIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&Attachment{}).
		Where("expires_at <= ?", s.now()).Limit(sweepBatchSize).Pluck("id", &attachmentIDs).Error
	if err != nil {
		return fmt.Errorf("list expired attachments: %w", err)
	}
	for _, attachmentID := range attachmentIDs {
		err = errors.Join(err, s.deleteOne(ctx, attachmentID))
	}
	return err
}

// deleteOne erases the file before its row, so that a failure leaves no file without a row.
func (s *Store) deleteOne(ctx context.Context, attachmentID uuid.UUID) error {
	if err := os.Remove(s.getPath(attachmentID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove file of attachment %s: %w", attachmentID, err)
	}
	if err := s.db.WithContext(ctx).Delete(&Attachment{ID: attachmentID}).Error; err != nil {
		return fmt.Errorf("delete attachment %s: %w", attachmentID, err)
	}
	return nil
}

func (s *Store) getPath(attachmentID uuid.UUID) string {
	return filepath.Join(s.directory, attachmentID.String())
}
