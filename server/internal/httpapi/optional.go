package httpapi

// getValueOrZero reads an optional property of a request.
func getValueOrZero[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
