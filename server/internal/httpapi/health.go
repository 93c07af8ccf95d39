package httpapi

import (
	"context"
	"fmt"
	"time"

	"arribo/server/api"
)

const readinessTimeout = 2 * time.Second

var healthyResponse = api.HealthJSONResponse{Status: "ok"}

// Pinger checks the connection to PostgreSQL.
type Pinger interface {
	PingContext(ctx context.Context) error
}

type healthHandler struct {
	database Pinger
}

func (healthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{HealthJSONResponse: healthyResponse}, nil
}

// GetReadiness checks PostgreSQL alone: without any other service a replica still serves most routes.
func (h healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.database.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return api.GetReadiness200JSONResponse{HealthJSONResponse: healthyResponse}, nil
}
