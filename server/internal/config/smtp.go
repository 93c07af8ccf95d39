package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// SMTP configures the mail server that delivers sign-in codes.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

func (s SMTP) validate() error {
	if !slices.Contains([]string{"starttls", "tls", "none"}, s.Security) {
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", s.Security)
	}
	if (s.Username == "") != (s.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		return fmt.Errorf("MAIL_FROM must be an email address with an optional name, got %q", s.From)
	}
	return nil
}
