package app

import (
	"time"

	"arribo/server/internal/auth"
	"arribo/server/internal/config"
	"arribo/server/internal/mail"
)

// mailTimeout reports an unresponsive mail server inside the app's 8 s request timeout.
const mailTimeout = 6 * time.Second

func newAuthService(cfg config.Config, shared infrastructure, stores auth.StoreDeleter) *auth.Service {
	mailer := mail.NewSender(mail.Options{
		Host:     cfg.SMTP.Host,
		Port:     int(cfg.SMTP.Port),
		Security: mail.Security(cfg.SMTP.Security),
		Username: cfg.SMTP.Username,
		Password: cfg.SMTP.Password,
		From:     cfg.SMTP.From,
		Timeout:  mailTimeout,
	})
	return auth.NewService(shared.db, shared.clock, shared.limiter, mailer, stores, auth.Options{
		CodeHashKey:             cfg.Secret.DeriveKey("sign-in-code"),
		TokenSigningKey:         cfg.Secret.DeriveKey("session-token"),
		ClientHourlyCodeLimit:   cfg.SignIn.ClientHourlyCodeLimit,
		ClientHourlyVerifyLimit: cfg.SignIn.ClientHourlyVerifyLimit,
	})
}
