package app

import (
	"arribo/server/internal/config"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/sunat"
)

func newRateService(cfg config.SUNAT, shared infrastructure) *exchangerate.Service {
	return exchangerate.NewService(shared.db, shared.clock, sunat.NewClient(cfg.RateURL), shared.publisher)
}
