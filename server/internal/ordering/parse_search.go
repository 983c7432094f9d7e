package ordering

import (
	"regexp"
	"strings"

	"frischweg.de/server/internal/database"
)

var orderNumberPattern = regexp.MustCompile(`^(?i:#|n[ro]\.?)?[\s\p{Zs}]*(\d{1,9})$`)

// findOrderNumber returns the digits of a search such as "12", "#12" or "Nr. 12", or "".
func findOrderNumber(search string) string {
	if match := orderNumberPattern.FindStringSubmatch(search); match != nil {
		return match[1]
	}
	return ""
}

// buildNamePatterns returns a LIKE pattern for each word of a search such as "Müller, Ömer".
func buildNamePatterns(search string) []string {
	var patterns []string
	for word := range strings.FieldsSeq(strings.ReplaceAll(search, ",", " ")) {
		patterns = append(patterns, database.BuildContainsPattern(word))
	}
	return patterns
}
