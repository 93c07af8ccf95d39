package tracking

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"
)

const (
	// leaseTTL exceeds lookupTimeout, so a lease expires only after its holder has stopped.
	leaseTTL          = 10 * time.Second
	leaseWaitTimeout  = maxCallDelay + carrierTimeout
	leasePollInterval = 50 * time.Millisecond
)

// shipmentFetchLease gives one replica the right to call the carrier for a shipment. Unlike an
// advisory lock, it holds no pooled connection during the call.
type shipmentFetchLease struct {
	TrackingNumber string `gorm:"primaryKey"`
	Language       string `gorm:"primaryKey"`
	ExpiresAt      time.Time
}

// acquireLease returns false if another lookup holds the lease.
func (s *Service) acquireLease(ctx context.Context, request Request) (bool, error) {
	now := s.clock.Now()
	lease := shipmentFetchLease{TrackingNumber: request.TrackingNumber, Language: request.Language, ExpiresAt: now.Add(leaseTTL)}
	isExpired := clause.Lte{Column: "shipment_fetch_leases.expires_at", Value: now}
	result := s.db.WithContext(ctx).
		Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isExpired}}}).
		Create(&lease)
	if result.Error != nil {
		return false, fmt.Errorf("acquire shipment fetch lease: %w", result.Error)
	}
	return result.RowsAffected == 1, nil
}

func (s *Service) releaseLease(ctx context.Context, request Request) {
	if err := s.filterByRequest(ctx, request).Delete(&shipmentFetchLease{}).Error; err != nil {
		s.logger.WarnContext(ctx, "release shipment fetch lease", "error", err)
	}
}

// waitForLeaseRelease returns when the lease is free, or after leaseWaitTimeout.
func (s *Service) waitForLeaseRelease(ctx context.Context, request Request) error {
	for deadline := time.Now().Add(leaseWaitTimeout); time.Now().Before(deadline); time.Sleep(leasePollInterval) {
		var leaseCount int64
		if err := s.filterByRequest(ctx, request).Model(&shipmentFetchLease{}).Count(&leaseCount).Error; err != nil {
			return fmt.Errorf("read shipment fetch lease: %w", err)
		}
		if leaseCount == 0 {
			break
		}
	}
	return nil
}
