package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type account struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

// DeleteAccount deletes an account with its store and sessions. Its photos lose their owner,
// which hides them at once and leaves them to the purge job.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	// The foreign key would delete the store too, but without holding its username.
	if err := s.stores.DeleteStoreIfExists(ctx, accountID); err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).Delete(&account{}, "id = ?", accountID).Error; err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}

// LockAccount serializes tx with the other transactions that lock the account. It returns
// ErrUnauthorized if the account was deleted after its request was authenticated.
func LockAccount(tx *gorm.DB, accountID uuid.UUID) error {
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("id").Take(&account{}, "id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrUnauthorized
	}
	if err != nil {
		return fmt.Errorf("lock account: %w", err)
	}
	return nil
}

func (s *Service) upsertAccount(tx *gorm.DB, email string) (uuid.UUID, error) {
	stored := account{ID: uuid.New(), Email: email, CreatedAt: s.clock.Now()}
	// DO NOTHING would return no row for an existing account.
	err := tx.Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(&stored).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert account: %w", err)
	}
	return stored.ID, nil
}
