package storefront

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUsernameAlternativesStartWithValidSpelling(t *testing.T) {
	assert.Equal(t, "mi-tienda-nandu", listUsernameAlternatives("mi tienda_ñandú!")[0])
}

func TestUsernameAlternativesShortenLongNameToFitSuffix(t *testing.T) {
	assert.Contains(t, listUsernameAlternatives("distribuidora-del-pacifico-sur"), "distribuidora-del-pacifico-pe")
}

func TestUsernameAlternativesLengthenShortName(t *testing.T) {
	assert.Equal(t, "jr-pe", listUsernameAlternatives("jr")[0])
}

func TestReservedUsernameHasNoAlternatives(t *testing.T) {
	assert.Empty(t, listUsernameAlternatives("sunat"))
}
