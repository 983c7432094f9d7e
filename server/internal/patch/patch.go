// Package patch copies the optional and nullable properties of a request into a model, and trims
// their text.
package patch

import "github.com/oapi-codegen/nullable"

// Set assigns property to field, unless the property is absent.
func Set[T any](field, property *T) {
	if property != nil {
		*field = *property
	}
}

// SetSlice is Set for a field of a named slice type.
func SetSlice[S ~[]T, T any](field *S, property *[]T) {
	if property != nil {
		*field = *property
	}
}

// SetNullable assigns property to field, unless the property is absent. A null clears the field.
func SetNullable[T any](field **T, property nullable.Nullable[T]) {
	if property.IsSpecified() {
		*field = GetPointer(property)
	}
}

// GetPointer returns the value of property, or nil if it is absent or null.
func GetPointer[T any](property nullable.Nullable[T]) *T {
	if !property.IsSpecified() || property.IsNull() {
		return nil
	}
	return new(property.MustGet())
}

// GetOrDefault returns the value of property, or defaultValue if it is absent.
func GetOrDefault[T any](property *T, defaultValue T) T {
	if property == nil {
		return defaultValue
	}
	return *property
}
