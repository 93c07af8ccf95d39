package apimodel

import (
	"arribo/server/api"
	"arribo/server/internal/tracking"
)

// FromShipment converts a lookup's result. Unknown details are absent.
func FromShipment(result tracking.Result) api.Shipment {
	shipment := result.Shipment
	events := make([]api.ShipmentEvent, len(shipment.Events))
	for index, event := range shipment.Events {
		events[index] = api.ShipmentEvent{
			Timestamp:   omitZero(string(event.Timestamp)),
			Location:    omitZero(event.Location),
			Description: event.Description,
			StatusCode:  api.ShipmentStatus(event.Status),
		}
	}
	return api.Shipment{
		Carrier:           api.ShipmentCarrierDHL,
		TrackingNumber:    shipment.TrackingNumber,
		Status:            api.ShipmentStatus(shipment.Status),
		StatusDescription: omitZero(shipment.StatusDescription),
		Remark:            omitZero(shipment.Remark),
		NextSteps:         omitZero(shipment.NextSteps),
		CustomsStage:      omitZero(api.CustomsStage(shipment.CustomsStage)),
		Origin:            omitZero(shipment.Origin),
		Destination:       omitZero(shipment.Destination),
		EstimatedDelivery: omitZero(string(shipment.EstimatedDelivery)),
		Service:           omitZero(shipment.Service),
		WeightKg:          omitZero(shipment.WeightKg),
		Pieces:            omitZero(shipment.PieceCount),
		Events:            events,
		LastCheckedAt:     result.FetchedAt,
	}
}

func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
