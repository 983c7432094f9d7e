package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike makes every character of text match itself in a LIKE pattern.
func EscapeLike(text string) string {
	return likeEscaper.Replace(text)
}

// BuildContainsPattern returns the LIKE pattern for values that contain the trimmed text.
func BuildContainsPattern(text string) string {
	return "%" + EscapeLike(strings.TrimSpace(text)) + "%"
}
