package exchangerate_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/exchangerate"
)

func TestConcurrentFirstReadsFetchOnce(t *testing.T) {
	f := newFixture(t)
	f.fetcher.rate = newDailyRate(t, "2027-01-08", "3.49", "3.5")

	var group sync.WaitGroup
	for range 50 {
		group.Go(func() {
			_, err := f.service.GetLatest(t.Context())
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, f.fetcher.callCount.Load())
}

func TestFailedRefreshKeepsTheRateAndItsFetchedAt(t *testing.T) {
	f := newFixture(t)
	rate := newDailyRate(t, "2027-01-08", "3.49", "3.5")
	f.refreshWith(t, rate)
	f.clock.Advance(time.Hour)
	f.fetcher.err = errors.New("firewall page")

	require.Error(t, f.service.Refresh(t.Context()))

	assert.Equal(t, exchangerate.Rate{DailyRate: rate, Source: exchangerate.SourceSUNAT, FetchedAt: startTime}, f.getLatest(t))
}

func TestUnchangedRateGetsANewFetchedAt(t *testing.T) {
	f := newFixture(t)
	rate := newDailyRate(t, "2027-01-08", "3.49", "3.5")
	f.refreshWith(t, rate)
	f.clock.Advance(time.Hour)

	f.refreshWith(t, rate)

	assert.Equal(t, startTime.Add(time.Hour), f.getLatest(t).FetchedAt)
}

func TestRefreshUpsertsBySUNATDate(t *testing.T) {
	f := newFixture(t)
	f.refreshWith(t, newDailyRate(t, "2027-01-07", "3.49", "3.5"))
	corrected := newDailyRate(t, "2027-01-07", "3.62", "3.63")

	f.refreshWith(t, corrected)

	assert.Equal(t, []exchangerate.DailyRate{corrected}, f.listHistory(t, 30))
}

func TestRefreshPublishesOnlyChangesOfTheLatestRate(t *testing.T) {
	f := newFixture(t)
	first := newDailyRate(t, "2027-01-07", "3.49", "3.5")
	nextDay := newDailyRate(t, "2027-01-08", "3.49", "3.5")
	corrected := newDailyRate(t, "2027-01-08", "3.49", "3.51")

	for _, rate := range []exchangerate.DailyRate{first, first, nextDay, first, corrected} {
		f.refreshWith(t, rate)
	}

	assert.Equal(t, []exchangerate.DailyRate{first, nextDay, corrected}, f.publisher.published)
}

func TestOlderDateFromSUNATLeavesTheLatestRateUnchanged(t *testing.T) {
	f := newFixture(t)
	f.refreshWith(t, newDailyRate(t, "2027-01-08", "3.49", "3.5"))
	expected := f.getLatest(t)
	f.clock.Advance(time.Hour)

	f.refreshWith(t, newDailyRate(t, "2027-01-07", "3.59", "3.6"))

	assert.Equal(t, expected, f.getLatest(t))
}

func TestRefreshRefusesAFutureDate(t *testing.T) {
	f := newFixture(t)
	f.fetcher.rate = newDailyRate(t, "2027-08-01", "3.49", "3.5")

	err := f.service.Refresh(t.Context())

	require.ErrorContains(t, err, "2027-08-01 is in the future")
	assert.Empty(t, f.listHistory(t, 30))
}

func TestHistoryCountsLimaDaysAndLeavesGaps(t *testing.T) {
	f := newFixture(t)
	firstDay := newDailyRate(t, "2027-01-06", "3.51", "3.52")
	today := newDailyRate(t, "2027-01-08", "3.49", "3.5")
	f.importRates(t, today, firstDay, newDailyRate(t, "2027-01-05", "3.53", "3.54"))

	assert.Equal(t, []exchangerate.DailyRate{firstDay, today}, f.listHistory(t, 3))
}
