// Package migrations embeds the SQL migrations.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *
var Files embed.FS
