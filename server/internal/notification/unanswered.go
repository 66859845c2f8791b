package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// maxBadgeCount bounds the cost of the count during a storm.
const maxBadgeCount = 99

// hasLongHistorySQL is true when a user has more notifications than half of the company's unanswered
// incidents. From there, a lookup per incident costs less than one per notification.
// The order selects an index scan, which stops at the offset.
const hasLongHistorySQL = `
	SELECT EXISTS (
		SELECT FROM notifications WHERE user_id = ? AND dispatched_at IS NOT NULL ORDER BY dispatched_at
		OFFSET (SELECT coalesce(sum(incident_count), 0) / 2 FROM incident_count_deltas
			WHERE company_id = ? AND status = 'problem' AND NOT acknowledged))`

// Unanswered tells a phone what to show on the app's icon and which notifications to clear.
type Unanswered struct {
	Count               int
	AnsweredIncidentIDs []uuid.UUID
}

// GetUnanswered counts the unanswered incidents that alerted principal, and returns those of
// shownIncidentIDs that are answered or that principal may not view.
func (s *Service) GetUnanswered(ctx context.Context, principal account.Principal, shownIncidentIDs []uuid.UUID) (Unanswered, error) {
	count, err := s.countUnanswered(ctx, principal)
	if err != nil {
		return Unanswered{}, err
	}
	var unansweredIDs []uuid.UUID
	err = s.selectUnanswered(s.getDB(ctx), principal).
		Where("incidents.id = ANY(?)", database.Array[uuid.UUID](shownIncidentIDs)).Pluck("incidents.id", &unansweredIDs).Error
	if err != nil {
		return Unanswered{}, fmt.Errorf("list unanswered incidents of user %s: %w", principal.UserID, err)
	}
	answeredIDs := slices.DeleteFunc(append([]uuid.UUID{}, shownIncidentIDs...), func(id uuid.UUID) bool {
		return slices.Contains(unansweredIDs, id)
	})
	return Unanswered{Count: count, AnsweredIncidentIDs: answeredIDs}, nil
}

func (s *Service) countUnanswered(ctx context.Context, principal account.Principal) (int, error) {
	alerted, err := s.selectAlerted(ctx, principal)
	if err != nil {
		return 0, err
	}
	var count int64
	if err := s.getDB(ctx).Table("(?) AS alerted", alerted.Select("1").Limit(maxBadgeCount)).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count unanswered incidents of user %s: %w", principal.UserID, err)
	}
	return int(count), nil
}

// selectAlerted queries the unanswered incidents that alerted principal. It chooses whether to start from
// the incidents or the notifications, because a cached plan assumes the history of an average user.
func (s *Service) selectAlerted(ctx context.Context, principal account.Principal) (*gorm.DB, error) {
	var hasLongHistory bool
	if err := s.getDB(ctx).Raw(hasLongHistorySQL, principal.UserID, principal.CompanyID).Scan(&hasLongHistory).Error; err != nil {
		return nil, fmt.Errorf("measure the notification history of user %s: %w", principal.UserID, err)
	}
	unanswered := s.selectUnanswered(s.getDB(ctx), principal)
	if !hasLongHistory {
		// OFFSET 0 hides the other conditions, for which the planner could scan every open incident.
		return unanswered.Table(`(
			SELECT * FROM incidents WHERE id = ANY(ARRAY(
				SELECT incident_id FROM notifications WHERE user_id = ? AND dispatched_at IS NOT NULL)) OFFSET 0) AS incidents`, principal.UserID), nil
	}
	// The aggregate prevents a join, and the order selects a scan of incidents_open_order that a limit stops.
	return unanswered.Order("severity DESC, started_at DESC").
		Where("(SELECT count(dispatched_at) > 0 FROM notifications WHERE incident_id = incidents.id AND user_id = ?)", principal.UserID), nil
}
