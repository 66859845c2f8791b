package incident

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/event"
)

const maxWriteAttemptCount = 10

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
// It calls edit again when a concurrent transaction opened the same incident or caused a deadlock.
func (w *Writer) Write(ctx context.Context, edit func(*Transaction) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := w.writeOnce(ctx, edit)
		if !isConflict(err) || attemptCount == maxWriteAttemptCount {
			return err
		}
	}
}

func (w *Writer) writeOnce(ctx context.Context, edit func(*Transaction) error) error {
	var transaction Transaction
	var callbacks []func(context.Context)
	err := database.TransactWithBulkInsert(ctx, w.db, func(tx *gorm.DB, insert database.InsertFunc) (err error) {
		transaction.DB = tx
		if err := edit(&transaction); err != nil {
			return err
		}
		if err := saveIncidents(tx, insert, transaction.revisions); err != nil {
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

func isConflict(err error) bool {
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	if isDatabaseError {
		return databaseError.Code == pgerrcode.UniqueViolation || databaseError.Code == pgerrcode.DeadlockDetected
	}
	return errors.Is(err, gorm.ErrDuplicatedKey)
}
