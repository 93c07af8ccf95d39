package storepage

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
)

func TestFormatPen(t *testing.T) {
	for amount, expected := range map[string]string{
		"0.05":        "S/ 0.05",
		"89":          "S/ 89.00",
		"1234.5":      "S/ 1,234.50",
		"99999999.99": "S/ 99,999,999.99",
	} {
		assert.Equal(t, expected, formatPen(decimal.RequireFromString(amount)))
	}
}

func TestSummarizeTextTruncatesByCharacter(t *testing.T) {
	assert.Equal(t, "ñandú…", summarizeText("ñandú\n\nde peluche", 7))
}
