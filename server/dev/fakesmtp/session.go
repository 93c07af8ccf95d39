package fakesmtp

import (
	"errors"
	"io"
	"strings"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

// Message is a received email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"-"`
}

// session implements smtp.Session.
type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return s.server.checkRecipient(recipient)
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return err
	}
	message.To = s.recipient
	s.server.addMessage(message)
	return nil
}

func parseMessage(content io.Reader) (message Message, err error) {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return Message{}, err
	}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return Message{}, err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return Message{}, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(body)
		} else {
			message.Text = string(body)
		}
	}
}
