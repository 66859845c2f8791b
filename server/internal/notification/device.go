package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/push"
)

// RegisterDevice stores device, whose id is its session's. A token belongs to one session, so
// a phone on which another user signs in stops receiving the previous user's alerts.
func (s *Service) RegisterDevice(ctx context.Context, device push.Device) error {
	if gateway := s.dependencies.Push; gateway != nil {
		err := gateway.Register(ctx, device)
		if errors.Is(err, push.ErrMalformedToken) {
			return apierror.NewInvalid("token", "This is not a valid push token.")
		}
		if err != nil {
			return err
		}
	}
	err := s.getDB(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM push_devices WHERE token = ? AND session_id <> ?", device.Token, device.ID).Error; err != nil {
			return err
		}
		return tx.Exec(`
			INSERT INTO push_devices (session_id, platform, token, allows_critical_alerts) VALUES (?, ?, ?, ?)
			ON CONFLICT (session_id) DO UPDATE SET platform = excluded.platform, token = excluded.token,
				allows_critical_alerts = excluded.allows_critical_alerts`,
			device.ID, device.Platform, device.Token, device.AllowsCriticalAlerts).Error
	})
	if err != nil {
		return fmt.Errorf("register push device of session %s: %w", device.ID, err)
	}
	return nil
}

// UnregisterDevice deletes the push token of principal's session, if it has one.
func (s *Service) UnregisterDevice(ctx context.Context, principal account.Principal) error {
	if err := s.getDB(ctx).Exec("DELETE FROM push_devices WHERE session_id = ?", principal.SessionID).Error; err != nil {
		return fmt.Errorf("unregister push device of session %s: %w", principal.SessionID, err)
	}
	return nil
}

// selectDevices queries the push tokens of active sessions.
func (s *Service) selectDevices(ctx context.Context) *gorm.DB {
	return s.getDB(ctx).Table("push_devices").Joins("JOIN sessions ON sessions.id = push_devices.session_id").
		Where("sessions.revoked_at IS NULL AND sessions.expires_at > ?", s.getTime())
}

func (s *Service) listDevices(ctx context.Context, userID uuid.UUID) ([]push.Device, error) {
	var devices []push.Device
	err := s.selectDevices(ctx).Select("sessions.id, push_devices.platform, push_devices.token, allows_critical_alerts").
		Where("sessions.user_id = ?", userID).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list push devices of user %s: %w", userID, err)
	}
	return devices, nil
}

func (s *Service) deleteTokens(ctx context.Context, tokens database.Array[string]) error {
	if len(tokens) == 0 {
		return nil
	}
	if err := s.getDB(ctx).Exec("DELETE FROM push_devices WHERE token = ANY(?)", tokens).Error; err != nil {
		return fmt.Errorf("delete %d unregistered push tokens: %w", len(tokens), err)
	}
	return nil
}
