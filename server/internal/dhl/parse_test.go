package dhl

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/tracking"
)

const testTrackingNumber = "5550001112"

//go:embed testdata/express_payment_due.json
var paymentDueResponse []byte

func mustParseShipments(t *testing.T, shipmentsJSON ...string) tracking.Shipment {
	t.Helper()
	parsed, err := parseShipment([]byte(`{"shipments":[`+strings.Join(shipmentsJSON, ",")+`]}`), testTrackingNumber)
	require.NoError(t, err)
	return parsed
}

func mustParseEvents(t *testing.T, eventsJSON ...string) []tracking.Event {
	t.Helper()
	return mustParseShipments(t, `{"events":[`+strings.Join(eventsJSON, ",")+`]}`).Events
}

func TestParseShipmentReadsEveryPublicField(t *testing.T) {
	actual, err := parseShipment(paymentDueResponse, testTrackingNumber)

	require.NoError(t, err)
	assert.Equal(t, tracking.Shipment{
		TrackingNumber:    testTrackingNumber,
		Status:            tracking.StatusTransit,
		StatusDescription: "On hold awaiting for payment",
		StatusTimestamp:   "2027-01-08T09:15:00-05:00",
		Remark:            "Duties and taxes are unpaid.",
		NextSteps:         "Pay to receive the shipment.",
		CustomsStage:      tracking.CustomsStagePaymentDue,
		Origin:            "Shenzhen, CN",
		Destination:       "Lima, PE",
		EstimatedDelivery: "2027-01-12",
		Service:           "Express Worldwide",
		WeightKg:          "4.5",
		PieceCount:        2,
		Events: []tracking.Event{
			{Timestamp: "2027-01-08T09:15:00-05:00", Location: "Lima, PE", Description: "On hold awaiting for payment", Status: "transit"},
			{Timestamp: "2027-01-05T15:03:00+08:00", Location: "Shenzhen, CN", Description: "Shipment picked up", Status: "transit"},
		},
	}, actual)
}

func TestParseShipmentAcceptsAShipmentWithNoFields(t *testing.T) {
	expected := tracking.Shipment{TrackingNumber: testTrackingNumber, Status: tracking.StatusUnknown}

	assert.Equal(t, expected, mustParseShipments(t, `{}`))
}

func TestParseShipmentStatus(t *testing.T) {
	for name, testCase := range map[string]struct {
		shipment string
		expected tracking.Status
	}{
		"differs from the newest event": {`{"status":{"statusCode":"transit"},"events":[{"statusCode":"failure"}]}`, "transit"},
		"absent during a customs hold":  {`{"status":{"description":"Clearance event"},"events":[{}]}`, "transit"},
		"unrecognized":                  {`{"status":{"statusCode":"paused"}}`, "unknown"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mustParseShipments(t, testCase.shipment).Status)
		})
	}
}

func TestParseShipmentConvertsWeightToKilograms(t *testing.T) {
	for weightJSON, expected := range map[string]string{
		`{"value":12.145,"unitText":"kg"}`:  "12.145",
		`{"value":"2.50","unitText":"KG"}`:  "2.5",
		`{"value":18,"unitText":"KGM"}`:     "18",
		`{"value":1,"unitText":"LB"}`:       "0.454",
		`{"value":2.2,"unitText":"lbs"}`:    "0.998",
		`{"value":10,"unitText":"LBS"}`:     "4.536",
		`{"value":0,"unitText":"KG"}`:       "",
		`{"value":3,"unitText":"stone"}`:    "",
		`{"value":1e99999,"unitText":"KG"}`: "",
	} {
		t.Run(weightJSON, func(t *testing.T) {
			assert.Equal(t, expected, mustParseShipments(t, `{"details":{"weight":`+weightJSON+`}}`).WeightKg)
		})
	}
}

func TestParseShipmentEstimatesDeliveryFromTheEndOfTheTimeFrame(t *testing.T) {
	actual := mustParseShipments(t, `{"estimatedDeliveryTimeFrame":{"estimatedFrom":"2027-01-11","estimatedThrough":"2027-01-13"}}`)

	assert.Equal(t, tracking.Timestamp("2027-01-13"), actual.EstimatedDelivery)
}

func TestParseShipmentNamesTheDivisionWhenTheProductIsAbsent(t *testing.T) {
	assert.Equal(t, "DHL Parcel", mustParseShipments(t, `{"service":"parcel-nl"}`).Service)
}

func TestParseShipmentOmitsARemarkThatRepeatsTheDescription(t *testing.T) {
	assert.Empty(t, mustParseShipments(t, `{"status":{"description":"Delivered","remark":"Delivered"}}`).Remark)
}

func TestParseShipmentSelectsAmongSeveral(t *testing.T) {
	const (
		toPeru = `"destination":{"address":{"addressLocality":"LIMA - PERU"}}`
		older  = `"status":{"timestamp":"2026-03-01T10:00:00"}`
		newer  = `"status":{"timestamp":"2027-01-05T10:00:00Z"}`
	)
	for name, testCase := range map[string]struct{ rejected, expected string }{
		"matching id before destination":       {toPeru, `"id":"5550001112"`},
		"matching piece id before destination": {toPeru, `"details":{"pieceIds":["5550001112"]}`},
		"destination in Peru before date":      {newer, toPeru + "," + older},
		"newest":                               {older, newer},
	} {
		t.Run(name, func(t *testing.T) {
			rejected := `{` + testCase.rejected + `}`

			actual := mustParseShipments(t, rejected, `{"service":"express",`+testCase.expected+`}`, rejected)

			assert.Equal(t, "DHL Express", actual.Service)
		})
	}
}

func TestParseShipmentKeepsTheFormOfATimestamp(t *testing.T) {
	for text, expected := range map[string]tracking.Timestamp{
		"2027-01-07T22:40:00+08:00": "2027-01-07T22:40:00+08:00",
		"2027-01-07T22:40:00.250Z":  "2027-01-07T22:40:00Z",
		"2027-01-07T22:40:00":       "2027-01-07T22:40:00",
		"2027-01-07":                "2027-01-07",
		"07/01/2027":                "",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, mustParseEvents(t, `{"timestamp":"`+text+`"}`)[0].Timestamp)
		})
	}
}

func TestParseShipmentOrdersEvents(t *testing.T) {
	for name, testCase := range map[string]struct{ first, second, expectedNewest string }{
		"by instant when all have an offset": {"2027-01-07T22:00:00+08:00", "2027-01-07T10:00:00-05:00", "second"},
		"as given when one is a local time":  {"2027-01-07T08:00:00", "2027-01-07T22:00:00+08:00", "first"},
		"as given when timestamps are equal": {"2027-01-07T08:00:00Z", "2027-01-07T08:00:00Z", "first"},
	} {
		t.Run(name, func(t *testing.T) {
			events := mustParseEvents(t,
				fmt.Sprintf(`{"timestamp":%q,"description":"first"}`, testCase.first),
				fmt.Sprintf(`{"timestamp":%q,"description":"second"}`, testCase.second))

			require.Len(t, events, 2)
			assert.Equal(t, testCase.expectedNewest, events[0].Description)
		})
	}
}

func TestParseShipmentLimitsTheEventCount(t *testing.T) {
	assert.Len(t, mustParseEvents(t, slices.Repeat([]string{`{}`}, maxEventCount+1)...), maxEventCount)
}

func TestParseShipmentFormatsALocation(t *testing.T) {
	for addressJSON, expected := range map[string]string{
		`{"addressLocality":"MIAMI GATEWAY - Florida - USA","countryCode":"US"}`: "Miami Gateway, US",
		`{"addressLocality":"MIAMI, FL - USA"}`:                                  "Miami, USA",
		`{"addressLocality":"AMSTERDAM - NETHERLANDS, THE"}`:                     "Amsterdam, Netherlands",
		`{"addressLocality":"Doral, FL, US","postalCode":"33122"}`:               "Doral, US",
		`{"addressLocality":"Callao,Peru,AM - Contact Name,07001"}`:              "Callao",
		`{"addressLocality":"AREQUIPA"}`:                                         "Arequipa",
		`{"addressLocality":"PE"}`:                                               "PE",
		`{"countryCode":"PE"}`:                                                   "PE",
		`{"addressLocality":"-"}`:                                                "",
	} {
		t.Run(addressJSON, func(t *testing.T) {
			assert.Equal(t, expected, mustParseEvents(t, `{"location":{"address":`+addressJSON+`}}`)[0].Location)
		})
	}
}

func TestParseShipmentDescribesAnEvent(t *testing.T) {
	for eventJSON, expected := range map[string]string{
		`{"status":"PU","description":"Envío recogido"}`:                   "Envío recogido",
		`{"status":"RECEIVED BY DHL"}`:                                     "Received by DHL",
		`{"status":"OUT_FOR_DELIVERY"}`:                                    "Out for delivery",
		`{"status":"DELIVERED","description":"RECEPTION"}`:                 "Delivered: reception",
		`{"status":"ACT-2"}`:                                               "",
		`{"description":"Ready at <a href=\"/x\">the <b>office</b></a>."}`: "Ready at the office.",
		`{"description":"Sorted<br>&amp; loaded\u0000"}`:                   "Sorted & loaded",
	} {
		t.Run(eventJSON, func(t *testing.T) {
			assert.Equal(t, expected, mustParseEvents(t, eventJSON)[0].Description)
		})
	}
}

func TestParseShipmentShortensTheLocalityThatEndsADescription(t *testing.T) {
	const locality = "HONG KONG - HONG KONG SAR, CHINA"

	actual := mustParseShipments(t,
		fmt.Sprintf(`{"events":[{"description":"Processed at %s","location":{"address":{"addressLocality":%[1]q}}}]}`, locality))

	assert.Equal(t, "Processed at Hong Kong", actual.Events[0].Description)
}

func TestParseShipmentRemovesTheSignerFromEveryText(t *testing.T) {
	for _, text := range []string{
		"Delivered - Signed for by: PRIVATE NAME",
		"Delivered, signed for by <b>Private</b>",
		"Delivered (Signed&nbsp;for\nby Private)",
		"Delivered - Firmado por : PRIVATE",
		"Delivered; recibido por: Private",
	} {
		t.Run(text, func(t *testing.T) {
			actual := mustParseShipments(t,
				fmt.Sprintf(`{"status":{"status":%[1]q,"remark":%[1]q,"nextSteps":%[1]q},"events":[{"description":%[1]q}]}`, text))

			assert.Equal(t, slices.Repeat([]string{"Delivered"}, 4),
				[]string{actual.StatusDescription, actual.Remark, actual.NextSteps, actual.Events[0].Description})
		})
	}
}

func FuzzParseShipment(f *testing.F) {
	f.Add(paymentDueResponse)
	f.Add([]byte(`{"shipments":[{},{"events":[{"status":"A_B","description":"<b>Ñ</b>\u0000","timestamp":"2027-01-07"}]}]}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		parsed, err := parseShipment(body, testTrackingNumber)
		if err != nil {
			require.ErrorIs(t, err, tracking.ErrUnavailable)
			return
		}

		encoded, err := json.Marshal(parsed)
		require.NoError(t, err)
		var decoded tracking.Shipment
		require.NoError(t, json.Unmarshal(encoded, &decoded))
		assert.Equal(t, parsed, decoded, "the cache must return what it stored")
		assert.NotContains(t, fmt.Sprint(parsed), "\x00", "jsonb rejects NUL")
	})
}
