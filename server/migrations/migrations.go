// Package migrations embeds the goose SQL files that define the database schema.
package migrations

import "embed"

// Files holds the numbered SQL migrations.
//
//go:embed *.sql
var Files embed.FS
