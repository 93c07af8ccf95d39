package jobs

import (
	"time"

	"arribo/server/internal/tracking"
)

// NewShipmentPurge returns the job that deletes cached shipments at the end of their retention period.
func NewShipmentPurge(shipments *tracking.Service) Job {
	return Job{Name: "purge-shipments", Interval: time.Hour, Run: shipments.PurgeExpired}
}
