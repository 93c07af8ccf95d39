// Package app wires the domains to their adapters and transports, and runs one replica.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/redis/go-redis/v9"

	"arribo/server/internal/clock"
	"arribo/server/internal/config"
	"arribo/server/internal/exchangerate"
	"arribo/server/internal/jobs"
	"arribo/server/internal/postgres"
	"arribo/server/internal/realtime"
	"arribo/server/internal/tracking"
)

// A mobile carrier puts many subscribers behind one IP address, so one client's share is large.
var webSocketLimits = realtime.Limits{MaxConnections: 5000, MaxConnectionsPerClient: 100}

// App is one replica of the server.
type App struct {
	// Handler serves every route. An entry point can wrap it before it calls Run.
	Handler   http.Handler
	Jobs      []jobs.Job
	Rates     *exchangerate.Service
	Shipments *tracking.Service

	clock    clock.Clock
	logger   *slog.Logger
	database *postgres.Database
	redis    *redis.Client
	hub      *realtime.Hub
}

// New connects to PostgreSQL and builds the replica. No other service has to be reachable.
func New(ctx context.Context, cfg config.Config, clock clock.Clock, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.Redis.URL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	database, err := postgres.Open(ctx, cfg.Database.URL, cfg.Database.MaxConnections)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	app := &App{
		clock:    clock,
		logger:   logger,
		database: database,
		redis:    redisClient,
		hub:      realtime.NewHub(redisClient, webSocketLimits),
	}
	if err := database.CheckSchema(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireDomains(cfg); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the connections to Redis and PostgreSQL. Call it after Run has returned.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), a.database.Close())
}
