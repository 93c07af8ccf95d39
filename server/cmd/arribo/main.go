// Command arribo is the production binary: the server and the operator's commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const (
	exitFailure = 1
	exitUsage   = 2
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal terminates the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)

	err := runCommand(ctx, invocation{arguments: os.Args[1:], environment: env.ToMap(os.Environ()), output: os.Stdout})
	if err == nil {
		return
	}
	fmt.Fprintln(os.Stderr, "arribo:", err)
	if errors.Is(err, errUsage) {
		fmt.Fprint(os.Stderr, "\n", formatUsage())
		os.Exit(exitUsage)
	}
	os.Exit(exitFailure)
}
