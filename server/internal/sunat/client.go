// Package sunat reads the official USD/PEN rate from SUNAT's public text file.
package sunat

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"arribo/server/internal/exchangerate"
)

const (
	requestTimeout   = 5 * time.Second
	maxResponseBytes = 1024
	userAgent        = "Arribo/1.0 (import cost calculator; reads the daily exchange rate)"
	dateLayout       = "02/01/2006"
	fieldCount       = 3
)

// Client implements exchangerate.Fetcher.
type Client struct {
	rateURL    string
	httpClient *http.Client
}

// NewClient returns a Client that reads the file at rateURL.
func NewClient(rateURL string) *Client {
	return &Client{rateURL: rateURL, httpClient: &http.Client{Timeout: requestTimeout}}
}

// FetchRate returns the rate that SUNAT currently publishes.
func (c *Client) FetchRate(ctx context.Context) (exchangerate.DailyRate, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.rateURL, nil)
	if err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("create SUNAT request: %w", err)
	}
	request.Header.Set("User-Agent", userAgent)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("request SUNAT rate: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return exchangerate.DailyRate{}, fmt.Errorf("request SUNAT rate: expected status 200, got %d", response.StatusCode)
	}

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("read SUNAT response: %w", err)
	}
	rate, err := parseRate(string(body))
	if err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("parse SUNAT response: %w", err)
	}
	return rate, nil
}

// parseRate reads a body such as "19/10/2026|3.423|3.431|": date, buy and sell.
func parseRate(body string) (exchangerate.DailyRate, error) {
	// SUNAT drops trailing zeros, so only the last separator tells 3.4 from a truncated 3.431.
	record, isComplete := strings.CutSuffix(strings.TrimSpace(body), "|")
	fields := strings.Split(record, "|")
	if !isComplete || len(fields) != fieldCount {
		return exchangerate.DailyRate{}, fmt.Errorf("expected date|buy|sell|, got %.60q", body)
	}
	date, err := time.Parse(dateLayout, fields[0])
	if err != nil {
		return exchangerate.DailyRate{}, fmt.Errorf("date %.40q is not DD/MM/YYYY", fields[0])
	}
	return exchangerate.ParseDailyRate(date, fields[1], fields[2])
}
