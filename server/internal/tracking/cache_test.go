package tracking

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/test/testdatabase"
)

const day = 24 * time.Hour

func TestLookUpShipmentCallsTheCarrierOnlyAfterTheModesTTL(t *testing.T) {
	for mode, cacheTTL := range map[Mode]time.Duration{
		ModeRefresh:    2 * time.Minute,
		ModeStandard:   30 * time.Minute,
		ModeBackground: 6 * time.Hour,
	} {
		t.Run(string(mode), func(t *testing.T) {
			f := newFixture(t)
			first := f.mustLookUp(newRequest(1, ModeStandard))

			f.clock.Advance(cacheTTL - time.Second)
			beforeExpiry := f.mustLookUp(newRequest(1, mode))
			f.clock.Advance(time.Second)
			atExpiry := f.mustLookUp(newRequest(1, mode))

			assert.Equal(t, first, beforeExpiry)
			assert.Equal(t, startTime.Add(cacheTTL), atExpiry.FetchedAt)
		})
	}
}

func TestLookUpShipmentCachesEachLanguage(t *testing.T) {
	f := newFixture(t)
	request := newRequest(1, ModeStandard)
	f.mustLookUp(request)
	request.Language = "en"

	assert.Equal(t, "text in en", f.mustLookUp(request).Shipment.StatusDescription)
}

func TestLookUpShipmentDoesNotRefetchAfterDelivery(t *testing.T) {
	f := newFixture(t)
	f.carrier.shipment.Status = StatusDelivered
	f.mustLookUp(newRequest(1, ModeStandard))
	f.clock.Advance(10 * day)

	f.mustLookUp(newRequest(1, ModeRefresh))

	assert.Equal(t, 1, f.getCallCount())
}

func TestLookUpShipmentCachesAnUnknownNumberForFiveMinutes(t *testing.T) {
	f := newFixture(t)
	f.carrier.err = ErrNotFound
	_, _ = f.lookUp(newRequest(1, ModeStandard))
	f.carrier.err = nil

	f.clock.Advance(4 * time.Minute)
	_, errBeforeExpiry := f.lookUp(newRequest(1, ModeStandard))
	f.clock.Advance(time.Minute)
	_, errAtExpiry := f.lookUp(newRequest(1, ModeStandard))

	require.ErrorIs(t, errBeforeExpiry, ErrNotFound)
	assert.NoError(t, errAtExpiry)
}

func TestLookUpShipmentReturnsTheExpiredEntryWhenTheCarrierFails(t *testing.T) {
	for _, cause := range []error{ErrUnavailable, ErrNotConfigured, &RetryAfterError{Cause: ErrQuotaExceeded}} {
		t.Run(cause.Error(), func(t *testing.T) {
			f := newFixture(t)
			expected := f.mustLookUp(newRequest(1, ModeStandard))
			f.clock.Advance(time.Hour)
			f.carrier.err = cause

			actual := f.mustLookUp(newRequest(1, ModeStandard))

			assert.Equal(t, expected.Shipment, actual.Shipment)
			assert.Equal(t, startTime, actual.FetchedAt)
			assert.ErrorIs(t, actual.StaleCause, cause)
		})
	}
}

func TestLookUpShipmentDoesNotReturnAnExpiredNotFoundAfterA429(t *testing.T) {
	f := newFixture(t)
	f.carrier.err = ErrNotFound
	_, _ = f.lookUp(newRequest(1, ModeStandard))
	f.clock.Advance(time.Hour)
	f.carrier.err = &RetryAfterError{Cause: ErrQuotaExceeded, Delay: time.Minute}

	_, err := f.lookUp(newRequest(1, ModeStandard))

	requireRetryAfter(t, err, ErrQuotaExceeded, time.Minute)
}

func (f *fixture) countRowsAfterPurge(table string) int {
	f.t.Helper()
	require.NoError(f.t, f.newReplica().PurgeExpired(f.t.Context()))
	return testdatabase.CountRows(f.t, f.db, table)
}

func TestPurgeExpiredDeletesAShipmentAtTheEndOfItsRetention(t *testing.T) {
	for name, testCase := range map[string]struct {
		shipment                  Shipment
		retentionAfterLastRequest time.Duration
	}{
		"30 days after the last request": {Shipment{Status: StatusTransit}, 30 * day},
		"30 days after the delivery":     {Shipment{Status: StatusDelivered, StatusTimestamp: "2027-01-04T11:05:00"}, 15 * day},
		"delivery without a timestamp":   {Shipment{Status: StatusDelivered}, 20 * day},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.carrier.shipment = testCase.shipment
			f.mustLookUp(newRequest(1, ModeStandard))
			f.clock.Advance(10 * day)
			f.carrier.err = ErrUnavailable
			f.mustLookUp(newRequest(1, ModeStandard))

			f.clock.Advance(testCase.retentionAfterLastRequest - day)
			rowCountBefore := f.countRowsAfterPurge("cached_shipments")
			f.clock.Advance(day)

			assert.Equal(t, 1, rowCountBefore)
			assert.Zero(t, f.countRowsAfterPurge("cached_shipments"))
		})
	}
}

func TestPurgeExpiredKeepsOnlyTodaysCallCounts(t *testing.T) {
	f := newFixture(t)
	f.mustLookUp(newRequest(1, ModeStandard))
	f.clock.Advance(day)
	f.mustLookUp(newRequest(2, ModeStandard))

	assert.Equal(t, 1, f.countRowsAfterPurge("shipment_quotas"))
}
