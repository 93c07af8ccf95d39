package postgres

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE classes connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

// IsUnavailable reports whether err is a connection failure or a timeout, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(unavailableErrorClasses, serverError.Code[:2])
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
