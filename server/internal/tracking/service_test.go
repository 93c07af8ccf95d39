package tracking

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLookUpShipmentMergesConcurrentLookupsAcrossReplicasAndModes(t *testing.T) {
	f := newFixture(t)
	replicas := []*Service{f.newReplica(), f.newReplica()}
	modes := []Mode{ModeStandard, ModeRefresh, ModeBackground}
	var started, finished sync.WaitGroup
	started.Add(100)
	f.carrier.beforeCall = func(context.Context) { started.Wait() }

	for index := range 100 {
		finished.Go(func() {
			started.Done()
			_, err := replicas[index%len(replicas)].LookUpShipment(t.Context(), newRequest(1, modes[index%len(modes)]))
			assert.NoError(t, err)
		})
	}
	finished.Wait()

	assert.Equal(t, 1, f.getCallCount())
}

func TestLookUpShipmentDoesNotShareAClientsRefusalWithMergedLookups(t *testing.T) {
	f := newFixture(t)
	f.limits.DailyCallsPerClient = 1
	f.mustLookUp(newRequest(1, ModeStandard))
	replica := f.newReplica()
	limitedRequest, allowedRequest := newRequest(2, ModeStandard), newRequest(2, ModeStandard)
	allowedRequest.ClientID = "other client"

	var lookups sync.WaitGroup
	for range 20 {
		lookups.Go(func() {
			_, err := replica.LookUpShipment(t.Context(), allowedRequest)
			assert.NoError(t, err)
		})
		lookups.Go(func() { _, _ = replica.LookUpShipment(t.Context(), limitedRequest) })
	}
	lookups.Wait()
}

func TestLookUpShipmentTakesOverAnExpiredLease(t *testing.T) {
	f := newFixture(t)
	_, err := f.newReplica().acquireLease(t.Context(), newRequest(1, ModeStandard))
	require.NoError(t, err)
	f.clock.Advance(leaseTTL)

	f.mustLookUp(newRequest(1, ModeStandard))

	assert.Equal(t, 1, f.getCallCount())
}

func TestLookUpShipmentCachesTheResponseAfterTheClientDisconnects(t *testing.T) {
	f := newFixture(t)
	ctx, disconnect := context.WithCancel(t.Context())
	f.carrier.beforeCall = func(context.Context) { disconnect() }
	_, _ = f.newReplica().LookUpShipment(ctx, newRequest(1, ModeStandard))

	f.mustLookUp(newRequest(1, ModeStandard))

	assert.Equal(t, 1, f.getCallCount())
}

func TestLookUpShipmentEndsTheCallBeforeTheAppsTimeout(t *testing.T) {
	f := newFixture(t)
	var callTimeout time.Duration
	f.carrier.beforeCall = func(ctx context.Context) {
		deadline, _ := ctx.Deadline()
		callTimeout = time.Until(deadline)
	}

	f.mustLookUp(newRequest(1, ModeStandard))

	assert.Positive(t, callTimeout)
	assert.Less(t, maxCallDelay+callTimeout, 8*time.Second)
}

func TestLookUpShipmentMakesNoCallWithoutAnAPIKey(t *testing.T) {
	f := newFixture(t)
	f.carrier.hasNoKey = true

	_, err := f.lookUp(newRequest(1, ModeStandard))

	require.ErrorIs(t, err, ErrNotConfigured)
	assert.Zero(t, f.getCallCount())
}

func TestLookUpShipmentPublishesOnlyChanges(t *testing.T) {
	f := newFixture(t)

	for _, status := range []Status{StatusTransit, StatusTransit, StatusDelivered} {
		f.carrier.shipment.Status = status
		f.mustLookUp(newRequest(1, ModeStandard))
		f.clock.Advance(time.Hour)
	}

	assert.Equal(t, []Status{StatusTransit, StatusDelivered}, f.publisher.statuses)
}
