// Command dev runs the production wiring against loopback stand-ins, and adds the /dev routes.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"arribo/server/dev/devdatabase"
	"arribo/server/dev/standins"
	"arribo/server/internal/app"
	"arribo/server/internal/clock"
	"arribo/server/internal/config"
	"arribo/server/internal/logging"
)

const (
	defaultHTTPAddress = "127.0.0.1:8080"
	// A constant key keeps sessions valid across restarts.
	defaultSecretKey           = "arribo-development-only-secret-key"
	defaultSupportEmail        = "soporte@arribo.test"
	persistentStorageDirectory = "dev/.data"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and storage directory, and remove both on exit")
	flag.Parse()

	run := runPersistent
	if *isTemporary {
		run = runTemporary
	}
	// A supervisor can close the output pipe before the shutdown has logged its last line and cleaned up.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "arribo dev:", err)
		os.Exit(1)
	}
}

func runPersistent(ctx context.Context) error {
	if err := devdatabase.Prepare(ctx); err != nil {
		return err
	}
	return runServer(ctx, devdatabase.GetURL(), persistentStorageDirectory)
}

func runTemporary(ctx context.Context) error {
	database, err := devdatabase.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	storageDirectory, err := os.MkdirTemp("", "arribo-storage-")
	if err != nil {
		return errors.Join(err, database.Drop())
	}
	err = runServer(ctx, database.URL, storageDirectory)
	return errors.Join(err, os.RemoveAll(storageDirectory), database.Drop())
}

func runServer(ctx context.Context, databaseURL, storageDirectory string) error {
	environment := env.ToMap(os.Environ())
	listener, err := net.Listen("tcp", cmp.Or(environment["HTTP_ADDRESS"], defaultHTTPAddress))
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	environment["DATABASE_URL"] = databaseURL
	environment["PUBLIC_BASE_URL"] = cmp.Or(environment["PUBLIC_BASE_URL"], "http://"+listener.Addr().String())
	environment["SECRET_KEY"] = cmp.Or(environment["SECRET_KEY"], defaultSecretKey)
	environment["SUPPORT_EMAIL"] = cmp.Or(environment["SUPPORT_EMAIL"], defaultSupportEmail)

	standIns, err := standins.Start(environment, clock.System{}, storageDirectory)
	if err != nil {
		return err
	}
	defer standIns.Close()

	cfg, err := config.Load(standIns.Environment)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel}))
	redis.SetLogger(logging.RedisLogger{Logger: logger})
	replica, err := app.New(ctx, cfg, clock.System{}, logger)
	if err != nil {
		return err
	}
	defer replica.Close()

	if standIns.SUNAT != nil {
		if err := seedRates(ctx, cfg.Database, replica.Rates); err != nil {
			return err
		}
	}
	replica.Handler = newDevHandler(replica, standIns)
	printBanner(string(cfg.HTTP.PublicBaseURL), standIns)
	return replica.Run(ctx, listener)
}
