package incident

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/event"
)

// Writer is the one path on which incidents and their history change.
type Writer struct {
	db        *gorm.DB
	events    *event.Bus
	observers []Observer
}

// NewWriter returns a Writer that reports transitions to observers, and changes to events.
func NewWriter(db *gorm.DB, events *event.Bus, observers []Observer) *Writer {
	return &Writer{db: db, events: events, observers: observers}
}

// Write commits the changes that edit makes, with those of the observers, and publishes them.
// It calls edit again after a conflict, as database.RunOptimistically describes.
func (w *Writer) Write(ctx context.Context, edit func(*Transaction) error) error {
	var transaction Transaction
	var callbacks []func(context.Context)
	err := database.RunOptimistically(ctx, w.db, func(tx *gorm.DB) (err error) {
		transaction = Transaction{DB: tx}
		if err := edit(&transaction); err != nil {
			return err
		}
		if err := saveIncidents(tx, transaction.revisions); err != nil {
			return err
		}
		if err := saveEntries(tx, transaction.revisions); err != nil {
			return err
		}
		callbacks, err = w.callObservers(&transaction)
		return err
	})
	if err != nil {
		return err
	}
	// The change is committed, so its signals go out even when the caller has disconnected.
	ctx = context.WithoutCancel(ctx)
	publishRevisions(ctx, w.events, transaction.revisions)
	for _, afterCommit := range callbacks {
		afterCommit(ctx)
	}
	return nil
}

func (w *Writer) callObservers(transaction *Transaction) (callbacks []func(context.Context), err error) {
	changes := Changes{IsInitialImport: transaction.IsInitialImport}
	for _, revision := range transaction.revisions {
		changes.CompanyID = revision.CompanyID
		changes.Transitions = append(changes.Transitions, revision.listTransitions()...)
	}
	if len(changes.Transitions) == 0 {
		return nil, nil
	}
	for _, observe := range w.observers {
		afterCommit, err := observe(transaction.DB, changes)
		if err != nil {
			return nil, fmt.Errorf("observe %d incident transitions: %w", len(changes.Transitions), err)
		}
		if afterCommit != nil {
			callbacks = append(callbacks, afterCommit)
		}
	}
	return callbacks, nil
}
