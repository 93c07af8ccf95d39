package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// PurgeGracePeriod is longer than any request that is still writing or attaching a photo.
	PurgeGracePeriod = 5 * time.Minute
	purgeBatchSize   = 200
)

// RetainPhotos checks that ownerID owns each of the distinct photoIDs, and keeps them from the
// purge while tx attaches them. A lock alone would not: a purge that waited for it would recheck
// the photo's row, but not see the new attachment.
func RetainPhotos(tx *gorm.DB, ownerID uuid.UUID, photoIDs []uuid.UUID, now time.Time) error {
	result := tx.Model(&Photo{}).Where("owner_id = ? AND id IN ?", ownerID, photoIDs).
		Update("retain_until", now.Add(PurgeGracePeriod))
	if result.Error != nil {
		return fmt.Errorf("retain photos: %w", result.Error)
	}
	if result.RowsAffected != int64(len(photoIDs)) {
		return ErrNotFound
	}
	return nil
}

// PurgeUnused deletes the photos that no product or store uses. It finds them in PostgreSQL and
// deletes a row only after its objects, so a failed run leaves its work to the next.
func (s *Service) PurgeUnused(ctx context.Context) error {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Model(&Photo{}).
		Where("owner_id IS NOT NULL AND retain_until <= ?", now).
		Where("NOT EXISTS (SELECT FROM photo_attachments WHERE photo_id = photos.id)").
		Update("owner_id", nil).Error
	if err != nil {
		return fmt.Errorf("mark unused photos: %w", err)
	}

	var batch []Photo
	err = s.db.WithContext(ctx).Where("owner_id IS NULL AND created_at <= ?", now.Add(-PurgeGracePeriod)).
		FindInBatches(&batch, purgeBatchSize, func(*gorm.DB, int) error { return s.deletePhotos(ctx, batch) }).Error
	if err != nil {
		return fmt.Errorf("purge unused photos: %w", err)
	}
	return nil
}

func (s *Service) deletePhotos(ctx context.Context, records []Photo) error {
	for _, record := range records {
		err := runForEachSize(ctx, func(ctx context.Context, size Size) error {
			return s.storage.DeleteObject(ctx, buildObjectKey(record.ID, size))
		})
		if err != nil {
			return err
		}
		if err := s.db.WithContext(ctx).Delete(&record).Error; err != nil {
			return err
		}
	}
	return nil
}
