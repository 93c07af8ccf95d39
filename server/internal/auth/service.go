// Package auth signs sellers in with emailed codes, and manages their sessions and accounts.
package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/ratelimit"
)

// Errors that callers map to responses.
var (
	// ErrInvalidCode covers every reason, so that a response reveals nothing about an address.
	ErrInvalidCode     = errors.New("sign-in code is wrong, expired or used")
	ErrUnauthorized    = errors.New("session token is missing, invalid or expired")
	ErrMailUnavailable = errors.New("mail server did not accept the message")
)

// CodeMessage is the content of a sign-in email.
type CodeMessage struct {
	Email string
	Code  string
	// Language is that of the recipient's app: "es", "en" or empty.
	Language string
}

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, message CodeMessage) error
}

// StoreDeleter deletes the store of an account that is being deleted.
type StoreDeleter interface {
	DeleteStoreIfExists(ctx context.Context, ownerID uuid.UUID) error
}

// Options holds the keys and per-client limits of a Service.
type Options struct {
	CodeHashKey             []byte
	TokenSigningKey         []byte
	ClientHourlyCodeLimit   int
	ClientHourlyVerifyLimit int
}

// Service implements sign-in, sessions and account deletion.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
	mailer  Mailer
	stores  StoreDeleter
	options Options
}

// NewService returns a Service.
func NewService(
	db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, mailer Mailer, stores StoreDeleter, options Options,
) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, mailer: mailer, stores: stores, options: options}
}

// PurgeExpired deletes the sign-in codes and sessions that have expired.
func (s *Service) PurgeExpired(ctx context.Context) error {
	for _, model := range []any{&signInCode{}, &Session{}} {
		if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(model).Error; err != nil {
			return fmt.Errorf("purge expired %T rows: %w", model, err)
		}
	}
	return nil
}
