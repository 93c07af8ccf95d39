package exchangerate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"arribo/server/internal/clock"
)

// initialRefreshTimeout reports an unresponsive SUNAT inside the app's 8 s request timeout.
const initialRefreshTimeout = 7 * time.Second

// ErrUnavailable means that no rate is stored and SUNAT returned none.
var ErrUnavailable = errors.New("no exchange rate is available")

// Fetcher reads the current rate from SUNAT.
type Fetcher interface {
	FetchRate(ctx context.Context) (DailyRate, error)
}

// Publisher announces a changed rate to connected clients.
type Publisher interface {
	PublishRate(ctx context.Context, rate Rate)
}

// Service serves rates from PostgreSQL and refreshes them from SUNAT.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	fetcher        Fetcher
	publisher      Publisher
	initialRefresh singleflight.Group
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, fetcher Fetcher, publisher Publisher) *Service {
	return &Service{db: db, clock: clock, fetcher: fetcher, publisher: publisher}
}

// GetLatest returns the rate with the newest date. It calls SUNAT only when no rate is stored.
func (s *Service) GetLatest(ctx context.Context) (Rate, error) {
	rate, err := s.findLatest(ctx)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return rate, err
	}
	_, err, _ = s.initialRefresh.Do("", func() (any, error) {
		// Concurrent requests share this call, so the first one's cancellation must not end it.
		refreshCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), initialRefreshTimeout)
		defer cancel()
		// An earlier call may have stored a rate since the query above.
		if _, err := s.findLatest(refreshCtx); !errors.Is(err, gorm.ErrRecordNotFound) {
			return nil, err
		}
		return nil, s.Refresh(refreshCtx)
	})
	if err != nil {
		return Rate{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return s.findLatest(ctx)
}

// ListHistory returns the rates of the last dayCount days in Lima, today included, oldest first.
func (s *Service) ListHistory(ctx context.Context, dayCount int) ([]Rate, error) {
	firstDate := GetLimaDate(s.clock.Now()).AddDate(0, 0, 1-dayCount)
	var rates []Rate
	if err := s.db.WithContext(ctx).Where("date >= ?", firstDate).Order("date").Find(&rates).Error; err != nil {
		return nil, fmt.Errorf("list exchange rates: %w", err)
	}
	return rates, nil
}

// Refresh stores SUNAT's current rate and publishes it if it changes the latest rate.
// A failure leaves the stored rates and their FetchedAt as they are.
func (s *Service) Refresh(ctx context.Context) error {
	dailyRate, err := s.fetcher.FetchRate(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	// A far-future date would stay the latest rate until that day. One day allows for clock skew at midnight.
	if dailyRate.Date.After(GetLimaDate(now).AddDate(0, 0, 1)) {
		return fmt.Errorf("SUNAT's date %s is in the future", dailyRate.Date.Format(time.DateOnly))
	}

	previous, err := s.findLatest(ctx)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	rate := Rate{DailyRate: dailyRate, Source: SourceSUNAT, FetchedAt: now}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rate).Error; err != nil {
		return fmt.Errorf("store exchange rate: %w", err)
	}
	if !dailyRate.Date.Before(previous.Date) && !dailyRate.Equal(previous.DailyRate) {
		s.publisher.PublishRate(ctx, rate)
	}
	return nil
}

func (s *Service) findLatest(ctx context.Context) (Rate, error) {
	var rate Rate
	if err := s.db.WithContext(ctx).Last(&rate).Error; err != nil {
		return Rate{}, fmt.Errorf("find latest exchange rate: %w", err)
	}
	return rate, nil
}
