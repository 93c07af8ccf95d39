package standins

import (
	"fmt"

	"github.com/alicebob/miniredis/v2"
)

func (s *Set) startRedis() (err error) {
	if s.Environment["REDIS_URL"] != "" {
		return nil
	}
	if s.Redis, err = miniredis.Run(); err != nil {
		return fmt.Errorf("start Redis stand-in: %w", err)
	}
	s.Environment["REDIS_URL"] = "redis://" + s.Redis.Addr()
	s.register("Redis", s.Redis.Close)
	return nil
}
