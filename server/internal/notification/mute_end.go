package notification

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// alertHistory is the most urgent of a user's notifications of one incident, with facts about all of them.
type alertHistory struct {
	Notification
	LastPosition int64
	// HasUnpushed is true while a pending notification has reached no device.
	HasUnpushed bool
}

// endDueMute deletes one ended mute and notifies its user, once, of each incident that it covered,
// that had or would have alerted them, and that is still unanswered.
func (s *Service) endDueMute(tx *gorm.DB) (hasWorked bool, err error) {
	var ended []Mute
	err = tx.Raw(`
		DELETE FROM mutes WHERE id = (SELECT id FROM mutes WHERE ends_at <= ? LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, s.getTime()).Scan(&ended).Error
	if err != nil {
		return false, fmt.Errorf("claim ended mute: %w", err)
	}
	if len(ended) == 0 {
		return false, nil
	}
	// Without the lock, a concurrent delivery could mark a row as muted after it is read here.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", getUserLockKey(ended[0].UserID)).Error; err != nil {
		return false, fmt.Errorf("lock notifications of user %s: %w", ended[0].UserID, err)
	}
	histories, err := listUnmutedHistories(tx, ended[0])
	if err != nil {
		return false, err
	}
	return true, s.notifyOfMuteEnd(tx, histories)
}

// listUnmutedHistories returns the unanswered incidents that ended covered and no other mute covers.
func listUnmutedHistories(tx *gorm.DB, ended Mute) ([]alertHistory, error) {
	var histories []alertHistory
	err := tx.Raw(`
		SELECT DISTINCT ON (incident_id) notifications.*, max(position) OVER siblings AS last_position,
			bool_or(notifications.status = 'pending' AND pushed_at IS NULL) OVER siblings AS has_unpushed
		FROM incidents JOIN notifications ON incident_id = incidents.id
		WHERE incidents.source_id = ? AND incidents.status = 'problem' AND user_id = ?
		WINDOW siblings AS (PARTITION BY incident_id)
		ORDER BY incident_id, urgency DESC, position`, ended.SourceID, ended.UserID).Scan(&histories).Error
	if err != nil {
		return nil, fmt.Errorf("list open alerts of user %s: %w", ended.UserID, err)
	}
	incidents, err := loadIncidents(tx, histories, func(history alertHistory) *uuid.UUID { return history.IncidentID })
	if err != nil {
		return nil, err
	}
	remainingMutes, err := listMutes(tx, ended.UserID)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(histories, func(history alertHistory) bool {
		target, exists := incidents[*history.IncidentID]
		return !exists || !isUnanswered(target) || !ended.coversIncident(target) || isMuted(remainingMutes, target)
	}), nil
}

// notifyOfMuteEnd releases a notification that the mute withheld, or else repeats the one that was sent.
func (s *Service) notifyOfMuteEnd(tx *gorm.DB, histories []alertHistory) error {
	var releasedIDs database.Array[uuid.UUID]
	var drafts []Draft
	for _, history := range histories {
		switch {
		case history.HasUnpushed:
		case history.Status == StatusMuted && history.DispatchedAt == nil:
			releasedIDs = append(releasedIDs, history.ID)
		default:
			draft := history.Draft
			draft.ID, draft.Kind, draft.Sequence = uuid.New(), KindMuteEnd, history.LastPosition
			drafts = append(drafts, draft)
		}
	}
	if err := updateNotifications(tx, releasedIDs, map[string]any{"status": StatusPending, "created_at": s.getTime()}); err != nil {
		return err
	}
	return s.enqueueDrafts(tx, drafts...)
}
