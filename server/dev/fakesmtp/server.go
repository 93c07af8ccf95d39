// Package fakesmtp is a loopback SMTP server that keeps its messages in memory.
package fakesmtp

import (
	"fmt"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

const maxMessageCount = 1000

// Server accepts mail for any recipient and delivers none.
type Server struct {
	Host string
	Port int

	smtpServer *smtp.Server
	listener   net.Listener

	mutex      sync.Mutex
	messages   []Message
	isRefusing bool
}

// Start serves SMTP without TLS on a free loopback port.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	address := listener.Addr().(*net.TCPAddr)
	server := &Server{Host: address.IP.String(), Port: address.Port, listener: listener, messages: []Message{}}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	// Serve fails only when Close has closed the listener.
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server, nil
}

// Close stops the server.
func (s *Server) Close() {
	s.smtpServer.Close()
	s.listener.Close()
}

// ListMessages returns the received messages, newest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// SetRefusing makes the server refuse every recipient.
func (s *Server) SetRefusing(isRefusing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isRefusing = isRefusing
}

func (s *Server) checkRecipient(recipient string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isRefusing {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure for " + recipient}
	}
	return nil
}

func (s *Server) addMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = slices.Insert(s.messages[:min(len(s.messages), maxMessageCount-1)], 0, message)
}
