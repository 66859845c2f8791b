package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

// DeliveryLog is one page of an incident's notifications, oldest first.
type DeliveryLog struct {
	Items      []Notification
	NextCursor *string
	DeliveryTotals
	// NotAlertedReason is nil when the reader was notified or is about to be.
	NotAlertedReason *NotAlertedReason
}

// DeliveryTotals covers every page of a DeliveryLog.
type DeliveryTotals struct {
	NotifiedUserCount int
	IsReaderNotified  bool
	IsReaderMuted     bool
	NextFollowUpAt    *time.Time
}

// GetDeliveryLog returns the log of an incident that principal may view. cursor is "" for the first page.
func (s *Service) GetDeliveryLog(ctx context.Context, principal account.Principal, incidentID uuid.UUID, limit int, cursor string) (DeliveryLog, error) {
	target, err := incident.Load(ctx, s.dependencies.DB, principal, incidentID)
	if err != nil {
		return DeliveryLog{}, err
	}
	var log DeliveryLog
	if log.Items, log.NextCursor, err = listDeliveries(s.getDB(ctx), incidentID, limit, cursor); err != nil {
		return DeliveryLog{}, err
	}
	if log.DeliveryTotals, err = loadDeliveryTotals(s.getDB(ctx), target, principal.UserID); err != nil {
		return DeliveryLog{}, err
	}
	if !log.IsReaderNotified {
		log.NotAlertedReason, err = s.explainNotAlerted(ctx, principal, target, log.IsReaderMuted)
	}
	return log, err
}

func listDeliveries(db *gorm.DB, incidentID uuid.UUID, limit int, cursor string) (items []Notification, nextCursor *string, err error) {
	var afterPosition int64
	if cursor != "" {
		if err := database.DecodeCursor(cursor, &afterPosition); err != nil {
			return nil, nil, err
		}
	}
	err = db.Select("notifications.*, users.display_name AS user_name").Joins("JOIN users ON users.id = user_id").
		Where("incident_id = ? AND position > ?", incidentID, afterPosition).Order("position").Limit(limit + 1).Find(&items).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list notifications of incident %s: %w", incidentID, err)
	}
	if len(items) <= limit {
		return items, nil, nil
	}
	return items[:limit], new(database.EncodeCursor(items[limit-1].Position)), nil
}

func loadDeliveryTotals(db *gorm.DB, target *incident.Incident, readerID uuid.UUID) (DeliveryTotals, error) {
	var totals DeliveryTotals
	err := db.Raw(`
		SELECT count(DISTINCT user_id) FILTER (WHERE status = 'bundled' OR coalesce(pushed_at, mailed_at) IS NOT NULL) AS notified_user_count,
			count(*) FILTER (WHERE user_id = ? AND (status = 'pending' OR dispatched_at IS NOT NULL)) > 0 AS is_reader_notified,
			count(*) FILTER (WHERE user_id = ? AND status = 'muted') > 0 AS is_reader_muted,
			(SELECT min(due_at) FROM follow_ups WHERE incident_id = ? AND ?) AS next_follow_up_at
		FROM notifications WHERE incident_id = ?`, readerID, readerID, target.ID, isUnanswered(target), target.ID).Scan(&totals).Error
	if err != nil {
		return DeliveryTotals{}, fmt.Errorf("count notifications of incident %s: %w", target.ID, err)
	}
	return totals, nil
}
