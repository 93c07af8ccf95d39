package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/shopspring/decimal"

	"arribo/server/dev/fakesunat"
	"arribo/server/internal/exchangerate"
)

var sampleSpread = decimal.RequireFromString("0.008")

// newSetRateHandler sets the stand-in's rate and runs the refresh, which pushes the change to clients.
func newSetRateHandler(sunat *fakesunat.Server, rates *exchangerate.Service) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		rate, err := decodeRate(request.Body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		sunat.SetRate(rate.Buy.String(), rate.Sell.String())
		if err := rates.Refresh(request.Context()); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	}
}

// decodeRate reads {"rate":3.58} or {"buy":3.57,"sell":3.58}.
func decodeRate(body io.Reader) (exchangerate.DailyRate, error) {
	var prices struct{ Rate, Buy, Sell *decimal.Decimal }
	if err := json.NewDecoder(body).Decode(&prices); err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("decode request body: %w", err)
	}
	sell := cmp.Or(prices.Sell, prices.Rate)
	if sell == nil {
		return exchangerate.DailyRate{}, errors.New("the request body needs rate or sell")
	}
	buy := cmp.Or(prices.Buy, new(sell.Sub(sampleSpread)))
	return exchangerate.ParseDailyRate(exchangerate.GetLimaDate(time.Now()), buy.String(), sell.String())
}
