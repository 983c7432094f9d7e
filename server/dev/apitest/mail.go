package apitest

import (
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakesmtp"
)

// SendPendingMail sends the outbox and returns all mail received so far, oldest first.
func (s *Server) SendPendingMail() []fakesmtp.Message {
	s.t.Helper()
	require.NoError(s.t, s.App.Mail.SendPendingMail(s.t.Context()))
	return s.Fakes.SMTP.ListMessages()
}

// ReceiveLatestMail sends the outbox and returns the mail that was received last.
func (s *Server) ReceiveLatestMail() fakesmtp.Message {
	s.t.Helper()
	messages := s.SendPendingMail()
	require.NotEmpty(s.t, messages)
	return messages[len(messages)-1]
}
