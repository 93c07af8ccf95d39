package httpapi

import (
	"cmp"
	"errors"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	echomiddleware "github.com/oapi-codegen/echo-middleware"

	"arribo/server/internal/validation"
)

var codesBySchemaKeyword = map[string]validation.Code{
	"required":  validation.Required,
	"minLength": validation.TooShort,
	"maxLength": validation.TooLong,
	"maxItems":  validation.TooLong,
	"minimum":   validation.OutOfRange,
	"maximum":   validation.OutOfRange,
}

func newRequestValidator(specification *openapi3.T) echo.MiddlewareFunc {
	uuidValidator := openapi3.NewCallbackValidator(uuid.Validate)
	return echomiddleware.OapiRequestValidatorWithOptions(specification, &echomiddleware.Options{
		Options: openapi3filter.Options{
			MultiError:              true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidator("uuid", uuidValidator)},
		},
		MultiErrorHandler: convertValidatorErrors,
	})
}

// convertValidatorErrors drops the validator's messages, which quote the request's values.
func convertValidatorErrors(validatorErrors openapi3.MultiError) *echo.HTTPError {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](validatorErrors); ok {
		return echo.ErrStatusRequestEntityTooLarge.WithInternal(tooLarge)
	}

	var fieldErrors validation.Errors
	for _, validatorError := range validatorErrors {
		requestError, ok := errors.AsType[*openapi3filter.RequestError](validatorError)
		if ok && requestError.Parameter != nil {
			fieldErrors = append(fieldErrors, validation.FieldError{Field: requestError.Parameter.Name, Code: getFieldCode(requestError)})
		} else {
			fieldErrors = append(fieldErrors, listBodyFieldErrors(validatorError)...)
		}
	}
	if len(fieldErrors) == 0 {
		return echo.ErrBadRequest.WithInternal(errMalformedBody)
	}
	return echo.ErrBadRequest.WithInternal(fieldErrors)
}

func listBodyFieldErrors(err error) validation.Errors {
	if nestedErrors, ok := errors.AsType[openapi3.MultiError](err); ok {
		var fieldErrors validation.Errors
		for _, nestedError := range nestedErrors {
			fieldErrors = append(fieldErrors, listBodyFieldErrors(nestedError)...)
		}
		return fieldErrors
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaError.JSONPointer()) > 0 {
		return validation.Errors{{Field: schemaError.JSONPointer()[0], Code: getFieldCode(schemaError)}}
	}
	return nil
}

func getFieldCode(err error) validation.Code {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return cmp.Or(codesBySchemaKeyword[schemaError.SchemaField], validation.Invalid)
	}
	return validation.Invalid
}
