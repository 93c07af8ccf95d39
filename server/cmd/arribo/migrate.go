package main

import (
	"context"
	"fmt"
)

var migrateCommand = command{
	name:    "migrate",
	summary: "Apply the pending database migrations",
	run:     runMigrate,
}

func runMigrate(ctx context.Context, call invocation) error {
	if err := call.requireArgumentCount(0); err != nil {
		return err
	}
	database, err := openDatabase(ctx, call.environment)
	if err != nil {
		return err
	}
	defer database.Close()

	appliedCount, err := database.Migrate(ctx)
	if err != nil {
		return err
	}
	fmt.Fprintf(call.output, "Migrations applied: %d\n", appliedCount)
	return nil
}
