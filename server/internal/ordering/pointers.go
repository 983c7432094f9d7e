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
