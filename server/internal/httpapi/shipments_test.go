package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/dev/fakedhl"
	"arribo/server/test/testserver"
)

const (
	inTransitPath = "/shipments/" + fakedhl.InTransitNumber
	deliveredPath = "/shipments/" + fakedhl.DeliveredNumber
)

func getShipment(t *testing.T, server *testserver.Server, path string) api.Shipment {
	t.Helper()
	response := server.Get(t, path)
	require.Equal(t, http.StatusOK, response.Status)
	return testserver.DecodeJSON[api.Shipment](t, response)
}

func TestGetShipmentReturnsTheShipmentInSpanishByDefault(t *testing.T) {
	response := testserver.Start(t).Get(t, inTransitPath)

	assert.JSONEq(t, `{
		"carrier": "DHL", "trackingNumber": "1234567891", "status": "transit", "statusDescription": "Salió del centro de DHL",
		"origin": "Shenzhen, CN", "destination": "Lima, PE", "estimatedDelivery": "2027-01-11",
		"service": "Express Worldwide", "weightKg": "4.5", "pieces": 2, "lastCheckedAt": "2027-01-08T15:00:00Z",
		"events": [
			{"timestamp": "2027-01-08T06:36:00-05:00", "location": "Miami, US", "description": "Salió del centro de DHL", "statusCode": "transit"},
			{"timestamp": "2027-01-07T23:59:00+08:00", "location": "Hong Kong, HK", "description": "Procesado para su envío", "statusCode": "transit"},
			{"timestamp": "2027-01-07T04:22:00+08:00", "location": "Shenzhen, CN", "description": "Envío recogido", "statusCode": "transit"}
		]}`, string(response.Body))
}

func TestGetShipmentUsesTheRequestedLanguage(t *testing.T) {
	actual := getShipment(t, testserver.Start(t), inTransitPath+"?language=en")

	assert.Equal(t, "Departed from a DHL facility", actual.Events[0].Description)
}

func TestGetShipmentNormalizesTheTrackingNumber(t *testing.T) {
	actual := getShipment(t, testserver.Start(t), "/shipments/12%203456-7891%0A")

	assert.Equal(t, fakedhl.InTransitNumber, actual.TrackingNumber)
}

func TestGetShipmentReportsTheStateOfEachStandInNumber(t *testing.T) {
	server := testserver.Start(t)
	for trackingNumber, expected := range map[string]api.Shipment{
		fakedhl.PreTransitNumber: {Status: api.ShipmentStatusPreTransit},
		fakedhl.PaymentDueNumber: {Status: api.ShipmentStatusTransit, CustomsStage: new(api.CustomsStagePaymentDue)},
		fakedhl.FailureNumber:    {Status: api.ShipmentStatusFailure, CustomsStage: new(api.CustomsStageReleased)},
		fakedhl.DeliveredNumber:  {Status: api.ShipmentStatusDelivered},
	} {
		t.Run(trackingNumber, func(t *testing.T) {
			actual := getShipment(t, server, "/shipments/"+trackingNumber)

			assert.Equal(t, expected, api.Shipment{Status: actual.Status, CustomsStage: actual.CustomsStage})
		})
	}
}

func TestGetShipmentGivesEachFailureItsOwnCode(t *testing.T) {
	for name, testCase := range map[string]struct {
		trackingNumber, apiKey string
		expectedStatus         int
		expectedCode           api.ErrorCode
	}{
		"short number":   {"12345", fakedhl.APIKey, 400, api.ErrorCodeInvalidRequest},
		"unknown number": {"9999999999", fakedhl.APIKey, 404, api.ErrorCodeShipmentNotFound},
		"429 from DHL":   {fakedhl.QuotaNumber, fakedhl.APIKey, 429, api.ErrorCodeTrackingQuotaExceeded},
		"503 from DHL":   {fakedhl.OutageNumber, fakedhl.APIKey, 503, api.ErrorCodeTrackingUnavailable},
		"no key":         {fakedhl.InTransitNumber, "", 503, api.ErrorCodeTrackingNotConfigured},
		"rejected key":   {fakedhl.InTransitNumber, "wrong", 503, api.ErrorCodeTrackingNotConfigured},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t, testserver.WithVariable("DHL_API_KEY", testCase.apiKey))

			response := server.Get(t, "/shipments/"+testCase.trackingNumber)

			testserver.RequireError(t, response, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestGetShipmentSendsRetryAfterInsideTheInterval(t *testing.T) {
	server := testserver.Start(t, testserver.WithVariable("DHL_MIN_REQUEST_INTERVAL", "5s"))
	getShipment(t, server, inTransitPath)

	response := server.Get(t, deliveredPath)

	testserver.RequireError(t, response, http.StatusTooManyRequests, api.ErrorCodeTrackingBusy)
	assert.Equal(t, "5", response.Header.Get("Retry-After"))
}

func TestGetShipmentNamesTheReasonForAStaleShipment(t *testing.T) {
	server := testserver.Start(t)
	expected := getShipment(t, server, inTransitPath)
	expected.StaleReason = new(api.ErrorCodeTrackingUnavailable)
	server.Clock.Advance(2 * time.Minute)
	server.StandIns.DHL.SetFailureStatus(http.StatusBadGateway)

	assert.Equal(t, expected, getShipment(t, server, inTransitPath+"?mode=refresh"))
}

func TestGetShipmentLimitsEachClientBehindATrustedProxy(t *testing.T) {
	server := testserver.Start(t,
		testserver.WithVariable("DHL_CLIENT_DAILY_LIMIT", "1"), testserver.WithVariable("TRUSTED_PROXIES", "127.0.0.1/32"))
	sendAsClient := func(address, path string) testserver.Response {
		return server.Send(t, testserver.Request{Method: http.MethodGet, Path: path, Header: http.Header{"X-Forwarded-For": {address}}})
	}
	sendAsClient("192.0.2.1", inTransitPath)

	testserver.RequireError(t, sendAsClient("192.0.2.1", deliveredPath), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, http.StatusOK, sendAsClient("192.0.2.2", deliveredPath).Status)
}

func TestGetShipmentMakesOneCallFor100ConcurrentLookups(t *testing.T) {
	server := testserver.Start(t)

	countsByStatus := server.SendConcurrently(t, 100, func(int) testserver.Request {
		return testserver.Request{Method: http.MethodGet, Path: inTransitPath}
	})

	assert.Equal(t, map[int]int{http.StatusOK: 100}, countsByStatus)
	assert.Equal(t, 1, server.StandIns.DHL.CountRequests())
}

func TestGetShipmentPushesAChangeToASubscriberOfAnotherReplica(t *testing.T) {
	server := testserver.Start(t)
	socket := server.StartReplica(t).DialWebSocket(t)
	socket.Subscribe(t, api.LanguageEs, fakedhl.InTransitNumber)

	expected := getShipment(t, server, inTransitPath)

	assert.Equal(t, &expected, socket.ReadUpdate(t).Shipment)
}

func TestGetShipmentKeepsPersonalDataOutOfTheResponseDatabaseAndLog(t *testing.T) {
	server := testserver.Start(t)

	response := server.Get(t, deliveredPath)

	var storedJSON string
	require.NoError(t, server.DB.Raw("SELECT shipment::text FROM cached_shipments").Scan(&storedJSON).Error)
	require.Contains(t, storedJSON, "Entregado")
	assert.NotContains(t, string(response.Body)+storedJSON+server.ReadLogs(), fakedhl.PersonalDataMarker)
}

func TestGetShipmentLogsTheRouteTemplateInsteadOfTheNumber(t *testing.T) {
	server := testserver.Start(t)

	server.Get(t, "/shipments/"+fakedhl.OutageNumber)
	server.Stop()

	assert.Contains(t, server.ReadLogs(), "/shipments/:trackingNumber")
	assert.NotContains(t, server.ReadLogs(), fakedhl.OutageNumber)
}

func TestShipmentPurgeJobDeletesAnExpiredShipment(t *testing.T) {
	server := testserver.Start(t)
	getShipment(t, server, deliveredPath)
	server.Clock.Advance(30 * 24 * time.Hour)

	server.RunJob(t, "purge-shipments")

	assert.Zero(t, countTableRows(t, server, "cached_shipments"))
}
