package tracking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/ratelimit"
)

const (
	// The carrier's quota resets at 00:00 UTC, which is where time.Time.Truncate puts this period's start.
	quotaPeriod    = 24 * time.Hour
	carrierQuotaID = 1
)

// Limits bounds the calls that all replicas together make to the carrier.
type Limits struct {
	MinCallInterval       time.Duration
	DailyCalls            int
	DailyCallsPerShipment int
	DailyCallsPerClient   int
}

// scaleForMode halves the daily limits of background lookups, which leaves the rest to interactive ones.
func (l Limits) scaleForMode(mode Mode) Limits {
	if mode == ModeBackground {
		l.DailyCalls /= 2
		l.DailyCallsPerShipment /= 2
		l.DailyCallsPerClient /= 2
	}
	return l
}

type carrierQuota struct {
	ID          int
	NextCallAt  time.Time
	PausedUntil time.Time
	ResetsAt    time.Time
	CallCount   int
}

func (carrierQuota) TableName() string { return "carrier_quotas" }

type shipmentQuota struct {
	TrackingNumber string    `gorm:"primaryKey"`
	ResetsAt       time.Time `gorm:"primaryKey"`
	CallCount      int
}

func (shipmentQuota) TableName() string { return "shipment_quotas" }

// reserveCall counts one call against every limit and returns the delay until the call can start.
// A refused call counts against none.
func (s *Service) reserveCall(ctx context.Context, request Request) (time.Duration, error) {
	limits := s.limits.scaleForMode(request.Mode)
	clientRule := ratelimit.Rule{Name: "carrier-calls", Limit: limits.DailyCallsPerClient, Window: quotaPeriod}
	if request.Mode == ModeBackground {
		clientRule.Name = "background-carrier-calls"
	}
	if err := s.limiter.Consume(ctx, clientRule, request.ClientID); err != nil {
		return 0, err
	}

	var callDelay time.Duration
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		callDelay, err = s.consumeCarrierQuota(tx, request.TrackingNumber, limits)
		return err
	})
	if err != nil {
		return 0, errors.Join(fmt.Errorf("reserve carrier call: %w", err), s.limiter.Refund(ctx, clientRule, request.ClientID))
	}
	return callDelay, nil
}

func (s *Service) consumeCarrierQuota(tx *gorm.DB, trackingNumber string, limits Limits) (time.Duration, error) {
	var total carrierQuota
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&total, carrierQuotaID).Error; err != nil {
		return 0, err
	}
	now := s.clock.Now()
	if !now.Before(total.ResetsAt) {
		total.ResetsAt, total.CallCount = now.Truncate(quotaPeriod).Add(quotaPeriod), 0
	}
	perShipment := shipmentQuota{TrackingNumber: trackingNumber, ResetsAt: total.ResetsAt}
	if err := tx.FirstOrCreate(&perShipment).Error; err != nil {
		return 0, err
	}

	callDelay := max(total.NextCallAt.Sub(now), 0)
	switch {
	case now.Before(total.PausedUntil):
		return 0, &RetryAfterError{Cause: ErrQuotaExceeded, Delay: total.PausedUntil.Sub(now)}
	case total.CallCount >= limits.DailyCalls || perShipment.CallCount >= limits.DailyCallsPerShipment:
		return 0, &RetryAfterError{Cause: ErrQuotaExceeded, Delay: total.ResetsAt.Sub(now)}
	case callDelay > maxCallDelay:
		return 0, &RetryAfterError{Cause: ErrBusy, Delay: callDelay}
	}

	total.NextCallAt = now.Add(callDelay + limits.MinCallInterval)
	total.CallCount++
	perShipment.CallCount++
	if err := tx.Save(&total).Error; err != nil {
		return 0, err
	}
	return callDelay, tx.Save(&perShipment).Error
}

// pauseCalls stops every replica from calling the carrier for duration.
func (s *Service) pauseCalls(ctx context.Context, duration time.Duration) error {
	err := s.db.WithContext(ctx).Model(&carrierQuota{ID: carrierQuotaID}).
		Update("paused_until", gorm.Expr("GREATEST(paused_until, ?)", s.clock.Now().Add(duration))).Error
	if err != nil {
		return fmt.Errorf("pause carrier calls: %w", err)
	}
	return nil
}
