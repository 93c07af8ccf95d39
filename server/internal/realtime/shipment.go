package realtime

import (
	"context"

	"arribo/server/api"
	"arribo/server/internal/apimodel"
	"arribo/server/internal/tracking"
)

// PublishShipment implements tracking.Publisher.
func (p *Publisher) PublishShipment(ctx context.Context, result tracking.Result, language string) {
	topic := formatShipmentTopic(result.Shipment.TrackingNumber, api.Language(language))
	p.publish(ctx, topic, api.RealtimeUpdate{Type: api.RealtimeUpdateTypeShipment, Shipment: new(apimodel.FromShipment(result))})
}
