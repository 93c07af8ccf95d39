package devdatabase

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"sync"

	"arribo/server/migrations"
)

var prepareTemplateOnce = sync.OnceValues(func() (string, error) {
	return prepareTemplate(context.Background())
})

// prepareTemplate returns the name of a migrated database to copy, which is faster than migrating.
// The name holds a hash of the migrations, so an edited migration gets a new template.
func prepareTemplate(ctx context.Context) (string, error) {
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("arribo_template_%x", migrationsHash[:8])

	connection, err := connectToMaintenanceDatabase(ctx)
	if err != nil {
		return "", err
	}
	defer connection.Close()

	// `go test` runs packages as parallel processes. Closing the connection releases the lock.
	if _, err := connection.Pool.ExecContext(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	var exists bool
	err = connection.Pool.QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil {
		return "", fmt.Errorf("find template %s: %w", name, err)
	}
	if exists {
		return name, nil
	}
	return name, createTemplate(ctx, name)
}

// createTemplate renames the database last, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := generateTemporaryName()
	temporaryURL, err := buildURL(temporaryName)
	if err != nil {
		return err
	}
	if err := executeStatement(ctx, "CREATE DATABASE "+quoteIdentifier(temporaryName)); err != nil {
		return err
	}
	if err := migrateDatabase(ctx, temporaryURL); err != nil {
		return errors.Join(err, dropDatabase(temporaryName))
	}
	return executeStatement(ctx, "ALTER DATABASE "+quoteIdentifier(temporaryName)+" RENAME TO "+quoteIdentifier(name))
}

func hashMigrations() ([]byte, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return nil, fmt.Errorf("read migration %s: %w", entry.Name(), err)
		}
		hash.Write([]byte(entry.Name()))
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}
