// Package devdatabase creates the PostgreSQL databases for development and tests.
package devdatabase

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL              = "postgres:///frischweg"
	maintenanceDatabaseName = "postgres"
	invalidCatalogNameCode  = "3D000"
)

// GetURL returns DATABASE_URL, or the local database frischweg if it is not set.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return addSetupHint(err)
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != invalidCatalogNameCode {
		return addSetupHint(err)
	}
	return executeStatement(ctx, databaseURL, "CREATE DATABASE "+quoteName(connectionConfig.Database)+emptyDatabaseOptions)
}

// The German ICU collation needs UTF8, whatever the default encoding of the cluster is.
const emptyDatabaseOptions = " TEMPLATE template0 ENCODING 'UTF8'"

func executeStatement(ctx context.Context, serverURL, statement string) error {
	connection, err := connectToMaintenanceDatabase(ctx, serverURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return addSetupHint(fmt.Errorf("%s: %w", statement, err))
	}
	return nil
}

func connectToMaintenanceDatabase(ctx context.Context, serverURL string) (*pgx.Conn, error) {
	maintenanceURL, err := replaceDatabaseName(serverURL, maintenanceDatabaseName)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return nil, addSetupHint(err)
	}
	return connection, nil
}

func replaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}

func addSetupHint(err error) error {
	return fmt.Errorf(`cannot use PostgreSQL at DATABASE_URL (default %s).
Start PostgreSQL and give your user a role that may create databases:

    sudo -u postgres createuser --createdb "$USER"

or set DATABASE_URL, for example to postgres://user:password@localhost:5432/frischweg.
Cause: %w`, defaultURL, err)
}
