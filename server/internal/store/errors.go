package store

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes.
const (
	connectionExceptionClass   = "08"
	transactionRollbackClass   = "40"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

const idleTransactionTimeoutCode = "25P03"

// IsUnavailable reports whether err is a temporary database failure, which a retry can overcome.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code == idleTransactionTimeoutCode ||
			strings.HasPrefix(pgErr.Code, connectionExceptionClass) ||
			strings.HasPrefix(pgErr.Code, transactionRollbackClass) ||
			strings.HasPrefix(pgErr.Code, insufficientResourcesClass) ||
			strings.HasPrefix(pgErr.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
