package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// shutdownSQLStatePrefix starts the codes with which PostgreSQL ends or refuses a session.
	shutdownSQLStatePrefix   = "57P"
	notNullViolationSQLState = "23502"
)

// IsUnavailable reports whether err means that a connection to PostgreSQL failed or was lost.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		strings.HasPrefix(getSQLState(err), shutdownSQLStatePrefix)
}

// IsNotNullViolation reports whether a statement failed on a NOT NULL constraint.
func IsNotNullViolation(err error) bool {
	return getSQLState(err) == notNullViolationSQLState
}

func getSQLState(err error) string {
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return serverError.Code
	}
	return ""
}
