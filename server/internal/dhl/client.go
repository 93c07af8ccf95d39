// Package dhl is the client of DHL's Shipment Tracking - Unified API.
package dhl

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"arribo/server/internal/tracking"
)

const (
	maxResponseBytes = 2 << 20
	// A 429 without Retry-After can mean the interval between calls or the daily quota.
	defaultRetryAfter = time.Minute
	maxRetryAfter     = 24 * time.Hour
)

// Client implements tracking.Carrier.
type Client struct {
	endpoint   url.URL
	apiKey     string
	httpClient *http.Client
}

// NewClient returns a client of the shipments resource at endpoint.
func NewClient(endpoint url.URL, apiKey string) *Client {
	// A redirect would carry the DHL-API-Key header to another host.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Client{endpoint: endpoint, apiKey: apiKey, httpClient: &http.Client{CheckRedirect: refuseRedirect}}
}

// IsConfigured reports whether the client has an API key.
func (c *Client) IsConfigured() bool { return c.apiKey != "" }

// FetchShipment makes one call to DHL, with ctx as its timeout. language is a two-letter code.
func (c *Client) FetchShipment(ctx context.Context, trackingNumber, language string) (tracking.Shipment, error) {
	response, err := c.sendRequest(ctx, trackingNumber, language)
	if err != nil {
		// A url.Error prints the request's URL, which holds the tracking number.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return tracking.Shipment{}, fmt.Errorf("%w: call DHL: %w", tracking.ErrUnavailable, err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return tracking.Shipment{}, fmt.Errorf("%w: read DHL response: %w", tracking.ErrUnavailable, err)
	}
	if response.StatusCode != http.StatusOK {
		return tracking.Shipment{}, classifyFailure(response, body)
	}
	return parseShipment(body, trackingNumber)
}

func (c *Client) sendRequest(ctx context.Context, trackingNumber, language string) (*http.Response, error) {
	// The service parameter is omitted, because a wrong one gives a 404.
	requestURL := c.endpoint
	requestURL.RawQuery = url.Values{
		"trackingNumber":       {trackingNumber},
		"language":             {language},
		"requesterCountryCode": {peru.countryCode},
	}.Encode()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL.String(), nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Accept", "application/json")
	request.Header.Set("DHL-API-Key", c.apiKey)
	return c.httpClient.Do(request)
}

func classifyFailure(response *http.Response, body []byte) error {
	switch statusCode := response.StatusCode; {
	case statusCode == http.StatusNotFound && isNotFoundProblem(body):
		return tracking.ErrNotFound
	case statusCode == http.StatusTooManyRequests:
		delay := parseRetryAfter(response.Header.Get("Retry-After"))
		return &tracking.RetryAfterError{Cause: tracking.ErrQuotaExceeded, Delay: min(delay, maxRetryAfter)}
	case statusCode == http.StatusUnauthorized || statusCode == http.StatusForbidden:
		return fmt.Errorf("%w: DHL rejected DHL_API_KEY with status %d", tracking.ErrNotConfigured, statusCode)
	default:
		return fmt.Errorf("%w: DHL responded with status %d", tracking.ErrUnavailable, statusCode)
	}
}

// isNotFoundProblem distinguishes the API's own 404 from that of a gateway or a wrong endpoint.
func isNotFoundProblem(body []byte) bool {
	var problem struct {
		Status int    `json:"status"`
		Title  string `json:"title"`
		Detail string `json:"detail"`
	}
	return json.Unmarshal(body, &problem) == nil &&
		problem.Status == http.StatusNotFound && problem.Title != "" && problem.Detail != ""
}

func parseRetryAfter(header string) time.Duration {
	if seconds, err := strconv.ParseUint(header, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(header); err == nil {
		return max(time.Until(retryAt), 0)
	}
	return defaultRetryAfter
}
