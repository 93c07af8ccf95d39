// Package mail sends Arribo's emails through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Security is the way in which an SMTP connection is encrypted.
type Security string

// The supported values of Security.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// Options configures a Sender.
type Options struct {
	Host     string
	Port     int
	Security Security
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	// From is an address, with an optional display name.
	From string
	// Timeout bounds a whole delivery, from dialing to the server's acceptance.
	Timeout time.Duration
}

// Sender delivers each message over its own connection.
type Sender struct {
	options Options
}

// NewSender returns a Sender without connecting.
func NewSender(options Options) *Sender {
	return &Sender{options: options}
}

func (s *Sender) createClient() (*gomail.Client, error) {
	clientOptions := []gomail.Option{
		gomail.WithPort(s.options.Port), gomail.WithTimeout(s.options.Timeout), gomail.WithoutNoop(), gomail.WithoutRset(),
	}
	switch s.options.Security {
	case SecuritySTARTTLS:
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		clientOptions = append(clientOptions, gomail.WithSSL())
	case SecurityNone:
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.options.Username != "" {
		clientOptions = append(clientOptions, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.options.Username), gomail.WithPassword(s.options.Password))
	}
	return gomail.NewClient(s.options.Host, clientOptions...)
}

// sendMessage returns once the server has accepted message, or at the timeout. The timeout of
// go-mail alone is not enough, because it restarts at each stage of the SMTP exchange.
func (s *Sender) sendMessage(ctx context.Context, message *gomail.Msg) error {
	client, err := s.createClient()
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, s.options.Timeout)
	defer cancel()

	result := make(chan error, 1)
	go func() {
		connection, err := client.DialToSMTPClientWithContext(ctx)
		if err != nil {
			result <- err
			return
		}
		result <- client.SendWithSMTPClient(connection, message)
		// A failed QUIT does not change whether the message was accepted.
		_ = client.CloseWithSMTPClient(connection)
	}()
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError names the recipient, which must stay out of the logs.
		err = fmt.Errorf("%s: SMTP status %d %s", refusal.Reason, refusal.ErrorCode(), refusal.EnhancedStatusCode())
	}
	if err != nil {
		return fmt.Errorf("send mail through %s: %w", client.ServerAddr(), err)
	}
	return nil
}
