// Package migrations embeds the schema, so that the binary applies it without files on disk.
package migrations

import "embed"

// Files holds the golang-migrate scripts.
//
//go:embed *.sql
var Files embed.FS
