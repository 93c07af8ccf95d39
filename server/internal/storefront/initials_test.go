package storefront_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/storefront"
)

func TestExtractInitials(t *testing.T) {
	for name, expected := range map[string]string{
		"Tecno Sur Importaciones": "TS",
		"Moda y Hogar":            "MH",
		"Ana & Luis":              "AL",
		"ñusta":                   "Ñ",
		"мир техники":             "МТ",
		"龙 商店":                    "龙商",
		"✨ ¡Oferta 24!":           "O2",
		"✨":                       "",
	} {
		assert.Equal(t, expected, storefront.ExtractInitials(name), name)
	}
}
