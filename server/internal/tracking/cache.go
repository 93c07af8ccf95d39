package tracking

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// A new shipment takes up to 30 minutes to appear, so its absence is cached briefly in every mode.
	notFoundTTL = 5 * time.Minute
	// retentionPeriod starts at the delivery or, until then, at the last request.
	retentionPeriod = 30 * 24 * time.Hour
	// retentionPrecision keeps most cache hits free of a write.
	retentionPrecision = time.Hour
)

var cacheTTLByMode = map[Mode]time.Duration{
	ModeStandard:   30 * time.Minute,
	ModeRefresh:    2 * time.Minute,
	ModeBackground: 6 * time.Hour,
}

// cachedShipment is the carrier's last response for a number in one language. The zero value is a cache miss.
type cachedShipment struct {
	TrackingNumber string `gorm:"primaryKey"`
	Language       string `gorm:"primaryKey"`
	// Shipment is nil when the carrier does not know the number.
	Shipment  *Shipment `gorm:"serializer:json"`
	FetchedAt time.Time
	PurgeAt   time.Time
}

func newCachedShipment(request Request, shipment *Shipment, now time.Time) cachedShipment {
	entry := cachedShipment{
		TrackingNumber: request.TrackingNumber,
		Language:       request.Language,
		Shipment:       shipment,
		// PostgreSQL stores microseconds, and a later cache hit must report the same time.
		FetchedAt: now.UTC().Truncate(time.Microsecond),
		PurgeAt:   now.Add(retentionPeriod),
	}
	if entry.isDelivered() {
		dateText, _, _ := strings.Cut(string(shipment.StatusTimestamp), "T")
		if deliveryDate, err := time.Parse(time.DateOnly, dateText); err == nil && deliveryDate.Before(now) {
			entry.PurgeAt = deliveryDate.Add(retentionPeriod)
		}
	}
	return entry
}

func (c cachedShipment) isDelivered() bool {
	return c.Shipment != nil && c.Shipment.Status == StatusDelivered
}

func (c cachedShipment) isFresh(mode Mode, now time.Time) bool {
	cacheTTL := cacheTTLByMode[mode]
	if c.Shipment == nil {
		cacheTTL = min(cacheTTL, notFoundTTL)
	}
	return c.isDelivered() || now.Sub(c.FetchedAt) < cacheTTL
}

func (c cachedShipment) toResult() (Result, error) {
	if c.Shipment == nil {
		return Result{}, ErrNotFound
	}
	return Result{Shipment: *c.Shipment, FetchedAt: c.FetchedAt}, nil
}

// filterByRequest starts a query on a table whose primary key is a tracking number and a language.
func (s *Service) filterByRequest(ctx context.Context, request Request) *gorm.DB {
	return s.db.WithContext(ctx).Where("tracking_number = ? AND language = ?", request.TrackingNumber, request.Language)
}

func (s *Service) readCache(ctx context.Context, request Request) (cachedShipment, error) {
	var entry cachedShipment
	if err := s.filterByRequest(ctx, request).Find(&entry).Error; err != nil {
		return cachedShipment{}, fmt.Errorf("read cached shipment: %w", err)
	}
	return entry, nil
}

func (s *Service) writeCache(ctx context.Context, entry cachedShipment) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error; err != nil {
		return fmt.Errorf("write cached shipment: %w", err)
	}
	return nil
}

// extendRetention restarts the retention period of an undelivered shipment.
func (s *Service) extendRetention(ctx context.Context, entry cachedShipment) error {
	purgeAt := s.clock.Now().Add(retentionPeriod)
	if entry.Shipment == nil || entry.isDelivered() || purgeAt.Sub(entry.PurgeAt) < retentionPrecision {
		return nil
	}
	if err := s.db.WithContext(ctx).Model(&entry).Update("purge_at", purgeAt).Error; err != nil {
		return fmt.Errorf("extend retention of cached shipment: %w", err)
	}
	return nil
}

// PurgeExpired deletes the shipments whose retention period has ended, and every other expired
// row that holds a tracking number.
func (s *Service) PurgeExpired(ctx context.Context) error {
	for expiryColumn, model := range map[string]any{
		"purge_at":   &cachedShipment{},
		"expires_at": &shipmentFetchLease{},
		"resets_at":  &shipmentQuota{},
	} {
		isExpired := clause.Lte{Column: expiryColumn, Value: s.clock.Now()}
		if err := s.db.WithContext(ctx).Where(isExpired).Delete(model).Error; err != nil {
			return fmt.Errorf("purge expired rows of %T: %w", model, err)
		}
	}
	return nil
}
