package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"arribo/server/migrations"
)

// ErrPendingMigrations means that the schema is older than this binary.
var ErrPendingMigrations = errors.New("the database at DATABASE_URL has pending migrations: run `arribo migrate`")

// Migrate applies the pending migrations and returns their count. Concurrent calls are serialized.
func (d *Database) Migrate(ctx context.Context) (int, error) {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema returns ErrPendingMigrations unless every migration is applied.
func (d *Database) CheckSchema(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return ErrPendingMigrations
	}
	return nil
}

// Callers do not close the provider, because that would close the shared pool.
func (d *Database) newMigrationProvider() (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, d.Pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
