package tracking

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseTrackingNumberNormalizes(t *testing.T) {
	for text, expected := range map[string]string{
		"12 3456 7891\n":               "1234567891",
		"jd01-4600-0012":               "JD0146000012",
		"\u200e12\u00a03456\u20137891": "1234567891",
		strings.Repeat("9", 39):        strings.Repeat("9", 39),
	} {
		t.Run(text, func(t *testing.T) {
			actual, err := ParseTrackingNumber(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseTrackingNumberRejects(t *testing.T) {
	for _, text := range []string{"", "123456789", strings.Repeat("9", 40), "1234567891&a=b", "123456789ñ"} {
		t.Run(text, func(t *testing.T) {
			_, err := ParseTrackingNumber(text)

			assert.ErrorIs(t, err, ErrInvalidTrackingNumber)
		})
	}
}
