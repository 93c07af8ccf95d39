package exchangerate_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/exchangerate"
)

func TestImportedRateDoesNotLookReadFromSUNAT(t *testing.T) {
	f := newFixture(t)

	f.importRates(t, newDailyRate(t, "2027-01-08", "3.49", "3.5"))

	latest := f.getLatest(t)
	assert.Equal(t, exchangerate.SourceImport, latest.Source)
	assert.Equal(t, time.Date(2027, time.January, 8, 5, 0, 0, 0, time.UTC), latest.FetchedAt)
}

func TestImportKeepsARateReadFromSUNAT(t *testing.T) {
	f := newFixture(t)
	f.refreshWith(t, newDailyRate(t, "2027-01-08", "3.49", "3.5"))
	expected := f.getLatest(t)

	storedCount := f.importRates(t, newDailyRate(t, "2027-01-08", "3.59", "3.6"))

	assert.Zero(t, storedCount)
	assert.Equal(t, expected, f.getLatest(t))
}

func TestImportReplacesAnEarlierImport(t *testing.T) {
	f := newFixture(t)
	f.importRates(t, newDailyRate(t, "2027-01-07", "3.49", "3.5"))
	corrected := newDailyRate(t, "2027-01-07", "3.59", "3.6")

	f.importRates(t, corrected)

	assert.Equal(t, []exchangerate.DailyRate{corrected}, f.listHistory(t, 30))
}

func TestRefreshReplacesAnImportedRate(t *testing.T) {
	f := newFixture(t)
	f.importRates(t, newDailyRate(t, "2027-01-08", "3.59", "3.6"))
	official := newDailyRate(t, "2027-01-08", "3.49", "3.5")

	f.refreshWith(t, official)

	assert.Equal(t, exchangerate.Rate{DailyRate: official, Source: exchangerate.SourceSUNAT, FetchedAt: startTime}, f.getLatest(t))
}

func TestImportStoresNothingWhenALaterBatchFails(t *testing.T) {
	f := newFixture(t)
	rates := make([]exchangerate.DailyRate, 1500)
	for index := range rates {
		rates[index] = newDailyRate(t, "2027-01-08", "3.49", "3.5")
		rates[index].Date = rates[index].Date.AddDate(0, 0, -index)
	}
	rates[1499].Sell = decimal.Zero

	_, err := exchangerate.Import(t.Context(), f.db, rates)

	require.Error(t, err)
	assert.Empty(t, f.listHistory(t, 366))
}
