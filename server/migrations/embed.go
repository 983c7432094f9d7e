// Package migrations embeds the numbered SQL files that goose runs.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
