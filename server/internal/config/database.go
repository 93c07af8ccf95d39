package config

import "fmt"

// Migrations hold their lock on one connection and read the schema version on another.
const minDatabaseConnections = 2

// Database configures the PostgreSQL connection pool.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
}

// LoadDatabase reads only the database variables, for commands that need no other service.
func LoadDatabase(environment map[string]string) (Database, error) {
	cfg, err := parseEnvironment[Database](environment)
	if err != nil {
		return Database{}, err
	}
	return cfg, cfg.validate()
}

func (d Database) validate() error {
	if d.MaxConnections < minDatabaseConnections {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d, got %d", minDatabaseConnections, d.MaxConnections)
	}
	return nil
}
