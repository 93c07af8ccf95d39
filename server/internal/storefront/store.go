package storefront

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/auth"
	"arribo/server/internal/photo"
	"arribo/server/internal/validation"
)

const uniqueUsernameConstraint = "stores_username_key"

var (
	errUsernameFieldTaken  = errors.Join(ErrUsernameTaken, validation.NewError("username", validation.Taken))
	errUsernameFieldLocked = errors.Join(ErrUsernameLocked, validation.NewError("username", validation.Locked))
)

// GetStore returns the store of ownerID.
func (s *Service) GetStore(ctx context.Context, ownerID uuid.UUID) (Store, error) {
	return findOwnedStore(s.db.WithContext(ctx), ownerID)
}

// SaveStore creates the store of ownerID or replaces its settings.
func (s *Service) SaveStore(ctx context.Context, ownerID uuid.UUID, input StoreInput) (store Store, err error) {
	if input, err = normalizeStoreInput(input); err != nil {
		return Store{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if store, err = s.lockOrInitializeStore(tx, ownerID); err != nil {
			return err
		}
		if err := applyStoreInput(&store, input); err != nil {
			return err
		}
		if store.LogoPhotoID != nil {
			if err := photo.RetainPhotos(tx, ownerID, []uuid.UUID{*store.LogoPhotoID}, s.clock.Now()); err != nil {
				return err
			}
		}
		return s.writeStore(tx, &store)
	})
	return store, err
}

// DeleteStore deletes the store of ownerID with its products, and holds its username.
func (s *Service) DeleteStore(ctx context.Context, ownerID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		store, err := lockStore(tx, ownerID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&store).Error; err != nil {
			return fmt.Errorf("delete store: %w", err)
		}
		hold := usernameHold{
			Username: store.Username, OwnerID: &ownerID, Suspended: store.Suspended,
			ExpiresAt: s.clock.Now().Add(UsernameHoldPeriod),
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&hold).Error; err != nil {
			return fmt.Errorf("hold username: %w", err)
		}
		return nil
	})
}

// DeleteStoreIfExists is DeleteStore for an account that may have no store.
func (s *Service) DeleteStoreIfExists(ctx context.Context, ownerID uuid.UUID) error {
	if err := s.DeleteStore(ctx, ownerID); !errors.Is(err, ErrStoreNotFound) {
		return err
	}
	return nil
}

// SetSuspended takes a store's public pages and photos down, or puts them back.
func (s *Service) SetSuspended(ctx context.Context, username string, suspended bool) error {
	result := s.db.WithContext(ctx).Model(&Store{}).Where("username = ?", username).
		Updates(map[string]any{"suspended": suspended, "version": gorm.Expr("version + 1")})
	if result.Error != nil {
		return fmt.Errorf("set suspended of store %q: %w", username, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("%w: username %q", ErrStoreNotFound, username)
	}
	return nil
}

func findOwnedStore(db *gorm.DB, ownerID uuid.UUID) (Store, error) {
	var store Store
	err := db.Take(&store, "owner_id = ?", ownerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Store{}, ErrStoreNotFound
	}
	if err != nil {
		return Store{}, fmt.Errorf("read store: %w", err)
	}
	return store, nil
}

// lockStore locks the account too, because a store that is being created has no row to lock.
func lockStore(tx *gorm.DB, ownerID uuid.UUID) (Store, error) {
	if err := auth.LockAccount(tx, ownerID); err != nil {
		return Store{}, err
	}
	return findOwnedStore(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), ownerID)
}

func (s *Service) lockOrInitializeStore(tx *gorm.DB, ownerID uuid.UUID) (Store, error) {
	store, err := lockStore(tx, ownerID)
	if !errors.Is(err, ErrStoreNotFound) {
		return store, err
	}
	// A suspension moves from the hold to the new store, so deleting a store does not lift it.
	inherited := tx.Model(&usernameHold{}).Where("owner_id = ? AND suspended", ownerID).Update("suspended", false)
	if inherited.Error != nil {
		return Store{}, fmt.Errorf("inherit suspension: %w", inherited.Error)
	}
	return Store{ID: uuid.New(), OwnerID: ownerID, Suspended: inherited.RowsAffected > 0, CreatedAt: s.clock.Now()}, nil
}

func applyStoreInput(store *Store, input StoreInput) error {
	if store.UsernameLocked && input.Username != store.Username {
		return errUsernameFieldLocked
	}
	store.Username = input.Username
	store.Name = input.Name
	store.ContactNumber = input.ContactNumber
	store.Description = input.Description
	store.PaymentMethods = input.PaymentMethods
	store.ComplaintsBookURL = input.ComplaintsBookURL
	store.LogoPhotoID = input.LogoPhotoID
	assignIfPresent(&store.Published, input.Published)
	store.UsernameLocked = store.UsernameLocked || store.Published
	store.Version++
	return nil
}

func (s *Service) writeStore(tx *gorm.DB, store *Store) error {
	err := tx.Save(store).Error
	if violation, ok := errors.AsType[*pgconn.PgError](err); ok && violation.ConstraintName == uniqueUsernameConstraint {
		return errUsernameFieldTaken
	}
	if err != nil {
		return fmt.Errorf("write store: %w", err)
	}
	// Holds are read after the write, which waits for a concurrent deletion of the same username.
	taken, err := s.findTakenUsernames(tx, store.OwnerID, store.Username)
	if err != nil {
		return err
	}
	if len(taken) > 0 {
		return errUsernameFieldTaken
	}
	return nil
}
