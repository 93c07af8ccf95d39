package storefront

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRemovePluralEndingReturnsTheSingular(t *testing.T) {
	for plural, expected := range map[string]string{"relojes": "reloj", "audífonos": "audífono", "bases": "base"} {
		assert.Equal(t, expected, removePluralEnding(plural))
	}
}

func TestRemovePluralEndingKeepsShortWordsAndModelNumbers(t *testing.T) {
	for _, word := range []string{"asus", "gps", "iphone6s"} {
		assert.Equal(t, word, removePluralEnding(word))
	}
}
