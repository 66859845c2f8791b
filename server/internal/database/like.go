package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike returns a LIKE pattern that matches text literally.
func EscapeLike(text string) string {
	return likeEscaper.Replace(text)
}
