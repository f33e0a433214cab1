package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientCodes are SQLSTATE codes of failures that the statement did not cause.
var transientCodes = []string{
	"40P01", // deadlock_detected
	"57P01", // admin_shutdown
	"57P02", // crash_shutdown
}

// IsTransient reports whether err is a refused, lost or timed-out connection to PostgreSQL or an
// aborted transaction, after which the same request can succeed.
func IsTransient(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.Contains(transientCodes, serverError.Code)
	}
	// context.DeadlineExceeded is also a net.Error.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
