package fakedhl

import (
	"slices"
	"time"
)

// The tracking numbers that the stand-in knows. Every other number is not found.
const (
	InTransitNumber  = "1234567891"
	PaymentDueNumber = "2345678902"
	DeliveredNumber  = "3456789013"
	FailureNumber    = "4567890124"
	// PreTransitNumber has no details, no location and a local time.
	PreTransitNumber = "5678901235"
	// OutageNumber responds with a 503.
	OutageNumber = "5030000000"
	// QuotaNumber responds with a 429.
	QuotaNumber = "4290000000"
)

type localizedText struct{ spanish, english string }

func (t localizedText) translate(language string) string {
	if language == "es" {
		return t.spanish
	}
	return t.english
}

type city struct {
	locality       string
	countryCode    string
	utcOffsetHours int
}

func (c city) getZone() *time.Location { return time.FixedZone("", c.utcOffsetHours*60*60) }

var (
	shenzhen = city{"SHENZHEN - CHINA MAINLAND", "CN", 8}
	ningbo   = city{"NINGBO - CHINA MAINLAND", "CN", 8}
	yiwu     = city{"YIWU - CHINA MAINLAND", "CN", 8}
	hongKong = city{"HONG KONG - HONG KONG SAR, CHINA", "HK", 8}
	miami    = city{"MIAMI - Florida - USA", "US", -5}
	lima     = city{"LIMA - PERU", "PE", -5}
	arequipa = city{"AREQUIPA - PERU", "PE", -5}
)

type step struct {
	code        string
	city        city
	description localizedText
}

var (
	statusCodeByStep = map[string]string{"SD": "pre-transit", "NH": "failure", "OK": "delivered"}
	remarkByStep     = map[string]localizedText{
		"HP": {"Los impuestos de importación están pendientes de pago.", "Import duties and taxes are unpaid."},
		"NH": {"No había nadie en la dirección de entrega.", "Nobody was at the delivery address."},
	}
	nextStepsByStep = map[string]localizedText{
		"HP": {"La entrega continuará cuando se registre el pago.", "Delivery will continue once the payment is recorded."},
		"NH": {"Comunícate con DHL para programar otra entrega.", "Contact DHL to schedule another delivery."},
	}
)

type scenario struct {
	origin, destination city
	weightKg            float64
	pieceCount          int
	// steps holds every event, oldest first, of which initialEventCount have happened at the start.
	steps             []step
	initialEventCount int
}

func newScenario(origin, destination city, initialEventCount int) scenario {
	return scenario{origin: origin, destination: destination, initialEventCount: initialEventCount, pieceCount: 1, steps: []step{
		{"PU", origin, localizedText{"Envío recogido", "Shipment picked up"}},
		{"PL", hongKong, localizedText{"Procesado para su envío", "Processed for shipping"}},
		{"DF", miami, localizedText{"Salió del centro de DHL", "Departed from a DHL facility"}},
		{"IC", lima, localizedText{"En trámite de aduana", "Processed for clearance"}},
		{"HP", lima, localizedText{"Retenido a la espera del pago", "On hold awaiting payment"}},
		{"CR", lima, localizedText{"Trámite de aduana completado", "Clearance processing complete"}},
		{"WC", destination, localizedText{"En reparto", "Out with a courier for delivery"}},
		{"OK", destination, localizedText{"Entregado - Firmado por: " + PersonalDataMarker, "Delivered - Signed for by: " + PersonalDataMarker}},
	}}
}

func buildScenarios() map[string]scenario {
	inTransit := newScenario(shenzhen, lima, 3)
	inTransit.weightKg, inTransit.pieceCount = 4.5, 2

	failure := newScenario(ningbo, arequipa, 8)
	failure.steps = slices.Insert(failure.steps, 7,
		step{"NH", arequipa, localizedText{"No se pudo entregar", "Delivery attempt failed"}})

	preTransit := newScenario(city{}, city{}, 1)
	preTransit.pieceCount = 0
	preTransit.steps = slices.Insert(preTransit.steps, 0,
		step{"SD", city{}, localizedText{"Información del envío recibida", "Shipment information received"}})

	return map[string]scenario{
		InTransitNumber:  inTransit,
		PaymentDueNumber: newScenario(shenzhen, lima, 5),
		DeliveredNumber:  newScenario(yiwu, lima, 8),
		FailureNumber:    failure,
		PreTransitNumber: preTransit,
	}
}
