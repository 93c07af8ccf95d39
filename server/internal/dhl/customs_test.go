package dhl

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/tracking"
)

// newExpressShipment builds a shipment to Peru from "CODE@COUNTRY" pairs, oldest first.
func newExpressShipment(history string) shipment {
	built := shipment{Service: "express"}
	built.Destination.Address.CountryCode = "PE"
	for _, pair := range slices.Backward(strings.Fields(history)) {
		var current event
		current.Status, current.Location.Address.CountryCode, _ = strings.Cut(pair, "@")
		built.Events = append(built.Events, current)
	}
	return built
}

func TestGetCustomsStage(t *testing.T) {
	for name, testCase := range map[string]struct {
		history  string
		expected tracking.CustomsStage
	}{
		"data exchange before arrival":       {"PU@CN RR@PE", ""},
		"clearance at a transit hub":         {"IC@US CD@US", ""},
		"release at a transit hub":           {"CR@US", ""},
		"release at an unknown location":     {"IC@PE CR", "in-customs"},
		"clearance started":                  {"CR@US IC@PE", "in-customs"},
		"controllable delay":                 {"CD@PE", "in-customs"},
		"uncontrollable delay":               {"UD@PE", "in-customs"},
		"payment due":                        {"IC@PE HP@PE RR@PE CD@PE", "payment-due"},
		"paid before the release":            {"HP@PE PY@PE", "in-customs"},
		"released":                           {"HP@PE CR@PE DF@PE", "released"},
		"payment due after the release":      {"CR@PE HP@PE", "payment-due"},
		"paid after the release":             {"CR@PE HP@PE PY@PE", "released"},
		"out for delivery with no payment":   {"HP@PE WC@PE", "released"},
		"out for delivery with no clearance": {"PU@PE WC@PE", ""},
		"returned unpaid":                    {"HP@PE RT@PE", ""},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getCustomsStage(newExpressShipment(testCase.history), tracking.StatusTransit))
		})
	}
}

func TestGetCustomsStageIsNoneAfterDelivery(t *testing.T) {
	assert.Empty(t, getCustomsStage(newExpressShipment("HP@PE"), tracking.StatusDelivered))
}

func TestGetCustomsStageIgnoresTheCodesOfOtherServices(t *testing.T) {
	parcel := newExpressShipment("HP@PE")
	parcel.Service = "parcel-de"

	assert.Empty(t, getCustomsStage(parcel, tracking.StatusTransit))
}

func TestGetCustomsStageIgnoresUncodedText(t *testing.T) {
	assert.Empty(t, mustParseShipments(t, `{"events":[{"description":"Clearance event"}]}`).CustomsStage)
}

func TestGetCustomsStageComparesCountryNamesWhenCodesAreAbsent(t *testing.T) {
	actual := mustParseShipments(t, `{
		"destination":{"address":{"addressLocality":"ARICA - CHILE"}},
		"events":[{"status":"CR","location":{"address":{"addressLocality":"SANTIAGO - CHILE"}}}]}`)

	assert.Equal(t, tracking.CustomsStageReleased, actual.CustomsStage)
}
