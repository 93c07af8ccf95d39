package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/test/testserver"
)

const rateRefreshJob = "refresh-exchange-rate"

func TestLatestRateIsFetchedWhenNoneIsStored(t *testing.T) {
	server := testserver.Start(t)

	response := server.Get(t, "/rates/latest")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.JSONEq(t, `{
		"pair": "USDPEN", "rate": 3.5, "buy": 3.492, "sell": 3.5,
		"date": "2027-01-08", "source": "SUNAT", "fetchedAt": "2027-01-08T15:00:00Z"
	}`, string(response.Body))
}

func TestLatestRateIsUnavailableWhenNoneIsStoredAndSUNATFails(t *testing.T) {
	server := testserver.Start(t)
	server.StandIns.SUNAT.SetBlocked(true)

	response := server.Get(t, "/rates/latest")

	body := testserver.RequireError(t, response, http.StatusServiceUnavailable, api.ErrorCodeRateUnavailable)
	assert.NotContains(t, body.Message, "html")
}

func TestRateHistoryIsAnEmptyListWithoutRates(t *testing.T) {
	server := testserver.Start(t)

	response := server.Get(t, "/rates/history")

	assert.JSONEq(t, `{"rates": []}`, string(response.Body))
}

func TestRateHistoryCoversTheRequestedDays(t *testing.T) {
	server := testserver.Start(t)
	for range 35 {
		server.Clock.Advance(24 * time.Hour)
		server.RunJob(t, rateRefreshJob)
	}

	for path, expectedCount := range map[string]int{"/rates/history": 30, "/rates/history?days=7": 7, "/rates/history?days=366": 35} {
		history := testserver.DecodeJSON[api.RateHistory](t, server.Get(t, path))
		assert.Len(t, history.Rates, expectedCount, path)
	}
}

func TestRateHistoryRejectsInvalidDays(t *testing.T) {
	server := testserver.Start(t)

	for days, expectedCode := range map[string]api.FieldErrorCode{
		"0":    api.FieldErrorCodeOutOfRange,
		"367":  api.FieldErrorCodeOutOfRange,
		"week": api.FieldErrorCodeInvalid,
	} {
		response := server.Get(t, "/rates/history?days="+days)

		body := testserver.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, &[]api.FieldError{{Field: "days", Code: expectedCode}}, body.Fields, days)
	}
}

func TestChangedRateReachesTheWebSocketOfAnotherReplica(t *testing.T) {
	server := testserver.Start(t)
	socket := server.StartReplica(t).DialWebSocket(t)
	server.StandIns.SUNAT.SetRate("3.572", "3.58")

	server.RunJob(t, rateRefreshJob)

	update := socket.ReadUpdate(t)
	require.Equal(t, api.RealtimeUpdateTypeRate, update.Type)
	assert.Equal(t, "3.58", update.Rate.Sell.String())
}
