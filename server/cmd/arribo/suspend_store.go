package main

import (
	"context"
	"fmt"

	"arribo/server/internal/clock"
	"arribo/server/internal/storefront"
)

const restoreFlag = "--restore"

var suspendStoreCommand = command{
	name:       "suspend-store",
	parameters: "[" + restoreFlag + "] USERNAME",
	summary:    "Take a store's public pages down, or put them back",
	run:        runSuspendStore,
}

func runSuspendStore(ctx context.Context, call invocation) error {
	isSuspended, outcome := true, "suspended"
	if call.extractFlag(restoreFlag) {
		isSuspended, outcome = false, "restored"
	}
	if err := call.requireArgumentCount(1); err != nil {
		return err
	}
	username := storefront.NormalizeUsername(call.arguments[0])
	database, err := openDatabase(ctx, call.environment)
	if err != nil {
		return err
	}
	defer database.Close()

	if err := storefront.NewService(database.GORM, clock.System{}).SetSuspended(ctx, username, isSuspended); err != nil {
		return err
	}
	fmt.Fprintf(call.output, "Store %s: @%s\n", outcome, username)
	return nil
}
