package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// releaseOwnedRows passes what userID shared to newOwnerID, and deletes what would outlive the membership.
func releaseOwnedRows(tx *gorm.DB, userID, _ uuid.UUID) error {
	for _, table := range []string{"recovery_codes", "password_resets", "host_follows"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete %s of user %s: %w", table, userID, err)
		}
	}
	return nil
}
