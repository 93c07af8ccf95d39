package httpapi

import (
	"cmp"
	"context"

	"arribo/server/api"
	"arribo/server/internal/apimodel"
	"arribo/server/internal/tracking"
)

type shipmentHandler struct {
	shipments *tracking.Service
}

func (h shipmentHandler) GetShipment(ctx context.Context, request api.GetShipmentRequestObject) (api.GetShipmentResponseObject, error) {
	result, err := h.shipments.LookUpShipment(ctx, tracking.Request{
		TrackingNumber: request.TrackingNumber,
		Language:       string(cmp.Or(getValueOrZero(request.Params.Language), api.LanguageEs)),
		Mode:           cmp.Or(tracking.Mode(getValueOrZero(request.Params.Mode)), tracking.ModeStandard),
		ClientID:       getClientID(ctx),
	})
	if err != nil {
		return nil, err
	}
	shipment := apimodel.FromShipment(result)
	if result.StaleCause != nil {
		_, staleError := classifyError(result.StaleCause)
		shipment.StaleReason = &staleError.Code
	}
	return api.GetShipment200JSONResponse(shipment), nil
}
