package listener

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// Entry is a listener as one user sees it. Its subscription is disabled when the user has none.
type Entry struct {
	Subscription
	// SubscriberNames lists the colleagues who have it enabled, for its owner only.
	SubscriberNames []string
}

// IsOwner reports whether the user owns the listener.
func (e *Entry) IsOwner() bool {
	return e.Listener.OwnerID == e.UserID
}

// ListEntries returns the listeners that principal can see, oldest first.
func ListEntries(db *gorm.DB, principal account.Principal) ([]Entry, error) {
	return listEntries(db, principal, selectVisibleListeners(db, principal))
}

func loadEntry(db *gorm.DB, principal account.Principal, listenerID uuid.UUID) (Entry, error) {
	entries, err := listEntries(db, principal, selectVisibleListeners(db, principal).Where("listeners.id = ?", listenerID))
	if err != nil {
		return Entry{}, err
	}
	if len(entries) == 0 {
		return Entry{}, fmt.Errorf("load listener %s as user %s: %w", listenerID, principal.UserID, apierror.ErrNotFound)
	}
	return entries[0], nil
}

func selectVisibleListeners(db *gorm.DB, principal account.Principal) *gorm.DB {
	return db.Select("listeners.*, users.display_name AS owner_name").
		Joins("JOIN users ON users.id = listeners.owner_id").
		Scopes(account.WhereVisibleTo(principal)).Order("listeners.position")
}

func listEntries(db *gorm.DB, principal account.Principal, listenerQuery *gorm.DB) ([]Entry, error) {
	var listeners []*Listener
	if err := listenerQuery.Find(&listeners).Error; err != nil {
		return nil, fmt.Errorf("list listeners of user %s: %w", principal.UserID, err)
	}
	entries := make([]Entry, len(listeners))
	entriesByID := make(map[uuid.UUID]*Entry, len(listeners))
	listenerIDs := make(database.Array[uuid.UUID], len(listeners))
	for index, listener := range listeners {
		entries[index].Subscription = Subscription{ListenerID: listener.ID, UserID: principal.UserID, Listener: listener}
		entriesByID[listener.ID] = &entries[index]
		listenerIDs[index] = listener.ID
	}

	var subscriptions []Subscription
	err := selectSubscriptions(db).Where("listeners.id = ANY(?)", listenerIDs).
		Where("? IN (subscriptions.user_id, listeners.owner_id)", principal.UserID).Find(&subscriptions).Error
	if err != nil {
		return nil, fmt.Errorf("list subscriptions visible to user %s: %w", principal.UserID, err)
	}
	for _, subscription := range subscriptions {
		entriesByID[subscription.ListenerID].addSubscription(subscription)
	}
	return entries, nil
}

func (e *Entry) addSubscription(subscription Subscription) {
	if subscription.UserID == e.UserID {
		subscription.Listener = e.Listener
		e.Subscription = subscription
	} else if subscription.IsEnabled {
		e.SubscriberNames = append(e.SubscriberNames, subscription.UserName)
	}
}
