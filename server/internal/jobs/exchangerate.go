package jobs

import (
	"time"

	"arribo/server/internal/exchangerate"
)

// NewRateRefresh returns the job that reads SUNAT's rate.
func NewRateRefresh(rates *exchangerate.Service) Job {
	return Job{Name: "refresh-exchange-rate", Interval: 30 * time.Minute, Run: rates.Refresh}
}
