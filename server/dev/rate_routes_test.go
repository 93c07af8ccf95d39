package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDecodeRateAcceptsOneOrBothPrices(t *testing.T) {
	for body, expectedBuy := range map[string]string{`{"rate":3.58}`: "3.572", `{"buy":3.5,"sell":3.58}`: "3.5"} {
		rate, err := decodeRate(strings.NewReader(body))

		require.NoError(t, err)
		assert.Equal(t, expectedBuy, rate.Buy.String())
		assert.Equal(t, "3.58", rate.Sell.String())
	}
}

func TestDecodeRateRefusesAnInvalidBody(t *testing.T) {
	for _, body := range []string{``, `{}`, `{"rate":358}`, `{"buy":3.6,"sell":3.5}`} {
		_, err := decodeRate(strings.NewReader(body))

		assert.Error(t, err, body)
	}
}
