package main

import (
	"context"
	"fmt"
	"net/http"

	"arribo/server/dev/standins"
	"arribo/server/internal/postgres"
	"arribo/server/internal/tracking"
)

// newAdvanceShipmentHandler adds the next event to one of the stand-in's shipments and pushes the change to clients.
func newAdvanceShipmentHandler(standIns *standins.Set, shipments *tracking.Service) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		trackingNumber := request.PathValue("trackingNumber")
		if !standIns.DHL.AdvanceShipment(trackingNumber) {
			http.Error(writer, "the DHL stand-in has no shipment with this trackingNumber", http.StatusNotFound)
			return
		}
		if err := refetchShipment(request.Context(), standIns.Environment["DATABASE_URL"], shipments, trackingNumber); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	}
}

// refetchShipment evicts the cached rows itself, because production code has no way to bypass the cache.
func refetchShipment(ctx context.Context, databaseURL string, shipments *tracking.Service, trackingNumber string) error {
	database, err := postgres.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Close()
	if _, err := database.Pool.ExecContext(ctx, "DELETE FROM cached_shipments WHERE tracking_number = $1", trackingNumber); err != nil {
		return fmt.Errorf("evict cached shipment: %w", err)
	}
	for _, language := range []string{"es", "en"} {
		request := tracking.Request{TrackingNumber: trackingNumber, Language: language, Mode: tracking.ModeRefresh}
		if _, err := shipments.LookUpShipment(ctx, request); err != nil {
			return err
		}
	}
	return nil
}
