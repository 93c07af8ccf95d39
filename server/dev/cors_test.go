package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyLocalPagesArePreviewOrigins(t *testing.T) {
	for origin, expected := range map[string]bool{
		"http://127.0.0.1:5173":    true,
		"http://localhost:5173":    true,
		"http://192.168.1.20:5173": true,
		"https://example.com":      false,
		"null":                     false,
	} {
		assert.Equal(t, expected, isPreviewOrigin(origin, "192.168.1.20:8080"), origin)
	}
}
