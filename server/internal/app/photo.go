package app

import (
	"os"
	"runtime/debug"

	"arribo/server/internal/config"
	"arribo/server/internal/objectstorage"
	"arribo/server/internal/photo"
)

func newPhotoService(cfg config.S3, shared infrastructure) *photo.Service {
	setDefaultMemoryLimit()
	return photo.NewService(shared.db, shared.clock, shared.limiter, objectstorage.NewBucket(objectstorage.Options(cfg)))
}

// setDefaultMemoryLimit is needed because the collector otherwise lets garbage grow to the size
// of the live heap, which a large decode makes several hundred megabytes.
func setDefaultMemoryLimit() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(photo.MemoryBudgetBytes)
	}
}
