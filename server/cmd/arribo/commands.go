package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"arribo/server/internal/config"
	"arribo/server/internal/postgres"
)

var commands = []command{
	serveCommand,
	migrateCommand,
	importExchangeRatesCommand,
	suspendStoreCommand,
}

// errUsage makes main print the usage text.
var errUsage = errors.New("invalid arguments")

type command struct {
	name       string
	parameters string
	summary    string
	run        func(ctx context.Context, call invocation) error
}

type invocation struct {
	arguments   []string
	environment map[string]string
	output      io.Writer
}

func (i *invocation) requireArgumentCount(expected int) error {
	if len(i.arguments) != expected {
		return fmt.Errorf("%w: expected %d, got %d", errUsage, expected, len(i.arguments))
	}
	return nil
}

// extractFlag removes flag from the arguments, and reports whether it was there.
func (i *invocation) extractFlag(flag string) bool {
	index := slices.Index(i.arguments, flag)
	if index != -1 {
		i.arguments = slices.Concat(i.arguments[:index], i.arguments[index+1:])
	}
	return index != -1
}

// runCommand runs the command that the first argument names, with the remaining arguments.
func runCommand(ctx context.Context, call invocation) error {
	if len(call.arguments) == 0 {
		return fmt.Errorf("%w: expected a command", errUsage)
	}
	name := call.arguments[0]
	if name == "help" || slices.Contains(call.arguments, "-h") || slices.Contains(call.arguments, "--help") {
		fmt.Fprint(call.output, formatUsage())
		return nil
	}
	for _, candidate := range commands {
		if candidate.name == name {
			call.arguments = call.arguments[1:]
			return candidate.run(ctx, call)
		}
	}
	return fmt.Errorf("%w: unknown command %q", errUsage, name)
}

func formatUsage() string {
	var usage strings.Builder
	usage.WriteString("Usage: arribo COMMAND\n\n")
	for _, listed := range commands {
		fmt.Fprintf(&usage, "  %s\n      %s\n", strings.TrimSpace(listed.name+" "+listed.parameters), listed.summary)
	}
	return usage.String()
}

func openDatabase(ctx context.Context, environment map[string]string) (*postgres.Database, error) {
	cfg, err := config.LoadDatabase(environment)
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, cfg.URL, cfg.MaxConnections)
}
