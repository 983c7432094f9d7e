package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

// CloseCodeUnauthorized closes the socket of an invalid or ended session.
const CloseCodeUnauthorized = 4401

// Socket is a connection to GET /events.
type Socket struct {
	t          testing.TB
	profileID  uuid.UUID
	connection *websocket.Conn
}

// OpenSocket connects, sends the client's token and waits for the ready event.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	require.Equal(c.t, apitypes.ServerEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// DialSocket connects and sends the client's token, without waiting for the answer.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.baseURL, "http") + "/events"
	var dialer websocket.Dialer
	connection, response, err := dialer.DialContext(c.t.Context(), socketURL, http.Header{"Origin": c.header.Values("Origin")})
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.WriteJSON(Object{"token": c.Token}))
	return &Socket{t: c.t, profileID: c.Profile.ID, connection: connection}
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() apitypes.ServerEvent {
	s.t.Helper()
	s.resetDeadline()
	return s.decodeEvent()
}

// WaitForEvent skips events until one has eventType, and returns that one.
func (s *Socket) WaitForEvent(eventType apitypes.ServerEventType) apitypes.ServerEvent {
	s.t.Helper()
	s.resetDeadline()
	for {
		if event := s.decodeEvent(); event.Type == eventType {
			return event
		}
	}
}

// HandleEvents passes every event to handle until the socket closes. It can run in any goroutine.
func (s *Socket) HandleEvents(handle func(apitypes.ServerEvent)) {
	for s.connection.SetReadDeadline(time.Now().Add(Timeout)) == nil {
		var event apitypes.ServerEvent
		if s.connection.ReadJSON(&event) != nil {
			return
		}
		handle(event)
	}
}

// WaitForClose skips events until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	s.resetDeadline()
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

// DrainEvents returns the unread events of socket, without heartbeats. It publishes a sentinel event
// and reads up to it, so a test can prove without a sleep that an event was not sent.
func (s *Server) DrainEvents(socket *Socket) []apitypes.ServerEvent {
	s.t.Helper()
	s.App.Events.PublishToProfile(socket.profileID, apitypes.ServerEvent{Type: apitypes.ServerEventTypeReady})
	socket.resetDeadline()
	var events []apitypes.ServerEvent
	for event := socket.decodeEvent(); event.Type != apitypes.ServerEventTypeReady; event = socket.decodeEvent() {
		if event.Type != apitypes.ServerEventTypeHeartbeat {
			events = append(events, event)
		}
	}
	return events
}

func (s *Socket) resetDeadline() {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(Timeout)))
}

func (s *Socket) decodeEvent() apitypes.ServerEvent {
	s.t.Helper()
	var event apitypes.ServerEvent
	require.NoError(s.t, s.connection.ReadJSON(&event))
	return event
}
