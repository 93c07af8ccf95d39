package tracking

import (
	"context"
	"errors"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/ratelimit"
)

// The app's request timeout is 8 s. lookupTimeout covers both waits and the queries around them.
const (
	maxCallDelay   = 2 * time.Second
	carrierTimeout = 5 * time.Second
	lookupTimeout  = 7500 * time.Millisecond
)

// Carrier is the source of shipments.
type Carrier interface {
	IsConfigured() bool
	// FetchShipment fails with ErrNotFound, ErrUnavailable, ErrNotConfigured or a *RetryAfterError.
	FetchShipment(ctx context.Context, trackingNumber, language string) (Shipment, error)
}

// Publisher sends a changed shipment to the clients that subscribed to it in language.
type Publisher interface {
	PublishShipment(ctx context.Context, result Result, language string)
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Limiter   *ratelimit.Limiter
	Carrier   Carrier
	Publisher Publisher
}

// Service looks up shipments. Replicas that share a database share its cache and limits.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	logger         *slog.Logger
	limiter        *ratelimit.Limiter
	carrier        Carrier
	publisher      Publisher
	limits         Limits
	pendingFetches singleflight.Group
}

// NewService returns a Service that calls the carrier within limits.
func NewService(dependencies Dependencies, limits Limits) *Service {
	return &Service{
		db:        dependencies.DB,
		clock:     dependencies.Clock,
		logger:    dependencies.Logger,
		limiter:   dependencies.Limiter,
		carrier:   dependencies.Carrier,
		publisher: dependencies.Publisher,
		limits:    limits,
	}
}

// LookUpShipment returns the cached shipment if it is recent enough for request.Mode, and otherwise calls
// the carrier. If that is impossible, it returns the cached shipment with a StaleCause, or else the cause.
func (s *Service) LookUpShipment(ctx context.Context, request Request) (Result, error) {
	var err error
	if request.TrackingNumber, err = ParseTrackingNumber(request.TrackingNumber); err != nil {
		return Result{}, err
	}
	// Other clients can be waiting for the same call, so a client's disconnection does not cancel it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), lookupTimeout)
	defer cancel()

	cached, err := s.readCache(ctx, request)
	if err != nil {
		return Result{}, err
	}
	if err := s.extendRetention(ctx, cached); err != nil {
		return Result{}, err
	}
	if cached.isFresh(request.Mode, s.clock.Now()) {
		return cached.toResult()
	}

	fetched, err := s.fetchMerged(ctx, request)
	switch {
	case err == nil:
		return fetched.toResult()
	case cached.Shipment != nil && allowsStaleResult(err):
		return Result{Shipment: *cached.Shipment, FetchedAt: cached.FetchedAt, StaleCause: err}, nil
	default:
		return Result{}, err
	}
}

// allowsStaleResult excludes ErrBusy, because a client that retries in a few seconds gets current data.
func allowsStaleResult(err error) bool {
	return errors.Is(err, ErrQuotaExceeded) || errors.Is(err, ratelimit.ErrExceeded) ||
		errors.Is(err, ErrUnavailable) || errors.Is(err, ErrNotConfigured)
}

// fetchMerged shares one fetch among the equal requests of this replica.
func (s *Service) fetchMerged(ctx context.Context, request Request) (cachedShipment, error) {
	if !s.carrier.IsConfigured() {
		return cachedShipment{}, ErrNotConfigured
	}
	key := strings.Join([]string{request.TrackingNumber, request.Language, string(request.Mode)}, " ")
	for {
		isLeader := false
		entry, err, _ := s.pendingFetches.Do(key, func() (any, error) {
			isLeader = true
			return s.fetchWithLease(ctx, request)
		})
		// The leader's per-client limit does not apply to the other clients.
		if isLeader || !errors.Is(err, ratelimit.ErrExceeded) {
			return entry.(cachedShipment), err
		}
	}
}

// fetchWithLease shares one fetch among replicas and modes: without the lease, it reads what the holder stored.
func (s *Service) fetchWithLease(ctx context.Context, request Request) (cachedShipment, error) {
	hasLease, err := s.acquireLease(ctx, request)
	if err != nil {
		return cachedShipment{}, err
	}
	if hasLease {
		defer s.releaseLease(ctx, request)
	} else if err := s.waitForLeaseRelease(ctx, request); err != nil {
		return cachedShipment{}, err
	}

	cached, err := s.readCache(ctx, request)
	if err != nil || cached.isFresh(request.Mode, s.clock.Now()) {
		return cached, err
	}
	if !hasLease {
		// The holder failed, and the wait used the time that another call would need.
		return cachedShipment{}, &RetryAfterError{Cause: ErrBusy, Delay: time.Second}
	}

	shipment, err := s.callCarrier(ctx, request)
	if err != nil && !errors.Is(err, ErrNotFound) {
		return cachedShipment{}, err
	}
	fetched := newCachedShipment(request, shipment, s.clock.Now())
	if err := s.writeCache(ctx, fetched); err != nil {
		return cachedShipment{}, err
	}
	if shipment != nil && !reflect.DeepEqual(shipment, cached.Shipment) {
		s.publisher.PublishShipment(ctx, Result{Shipment: *shipment, FetchedAt: fetched.FetchedAt}, request.Language)
	}
	return fetched, nil
}

func (s *Service) callCarrier(ctx context.Context, request Request) (*Shipment, error) {
	callDelay, err := s.reserveCall(ctx, request)
	if err != nil {
		return nil, err
	}
	time.Sleep(callDelay)

	carrierCtx, cancel := context.WithTimeout(ctx, carrierTimeout)
	defer cancel()
	shipment, err := s.carrier.FetchShipment(carrierCtx, request.TrackingNumber, request.Language)
	if err == nil {
		return &shipment, nil
	}
	// A stale result is a 200, so the request's log entry would not show this failure.
	if !errors.Is(err, ErrNotFound) {
		s.logger.WarnContext(ctx, "carrier call failed", "error", err)
	}
	if refusal, ok := errors.AsType[*RetryAfterError](err); ok {
		return nil, errors.Join(err, s.pauseCalls(ctx, refusal.Delay))
	}
	return nil, err
}
