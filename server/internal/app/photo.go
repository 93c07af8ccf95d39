package app

import (
	"arribo/server/internal/config"
	"arribo/server/internal/objectstorage"
	"arribo/server/internal/photo"
)

func newPhotoService(cfg config.S3, shared infrastructure) *photo.Service {
	return photo.NewService(shared.db, shared.clock, shared.limiter, objectstorage.NewBucket(objectstorage.Options(cfg)))
}
