package dhl

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/tracking"
)

func newTestClient(t *testing.T, handler http.HandlerFunc) *Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	endpoint, err := url.Parse(server.URL + "/track/shipments")
	require.NoError(t, err)
	return NewClient(*endpoint, "test-key")
}

func TestFetchShipmentSendsTheDocumentedRequest(t *testing.T) {
	var actual *http.Request
	client := newTestClient(t, func(writer http.ResponseWriter, request *http.Request) {
		actual = request
		_, _ = writer.Write(paymentDueResponse)
	})

	_, err := client.FetchShipment(t.Context(), testTrackingNumber, "es")

	require.NoError(t, err)
	assert.Equal(t, "/track/shipments?language=es&requesterCountryCode=PE&trackingNumber=5550001112", actual.RequestURI)
	assert.Equal(t, "test-key", actual.Header.Get("DHL-API-Key"))
}

func TestFetchShipmentClassifiesAFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode int
		body       string
		expected   error
	}{
		"404 problem":           {404, `{"status":404,"title":"No result","detail":"Unknown number"}`, tracking.ErrNotFound},
		"404 of a gateway":      {404, `{"fault":{"faultstring":"Unknown proxy"}}`, tracking.ErrUnavailable},
		"404 page":              {404, `<html>Not Found</html>`, tracking.ErrUnavailable},
		"400":                   {400, `{"status":400,"title":"Invalid","detail":"language"}`, tracking.ErrUnavailable},
		"401":                   {401, `{"status":401,"title":"Unauthorized","detail":"key"}`, tracking.ErrNotConfigured},
		"403":                   {403, ``, tracking.ErrNotConfigured},
		"429":                   {429, `{"status":429,"title":"Too many","detail":"later"}`, tracking.ErrQuotaExceeded},
		"503":                   {503, ``, tracking.ErrUnavailable},
		"200 with no body":      {200, ``, tracking.ErrUnavailable},
		"200 with no shipments": {200, `{"shipments":[]}`, tracking.ErrUnavailable},
		"200 over the limit":    {200, `{"shipments":[{}]}` + strings.Repeat(" ", maxResponseBytes), tracking.ErrUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			client := newTestClient(t, func(writer http.ResponseWriter, _ *http.Request) {
				writer.WriteHeader(testCase.statusCode)
				_, _ = io.WriteString(writer, testCase.body)
			})

			_, err := client.FetchShipment(t.Context(), testTrackingNumber, "es")

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestFetchShipmentReadsRetryAfter(t *testing.T) {
	for header, expected := range map[string]time.Duration{
		"120":                           2 * time.Minute,
		"":                              defaultRetryAfter,
		"-5":                            defaultRetryAfter,
		"Sat, 01 Jan 2000 00:00:00 GMT": 0,
		"Fri, 01 Jan 2100 00:00:00 GMT": maxRetryAfter,
	} {
		t.Run(header, func(t *testing.T) {
			client := newTestClient(t, func(writer http.ResponseWriter, _ *http.Request) {
				writer.Header().Set("Retry-After", header)
				writer.WriteHeader(http.StatusTooManyRequests)
			})

			_, err := client.FetchShipment(t.Context(), testTrackingNumber, "es")

			assert.Equal(t, &tracking.RetryAfterError{Cause: tracking.ErrQuotaExceeded, Delay: expected}, err)
		})
	}
}

func TestFetchShipmentReportsATimeoutWithoutTheTrackingNumber(t *testing.T) {
	client := newTestClient(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	_, err := client.FetchShipment(ctx, testTrackingNumber, "es")

	require.ErrorIs(t, err, tracking.ErrUnavailable)
	assert.NotContains(t, err.Error(), testTrackingNumber)
}

func TestFetchShipmentDoesNotFollowARedirect(t *testing.T) {
	requestCount := 0
	client := newTestClient(t, func(writer http.ResponseWriter, request *http.Request) {
		requestCount++
		http.Redirect(writer, request, "/other", http.StatusFound)
	})

	_, err := client.FetchShipment(t.Context(), testTrackingNumber, "es")

	require.ErrorIs(t, err, tracking.ErrUnavailable)
	assert.Equal(t, 1, requestCount)
}
