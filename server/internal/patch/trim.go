package patch

import "strings"

// TrimFields trims each field in place and skips nil.
func TrimFields(fields ...*string) {
	for _, field := range fields {
		if field != nil {
			*field = strings.TrimSpace(*field)
		}
	}
}

// TrimToNil returns the trimmed text, or nil if text is nil or blank.
func TrimToNil(text *string) *string {
	if trimmed := strings.TrimSpace(GetOrDefault(text, "")); trimmed != "" {
		return &trimmed
	}
	return nil
}
