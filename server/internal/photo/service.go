// Package photo converts, stores, serves and purges the photos of products and store logos.
package photo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/ratelimit"
)

const (
	// ContentType is the media type of every size.
	ContentType = "image/jpeg"
	// storageTimeout reports an unresponsive bucket inside the app's 8 s request timeout.
	storageTimeout = 5 * time.Second
	// processingTimeout reports busy decoders inside the app's 60 s upload timeout.
	processingTimeout = 45 * time.Second
)

// Photo is the record of an upload. Its content is in the object storage.
type Photo struct {
	ID uuid.UUID
	// OwnerID is nil once the photo is waiting to be purged.
	OwnerID *uuid.UUID
	// Width and Height are the dimensions of SizeLarge.
	Width, Height int
	// HasMediumSize is false for a photo stored without SizeMedium, which serves SizeLarge instead.
	HasMediumSize bool
	// RetainUntil is the time until which the photo is kept even if nothing uses it.
	RetainUntil time.Time
	CreatedAt   time.Time
}

// Storage holds the content of photos.
type Storage interface {
	PutObject(ctx context.Context, key, contentType string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	DeleteObject(ctx context.Context, key string) error
}

// Service implements uploading, reading and purging photos.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	storage   Storage
	processor *Processor
}

// NewService returns a Service. A process needs only one, since each has its own memory budget.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, storage Storage) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, storage: storage, processor: NewProcessor(processingTimeout)}
}

// ReadContent returns one size of a photo that a public page shows or that viewerID owns. Any
// other photo is ErrNotFound. An anonymous viewer has the id uuid.Nil.
func (s *Service) ReadContent(ctx context.Context, viewerID, photoID uuid.UUID, size Size) ([]byte, error) {
	var record Photo
	err := s.db.WithContext(ctx).Select("has_medium_size").Where("id = ?", photoID).
		Where("owner_id = ? OR EXISTS (SELECT FROM photo_attachments WHERE photo_id = ? AND is_public)", viewerID, photoID).
		Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("check access to photo %s: %w", photoID, err)
	}
	if size == SizeMedium && !record.HasMediumSize {
		size = SizeLarge
	}

	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	content, err := s.storage.GetObject(ctx, buildObjectKey(photoID, size))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return content, nil
}

func buildObjectKey(photoID uuid.UUID, size Size) string {
	return fmt.Sprintf("photos/%s-%s.jpg", photoID, size)
}

// runForEachSize runs a storage operation for all sizes concurrently, within storageTimeout.
func runForEachSize(ctx context.Context, operation func(context.Context, Size) error) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	var group errgroup.Group
	for _, size := range Sizes {
		group.Go(func() error { return operation(ctx, size) })
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return nil
}
