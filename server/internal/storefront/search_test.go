package storefront

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSearchTermsHaveNoPluralEnding(t *testing.T) {
	assert.Equal(t, []string{"reloj", "MOCHILA", "audífono", "base"}, listSearchTerms("relojes MOCHILAS audífonos bases"))
}

func TestSearchTermsKeepShortWordsAndModelNumbers(t *testing.T) {
	assert.Equal(t, []string{"Asus", "GPS", "iPhone6s"}, listSearchTerms("Asus GPS iPhone6s"))
}

func TestSearchTermsHaveNoSurroundingPunctuation(t *testing.T) {
	assert.Equal(t, []string{"reloj", "3.5mm", "H&M"}, listSearchTerms(`“reloj”, 3.5mm ¿H&M?`))
}
