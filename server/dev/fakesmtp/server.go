// Package fakesmtp is an SMTP server that keeps the mail it receives in memory.
package fakesmtp

import (
	"encoding/json"
	"fmt"
	"io"
	"log"
	"log/slog"
	"net"
	"net/http"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// maxMessageCount bounds the memory of a long-running server: older messages are dropped.
const maxMessageCount = 1000

// Server is the SMTP server. As an http.Handler, it lists the received messages as JSON.
type Server struct {
	listener   net.Listener
	smtpServer *smtp.Server

	mutex              sync.Mutex
	messages           []Message
	isUnavailable      bool
	rejectedRecipients []string
}

// Start returns a Server that listens on a free port of 127.0.0.1.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	s := &Server{listener: listener}
	s.smtpServer = smtp.NewServer(smtp.BackendFunc(s.openSession))
	s.smtpServer.Domain = "localhost"
	s.smtpServer.ErrorLog = log.Default()
	go func() {
		// Serve returns when Close closes the listener.
		_ = s.smtpServer.Serve(listener)
	}()
	return s, nil
}

// URL returns the value for the SMTP_URL setting.
func (s *Server) URL() string {
	return "smtp+insecure://" + s.listener.Addr().String()
}

// Close stops accepting connections.
func (s *Server) Close() error {
	return s.listener.Close()
}

// SetUnavailable makes the Server refuse new sessions, or accept them again.
func (s *Server) SetUnavailable(isUnavailable bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isUnavailable = isUnavailable
}

// SetRejectedRecipients replaces the addresses that the Server answers with 550.
func (s *Server) SetRejectedRecipients(addresses ...string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.rejectedRecipients = addresses
}

// ListMessages returns the received messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(writer).Encode(map[string][]Message{"data": s.ListMessages()}); err != nil {
		slog.Warn("fake SMTP server could not write the message list", "error", err)
	}
}

func (s *Server) openSession(*smtp.Conn) (smtp.Session, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isUnavailable {
		return nil, &smtp.SMTPError{Code: 421, Message: "service unavailable"}
	}
	return &session{server: s}, nil
}

// session implements smtp.Session for messages with one recipient.
type session struct {
	server    *Server
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if slices.Contains(s.server.rejectedRecipients, recipient) {
		return &smtp.SMTPError{Code: 550, Message: recipient + ": mailbox unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	message.To = s.recipient

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	if len(s.server.messages) > maxMessageCount {
		s.server.messages = s.server.messages[1:]
	}
	return nil
}
