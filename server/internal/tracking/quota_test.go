package tracking

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/ratelimit"
)

const durationUntilMidnightUTC = 9 * time.Hour

func TestDailyLimitRefusesUntilMidnightUTC(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCalls = 1
	f.mustLookUp(newRequest(1, ModeStandard))

	_, err := f.lookUp(newRequest(2, ModeStandard))

	requireRetryAfter(t, err, ErrQuotaExceeded, durationUntilMidnightUTC)
}

func TestDailyLimitsResetAtMidnightUTC(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCalls, f.limits.DailyCallsPerShipment = 1, 1
	f.mustLookUp(newRequest(1, ModeStandard))
	f.clock.Advance(durationUntilMidnightUTC)

	assert.NoError(t, f.mustLookUp(newRequest(1, ModeStandard)).StaleCause)
}

func TestDailyLimitHoldsForConcurrentReplicas(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCalls = 5

	var lookups sync.WaitGroup
	for index := range 20 {
		lookups.Go(func() { _, _ = f.lookUp(newRequest(index, ModeStandard)) })
	}
	lookups.Wait()

	assert.Equal(t, 5, f.getCallCount())
}

func TestShipmentLimitAppliesToOneShipment(t *testing.T) {
	f := newFixture(t)
	for range defaultLimits.DailyCallsPerShipment {
		f.mustLookUp(newRequest(1, ModeRefresh))
		f.clock.Advance(2 * time.Minute)
	}

	require.ErrorIs(t, f.mustLookUp(newRequest(1, ModeRefresh)).StaleCause, ErrQuotaExceeded)
	assert.NoError(t, f.mustLookUp(newRequest(2, ModeRefresh)).StaleCause)
}

func TestClientLimitAppliesToOneClient(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCallsPerClient = 1
	f.mustLookUp(newRequest(1, ModeStandard))
	request := newRequest(2, ModeStandard)

	_, sameClientErr := f.lookUp(request)
	request.ClientID = "other client"
	_, otherClientErr := f.lookUp(request)

	require.ErrorIs(t, sameClientErr, ratelimit.ErrExceeded)
	assert.NoError(t, otherClientErr)
}

func TestClientLimitIgnoresCacheHitsAndRefusedCalls(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCallsPerClient, f.limits.MinCallInterval = 2, 5*time.Second
	f.mustLookUp(newRequest(1, ModeStandard))
	f.mustLookUp(newRequest(1, ModeStandard))
	_, _ = f.lookUp(newRequest(2, ModeStandard))
	f.clock.Advance(5 * time.Second)

	_, err := f.lookUp(newRequest(3, ModeStandard))

	assert.NoError(t, err)
}

func TestBackgroundLookupsStopAtHalfOfEachLimit(t *testing.T) {
	for name, limits := range map[string]Limits{
		"total":        {DailyCalls: 2, DailyCallsPerShipment: 10, DailyCallsPerClient: 10},
		"per shipment": {DailyCalls: 10, DailyCallsPerShipment: 2, DailyCallsPerClient: 10},
		"per client":   {DailyCalls: 10, DailyCallsPerShipment: 10, DailyCallsPerClient: 2},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.limits = limits
			f.mustLookUp(newRequest(1, ModeBackground))
			f.clock.Advance(6 * time.Hour)

			require.Error(t, f.mustLookUp(newRequest(1, ModeBackground)).StaleCause)
			assert.NoError(t, f.mustLookUp(newRequest(1, ModeStandard)).StaleCause)
		})
	}
}

func TestIntervalRefusesALongWait(t *testing.T) {
	f := newFixture(t)
	f.limits.MinCallInterval = 5 * time.Second
	f.mustLookUp(newRequest(1, ModeStandard))
	f.clock.Advance(time.Second)

	_, err := f.lookUp(newRequest(2, ModeStandard))

	requireRetryAfter(t, err, ErrBusy, 4*time.Second)
}

func TestIntervalQueuesShortWaits(t *testing.T) {
	f := newFixture(t)
	f.limits.MinCallInterval = time.Second

	var callDelays []time.Duration
	for index := range 3 {
		callDelay, err := f.newReplica().reserveCall(t.Context(), newRequest(index, ModeStandard))
		require.NoError(t, err)
		callDelays = append(callDelays, callDelay)
	}

	assert.Equal(t, []time.Duration{0, time.Second, 2 * time.Second}, callDelays)
}

func TestCarrierRefusalPausesAllCallsForItsDelay(t *testing.T) {
	f := newFixture(t)
	f.carrier.err = &RetryAfterError{Cause: ErrQuotaExceeded, Delay: 10 * time.Minute}
	_, _ = f.lookUp(newRequest(1, ModeStandard))
	f.carrier.err = nil

	f.clock.Advance(9 * time.Minute)
	_, errDuringPause := f.lookUp(newRequest(2, ModeStandard))
	f.clock.Advance(time.Minute)
	_, errAfterPause := f.lookUp(newRequest(2, ModeStandard))

	requireRetryAfter(t, errDuringPause, ErrQuotaExceeded, time.Minute)
	assert.NoError(t, errAfterPause)
}
