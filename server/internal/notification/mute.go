package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
)

// MuteKind tells what a mute covers.
type MuteKind string

// The kinds of mute.
const (
	MuteKindIncident MuteKind = "incident"
	MuteKindTrigger  MuteKind = "trigger"
	MuteKindHost     MuteKind = "host"
)

// Mute is a row of mutes. It withholds one user's notifications of the incidents that it covers.
type Mute struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	Kind     MuteKind
	SourceID uuid.UUID
	TargetID string
	Label    string
	EndsAt   time.Time
}

func (m Mute) coversIncident(target *incident.Incident) bool {
	return m.SourceID == target.SourceID && slices.Contains(listTargetIDs(m.Kind, target), m.TargetID)
}

// listTargetIDs returns the ids by which a mute of kind can name target. A webhook incident has no
// trigger, so the dedup key, which its recurrences share, takes that role.
func listTargetIDs(kind MuteKind, target *incident.Incident) []string {
	switch {
	case kind == MuteKindIncident:
		return []string{target.ID.String()}
	case kind == MuteKindHost:
		return target.HostIDs
	case target.TriggerID != "":
		return []string{target.TriggerID}
	default:
		return []string{target.ExternalEventID}
	}
}

func isMuted(mutes []Mute, target *incident.Incident) bool {
	return slices.ContainsFunc(mutes, func(mute Mute) bool { return mute.coversIncident(target) })
}

// CreateMute mutes an incident, its trigger or its first host for principal. A mute of the same
// target gets the new end.
func (s *Service) CreateMute(ctx context.Context, principal account.Principal, incidentID uuid.UUID, kind MuteKind, endsAt time.Time) (Mute, error) {
	if err := listener.ValidateSilenceEnd("endsAt", endsAt, s.getTime()); err != nil {
		return Mute{}, err
	}
	target, err := incident.Load(ctx, s.dependencies.DB, principal, incidentID)
	if err != nil {
		return Mute{}, err
	}
	targetIDs := listTargetIDs(kind, target)
	if len(targetIDs) == 0 {
		return Mute{}, apierror.NewInvalid("kind", "This incident has no host.")
	}

	mute := Mute{ID: uuid.New(), UserID: principal.UserID, Kind: kind, SourceID: target.SourceID, TargetID: targetIDs[0], EndsAt: endsAt}
	mute.Label = joinParts(target.Name, target.GetHostName())
	if kind == MuteKindHost {
		mute.Label = target.GetHostName()
	}
	err = s.getDB(ctx).Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "kind"}, {Name: "source_id"}, {Name: "target_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"ends_at"}),
	}).Create(&mute).Error
	if err != nil {
		return Mute{}, fmt.Errorf("create mute of user %s: %w", principal.UserID, err)
	}
	return mute, nil
}

// ListMutes returns principal's current mutes by their end; with incidentID, only those that cover it.
func (s *Service) ListMutes(ctx context.Context, principal account.Principal, incidentID *uuid.UUID) ([]Mute, error) {
	mutes, err := listMutes(s.getDB(ctx).Where("ends_at > ?", s.getTime()), principal.UserID)
	if err != nil || incidentID == nil {
		return mutes, err
	}
	target, err := incident.Load(ctx, s.dependencies.DB, principal, *incidentID)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(mutes, func(mute Mute) bool { return !mute.coversIncident(target) }), nil
}

// EndMute moves the end of principal's own mute to now.
func (s *Service) EndMute(ctx context.Context, principal account.Principal, muteID uuid.UUID) error {
	result := s.getDB(ctx).Model(&Mute{}).Where("id = ? AND user_id = ?", muteID, principal.UserID).Update("ends_at", s.getTime())
	if result.Error != nil {
		return fmt.Errorf("end mute %s: %w", muteID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("end mute %s as user %s: %w", muteID, principal.UserID, apierror.ErrNotFound)
	}
	return nil
}

func listMutes(db *gorm.DB, userID uuid.UUID) ([]Mute, error) {
	var mutes []Mute
	if err := db.Where("user_id = ?", userID).Order("ends_at, id").Find(&mutes).Error; err != nil {
		return nil, fmt.Errorf("list mutes of user %s: %w", userID, err)
	}
	return mutes, nil
}
