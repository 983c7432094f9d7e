// Package devdatabase creates the PostgreSQL databases for development and tests.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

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

// Scratch is a uniquely named database. Its creator must Drop it.
type Scratch struct {
	Name string
	URL  string
}

// CreateEmptyScratch creates a database without tables on the server of serverURL.
func CreateEmptyScratch(ctx context.Context, serverURL string) (Scratch, error) {
	return createScratch(ctx, serverURL, emptyDatabaseOptions)
}

// CreateScratch creates a migrated database on the server of serverURL.
func CreateScratch(ctx context.Context, serverURL string) (Scratch, error) {
	templateName, err := ensureTemplate(ctx, serverURL)
	if err != nil {
		return Scratch{}, err
	}
	return createScratch(ctx, serverURL, " TEMPLATE "+quoteName(templateName))
}

// Drop deletes the database and ends its connections, even if ctx is already cancelled.
func (s Scratch) Drop(ctx context.Context) error {
	return executeStatement(context.WithoutCancel(ctx), s.URL, "DROP DATABASE IF EXISTS "+quoteName(s.Name)+" WITH (FORCE)")
}

func createScratch(ctx context.Context, serverURL, options string) (Scratch, error) {
	name := "frischweg_scratch_" + strings.ToLower(rand.Text())
	scratchURL, err := replaceDatabaseName(serverURL, name)
	if err != nil {
		return Scratch{}, err
	}
	return Scratch{Name: name, URL: scratchURL}, executeStatement(ctx, serverURL, "CREATE DATABASE "+quoteName(name)+options)
}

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
