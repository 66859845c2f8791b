package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// maxBadgeCount bounds the cost of the count during a storm.
const maxBadgeCount = 99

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
	alerted := s.selectUnanswered(s.getDB(ctx), principal).Select("1").Limit(maxBadgeCount).Where(`EXISTS (
		SELECT FROM notifications WHERE incident_id = incidents.id AND user_id = ? AND dispatched_at IS NOT NULL)`, principal.UserID)
	var count int64
	if err := s.getDB(ctx).Table("(?) AS alerted", alerted).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count unanswered incidents of user %s: %w", principal.UserID, err)
	}
	return int(count), nil
}
