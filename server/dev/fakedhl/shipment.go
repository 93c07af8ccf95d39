package fakedhl

import (
	"cmp"
	"slices"
	"time"
)

// PersonalDataMarker stands where DHL sends a name or a street address. Tests assert that it is never stored or relayed.
const PersonalDataMarker = "Personal-Data"

const (
	newestEventAge = 3*time.Hour + 24*time.Minute
	eventInterval  = 19*time.Hour + 37*time.Minute
	daysToDelivery = 3
)

type jsonObject = map[string]any

type shipment struct {
	scenario
	// eventTimes has the time of each step that has happened, oldest first.
	eventTimes []time.Time
}

func newShipment(source scenario, now time.Time) *shipment {
	eventTimes := make([]time.Time, source.initialEventCount)
	for index := range eventTimes {
		laterEventCount := len(eventTimes) - 1 - index
		eventTimes[index] = now.Add(-newestEventAge - time.Duration(laterEventCount)*eventInterval)
	}
	return &shipment{scenario: source, eventTimes: eventTimes}
}

func (s *shipment) render(trackingNumber, language string) jsonObject {
	var events []jsonObject
	for index, eventTime := range slices.Backward(s.eventTimes) {
		events = append(events, renderEvent(s.steps[index], eventTime, language))
	}
	rendered := jsonObject{
		"id":          trackingNumber,
		"service":     "express",
		"origin":      renderLocation(s.origin),
		"destination": renderLocation(s.destination),
		"status":      events[0],
		"events":      events,
		"details": jsonObject{
			"product":             jsonObject{"productName": "EXPRESS WORLDWIDE"},
			"totalNumberOfPieces": s.pieceCount,
			"weight":              jsonObject{"value": s.weightKg, "unitText": "KG"},
			"receiver":            jsonObject{"name": PersonalDataMarker},
		},
	}
	newestIndex := len(s.eventTimes) - 1
	if events[0]["statusCode"] == "transit" && s.steps[newestIndex].code != "HP" {
		estimate := s.eventTimes[newestIndex].In(s.destination.getZone()).AddDate(0, 0, daysToDelivery)
		rendered["estimatedTimeOfDelivery"] = estimate.Format(time.DateOnly)
	}
	return rendered
}

func renderEvent(source step, eventTime time.Time, language string) jsonObject {
	timestamp := eventTime.In(source.city.getZone()).Format(time.RFC3339)
	if source.city == (city{}) {
		timestamp = eventTime.In(lima.getZone()).Format("2006-01-02T15:04:05")
	}
	return jsonObject{
		"timestamp":   timestamp,
		"location":    renderLocation(source.city),
		"statusCode":  cmp.Or(statusCodeByStep[source.code], "transit"),
		"status":      source.code,
		"description": source.description.translate(language),
		"remark":      remarkByStep[source.code].translate(language),
		"nextSteps":   nextStepsByStep[source.code].translate(language),
	}
}

func renderLocation(source city) jsonObject {
	return jsonObject{"address": jsonObject{
		"addressLocality": cmp.Or(source.locality, "-"),
		"countryCode":     source.countryCode,
		"streetAddress":   PersonalDataMarker,
	}}
}
