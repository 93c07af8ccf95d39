package main

import (
	"context"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"arribo/server/internal/config"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/postgres"
)

// sampleSellRates holds thousandths of a sol, oldest first. The last one is yesterday's.
var sampleSellRates = []int64{
	3562, 3558, 3566, 3571, 3571, 3571, 3564, 3552, 3547, 3551,
	3543, 3543, 3543, 3536, 3528, 3533, 3541, 3538, 3538, 3538,
	3526, 3519, 3523, 3514, 3508, 3508, 3508, 3517, 3521, 3512,
}

// seedRates fills the days before today that have no rate with samples, and reads today's from the stand-in.
func seedRates(ctx context.Context, cfg config.Database, rates *exchangerate.Service) error {
	database, err := postgres.Open(ctx, cfg.URL, cfg.MaxConnections)
	if err != nil {
		return err
	}
	defer database.Close()

	stored, err := rates.ListHistory(ctx, len(sampleSellRates)+1)
	if err != nil {
		return err
	}
	var samples []exchangerate.DailyRate
	for index, thousandths := range sampleSellRates {
		date := exchangerate.GetLimaDate(time.Now()).AddDate(0, 0, index-len(sampleSellRates))
		if !slices.ContainsFunc(stored, func(rate exchangerate.Rate) bool { return rate.Date.Equal(date) }) {
			sell := decimal.New(thousandths, -3)
			samples = append(samples, exchangerate.DailyRate{Date: date, Buy: sell.Sub(sampleSpread), Sell: sell})
		}
	}
	if _, err := exchangerate.Import(ctx, database.GORM, samples); err != nil {
		return err
	}
	return rates.Refresh(ctx)
}
