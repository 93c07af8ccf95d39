package realtime

import (
	"context"

	"arribo/server/api"
	"arribo/server/internal/apimodel"
	"arribo/server/internal/exchangerate"
)

// PublishRate implements exchangerate.Publisher.
func (p *Publisher) PublishRate(ctx context.Context, rate exchangerate.Rate) {
	p.publish(ctx, rateTopic, api.RealtimeUpdate{Type: api.RealtimeUpdateTypeRate, Rate: new(apimodel.FromRate(rate))})
}
