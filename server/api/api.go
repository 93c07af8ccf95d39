// Package api holds the OpenAPI contract and the types and Echo bindings generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the OpenAPI document that requests are validated against.
//
//go:embed openapi.yaml
var Specification []byte
