// Package postgres opens the connection pool and applies the schema migrations.
package postgres

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
	// defaultQueryTimeout applies to each query and transaction whose context has no deadline.
	defaultQueryTimeout = 10 * time.Second
)

// Database is one connection pool, as GORM and as database/sql.
type Database struct {
	GORM *gorm.DB
	Pool *sql.DB
}

// Open connects to the database at databaseURL and fails if it is unreachable.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("PostgreSQL is unreachable at DATABASE_URL: %w", err)
	}

	db, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which hold emails and tracking numbers.
		Logger:                    logger.Discard,
		SkipDefaultTransaction:    true,
		DisableAutomaticPing:      true,
		DefaultContextTimeout:     defaultQueryTimeout,
		DefaultTransactionTimeout: defaultQueryTimeout,
	})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("initialize GORM: %w", err)
	}
	return &Database{GORM: db, Pool: pool}, nil
}

// Close closes every connection of the pool.
func (d *Database) Close() error {
	return d.Pool.Close()
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// UTC keeps responses independent of the host's time zone, which pgx uses by default.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// A replica that loses power or its network mid-transaction would otherwise hold its row locks for hours.
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '30s'")
	return err
}
