package api

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/model"
)

const (
	heartbeatInterval     = 25 * time.Second
	socketTimeout         = 10 * time.Second
	pongTimeout           = 2*heartbeatInterval + socketTimeout
	socketBufferBytes     = 512
	maxSocketMessageBytes = 4096
	closeCodeUnauthorized = 4401
)

var errRoleOutdated = errors.New("subscription has an outdated role")

func (h *Handler) openEventStream(c *gin.Context) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketTimeout,
		ReadBufferSize:   socketBufferBytes,
		WriteBufferSize:  socketBufferBytes,
		CheckOrigin:      h.isSocketOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			code := apitypes.ErrorCodeValidationFailed
			if status == http.StatusForbidden {
				code = apitypes.ErrorCodeForbidden
			}
			respondWithError(c, apperror.New(code, "%v", reason))
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log: Upgrade writes to the connection itself.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	stream := eventStream{connection: connection, accounts: h.Accounts, broker: h.Events}
	go stream.serveSocket(context.WithoutCancel(c.Request.Context()), time.Tick(heartbeatInterval))
}

// isSocketOriginAllowed also accepts the server's own origin, which React Native's WebSocket sends.
func (h *Handler) isSocketOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	ownOrigins := []string{h.Config.PublicURL, "https://" + request.Host, "http://" + request.Host}
	return origin == "" || slices.Contains(ownOrigins, origin) || slices.Contains(h.Config.AllowedOrigins, origin)
}

// eventStream is one socket. serveSocket is its only writer and discardMessages its only reader.
type eventStream struct {
	connection *websocket.Conn
	accounts   *account.Service
	broker     *events.Broker
}

func (s eventStream) serveSocket(ctx context.Context, heartbeats <-chan time.Time) {
	defer s.connection.Close()

	err := s.sendEvents(ctx, heartbeats)
	closeCode := websocket.CloseTryAgainLater
	if errors.Is(err, events.ErrSessionEnded) || apperror.HasCode(err, apitypes.ErrorCodeUnauthorized) {
		closeCode = closeCodeUnauthorized
	}
	// The write fails if the peer has already disconnected.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
}

// sendEvents returns the reason why the stream ended.
func (s eventStream) sendEvents(ctx context.Context, heartbeats <-chan time.Time) error {
	sessionID, err := s.readSessionID()
	if err != nil {
		return err
	}
	profile, err := s.findProfile(ctx, sessionID)
	if err != nil {
		return err
	}
	subscription := s.broker.Subscribe(profile, sessionID)
	defer subscription.Close()
	go s.discardMessages(subscription)

	err = s.writeEvent(apitypes.ServerEvent{Type: apitypes.ServerEventTypeReady})
	for err == nil {
		select {
		case event, isOpen := <-subscription.Events():
			if !isOpen {
				return subscription.Err()
			}
			err = s.writeEvent(event)
		case <-heartbeats:
			err = errors.Join(s.writeHeartbeat(), s.recheckSession(ctx, sessionID, subscription))
		}
	}
	return err
}

func (s eventStream) readSessionID() (uuid.UUID, error) {
	s.connection.SetReadLimit(maxSocketMessageBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return uuid.Nil, err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := s.connection.ReadJSON(&message); err != nil {
		return uuid.Nil, err
	}
	return s.accounts.VerifyToken(message.Token)
}

func (s eventStream) findProfile(ctx context.Context, sessionID uuid.UUID) (model.Profile, error) {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	return s.accounts.FindSessionProfile(ctx, sessionID)
}

// recheckSession detects an expired session, and a sign-out or role change whose message Redis lost.
func (s eventStream) recheckSession(ctx context.Context, sessionID uuid.UUID, subscription *events.Subscription) error {
	profile, err := s.findProfile(ctx, sessionID)
	if err == nil && !subscription.MatchesRole(profile) {
		return errRoleOutdated
	}
	return err
}

// discardMessages processes pongs and close frames, and closes subscription on a disconnect.
func (s eventStream) discardMessages(subscription *events.Subscription) {
	defer subscription.Close()

	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

// writeHeartbeat sends an event besides the ping, because JavaScript cannot observe pings.
func (s eventStream) writeHeartbeat() error {
	if err := s.writeEvent(apitypes.ServerEvent{Type: apitypes.ServerEventTypeHeartbeat}); err != nil {
		return err
	}
	return s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout))
}

func (s eventStream) writeEvent(event apitypes.ServerEvent) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}
