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

// SQLSTATE codes and classes.
const (
	uniqueViolation            = "23505"
	connectionExceptionClass   = "08"
	transactionRollbackClass   = "40"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsUnavailable reports whether err is a temporary database failure, which a retry can overcome.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(pgErr.Code, connectionExceptionClass) ||
			strings.HasPrefix(pgErr.Code, transactionRollbackClass) ||
			strings.HasPrefix(pgErr.Code, insufficientResourcesClass) ||
			strings.HasPrefix(pgErr.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// isUniqueViolation reports whether err violates the named unique constraint or index.
func isUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == uniqueViolation && pgErr.ConstraintName == constraintName
}
