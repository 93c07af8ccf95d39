// Package fakedhl is a stand-in for DHL's Shipment Tracking - Unified API.
package fakedhl

import (
	"encoding/json"
	"net/http"
	"sync"

	"arribo/server/internal/clock"
)

// APIKey is the only DHL-API-Key that the stand-in accepts.
const APIKey = "stand-in-key"

// retryAfterSeconds is short because a 429 pauses the lookups of every number.
const retryAfterSeconds = "5"

var failureStatusByNumber = map[string]int{
	OutageNumber: http.StatusServiceUnavailable,
	QuotaNumber:  http.StatusTooManyRequests,
}

// Handler serves the shipments resource at any path. It is safe for concurrent use.
type Handler struct {
	clock clock.Clock

	mutex         sync.Mutex
	shipments     map[string]*shipment
	failureStatus int
	requestCount  int
}

// NewHandler returns a Handler whose events happened in the days before clock's current time.
func NewHandler(clock clock.Clock) *Handler {
	shipments := map[string]*shipment{}
	for trackingNumber, source := range buildScenarios() {
		shipments[trackingNumber] = newShipment(source, clock.Now())
	}
	return &Handler{clock: clock, shipments: shipments}
}

// AddShipment makes trackingNumber a shipment like that of InTransitNumber.
func (h *Handler) AddShipment(trackingNumber string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.shipments[trackingNumber] = newShipment(h.shipments[InTransitNumber].scenario, h.clock.Now())
}

// AdvanceShipment adds the next event, or restarts a delivered shipment. It returns false for an unknown number.
func (h *Handler) AdvanceShipment(trackingNumber string) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	current, isKnown := h.shipments[trackingNumber]
	switch {
	case !isKnown:
		return false
	case len(current.eventTimes) == len(current.steps):
		h.shipments[trackingNumber] = newShipment(current.scenario, h.clock.Now())
	default:
		current.eventTimes = append(current.eventTimes, h.clock.Now())
	}
	return true
}

// SetFailureStatus makes every request fail with an HTTP status. 0 ends the failure.
func (h *Handler) SetFailureStatus(status int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.failureStatus = status
}

// CountRequests returns the number of requests received.
func (h *Handler) CountRequests() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.requestCount
}

func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.requestCount++

	trackingNumber, language := request.FormValue("trackingNumber"), request.FormValue("language")
	current, isKnown := h.shipments[trackingNumber]
	switch {
	case request.Header.Get("DHL-API-Key") != APIKey:
		writeProblem(writer, http.StatusUnauthorized)
	case len(language) > 2:
		writeProblem(writer, http.StatusBadRequest)
	case h.failureStatus != 0:
		writeProblem(writer, h.failureStatus)
	case failureStatusByNumber[trackingNumber] != 0:
		writeProblem(writer, failureStatusByNumber[trackingNumber])
	case !isKnown:
		writeProblem(writer, http.StatusNotFound)
	default:
		writeJSON(writer, http.StatusOK, jsonObject{"shipments": []jsonObject{current.render(trackingNumber, language)}})
	}
}

func writeProblem(writer http.ResponseWriter, status int) {
	if status == http.StatusTooManyRequests {
		writer.Header().Set("Retry-After", retryAfterSeconds)
	}
	writeJSON(writer, status, jsonObject{"status": status, "title": http.StatusText(status), "detail": "Sent by the DHL stand-in."})
}

func writeJSON(writer http.ResponseWriter, status int, body jsonObject) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}
