package devdatabase

import (
	"context"
	"crypto/rand"
	"strings"
)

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
