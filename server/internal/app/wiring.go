package app

import (
	"log/slog"

	"gorm.io/gorm"

	"arribo/server/internal/clock"
	"arribo/server/internal/config"
	"arribo/server/internal/httpapi"
	"arribo/server/internal/jobs"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/realtime"
	"arribo/server/internal/storefront"
	"arribo/server/internal/storepage"
)

// infrastructure is what the domains have in common.
type infrastructure struct {
	db        *gorm.DB
	clock     clock.Clock
	logger    *slog.Logger
	limiter   *ratelimit.Limiter
	publisher *realtime.Publisher
}

func (a *App) wireDomains(cfg config.Config) (err error) {
	shared := infrastructure{
		db:        a.database.GORM,
		clock:     a.clock,
		logger:    a.logger,
		limiter:   ratelimit.NewLimiter(a.database.GORM, a.clock, cfg.Secret.DeriveKey("rate-limit")),
		publisher: realtime.NewPublisher(a.redis, a.logger),
	}

	a.Rates = newRateService(cfg.SUNAT, shared)
	a.Shipments = newTrackingService(cfg.DHL, shared)
	stores := storefront.NewService(shared.db, shared.clock)
	authService := newAuthService(cfg, shared, stores)
	photos := newPhotoService(cfg.S3, shared)
	storePages, err := storepage.NewHandler(storefront.NewPublicCatalog(shared.db), string(cfg.HTTP.PublicBaseURL))
	if err != nil {
		return err
	}

	a.Jobs = []jobs.Job{
		jobs.NewRateRefresh(a.Rates),
		jobs.NewRateLimitPurge(shared.limiter),
		jobs.NewShipmentPurge(a.Shipments),
		jobs.NewSessionPurge(authService),
		jobs.NewUsernameHoldPurge(stores),
		jobs.NewPhotoPurge(photos),
	}
	a.Handler, err = httpapi.NewRouter(httpapi.Dependencies{
		Logger:         a.logger,
		TrustedProxies: cfg.HTTP.TrustedProxies,
		PublicBaseURL:  string(cfg.HTTP.PublicBaseURL),
		SupportEmail:   cfg.Support.Email,
		Database:       a.database.Pool,
		Hub:            a.hub,
		Rates:          a.Rates,
		Shipments:      a.Shipments,
		Auth:           authService,
		Stores:         stores,
		Photos:         photos,
		StorePages:     storePages,
	})
	return err
}
