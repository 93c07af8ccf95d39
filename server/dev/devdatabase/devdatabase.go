// Package devdatabase creates and drops databases on the PostgreSQL server of development and tests.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"arribo/server/internal/postgres"
)

const (
	defaultURL          = "postgres://postgres@127.0.0.1:5432/arribo?sslmode=disable"
	maintenanceDatabase = "postgres"
)

// GetURL returns DATABASE_URL, or the local default when it is unset.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Prepare creates the database at GetURL if it is absent, and migrates it.
func Prepare(ctx context.Context) error {
	err := migrateDatabase(ctx, GetURL())
	if !isMissingDatabase(err) {
		return err
	}
	connectionConfig, err := pgx.ParseConfig(GetURL())
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := executeStatement(ctx, "CREATE DATABASE "+quoteIdentifier(connectionConfig.Database)); err != nil {
		return err
	}
	return migrateDatabase(ctx, GetURL())
}

// Temporary is a migrated database with a random name.
type Temporary struct {
	URL  string
	name string
}

// CreateTemporary creates a migrated, empty database on the server at GetURL.
func CreateTemporary(ctx context.Context) (Temporary, error) {
	templateName, err := prepareTemplateOnce()
	if err != nil {
		return Temporary{}, err
	}
	name := generateTemporaryName()
	databaseURL, err := buildURL(name)
	if err != nil {
		return Temporary{}, err
	}
	err = executeStatement(ctx, "CREATE DATABASE "+quoteIdentifier(name)+" TEMPLATE "+quoteIdentifier(templateName))
	return Temporary{URL: databaseURL, name: name}, err
}

// Drop removes the database and ends its open connections.
func (t Temporary) Drop() error {
	return dropDatabase(t.name)
}

func dropDatabase(name string) error {
	return executeStatement(context.Background(), "DROP DATABASE IF EXISTS "+quoteIdentifier(name)+" WITH (FORCE)")
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	database, err := postgres.Open(ctx, databaseURL, 2)
	if err != nil {
		return err
	}
	defer database.Close()
	_, err = database.Migrate(ctx)
	return err
}

func executeStatement(ctx context.Context, statement string) error {
	connection, err := connectToMaintenanceDatabase(ctx)
	if err != nil {
		return err
	}
	defer connection.Close()
	if _, err := connection.Pool.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("execute %s: %w", statement, err)
	}
	return nil
}

func connectToMaintenanceDatabase(ctx context.Context) (*postgres.Database, error) {
	maintenanceURL, err := buildURL(maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, maintenanceURL, 1)
}

func buildURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("parse DATABASE_URL: expected a postgres:// URL")
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

func generateTemporaryName() string {
	return "arribo_temporary_" + strings.ToLower(rand.Text())
}

func quoteIdentifier(name string) string {
	return pgx.Identifier{name}.Sanitize()
}

func isMissingDatabase(err error) bool {
	const invalidCatalogName = "3D000"
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == invalidCatalogName
}
