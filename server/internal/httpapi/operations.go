package httpapi

import (
	"fmt"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"

	"arribo/server/api"
)

// newOperationMiddlewares returns, by operation id, the authentication and validation that the OpenAPI file declares.
func newOperationMiddlewares(dependencies Dependencies) (map[string][]echo.MiddlewareFunc, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	validator := newRequestValidator(specification)

	middlewares := map[string][]echo.MiddlewareFunc{}
	for _, path := range specification.Paths.Map() {
		for _, operation := range path.Operations() {
			var chain []echo.MiddlewareFunc
			if operation.Security != nil {
				chain = append(chain, newAuthentication(dependencies, !allowsAnonymous(*operation.Security)))
				// The validator's own security check buffers the whole body before it authenticates.
				operation.Security = nil
			}
			// The validator would hold an upload in memory, which its handler reads as a stream.
			if !hasMultipartBody(operation) {
				chain = append(chain, validator)
			}
			middlewares[operation.OperationID] = chain
		}
	}
	return middlewares, nil
}

func allowsAnonymous(requirements openapi3.SecurityRequirements) bool {
	return slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		return len(requirement) == 0
	})
}

func hasMultipartBody(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content.Get(echo.MIMEMultipartForm) != nil
}
