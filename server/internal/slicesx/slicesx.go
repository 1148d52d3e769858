// Package slicesx holds the slice functions that the standard library lacks.
package slicesx

// Map converts each element. The result is never nil, so it encodes as a JSON array.
func Map[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}

// IndexBy returns the elements by key.
func IndexBy[Element any](elements []Element, getKey func(Element) string) map[string]Element {
	elementsByKey := make(map[string]Element, len(elements))
	for _, element := range elements {
		elementsByKey[getKey(element)] = element
	}
	return elementsByKey
}
