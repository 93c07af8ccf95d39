package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

func parseEnvironment[T any](environment map[string]string) (T, error) {
	cfg, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return cfg, err
	}
	// The library's parse error names the Go field, not the environment variable.
	for index, variableError := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](variableError); ok {
			variable := findVariableName(reflect.TypeFor[T](), parseError)
			aggregate.Errors[index] = fmt.Errorf("invalid %s: %w", variable, parseError.Err)
		}
	}
	return cfg, errors.Join(aggregate.Errors...)
}

func findVariableName(structType reflect.Type, parseError env.ParseError) string {
	for field := range structType.Fields() {
		if field.Name == parseError.Name && field.Type == parseError.Type {
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return name
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, parseError); name != "" {
				return name
			}
		}
	}
	return ""
}
