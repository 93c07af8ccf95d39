// Package tracking looks up shipments through a cache that keeps calls to the carrier within its quota.
package tracking

import (
	"regexp"
	"strings"
)

// Status is the carrier's coarse state of a shipment or of one event.
type Status string

// The values of Status.
const (
	StatusPreTransit Status = "pre-transit"
	StatusTransit    Status = "transit"
	StatusDelivered  Status = "delivered"
	StatusFailure    Status = "failure"
	StatusUnknown    Status = "unknown"
)

// CustomsStage is the progress of clearance in the destination country.
type CustomsStage string

// The values of CustomsStage.
const (
	CustomsStageNone       CustomsStage = ""
	CustomsStageInCustoms  CustomsStage = "in-customs"
	CustomsStagePaymentDue CustomsStage = "payment-due"
	CustomsStageReleased   CustomsStage = "released"
)

// Timestamp is an instant with an offset (2027-01-07T22:40:00+08:00), a local time at the event
// (2027-01-07T22:40:00) or a date (2027-01-07). time.Time cannot represent the last two.
type Timestamp string

// Shipment is what the carrier reports for a tracking number. A zero field is unknown.
// The JSON tags define the format of the cache.
type Shipment struct {
	TrackingNumber    string       `json:"trackingNumber"`
	Status            Status       `json:"status"`
	StatusDescription string       `json:"statusDescription,omitempty"`
	StatusTimestamp   Timestamp    `json:"statusTimestamp,omitempty"`
	Remark            string       `json:"remark,omitempty"`
	NextSteps         string       `json:"nextSteps,omitempty"`
	CustomsStage      CustomsStage `json:"customsStage,omitempty"`
	Origin            string       `json:"origin,omitempty"`
	Destination       string       `json:"destination,omitempty"`
	EstimatedDelivery Timestamp    `json:"estimatedDelivery,omitempty"`
	Service           string       `json:"service,omitempty"`
	WeightKg          string       `json:"weightKg,omitempty"`
	PieceCount        int          `json:"pieceCount,omitempty"`
	// Events is ordered newest first.
	Events []Event `json:"events,omitempty"`
}

// Event is one stage of a shipment's history.
type Event struct {
	Timestamp   Timestamp `json:"timestamp,omitempty"`
	Location    string    `json:"location,omitempty"`
	Description string    `json:"description"`
	Status      Status    `json:"status"`
}

var (
	trackingNumberSeparators = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}]`)
	trackingNumberPattern    = regexp.MustCompile(`^[A-Za-z0-9]{10,39}$`)
)

// ParseTrackingNumber removes spaces and hyphens from text and converts it to upper case.
// It returns ErrInvalidTrackingNumber unless 10 to 39 alphanumerics remain.
func ParseTrackingNumber(text string) (string, error) {
	trackingNumber := trackingNumberSeparators.ReplaceAllString(text, "")
	if !trackingNumberPattern.MatchString(trackingNumber) {
		return "", ErrInvalidTrackingNumber
	}
	return strings.ToUpper(trackingNumber), nil
}
