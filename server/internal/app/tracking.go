package app

import (
	"arribo/server/internal/config"
	"arribo/server/internal/dhl"
	"arribo/server/internal/tracking"
)

func newTrackingService(cfg config.DHL, shared infrastructure) *tracking.Service {
	return tracking.NewService(tracking.Dependencies{
		DB:        shared.db,
		Clock:     shared.clock,
		Logger:    shared.logger,
		Limiter:   shared.limiter,
		Carrier:   dhl.NewClient(cfg.APIURL, cfg.APIKey),
		Publisher: shared.publisher,
	}, tracking.Limits{
		MinCallInterval:       cfg.MinRequestInterval,
		DailyCalls:            cfg.DailyLimit,
		DailyCallsPerShipment: cfg.ShipmentDailyLimit,
		DailyCallsPerClient:   cfg.ClientDailyLimit,
	})
}
