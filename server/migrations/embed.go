// Package migrations embeds the numbered goose SQL migrations.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
