package incident

import (
	"maps"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"
)

const maxCachedOptionCount = 10_000

// OptionCache omits the options that this replica saved recently. It suits only a source that never
// renames an option, because it does not see the saves of other replicas.
type OptionCache struct {
	saveTimes *lru.Cache[sourceOption, time.Time]
}

type sourceOption struct {
	sourceID uuid.UUID
	row      optionRow
}

// NewOptionCache returns an empty cache.
func NewOptionCache() *OptionCache {
	// lru.New fails only for a size below 1.
	saveTimes, _ := lru.New[sourceOption, time.Time](maxCachedOptionCount)
	return &OptionCache{saveTimes: saveTimes}
}

// Save is options.Save, after it has removed from options those that were saved within optionRefreshInterval.
func (c *OptionCache) Save(db *gorm.DB, sourceID uuid.UUID, options OptionSet) error {
	now := db.NowFunc()
	maps.DeleteFunc(options, func(_ optionID, row optionRow) bool {
		savedAt, isCached := c.saveTimes.Get(sourceOption{sourceID, row})
		return isCached && now.Sub(savedAt) < optionRefreshInterval
	})
	if err := options.Save(db, sourceID); err != nil {
		return err
	}
	for _, row := range options {
		c.saveTimes.Add(sourceOption{sourceID, row}, now)
	}
	return nil
}
