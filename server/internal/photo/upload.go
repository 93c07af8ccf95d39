package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"arribo/server/internal/auth"
	"arribo/server/internal/ratelimit"
)

const (
	// MaxPhotosPerAccount covers five photos for each of 500 products, a logo and replacements.
	MaxPhotosPerAccount = 3000
	// UploadRetention is how long an upload waits for a product or store to use it.
	UploadRetention = 24 * time.Hour
)

var uploadRule = ratelimit.Rule{Name: "photo-uploads", Limit: 1000, Window: time.Hour}

// UploadPhoto converts and stores an uploaded file. It returns only after every size is stored.
func (s *Service) UploadPhoto(ctx context.Context, ownerID uuid.UUID, upload io.Reader) (uuid.UUID, error) {
	if err := s.limiter.Consume(ctx, uploadRule, ownerID.String()); err != nil {
		return uuid.Nil, err
	}
	renditions, err := s.processUpload(ctx, upload)
	if err != nil {
		return uuid.Nil, err
	}
	// The row comes first, so that the purge job finds the objects of an interrupted upload.
	record, err := s.createRecord(ctx, ownerID, renditions)
	if err != nil {
		return uuid.Nil, err
	}
	err = runForEachSize(ctx, func(ctx context.Context, size Size) error {
		return s.storage.PutObject(ctx, buildObjectKey(record.ID, size), ContentType, renditions.ContentBySize[size])
	})
	if err != nil {
		// Without an owner, the row stops counting toward the quota, also after its client has disconnected.
		return uuid.Nil, errors.Join(err, s.db.WithContext(context.WithoutCancel(ctx)).Model(&record).Update("owner_id", nil).Error)
	}
	return record.ID, nil
}

// processUpload buffers upload in a temporary file, so that it takes no memory while it is queued.
func (s *Service) processUpload(ctx context.Context, upload io.Reader) (Renditions, error) {
	file, err := os.CreateTemp("", "arribo-upload-")
	if err != nil {
		return Renditions{}, fmt.Errorf("create temporary file: %w", err)
	}
	// An unlinked file stays readable while it is open, and a killed replica leaves nothing behind.
	if err := os.Remove(file.Name()); err != nil {
		// Windows cannot remove an open file.
		defer os.Remove(file.Name())
	}
	defer file.Close()

	byteCount, err := io.Copy(file, io.LimitReader(upload, MaxFileBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return Renditions{}, fmt.Errorf("buffer upload: %w", err)
	}
	if err != nil {
		return Renditions{}, fmt.Errorf("%w: read upload: %w", ErrInvalid, err)
	}
	if byteCount > MaxFileBytes {
		return Renditions{}, fmt.Errorf("%w: expected at most %d bytes", ErrTooLarge, MaxFileBytes)
	}
	return s.processor.Process(ctx, file)
}

func (s *Service) createRecord(ctx context.Context, ownerID uuid.UUID, renditions Renditions) (Photo, error) {
	now := s.clock.Now()
	record := Photo{
		ID: uuid.New(), OwnerID: &ownerID, Width: renditions.Width, Height: renditions.Height, HasMediumSize: true,
		RetainUntil: now.Add(UploadRetention), CreatedAt: now,
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := auth.LockAccount(tx, ownerID); err != nil {
			return err
		}
		var photoCount int64
		if err := tx.Model(&Photo{}).Where("owner_id = ?", ownerID).Count(&photoCount).Error; err != nil {
			return err
		}
		if photoCount >= MaxPhotosPerAccount {
			return ErrQuotaExceeded
		}
		return tx.Create(&record).Error
	})
	if err != nil {
		return Photo{}, fmt.Errorf("create photo: %w", err)
	}
	return record, nil
}
