package config

import (
	"errors"
	"fmt"
	"net/url"
	"time"
)

// DHL configures shipment tracking. The default limits are those of a new API key.
type DHL struct {
	APIURL url.URL `env:"DHL_API_URL" envDefault:"https://api-eu.dhl.com/track/shipments"`
	// Without APIKey the server runs, and lookups fail with tracking_not_configured.
	APIKey             string        `env:"DHL_API_KEY"`
	MinRequestInterval time.Duration `env:"DHL_MIN_REQUEST_INTERVAL" envDefault:"5s"`
	DailyLimit         int           `env:"DHL_DAILY_LIMIT" envDefault:"250"`
	ShipmentDailyLimit int           `env:"DHL_SHIPMENT_DAILY_LIMIT" envDefault:"10"`
	ClientDailyLimit   int           `env:"DHL_CLIENT_DAILY_LIMIT" envDefault:"50"`
}

func (d DHL) validate() error {
	err := validateHTTPURL("DHL_API_URL", d.APIURL.String())
	if d.MinRequestInterval < 0 {
		err = errors.Join(err, fmt.Errorf("DHL_MIN_REQUEST_INTERVAL must not be negative, got %s", d.MinRequestInterval))
	}
	if min(d.DailyLimit, d.ShipmentDailyLimit, d.ClientDailyLimit) < 1 {
		err = errors.Join(err, fmt.Errorf("DHL_DAILY_LIMIT, DHL_SHIPMENT_DAILY_LIMIT and DHL_CLIENT_DAILY_LIMIT must be positive, got %d, %d and %d",
			d.DailyLimit, d.ShipmentDailyLimit, d.ClientDailyLimit))
	}
	return err
}
