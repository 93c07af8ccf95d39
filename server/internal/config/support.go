package config

import (
	"fmt"
	"net/mail"
)

// Support configures how the owner of a suspended store reaches the operator.
type Support struct {
	// Email is empty when the operator offers no contact.
	Email string `env:"SUPPORT_EMAIL"`
}

func (s Support) validate() error {
	if s.Email == "" {
		return nil
	}
	if parsed, err := mail.ParseAddress(s.Email); err != nil || parsed.Address != s.Email {
		return fmt.Errorf("SUPPORT_EMAIL must be an email address without a name, got %q", s.Email)
	}
	return nil
}
