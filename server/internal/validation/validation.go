// Package validation defines the error that domain packages return for invalid input fields.
package validation

import (
	"slices"
	"strings"
)

// Code says why a field is invalid. The values are those of FieldErrorCode in the OpenAPI file.
type Code string

// The reasons for which a field can be invalid.
const (
	Required      Code = "required"
	Invalid       Code = "invalid"
	TooShort      Code = "too_short"
	TooLong       Code = "too_long"
	OutOfRange    Code = "out_of_range"
	Taken         Code = "taken"
	Reserved      Code = "reserved"
	Locked        Code = "locked"
	PriceRequired Code = "price_required"
)

// FieldError is one invalid field, under its name in the API.
type FieldError struct {
	Field string
	Code  Code
}

// Errors is an error that lists invalid fields.
type Errors []FieldError

// NewError returns the error for a single invalid field.
func NewError(field string, code Code) error {
	return Errors{{Field: field, Code: code}}
}

// CollectErrors returns the results that have a Code as Errors, or nil when none has.
func CollectErrors(results []FieldError) error {
	fieldErrors := slices.DeleteFunc(results, func(result FieldError) bool { return result.Code == "" })
	if len(fieldErrors) == 0 {
		return nil
	}
	return Errors(fieldErrors)
}

func (e Errors) Error() string {
	descriptions := make([]string, len(e))
	for index, fieldError := range e {
		descriptions[index] = fieldError.Field + ": " + string(fieldError.Code)
	}
	return "invalid fields: " + strings.Join(descriptions, ", ")
}
