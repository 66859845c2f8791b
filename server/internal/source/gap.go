package source

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// GapNotifier records the notices of a gap's start or end inside the transaction tx.
type GapNotifier func(tx *gorm.DB, source Source, hasEnded bool) error

// CheckGaps calls notify once for each gap that has started or ended since the last check, on any replica.
func (s *Service) CheckGaps(ctx context.Context, notify GapNotifier) error {
	sources, err := listSources(s.selectSources(ctx))
	for _, source := range sources {
		if !s.hasGapChanged(source) {
			continue
		}
		hasChanged, changeErr := s.recordGapChange(ctx, source.ID, notify)
		if changeErr != nil {
			err = errors.Join(err, fmt.Errorf("record the gap of source %s: %w", source.ID, changeErr))
		} else if hasChanged {
			s.PublishUpdate(ctx, source.CompanyID, source.ID)
		}
	}
	return err
}

func (s *Service) hasGapChanged(source Source) bool {
	return (source.GetStatus(s.now()).GapSince == nil) != (source.NotifiedGapSince == nil)
}

// recordGapChange reads the source again under a lock, so that concurrent checks notify once.
func (s *Service) recordGapChange(ctx context.Context, sourceID uuid.UUID, notify GapNotifier) (hasChanged bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM sources WHERE id = ? FOR NO KEY UPDATE", sourceID).Error; err != nil {
			return err
		}
		sources, err := listSources(joinDetails(tx).Where("sources.id = ?", sourceID))
		if err != nil || len(sources) == 0 || !s.hasGapChanged(sources[0]) {
			return err
		}
		hasChanged = true
		gapSince := sources[0].GetStatus(s.now()).GapSince
		if err := tx.Exec("UPDATE sources SET notified_gap_since = ? WHERE id = ?", gapSince, sourceID).Error; err != nil {
			return err
		}
		return notify(tx, sources[0], gapSince == nil)
	})
	return hasChanged, err
}
