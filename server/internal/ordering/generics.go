package ordering

import "slices"

func getOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// findElement returns a pointer into elements, or nil.
func findElement[Element any](elements []Element, isMatch func(Element) bool) *Element {
	if index := slices.IndexFunc(elements, isMatch); index >= 0 {
		return &elements[index]
	}
	return nil
}

func appendMissing[Element comparable](elements, additions []Element) []Element {
	for _, addition := range additions {
		if !slices.Contains(elements, addition) {
			elements = append(elements, addition)
		}
	}
	return elements
}
