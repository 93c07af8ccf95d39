// Package ratelimit counts requests in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"arribo/server/internal/clock"
)

// ErrExceeded is wrapped by every ExceededError.
var ErrExceeded = errors.New("rate limit exceeded")

// ExceededError means that a subject has no requests left in its current window.
type ExceededError struct {
	ruleName   string
	retryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s exceeded: retry after %s", e.ruleName, e.retryAfter)
}

func (e *ExceededError) Unwrap() error { return ErrExceeded }

// RetryAfter returns the time until the window ends.
func (e *ExceededError) RetryAfter() time.Duration { return e.retryAfter }

// Rule allows each subject Limit requests in a Window that starts at its first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

type rateLimit struct {
	KeyHash      string `gorm:"primaryKey"`
	RequestCount int
	ExpiresAt    time.Time
}

// Limiter enforces rules. It stores subjects, such as emails and IP addresses, as keyed hashes.
type Limiter struct {
	db      *gorm.DB
	clock   clock.Clock
	hashKey []byte
}

// NewLimiter returns a Limiter that hashes subjects with hashKey.
func NewLimiter(db *gorm.DB, clock clock.Clock, hashKey []byte) *Limiter {
	return &Limiter{db: db, clock: clock, hashKey: hashKey}
}

const consumeStatement = `
INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES (@keyHash, 1, @expiresAt)
ON CONFLICT (key_hash) DO UPDATE SET
    request_count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE stored.request_count + 1 END,
    expires_at = CASE WHEN stored.expires_at <= @now OR stored.request_count = 0 THEN excluded.expires_at ELSE stored.expires_at END
WHERE stored.expires_at <= @now OR stored.request_count < @limit`

// Consume counts one request of subject, or returns an *ExceededError. A refused request is not counted.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	keyHash := l.hashSubject(rule, subject)
	result := l.db.WithContext(ctx).Exec(consumeStatement, map[string]any{
		"keyHash": keyHash, "now": now, "expiresAt": now.Add(rule.Window), "limit": rule.Limit,
	})
	if result.Error != nil {
		return fmt.Errorf("consume rate limit %s: %w", rule.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return nil
	}

	var stored rateLimit
	if err := l.db.WithContext(ctx).Where("key_hash = ?", keyHash).Find(&stored).Error; err != nil {
		return fmt.Errorf("read rate limit %s: %w", rule.Name, err)
	}
	return &ExceededError{ruleName: rule.Name, retryAfter: max(stored.ExpiresAt.Sub(now), 0)}
}

// Refund reverts one Consume, for a request that failed because of the server.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	err := l.db.WithContext(ctx).Model(&rateLimit{}).
		Where("key_hash = ? AND request_count > 0", l.hashSubject(rule, subject)).
		Update("request_count", gorm.Expr("request_count - 1")).Error
	if err != nil {
		return fmt.Errorf("refund rate limit %s: %w", rule.Name, err)
	}
	return nil
}

// PurgeExpired deletes the counters whose window has ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	if err := l.db.WithContext(ctx).Where("expires_at <= ?", l.clock.Now()).Delete(&rateLimit{}).Error; err != nil {
		return fmt.Errorf("purge expired rate limits: %w", err)
	}
	return nil
}

func (l *Limiter) hashSubject(rule Rule, subject string) string {
	mac := hmac.New(sha256.New, l.hashKey)
	mac.Write([]byte(rule.Name + "\x00" + subject))
	return hex.EncodeToString(mac.Sum(nil))
}
