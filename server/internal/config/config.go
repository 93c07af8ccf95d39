// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
)

// Config is everything that `arribo serve` needs.
type Config struct {
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	Secret   Secret     `env:"SECRET_KEY,notEmpty"`
	HTTP     HTTP
	Database Database
	Redis    Redis
	SUNAT    SUNAT
	DHL      DHL
	SignIn   SignIn
	SMTP     SMTP
	S3       S3
	Support  Support
}

// Load reads Config from environment and reports the missing or invalid variables together.
func Load(environment map[string]string) (Config, error) {
	cfg, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	return cfg, errors.Join(
		cfg.Secret.validate(),
		cfg.HTTP.validate(),
		cfg.Database.validate(),
		cfg.Redis.validate(),
		cfg.SUNAT.validate(),
		cfg.DHL.validate(),
		cfg.SignIn.validate(),
		cfg.SMTP.validate(),
		cfg.S3.validate(),
		cfg.Support.validate(),
	)
}

func validateHTTPURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL, got %q", variable, value)
	}
	return nil
}
