package notification

import (
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/push"
)

const (
	claimBatchSize = 500
	// leaseDuration is the time after which the rows of a crashed replica are claimed again.
	// It exceeds sendTimeBudget plus the timeouts of one push and one e-mail.
	leaseDuration = time.Minute
)

// claim holds the due notifications of one user, and what is needed to decide on them.
type claim struct {
	// recipient is the zero Principal for a removed member or a suspended company.
	recipient account.Principal
	incidents map[uuid.UUID]*incident.Incident
	mutes     []Mute
	dueCount  int
	// leased holds the notifications to send.
	leased []*Notification
}

// whereDue keeps the pending notifications that are due at now and that no replica is sending.
func whereDue(now time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("status = 'pending' AND due_at <= ? AND (leased_until IS NULL OR leased_until <= ?)", now, now)
	}
}

// getUserLockKey returns the advisory lock that serializes decisions on one user's notifications.
func getUserLockKey(userID uuid.UUID) int64 {
	return int64(binary.BigEndian.Uint64(userID[8:]) >> 1)
}

// claimDue withholds, bundles or leases each due notification of userID. The claim is empty while
// another transaction holds the user's lock.
func claimDue(tx *gorm.DB, userID uuid.UUID, now time.Time) (*claim, error) {
	due, err := lockDue(tx, userID, now)
	if err != nil || len(due) == 0 {
		return &claim{}, err
	}
	result, err := loadClaim(tx, userID, due)
	if err != nil {
		return nil, err
	}
	deliverable, err := result.withholdUndeliverable(tx, due)
	if err != nil {
		return nil, err
	}
	if deliverable, err = result.demoteResolved(tx, deliverable); err != nil {
		return nil, err
	}
	if result.leased, err = bundleStorm(tx, userID, deliverable, now); err != nil {
		return nil, err
	}
	return result, updateNotifications(tx, listIDs(result.leased), map[string]any{
		"leased_until":  now.Add(leaseDuration),
		"dispatched_at": gorm.Expr("coalesce(dispatched_at, ?)", now),
	})
}

func lockDue(tx *gorm.DB, userID uuid.UUID, now time.Time) ([]*Notification, error) {
	var isLocked bool
	if err := tx.Raw("SELECT pg_try_advisory_xact_lock(?)", getUserLockKey(userID)).Row().Scan(&isLocked); err != nil {
		return nil, fmt.Errorf("lock notifications of user %s: %w", userID, err)
	}
	if !isLocked {
		return nil, nil
	}
	// First attempts precede retries, or the retries against a hanging relay would use up every
	// sendTimeBudget and a new notification would never reach its e-mail fallback.
	var due []*Notification
	err := tx.Scopes(whereDue(now)).Where("user_id = ?", userID).
		Order("attempt_count > 0, urgency DESC, due_at, position").Limit(claimBatchSize).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).Find(&due).Error
	if err != nil {
		return nil, fmt.Errorf("list due notifications of user %s: %w", userID, err)
	}
	return due, nil
}

func loadClaim(tx *gorm.DB, userID uuid.UUID, due []*Notification) (*claim, error) {
	recipient, err := account.LoadPrincipal(tx.Statement.Context, tx, userID)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, err
	}
	incidents, err := loadIncidents(tx, due, func(row *Notification) *uuid.UUID { return row.IncidentID })
	if err != nil {
		return nil, err
	}
	mutes, err := listMutes(tx, userID)
	if err != nil {
		return nil, err
	}
	return &claim{recipient: recipient, incidents: incidents, mutes: mutes, dueCount: len(due)}, nil
}

func (c *claim) withholdUndeliverable(tx *gorm.DB, due []*Notification) (deliverable []*Notification, err error) {
	withheldIDs := map[Status]database.Array[uuid.UUID]{}
	for _, row := range due {
		if status := c.decideStatus(row); status == StatusPending {
			deliverable = append(deliverable, row)
		} else {
			withheldIDs[status] = append(withheldIDs[status], row.ID)
		}
	}
	for status, ids := range withheldIDs {
		if err := updateNotifications(tx, ids, map[string]any{"status": status}); err != nil {
			return nil, err
		}
	}
	return deliverable, nil
}

// decideStatus returns StatusPending for a notification that may be delivered now.
func (c *claim) decideStatus(row *Notification) Status {
	if c.recipient.UserID == uuid.Nil || (row.SourceID != nil && !c.recipient.HasForSource(account.PermissionView, *row.SourceID)) {
		return StatusNoAccess
	}
	if row.IncidentID == nil {
		return StatusPending
	}
	target := c.incidents[*row.IncidentID]
	isRepetition := row.Kind != KindIncident && row.Kind != KindResolution
	switch {
	case row.PushedAt != nil && (isMuted(c.mutes, target) || (row.Kind != KindResolution && !isUnanswered(target))):
		// One device has the notification, and the others no longer need it.
		return StatusSent
	case !target.IsVisible() && row.Kind != KindResolution, isRepetition && !isUnanswered(target):
		return StatusObsolete
	case isMuted(c.mutes, target):
		return StatusMuted
	default:
		return StatusPending
	}
}

// demoteResolved silences the first notifications of incidents that are already over, and moves
// them to the end of rows, so that they cannot displace an open incident into a storm summary.
func (c *claim) demoteResolved(tx *gorm.DB, rows []*Notification) ([]*Notification, error) {
	var unchanged, demoted []*Notification
	for _, row := range rows {
		if row.Kind == KindIncident && c.incidents[*row.IncidentID].Status == incident.StatusResolved {
			row.Urgency = push.UrgencyLow
			demoted = append(demoted, row)
		} else {
			unchanged = append(unchanged, row)
		}
	}
	return append(unchanged, demoted...), updateNotifications(tx, listIDs(demoted), map[string]any{"urgency": push.UrgencyLow})
}

func listIDs(rows []*Notification) database.Array[uuid.UUID] {
	ids := make(database.Array[uuid.UUID], len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	return ids
}

func updateNotifications(db *gorm.DB, ids database.Array[uuid.UUID], columns map[string]any) error {
	if len(ids) == 0 {
		return nil
	}
	if err := db.Table("notifications").Where("id = ANY(?)", ids).Updates(columns).Error; err != nil {
		return fmt.Errorf("update %d notifications: %w", len(ids), err)
	}
	return nil
}
