package config

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// Redis configures the connection that carries jobs and live updates.
type Redis struct {
	URL string `env:"REDIS_URL,notEmpty"`
}

func (r Redis) validate() error {
	// The parser's error can quote the URL, which can hold a password.
	if _, err := redis.ParseURL(r.URL); err != nil {
		return errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	return nil
}
