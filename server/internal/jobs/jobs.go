// Package jobs runs periodic work through asynq, once per interval across all replicas.
// While Redis is down, each replica runs the jobs itself.
package jobs

import (
	"context"
	"time"

	"arribo/server/internal/auth"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/photo"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/storefront"
	"arribo/server/internal/tracking"
)

// Job is idempotent work that finds its input in PostgreSQL, so a missed run loses nothing and a
// repeated or concurrent one does no harm.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// NewRateRefresh returns the job that reads SUNAT's rate.
func NewRateRefresh(rates *exchangerate.Service) Job {
	return Job{Name: "refresh-exchange-rate", Interval: 30 * time.Minute, Run: rates.Refresh}
}

// NewShipmentPurge returns the job that deletes cached shipments at the end of their retention period.
func NewShipmentPurge(shipments *tracking.Service) Job {
	return Job{Name: "purge-shipments", Interval: time.Hour, Run: shipments.PurgeExpired}
}

// NewPhotoPurge returns the job that deletes the photos that no product or store uses.
func NewPhotoPurge(photos *photo.Service) Job {
	return Job{Name: "purge-photos", Interval: 15 * time.Minute, Run: photos.PurgeUnused}
}

// NewSessionPurge returns the job that deletes expired sessions and sign-in codes.
func NewSessionPurge(authService *auth.Service) Job {
	return Job{Name: "purge-sessions", Interval: time.Hour, Run: authService.PurgeExpired}
}

// NewUsernameHoldPurge returns the job that deletes the username holds that have ended.
func NewUsernameHoldPurge(stores *storefront.Service) Job {
	return Job{Name: "purge-username-holds", Interval: time.Hour, Run: stores.PurgeExpiredHolds}
}

// NewRateLimitPurge returns the job that deletes expired request counters.
func NewRateLimitPurge(limiter *ratelimit.Limiter) Job {
	return Job{Name: "purge-rate-limits", Interval: time.Hour, Run: limiter.PurgeExpired}
}
