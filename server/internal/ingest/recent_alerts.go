package ingest

import (
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

const maxRecentAlertCount = 10_000

type alertKey struct {
	sourceID   uuid.UUID
	externalID string
}

// recentAlerts tells a repeated webhook alert from a new one. It is a hint: a wrong answer
// costs one failed transaction, which PostgreSQL logs.
type recentAlerts struct {
	keys *lru.Cache[alertKey, struct{}]
}

func newRecentAlerts() *recentAlerts {
	// lru.New fails only for a size below 1.
	keys, _ := lru.New[alertKey, struct{}](maxRecentAlertCount)
	return &recentAlerts{keys: keys}
}

// recordSingleAlert reports whether batch is one firing webhook alert that this replica has not recorded.
// For a larger batch, a lookup costs little and a wrong guess much.
func (r *recentAlerts) recordSingleAlert(source Source, batch change.Batch) (isFirstSeen bool) {
	// An alert that also resolves would be inserted as resolved, which the unique index does not cover.
	isSingleAlert := len(batch.Problems) == 1 && len(batch.Resolutions)+len(batch.AcknowledgedIDs)+len(batch.RemovedIDs) == 0
	if source.Kind != incident.SourceKindWebhook || !isSingleAlert {
		return false
	}
	key := alertKey{sourceID: source.ID, externalID: batch.Problems[0].ExternalID}
	isRepeat := r.keys.Contains(key)
	r.keys.Add(key, struct{}{})
	return !isRepeat
}
