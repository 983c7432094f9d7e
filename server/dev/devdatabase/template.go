package devdatabase

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"

	"frischweg.de/server/internal/app"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/migrations"
)

// ensureTemplate returns the name of a migrated database to copy. An advisory lock serializes
// concurrent test processes, and the database gets its name only once it is complete.
func ensureTemplate(ctx context.Context, serverURL string) (string, error) {
	connection, err := connectToMaintenanceDatabase(ctx, serverURL)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx) // Also releases the lock.

	name, err := calculateTemplateName(connection.Config().User)
	if err != nil {
		return "", err
	}
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return "", fmt.Errorf("find template %s: %w", name, err)
	}
	if exists {
		return name, nil
	}
	return name, createTemplate(ctx, serverURL, name)
}

func createTemplate(ctx context.Context, serverURL, name string) error {
	scratch, err := CreateEmptyScratch(ctx, serverURL)
	if err != nil {
		return err
	}
	if err := app.Migrate(ctx, config.Database{URL: scratch.URL, MaxConnections: 2}); err != nil {
		return errors.Join(err, scratch.Drop(ctx))
	}
	return executeStatement(ctx, serverURL, "ALTER DATABASE "+quoteName(scratch.Name)+" RENAME TO "+quoteName(name))
}

// calculateTemplateName hashes the migrations, and roleName because only its owner may copy a database.
func calculateTemplateName(roleName string) (string, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(roleName))
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return "", err
		}
		hash.Write([]byte(entry.Name()))
		hash.Write(content)
	}
	return fmt.Sprintf("frischweg_template_%x", hash.Sum(nil)[:8]), nil
}
