package database

import (
	"cmp"
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// transactionEndTimeout bounds a rollback, or a commit with the statements that are sent with it. The caller's context cancels neither.
const transactionEndTimeout = time.Minute

var errPrepareUnsupported = errors.New("a pipeline does not support PrepareContext")

// queueKey marks the context of a statement that may wait for a later round trip.
type queueKey struct{}

// pipeline is a transaction, and the gorm.ConnPool of its handle.
type pipeline struct {
	connection *sql.Conn
	queued     pgx.Batch
	hasBegun   bool
	// err is the failure of a queued statement, after which nothing more is sent.
	err error
}

// RunPipeline runs action in a transaction with few round trips: the statements of Queue are sent together,
// before the next other statement or with the commit. Without another statement, it takes one round trip.
// tx does not support nested transactions.
func RunPipeline(ctx context.Context, db *gorm.DB, action func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		transaction := &pipeline{connection: session.Statement.ConnPool.(*sql.Conn)}
		defer transaction.rollback(ctx)
		// A session with a Context has its own Statement, so the next assignment does not affect db.
		tx := session.Session(&gorm.Session{NewDB: true, Context: ctx})
		tx.Statement.ConnPool = transaction

		actionError := action(tx)
		if err := cmp.Or(transaction.err, actionError, ctx.Err()); err != nil {
			return err
		}
		return transaction.commit(ctx)
	})
}

// Queue is tx.Exec for a statement whose result is not needed. Within RunPipeline, the statement is
// sent later and RunPipeline returns its error, so arguments must not be modified until then.
func Queue(tx *gorm.DB, statement string, arguments ...any) error {
	return tx.WithContext(context.WithValue(tx.Statement.Context, queueKey{}, true)).Exec(statement, arguments...).Error
}

// ExecContext implements gorm.ConnPool.
func (p *pipeline) ExecContext(ctx context.Context, statement string, arguments ...any) (sql.Result, error) {
	if ctx.Value(queueKey{}) != nil {
		p.queued.Queue(statement, arguments...)
		return driver.ResultNoRows, nil
	}
	if err := p.flush(ctx); err != nil {
		return nil, err
	}
	return p.connection.ExecContext(ctx, statement, arguments...)
}

// QueryContext implements gorm.ConnPool.
func (p *pipeline) QueryContext(ctx context.Context, statement string, arguments ...any) (*sql.Rows, error) {
	if err := p.flush(ctx); err != nil {
		return nil, err
	}
	return p.connection.QueryContext(ctx, statement, arguments...)
}

// QueryRowContext implements gorm.ConnPool.
func (p *pipeline) QueryRowContext(ctx context.Context, statement string, arguments ...any) *sql.Row {
	if p.flush(ctx) != nil {
		// Only database/sql can create a failed Row. RunPipeline returns the original error.
		canceled, cancel := context.WithCancel(ctx)
		cancel()
		ctx = canceled
	}
	return p.connection.QueryRowContext(ctx, statement, arguments...)
}

// PrepareContext implements gorm.ConnPool. pgx prepares statements itself.
func (p *pipeline) PrepareContext(context.Context, string) (*sql.Stmt, error) {
	return nil, errPrepareUnsupported
}

// flush begins the transaction, unless it has begun, and sends the queued statements.
func (p *pipeline) flush(ctx context.Context) error {
	if !p.hasBegun {
		p.hasBegun = true
		p.queued.QueuedQueries = append([]*pgx.QueuedQuery{{SQL: "BEGIN"}}, p.queued.QueuedQueries...)
	}
	return p.sendQueued(ctx)
}

// commit outlives ctx: PostgreSQL would commit what was sent, and the caller would not learn of it.
func (p *pipeline) commit(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionEndTimeout)
	defer cancel()
	// Without BEGIN, the batch is one implicit transaction.
	if p.hasBegun {
		p.queued.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
			p.hasBegun = false
			if tag.String() == "ROLLBACK" {
				return pgx.ErrTxCommitRollback
			}
			return nil
		})
	}
	return p.sendQueued(ctx)
}

// rollback ignores an error, because the pool discards a connection that is broken or still in a transaction.
func (p *pipeline) rollback(ctx context.Context) {
	if p.hasBegun {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionEndTimeout)
		defer cancel()
		_, _ = p.connection.ExecContext(ctx, "ROLLBACK")
	}
}

func (p *pipeline) sendQueued(ctx context.Context) error {
	if p.err != nil || p.queued.Len() == 0 {
		return p.err
	}
	if err := p.callDriver(func(connection *pgx.Conn) error { return connection.SendBatch(ctx, &p.queued).Close() }); err != nil {
		p.err = fmt.Errorf("run %d queued statements: %w", p.queued.Len(), err)
	}
	p.queued = pgx.Batch{}
	return p.err
}

func (p *pipeline) callDriver(action func(*pgx.Conn) error) error {
	return p.connection.Raw(func(driverConnection any) error { return action(driverConnection.(*stdlib.Conn).Conn()) })
}
