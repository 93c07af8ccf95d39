package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

const minSecretLength = 32

// Secret is the value of SECRET_KEY, which all replicas share.
type Secret string

// DeriveKey returns a 256-bit key that is independent of the key for any other purpose.
func (s Secret) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(s))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

func (s Secret) validate() error {
	if len(s) < minSecretLength {
		return fmt.Errorf("SECRET_KEY must have at least %d characters, got %d", minSecretLength, len(s))
	}
	return nil
}
