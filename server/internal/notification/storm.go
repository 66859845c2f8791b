package notification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/push"
)

const (
	stormThreshold = 5
	stormWindow    = time.Minute
)

// recentActivity describes one user's incident notifications within stormWindow, bundled ones included.
type recentActivity struct {
	NotificationCount int
	HighestUrgency    push.Urgency
}

// bundleStorm moves those of rows that belong to a storm into a summary, and returns the others.
// The caller holds the user's lock.
func bundleStorm(tx *gorm.DB, userID uuid.UUID, rows []*Notification, now time.Time) (individual []*Notification, err error) {
	if !slices.ContainsFunc(rows, func(row *Notification) bool { return row.IsBundleable }) {
		return rows, nil
	}
	activity, err := loadRecentActivity(tx, userID, now)
	if err != nil {
		return nil, err
	}

	var bundled []*Notification
	for _, row := range rows {
		isNewAlert := row.IncidentID != nil && row.DispatchedAt == nil
		if isNewAlert && row.IsBundleable && activity.isStormAt(row.Urgency) {
			bundled = append(bundled, row)
			continue
		}
		if isNewAlert {
			activity.recordSend(row.Urgency)
		}
		individual = append(individual, row)
	}
	return individual, addToSummary(tx, userID, bundled, now)
}

func (a *recentActivity) isStormAt(urgency push.Urgency) bool {
	return a.NotificationCount >= stormThreshold && !urgency.Exceeds(a.HighestUrgency)
}

func (a *recentActivity) recordSend(urgency push.Urgency) {
	a.NotificationCount++
	if urgency.Exceeds(a.HighestUrgency) {
		a.HighestUrgency = urgency
	}
}

func loadRecentActivity(tx *gorm.DB, userID uuid.UUID, now time.Time) (recentActivity, error) {
	var activity recentActivity
	err := tx.Raw(`
		SELECT count(*) AS notification_count, coalesce(max(urgency)::text, '') AS highest_urgency
		FROM notifications WHERE user_id = ? AND dispatched_at > ? AND incident_id IS NOT NULL`,
		userID, now.Add(-stormWindow)).Scan(&activity).Error
	if err != nil {
		return recentActivity{}, fmt.Errorf("count recent notifications of user %s: %w", userID, err)
	}
	return activity, nil
}

// addToSummary adds rows, most urgent first, to the user's summary that is not yet due, which it
// creates if there is none. A summary has the urgency and tone of its most urgent member.
func addToSummary(tx *gorm.DB, userID uuid.UUID, rows []*Notification, now time.Time) error {
	if len(rows) == 0 {
		return nil
	}
	var summaryIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE notifications SET urgency = greatest(urgency, ?), tone = CASE WHEN urgency < ? THEN ? ELSE tone END
		WHERE user_id = ? AND status = 'pending' AND due_at > ? AND kind = 'storm_summary' AND dispatched_at IS NULL
		RETURNING id`, rows[0].Urgency, rows[0].Urgency, rows[0].Tone, userID, now).Scan(&summaryIDs).Error
	if err != nil {
		return fmt.Errorf("update storm summary of user %s: %w", userID, err)
	}
	if len(summaryIDs) == 0 {
		summary := newDraft(userID, KindStormSummary, rows[0].Urgency)
		summary.Tone = rows[0].Tone
		if err := insertDrafts(tx, []Draft{summary}, now, now.Add(stormWindow)); err != nil {
			return err
		}
		summaryIDs = append(summaryIDs, summary.ID)
	}
	return updateNotifications(tx, listIDs(rows), map[string]any{"status": StatusBundled, "summary_id": summaryIDs[0], "dispatched_at": now})
}

// summaryCounts describes the members of a storm summary.
type summaryCounts struct {
	OpenedCount     int
	RepeatedCount   int
	ResolvedCount   int
	HighestSeverity int
}

func countSummaryMembers(db *gorm.DB, summaryID uuid.UUID) (summaryCounts, error) {
	var counts summaryCounts
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE kind = 'incident') AS opened_count,
			count(*) FILTER (WHERE kind NOT IN ('incident', 'resolution')) AS repeated_count,
			count(*) FILTER (WHERE kind = 'resolution') AS resolved_count,
			coalesce(max(severity), 0) AS highest_severity
		FROM notifications JOIN incidents ON incidents.id = incident_id WHERE summary_id = ?`, summaryID).Scan(&counts).Error
	if err != nil {
		return summaryCounts{}, fmt.Errorf("count members of storm summary %s: %w", summaryID, err)
	}
	return counts, nil
}
