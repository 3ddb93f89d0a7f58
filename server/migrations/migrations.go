// Package migrations embeds the SQL migrations that goose runs at start-up.
package migrations

import "embed"

// Files holds the numbered migrations.
//
//go:embed *.sql
var Files embed.FS
