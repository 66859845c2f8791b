package listener

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/event"
)

const (
	maxListenersPerOwner = 500
	eventTypeUpdate      = "listener.update"
)

// ChangeObserver runs in the transaction that changes a listener or a subscription to it.
type ChangeObserver func(tx *gorm.DB, listenerID uuid.UUID) error

// Service reads and writes listeners on behalf of a principal.
type Service struct {
	db       *gorm.DB
	events   *event.Bus
	now      func() time.Time
	onChange ChangeObserver
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, events *event.Bus, now func() time.Time, onChange ChangeObserver) *Service {
	return &Service{db: db, events: events, now: now, onChange: onChange}
}

// ListListeners returns the listeners that principal can see, oldest first.
func (s *Service) ListListeners(ctx context.Context, principal account.Principal) ([]Entry, error) {
	return ListEntries(s.db.WithContext(ctx), principal)
}

// CreateListener stores a listener and enables it for principal.
func (s *Service) CreateListener(ctx context.Context, principal account.Principal, settings Settings) (Entry, error) {
	created := Listener{ID: uuid.New(), CompanyID: principal.CompanyID, OwnerID: principal.UserID, Settings: settings}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := created.normalize(tx, principal); err != nil {
			return err
		}
		if err := checkListenerLimit(tx, principal.UserID); err != nil {
			return err
		}
		if err := tx.Create(&created).Error; err != nil {
			return fmt.Errorf("create listener of user %s: %w", principal.UserID, err)
		}
		return saveSubscription(tx, &Subscription{ListenerID: created.ID, UserID: principal.UserID, IsEnabled: true})
	})
	if err != nil {
		return Entry{}, err
	}
	s.publishUpdate(ctx, principal)
	return loadEntry(s.db.WithContext(ctx), principal, created.ID)
}

// UpdateListener replaces the settings of principal's own listener, and their own urgency override.
func (s *Service) UpdateListener(ctx context.Context, principal account.Principal, listenerID uuid.UUID, settings Settings) (Entry, error) {
	return s.writeListener(ctx, principal, listenerID, func(tx *gorm.DB, entry Entry) error {
		if !entry.IsOwner() {
			return fmt.Errorf("update listener %s as user %s: %w", listenerID, principal.UserID, apierror.ErrForbidden)
		}
		if err := settings.normalize(tx, principal); err != nil {
			return err
		}
		if err := tx.Table("listeners").Where("id = ?", listenerID).Select("*").Updates(&settings).Error; err != nil {
			return fmt.Errorf("update listener %s: %w", listenerID, err)
		}
		entry.UrgencyOverride = nil
		return saveSubscription(tx, &entry.Subscription)
	})
}

// DeleteListener returns ErrNotFound when listenerID is unknown or principal does not own it.
func (s *Service) DeleteListener(ctx context.Context, principal account.Principal, listenerID uuid.UUID) error {
	userIDs, err := listSubscriberIDs(s.db.WithContext(ctx), listenerID)
	if err != nil {
		return err
	}
	result := s.db.WithContext(ctx).Where("id = ? AND owner_id = ?", listenerID, principal.UserID).Delete(&Listener{})
	if result.Error != nil {
		return fmt.Errorf("delete listener %s: %w", listenerID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("delete listener %s as user %s: %w", listenerID, principal.UserID, apierror.ErrNotFound)
	}
	s.publishUpdate(ctx, principal, userIDs...)
	return nil
}

// TransferShared gives the shared listeners of a removed member to toUserID, and deletes the
// member's private listeners and subscriptions.
func TransferShared(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	err := tx.Exec(`
		WITH unsubscribed AS (DELETE FROM listener_subscriptions WHERE user_id = ?),
			deleted AS (DELETE FROM listeners WHERE owner_id = ? AND scope = 'private')
		UPDATE listeners SET owner_id = ? WHERE owner_id = ? AND scope <> 'private'`,
		fromUserID, fromUserID, toUserID, fromUserID).Error
	if err != nil {
		return fmt.Errorf("transfer listeners from user %s to user %s: %w", fromUserID, toUserID, err)
	}
	return nil
}

// writeListener runs write in a transaction on a listener that principal can see, and returns the result.
func (s *Service) writeListener(ctx context.Context, principal account.Principal, listenerID uuid.UUID, write func(*gorm.DB, Entry) error) (Entry, error) {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Every write takes this lock anyway. Taking it before the read prevents a lost update.
		if err := tx.Exec("SELECT FROM listener_revision FOR UPDATE").Error; err != nil {
			return fmt.Errorf("lock listener revision: %w", err)
		}
		entry, err := loadEntry(tx, principal, listenerID)
		if err != nil {
			return err
		}
		if err := write(tx, entry); err != nil {
			return err
		}
		if userIDs, err = listSubscriberIDs(tx, listenerID); err != nil {
			return err
		}
		return s.onChange(tx, listenerID)
	})
	if err != nil {
		return Entry{}, err
	}
	s.publishUpdate(ctx, principal, userIDs...)
	return loadEntry(s.db.WithContext(ctx), principal, listenerID)
}

// publishUpdate makes the devices of principal and of userIDs refetch their listeners.
func (s *Service) publishUpdate(ctx context.Context, principal account.Principal, userIDs ...uuid.UUID) {
	s.events.Publish(ctx, event.Event{Type: eventTypeUpdate, CompanyID: principal.CompanyID, UserIDs: append(userIDs, principal.UserID)})
}

// listSubscriberIDs returns the users who have a subscription to listenerID, enabled or not.
func listSubscriberIDs(db *gorm.DB, listenerID uuid.UUID) (userIDs []uuid.UUID, err error) {
	if err := db.Model(&Subscription{}).Where("listener_id = ?", listenerID).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("list subscribers of listener %s: %w", listenerID, err)
	}
	return userIDs, nil
}

func checkListenerLimit(tx *gorm.DB, ownerID uuid.UUID) error {
	var listenerCount int64
	if err := tx.Model(&Listener{}).Where("owner_id = ?", ownerID).Count(&listenerCount).Error; err != nil {
		return fmt.Errorf("count listeners of user %s: %w", ownerID, err)
	}
	if listenerCount >= maxListenersPerOwner {
		detail := fmt.Sprintf("You can have at most %d listeners. Delete one first.", maxListenersPerOwner)
		return apierror.New(http.StatusConflict, "too_many_listeners", detail)
	}
	return nil
}
