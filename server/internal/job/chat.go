package job

import (
	"time"

	"nocturn/server/internal/attachment"
	"nocturn/server/internal/queue"
)

// NewAttachmentCleanupTask erases the files of deleted messages and the uploads that were never sent.
func NewAttachmentCleanupTask(attachments *attachment.Store) queue.Task {
	return queue.Task{Name: "delete_expired_attachments", Interval: time.Minute, Run: attachments.DeleteExpired}
}
