package tracking

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock/clocktest"
	"arribo/server/internal/ratelimit"
	"arribo/server/test/testdatabase"
)

var (
	startTime     = time.Date(2027, time.January, 9, 15, 0, 0, 0, time.UTC)
	defaultLimits = Limits{DailyCalls: 250, DailyCallsPerShipment: 10, DailyCallsPerClient: 50}
)

type fakeCarrier struct {
	shipment   Shipment
	err        error
	hasNoKey   bool
	beforeCall func(ctx context.Context)
	callCount  atomic.Int32
}

func (c *fakeCarrier) IsConfigured() bool { return !c.hasNoKey }

func (c *fakeCarrier) FetchShipment(ctx context.Context, trackingNumber, language string) (Shipment, error) {
	c.callCount.Add(1)
	if c.beforeCall != nil {
		c.beforeCall(ctx)
	}
	shipment := c.shipment
	shipment.TrackingNumber, shipment.StatusDescription = trackingNumber, "text in "+language
	return shipment, c.err
}

type fakePublisher struct {
	mutex    sync.Mutex
	statuses []Status
}

func (p *fakePublisher) PublishShipment(_ context.Context, result Result, _ string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.statuses = append(p.statuses, result.Shipment.Status)
}

type fixture struct {
	t         *testing.T
	db        *gorm.DB
	clock     *clocktest.Clock
	carrier   *fakeCarrier
	publisher *fakePublisher
	limits    Limits
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return &fixture{
		t:         t,
		db:        testdatabase.Open(t),
		clock:     clocktest.New(startTime),
		carrier:   &fakeCarrier{shipment: Shipment{Status: StatusTransit, Events: []Event{{Description: "Picked up"}}}},
		publisher: &fakePublisher{},
		limits:    defaultLimits,
	}
}

func (f *fixture) newReplica() *Service {
	return NewService(Dependencies{
		DB:        f.db,
		Clock:     f.clock,
		Logger:    slog.New(slog.DiscardHandler),
		Limiter:   ratelimit.NewLimiter(f.db, f.clock, []byte("test")),
		Carrier:   f.carrier,
		Publisher: f.publisher,
	}, f.limits)
}

// lookUp uses a new replica each time, so every test shows that the state is in PostgreSQL.
func (f *fixture) lookUp(request Request) (Result, error) {
	return f.newReplica().LookUpShipment(f.t.Context(), request)
}

func (f *fixture) mustLookUp(request Request) Result {
	f.t.Helper()
	result, err := f.lookUp(request)
	require.NoError(f.t, err)
	return result
}

func (f *fixture) getCallCount() int { return int(f.carrier.callCount.Load()) }

func newRequest(shipmentIndex int, mode Mode) Request {
	return Request{TrackingNumber: fmt.Sprintf("JD%08d", shipmentIndex), Language: "es", Mode: mode, ClientID: "client"}
}

func requireRetryAfter(t *testing.T, err, expectedCause error, expectedDelay time.Duration) {
	t.Helper()
	var actual *RetryAfterError
	require.ErrorAs(t, err, &actual)
	require.Equal(t, &RetryAfterError{Cause: expectedCause, Delay: expectedDelay}, actual)
}
