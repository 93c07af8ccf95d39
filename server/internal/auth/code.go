package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"
)

const (
	// CodeLifetime is how long a sign-in code is valid.
	CodeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

// signInCode is the one pending code of an email address.
type signInCode struct {
	EmailHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// hashValues is keyed because an unkeyed hash of six digits is reversed in under a second.
func (s *Service) hashValues(values ...string) []byte {
	mac := hmac.New(sha256.New, s.options.CodeHashKey)
	mac.Write([]byte(strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
