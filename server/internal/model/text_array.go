package model

import (
	"database/sql/driver"
	"fmt"

	"github.com/lib/pq"
)

// TextArray is a text[] column with typed elements. A nil array is stored as an empty one.
type TextArray[T ~string] []T

// GormDataType keeps GORM from reading the slice as an association.
func (TextArray[T]) GormDataType() string {
	return "text[]"
}

// Value implements driver.Valuer.
func (a TextArray[T]) Value() (driver.Value, error) {
	elements := make(pq.StringArray, len(a))
	for index, element := range a {
		elements[index] = string(element)
	}
	return elements.Value()
}

// Scan implements sql.Scanner.
func (a *TextArray[T]) Scan(source any) error {
	var elements pq.StringArray
	if err := elements.Scan(source); err != nil {
		return fmt.Errorf("scan text array: %w", err)
	}
	*a = make(TextArray[T], len(elements))
	for index, element := range elements {
		(*a)[index] = T(element)
	}
	return nil
}
