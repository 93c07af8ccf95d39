// Package apimodel converts the domain values that both the HTTP API and the WebSocket send.
package apimodel

import (
	"encoding/json"

	"github.com/oapi-codegen/runtime/types"

	"arribo/server/api"
	"arribo/server/internal/exchangerate"
)

// FromRate returns rate in the API's shape.
func FromRate(rate exchangerate.Rate) api.Rate {
	sell := json.Number(rate.Sell.String())
	return api.Rate{
		Pair:      api.RatePairUSDPEN,
		Rate:      sell,
		Buy:       json.Number(rate.Buy.String()),
		Sell:      sell,
		Date:      types.Date{Time: rate.Date},
		Source:    string(rate.Source),
		FetchedAt: rate.FetchedAt,
	}
}
