package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes, from appendix A of the PostgreSQL manual.
const (
	foreignKeyViolationCode    = "23503"
	uniqueViolationCode        = "23505"
	connectionExceptionClass   = "08"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsUniqueViolation reports whether err violates one of constraintNames, or any unique constraint
// if none is given.
func IsUniqueViolation(err error, constraintNames ...string) bool {
	return isViolation(err, uniqueViolationCode, constraintNames)
}

// IsForeignKeyViolation reports whether err violates one of constraintNames, or any foreign key if
// none is given.
func IsForeignKeyViolation(err error, constraintNames ...string) bool {
	return isViolation(err, foreignKeyViolationCode, constraintNames)
}

// IsUnavailable reports whether err is a lost connection or a timeout, so that a retry may succeed.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, connectionExceptionClass) ||
			strings.HasPrefix(postgresError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}

func isViolation(err error, code string, constraintNames []string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || postgresError.Code != code {
		return false
	}
	return len(constraintNames) == 0 || slices.Contains(constraintNames, postgresError.ConstraintName)
}
