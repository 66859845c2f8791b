package auth

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp"
	"github.com/pquerna/otp/totp"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

const (
	totpPeriodSeconds = 30
	recoveryCodeCount = 10
)

var errInvalidCode = apierror.New(http.StatusBadRequest, "invalid_code", "That code is wrong or was already used. Enter the current one.")

type recoveryCode struct {
	UserID   uuid.UUID
	CodeHash []byte
}

func normalizeCode(code string) string {
	return strings.ToLower(strings.Join(strings.Fields(strings.ReplaceAll(code, "-", " ")), ""))
}

// consumeTOTPCode accepts the code of the previous, current or next time step, and each step once.
func (s *Service) consumeTOTPCode(tx *gorm.DB, user account.User, code string) error {
	if len(user.TOTPSecret) == 0 {
		return errInvalidCode
	}
	secret, err := s.Cipher.Decrypt(user.TOTPSecret)
	if err != nil {
		return err
	}
	options := totp.ValidateOpts{Period: totpPeriodSeconds, Digits: otp.DigitsSix}
	currentStep := s.Now().Unix() / totpPeriodSeconds
	for step := currentStep - 1; step <= currentStep+1; step++ {
		// The only error for a generated secret is a code of the wrong length.
		if isValid, _ := totp.ValidateCustom(normalizeCode(code), secret, time.Unix(step*totpPeriodSeconds, 0), options); isValid {
			return requireConsumed(tx.Exec("UPDATE users SET totp_last_step = ? WHERE id = ? AND totp_last_step < ?", step, user.ID, step))
		}
	}
	return errInvalidCode
}

func (s *Service) consumeRecoveryCode(tx *gorm.DB, user account.User, code string) error {
	codeHash := encryption.HashToken(normalizeCode(code))
	if err := requireConsumed(tx.Where("user_id = ? AND code_hash = ?", user.ID, codeHash).Delete(&recoveryCode{})); err != nil {
		return err
	}
	return account.RecordAudit(tx, user.AsActor(), s.Now(), "totp.recovery_code_used", "Used a recovery code")
}

func requireConsumed(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("consume two-step code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errInvalidCode
	}
	return nil
}

// createRecoveryCodes returns codes of 80 random bits each, and stores their hashes.
func createRecoveryCodes(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	var codes []string
	var rows []recoveryCode
	for range recoveryCodeCount {
		text := strings.ToLower(rand.Text())
		code := strings.Join([]string{text[0:4], text[4:8], text[8:12], text[12:16]}, "-")
		codes = append(codes, code)
		rows = append(rows, recoveryCode{UserID: userID, CodeHash: encryption.HashToken(normalizeCode(code))})
	}
	if err := tx.Create(&rows).Error; err != nil {
		return nil, fmt.Errorf("store recovery codes of user %s: %w", userID, err)
	}
	return codes, nil
}
