package database

import (
	"context"
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const maxAttemptCount = 10

// optimisticKey marks the context of a first attempt.
type optimisticKey struct{}

// RunOptimistically is RunPipeline with retries. The first attempt may assume what it would otherwise read.
// It calls action again after a wrong assumption, a duplicate key or a deadlock.
func RunOptimistically(ctx context.Context, db *gorm.DB, action func(tx *gorm.DB) error) error {
	err := RunPipeline(context.WithValue(ctx, optimisticKey{}, true), db, action)
	for attemptCount := 1; isConflict(err) && attemptCount < maxAttemptCount; attemptCount++ {
		err = RunPipeline(ctx, db, action)
	}
	return err
}

// IsOptimistic reports whether tx is the first attempt of RunOptimistically.
func IsOptimistic(tx *gorm.DB) bool {
	return tx.Statement.Context.Value(optimisticKey{}) != nil
}

// CheckCondition evaluates an SQL condition that is usually true, such as the freshness of a cached value.
// An optimistic attempt gets true without a round trip, and commits only if the condition is true.
// An error that the caller returns is final, so none may follow from that answer alone.
func CheckCondition(tx *gorm.DB, condition string, arguments ...any) (isTrue bool, err error) {
	if IsOptimistic(tx) {
		return true, Queue(tx, "SELECT raise_stale_assumption() WHERE ("+condition+") IS NOT TRUE", arguments...)
	}
	err = tx.Raw("SELECT ("+condition+") IS TRUE", arguments...).Row().Scan(&isTrue)
	return isTrue, err
}

func isConflict(err error) bool {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := databaseError.Code
		return code == pgerrcode.SerializationFailure || code == pgerrcode.UniqueViolation || code == pgerrcode.DeadlockDetected
	}
	return errors.Is(err, gorm.ErrDuplicatedKey)
}
