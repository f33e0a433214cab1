// Package migrations embeds the goose SQL migrations in the server binary.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
