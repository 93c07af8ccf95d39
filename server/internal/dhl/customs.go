package dhl

import (
	"slices"

	"arribo/server/internal/tracking"
)

// Event codes of DHL Express. RR, the exchange of customs data, is absent because it can precede arrival.
const (
	codeClearanceStarted  = "IC"
	codeClearanceDelayed  = "CD"
	codeUncontrolledDelay = "UD"
	codePaymentDue        = "HP"
	codePaid              = "PY"
	codeClearanceComplete = "CR"
	codeOutForDelivery    = "WC"
	codeReturnedToShipper = "RT"
)

// getCustomsStage replays the events from oldest to newest. It reads codes only, since the text
// depends on the language.
func getCustomsStage(source shipment, status tracking.Status) tracking.CustomsStage {
	// Other services give the same codes other meanings.
	isExpress := source.Service == "express" || source.Service == ""
	if !isExpress || status == tracking.StatusDelivered {
		return tracking.CustomsStageNone
	}
	destination := parseLocality(source.Destination)
	if !destination.hasCountry() {
		destination = peru
	}

	// DHL can advance the taxes and request them after the release, so payment is a separate state.
	clearanceStage := tracking.CustomsStageNone
	isPaymentDue := false
	for _, current := range slices.Backward(source.Events) {
		eventLocality := parseLocality(current.Location)
		isAtDestination := eventLocality.isInCountryOf(destination)
		isAbroad := eventLocality.hasCountry() && !isAtDestination

		switch current.Status {
		case codeClearanceStarted, codeClearanceDelayed, codeUncontrolledDelay:
			if !isAbroad {
				clearanceStage = tracking.CustomsStageInCustoms
			}
		case codePaymentDue:
			isPaymentDue = true
			if clearanceStage == tracking.CustomsStageNone {
				clearanceStage = tracking.CustomsStageInCustoms
			}
		case codePaid:
			isPaymentDue = false
		case codeClearanceComplete:
			if isAtDestination {
				clearanceStage, isPaymentDue = tracking.CustomsStageReleased, false
			}
		case codeOutForDelivery:
			if clearanceStage != tracking.CustomsStageNone {
				clearanceStage, isPaymentDue = tracking.CustomsStageReleased, false
			}
		case codeReturnedToShipper:
			return tracking.CustomsStageNone
		}
	}
	if isPaymentDue {
		return tracking.CustomsStagePaymentDue
	}
	return clearanceStage
}
