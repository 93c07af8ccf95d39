// Package exchangerate stores and serves the daily USD/PEN rate that SUNAT publishes.
package exchangerate

import (
	"fmt"
	"regexp"
	"time"

	"github.com/shopspring/decimal"
)

// Source says how a rate reached the database.
type Source string

// The sources, as the API reports them.
const (
	SourceSUNAT  Source = "SUNAT"
	SourceImport Source = "SUNAT (CSV)"
)

const priceDecimalPlaces = 3

var (
	minPrice     = decimal.NewFromInt(1)
	maxPrice     = decimal.NewFromInt(10)
	pricePattern = regexp.MustCompile(`^\d{1,20}(\.\d{1,20})?$`)

	// Peru has no daylight saving time.
	limaTimeZone = time.FixedZone("America/Lima", -5*60*60)
)

// DailyRate is the price of one dollar in soles on a calendar day.
type DailyRate struct {
	// Date is the calendar day, as midnight UTC.
	Date time.Time `gorm:"primaryKey"`
	Buy  decimal.Decimal
	Sell decimal.Decimal
}

// Rate is a stored DailyRate.
type Rate struct {
	DailyRate
	Source Source
	// FetchedAt is when SUNAT last returned the rate. For an imported rate it is the start of Date in Lima.
	FetchedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Rate) TableName() string { return "exchange_rates" }

// ParseDailyRate validates the prices buy and sell, which are written with a decimal point.
func ParseDailyRate(date time.Time, buy, sell string) (DailyRate, error) {
	buyPrice, err := parsePrice("buy", buy)
	if err != nil {
		return DailyRate{}, err
	}
	sellPrice, err := parsePrice("sell", sell)
	if err != nil {
		return DailyRate{}, err
	}
	if buyPrice.GreaterThan(sellPrice) {
		return DailyRate{}, fmt.Errorf("buy %s is greater than sell %s", buy, sell)
	}
	return DailyRate{Date: date, Buy: buyPrice, Sell: sellPrice}, nil
}

func parsePrice(name, text string) (decimal.Decimal, error) {
	if !pricePattern.MatchString(text) {
		return decimal.Decimal{}, fmt.Errorf("%s %.40q is not a decimal number", name, text)
	}
	price := decimal.RequireFromString(text).Round(priceDecimalPlaces)
	if price.LessThan(minPrice) || price.GreaterThan(maxPrice) {
		return decimal.Decimal{}, fmt.Errorf("%s %s is outside the range %s to %s", name, text, minPrice, maxPrice)
	}
	return price, nil
}

// Equal reports whether both have the same date and prices.
func (r DailyRate) Equal(other DailyRate) bool {
	return r.Date.Equal(other.Date) && r.Buy.Equal(other.Buy) && r.Sell.Equal(other.Sell)
}

// GetLimaDate returns the calendar day in Lima at instant, as midnight UTC.
func GetLimaDate(instant time.Time) time.Time {
	year, month, day := instant.In(limaTimeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func getLimaMidnight(date time.Time) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, limaTimeZone)
}
