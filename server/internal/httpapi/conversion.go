package httpapi

// getValueOrZero returns the value of an optional request field.
func getValueOrZero[T any](field *T) (value T) {
	if field != nil {
		value = *field
	}
	return value
}

// omitZero returns an optional response field, which is absent when value is the zero value.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// omitEmpty returns an optional response array, which is absent when it has no element.
func omitEmpty[T any](elements []T) *[]T {
	if len(elements) == 0 {
		return nil
	}
	return &elements
}

// convertEach never returns nil, so the result marshals as an array.
func convertEach[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}
