package exchangerate_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock/clocktest"
	"arribo/server/internal/exchangerate"
	"arribo/server/test/testdatabase"
)

// startTime is 22:00 on 8 January in Lima, when it is already 9 January in UTC.
var startTime = time.Date(2027, time.January, 9, 3, 0, 0, 0, time.UTC)

type fakeFetcher struct {
	rate      exchangerate.DailyRate
	err       error
	callCount atomic.Int32
}

func (f *fakeFetcher) FetchRate(context.Context) (exchangerate.DailyRate, error) {
	f.callCount.Add(1)
	return f.rate, f.err
}

type fakePublisher struct {
	published []exchangerate.DailyRate
}

func (p *fakePublisher) PublishRate(_ context.Context, rate exchangerate.Rate) {
	p.published = append(p.published, rate.DailyRate)
}

type fixture struct {
	service   *exchangerate.Service
	db        *gorm.DB
	clock     *clocktest.Clock
	fetcher   *fakeFetcher
	publisher *fakePublisher
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{db: testdatabase.Open(t), clock: clocktest.New(startTime), fetcher: &fakeFetcher{}, publisher: &fakePublisher{}}
	f.service = exchangerate.NewService(f.db, f.clock, f.fetcher, f.publisher)
	return f
}

func (f fixture) refreshWith(t *testing.T, rate exchangerate.DailyRate) {
	t.Helper()
	f.fetcher.rate = rate
	require.NoError(t, f.service.Refresh(t.Context()))
}

func (f fixture) importRates(t *testing.T, rates ...exchangerate.DailyRate) int {
	t.Helper()
	storedCount, err := exchangerate.Import(t.Context(), f.db, rates)
	require.NoError(t, err)
	return storedCount
}

func (f fixture) getLatest(t *testing.T) exchangerate.Rate {
	t.Helper()
	rate, err := f.service.GetLatest(t.Context())
	require.NoError(t, err)
	return rate
}

func (f fixture) listHistory(t *testing.T, dayCount int) []exchangerate.DailyRate {
	t.Helper()
	rates, err := f.service.ListHistory(t.Context(), dayCount)
	require.NoError(t, err)
	var dailyRates []exchangerate.DailyRate
	for _, rate := range rates {
		dailyRates = append(dailyRates, rate.DailyRate)
	}
	return dailyRates
}

func newDailyRate(t *testing.T, dateText, buy, sell string) exchangerate.DailyRate {
	t.Helper()
	date, err := time.Parse(time.DateOnly, dateText)
	require.NoError(t, err)
	rate, err := exchangerate.ParseDailyRate(date, buy, sell)
	require.NoError(t, err)
	return rate
}
