package jobs

import (
	"time"

	"arribo/server/internal/auth"
	"arribo/server/internal/photo"
	"arribo/server/internal/storefront"
)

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
