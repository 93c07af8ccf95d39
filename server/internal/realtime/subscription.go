package realtime

import (
	"encoding/json"
	"errors"
	"fmt"

	"arribo/server/api"
)

const maxSubscribedShipments = 50

// parseSubscription returns the shipment topics that a client's message subscribes to.
func parseSubscription(message []byte) ([]string, error) {
	var subscription api.RealtimeSubscription
	err := json.Unmarshal(message, &subscription)
	if err != nil || !subscription.Type.Valid() || !subscription.Language.Valid() {
		return nil, errors.New("the message does not match the RealtimeSubscription schema")
	}
	if count := len(subscription.TrackingNumbers); count > maxSubscribedShipments {
		return nil, fmt.Errorf("trackingNumbers must have at most %d items, got %d", maxSubscribedShipments, count)
	}

	var topics []string
	for _, trackingNumber := range subscription.TrackingNumbers {
		topics = append(topics, formatShipmentTopic(trackingNumber, subscription.Language))
	}
	return topics, nil
}
