package jobs

import (
	"time"

	"arribo/server/internal/ratelimit"
)

// NewRateLimitPurge returns the job that deletes expired request counters.
func NewRateLimitPurge(limiter *ratelimit.Limiter) Job {
	return Job{Name: "purge-rate-limits", Interval: time.Hour, Run: limiter.PurgeExpired}
}
