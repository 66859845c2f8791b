package notification

import (
	"context"
	"fmt"

	"nocturn/server/internal/push"
)

// AndroidSlotCount is the number of notifications that an Android phone shows at once. Android
// discards a new notification, without a sound, while 25 or 50 of the app's are in its list; one
// of those can be its own group summary. A notification that replaces another is always shown.
const AndroidSlotCount = 24

// assignSlots sets the Slot of each Android device: the one that already shows collapseID, or else the oldest.
func (s *Service) assignSlots(ctx context.Context, devices []push.Device, collapseID string) error {
	for index, device := range devices {
		if device.Platform != push.PlatformAndroid {
			continue
		}
		err := s.getDB(ctx).Raw(`
			UPDATE push_devices SET
				slot_collapse_ids[coalesce(array_position(slot_collapse_ids, @collapseID), next_slot)] = @collapseID,
				next_slot = CASE WHEN @collapseID = ANY(slot_collapse_ids) THEN next_slot ELSE next_slot % @slotCount + 1 END
			WHERE session_id = @deviceID
			RETURNING array_position(slot_collapse_ids, @collapseID)`,
			map[string]any{"collapseID": collapseID, "slotCount": AndroidSlotCount, "deviceID": device.ID},
		).Scan(&devices[index].Slot).Error
		if err != nil {
			return fmt.Errorf("assign a slot of device %s to collapse id %s: %w", device.ID, collapseID, err)
		}
	}
	return nil
}
