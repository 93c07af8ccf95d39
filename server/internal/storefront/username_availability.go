package storefront

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"arribo/server/internal/validation"
)

const (
	// UsernameHoldPeriod is how long a deleted store's links cannot lead to another seller.
	UsernameHoldPeriod = 90 * 24 * time.Hour
	maxSuggestionCount = 3
)

// usernameHold reserves a deleted store's username for its owner. Deleting the account clears
// OwnerID, which leaves no personal data and a username that nobody can claim.
type usernameHold struct {
	Username string `gorm:"primaryKey"`
	OwnerID  *uuid.UUID
	// Suspended is set while the suspension of the deleted store awaits its owner's next store.
	Suspended bool
	ExpiresAt time.Time
}

// UsernameAvailability says whether an account can claim a username.
type UsernameAvailability struct {
	// Username is the normalized name that was checked.
	Username string
	// Reason is empty when the username is available.
	Reason validation.Code
	// Suggestions holds available alternatives to a username that is not available.
	Suggestions []string
}

// CheckUsername reports whether accountID can claim a username. An anonymous caller has the id uuid.Nil.
func (s *Service) CheckUsername(ctx context.Context, accountID uuid.UUID, text string) (UsernameAvailability, error) {
	username := NormalizeUsername(text)
	availability := UsernameAvailability{Username: username, Reason: validateUsername(username), Suggestions: []string{}}
	if availability.Reason == "" {
		taken, err := s.findTakenUsernames(s.db.WithContext(ctx), accountID, username)
		if err != nil || len(taken) == 0 {
			return availability, err
		}
		availability.Reason = validation.Taken
	}

	alternatives := listUsernameAlternatives(username)
	taken, err := s.findTakenUsernames(s.db.WithContext(ctx), accountID, alternatives...)
	if err != nil {
		return UsernameAvailability{}, err
	}
	for _, alternative := range alternatives {
		if len(availability.Suggestions) < maxSuggestionCount && !slices.Contains(taken, alternative) {
			availability.Suggestions = append(availability.Suggestions, alternative)
		}
	}
	return availability, nil
}

const takenUsernamesQuery = `
SELECT username FROM stores WHERE username IN @usernames AND owner_id <> @accountID
UNION ALL
SELECT username FROM username_holds
WHERE username IN @usernames AND owner_id IS DISTINCT FROM @accountID AND expires_at > @now`

// findTakenUsernames returns those of usernames that an account other than accountID uses or holds.
func (s *Service) findTakenUsernames(db *gorm.DB, accountID uuid.UUID, usernames ...string) ([]string, error) {
	var taken []string
	parameters := map[string]any{"usernames": usernames, "accountID": accountID, "now": s.clock.Now()}
	if err := db.Raw(takenUsernamesQuery, parameters).Scan(&taken).Error; err != nil {
		return nil, fmt.Errorf("find taken usernames: %w", err)
	}
	return taken, nil
}

// PurgeExpiredHolds deletes the username holds that have ended.
func (s *Service) PurgeExpiredHolds(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&usernameHold{}).Error; err != nil {
		return fmt.Errorf("purge expired username holds: %w", err)
	}
	return nil
}
