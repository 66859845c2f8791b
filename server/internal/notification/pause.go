package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// recordPauses stores the start of each pause of listenerID. It replaces an earlier start, whose pause
// may have ended without a sweep, and the row lock makes a concurrent sweep wait for this pause.
func recordPauses(tx *gorm.DB, listenerID uuid.UUID, now time.Time) error {
	err := tx.Exec(`
		INSERT INTO listener_pauses (listener_id, user_id)
		SELECT listener_id, user_id FROM listener_subscriptions WHERE listener_id = ? AND paused_until > ?
		ON CONFLICT (listener_id, user_id) DO UPDATE SET notification_position = excluded.notification_position`, listenerID, now).Error
	if err != nil {
		return fmt.Errorf("record pauses of listener %s: %w", listenerID, err)
	}
	return nil
}

// endDuePauses deletes the pauses that have ended, and stores a due match for each open incident
// that had notified their user before they began.
func endDuePauses(tx *gorm.DB, now time.Time) error {
	err := tx.Exec(`
		WITH ended AS (
			DELETE FROM listener_pauses AS pauses USING listener_subscriptions AS subscriptions
			WHERE (pauses.listener_id, pauses.user_id) = (subscriptions.listener_id, subscriptions.user_id)
				AND (paused_until IS NULL OR paused_until <= ?)
			RETURNING pauses.*, is_enabled, paused_until)
		INSERT INTO deferred_matches (incident_id, listener_id, user_id, due_at, is_repeat)
		SELECT DISTINCT incident_id, listener_id, user_id, coalesce(paused_until, ?), true
		FROM ended JOIN notifications USING (user_id) JOIN incidents ON incidents.id = incident_id
		WHERE is_enabled AND position < notification_position AND dispatched_at IS NOT NULL AND incidents.status = 'problem'
		ON CONFLICT (incident_id, listener_id, user_id) DO UPDATE SET is_repeat = true`, now, now).Error
	if err != nil {
		return fmt.Errorf("end the pauses that are due at %s: %w", now, err)
	}
	return nil
}
