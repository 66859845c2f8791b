package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// AuditEntry is one admin or security action. ActorName is nil for a command run on the server.
type AuditEntry struct {
	ID        int64
	ActorName *string
	Action    string
	Summary   string
	At        time.Time
}

// GetActorID returns the user's id, or NULL for a command run on the server.
func (p Principal) GetActorID() uuid.NullUUID {
	return uuid.NullUUID{UUID: p.UserID, Valid: p.UserID != uuid.Nil}
}

// RecordAudit adds an entry to the log of the actor's company. action is a stable code such as
// "server.added"; summary is the sentence that admins read, and must hold no secret. An actor with
// only a CompanyID stands for a command run on the server.
func RecordAudit(tx *gorm.DB, actor Principal, at time.Time, action, summary string) error {
	err := tx.Exec("INSERT INTO audit_entries (company_id, actor_id, action, summary, at) VALUES (?, ?, ?, ?, ?)",
		actor.CompanyID, actor.GetActorID(), action, summary, at).Error
	if err != nil {
		return fmt.Errorf("record audit entry %s: %w", action, err)
	}
	return nil
}

// ListAuditEntries returns one page of the company's log, newest first. nextCursor is nil on the last page.
func ListAuditEntries(ctx context.Context, db *gorm.DB, companyID uuid.UUID, limit int, cursor string) (entries []AuditEntry, nextCursor *string, err error) {
	query := db.WithContext(ctx).Select("audit_entries.*, users.display_name AS actor_name").
		Joins("LEFT JOIN users ON users.id = audit_entries.actor_id").
		Where("audit_entries.company_id = ?", companyID)
	if cursor != "" {
		var lastID int64
		if err := database.DecodeCursor(cursor, &lastID); err != nil {
			return nil, nil, err
		}
		query = query.Where("audit_entries.id < ?", lastID)
	}
	if err := query.Order("audit_entries.id DESC").Limit(limit + 1).Find(&entries).Error; err != nil {
		return nil, nil, fmt.Errorf("list audit entries of company %s: %w", companyID, err)
	}
	if len(entries) <= limit {
		return entries, nil, nil
	}
	return entries[:limit], new(database.EncodeCursor(entries[limit-1].ID)), nil
}
