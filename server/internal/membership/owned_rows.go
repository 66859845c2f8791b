package membership

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/chat"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/view"
)

// personalTables hold rows, keyed by user_id, that must not outlive a membership.
var personalTables = []string{"recovery_codes", "password_resets", "personal_tokens", "host_follows", "host_visits", "mutes"}

// releaseOwnedRows passes what userID shared to newOwnerID, and deletes the user's personal rows.
func releaseOwnedRows(tx *gorm.DB, userID, newOwnerID uuid.UUID) error {
	for _, table := range personalTables {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete %s of user %s: %w", table, userID, err)
		}
	}
	return errors.Join(
		view.TransferShared(tx, userID, newOwnerID),
		listener.TransferShared(tx, userID, newOwnerID),
		chat.RemoveUser(tx, userID),
	)
}
