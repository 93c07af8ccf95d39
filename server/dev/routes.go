package main

import (
	"net/http"

	"arribo/server/dev/standins"
	"arribo/server/internal/app"
)

// newDevHandler puts the routes that control the stand-ins in front of the production router.
func newDevHandler(replica *app.App, standIns *standins.Set) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", replica.Handler)
	if standIns.SUNAT != nil {
		mux.Handle("PUT /dev/rate", newSetRateHandler(standIns.SUNAT, replica.Rates))
	}
	if standIns.DHL != nil {
		mux.Handle("POST /dev/shipments/{trackingNumber}/advance", newAdvanceShipmentHandler(standIns, replica.Shipments))
	}
	if standIns.SMTP != nil {
		registerMailRoutes(mux, standIns.SMTP)
	}
	return allowPreviewOrigin(mux)
}
