package photo_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"arribo/server/internal/clock/clocktest"
	"arribo/server/internal/photo"
	"arribo/server/test/testdatabase"
)

var purgeTime = time.Date(2027, time.January, 8, 15, 0, 0, 0, time.UTC)

type fakeStorage struct {
	photo.Storage
	deleteError error
}

func (s fakeStorage) DeleteObject(context.Context, string) error { return s.deleteError }

func insertExpiredPhoto(t *testing.T, db *gorm.DB) photo.Photo {
	t.Helper()
	record := photo.Photo{
		ID: uuid.New(), OwnerID: new(uuid.New()), Width: 1, Height: 1,
		RetainUntil: purgeTime, CreatedAt: purgeTime.Add(-photo.UploadRetention),
	}
	require.NoError(t, db.Exec("INSERT INTO accounts (id, email) VALUES (?, 'owner@example.com')", record.OwnerID).Error)
	require.NoError(t, db.Create(&record).Error)
	return record
}

func purgeUnused(t *testing.T, db *gorm.DB, storage fakeStorage) error {
	return photo.NewService(db, clocktest.New(purgeTime), nil, storage).PurgeUnused(t.Context())
}

func TestFailedPurgeLeavesItsWorkToNextRun(t *testing.T) {
	db := testdatabase.Open(t)
	record := insertExpiredPhoto(t, db)
	require.ErrorIs(t, purgeUnused(t, db, fakeStorage{deleteError: errors.New("connection refused")}), photo.ErrStorageUnavailable)
	require.NoError(t, db.Take(&record).Error)

	require.NoError(t, purgeUnused(t, db, fakeStorage{}))

	assert.ErrorIs(t, db.Take(&record).Error, gorm.ErrRecordNotFound)
}

func TestPurgeKeepsPhotoThatConcurrentTransactionRetains(t *testing.T) {
	db := testdatabase.Open(t)
	record := insertExpiredPhoto(t, db)
	tx := db.Begin()
	defer tx.Rollback()
	require.NoError(t, photo.RetainPhotos(tx, *record.OwnerID, []uuid.UUID{record.ID}, purgeTime))

	purgeError := make(chan error, 1)
	go func() { purgeError <- purgeUnused(t, db, fakeStorage{}) }()
	testdatabase.WaitForBlockedQuery(t, db)
	require.NoError(t, tx.Commit().Error)

	require.NoError(t, <-purgeError)
	assert.NoError(t, db.Take(&record).Error)
}
