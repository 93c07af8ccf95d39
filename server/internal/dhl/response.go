package dhl

import "encoding/json"

// These types list every field that is decoded, and DHL can omit any of them. Receiver, sender,
// shipper, consignee, proof of delivery, references and street addresses identify people: do not add them.

type shipmentsResponse struct {
	Shipments []shipment `json:"shipments"`
}

type shipment struct {
	ID                         string   `json:"id"`
	Service                    string   `json:"service"`
	Origin                     location `json:"origin"`
	Destination                location `json:"destination"`
	Status                     event    `json:"status"`
	Events                     []event  `json:"events"`
	EstimatedTimeOfDelivery    string   `json:"estimatedTimeOfDelivery"`
	EstimatedDeliveryTimeFrame struct {
		EstimatedFrom    string `json:"estimatedFrom"`
		EstimatedThrough string `json:"estimatedThrough"`
	} `json:"estimatedDeliveryTimeFrame"`
	Details struct {
		Product struct {
			ProductName string `json:"productName"`
		} `json:"product"`
		TotalNumberOfPieces float64  `json:"totalNumberOfPieces"`
		PieceIDs            []string `json:"pieceIds"`
		Weight              weight   `json:"weight"`
	} `json:"details"`
}

type event struct {
	Timestamp  string   `json:"timestamp"`
	Location   location `json:"location"`
	StatusCode string   `json:"statusCode"`
	// Status is a code for some of DHL's services and the readable text for others.
	Status      string `json:"status"`
	Description string `json:"description"`
	Remark      string `json:"remark"`
	NextSteps   string `json:"nextSteps"`
}

type location struct {
	Address struct {
		CountryCode     string `json:"countryCode"`
		AddressLocality string `json:"addressLocality"`
	} `json:"address"`
}

type weight struct {
	Value    json.Number `json:"value"`
	UnitText string      `json:"unitText"`
}
