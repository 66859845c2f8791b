package apierror

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

var (
	// errUnavailable tells clients that the same request can succeed later, so the app's outbox keeps it.
	errUnavailable    = New(http.StatusServiceUnavailable, "unavailable", "The server is temporarily unavailable. Try again.")
	errUnstorableText = NewInvalid("", "The text contains a character that can't be stored.")
)

func convertDatabaseError(err error) *Error {
	if isConnectionError(err) {
		return errUnavailable
	}
	databaseError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return ErrInternal
	}
	switch code := databaseError.Code; {
	case code == pgerrcode.CharacterNotInRepertoire, code == pgerrcode.UntranslatableCharacter:
		return errUnstorableText
	case pgerrcode.IsConnectionException(code), pgerrcode.IsTransactionRollback(code),
		pgerrcode.IsInsufficientResources(code), pgerrcode.IsOperatorIntervention(code):
		return errUnavailable
	default:
		return ErrInternal
	}
}

func isConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
