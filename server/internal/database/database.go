// Package database opens and migrates PostgreSQL, and holds the query helpers that features share.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultConnectTimeout = 5 * time.Second
	connectionMaxIdleTime = 5 * time.Minute
	connectionMaxLifetime = time.Hour
)

// Open connects to databaseURL with a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)
	pool.SetConnMaxLifetime(connectionMaxLifetime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Writes of several statements open their own transaction.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// PostgreSQL rejects a prepared SELECT * after a migration adds a column to its table.
		QueryFields: true,
		// GORM's log contains query arguments, which are personal data. Callers log the errors.
		Logger: logger.Discard,
	})
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// NewID returns a version 7 UUID, so that rows with equal timestamps sort in insertion order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	registerCodecs(connection)
	// An overestimated plan starts the JIT compiler, which takes far longer than our queries.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}

func registerCodecs(connection *pgx.Conn) {
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	// model.TextArray yields the text format, which pgx would parse again to send the binary one.
	textArray, _ := connection.TypeMap().TypeForOID(pgtype.TextArrayOID)
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  textArray.Name,
		OID:   textArray.OID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: textArray.Codec},
	})
	// UTC makes responses independent of the time zone of the process.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}
