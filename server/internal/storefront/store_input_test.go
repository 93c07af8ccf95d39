package storefront

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/validation"
)

func TestParseContactNumberReturnsE164(t *testing.T) {
	for text, expected := range map[string]string{
		"987 654 321":     "+51987654321",
		"+51 987-654-321": "+51987654321",
		"\u202a+51\u00a0987\u2011654\u2011321\u202c": "+51987654321",
		"51987654321":         "+51987654321",
		"(+51) 987.654.321\n": "+51987654321",
		"0051 987654321":      "+51987654321",
		"(01) 315-0730":       "+5113150730",
		"054 223344":          "+5154223344",
		"+1 (305) 555-0142":   "+13055550142",
	} {
		t.Run(text, func(t *testing.T) {
			actual, code := parseContactNumber(text)

			assert.Empty(t, code)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseContactNumberRejectsInvalidNumber(t *testing.T) {
	for _, text := range []string{"98765432", "9876543210", "987 654 ABC", "987654321 ext 2", "+999 123456", "987654321 / 912345678"} {
		t.Run(text, func(t *testing.T) {
			_, code := parseContactNumber(text)

			assert.Equal(t, validation.Invalid, code)
		})
	}
}

func TestParseComplaintsBookURLRejectsAllButHTTPSAddress(t *testing.T) {
	for _, text := range []string{"http://example.com", "javascript:alert(1)", "example.com/libro", "https://", "https://gob.pe@example.com"} {
		t.Run(text, func(t *testing.T) {
			_, code := parseComplaintsBookURL(text)

			assert.Equal(t, validation.Invalid, code)
		})
	}
}
