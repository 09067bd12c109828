// Package migrations holds the numbered SQL files that goose applies at start.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
