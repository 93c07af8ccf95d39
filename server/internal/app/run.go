package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"arribo/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	drainTimeout      = 20 * time.Second
)

// Run serves requests and runs the jobs until ctx ends, and returns when both have stopped.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return jobs.NewRunner(a.redis, a.clock, a.logger, a.Jobs).Run(ctx) })
	return group.Wait()
}

// Serve serves requests until ctx ends. It then closes the listener, waits for the requests in flight,
// and last closes the WebSockets, which therefore receive the updates of those requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	var hubGroup sync.WaitGroup
	hubGroup.Go(func() { a.hub.Run(hubCtx) })

	err := a.serveHTTP(ctx, listener)
	stopHub()
	hubGroup.Wait()
	return err
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener) error {
	// The router sets the read and write deadlines, which differ by route.
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveError:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	a.logger.InfoContext(ctx, "shutting down")
	drainCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainCtx); err != nil {
		return errors.Join(fmt.Errorf("drain HTTP requests: %w", err), server.Close())
	}
	return nil
}
