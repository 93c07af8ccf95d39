package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"runtime/debug"

	"github.com/redis/go-redis/v9"

	"arribo/server/internal/app"
	"arribo/server/internal/clock"
	"arribo/server/internal/config"
	"arribo/server/internal/logging"
)

var serveCommand = command{
	name:    "serve",
	summary: "Serve the API and the store pages, and run the jobs",
	run:     runServe,
}

func runServe(ctx context.Context, call invocation) error {
	if err := call.requireArgumentCount(0); err != nil {
		return err
	}
	cfg, err := config.Load(call.environment)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewJSONHandler(call.output, &slog.HandlerOptions{Level: cfg.LogLevel}))
	redis.SetLogger(logging.RedisLogger{Logger: logger})

	replica, err := app.New(ctx, cfg, clock.System{}, logger)
	if err != nil {
		return err
	}
	defer replica.Close()
	// The runtime would keep the memory that parsing the OpenAPI file and the templates took.
	debug.FreeOSMemory()

	listener, err := net.Listen("tcp", cfg.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return replica.Run(ctx, listener)
}
