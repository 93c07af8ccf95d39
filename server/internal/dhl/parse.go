package dhl

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"arribo/server/internal/tracking"
)

// maxEventCount bounds a cached row and a pushed message. Real shipments have a few dozen events.
const maxEventCount = 200

var (
	kilogram         = decimal.NewFromInt(1)
	pound            = decimal.RequireFromString("0.45359237")
	kilogramsPerUnit = map[string]decimal.Decimal{"KG": kilogram, "KGM": kilogram, "LB": pound, "LBS": pound}

	serviceNames = map[string]string{
		"express":   "DHL Express",
		"ecommerce": "DHL eCommerce",
		"parcel":    "DHL Parcel",
		"freight":   "DHL Freight",
		"dgf":       "DHL Global Forwarding",
		"dsc":       "DHL Supply Chain",
	}
)

// parseShipment converts the body of a 200 response to the shipment that trackingNumber most likely means.
func parseShipment(body []byte, trackingNumber string) (tracking.Shipment, error) {
	var response shipmentsResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return tracking.Shipment{}, fmt.Errorf("%w: parse DHL response: %w", tracking.ErrUnavailable, err)
	}
	if len(response.Shipments) == 0 {
		return tracking.Shipment{}, fmt.Errorf("%w: parse DHL response: shipments is empty", tracking.ErrUnavailable)
	}
	selected := selectShipment(response.Shipments, trackingNumber)
	sortEvents(selected.Events)

	status := getShipmentStatus(selected)
	timeFrame := selected.EstimatedDeliveryTimeFrame
	estimate := cmp.Or(selected.EstimatedTimeOfDelivery, timeFrame.EstimatedThrough, timeFrame.EstimatedFrom)
	return tracking.Shipment{
		TrackingNumber:    trackingNumber,
		Status:            status,
		StatusDescription: describeEvent(selected.Status),
		StatusTimestamp:   parseTimestamp(selected.Status.Timestamp).normalized,
		Remark:            getRemark(selected.Status),
		NextSteps:         sanitizeText(selected.Status.NextSteps),
		CustomsStage:      getCustomsStage(selected, status),
		Origin:            parseLocality(selected.Origin).String(),
		Destination:       parseLocality(selected.Destination).String(),
		EstimatedDelivery: parseTimestamp(estimate).normalized,
		Service:           getServiceName(selected),
		WeightKg:          convertToKilograms(selected.Details.Weight),
		PieceCount:        max(int(selected.Details.TotalNumberOfPieces), 0),
		Events:            convertEvents(selected.Events),
	}, nil
}

// selectShipment prefers a matching id or piece id, then a destination in Peru, then the newest.
// DHL reuses numbers and matches shippers' references too, so one number can return many shipments.
func selectShipment(candidates []shipment, trackingNumber string) shipment {
	isRequestedID := func(id string) bool { return strings.EqualFold(id, trackingNumber) }
	getRank := func(candidate shipment) int {
		rank := 0
		if isRequestedID(candidate.ID) || slices.ContainsFunc(candidate.Details.PieceIDs, isRequestedID) {
			rank += 2
		}
		if parseLocality(candidate.Destination).isInCountryOf(peru) {
			rank++
		}
		return rank
	}
	return slices.MaxFunc(candidates, func(a, b shipment) int {
		return cmp.Or(cmp.Compare(getRank(a), getRank(b)), compareTimestamps(a.Status.Timestamp, b.Status.Timestamp))
	})
}

// sortEvents orders events newest first. Local times in different zones are not comparable,
// so DHL's order stays unless every event has an offset.
func sortEvents(events []event) {
	if slices.ContainsFunc(events, func(e event) bool { return !parseTimestamp(e.Timestamp).hasOffset }) {
		return
	}
	slices.SortStableFunc(events, func(a, b event) int { return compareTimestamps(b.Timestamp, a.Timestamp) })
}

func convertEvents(events []event) []tracking.Event {
	var converted []tracking.Event
	for _, source := range events[:min(len(events), maxEventCount)] {
		converted = append(converted, tracking.Event{
			Timestamp:   parseTimestamp(source.Timestamp).normalized,
			Location:    parseLocality(source.Location).String(),
			Description: describeEvent(source),
			Status:      parseStatusCode(source.StatusCode),
		})
	}
	return converted
}

func getShipmentStatus(source shipment) tracking.Status {
	// Express omits statusCode while customs holds a shipment.
	if source.Status.StatusCode == "" && len(source.Events) > 0 {
		return tracking.StatusTransit
	}
	return parseStatusCode(source.Status.StatusCode)
}

func parseStatusCode(statusCode string) tracking.Status {
	switch status := tracking.Status(statusCode); status {
	case tracking.StatusPreTransit, tracking.StatusTransit, tracking.StatusDelivered, tracking.StatusFailure:
		return status
	default:
		return tracking.StatusUnknown
	}
}

func getRemark(status event) string {
	if status.Remark == status.Description {
		return ""
	}
	return sanitizeText(status.Remark)
}

func getServiceName(source shipment) string {
	division, _, _ := strings.Cut(source.Service, "-")
	return cmp.Or(formatName(sanitizeText(source.Details.Product.ProductName)), serviceNames[division])
}

// convertToKilograms returns "" for an unknown unit, and for a weight of 0, which means unknown.
func convertToKilograms(source weight) string {
	factor, isKnownUnit := kilogramsPerUnit[strings.ToUpper(source.UnitText)]
	value, err := source.Value.Float64()
	if !isKnownUnit || err != nil {
		return ""
	}
	kilograms := decimal.NewFromFloat(value).Mul(factor).Round(3)
	if !kilograms.IsPositive() {
		return ""
	}
	return kilograms.String()
}
